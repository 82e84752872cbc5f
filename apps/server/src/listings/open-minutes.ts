import {
  findIrregularHours,
  getBerlinMinute,
  getOpenRanges,
  hasKnownHours,
  type MinuteRange,
  MINUTES_PER_DAY,
  type OpeningHours,
} from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Row } from '../database/tables';

/** Holidays and exceptions are stored this far ahead. `buildListing` renews them much sooner. */
const IRREGULAR_HORIZON_DAYS = 400;
/** 1970-01-05. */
const FIRST_MONDAY = 4;

type OpenMinutes = Pick<
  Row<'venueListings'>,
  'weeklyOpenMinutes' | 'irregularMinutes' | 'irregularOpenMinutes'
>;

/** PostgreSQL sorts and merges the ranges of a multirange literal. */
function formatMultirange(ranges: MinuteRange[], offset = 0): string {
  return `{${ranges.map(({ start, end }) => `[${start - offset},${end - offset})`).join(',')}}`;
}

export function hasIrregularHours(hours: OpeningHours): boolean {
  return hasKnownHours(hours) && (hours.holiday !== null || hours.exceptions.length > 0);
}

function listIrregularDays(hours: OpeningHours, now: Date): number[] {
  if (!hasIrregularHours(hours)) return [];
  const yesterday = Math.floor(getBerlinMinute(now) / MINUTES_PER_DAY) - 1;
  return Array.from({ length: IRREGULAR_HORIZON_DAYS }, (_, index) => yesterday + index).filter(
    (dayNumber) => findIrregularHours(hours, dayNumber),
  );
}

/** Derives the columns that `buildOpenFilter` reads from the domain's opening-hours rules. */
export function deriveOpenMinutes(hours: OpeningHours, now: Date): OpenMinutes {
  const weeklyHours = { ...hours, holiday: null, exceptions: [] };
  const irregularDays = listIrregularDays(hours, now);
  // An irregular day also affects the next, into which its intervals may run.
  return {
    weeklyOpenMinutes: formatMultirange(
      getOpenRanges(weeklyHours, FIRST_MONDAY, FIRST_MONDAY + 6),
      FIRST_MONDAY * MINUTES_PER_DAY,
    ),
    irregularMinutes: formatMultirange(
      irregularDays.map((day) => ({
        start: day * MINUTES_PER_DAY,
        end: (day + 2) * MINUTES_PER_DAY,
      })),
    ),
    irregularOpenMinutes: formatMultirange(
      irregularDays.flatMap((day) => getOpenRanges(hours, day, day + 1)),
    ),
  };
}

/** Selects the rows of `venue_listings` that are open at `localMinute`, an integer expression. */
export function buildOpenAtMinuteFilter(localMinute: RawBuilder<number>): RawBuilder<SqlBool> {
  const minuteOfWeek = sql`(${localMinute} - ${sql.lit(FIRST_MONDAY * MINUTES_PER_DAY)}) % ${sql.lit(7 * MINUTES_PER_DAY)}`;
  return sql`
    case when venue_listings.irregular_minutes @> ${localMinute}
      then venue_listings.irregular_open_minutes @> ${localMinute}
      else venue_listings.weekly_open_minutes @> (${minuteOfWeek})
    end`;
}

export function buildOpenFilter(instant: Date): RawBuilder<SqlBool> {
  return buildOpenAtMinuteFilter(sql`${getBerlinMinute(instant)}::integer`);
}
