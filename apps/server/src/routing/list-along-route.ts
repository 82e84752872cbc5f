import {
  type Coordinates,
  type CorridorQuery,
  type CorridorVenue,
  DEFAULT_CORRIDOR_WIDTH_KM,
  getRouteMeters,
  MAX_ROUTE_METERS,
  type Page,
  type Projection,
  projectOntoSegments,
  type Segment,
  splitIntoSegments,
  toCoordinates,
  toVector,
} from '@restaurant-finder/domain';
import { getDistanceFromLine } from 'geolib';

import { ApiError } from '../api/api-error';
import { appendJsonFields, serializePage } from '../api/serialized-output';
import type { Dependencies } from '../dependencies';
import { createCorridorGrid } from './corridor-grid';
import {
  type CorridorListing,
  findOpenVenueIds,
  listCandidates,
  loadListings,
} from './corridor-queries';
import { selectSpreadMatches } from './select-spread-matches';

/** A chord of this length deviates from its arc by 5 mm, so segments count as straight. */
const MAX_SEGMENT_METERS = 500;

/** `alongMeters` counts from the start of the list. */
interface Match extends Projection {
  id: string;
  position: Coordinates;
}

async function findMatches(
  dependencies: Dependencies,
  query: CorridorQuery,
  segments: Segment[],
  travelledMeters: number,
): Promise<Match[]> {
  const widthMeters = (query.widthKm ?? DEFAULT_CORRIDOR_WIDTH_KM) * 1000;
  const remainingSegments = segments.filter(
    ({ startMeters, lengthMeters }) => startMeters + lengthMeters >= travelledMeters,
  );
  const grid = createCorridorGrid(remainingSegments, widthMeters);

  const matches: Match[] = [];
  for (const candidate of await listCandidates(dependencies, grid.listStrips(), query)) {
    const projection = grid.projectOntoRoute(candidate);
    if (!projection) continue;
    const { segment, offMeters } = projection;
    const alongMeters = projection.alongMeters - travelledMeters;
    if (alongMeters >= 0)
      matches.push({ id: candidate.id, position: candidate, segment, alongMeters, offMeters });
  }
  return matches;
}

async function keepOpenOnArrival(
  dependencies: Dependencies,
  matches: Match[],
  secondsPerMeter: number,
): Promise<Match[]> {
  const departureTime = dependencies.clock.now().getTime();
  const arrivals = matches.map(({ id, alongMeters }) => ({
    id,
    arrivalTime: new Date(departureTime + Math.round(alongMeters * secondsPerMeter) * 1000),
  }));
  const openVenueIds = await findOpenVenueIds(dependencies, arrivals);
  return matches.filter(({ id }) => openVenueIds.has(id));
}

function serializeVenue(
  { summary, dish }: CorridorListing,
  { position, segment, alongMeters }: Match,
  secondsPerMeter: number,
): string {
  return appendJsonFields(summary, {
    distanceAlongMeters: Math.round(alongMeters),
    distanceOffMeters: getDistanceFromLine(
      position,
      toCoordinates(segment.start),
      toCoordinates(segment.end),
    ),
    travelSeconds: Math.round(alongMeters * secondsPerMeter),
    matchedDish: dish ?? undefined,
  });
}

export async function listVenuesAlongRoute(
  dependencies: Dependencies,
  query: CorridorQuery,
): Promise<Page<CorridorVenue>> {
  const segments = splitIntoSegments(query.coordinates, MAX_SEGMENT_METERS, MAX_ROUTE_METERS);
  const routeMeters = getRouteMeters(segments);
  if (routeMeters > MAX_ROUTE_METERS) {
    throw new ApiError('BAD_REQUEST', `coordinates spans over ${MAX_ROUTE_METERS} m`);
  }
  const secondsPerMeter = query.durationSeconds / Math.max(routeMeters, 1);
  const progress = query.position && projectOntoSegments(toVector(query.position), segments);
  const travelledMeters = progress?.alongMeters ?? 0;

  const allMatches = await findMatches(dependencies, query, segments, travelledMeters);
  const matches = selectSpreadMatches(
    query.openOnArrival
      ? await keepOpenOnArrival(dependencies, allMatches, secondsPerMeter)
      : allMatches,
    routeMeters - travelledMeters,
  );

  const listings = await loadListings(
    dependencies,
    matches.map(({ id }) => id),
    query,
  );
  const items = matches.flatMap((match) => {
    // The venue may have been unpublished since the first query.
    const listing = listings.get(match.id);
    return listing ? serializeVenue(listing, match, secondsPerMeter) : [];
  });
  return serializePage({ items, nextCursor: null });
}
