import pg from 'pg';

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';

  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause: unknown) => {
    const detail = cause instanceof pg.DatabaseError ? ` (${cause.message})` : '';
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host}${detail}. Start it, or set DATABASE_URL in .env.`,
      { cause },
    );
  });
  try {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}
