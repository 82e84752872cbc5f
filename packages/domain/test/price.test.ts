import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_PRICE_CENTS, parsePrice } from '../src';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['19,9', 1990],
  ['1.250,00', 125000],
  ['1,250.00', 125000],
  ['1 250', 125000],
  ['8,-', 800],
  [' 6,90 € ', 690],
  ['EUR 5', 500],
  ['0', 0],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parsePrice(text)).toBe(expectedCents);
});

test.each(['12,505', '-1', '1.250', '', '€', '1e3', '5 $', '100.000,01'])(
  'rejects "%s"',
  (text) => {
    expect(parsePrice(text)).toBeNull();
  },
);

test('parses every price in the German and the English currency format', () => {
  const formats = ['de-DE', 'en-GB'].map(
    (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
  );

  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), fc.constantFrom(...formats), (cents, format) => {
      expect(parsePrice(format.format(cents / 100))).toBe(cents);
    }),
    { seed: 1 },
  );
});
