import { sql } from 'kysely';

import type { Database } from '../../src/database/connection';
import type { TestUser } from './user-factories';

/** Returns the rows of every table as JSON text, including those of the job queue. */
export async function dumpDatabase(database: Database): Promise<string> {
  const tables = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(database);
  const contents = [];
  for (const { name } of tables.rows) {
    contents.push(
      (await sql`select to_json(record) from ${sql.raw(name)} record`.execute(database)).rows,
    );
  }
  return JSON.stringify(contents);
}

/** Counts the fulfilled `responses`, and the rejected ones by error code. */
export async function countOutcomes(
  responses: Promise<unknown>[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(responses)) {
    const outcome =
      result.status === 'fulfilled' ? 'fulfilled' : (result.reason as { code: string }).code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Returns the kinds of the user's notifications, oldest first. */
export async function listNotificationKinds(user: TestUser): Promise<string[]> {
  const { items } = await user.api.notifications.list({});
  return items.map((notification) => notification.kind).reverse();
}

/** Follows `nextCursor` to the end of a list. */
export async function listAllPages<Item>(
  loadPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await loadPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
