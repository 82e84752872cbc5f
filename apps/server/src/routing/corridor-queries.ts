import {
  type BoundingBox,
  type Coordinates,
  getBerlinMinute,
  type MatchedDish,
  type VenueFilter,
  type VenueSummary,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';
import { executeFiltered } from '../listings/execute-filtered';
import { formatBox } from '../listings/geometry';
import { buildOpenAtMinuteFilter } from '../listings/open-minutes';
import { buildMatchedDish, buildVenueFilter } from '../listings/venue-filter';

export interface Candidate extends Coordinates {
  id: string;
}

export interface CorridorListing {
  summary: VenueSummary;
  dish: MatchedDish | null;
}

export async function listCandidates(
  dependencies: Dependencies,
  boxes: BoundingBox[],
  filter: VenueFilter,
): Promise<Candidate[]> {
  // A box includes all its edges; the comparisons give a venue on a shared edge to one box only.
  return executeFiltered(
    dependencies,
    filter,
    sql<Candidate>`
      select id, lat, lng
      from unnest(${boxes.map(formatBox)}::text[]) as boxes(box_text), cast(box_text as box) as bounds
      join venue_listings on point(lng, lat) <@ bounds and lat < (bounds[0])[1]
      where ${buildVenueFilter(filter, dependencies.clock.now())}`,
  );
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
      select summary, ${buildMatchedDish(filter, dependencies.clock.now())} as dish
      from venue_listings where id = any(${venueIds}::uuid[])`,
  );
  return new Map(rows.map((row) => [row.summary.id, row]));
}
