import { earthRadius, toDeg, toRad } from 'geolib';

import type { Coordinates } from '../schemas/primitives';

/** Metres from the Earth's centre. Unlike degrees, these axes are not distorted by latitude. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface Segment {
  start: Vector;
  end: Vector;
  /** The distance along the route at `start`. */
  startMeters: number;
  lengthMeters: number;
}

export interface Projection {
  segment: Segment;
  alongMeters: number;
  offMeters: number;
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
function getMidpoint(from: Vector, to: Vector): Vector {
  return toVector(toCoordinates({ x: from.x + to.x, y: from.y + to.y, z: from.z + to.z }));
}

export function getRouteMeters(segments: Segment[]): number {
  const lastSegment = segments.at(-1);
  return lastSegment ? lastSegment.startMeters + lastSegment.lengthMeters : 0;
}

/**
 * Returns the route's segments, with long ones bisected along their great circle. It stops after
 * `maxRouteMeters`, which bounds the work for any input.
 */
export function splitIntoSegments(
  coordinates: Coordinates[],
  maxLengthMeters: number,
  maxRouteMeters = Infinity,
): Segment[] {
  const segments: Segment[] = [];

  function appendSegment(start: Vector, end: Vector): void {
    const startMeters = getRouteMeters(segments);
    if (startMeters > maxRouteMeters) return;
    const lengthMeters = getChordMeters(start, end);
    if (lengthMeters <= maxLengthMeters) {
      segments.push({ start, end, startMeters, lengthMeters });
      return;
    }
    const midpoint = getMidpoint(start, end);
    appendSegment(start, midpoint);
    appendSegment(midpoint, end);
  }

  let start: Vector | undefined;
  for (const end of coordinates.map(toVector)) {
    if (start) appendSegment(start, end);
    start = end;
  }
  return segments;
}

function getFootFraction(point: Vector, { start, end, lengthMeters }: Segment): number {
  if (lengthMeters === 0) return 0;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y) +
    (point.z - start.z) * (end.z - start.z);
  return Math.min(Math.max(dotProduct / (lengthMeters * lengthMeters), 0), 1);
}

/** Returns the nearest point of `segments` if it is nearer than `nearest`, and else `nearest`. */
export function projectOntoSegments(
  point: Vector,
  segments: Segment[],
  nearest?: Projection,
): Projection | undefined {
  for (const segment of segments) {
    const { start, end, startMeters, lengthMeters } = segment;
    const fraction = getFootFraction(point, segment);
    const offMeters = getChordMeters(point, {
      x: start.x + fraction * (end.x - start.x),
      y: start.y + fraction * (end.y - start.y),
      z: start.z + fraction * (end.z - start.z),
    });
    if (!nearest || offMeters < nearest.offMeters) {
      nearest = { segment, alongMeters: startMeters + fraction * lengthMeters, offMeters };
    }
  }
  return nearest;
}
