import { MAX_PRICE_CENTS, parsePrice } from '@restaurant-finder/domain';
import fc from 'fast-check';

import { formatDate, formatDateRange } from '@/i18n/format-dates';
import { formatDistance, formatPrice } from '@/i18n/format-numbers';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

test.each([
  [0, 'en', '0\u00a0m'],
  [846, 'en', '850\u00a0m'],
  [994, 'en', '990\u00a0m'],
  [999.6, 'en', '1.0\u00a0km'],
  [999.6, 'de', '1,0\u00a0km'],
  [3400, 'en', '3.4\u00a0km'],
  [480_400, 'de', '480\u00a0km'],
])('formats %d metres in %s as %s', (meters, locale, expectedText) => {
  expect(formatDistance(meters, 'kilometers', locale)).toBe(expectedText);
});

test.each([
  [100, '330\u00a0ft'],
  [1609, '1.0\u00a0mi'],
])('formats %d metres in imperial units as %s', (meters, expectedText) => {
  expect(formatDistance(meters, 'miles', 'en')).toBe(expectedText);
});

test('a formatted distance is within half a step of the true one', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_000 }), (meters) => {
      const [value, unit] = formatDistance(meters, 'kilometers', 'en').split('\u00a0');
      const [factor, tolerance] = unit === 'km' ? [1000, 50] : [1, 5];
      expect(Math.abs(Math.round(Number(value) * factor) - meters)).toBeLessThanOrEqual(tolerance);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['de', '12,50\u00a0€'],
  ['en', '€12.50'],
])('formats a price in %s', (locale, expectedText) => {
  expect(formatPrice(1250, locale)).toBe(expectedText);
});

test('a formatted price parses to the same cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE_CENTS }),
      fc.constantFrom('de', 'en'),
      (cents, locale) => {
        expect(parsePrice(formatPrice(cents, locale))).toBe(cents);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a calendar date keeps its day', () => {
  expect(formatDate('2027-03-28', 'full', 'de')).toBe('Sonntag, 28. März 2027');
});

test.each([
  ['2027-03-29', 'de', '27.–29. März'],
  ['2027-03-29', 'en', '27–29 Mar'],
  ['2027-04-02', 'en', '27 Mar – 2 Apr'],
])('formats the range from 2027-03-27 to %s in %s', (endDate, locale, expectedText) => {
  expect(formatDateRange('2027-03-27', endDate, 'short', locale)).toBe(expectedText);
});
