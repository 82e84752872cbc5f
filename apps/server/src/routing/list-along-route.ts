import {
  type CorridorQuery,
  type CorridorVenue,
  getLinePoint,
  type Page,
  toCoordinates,
} from '@restaurant-finder/domain';
import { getDistanceFromLine } from 'geolib';

import { appendJsonFields, serializePage } from '../api/serialized-output';
import type { Dependencies } from '../dependencies';
import { loadListings } from './corridor-queries';
import { findMatches, getTravelSeconds } from './find-matches';
import { parseRouteLine } from './parse-route-line';

export async function listVenuesAlongRoute(
  dependencies: Dependencies,
  query: CorridorQuery,
): Promise<Page<CorridorVenue>> {
  const line = parseRouteLine(query.polyline);
  const matches = await findMatches(dependencies, query, line);
  const listings = await loadListings(
    dependencies,
    matches.map(({ id }) => id),
    query,
  );

  const items = matches.flatMap(({ id, segmentIndex, alongMeters }) => {
    const listing = listings.get(id);
    // The venue may have been unpublished since the first query.
    if (!listing) return [];
    return appendJsonFields(listing.summary, {
      distanceAlongMeters: Math.round(alongMeters),
      distanceOffMeters: getDistanceFromLine(
        listing,
        toCoordinates(getLinePoint(line, segmentIndex)),
        toCoordinates(getLinePoint(line, segmentIndex + 1)),
      ),
      travelSeconds: getTravelSeconds(query, line, alongMeters),
      matchedDish: listing.dish ?? undefined,
    });
  });
  return serializePage({ items, nextCursor: null });
}
