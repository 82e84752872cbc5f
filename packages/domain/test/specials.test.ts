import { expect, test } from 'vitest';

import { findActiveSpecial } from '../src';

const afternoon = { startsAt: '2027-01-14T13:00:00.000Z', endsAt: '2027-01-14T15:00:00.000Z' };

test.each([
  ['12:59', undefined],
  ['13:00', afternoon],
  ['14:59', afternoon],
  ['15:00', undefined],
])('finds at %s UTC a special from 13:00 to 15:00: %j', (time, expected) => {
  expect(findActiveSpecial([afternoon], new Date(`2027-01-14T${time}Z`))).toBe(expected);
});

test('prefers the active special that ends first', () => {
  const allDay = { startsAt: '2027-01-14T08:00:00.000Z', endsAt: '2027-01-14T22:00:00.000Z' };

  expect(findActiveSpecial([allDay, afternoon], new Date('2027-01-14T14:00Z'))).toBe(afternoon);
});
