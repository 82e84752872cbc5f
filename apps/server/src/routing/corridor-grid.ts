import type { BoundingBox, Coordinates } from '@restaurant-finder/domain';
import { earthRadius, toDeg, toRad } from 'geolib';

import { ApiError } from '../api/api-error';
import { type Segment, toCoordinates } from './route-line';

const MIN_CELL_METERS = 1000;
/** Cells are about square in Germany. */
const CELL_WIDTH_RATIO = 1.6;
/** Bounds the cells of one segment near the poles. */
const MIN_LATITUDE_COSINE = 0.1;
/** Bounds the work for each venue. A walk through a city centre has a few hundred. */
export const MAX_SEGMENTS_PER_CELL = 3000;

/** A spatial index of a route: each cell lists the segments that may lie within the corridor width. */
export interface CorridorGrid {
  /** Boxes that cover the corridor without overlapping each other. */
  listBoxes(): BoundingBox[];
  getNearbySegments(position: Coordinates): Segment[];
}

/** Groups integers into runs of consecutive ones, as `[first, last]`. */
function findRuns(integers: number[]): [number, number][] {
  const runs: [number, number][] = [];
  for (const integer of integers.toSorted((first, second) => first - second)) {
    const lastRun = runs.at(-1);
    if (lastRun?.[1] === integer - 1) lastRun[1] = integer;
    else runs.push([integer, integer]);
  }
  return runs;
}

export function createCorridorGrid(segments: Segment[], widthMeters: number): CorridorGrid {
  const cellHeight = toDeg(Math.max(widthMeters, MIN_CELL_METERS) / earthRadius);
  const cellWidth = cellHeight * CELL_WIDTH_RATIO;
  const rows = new Map<number, Map<number, Segment[]>>();

  function addToCell(rowIndex: number, columnIndex: number, segment: Segment): void {
    const row = rows.get(rowIndex) ?? new Map<number, Segment[]>();
    const cell = row.get(columnIndex) ?? [];
    if (cell.length === 0) rows.set(rowIndex, row.set(columnIndex, cell));
    if (cell.push(segment) > MAX_SEGMENTS_PER_CELL) {
      throw new ApiError(
        'BAD_REQUEST',
        `coordinates has over ${MAX_SEGMENTS_PER_CELL} points close together`,
      );
    }
  }

  for (const segment of segments) {
    const { lat, lng } = toCoordinates(segment.start);
    const latMargin = toDeg((widthMeters + segment.lengthMeters + 1) / earthRadius);
    const lngMargin =
      latMargin / Math.max(Math.cos(toRad(Math.abs(lat) + latMargin)), MIN_LATITUDE_COSINE);
    const lastRow = Math.floor((lat + latMargin) / cellHeight);
    const firstColumn = Math.floor((lng - lngMargin) / cellWidth);
    const lastColumn = Math.floor((lng + lngMargin) / cellWidth);
    for (let row = Math.floor((lat - latMargin) / cellHeight); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++)
        addToCell(row, column, segment);
    }
  }

  return {
    listBoxes: () =>
      [...rows].flatMap(([rowIndex, row]) =>
        findRuns([...row.keys()]).map(([firstColumn, lastColumn]): BoundingBox => [
          rowIndex * cellHeight,
          (rowIndex + 1) * cellHeight,
          firstColumn * cellWidth,
          (lastColumn + 1) * cellWidth,
        ]),
      ),
    getNearbySegments: ({ lat, lng }) =>
      rows.get(Math.floor(lat / cellHeight))?.get(Math.floor(lng / cellWidth)) ?? [],
  };
}
