import { expect, test } from 'vitest';

import { normalizePhone } from '../src';

test.each([
  '030 23125123',
  '030/231 251-23',
  '(030) 23125123',
  '+49 (0)30 23125123',
  '0049 30 23125123',
  'Tel. 030 23125123',
])('normalizes %s', (text) => {
  expect(normalizePhone(text)).toBe('+49 30 23125123');
});

test('keeps a foreign country code', () => {
  expect(normalizePhone('+44 20 7946 0123')).toBe('+44 20 7946 0123');
});

test.each(['', '123', 'keine'])('rejects %j', (text) => {
  expect(normalizePhone(text)).toBeNull();
});
