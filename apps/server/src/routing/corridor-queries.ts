import {
  type Coordinates,
  getBerlinMinute,
  type MatchedDish,
  type VenueFilter,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';
import { executeFiltered } from '../listings/execute-filtered';
import { buildOpenAtMinuteFilter } from '../listings/open-minutes';
import { buildMatchedDish, buildVenueFilter } from '../listings/venue-filter';
import { type GridStrip, ROWS_PER_DEGREE } from './corridor-grid';

/** Parallel arrays, which the driver parses several times faster than thousands of rows. */
interface Candidates {
  ids: string[];
  lats: number[];
  lngs: number[];
}

export interface CorridorListing extends Coordinates {
  id: string;
  /** The JSON text of the `VenueSummary`. */
  summary: string;
  dish: MatchedDish | null;
}

export async function listCandidates(
  dependencies: Dependencies,
  strips: GridStrip[],
  filter: VenueFilter,
): Promise<Candidates> {
  // `offset 0` keeps the lateral subquery, and so one index probe for each strip.
  const [candidates] = await executeFiltered(
    dependencies,
    filter,
    sql<Candidates>`
      select json_agg(id) as ids, json_agg(lat) as lats, json_agg(lng) as lngs
      from json_to_recordset(${JSON.stringify(strips)}) strip(row integer, west float8, east float8), lateral (
        select id, lat, lng from venue_listings
        where floor(lat * ${sql.lit(ROWS_PER_DEGREE)})::integer = strip.row and lng between west and east
          and ${buildVenueFilter(filter, dependencies.clock.now())}
        offset 0
      ) candidates
      having count(*) > 0`,
  );
  return candidates ?? { ids: [], lats: [], lngs: [] };
}

/** Returns the ids of the venues that are open at their `arrivalTime`. */
export async function findOpenVenueIds(
  dependencies: Dependencies,
  arrivals: { id: string; arrivalTime: Date }[],
): Promise<Set<string>> {
  const rows = await executePrepared(
    dependencies,
    sql<{ id: string }>`
      select id
      from unnest(
        ${arrivals.map(({ id }) => id)}::uuid[],
        ${arrivals.map(({ arrivalTime }) => getBerlinMinute(arrivalTime))}::integer[]
      ) arrivals(id, arrival_minute)
      join venue_listings using (id)
      where ${buildOpenAtMinuteFilter(sql`arrival_minute`)}`,
  );
  return new Set(rows.map(({ id }) => id));
}

export async function loadListings(
  dependencies: Dependencies,
  venueIds: string[],
  filter: VenueFilter,
): Promise<Map<string, CorridorListing>> {
  const rows = await executeFiltered(
    dependencies,
    filter,
    sql<CorridorListing>`
      select id, lat, lng, summary::text, ${buildMatchedDish(filter, dependencies.clock.now())} as dish
      from venue_listings where id = any(${venueIds}::uuid[])`,
  );
  return new Map(rows.map((row) => [row.id, row]));
}
