import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Coordinates, pageOf } from '../schemas/primitives';
import { MatchedDish, VenueSummary } from '../schemas/venue';
import { VenueFilter } from '../schemas/venue-filter';

export const MAX_VIA_POINTS = 5;
export const MAX_ROUTE_POINTS = 20_000;
const MAX_CHARACTERS_PER_POINT = 12;
export const MAX_ROUTE_METERS = 5_000_000;
export const MIN_CORRIDOR_WIDTH_KM = 0.5;
export const DEFAULT_CORRIDOR_WIDTH_KM = 2;
export const MAX_CORRIDOR_WIDTH_KM = 5;
export const MAX_CORRIDOR_VENUES = 200;

export const TRAVEL_MODES = ['drive', 'bike', 'walk'] as const;
export const TravelMode = type.enumerated(...TRAVEL_MODES);
export type TravelMode = typeof TravelMode.infer;

export const RouteRequest = type({
  /** The start, any via points and the destination. */
  waypoints: Coordinates.array()
    .atLeastLength(2)
    .atMostLength(MAX_VIA_POINTS + 2),
  mode: TravelMode,
});
export type RouteRequest = typeof RouteRequest.infer;

export const Route = type({
  kind: "'straight_line' | 'road'",
  coordinates: Coordinates.array(),
  distanceMeters: 'number',
  durationSeconds: 'number',
});
export type Route = typeof Route.infer;

/**
 * A route in Google's encoded polyline format with six decimal digits. It has a sixth of the size
 * of the coordinates as JSON, which a navigating guest would upload every minute.
 */
const Polyline = type(/^[?-~]+$/)
  .as<string>()
  .atMostLength(MAX_ROUTE_POINTS * MAX_CHARACTERS_PER_POINT);

export const PlannedRoute = Route.merge({ polyline: Polyline });
export type PlannedRoute = typeof PlannedRoute.infer;

export const CorridorQuery = VenueFilter.merge({
  /** From 2 to `MAX_ROUTE_POINTS` points, as `routes.plan` returns them. */
  polyline: Polyline,
  /** The travel time of the whole route, from which arrival times are interpolated. */
  durationSeconds: '0 <= number <= 10000000',
  'widthKm?': type.number.atLeast(MIN_CORRIDOR_WIDTH_KM).atMost(MAX_CORRIDOR_WIDTH_KM),
  /** While navigating, the list starts at the point of the route nearest to this position. */
  'position?': Coordinates,
  'openOnArrival?': 'boolean',
});
export type CorridorQuery = typeof CorridorQuery.infer;

export const CorridorVenue = VenueSummary.merge({
  /** From the start of the route, or from `position`. */
  distanceAlongMeters: 'number',
  distanceOffMeters: 'number',
  travelSeconds: 'number',
  'matchedDish?': MatchedDish,
});
export type CorridorVenue = typeof CorridorVenue.infer;

export const routingContract = {
  routes: {
    plan: oc
      .route({ method: 'POST', path: '/routes', summary: 'Plan a route through waypoints' })
      .input(RouteRequest)
      .output(PlannedRoute),
  },
};

export const corridorContract = {
  listAlongRoute: oc
    .route({
      method: 'POST',
      path: '/route-venues',
      summary: 'List published venues near a route, by distance along it',
    })
    .input(CorridorQuery)
    .output(pageOf(CorridorVenue)),
};
