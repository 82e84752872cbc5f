import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { ApiClient } from '@restaurant-finder/domain';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

import { createFakeClock, type FakeClock } from '../../../../dev/fakes/fake-clock';
import { createFakeMailer, type FakeMailer } from '../../../../dev/fakes/fake-mailer';
import { createFakePushSender, type FakePushSender } from '../../../../dev/fakes/fake-push-sender';
import { createServer, type ServerOptions } from '../../src/create-server';
import { connectDatabase, type Database } from '../../src/database/connection';
import type { Dependencies } from '../../src/dependencies';
import { silentJobLogger } from '../../src/jobs/job-logger';
import { createTaskList, SCHEDULED_TASKS } from '../../src/jobs/task-list';
import { createDiskPhotoStore } from '../../src/photos/photo-store';
import { straightLineRouter } from '../../src/routing/straight-line-router';
import { townFileGeocoder } from '../../src/towns/geocoder';
import { createApiClient } from './api-client';
import { createTestDatabase } from './test-database';
import { TEST_START_TIME } from './venue-values';

const JOB_POLL_INTERVAL_MS = 10;

export interface TestServer {
  /** The origin, without `/api`. */
  url: string;
  databaseUrl: string;
  photoDirectory: string;
  dependencies: Dependencies;
  database: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  /** A signed-out client. */
  api: ApiClient;
  /** Runs every scheduled task, and then each queued job that is due. */
  runJobs(): Promise<void>;
  /** Deletes all rows and recorded messages, and sets the clock to `TEST_START_TIME`. */
  reset(): Promise<void>;
  stop(): Promise<void>;
}

export interface TestServerOptions extends ServerOptions {
  dependencies?: Partial<Dependencies>;
}

async function deleteAllRows(database: Database): Promise<void> {
  // Foreign keys cascade to the other tables. On small tables this is faster than `truncate`.
  await sql`
    delete from bookings; delete from venues; delete from users; delete from feedback;
    delete from sign_in_codes; delete from rate_limits; delete from moderation_actions;
    delete from graphile_worker._private_jobs`.execute(database);
}

async function getDatabaseTime(database: Database): Promise<string> {
  const { rows } = await sql<{ time: string }>`select now()::text as time`.execute(database);
  return rows[0]!.time;
}

/** `runOnce` resolves without waiting for the queries that store the outcome of its jobs. */
async function waitUntilJobsAreReleased(database: Database, startTime: string): Promise<void> {
  const lockedJobs = sql`select 1 from graphile_worker.jobs where locked_at >= ${startTime}`;
  while ((await lockedJobs.execute(database)).rows.length > 0)
    await setTimeout(JOB_POLL_INTERVAL_MS);
}

/** Starts a server on loopback, with its own database. Jobs run only if a test asks for it. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'test-photos-'));
  const fakes = {
    clock: createFakeClock(TEST_START_TIME),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
  };
  const dependencies: Dependencies = {
    ...connectDatabase(testDatabase.url, 10),
    ...fakes,
    photoStore: createDiskPhotoStore(photoDirectory),
    geocoder: townFileGeocoder,
    router: straightLineRouter,
    authSecret: 'test-secret',
    legalLinks: {
      imprintUrl: 'https://example.org/imprint',
      privacyUrl: 'https://example.org/privacy',
    },
    ...options.dependencies,
  };
  const app = await createServer(dependencies, {
    shouldRunJobs: false,
    requestsPerMinute: 1_000_000,
    log: { level: 'error' },
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...fakes,
    url,
    databaseUrl: testDatabase.url,
    photoDirectory,
    dependencies,
    database: dependencies.database,
    api: createApiClient(url),
    async runJobs() {
      for (const runTask of Object.values(SCHEDULED_TASKS)) await runTask(dependencies);
      const startTime = await getDatabaseTime(dependencies.database);
      await runOnce({
        pgPool: dependencies.pool,
        taskList: createTaskList(dependencies),
        logger: silentJobLogger,
        noHandleSignals: true,
      });
      await waitUntilJobsAreReleased(dependencies.database, startTime);
    },
    async reset() {
      await deleteAllRows(dependencies.database);
      fakes.clock.set(TEST_START_TIME);
      fakes.mailer.sentMails.length = 0;
      fakes.mailer.isFailing = false;
      fakes.pushSender.sentMessages.length = 0;
    },
    async stop() {
      await app.close();
      await dependencies.pool.end();
      await testDatabase.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
