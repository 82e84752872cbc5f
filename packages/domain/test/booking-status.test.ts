import { expect, test } from 'vitest';

import { getAllowedTransitions, getBookingPeriod, getEffectiveStatus } from '../src';
import { parseBerlinTime } from './hours-values';

const startsAt = parseBerlinTime('2027-01-15 19:00');

test.each([
  [{ type: 'lodging', endDate: '2027-01-16' }, '14:59', '2027-01-15 15:00'],
  [{ type: 'lodging', endDate: '2027-01-16' }, '15:00', '2027-01-16 00:00'],
  [{ type: 'catering' }, '11:59', '2027-01-15 12:00'],
  [{ type: 'catering' }, '13:00', '2027-01-16 00:00'],
])('starts a same-day %j requested at %s at %s', (request, requestTime, expected) => {
  const period = getBookingPeriod(
    { ...request, date: '2027-01-15' },
    parseBerlinTime(`2027-01-15 ${requestTime}`),
  );

  expect(period.startsAt).toEqual(parseBerlinTime(expected));
});

test('expires a pending booking at its start', () => {
  expect(getEffectiveStatus({ status: 'pending', startsAt }, startsAt)).toBe('expired');
});

test.each([
  ['pending', 'guest', ['cancelled']],
  ['pending', 'operator', ['confirmed', 'declined']],
  ['confirmed', 'guest', ['cancelled']],
  ['confirmed', 'operator', ['cancelled']],
  ['declined', 'operator', []],
  ['cancelled', 'guest', []],
])('lets a %s booking be changed by the %s to %j', (status, role, expected) => {
  expect(
    getAllowedTransitions({ status, startsAt }, role, parseBerlinTime('2027-01-15 18:59')),
  ).toEqual(expected);
});

test('allows no change from the start', () => {
  expect(getAllowedTransitions({ status: 'confirmed', startsAt }, 'guest', startsAt)).toEqual([]);
});
