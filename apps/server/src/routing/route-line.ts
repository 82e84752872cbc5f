import type { Coordinates } from '@restaurant-finder/domain';
import { earthRadius, toDeg, toRad } from 'geolib';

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

function getChordMeters(from: Vector, to: Vector): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2 + (to.z - from.z) ** 2);
}

/** Returns the point of the surface that is halfway along the great circle. */
function getMidpoint(from: Vector, to: Vector): Vector {
  return toVector(toCoordinates({ x: from.x + to.x, y: from.y + to.y, z: from.z + to.z }));
}

export function getRouteMeters(segments: Segment[]): number {
  const lastSegment = segments.at(-1);
  return lastSegment ? lastSegment.startMeters + lastSegment.lengthMeters : 0;
}

/** Returns the route's segments, with long ones bisected along their great circle. */
export function splitIntoSegments(coordinates: Coordinates[], maxLengthMeters: number): Segment[] {
  const segments: Segment[] = [];

  function appendSegment(start: Vector, end: Vector): void {
    const lengthMeters = getChordMeters(start, end);
    if (lengthMeters <= maxLengthMeters) {
      segments.push({ start, end, startMeters: getRouteMeters(segments), lengthMeters });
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

/** A lower bound of the route's length, computed without splitting it. */
export function getChordLengthMeters(coordinates: Coordinates[]): number {
  return getRouteMeters(splitIntoSegments(coordinates, Infinity));
}

/** Returns the nearest point of `segments`; of equally near ones, the first. */
export function projectOntoSegments(point: Vector, segments: Segment[]): Projection | undefined {
  let nearest: Projection | undefined;
  for (const segment of segments) {
    const { start, end, startMeters, lengthMeters } = segment;
    const dotProduct =
      (point.x - start.x) * (end.x - start.x) +
      (point.y - start.y) * (end.y - start.y) +
      (point.z - start.z) * (end.z - start.z);
    const footMeters = lengthMeters === 0 ? 0 : dotProduct / lengthMeters;
    const clampedMeters = Math.min(Math.max(footMeters, 0), lengthMeters);
    // The law of cosines in the triangle of `point`, `start` and the nearest point.
    const squaredOffMeters =
      getChordMeters(start, point) ** 2 + clampedMeters * (clampedMeters - 2 * footMeters);
    const offMeters = Math.sqrt(Math.max(squaredOffMeters, 0));
    if (!nearest || offMeters < nearest.offMeters) {
      nearest = { segment, alongMeters: startMeters + clampedMeters, offMeters };
    }
  }
  return nearest;
}
