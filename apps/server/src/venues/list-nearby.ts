import {
  Id,
  type MatchedDish,
  type NearbyQuery,
  type NearbyVenue,
  type Page,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import { type RawBuilder, sql } from 'kysely';

import { decodeCursor, PAGE_SIZE, toPage } from '../api/paging';
import { appendJsonFields, serializePage } from '../api/serialized-output';
import type { Dependencies } from '../dependencies';
import { executeFiltered } from '../listings/execute-filtered';
import { buildChordDistance, buildRegionFilter, toDistanceMeters } from '../listings/geometry';
import { buildMatchedDish, buildVenueFilter } from '../listings/venue-filter';

const NEAREST_SEARCH_COUNT = 2000;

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

/** Selects the next page among the rows of `source`, which is or derives from `venue_listings`. */
function selectPage(
  source: RawBuilder<unknown>,
  query: NearbyQuery,
  now: Date,
): RawBuilder<NearbyRow> {
  const rowLimit = sql.lit(PAGE_SIZE + 1);
  // A later page skips all nearer venues. Without `summary`, that scan reads only the index.
  const summary = query.cursor
    ? sql`(select summary from venue_listings listing where listing.id = venue_listings.id)`
    : sql`summary`;
  // Ordering by chord and id at once would disable the index scan. The inner query therefore keeps
  // all venues that tie with its last row, and the outer one orders them.
  return sql`
    select id, ${summary}::text as summary, chord, ${buildMatchedDish(query, now)} as dish
    from (
      select id, summary, chord from (${source}) venue_listings
      where ${buildVenueFilter(query, now)}
      order by chord
      fetch first ${rowLimit} rows with ties
    ) venue_listings
    order by chord, id
    limit ${rowLimit}`;
}

async function selectRows(dependencies: Dependencies, query: NearbyQuery): Promise<NearbyRow[]> {
  const now = dependencies.clock.now();
  const cursor = decodeCursor(query.cursor, DistanceCursor);
  const chord = buildChordDistance(query);
  const region = sql`
    select *, ${chord} as chord from venue_listings
    where ${buildRegionFilter(query)}
      ${cursor ? sql`and (${chord}, id) > (${cursor[0]}, ${cursor[1]})` : sql``}`;

  // The nearest venues fill the page for a common word, whose trigram index scan is slow. The
  // planner cannot tell, since it has no statistics on how many venues lie in a region.
  if (query.query) {
    const nearest = sql`${region} order by chord fetch first ${sql.lit(NEAREST_SEARCH_COUNT)} rows with ties`;
    const rows = await executeFiltered(dependencies, query, selectPage(nearest, query, now));
    if (rows.length > PAGE_SIZE) return rows;
  }
  return executeFiltered(dependencies, query, selectPage(region, query, now));
}

export async function listNearbyVenues(
  dependencies: Dependencies,
  query: NearbyQuery,
): Promise<Page<NearbyVenue>> {
  const rows = await selectRows(dependencies, query);
  return serializePage(toPage(rows, serializeVenue, (row) => [row.chord, row.id]));
}
