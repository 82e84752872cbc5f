import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingPeriod } from '@/api/booking-cache';
import { useOwnBookings } from '@/api/bookings';
import { useHasInbox } from '@/api/inbox';
import { EmptyState } from '@/components/empty-state';
import { TabHeader } from '@/components/header';
import { ListGroup, ListRow } from '@/components/list-group';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SignInGate } from '@/components/sign-in-gate';
import { Column } from '@/components/stack';
import { useBadgeCount } from '@/state/use-badge-count';
import { spacing } from '@/theme/tokens';

import { VENUE_PICTURE_SIZE } from './booked-venue-header';
import { BOOKING_CARD_HEIGHT, BookingCard } from './booking-card';
import { BookingSentBanner } from './booking-sent-banner';
import { BookingListSkeleton } from './booking-skeleton';

const PERIODS: BookingPeriod[] = ['upcoming', 'past'];

function OwnBookings({ sentBookingId }: { sentBookingId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const query = useOwnBookings(period);
  const hasInbox = useHasInbox();
  const openRequestCount = useBadgeCount('openRequestCount');
  return (
    <>
      <Column gap="md" isInset style={{ paddingBottom: spacing.lg }}>
        {hasInbox && (
          <ListGroup>
            <ListRow
              icon={Inbox}
              label={t('inbox.entry')}
              badgeCount={openRequestCount}
              onPress={() => router.navigate('/inbox')}
            />
          </ListGroup>
        )}
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`booking.list.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </Column>
      <PagedList
        key={period}
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        estimatedItemSize={BOOKING_CARD_HEIGHT}
        header={
          sentBookingId && period === 'upcoming' ? (
            <BookingSentBanner bookingId={sentBookingId} />
          ) : undefined
        }
        skeleton={<BookingListSkeleton pictureSize={VENUE_PICTURE_SIZE} />}
        empty={
          <EmptyState
            illustration="serviceBell"
            title={t(`booking.list.empty.${period}.title`)}
            message={t(`booking.list.empty.${period}.message`)}
            action={{ label: t('common.discoverVenues'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </>
  );
}

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { sentBookingId } = useLocalSearchParams<{ sentBookingId?: string }>();
  const [dismissedBookingId, setDismissedBookingId] = useState<string>();

  useFocusEffect(useCallback(() => () => setDismissedBookingId(sentBookingId), [sentBookingId]));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.bookings')} />
      <SignInGate
        illustration="serviceBell"
        title={t('booking.list.signInTitle')}
        message={t('booking.list.signInMessage')}
      >
        <OwnBookings
          key={sentBookingId}
          sentBookingId={sentBookingId === dismissedBookingId ? undefined : sentBookingId}
        />
      </SignInGate>
    </Screen>
  );
}
