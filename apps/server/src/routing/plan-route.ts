import {
  MAX_ROUTE_METERS,
  MAX_ROUTE_POINTS,
  type PlannedRoute,
  type RouteRequest,
} from '@restaurant-finder/domain';
import { getPathLength } from 'geolib';

import { ApiError } from '../api/api-error';
import type { Dependencies } from '../dependencies';
import { encodePolyline } from './polyline';

export async function planRoute(
  { router }: Dependencies,
  { waypoints, mode }: RouteRequest,
): Promise<PlannedRoute> {
  if (getPathLength(waypoints) > MAX_ROUTE_METERS) {
    throw new ApiError('BAD_REQUEST', `waypoints spans over ${MAX_ROUTE_METERS} m`);
  }
  const route = await router.planRoute(waypoints, mode).catch((cause: unknown) => {
    throw Object.assign(new ApiError('ROUTE_UNAVAILABLE', 'The router found no route'), { cause });
  });
  if (route.distanceMeters > MAX_ROUTE_METERS || route.coordinates.length > MAX_ROUTE_POINTS) {
    throw new ApiError(
      'ROUTE_UNAVAILABLE',
      `The route exceeds ${MAX_ROUTE_METERS} m or ${MAX_ROUTE_POINTS} points`,
    );
  }
  return { ...route, polyline: encodePolyline(route.coordinates) };
}
