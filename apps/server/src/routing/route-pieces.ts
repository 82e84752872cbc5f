import {
  countSegments,
  getAlongMeters,
  getChordMeters,
  getLinePoint,
  type Projection,
  projectOntoLine,
  type RouteLine,
  type SegmentRange,
  type Vector,
} from '@restaurant-finder/domain';

const MAX_PIECE_METERS = 1000;
const MAX_SEGMENTS_PER_PIECE = 12;

/** Consecutive segments and their bounding sphere, whose `centre` lies on the route. */
export interface RoutePiece extends SegmentRange {
  centre: Vector;
  radiusMeters: number;
}

function createPiece(line: RouteLine, startIndex: number): RoutePiece {
  const maxEndIndex = Math.min(startIndex + MAX_SEGMENTS_PER_PIECE, countSegments(line));
  const maxEndMeters = getAlongMeters(line, startIndex) + MAX_PIECE_METERS;
  let endIndex = startIndex + 1;
  while (endIndex < maxEndIndex && getAlongMeters(line, endIndex + 1) <= maxEndMeters) endIndex++;

  const centre = getLinePoint(line, Math.floor((startIndex + endIndex) / 2));
  let radiusMeters = 0;
  for (let index = startIndex; index <= endIndex; index++) {
    radiusMeters = Math.max(radiusMeters, getChordMeters(centre, getLinePoint(line, index)));
  }
  return { startIndex, endIndex, centre, radiusMeters };
}

/** Covers the segments from `startIndex` to the end of `line`. */
export function splitIntoPieces(line: RouteLine, startIndex: number): RoutePiece[] {
  const pieces: RoutePiece[] = [];
  for (let index = startIndex; index < countSegments(line);) {
    const piece = createPiece(line, index);
    pieces.push(piece);
    index = piece.endIndex;
  }
  return pieces;
}

/** Returns the nearest point of `pieces` if it is nearer than `maxOffMeters`. */
export function projectOntoPieces(
  point: Vector,
  line: RouteLine,
  pieces: RoutePiece[],
  maxOffMeters: number,
): Projection | undefined {
  // A centre is on the route, so no piece beyond the nearest centre can hold the nearest point.
  let boundMeters = maxOffMeters;
  for (const { centre } of pieces) {
    boundMeters = Math.min(boundMeters, getChordMeters(point, centre));
  }
  let nearest: Projection | undefined;
  for (const piece of pieces) {
    if (getChordMeters(point, piece.centre) - piece.radiusMeters > boundMeters) continue;
    nearest = projectOntoLine(point, line, piece, nearest?.offMeters ?? maxOffMeters) ?? nearest;
    if (nearest) boundMeters = Math.min(boundMeters, nearest.offMeters);
  }
  return nearest;
}
