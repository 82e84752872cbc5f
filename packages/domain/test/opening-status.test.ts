import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getDayHours, getOpeningStatus, isOpenAt } from '../src';
import {
  buildHours,
  buildRows,
  hoursArbitrary,
  instantArbitrary,
  parseBerlinTime,
} from './hours-values';

const TUESDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6];
const splitHours = buildHours([...buildRows('17:30', '22:00'), ...buildRows('11:30', '14:00')]);

function getStatus(hours, time) {
  return getOpeningStatus(hours, parseBerlinTime(time));
}

test("is open after midnight on the previous weekday's row", () => {
  expect(getStatus(buildHours(buildRows('18:00', '02:00', [4])), '2027-01-16 01:00')).toEqual({
    kind: 'open',
    closesAt: { date: '2027-01-16', time: '02:00' },
    closesSoon: false,
    reopensAt: null,
  });
});

test('names the reopening after a break', () => {
  expect(getStatus(splitHours, '2027-01-14 13:30')).toMatchObject({
    closesSoon: true,
    reopensAt: { time: '17:30' },
  });
});

test.each([
  ['13:59', 'open'],
  ['14:00', 'closed'],
  ['17:29', 'closed'],
  ['17:30', 'open'],
])('at %s, hours with a break are %s', (time, kind) => {
  expect(getStatus(splitHours, `2027-01-14 ${time}`).kind).toBe(kind);
});

test("lists a day's intervals by opening time", () => {
  expect(getDayHours(splitHours, '2027-01-14').intervals).toEqual([
    { opens: '11:30', closes: '14:00' },
    { opens: '17:30', closes: '22:00' },
  ]);
});

test.each([
  [
    'no Monday row',
    buildRows('11:00', '22:00', TUESDAY_TO_SUNDAY),
    { kind: 'closed', isClosingDay: true },
  ],
  ['a row from 00:00 to 00:00', buildRows('00:00', '00:00', [0]), { kind: 'open_24_hours' }],
  ['no rows', [], { kind: 'unknown' }],
])('describes Monday noon with %s', (_title, rows, expected) => {
  expect(getStatus(buildHours(rows), '2027-01-11 12:00')).toMatchObject(expected);
});

test('joins rows that meet at midnight', () => {
  const hours = buildHours([
    ...buildRows('18:00', '00:00', [4]),
    ...buildRows('00:00', '03:00', [5]),
  ]);

  expect(getStatus(hours, '2027-01-15 23:45')).toMatchObject({
    closesAt: { time: '03:00' },
    closesSoon: false,
  });
});

test('names the first opening after a closure', () => {
  const hours = buildHours(buildRows('11:00', '22:00', TUESDAY_TO_SUNDAY), {
    exceptions: [{ startDate: '2027-08-02', endDate: '2027-08-22', intervals: [] }],
  });

  expect(getStatus(hours, '2027-08-10 12:00')).toEqual({
    kind: 'closed',
    opensAt: { date: '2027-08-24', time: '11:00' },
    isClosingDay: false,
  });
});

test.each([
  ['BW', '2027-03-29', 'closed'],
  ['BE', '2027-03-29', 'closed'],
  ['BW', '2027-05-27', 'closed'],
  ['BE', '2027-05-27', 'open'],
])('a bakery in %s that closes on holidays is on %s %s', (state, date, kind) => {
  expect(
    getStatus(buildHours(buildRows('06:00', '18:00'), { state, holiday: [] }), `${date} 10:00`)
      .kind,
  ).toBe(kind);
});

test('lets an exception override a holiday', () => {
  const exception = {
    startDate: '2027-03-29',
    endDate: '2027-03-29',
    intervals: [{ opens: '08:00', closes: '11:00' }],
  };

  expect(
    getStatus(
      buildHours(buildRows('06:00', '18:00'), { holiday: [], exceptions: [exception] }),
      '2027-03-29 10:00',
    ).kind,
  ).toBe('open');
});

test('does not reopen while daylight saving repeats the closing hour', () => {
  const hours = buildHours(buildRows('20:00', '02:30'));

  expect(
    ['00:15', '01:15'].map((utcTime) => isOpenAt(hours, new Date(`2027-10-31T${utcTime}Z`))),
  ).toEqual([true, false]);
});

test('agrees with isOpenAt', () => {
  const property = fc.property(
    hoursArbitrary,
    instantArbitrary,
    (hours, now) => getOpeningStatus(hours, now).kind.startsWith('open') === isOpenAt(hours, now),
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
