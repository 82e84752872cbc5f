import type { Page } from '@restaurant-finder/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { decodeCursor, TimeCursor, toPage } from '../api/paging';

/** Selects the rows after `cursor` in a list that is ordered by `created_at` and `id`. */
export function buildCursorFilter(
  table: 'operatorRequests' | 'reports' | 'feedback',
  direction: 'asc' | 'desc',
  cursor: string | undefined,
): RawBuilder<SqlBool> {
  const sortKey = decodeCursor(cursor, TimeCursor);
  if (!sortKey) return sql`true`;
  const columns = sql.join([sql.ref(`${table}.createdAt`), sql.ref(`${table}.id`)]);
  return sql`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(sortKey)})`;
}

export function toCreationPage<Item extends { id: string; createdAt: string }>(
  rows: Item[],
): Page<Item> {
  return toPage(
    rows,
    (row) => row,
    ({ createdAt, id }) => [createdAt, id],
  );
}
