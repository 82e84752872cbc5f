import {
  Coordinates,
  createRouteLine,
  getRouteMeters,
  MAX_ROUTE_METERS,
  MAX_ROUTE_POINTS,
  type RouteLine,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { decodePolyline } from './polyline';

/** A chord of this length deviates from its arc by 5 mm, so segments count as straight. */
const MAX_SEGMENT_METERS = 500;

const RoutePoints = Coordinates.array().atLeastLength(2).atMostLength(MAX_ROUTE_POINTS);

export function parseRouteLine(polyline: string): RouteLine {
  const coordinates = decodePolyline(polyline);
  if (!RoutePoints.allows(coordinates)) {
    throw new ApiError(
      'BAD_REQUEST',
      `polyline must hold 2 to ${MAX_ROUTE_POINTS} valid positions`,
    );
  }
  const line = createRouteLine(coordinates, MAX_SEGMENT_METERS, MAX_ROUTE_METERS);
  if (getRouteMeters(line) > MAX_ROUTE_METERS) {
    throw new ApiError('BAD_REQUEST', `polyline spans over ${MAX_ROUTE_METERS} m`);
  }
  return line;
}
