import { getPathLength } from 'geolib';

import type { Router, TravelMode } from './router';

const SPEEDS_KM_PER_HOUR: Record<TravelMode, number> = { drive: 50, bike: 15, walk: 4.5 };

export const straightLineRouter: Router = {
  async planRoute(waypoints, mode) {
    const distanceMeters = getPathLength(waypoints);
    const durationHours = distanceMeters / 1000 / SPEEDS_KM_PER_HOUR[mode];
    return {
      kind: 'straight_line',
      coordinates: waypoints,
      distanceMeters,
      durationSeconds: Math.round(durationHours * 3600),
    };
  },
};
