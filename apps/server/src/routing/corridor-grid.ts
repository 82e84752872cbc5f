import { type Coordinates, toCoordinates } from '@restaurant-finder/domain';
import { earthRadius, toDeg, toRad } from 'geolib';

import { ApiError } from '../api/api-error';
import type { RoutePiece } from './route-pieces';

/** Rows are 1.1 km high. The database indexes the venues by the same rows. */
export const ROWS_PER_DEGREE = 100;
/** Bounds the work for each venue. A walk through a city centre has a few dozen. */
const MAX_OVERLAPPING_PIECES = 300;

/** The part of one row between two longitudes. */
export interface GridStrip {
  row: number;
  west: number;
  east: number;
}

/** The longitudes between which a venue may be near enough to `piece`. */
interface PieceSpan {
  piece: RoutePiece;
  west: number;
  east: number;
}

/** A spatial index of a route: the spans that touch each row, in the order of the route. */
export type CorridorGrid = Map<number, PieceSpan[]>;

export function createCorridorGrid(pieces: RoutePiece[], maxOffMeters: number): CorridorGrid {
  const grid: CorridorGrid = new Map();
  for (const piece of pieces) {
    const { lat, lng } = toCoordinates(piece.centre);
    const latMargin = toDeg((maxOffMeters + piece.radiusMeters) / earthRadius);
    const aspectRatio = 1 / Math.abs(Math.cos(toRad(Math.abs(lat) + latMargin)));
    const lastRow = (lat + latMargin) * ROWS_PER_DEGREE;
    for (let row = Math.floor((lat - latMargin) * ROWS_PER_DEGREE); row <= lastRow; row++) {
      // The circle around the piece is widest at the row's edge that is nearer to its centre.
      const latOffset = Math.max(row / ROWS_PER_DEGREE - lat, lat - (row + 1) / ROWS_PER_DEGREE, 0);
      const lngMargin = Math.sqrt(Math.max(latMargin ** 2 - latOffset ** 2, 0)) * aspectRatio;
      const span = { piece, west: lng - lngMargin, east: lng + lngMargin };
      const spans = grid.get(row);
      if (spans) spans.push(span);
      else grid.set(row, [span]);
    }
  }
  return grid;
}

/** Returns strips that cover the corridor without overlapping each other. */
export function listStrips(grid: CorridorGrid): GridStrip[] {
  const strips: GridStrip[] = [];
  for (const [row, spans] of grid) {
    const sortedSpans = spans.toSorted((first, second) => first.west - second.west);
    let strip: GridStrip | undefined;
    for (const [index, { west, east }] of sortedSpans.entries()) {
      if ((sortedSpans[index + MAX_OVERLAPPING_PIECES]?.west ?? Infinity) <= east) {
        throw new ApiError('BAD_REQUEST', 'polyline passes one area too many times');
      }
      if (strip && west <= strip.east) {
        strip.east = Math.max(strip.east, east);
      } else {
        strip = { row, west, east };
        strips.push(strip);
      }
    }
  }
  return strips;
}

/** Returns the pieces that may be near enough to `position`, in the order of the route. */
export function findNearPieces(grid: CorridorGrid, { lat, lng }: Coordinates): RoutePiece[] {
  const pieces: RoutePiece[] = [];
  for (const { piece, west, east } of grid.get(Math.floor(lat * ROWS_PER_DEGREE)) ?? []) {
    if (west <= lng && lng <= east) pieces.push(piece);
  }
  return pieces;
}
