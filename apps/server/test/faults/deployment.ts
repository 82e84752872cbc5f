import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { addDays, getBerlinDate } from '@restaurant-finder/domain';
import { afterAll, vi } from 'vitest';

import { systemClock } from '../../src/clock';
import { connectDatabase } from '../../src/database/connection';
import { buildBookingRequest, createTestDatabase } from '../support';
import { startSmtpServer } from '../support/smtp-server';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

export const POLLING = { timeout: 150_000, interval: 200 };

/** Production servers run on the real clock. */
export function buildFutureRequest(venueId, values = {}) {
  return buildBookingRequest(venueId, { date: addDays(getBerlinDate(new Date()), 7), ...values });
}

/** Provides an empty database and an SMTP server, on which production servers can be started. */
export async function setUpDeployment() {
  const testDatabase = await createTestDatabase({ isMigrated: false });
  const connection = connectDatabase(testDatabase.url, 4);
  const smtp = await startSmtpServer();
  const processes = [];

  afterAll(async () => {
    for (const child of processes) child.kill('SIGKILL');
    await smtp.stop();
    await connection.pool.end();
    await testDatabase.drop();
  });

  async function startServer(environment = {}) {
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
      env: {
        PGAPPNAME: 'server under test',
        DATABASE_URL: testDatabase.url,
        DATABASE_POOL_SIZE: '10',
        SMTP_URL: smtp.url,
        MAIL_FROM: 'app@example.org',
        AUTH_SECRET: 'a-secret-of-at-least-32-characters',
        PHOTO_DIRECTORY: tmpdir(),
        PORT: '0',
        ...environment,
      },
    });
    processes.push(child);
    const exit = once(child, 'close');
    let log = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));

    const url = await vi.waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`The server exited at its start:\n${log}`);
      return /listening at (http:[^"]+)/.exec(log)?.[1];
    }, POLLING);
    // `url`, `database` and `dependencies` make this a context for the factories.
    return {
      url,
      database: connection.database,
      dependencies: { clock: systemClock },
      child,
      exit,
      getLog: () => log,
    };
  }

  return { ...connection, smtp, startServer };
}
