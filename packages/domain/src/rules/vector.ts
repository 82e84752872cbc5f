import { earthRadius, toDeg, toRad } from 'geolib';

import type { Coordinates } from '../schemas/primitives';

/** Metres from the Earth's centre. Unlike degrees, these axes are not distorted by latitude. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lng }: Coordinates): Vector {
  const axisDistance = earthRadius * Math.cos(toRad(lat));
  return {
    x: axisDistance * Math.cos(toRad(lng)),
    y: axisDistance * Math.sin(toRad(lng)),
    z: earthRadius * Math.sin(toRad(lat)),
  };
}

export function toCoordinates({ x, y, z }: Vector): Coordinates {
  return { lat: toDeg(Math.atan2(z, Math.sqrt(x * x + y * y))), lng: toDeg(Math.atan2(y, x)) };
}

export function getChordMeters(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the point of the surface that is halfway along the great circle. */
export function getMidpoint(from: Vector, to: Vector): Vector {
  return toVector(toCoordinates({ x: from.x + to.x, y: from.y + to.y, z: from.z + to.z }));
}
