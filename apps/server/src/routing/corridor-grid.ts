import {
  type Coordinates,
  getChordMeters,
  type Projection,
  projectOntoSegments,
  type Segment,
  toCoordinates,
  toVector,
} from '@restaurant-finder/domain';
import { earthRadius, toDeg, toRad } from 'geolib';

import { ApiError } from '../api/api-error';
import { groupIntoPieces, type RoutePiece } from './route-pieces';

/** Rows are 1.1 km high. The database indexes the venues by the same rows. */
export const ROWS_PER_DEGREE = 100;
const COLUMNS_PER_DEGREE = 64;
/** Bounds the cells of one piece near the poles. */
const MIN_LATITUDE_COSINE = 0.1;
/** Bounds the work for each venue. A walk through a city centre has a few dozen. */
const MAX_PIECES_PER_CELL = 300;

/** Consecutive cells of one row, between two longitudes. */
export interface GridStrip {
  row: number;
  west: number;
  east: number;
}

/** A spatial index of a route: each cell lists the pieces that may lie within the corridor width. */
export interface CorridorGrid {
  /** The strips cover the corridor without overlapping each other. */
  listStrips(): GridStrip[];
  /** Returns undefined for a position outside the corridor. */
  projectOntoRoute(position: Coordinates): Projection | undefined;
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

function projectOntoPieces(
  position: Coordinates,
  pieces: RoutePiece[],
  maxOffMeters: number,
): Projection | undefined {
  const point = toVector(position);
  // A centre is on the route, so no piece beyond the nearest centre can hold the nearest point.
  let boundMeters = maxOffMeters;
  for (const { center } of pieces)
    boundMeters = Math.min(boundMeters, getChordMeters(point, center));
  let nearest: Projection | undefined;
  for (const { center, radiusMeters, segments } of pieces) {
    if (getChordMeters(point, center) - radiusMeters <= boundMeters) {
      nearest = projectOntoSegments(point, segments, nearest);
    }
  }
  return nearest && nearest.offMeters < maxOffMeters ? nearest : undefined;
}

export function createCorridorGrid(segments: Segment[], widthMeters: number): CorridorGrid {
  // Half a metre includes the venues whose rounded distance equals the width.
  const maxOffMeters = widthMeters + 0.5;
  const rows = new Map<number, Map<number, RoutePiece[]>>();

  function addToRow(piece: RoutePiece, rowIndex: number, west: number, east: number): void {
    const row = rows.get(rowIndex) ?? new Map<number, RoutePiece[]>();
    rows.set(rowIndex, row);
    for (
      let column = Math.floor(west * COLUMNS_PER_DEGREE);
      column <= east * COLUMNS_PER_DEGREE;
      column++
    ) {
      const cell = row.get(column);
      if (!cell) row.set(column, [piece]);
      else if (cell.push(piece) > MAX_PIECES_PER_CELL) {
        throw new ApiError('BAD_REQUEST', 'coordinates passes one area too many times');
      }
    }
  }

  for (const piece of groupIntoPieces(segments)) {
    const { lat, lng } = toCoordinates(piece.center);
    const latMargin = toDeg((maxOffMeters + piece.radiusMeters) / earthRadius);
    const lngMargin =
      latMargin / Math.max(Math.cos(toRad(Math.abs(lat) + latMargin)), MIN_LATITUDE_COSINE);
    const lastRow = (lat + latMargin) * ROWS_PER_DEGREE;
    for (let row = Math.floor((lat - latMargin) * ROWS_PER_DEGREE); row <= lastRow; row++) {
      addToRow(piece, row, lng - lngMargin, lng + lngMargin);
    }
  }

  return {
    listStrips: () =>
      [...rows].flatMap(([row, cells]) =>
        findRuns([...cells.keys()]).map(([firstColumn, lastColumn]) => ({
          row,
          west: firstColumn / COLUMNS_PER_DEGREE,
          east: (lastColumn + 1) / COLUMNS_PER_DEGREE,
        })),
      ),
    projectOntoRoute(position) {
      const row = rows.get(Math.floor(position.lat * ROWS_PER_DEGREE));
      const pieces = row?.get(Math.floor(position.lng * COLUMNS_PER_DEGREE));
      return pieces && projectOntoPieces(position, pieces, maxOffMeters);
    },
  };
}
