import { getDistance } from 'geolib';

import type { BoundingBox, Coordinates } from '../schemas/primitives';

/** Returns the great-circle distance in whole metres. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}

export function isInBoundingBox(
  { lat, lng }: Coordinates,
  [south, north, west, east]: BoundingBox,
): boolean {
  return south <= lat && lat <= north && west <= lng && lng <= east;
}
