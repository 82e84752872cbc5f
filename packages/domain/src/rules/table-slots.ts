import type { OpeningHours } from '../schemas/opening-hours';
import {
  fromLocalMinute,
  getBerlinMinute,
  isSkippedTime,
  MINUTES_PER_DAY,
  toDayNumber,
} from './berlin-time';
import { getOpenRanges, hasKnownHours, toMinuteRange } from './opening-intervals';

const SLOT_MINUTES = 30;
const INTERVAL_FOR_UNKNOWN_HOURS = { opens: '08:00', closes: '23:00' };

/**
 * Returns the future half hours (HH:MM) of the calendar date `date` at which the venue stays open
 * for at least 30 minutes. Times after midnight belong to the next date.
 */
export function getTableSlots(hours: OpeningHours, date: string, now: Date): string[] {
  const dayNumber = toDayNumber(date);
  const currentMinute = getBerlinMinute(now);
  const ranges = hasKnownHours(hours)
    ? getOpenRanges(hours, dayNumber, dayNumber + 1)
    : [toMinuteRange(INTERVAL_FOR_UNKNOWN_HOURS, dayNumber)];

  return Array.from(
    { length: MINUTES_PER_DAY / SLOT_MINUTES },
    (_, index) => dayNumber * MINUTES_PER_DAY + index * SLOT_MINUTES,
  )
    .filter((minute) => minute > currentMinute)
    .filter((minute) =>
      ranges.some(({ start, end }) => start <= minute && minute + SLOT_MINUTES <= end),
    )
    .map(fromLocalMinute)
    .filter((slot) => !isSkippedTime(slot))
    .map((slot) => slot.time);
}
