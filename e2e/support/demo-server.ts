import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

import { createTestDatabase, TEST_START_TIME } from '../../apps/server/test/support';
import { seedDemoData } from '../../dev/demo-data/seed-demo-data';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeRouter, type FakeRouter } from '../../dev/fakes/fake-router';
import { type DevServer, startDevServer } from '../../dev/server/start-dev-server';

export interface DemoServer extends DevServer {
  database: DevServer['dependencies']['database'];
  router: FakeRouter;
}

/** Demo data that is seeded once. Each server gets its own copy, so no test affects another. */
export interface DemoData {
  startServer(now?: string): Promise<DemoServer>;
  remove(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

export async function createDemoData(): Promise<DemoData> {
  const template = await createTestDatabase();
  const templateName = new URL(template.url).pathname.slice(1);
  const adminPool = new pg.Pool({
    connectionString: replaceDatabaseName(template.url, 'postgres'),
  });
  const photoDirectory = await mkdtemp(join(tmpdir(), 'demo-photos-'));

  async function serveDatabase(databaseUrl: string, now: string): Promise<DemoServer> {
    const router = createFakeRouter();
    const server = await startDevServer({
      databaseUrl,
      photoDirectory,
      router,
      clock: createFakeClock(now),
      shouldRunJobs: false,
      log: { level: 'silent' },
    });
    return { ...server, router, database: server.dependencies.database };
  }

  const seedingServer = await serveDatabase(template.url, TEST_START_TIME);
  await seedDemoData(seedingServer.dependencies, process.env.DEMO_PHOTO_DIRECTORY).finally(
    seedingServer.close,
  );

  return {
    async startServer(now = TEST_START_TIME) {
      const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
      await adminPool.query(`create database ${databaseName} template ${templateName}`);
      const server = await serveDatabase(replaceDatabaseName(template.url, databaseName), now);
      async function close(): Promise<void> {
        await server.close();
        await adminPool.query(`drop database ${databaseName} with (force)`);
      }
      return { ...server, close };
    },
    async remove() {
      await adminPool.end();
      await template.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
