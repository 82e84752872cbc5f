import type { Coordinates } from '../schemas/primitives';
import { getChordMeters, getMidpoint, toVector, type Vector } from './vector';

/**
 * The points of a route as parallel arrays, which the garbage collector does not have to trace.
 * Segment `index` joins the points `index` and `index + 1`.
 */
export interface RouteLine {
  x: number[];
  y: number[];
  z: number[];
  /** The distance of each point along the route. */
  alongMeters: number[];
}

/** The segments from `startIndex` inclusive to `endIndex` exclusive. */
export interface SegmentRange {
  startIndex: number;
  endIndex: number;
}

export interface Projection {
  segmentIndex: number;
  alongMeters: number;
  offMeters: number;
}

export function getLinePoint({ x, y, z }: RouteLine, index: number): Vector {
  return { x: x[index] ?? NaN, y: y[index] ?? NaN, z: z[index] ?? NaN };
}

export function getAlongMeters(line: RouteLine, index: number): number {
  return line.alongMeters[index] ?? 0;
}

export function countSegments(line: RouteLine): number {
  return line.alongMeters.length - 1;
}

export function getRouteMeters(line: RouteLine): number {
  return line.alongMeters.at(-1) ?? 0;
}

/**
 * Bisects segments longer than `maxSegmentMeters` along their great circle. It stops after
 * `maxRouteMeters`, which bounds the work for any input.
 */
export function createRouteLine(
  coordinates: Coordinates[],
  maxSegmentMeters = Infinity,
  maxRouteMeters = Infinity,
): RouteLine {
  const line: RouteLine = { x: [], y: [], z: [], alongMeters: [] };

  function appendSegment(start: Vector, end: Vector): void {
    const startMeters = getRouteMeters(line);
    if (startMeters > maxRouteMeters) return;
    const lengthMeters = getChordMeters(start, end);
    if (lengthMeters > maxSegmentMeters) {
      const midpoint = getMidpoint(start, end);
      appendSegment(start, midpoint);
      appendSegment(midpoint, end);
      return;
    }
    line.x.push(end.x);
    line.y.push(end.y);
    line.z.push(end.z);
    line.alongMeters.push(startMeters + lengthMeters);
  }

  let start: Vector | undefined;
  for (const position of coordinates) {
    const end = toVector(position);
    appendSegment(start ?? end, end);
    start = end;
  }
  return line;
}

/** Returns the nearest point of the segments if it is nearer than `maxOffMeters`. */
export function projectOntoLine(
  point: Vector,
  line: RouteLine,
  { startIndex, endIndex }: SegmentRange = { startIndex: 0, endIndex: countSegments(line) },
  maxOffMeters = Infinity,
): Projection | undefined {
  let segmentIndex = -1;
  let footFraction = 0;
  let minSquaredMeters = maxOffMeters ** 2;
  // Plain numbers, since a corridor runs this loop 100,000 times and vectors would be allocated.
  for (let index = startIndex; index < endIndex; index++) {
    const startX = (line.x[index] as number) - point.x;
    const startY = (line.y[index] as number) - point.y;
    const startZ = (line.z[index] as number) - point.z;
    const deltaX = (line.x[index + 1] as number) - point.x - startX;
    const deltaY = (line.y[index + 1] as number) - point.y - startY;
    const deltaZ = (line.z[index + 1] as number) - point.z - startZ;
    const dotProduct = -(startX * deltaX + startY * deltaY + startZ * deltaZ);
    const squaredLength = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    const fraction = dotProduct <= 0 ? 0 : Math.min(dotProduct / squaredLength, 1);
    const footX = startX + fraction * deltaX;
    const footY = startY + fraction * deltaY;
    const footZ = startZ + fraction * deltaZ;
    const squaredMeters = footX * footX + footY * footY + footZ * footZ;
    if (squaredMeters < minSquaredMeters) {
      segmentIndex = index;
      footFraction = fraction;
      minSquaredMeters = squaredMeters;
    }
  }
  if (segmentIndex === -1) return undefined;
  const startMeters = getAlongMeters(line, segmentIndex);
  const lengthMeters = getAlongMeters(line, segmentIndex + 1) - startMeters;
  return {
    segmentIndex,
    alongMeters: startMeters + footFraction * lengthMeters,
    offMeters: Math.sqrt(minSquaredMeters),
  };
}
