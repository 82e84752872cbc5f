import { type BookingDraft, countDaysBetween } from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';

type LabelSources = Pick<
  BookingDraft,
  'type' | 'date' | 'endDate' | 'time' | 'endTime' | 'partySize' | 'rooms'
>;

/** A label that does not apply to the booking's type, or is not yet selected, is empty. */
interface BookingLabels {
  /** "Tomorrow" or "22–24 Jan" */
  days: string;
  /** "19:00" or "18:00–02:00" */
  times: string;
  /** `days` and `times` */
  period: string;
  nights: string;
  rooms: string;
  party: string;
  /** `nights`, `rooms` and `party` */
  scope: string;
}

/** Describes a booking, or the values of its form. */
export function useBookingLabels(values: LabelSources): BookingLabels {
  const { t } = useTranslation();
  const { formatDay, formatDateRange } = useFormat();
  const { type, date, endDate, time, endTime, partySize } = values;
  const nightCount = date && endDate ? countDaysBetween(date, endDate) : 0;
  const days = date && (endDate ? formatDateRange(date, endDate) : formatDay(date));
  const times = [time, endTime].filter(Boolean).join('–');
  const nights = nightCount > 0 ? t('booking.nights', { count: nightCount }) : '';
  const rooms = values.rooms ? t('booking.rooms', { count: values.rooms }) : '';
  const party = t(type === 'table' ? 'booking.people' : 'booking.guests', { count: partySize });
  return {
    days: days ?? '',
    times,
    period: [days, times].filter(Boolean).join(', '),
    nights,
    rooms,
    party,
    scope: joinParts(nights, rooms, party),
  };
}
