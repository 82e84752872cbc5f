import { createHash, randomBytes } from 'node:crypto';
import pg from 'pg';

import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase, MIGRATION_SCRIPTS } from '../../src/database/migrate';

/** A test run sets this variable, so that its global teardown finds its databases. */
const RUN_ID_VARIABLE = 'TEST_RUN_ID';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set');
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function withAdminClient(useClient: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const url = getDatabaseUrl('postgres');
  const client = new pg.Client(url);
  await client.connect().catch((cause: unknown) => {
    throw new Error(`PostgreSQL is unreachable at ${new URL(url).host}; check DATABASE_URL`, {
      cause,
    });
  });
  try {
    await useClient(client);
  } finally {
    await client.end();
  }
}

function getNamePrefix(): string {
  return `test_${process.env[RUN_ID_VARIABLE] ?? 'shared'}_`;
}

async function ensureTemplate(client: pg.Client): Promise<string> {
  const schemaHash = createHash('sha256').update(JSON.stringify(MIGRATION_SCRIPTS)).digest('hex');
  const templateName = `${getNamePrefix()}template_${schemaHash.slice(0, 8)}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
  const { rowCount } = await client.query('select from pg_database where datname = $1', [
    templateName,
  ]);
  if (rowCount === 0) {
    // The template gets its name only once it is complete.
    const draftName = `${getNamePrefix()}${randomBytes(6).toString('hex')}`;
    await client.query(`create database ${draftName}`);
    const connection = connectDatabase(getDatabaseUrl(draftName));
    await migrateDatabase(connection).finally(() => connection.pool.end());
    await client.query(`alter database ${draftName} rename to ${templateName}`);
  }
  await client.query('select pg_advisory_unlock(hashtext($1))', [templateName]);
  return templateName;
}

/** Creates a migrated database, or one without any table if `isMigrated` is false. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const name = `${getNamePrefix()}${randomBytes(6).toString('hex')}`;
  await withAdminClient(async (client) => {
    const templateName = isMigrated ? await ensureTemplate(client) : 'template1';
    await client.query(`create database ${name} template ${templateName}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => withAdminClient((client) => client.query(`drop database ${name} with (force)`)),
  };
}

/** Call it in a global setup. The returned teardown drops the run's remaining databases. */
export function startTestRun(): () => Promise<void> {
  process.env[RUN_ID_VARIABLE] = randomBytes(4).toString('hex');
  const namePrefix = getNamePrefix();
  return () =>
    withAdminClient(async (client) => {
      const { rows } = await client.query<{ datname: string }>(
        'select datname from pg_database where starts_with(datname, $1)',
        [namePrefix],
      );
      for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
    });
}
