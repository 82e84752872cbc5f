import {
  Id,
  type MatchedDish,
  type NearbyQuery,
  type NearbyVenue,
  type Page,
  type VenueSummary,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import { sql } from 'kysely';

import { decodeCursor, PAGE_SIZE, toPage } from '../api/paging';
import type { Dependencies } from '../dependencies';
import { executeFiltered } from '../listings/execute-filtered';
import { buildChordDistance, buildRegionFilter, toDistanceMeters } from '../listings/geometry';
import { buildMatchedDish, buildVenueFilter } from '../listings/venue-filter';

const DistanceCursor = type(['0 <= number <= 20000000', Id]);

interface NearbyRow {
  summary: VenueSummary;
  chord: number;
  dish: MatchedDish | null;
}

function toNearbyVenue({ summary, chord, dish }: NearbyRow): NearbyVenue {
  const venue: NearbyVenue = { ...summary, distanceMeters: toDistanceMeters(chord) };
  if (dish) venue.matchedDish = dish;
  return venue;
}

export async function listNearbyVenues(
  dependencies: Dependencies,
  query: NearbyQuery,
): Promise<Page<NearbyVenue>> {
  const now = dependencies.clock.now();
  const cursor = decodeCursor(query.cursor, DistanceCursor);
  const chord = buildChordDistance(query);
  const rowLimit = sql.lit(PAGE_SIZE + 1);

  // Ordering by chord and id at once would disable the index scan. The inner query therefore keeps
  // all venues that tie with its last row, and the outer one orders them.
  const statement = sql<NearbyRow>`
    select summary, chord, ${buildMatchedDish(query, now)} as dish
    from (
      select id, summary, ${chord} as chord
      from venue_listings
      where ${buildRegionFilter(query)} and ${buildVenueFilter(query, now)}
        ${cursor ? sql`and (${chord}, id) > (${cursor[0]}, ${cursor[1]})` : sql``}
      order by chord
      fetch first ${rowLimit} rows with ties
    ) venue_listings
    order by chord, id
    limit ${rowLimit}`;

  const rows = await executeFiltered(dependencies, query, statement);
  return toPage(rows, toNearbyVenue, (row) => [row.chord, row.summary.id]);
}
