import type { Page } from '@restaurant-finder/domain';
import { type ArkErrors, type } from 'arktype';

import { ApiError } from './api-error';

export const PAGE_SIZE = 20;

const parseJson = type('string.json.parse');

/** Returns the sort key that `toPage` encoded, validated by `schema`. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  schema: (data: unknown) => SortKey | ArkErrors,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  const sortKey = schema(parseJson(Buffer.from(cursor, 'base64url').toString()));
  if (sortKey instanceof type.errors) throw new ApiError('BAD_REQUEST', 'cursor is invalid');
  return sortKey;
}

/** `rows` is the result of a query with the limit `PAGE_SIZE + 1`. */
export function toPage<PageRow, Item>(
  rows: PageRow[],
  toItem: (row: PageRow) => Item,
  getSortKey: (row: PageRow) => unknown[],
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}

export function toSinglePage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
