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

/** Returns where the point nearest to `point` lies between `start` (0) and `end` (1). */
function getFootFraction(point: Vector, start: Vector, end: Vector): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const z = end.z - start.z;
  const dotProduct = (point.x - start.x) * x + (point.y - start.y) * y + (point.z - start.z) * z;
  return dotProduct <= 0 ? 0 : Math.min(dotProduct / (x * x + y * y + z * z), 1);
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
  let offMeters = maxOffMeters;
  for (let index = startIndex; index < endIndex; index++) {
    const start = getLinePoint(line, index);
    const end = getLinePoint(line, index + 1);
    const fraction = getFootFraction(point, start, end);
    const meters = getChordMeters(point, {
      x: start.x + fraction * (end.x - start.x),
      y: start.y + fraction * (end.y - start.y),
      z: start.z + fraction * (end.z - start.z),
    });
    if (meters < offMeters) {
      segmentIndex = index;
      footFraction = fraction;
      offMeters = meters;
    }
  }
  if (segmentIndex === -1) return undefined;
  const startMeters = getAlongMeters(line, segmentIndex);
  const lengthMeters = getAlongMeters(line, segmentIndex + 1) - startMeters;
  return { segmentIndex, alongMeters: startMeters + footFraction * lengthMeters, offMeters };
}
