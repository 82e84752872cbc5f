import type { OpeningHours, OpeningSchedule, TimeInterval } from '../schemas/opening-hours';
import {
  fromDayNumber,
  getWeekdayOfDayNumber,
  MINUTES_PER_DAY,
  toDayNumber,
  toMinuteOfDay,
} from './berlin-time';
import { isPublicHoliday } from './holidays';

export interface DayHours {
  source: 'weekly' | 'holiday' | 'exception';
  /** The intervals that open on the day, by opening time. Empty means closed. */
  intervals: TimeInterval[];
}

/** Local minutes (see `toLocalMinute`), with `start` inclusive and `end` exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

export function hasKnownHours(schedule: OpeningSchedule): boolean {
  return schedule.weekly.length > 0;
}

function sortIntervals(intervals: TimeInterval[]): TimeInterval[] {
  return intervals
    .map(({ opens, closes }) => ({ opens, closes }))
    .sort((first, second) => toMinuteOfDay(first.opens) - toMinuteOfDay(second.opens));
}

/** Returns the regular intervals of `weekday`, where 0 is Monday. */
export function getWeekdayIntervals(schedule: OpeningSchedule, weekday: number): TimeInterval[] {
  return sortIntervals(schedule.weekly.filter((row) => row.weekday === weekday));
}

/** Returns the exception or holiday hours that replace the weekday's hours, if there are any. */
export function findIrregularHours(hours: OpeningHours, dayNumber: number): DayHours | undefined {
  if (hours.exceptions.length > 0) {
    const date = fromDayNumber(dayNumber);
    // Of overlapping exceptions the one that starts last is the more specific.
    const [exception] = hours.exceptions
      .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
      .sort((first, second) => toDayNumber(second.startDate) - toDayNumber(first.startDate));
    if (exception) return { source: 'exception', intervals: sortIntervals(exception.intervals) };
  }
  if (hours.holiday && isPublicHoliday(hours.state, dayNumber)) {
    return { source: 'holiday', intervals: sortIntervals(hours.holiday) };
  }
  return undefined;
}

function getHoursOfDayNumber(hours: OpeningHours, dayNumber: number): DayHours {
  return (
    findIrregularHours(hours, dayNumber) ?? {
      source: 'weekly',
      intervals: getWeekdayIntervals(hours, getWeekdayOfDayNumber(dayNumber)),
    }
  );
}

export function getDayHours(hours: OpeningHours, date: string): DayHours {
  return getHoursOfDayNumber(hours, toDayNumber(date));
}

export function toMinuteRange({ opens, closes }: TimeInterval, dayNumber: number): MinuteRange {
  const start = dayNumber * MINUTES_PER_DAY + toMinuteOfDay(opens);
  const end = dayNumber * MINUTES_PER_DAY + toMinuteOfDay(closes);
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

/**
 * Returns the sorted, merged ranges that cover the opening times from `firstDayNumber` to
 * `lastDayNumber` inclusive. They include the previous day's, which may run past midnight.
 */
export function getOpenRanges(
  hours: OpeningHours,
  firstDayNumber: number,
  lastDayNumber: number,
): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  for (let dayNumber = firstDayNumber - 1; dayNumber <= lastDayNumber; dayNumber++) {
    for (const interval of getHoursOfDayNumber(hours, dayNumber).intervals) {
      const range = toMinuteRange(interval, dayNumber);
      const previous = ranges[ranges.length - 1];
      if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
      else ranges.push(range);
    }
  }
  return ranges;
}

/** Returns false for unknown hours. */
export function isOpenAtLocalMinute(hours: OpeningHours, localMinute: number): boolean {
  const dayNumber = Math.floor(localMinute / MINUTES_PER_DAY);
  return (
    hasKnownHours(hours) &&
    getOpenRanges(hours, dayNumber, dayNumber).some(
      ({ start, end }) => start <= localMinute && localMinute < end,
    )
  );
}
