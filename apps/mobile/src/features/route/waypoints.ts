import type { Coordinates, RouteRequest, Town, TravelMode } from '@restaurant-finder/domain';

/** Null until the guest has chosen one. */
export type Waypoint = Town | 'position' | null;

export type WaypointRole = 'start' | 'via' | 'destination';

export function getWaypointRole(index: number, waypointCount: number): WaypointRole {
  if (index === 0) return 'start';
  return index === waypointCount - 1 ? 'destination' : 'via';
}

export function locateWaypoint(
  waypoint: Waypoint,
  position: Coordinates | null,
): Coordinates | null {
  if (waypoint === 'position') return position;
  return waypoint && { lat: waypoint.lat, lng: waypoint.lng };
}

/** Returns null while a waypoint is missing, or is the position and that is unknown. */
export function buildRouteRequest(
  waypoints: Waypoint[],
  position: Coordinates | null,
  mode: TravelMode,
): RouteRequest | null {
  const coordinates = waypoints.flatMap((waypoint) => locateWaypoint(waypoint, position) ?? []);
  return coordinates.length === waypoints.length ? { waypoints: coordinates, mode } : null;
}

/** The chosen waypoint replaces `replacedCount` waypoints at `index`. */
export interface WaypointEdit {
  role: WaypointRole;
  index: number;
  replacedCount: 0 | 1;
}

export function applyWaypointEdit(
  waypoints: Waypoint[],
  { index, replacedCount }: WaypointEdit,
  waypoint: Waypoint,
): Waypoint[] {
  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index + replacedCount)];
}
