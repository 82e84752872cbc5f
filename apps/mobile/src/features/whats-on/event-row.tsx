import {
  countDaysBetween,
  getBerlinDate,
  getBerlinDateTime,
  type NearbyEvent,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { VenueRow } from '@/components/venue/venue-row';
import { formatInterval, joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

import { VenueLine } from './venue-line';

/** An event that began on an earlier day is listed under today. */
function getListedDate({ startsAt }: NearbyEvent, today: string): string {
  const startDate = getBerlinDate(startsAt);
  return startDate < today ? today : startDate;
}

function useTimeLabel({ startsAt, endsAt }: NearbyEvent, listedDate: string): string {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const start = getBerlinDateTime(startsAt);
  if (!endsAt) return start.time;
  const end = getBerlinDateTime(endsAt);
  const dayCount = countDaysBetween(start.date, end.date);
  if (dayCount === 0 || (dayCount === 1 && end.time < start.time))
    return formatInterval({ opens: start.time, closes: end.time });
  return joinParts(
    start.date === listedDate && start.time,
    t('whatsOn.untilDay', { day: formatInstant(endsAt) }),
  );
}

/** The first event of each date also shows that date as a heading. */
export function EventRow({
  event,
  previousEvent,
}: {
  event: NearbyEvent;
  previousEvent?: NearbyEvent;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const today = getBerlinDate(useNow());
  const date = getListedDate(event, today);
  const timeLabel = useTimeLabel(event, date);

  return (
    <Column gap="md">
      {(!previousEvent || getListedDate(previousEvent, today) !== date) && (
        <Text role="heading" variant="section">
          {formatDay(date)}
        </Text>
      )}
      <VenueRow
        venue={event.venue}
        title={event.title}
        photo={event.photo}
        price={event.priceCents ? formatPrice(event.priceCents) : undefined}
      >
        <VenueLine venue={event.venue} />
        <Text variant="secondaryStrong" isTabular>
          {joinParts(timeLabel, event.priceCents === 0 && t('venue.free'))}
        </Text>
      </VenueRow>
    </Column>
  );
}
