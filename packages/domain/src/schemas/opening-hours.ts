import { type } from 'arktype';

import { FederalState } from './catalog';
import { CalendarDate, ClockTime, Weekday } from './primitives';

export const MAX_INTERVALS_PER_DAY = 6;
export const MAX_HOURS_EXCEPTIONS = 30;

/** `closes` before `opens` ends on the next day; equal times mean 24 hours. */
export const TimeInterval = type({ '+': 'reject', opens: ClockTime, closes: ClockTime });
export type TimeInterval = typeof TimeInterval.infer;

export const WeeklyInterval = type({
  '+': 'reject',
  weekday: Weekday,
  opens: ClockTime,
  closes: ClockTime,
});
export type WeeklyInterval = typeof WeeklyInterval.infer;

const DayIntervals = TimeInterval.array().atMostLength(MAX_INTERVALS_PER_DAY);

/** Applies from `startDate` to `endDate` inclusive. Empty `intervals` mean closed. */
export const HoursException = type({
  '+': 'reject',
  startDate: CalendarDate,
  endDate: CalendarDate,
  intervals: DayIntervals,
}).narrow(
  ({ startDate, endDate }, context) =>
    startDate <= endDate ||
    context.reject({ message: 'endDate must not precede startDate', relativePath: ['endDate'] }),
);
export type HoursException = typeof HoursException.infer;

/**
 * The hours that an operator edits. Empty `weekly` means unknown hours. `holiday` is null where
 * public holidays follow the weekday, and empty where the venue is closed on them.
 */
export const OpeningSchedule = type({
  weekly: WeeklyInterval.array().atMostLength(7 * MAX_INTERVALS_PER_DAY),
  holiday: DayIntervals.or('null'),
  exceptions: HoursException.array().atMostLength(MAX_HOURS_EXCEPTIONS),
});
export type OpeningSchedule = typeof OpeningSchedule.infer;

export const UNKNOWN_SCHEDULE: OpeningSchedule = { weekly: [], holiday: null, exceptions: [] };

/** A schedule with the federal state whose public holidays apply. */
export const OpeningHours = OpeningSchedule.merge({ state: FederalState });
export type OpeningHours = typeof OpeningHours.infer;
