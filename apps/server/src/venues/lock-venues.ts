import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';

/** Locks the rows in the order of their ids, so that two callers cannot deadlock. */
export async function lockVenues(transaction: Database, venueIds: string[]): Promise<void> {
  await transaction
    .selectFrom('venues')
    .select('id')
    .where(isAnyOf('id', venueIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
