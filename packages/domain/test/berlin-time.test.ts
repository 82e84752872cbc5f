import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import {
  addMinutes,
  countDaysBetween,
  getBerlinDateTime,
  getBerlinMinute,
  getWeekday,
  isCalendarDate,
  isSkippedTime,
  toBerlinInstant,
} from '../src';

const instantArbitrary = fc.oneof(
  fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
  ...['2027-03-28T01:00Z', '2027-10-31T01:00Z'].map((change) =>
    fc
      .integer({ min: -180, max: 180 })
      .map((minuteCount) => addMinutes(new Date(change), minuteCount)),
  ),
);

test('agrees with Luxon on the date, time and weekday', () => {
  const property = fc.property(instantArbitrary, (instant) => {
    const expected = DateTime.fromJSDate(instant, { zone: 'Europe/Berlin' });
    const { date, time } = getBerlinDateTime(instant);
    expect([date, time, getWeekday(date)]).toEqual([
      expected.toISODate(),
      expected.toFormat('HH:mm'),
      expected.weekday - 1,
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('converts a local time to an instant that shows the same local time', () => {
  const property = fc.property(instantArbitrary.map(getBerlinDateTime), (local) => {
    expect(getBerlinDateTime(toBerlinInstant(local))).toEqual(local);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('never lets the local minute decrease', () => {
  const property = fc.property(
    instantArbitrary,
    fc.nat(90),
    (instant, minuteCount) =>
      getBerlinMinute(instant) <= getBerlinMinute(addMinutes(instant, minuteCount)),
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('resolves a repeated time to its first occurrence', () => {
  expect(toBerlinInstant({ date: '2027-10-31', time: '02:30' })).toEqual(
    new Date('2027-10-31T00:30Z'),
  );
});

test.each([
  ['01:59', false],
  ['02:00', true],
  ['02:59', true],
  ['03:00', false],
])('tells whether %s is skipped when daylight saving begins', (time, expected) => {
  expect(isSkippedTime({ date: '2027-03-28', time })).toBe(expected);
});

test('counts nights by date across the change to daylight saving', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
])('tells whether %s exists', (date, expected) => {
  expect(isCalendarDate(date)).toBe(expected);
});
