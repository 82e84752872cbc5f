import { addDays, type Locale, type TimeInterval } from '@restaurant-finder/domain';

import { LANGUAGE_TAGS } from './format-numbers';

const DATE_STYLES = {
  /** "15. Jan." */
  short: { day: 'numeric', month: 'short' },
  /** "Fr., 15. Jan." */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** "Freitag, 15. Januar" */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** "Freitag, 15. Januar 2027" */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** "15. Jan. 2027" */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const KNOWN_MONDAY = '2024-01-01';

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats a calendar date (YYYY-MM-DD), whatever the device's time zone. */
export function formatDate(date: string, style: DateStyle, locale: Locale): string {
  const cacheKey = `${locale}:${style}`;
  const format =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(cacheKey, format);
  return format.format(new Date(`${date}T12:00:00Z`));
}

/** `weekday` 0 is Monday. The short form has no full stop: "Mo" or "Mon". */
export function formatWeekday(weekday: number, length: 'long' | 'short', locale: Locale): string {
  const style = length === 'long' ? 'weekday' : 'shortWeekday';
  return formatDate(addDays(KNOWN_MONDAY, weekday), style, locale).replace('.', '');
}

/** "22.–24. Jan.", "30. Jan. – 2. Feb.", or one date if both are equal. `endStyle` may add the year. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  endStyle: 'short' | 'withYear',
  locale: Locale,
): string {
  const end = formatDate(endDate, endStyle, locale);
  if (startDate === endDate) return end;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (!isSameMonth) return `${formatDate(startDate, 'short', locale)} – ${end}`;
  return `${Number(startDate.slice(8))}${locale === 'de' ? '.' : ''}–${end}`;
}

/** "11:30–14:00" */
export function formatInterval({ opens, closes }: TimeInterval): string {
  return `${opens}–${closes}`;
}

/** Joins the parts that are present with " · ". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
