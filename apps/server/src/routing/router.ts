export type TravelMode = 'drive' | 'walk' | 'bike';

export interface Waypoint {
  lat: number;
  lng: number;
}

export interface Route {
  kind: 'straight_line' | 'road';
  coordinates: Waypoint[];
  distanceMeters: number;
  durationSeconds: number;
}

export interface Router {
  /** `waypoints` holds the start, any via points and the destination. Rejects without a route. */
  planRoute(waypoints: Waypoint[], mode: TravelMode): Promise<Route>;
}
