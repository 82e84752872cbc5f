import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

/** A `Transaction` is also a `Database`. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  /** The pool behind `database`, for prepared statements, `LISTEN` and the job runner. */
  pool: pg.Pool;
}

const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // The default parser would interpret a date in the time zone of the process.
  parsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

/** A lost connection also rejects its running query, and the pool then replaces it. */
function ignoreConnectionError(): void {}

/** Connects lazily. Release the connections with `pool.end()`. */
export function connectDatabase(
  databaseUrl: string,
  poolSize = DEFAULT_POOL_SIZE,
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
    // JIT compilation takes longer than any query here, and the indexes are on SSD or in memory.
    options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
