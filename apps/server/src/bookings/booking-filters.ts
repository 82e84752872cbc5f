import {
  addMinutes,
  type InboxSection,
  MAX_NIGHTS,
  MINUTES_PER_DAY,
  toBerlinInstant,
} from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Where it can, a condition bounds `starts_at`, which the indexes of `bookings` are ordered by. */
export function buildSectionFilter(
  section: InboxSection | 'upcoming' | 'past',
  now: Date,
): RawBuilder<SqlBool> {
  const earliestRunningStart = addMinutes(now, -(MAX_NIGHTS + 1) * MINUTES_PER_DAY);
  const hasNotEnded = sql<SqlBool>`(ends_at > ${now} and starts_at > ${earliestRunningStart})`;
  const isOpen = sql<SqlBool>`(bookings.status = 'pending' and starts_at > ${now})`;
  const isConfirmed = sql<SqlBool>`(bookings.status = 'confirmed' and ${hasNotEnded})`;
  switch (section) {
    case 'upcoming':
      return hasNotEnded;
    case 'past':
      return sql`(ends_at <= ${now} and starts_at <= ${now})`;
    case 'open':
      return isOpen;
    case 'confirmed':
      return isConfirmed;
    case 'done':
      return sql`not (${isOpen} or ${isConfirmed})`;
  }
}

/** Selects the bookings for `date`. One that is requested late starts at the end of its day. */
export function buildDateFilter(date: string): RawBuilder<SqlBool> {
  const midnight = toBerlinInstant({ date, time: '00:00' });
  return sql`date = ${date} and starts_at between ${midnight} and ${addMinutes(midnight, 2 * MINUTES_PER_DAY)}`;
}
