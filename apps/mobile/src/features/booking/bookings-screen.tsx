import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasInbox, useInboxSummary, useOwnBookings } from '@/api/bookings';
import { EmptyState } from '@/components/empty-state';
import { TabHeader } from '@/components/header';
import { ListGroup, ListRow } from '@/components/list-group';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SignInGate } from '@/components/sign-in-gate';
import { CardsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { spacing } from '@/theme/tokens';
import { BOOKING_CARD_HEIGHT, BookingCard } from './booking-card';
import { BookingSentBanner } from './booking-sent-banner';

const PERIODS = ['upcoming', 'past'] as const;

function OwnBookings({ sentBookingId }: { sentBookingId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const query = useOwnBookings(period);
  const inboxSummary = useInboxSummary().data;
  const isUpcoming = period === 'upcoming';
  return (
    <>
      <Column gap="md" isInset style={{ paddingBottom: spacing.lg }}>
        {useHasInbox() && (
          <ListGroup>
            <ListRow
              icon={Inbox}
              label={t('inbox.entry')}
              badgeCount={inboxSummary?.openCount}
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
          sentBookingId && isUpcoming ? <BookingSentBanner bookingId={sentBookingId} /> : undefined
        }
        skeleton={<CardsSkeleton height={BOOKING_CARD_HEIGHT} />}
        empty={
          <EmptyState
            illustration="serviceBell"
            title={t(
              isUpcoming ? 'booking.list.emptyUpcomingTitle' : 'booking.list.emptyPastTitle',
            )}
            message={t(
              isUpcoming ? 'booking.list.emptyUpcomingMessage' : 'booking.list.emptyPastMessage',
            )}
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
