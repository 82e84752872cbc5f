import { countDaysBetween } from '@restaurant-finder/domain';

import type { Row } from '../database/tables';
import type { NotificationTexts } from './texts';

type BookingRow = Row<'bookings'>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Creating a format takes far longer than using it, and a list formats 20 dates. */
function formatDate(date: string, languageTag: string): string {
  const format =
    dateFormats.get(languageTag) ??
    new Intl.DateTimeFormat(languageTag, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });
  dateFormats.set(languageTag, format);
  return format.format(new Date(date));
}

/** `separator` precedes the times or the number of nights. */
export function formatBookingDate(
  { date, endDate, time, endTime }: BookingRow,
  texts: NotificationTexts,
  separator = ', ',
): string {
  const startText = formatDate(date, texts.languageTag);
  if (endDate) {
    const nights = texts.formatNights(countDaysBetween(date, endDate));
    return `${startText} – ${formatDate(endDate, texts.languageTag)}${separator}${nights}`;
  }
  return time ? startText + separator + [time, endTime].filter(Boolean).join('–') : startText;
}

export function formatParty({ partySize, rooms }: BookingRow, texts: NotificationTexts): string {
  const persons = texts.formatPersons(partySize);
  return rooms ? `${persons}, ${texts.formatRooms(rooms)}` : persons;
}
