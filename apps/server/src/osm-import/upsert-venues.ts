import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import type { ImportedVenue } from './convert-feature';

const IMPORTED_COLUMNS = [
  'name',
  'description',
  'areas',
  'properties',
  'street',
  'postcode',
  'town',
  'state',
  'lat',
  'lng',
  'phone',
  'website',
  'schedule',
];

export interface UpsertResult {
  createdIds: string[];
  updatedIds: string[];
  /** The claimed and the hidden venues, which an import never changes. */
  protectedCount: number;
}

function listColumns(...qualifier: string[]): RawBuilder<unknown> {
  return sql.join(IMPORTED_COLUMNS.map((column) => sql.id(...qualifier, column)));
}

/** `venues` must have distinct `osmId` values. */
export async function upsertVenues(
  transaction: Database,
  venues: ImportedVenue[],
  now: Date,
): Promise<UpsertResult> {
  const records = venues.map(({ osmId, hours: { state, ...schedule }, ...venue }) => ({
    ...venue,
    osm_id: osmId,
    state,
    schedule,
  }));
  const isProtected = sql`(venues.owner_id is not null or venues.status = 'hidden')`;

  const { rows } = await sql<{ id: string; version: number }>`
    insert into venues (osm_id, ${listColumns()}, status, created_at, updated_at)
    select osm_id, ${listColumns()}, 'published', ${now}, ${now}
    from json_populate_recordset(null::venues, ${JSON.stringify(records)})
    on conflict (osm_id) do update
    set (${listColumns()}) = (${listColumns('excluded')}),
      version = venues.version + 1, updated_at = ${now}
    where not ${isProtected}
      and (${listColumns('venues')}) is distinct from (${listColumns('excluded')})
    returning id, version`.execute(transaction);

  const { protectedCount } = await transaction
    .selectFrom('venues')
    .select(sql<number>`count(*) filter (where ${isProtected})`.as('protectedCount'))
    .where(sql<boolean>`osm_id = any(${venues.map((venue) => venue.osmId)})`)
    .executeTakeFirstOrThrow();

  return {
    createdIds: rows.filter((row) => row.version === 1).map((row) => row.id),
    updatedIds: rows.filter((row) => row.version > 1).map((row) => row.id),
    protectedCount,
  };
}
