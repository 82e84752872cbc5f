import { addDays, getBerlinDate, MAX_ADVANCE_DAYS } from '@restaurant-finder/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import {
  useBookingSettings,
  usePendingDateBlocks,
  useSetDateBlocked,
} from '@/api/booking-settings';
import { Calendar } from '@/components/calendar';
import { ListGroup, ListRow } from '@/components/list-group';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useIsOffline } from '@/state/use-connection';
import { useNow } from '@/state/use-now';

import { QueryScreen } from '../editor/operator-screen';
import { ParagraphSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { useVenueParameters } from '../editor/venue-routes';

function BlockedDates({
  venueId,
  savedDates,
}: {
  venueId: string;
  savedDates: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { haptics } = useAdapters();
  const isOffline = useIsOffline();
  const setDateBlocked = useSetDateBlocked();
  const today = getBerlinDate(useNow());

  // A date changes at once, and reverts if its request fails.
  const blockedDates = new Set(savedDates);
  for (const { date, isBlocked } of usePendingDateBlocks()) {
    if (isBlocked) blockedDates.add(date);
    else blockedDates.delete(date);
  }

  function toggleDate(date: string): void {
    haptics.play('selection');
    setDateBlocked.mutate({ venueId, date, isBlocked: !blockedDates.has(date) });
  }

  return (
    <ScrollBody>
      <Text color="textSecondary">{t('operator.blockedDates.introduction')}</Text>
      <Calendar
        minDate={today}
        maxDate={addDays(today, MAX_ADVANCE_DAYS)}
        isDateSelected={(date) => blockedDates.has(date)}
        isDateDisabled={() => isOffline}
        onSelect={toggleDate}
      />
      <Section title={t('operator.blockedDates.listTitle')}>
        {blockedDates.size === 0 ? (
          <Text color="textSecondary">{t('operator.blockedDates.none')}</Text>
        ) : (
          <ListGroup>
            {[...blockedDates].sort().map((date) => (
              <ListRow
                key={date}
                icon={CalendarOff}
                label={formatDate(date, 'long')}
                value={t('operator.blockedDates.release')}
                trailingIcon={null}
                isDisabled={isOffline}
                onPress={() => toggleDate(date)}
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </ScrollBody>
  );
}

function BlockedDatesSkeleton(): ReactElement {
  return (
    <ScreenSkeleton hasFooter={false}>
      <ParagraphSkeleton />
      <SkeletonBlock width="36%" height={18} />
      <SkeletonBlock height={260} />
      <SkeletonBlock width="48%" height={22} />
      <SkeletonBlock height={52} />
    </ScreenSkeleton>
  );
}

export function BlockedDatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useVenueParameters();
  return (
    <QueryScreen
      title={t('operator.blockedDates.title')}
      query={useBookingSettings(venueId)}
      skeleton={<BlockedDatesSkeleton />}
    >
      {({ blockedDates }) => <BlockedDates venueId={venueId} savedDates={blockedDates} />}
    </QueryScreen>
  );
}
