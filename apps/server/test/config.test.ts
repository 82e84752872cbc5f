import { expect, test } from 'vitest';

import { parseConfig } from '../src/config';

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
