import type { RawBuilder } from 'kysely';
import type { QueryResultRow } from 'pg';

import type { DatabaseConnection } from './connection';

/** Bounds the memory that each connection spends on prepared statements. */
const MAX_STATEMENT_COUNT = 300;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * Runs `query` outside any transaction as a prepared statement, which PostgreSQL plans once for
 * each connection. Column names are returned as they are: quote camel-case aliases.
 */
export async function executePrepared<ResultRow extends QueryResultRow>(
  { database, pool }: DatabaseConnection,
  query: RawBuilder<ResultRow>,
): Promise<ResultRow[]> {
  const { sql: text, parameters } = query.compile(database.withoutPlugins());
  const result = await pool.query<ResultRow>({
    name: getStatementName(text),
    text,
    values: [...parameters],
  });
  return result.rows;
}
