import { type Booking, CalendarDate, type InboxSection } from '@restaurant-finder/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox, useInboxSummary } from '@/api/inbox';
import { Header } from '@/components/header';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SignInGate } from '@/components/sign-in-gate';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { spacing } from '@/theme/tokens';

import { BookingListSkeleton } from '../booking-skeleton';
import { INBOX_CARD_HEIGHT, InboxCard } from './inbox-card';
import { InboxEmptyState } from './inbox-empty-state';
import { type InboxFilter, InboxFilters } from './inbox-filters';

const SECTIONS: InboxSection[] = ['open', 'confirmed', 'done'];

function Inbox(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const parameters = useLocalSearchParams<{ venueId?: string; section?: string; date?: string }>();
  const [section, setSection] = useState(
    SECTIONS.find((name) => name === parameters.section) ?? 'open',
  );
  const [filter, setFilter] = useState<InboxFilter>({
    venueId: parameters.venueId,
    date: CalendarDate.allows(parameters.date) ? parameters.date : undefined,
  });
  const query = useInbox({ section, ...filter });
  const summary = useInboxSummary().data;
  const venues = summary?.venues ?? [];
  const openCount = (venues.find(({ id }) => id === filter.venueId) ?? summary)?.openCount ?? 0;
  const options = SECTIONS.map((value) => ({
    value,
    label: joinParts(
      t(`inbox.sections.${value}`),
      value === 'open' && openCount > 0 && String(openCount),
    ),
  }));

  function renderBooking(booking: Booking, previousBooking: Booking | undefined): ReactElement {
    return (
      <Column gap="sm">
        {booking.date !== previousBooking?.date && (
          <Text role="heading" variant="secondaryStrong" color="textSecondary">
            {formatDay(booking.date)}
          </Text>
        )}
        <InboxCard
          booking={booking}
          showsStatus={section === 'done'}
          showsVenue={venues.length > 1 && !filter.venueId}
        />
      </Column>
    );
  }

  return (
    <>
      <Column gap="xs" style={{ paddingBottom: spacing.xs }}>
        <Column isInset>
          <SegmentedControl options={options} value={section} onChange={setSection} />
        </Column>
        <InboxFilters venues={venues} filter={filter} onChange={setFilter} />
      </Column>
      <PagedList
        key={JSON.stringify([section, filter])}
        query={query}
        renderItem={renderBooking}
        estimatedItemSize={INBOX_CARD_HEIGHT}
        skeleton={<BookingListSkeleton pictureSize={52} hasButtons={section === 'open'} />}
        empty={
          <InboxEmptyState
            section={section}
            hasDateFilter={filter.date !== undefined}
            onClearDate={() => setFilter({ venueId: filter.venueId })}
            onChangeSection={setSection}
          />
        }
      />
    </>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('inbox.title')} />
      <SignInGate>
        <Inbox />
      </SignInGate>
    </Screen>
  );
}
