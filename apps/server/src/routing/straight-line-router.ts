import {
  createRouteLine,
  getLinePoint,
  toCoordinates,
  type TravelMode,
} from '@restaurant-finder/domain';
import { getPathLength } from 'geolib';

import type { Router } from './router';

const SPEEDS_KM_PER_HOUR: Record<TravelMode, number> = { drive: 50, bike: 15, walk: 4.5 };

/** A map joins points along rhumb lines, which leave the great circle by 15 m at this length. */
const MAX_SEGMENT_METERS = 25_000;

export const straightLineRouter: Router = {
  async planRoute(waypoints, mode) {
    const line = createRouteLine(waypoints, MAX_SEGMENT_METERS);
    const distanceMeters = getPathLength(waypoints);
    const durationHours = distanceMeters / 1000 / SPEEDS_KM_PER_HOUR[mode];
    return {
      kind: 'straight_line',
      coordinates: line.alongMeters.map((_, index) => toCoordinates(getLinePoint(line, index))),
      distanceMeters,
      durationSeconds: Math.round(durationHours * 3600),
    };
  },
};
