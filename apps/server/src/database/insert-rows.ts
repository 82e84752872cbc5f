import { sql } from 'kysely';

import type { Database } from './connection';
import type { Tables } from './tables';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Inserts any number of `rows` with a single parameter. All rows have the keys of the first, and
 * the value of a JSON column is given as an object rather than as text.
 */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Partial<Record<keyof Tables[Table], unknown>>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columnNames = Object.keys(firstRow).map(toSnakeCase);
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value])),
  );
  const columns = sql.join(columnNames.map((name) => sql.id(name)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(database);
}
