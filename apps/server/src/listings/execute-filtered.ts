import type { VenueFilter } from '@restaurant-finder/domain';
import type { RawBuilder } from 'kysely';
import type { QueryResultRow } from 'pg';

import type { DatabaseConnection } from '../database/connection';
import { executePrepared } from '../database/prepared-statement';
import { isSearch } from './venue-filter';

/** Runs a statement that contains `filter`: prepared, unless its best plan depends on a search. */
export async function executeFiltered<ResultRow extends QueryResultRow>(
  connection: DatabaseConnection,
  filter: VenueFilter,
  statement: RawBuilder<ResultRow>,
): Promise<ResultRow[]> {
  if (!isSearch(filter)) return executePrepared(connection, statement);
  return (await statement.execute(connection.database.withoutPlugins())).rows;
}
