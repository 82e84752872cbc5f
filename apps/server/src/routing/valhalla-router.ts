import type { Coordinates, TravelMode } from '@restaurant-finder/domain';
import { type } from 'arktype';
import simplify from 'simplify-js';

import { decodePolyline } from './polyline';
import type { Router } from './router';

const DEFAULT_TIMEOUT_MS = 8000;
/** At most 5.5 m, which is invisible on the map and removes most points of a long route. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00005;
const COSTING_MODELS: Record<TravelMode, string> = {
  drive: 'auto',
  bike: 'bicycle',
  walk: 'pedestrian',
};

const RouteResponse = type({
  trip: {
    legs: type({ shape: 'string > 0' }).array().atLeastLength(1),
    summary: { length: 'number', time: 'number' },
  },
});

function decodeShape(shape: string): Coordinates[] {
  const points = decodePolyline(shape).map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(points, SIMPLIFY_TOLERANCE_DEGREES).map(({ x, y }) => ({ lat: y, lng: x }));
}

export function createValhallaRouter(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): Router {
  const routeUrl = new URL(baseUrl);
  routeUrl.pathname = routeUrl.pathname.replace(/\/?$/, '/route');

  return {
    async planRoute(waypoints, mode) {
      const response = await fetch(routeUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          locations: waypoints.map(({ lat, lng }) => ({ lat, lon: lng })),
          costing: COSTING_MODELS[mode],
          units: 'kilometers',
          directions_type: 'none',
        }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The errors omit the response body, which may hold positions and would be logged.
      if (!response.ok) throw new Error(`Valhalla responded with status ${response.status}`);
      const body = await response.json();
      if (!RouteResponse.allows(body)) throw new Error('Valhalla responded without a trip');

      const { legs, summary } = body.trip;
      return {
        kind: 'road',
        coordinates: legs.flatMap(({ shape }) => decodeShape(shape)),
        distanceMeters: Math.round(summary.length * 1000),
        durationSeconds: Math.round(summary.time),
      };
    },
  };
}
