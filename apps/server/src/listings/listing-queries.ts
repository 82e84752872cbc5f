import {
  type Area,
  type Coordinates,
  MAX_TOWN_VENUE_COUNT,
  type Town,
  type TownWithVenueCount,
  type VenueSummary,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';
import { buildChordDistance } from './geometry';
import { buildVenueFilter } from './venue-filter';

export async function addVenueCounts(
  dependencies: Dependencies,
  towns: Town[],
): Promise<TownWithVenueCount[]> {
  const rows = await executePrepared(
    dependencies,
    sql<{ count: number }>`
      select (
        select count(*) from (
          select from venue_positions
          where lat between (bbox ->> 0)::float8 and (bbox ->> 1)::float8
            and lng between (bbox ->> 2)::float8 and (bbox ->> 3)::float8
          limit ${sql.lit(MAX_TOWN_VENUE_COUNT)}
        ) venue
      )
      from jsonb_array_elements(${JSON.stringify(towns.map((town) => town.bbox))}) with ordinality town(bbox, index)
      order by index`,
  );
  return towns.map((town, index) => ({ ...town, venueCount: rows[index]?.count ?? 0 }));
}

export async function findNearestVenue(
  dependencies: Dependencies,
  origin: Coordinates,
  area?: Area,
): Promise<VenueSummary | undefined> {
  const [row] = await executePrepared(
    dependencies,
    sql<{ summary: VenueSummary }>`
      select summary from venue_listings
      where ${buildVenueFilter({ area }, dependencies.clock.now())}
      order by ${buildChordDistance(origin)}
      limit 1`,
  );
  return row?.summary;
}

/** Returns the published venues among `venueIds`, in that order. */
export async function listSummaries(
  dependencies: Dependencies,
  venueIds: string[],
): Promise<VenueSummary[]> {
  const rows = await executePrepared(
    dependencies,
    sql<{ summary: VenueSummary }>`
      select summary
      from unnest(${[...new Set(venueIds)]}::uuid[]) with ordinality requested(id, index)
      join venue_listings using (id)
      order by index`,
  );
  return rows.map((row) => row.summary);
}
