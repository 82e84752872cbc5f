import { Id, type Page, Timestamp } from '@restaurant-finder/domain';
import { type } from 'arktype';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { decodeCursor, toPage } from './paging';

export type SortDirection = 'asc' | 'desc';

const TimeCursor = type([Timestamp, Id]);

/** Selects the rows after `cursor` in a list that is ordered by `timeColumn` and then by id. */
export function buildCursorFilter(
  table: string,
  timeColumn: 'createdAt' | 'startsAt',
  direction: SortDirection,
  cursor: string | undefined,
): RawBuilder<SqlBool> {
  const sortKey = decodeCursor(cursor, TimeCursor);
  if (!sortKey) return sql`true`;
  const columns = sql.join([sql.ref(`${table}.${timeColumn}`), sql.ref(`${table}.id`)]);
  return sql`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(sortKey)})`;
}

export function toTimePage<Column extends string, Item extends Record<Column | 'id', string>>(
  items: Item[],
  timeColumn: Column,
): Page<Item> {
  return toPage(
    items,
    (item) => item,
    (item) => [item[timeColumn], item.id],
  );
}
