import { expect, test } from 'vitest';

import { parseConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/app',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'app@example.org',
  AUTH_SECRET: 'x'.repeat(32),
  PHOTO_DIRECTORY: 'photos',
};

test('names each missing or invalid variable of the configuration', () => {
  expect(() =>
    parseConfig({ DATABASE_URL: 'mysql://localhost', AUTH_SECRET: 'short', PORT: 'abc' }),
  ).toThrow(/DATABASE_URL[^]+SMTP_URL[^]+MAIL_FROM[^]+AUTH_SECRET[^]+PHOTO_DIRECTORY[^]+PORT/);
});

test('does not repeat an invalid value, which may hold a password', () => {
  expect(() => parseConfig({ SMTP_URL: 'smpt://app:hunter2@example.org' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('accepts addresses and ranges as trusted proxies', () => {
  const TRUSTED_PROXIES = '10.0.0.0/8, 2001:db8::1';

  expect(parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES })).toMatchObject({
    TRUSTED_PROXIES,
  });
});

test('refuses a host name as a trusted proxy', () => {
  expect(() =>
    parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: 'proxy.example.org' }),
  ).toThrow('TRUSTED_PROXIES');
});
