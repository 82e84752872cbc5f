import { expect, test } from 'vitest';

import { getClientAddress } from '../../src/http/client-address';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
])('counts a request from %s as %s', (ip, expected) => {
  expect(getClientAddress({ ip })).toBe(expected);
});
