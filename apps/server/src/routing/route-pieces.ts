import { getChordMeters, type Segment, type Vector } from '@restaurant-finder/domain';

const MAX_PIECE_METERS = 1000;
const MAX_SEGMENTS_PER_PIECE = 12;

/** Consecutive segments and their bounding sphere, whose `center` lies on the route. */
export interface RoutePiece {
  segments: Segment[];
  center: Vector;
  radiusMeters: number;
}

function createPiece(segments: Segment[]): RoutePiece[] {
  const center = segments[Math.floor(segments.length / 2)]?.start;
  if (!center) return [];
  const radiusMeters = segments.reduce(
    (meters, { start, end }) =>
      Math.max(meters, getChordMeters(center, start), getChordMeters(center, end)),
    0,
  );
  return [{ segments, center, radiusMeters }];
}

export function groupIntoPieces(segments: Segment[]): RoutePiece[] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1) ?? [];
    const groupMeters =
      segment.startMeters + segment.lengthMeters - (group[0]?.startMeters ?? -Infinity);
    if (groupMeters <= MAX_PIECE_METERS && group.length < MAX_SEGMENTS_PER_PIECE)
      group.push(segment);
    else groups.push([segment]);
  }
  return groups.flatMap(createPiece);
}
