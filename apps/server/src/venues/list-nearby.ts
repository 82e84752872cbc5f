import {
  Id,
  type MatchedDish,
  type NearbyQuery,
  type NearbyVenue,
  type Page,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import { sql } from 'kysely';

import { decodeCursor, PAGE_SIZE, toPage } from '../api/paging';
import { appendJsonFields, serializePage } from '../api/serialized-output';
import type { Dependencies } from '../dependencies';
import { executeFiltered } from '../listings/execute-filtered';
import { buildChordDistance, buildRegionFilter, toDistanceMeters } from '../listings/geometry';
import { buildMatchedDish, buildVenueFilter } from '../listings/venue-filter';

const DistanceCursor = type(['0 <= number <= 20000000', Id]);

interface NearbyRow {
  id: string;
  summary: string;
  chord: number;
  dish: MatchedDish | null;
}

function serializeVenue({ summary, chord, dish }: NearbyRow): string {
  return appendJsonFields(summary, {
    distanceMeters: toDistanceMeters(chord),
    matchedDish: dish ?? undefined,
  });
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
    select id, summary::text, chord, ${buildMatchedDish(query, now)} as dish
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
  return serializePage(toPage(rows, serializeVenue, (row) => [row.chord, row.id]));
}
