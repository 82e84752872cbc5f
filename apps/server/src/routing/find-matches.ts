import {
  type CorridorQuery,
  DEFAULT_CORRIDOR_WIDTH_KM,
  getRouteMeters,
  type Projection,
  projectOntoLine,
  type RouteLine,
  toVector,
} from '@restaurant-finder/domain';

import type { Dependencies } from '../dependencies';
import { createCorridorGrid, findNearPieces, listStrips } from './corridor-grid';
import { findOpenVenueIds, listCandidates } from './corridor-queries';
import { projectOntoPieces, splitIntoPieces } from './route-pieces';
import { selectSpreadMatches } from './select-spread-matches';

const ROUTE_START: Projection = { segmentIndex: 0, alongMeters: 0, offMeters: 0 };

/** `alongMeters` counts from the start of the list. */
export interface Match extends Projection {
  id: string;
}

export function getTravelSeconds(
  { durationSeconds }: CorridorQuery,
  line: RouteLine,
  meters: number,
): number {
  return Math.round((meters * durationSeconds) / Math.max(getRouteMeters(line), 1));
}

async function listAllMatches(
  dependencies: Dependencies,
  query: CorridorQuery,
  line: RouteLine,
  progress: Projection,
): Promise<Match[]> {
  // Half a metre includes the venues whose rounded distance equals the width.
  const maxOffMeters = (query.widthKm ?? DEFAULT_CORRIDOR_WIDTH_KM) * 1000 + 0.5;
  const grid = createCorridorGrid(splitIntoPieces(line, progress.segmentIndex), maxOffMeters);
  const { ids, lats, lngs } = await listCandidates(dependencies, listStrips(grid), query);

  const matches: Match[] = [];
  ids.forEach((id, index) => {
    const position = { lat: lats[index] ?? NaN, lng: lngs[index] ?? NaN };
    const pieces = findNearPieces(grid, position);
    const projection = projectOntoPieces(toVector(position), line, pieces, maxOffMeters);
    if (!projection || projection.alongMeters < progress.alongMeters) return;
    const { segmentIndex, alongMeters, offMeters } = projection;
    matches.push({ id, segmentIndex, alongMeters: alongMeters - progress.alongMeters, offMeters });
  });
  return matches;
}

async function keepOpenOnArrival(
  dependencies: Dependencies,
  query: CorridorQuery,
  line: RouteLine,
  matches: Match[],
): Promise<Match[]> {
  const departureTime = dependencies.clock.now().getTime();
  const arrivals = matches.map(({ id, alongMeters }) => ({
    id,
    arrivalTime: new Date(departureTime + getTravelSeconds(query, line, alongMeters) * 1000),
  }));
  const openVenueIds = await findOpenVenueIds(dependencies, arrivals);
  return matches.filter(({ id }) => openVenueIds.has(id));
}

/** Returns the venues to list, by distance along the route. */
export async function findMatches(
  dependencies: Dependencies,
  query: CorridorQuery,
  line: RouteLine,
): Promise<Match[]> {
  const progress =
    (query.position && projectOntoLine(toVector(query.position), line)) ?? ROUTE_START;
  const matches = await listAllMatches(dependencies, query, line, progress);
  return selectSpreadMatches(
    query.openOnArrival ? await keepOpenOnArrival(dependencies, query, line, matches) : matches,
    getRouteMeters(line) - progress.alongMeters,
  );
}
