import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BOOKING_TYPES, getTableSlots, validateBooking } from '../src';
import {
  buildHours,
  buildRows,
  dateArbitrary,
  hoursArbitrary,
  instantArbitrary,
  parseBerlinTime,
} from './hours-values';

/** A Thursday. */
const NOW = parseBerlinTime('2027-01-14 20:00');
const TABLE = {
  type: 'table',
  date: '2027-01-15',
  time: '19:00',
  partySize: 4,
  contactName: 'Erika',
  contactPhone: '0171 3920012',
};
const LODGING = { type: 'lodging', endDate: '2027-01-16', rooms: 1 };
const EVENT_ROOM = { type: 'event_room', endTime: '02:00' };

function listIssues(values, venueValues = {}, now = NOW) {
  const venue = {
    bookingTypes: BOOKING_TYPES,
    hours: buildHours([]),
    blockedDates: [],
    ...venueValues,
  };
  return validateBooking({ ...TABLE, ...values }, venue, now).map(
    ({ field, code }) => `${field} ${code}`,
  );
}

test.each([
  { date: '2027-02-14', time: '12:00' },
  { date: '2028-01-14' },
  { partySize: 50 },
  { type: 'catering', partySize: 500, date: '2027-01-14' },
  { ...LODGING, endDate: '2027-02-14' },
  EVENT_ROOM,
])('accepts %j', (values) => {
  expect(listIssues(values)).toEqual([]);
});

test.each([
  [{ date: null }, 'date DATE_REQUIRED'],
  [{ type: 'catering', date: '2027-01-13' }, 'date DATE_IN_PAST'],
  [{ date: '2028-01-15' }, 'date DATE_TOO_FAR_AHEAD'],
  [{ time: null }, 'time TIME_REQUIRED'],
  [{ date: '2027-01-14', time: '12:00' }, 'time TIME_IN_PAST'],
  [{ date: '2027-03-28', time: '02:30' }, 'time TIME_SKIPPED'],
  [{ partySize: 0 }, 'partySize PARTY_SIZE_OUT_OF_RANGE'],
  [{ partySize: 51 }, 'partySize PARTY_SIZE_OUT_OF_RANGE'],
  [{ partySize: 2.5 }, 'partySize PARTY_SIZE_OUT_OF_RANGE'],
  [{ type: 'catering', partySize: 501 }, 'partySize PARTY_SIZE_OUT_OF_RANGE'],
  [{ ...LODGING, endDate: null }, 'endDate CHECK_OUT_REQUIRED'],
  [{ ...LODGING, endDate: '2027-01-15' }, 'endDate CHECK_OUT_NOT_AFTER_CHECK_IN'],
  [{ ...LODGING, endDate: '2027-02-15' }, 'endDate STAY_TOO_LONG'],
  [{ ...LODGING, rooms: 0 }, 'rooms ROOM_COUNT_OUT_OF_RANGE'],
  [{ ...EVENT_ROOM, endTime: '19:00' }, 'endTime END_TIME_EQUALS_START'],
  [{ ...EVENT_ROOM, date: '2027-03-27' }, 'endTime TIME_SKIPPED'],
  [{ contactName: ' ' }, 'contactName NAME_REQUIRED'],
  [{ contactPhone: '123' }, 'contactPhone PHONE_INVALID'],
])('rejects %j with %s', (values, issue) => {
  expect(listIssues(values)).toEqual([issue]);
});

test.each([
  ['2027-01-18', '19:00', ['time OUTSIDE_OPENING_HOURS']],
  ['2027-01-19', '10:00', ['time OUTSIDE_OPENING_HOURS']],
  ['2027-01-19', '19:00', []],
])('checks a table on %s at %s against hours of Tue–Sun 17:00–22:00', (date, time, issues) => {
  const hours = buildHours(buildRows('17:00', '22:00', [1, 2, 3, 4, 5, 6]));

  expect(listIssues({ date, time }, { hours })).toEqual(issues);
});

test("accepts a table after midnight on the previous day's hours", () => {
  expect(
    listIssues(
      { date: '2027-01-16', time: '01:00' },
      { hours: buildHours(buildRows('22:00', '04:00', [4])) },
    ),
  ).toEqual([]);
});

test.each([
  ['2027-01-16', []],
  ['2027-01-17', ['endDate DATE_BLOCKED']],
])('checks the nights before a check-out on %s against blocked dates', (endDate, issues) => {
  expect(listIssues({ ...LODGING, endDate }, { blockedDates: ['2027-01-16'] })).toEqual(issues);
});

test('offers the future half hours until 30 minutes before closing', () => {
  expect(getTableSlots(buildHours(buildRows('17:00', '21:45')), '2027-01-14', NOW)).toEqual([
    '20:30',
    '21:00',
  ]);
});

test('offers no slot during a closure', () => {
  const hours = buildHours(buildRows('11:00', '22:00'), {
    exceptions: [{ startDate: '2027-08-02', endDate: '2027-08-22', intervals: [] }],
  });

  expect(getTableSlots(hours, '2027-08-10', NOW)).toEqual([]);
});

test('accepts every slot that it offers', () => {
  const property = fc.property(
    hoursArbitrary,
    dateArbitrary,
    instantArbitrary,
    (hours, date, now) => {
      expect(
        getTableSlots(hours, date, now).flatMap((time) =>
          listIssues({ date, time }, { hours }, now),
        ),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
