import type { Coordinates, Route, TravelMode } from '@restaurant-finder/domain';

export interface Router {
  /** `waypoints` holds the start, any via points and the destination. Rejects without a route. */
  planRoute(waypoints: Coordinates[], mode: TravelMode): Promise<Route>;
}
