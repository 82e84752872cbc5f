import fc from 'fast-check';

import {
  addDays,
  FEDERAL_STATES,
  type OpeningHours,
  toBerlinInstant,
  UNKNOWN_SCHEDULE,
  WEEKDAYS,
  type WeeklyInterval,
} from '../src';

/** Parses "YYYY-MM-DD HH:MM" in Berlin. */
export function parseBerlinTime(text: string): Date {
  return toBerlinInstant({ date: text.slice(0, 10), time: text.slice(11) });
}

export function buildRows(opens: string, closes: string, weekdays = WEEKDAYS): WeeklyInterval[] {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

export function buildHours(
  weekly: WeeklyInterval[],
  values: Partial<OpeningHours> = {},
): OpeningHours {
  return { ...UNKNOWN_SCHEDULE, state: 'BW', weekly, ...values };
}

const timeArbitrary = fc.constantFrom(
  '00:00',
  '02:30',
  '06:00',
  '11:45',
  '14:00',
  '18:00',
  '23:30',
);
const intervalArbitrary = fc.record({ opens: timeArbitrary, closes: timeArbitrary });
const intervalsArbitrary = fc.array(intervalArbitrary, { maxLength: 2 });

/** Two weeks around Easter 2027, on whose Sunday daylight saving begins. */
export const dateArbitrary = fc.nat(13).map((offset) => addDays('2027-03-22', offset));

export const hoursArbitrary: fc.Arbitrary<OpeningHours> = fc.record({
  state: fc.constantFrom(...FEDERAL_STATES),
  weekly: fc.array(fc.record({ weekday: fc.nat(6), opens: timeArbitrary, closes: timeArbitrary }), {
    maxLength: 10,
  }),
  holiday: fc.option(intervalsArbitrary),
  exceptions: fc.array(
    fc
      .tuple(dateArbitrary, fc.nat(3), intervalsArbitrary)
      .map(([startDate, dayCount, intervals]) => ({
        startDate,
        endDate: addDays(startDate, dayCount),
        intervals,
      })),
    { maxLength: 2 },
  ),
});

export const instantArbitrary = fc
  .tuple(dateArbitrary, timeArbitrary, fc.integer({ min: -1, max: 1 }))
  .map(
    ([date, time, minuteOffset]) =>
      new Date(toBerlinInstant({ date, time }).getTime() + minuteOffset * 60_000),
  );
