import { countDaysBetween, type BookingDraft } from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';

type BookingValues = Pick<
  BookingDraft,
  'type' | 'date' | 'endDate' | 'time' | 'endTime' | 'partySize' | 'rooms'
>;

interface BookingLabels {
  /** "Tomorrow, 19:00" or "22 Jan – 24 Jan"; empty while no date is selected. */
  period: string;
  /** "19:00" or "18:00–02:00"; empty for a type without a time. */
  times: string;
  /** "4 people" or "2 nights · 1 room · 2 guests" */
  scope: string;
}

/** Describes a booking, or the values of its form. */
export function useBookingLabels({
  type,
  date,
  endDate,
  time,
  endTime,
  partySize,
  rooms,
}: BookingValues): BookingLabels {
  const { t } = useTranslation();
  const { formatDay, formatDateRange } = useFormat();
  const times = [time, endTime].filter(Boolean).join('–');
  const nightCount = date && endDate ? countDaysBetween(date, endDate) : 0;
  const days = date && (endDate ? formatDateRange(date, endDate) : formatDay(date));
  return {
    period: days ? [days, times].filter(Boolean).join(', ') : '',
    times,
    scope: joinParts(
      nightCount > 0 && t('booking.nights', { count: nightCount }),
      typeof rooms === 'number' && t('booking.rooms', { count: rooms }),
      t(type === 'table' ? 'booking.people' : 'booking.guests', { count: partySize }),
    ),
  };
}
