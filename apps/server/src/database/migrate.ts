import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';

import { silentJobLogger } from '../jobs/job-logger';
import type { DatabaseConnection } from './connection';
import { accountsMigration } from './migrations/01-accounts';
import { venuesMigration } from './migrations/02-venues';
import { listingsMigration } from './migrations/03-listings';
import { bookingsMigration } from './migrations/04-bookings';
import { moderationMigration } from './migrations/05-moderation';

/** SQL scripts, applied in the order of their names. */
export const MIGRATION_SCRIPTS = {
  '01-accounts': accountsMigration,
  '02-venues': venuesMigration,
  '03-listings': listingsMigration,
  '04-bookings': bookingsMigration,
  '05-moderation': moderationMigration,
};

function toMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

/** Safe to call from several processes at once: both migrators lock. */
export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<void> {
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const { host, pathname } = new URL(pool.options.connectionString ?? '');
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${error.message || error.code}); check DATABASE_URL`,
    );
  });

  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [name, toMigration(script)]),
  );
  const { error } = await new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error instanceof Error)
    throw new Error(`Migration failed: ${error.message}`, { cause: error });

  await migrateJobQueue({ pgPool: pool, logger: silentJobLogger });
}
