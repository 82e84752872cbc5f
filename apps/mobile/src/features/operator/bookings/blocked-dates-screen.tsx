import { addDays, getBerlinDate, MAX_ADVANCE_DAYS } from '@restaurant-finder/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingSettings, useSetDateBlocked } from '@/api/booking-settings';
import { Calendar } from '@/components/calendar';
import { ListGroup, ListRow } from '@/components/list-group';
import { QueryView } from '@/components/query-view';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useIsOffline } from '@/state/use-connection';
import { useNow } from '@/state/use-now';
import { useVenueParameters } from '../editor/venue-routes';
import { FormSkeleton, OperatorScreen } from '../editor/venue-screen';

function BlockedDates({
  venueId,
  blockedDates,
}: {
  venueId: string;
  blockedDates: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOffline = useIsOffline();
  const setDateBlocked = useSetDateBlocked();
  const today = getBerlinDate(useNow());
  return (
    <ScrollBody>
      <Text color="textSecondary">{t('operator.blockedDates.introduction')}</Text>
      <Calendar
        minDate={today}
        maxDate={addDays(today, MAX_ADVANCE_DAYS)}
        startDate={null}
        isDateDisabled={(date) => isOffline || blockedDates.includes(date)}
        onSelect={(date) => setDateBlocked.mutate({ venueId, date, isBlocked: true })}
      />
      <Section title={t('operator.blockedDates.listTitle')}>
        {blockedDates.length === 0 ? (
          <Text color="textSecondary">{t('operator.blockedDates.none')}</Text>
        ) : (
          <ListGroup>
            {blockedDates.map((date) => (
              <ListRow
                key={date}
                icon={CalendarOff}
                label={formatDate(date, 'long')}
                value={t('operator.blockedDates.release')}
                trailingIcon={X}
                isDisabled={isOffline}
                onPress={() => setDateBlocked.mutate({ venueId, date, isBlocked: false })}
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </ScrollBody>
  );
}

function BlockedDatesContent(): ReactElement {
  const { venueId } = useVenueParameters();
  return (
    <QueryView query={useBookingSettings(venueId)} skeleton={<FormSkeleton />}>
      {({ blockedDates }) => <BlockedDates venueId={venueId} blockedDates={blockedDates} />}
    </QueryView>
  );
}

export function BlockedDatesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t('operator.blockedDates.title')}>
      <BlockedDatesContent />
    </OperatorScreen>
  );
}
