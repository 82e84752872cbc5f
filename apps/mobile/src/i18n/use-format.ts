import {
  countDaysBetween,
  getBerlinDate,
  getBerlinDateTime,
  type TimeInterval,
} from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/state/use-now';
import { useSetting } from '@/state/use-settings';

import {
  type DateStyle,
  formatDate,
  formatDateRange,
  formatInterval,
  formatWeekday,
} from './format-dates';
import { formatDistance, formatPrice, formatRadius, formatWholePrice } from './format-numbers';
import { useLocale } from './use-locale';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Formatters bound to the app's language, units and current date. Dates are YYYY-MM-DD. */
export interface Formatters {
  formatPrice: (priceCents: number) => string;
  formatWholePrice: (priceCents: number) => string;
  formatDistance: (meters: number) => string;
  formatRadius: (radiusKm: number) => string;
  formatDate: (date: string, style: DateStyle) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatWeekday: (weekday: number, length: 'long' | 'short') => string;
  /** "Today", "Tomorrow" or "Fri 15 Jan"; with the year if it is not the current one. */
  formatDay: (date: string) => string;
  /** "Tomorrow, 19:00" in Europe/Berlin, from an ISO timestamp. */
  formatInstant: (timestamp: string) => string;
  /** "11:30–14:00, 17:30–22:00", "24 hours" or "Closed". */
  formatIntervals: (intervals: TimeInterval[], separator?: string) => string;
}

export function useFormat(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const [units] = useSetting('units');
  const today = getBerlinDate(useNow());

  function isInCurrentYear(date: string): boolean {
    return date.slice(0, 4) === today.slice(0, 4);
  }

  function formatDay(date: string): string {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    if (relativeKey) return t(`common.${relativeKey}`);
    return formatDate(date, isInCurrentYear(date) ? 'medium' : 'withYear', locale);
  }

  return {
    formatPrice: (priceCents) => formatPrice(priceCents, locale),
    formatWholePrice: (priceCents) => formatWholePrice(priceCents, locale),
    formatDistance: (meters) => formatDistance(meters, units, locale),
    formatRadius: (radiusKm) => formatRadius(radiusKm, units, locale),
    formatDate: (date, style) => formatDate(date, style, locale),
    formatDateRange: (startDate, endDate) =>
      formatDateRange(startDate, endDate, isInCurrentYear(endDate) ? 'short' : 'withYear', locale),
    formatWeekday: (weekday, length) => formatWeekday(weekday, length, locale),
    formatDay,
    formatInstant(timestamp) {
      const { date, time } = getBerlinDateTime(timestamp);
      return `${formatDay(date)}, ${time}`;
    },
    formatIntervals(intervals, separator = ', ') {
      if (intervals.length === 0) return t('hours.closed');
      return intervals
        .map((interval) =>
          interval.opens === '00:00' && interval.closes === '00:00'
            ? t('hours.allDay')
            : formatInterval(interval),
        )
        .join(separator);
    },
  };
}
