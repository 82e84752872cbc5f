import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from './support';

const ADMIN_PATH = fileURLToPath(new URL('../src/admin.ts', import.meta.url));

function runAdmin(databaseUrl, ...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ADMIN_PATH, ...commandArguments],
    {
      env: { DATABASE_URL: databaseUrl },
    },
  );
}

test('creates the first moderator in an empty database', async () => {
  const database = await createTestDatabase({ isMigrated: false });
  onTestFinished(() => database.drop());

  const { stdout } = await runAdmin(database.url, 'grant-moderator', 'Team@Example.org');

  expect(stdout).toBe('team@example.org is a moderator.\n');
});

test('names the variable when the database cannot be reached', async () => {
  const database = await createTestDatabase({ isMigrated: false });
  await database.drop();

  await expect(runAdmin(database.url, 'grant-moderator', 'team@example.org')).rejects.toMatchObject(
    {
      code: 1,
      stderr: expect.stringMatching(
        /^error: Cannot connect to PostgreSQL at .* check DATABASE_URL/,
      ),
    },
  );
});
