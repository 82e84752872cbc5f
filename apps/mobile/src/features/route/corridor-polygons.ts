import {
  type Coordinates,
  fromMapPixel,
  getDistanceMeters,
  toMapPixel,
} from '@restaurant-finder/domain';

import { toGeoJsonPosition } from '@/components/map/geojson';

const SEMICIRCLE_STEP_COUNT = 12;
/** Bends shorter than this share of the width do not visibly change the corridor. */
const MIN_SEGMENT_RATIO = 0.2;
const METERS_PER_DEGREE_OF_LATITUDE = 111_320;

/** Returns the half circle around `center` that faces `angle`. */
function drawSemicircle(
  center: Coordinates,
  radiusMeters: number,
  angle: number,
): GeoJSON.Position[] {
  const { x, y } = toMapPixel(center, 0);
  const northernEdge = {
    lat: center.lat + radiusMeters / METERS_PER_DEGREE_OF_LATITUDE,
    lng: center.lng,
  };
  const radius = y - toMapPixel(northernEdge, 0).y;
  return Array.from({ length: SEMICIRCLE_STEP_COUNT + 1 }, (_, step) => {
    const direction = angle + Math.PI * (step / SEMICIRCLE_STEP_COUNT - 0.5);
    return toGeoJsonPosition(
      fromMapPixel({ x: x + radius * Math.cos(direction), y: y + radius * Math.sin(direction) }, 0),
    );
  });
}

function drawCapsule(start: Coordinates, end: Coordinates, radiusMeters: number): GeoJSON.Polygon {
  const [startPixel, endPixel] = [toMapPixel(start, 0), toMapPixel(end, 0)];
  const angle = Math.atan2(endPixel.y - startPixel.y, endPixel.x - startPixel.x);
  const ring = [
    ...drawSemicircle(end, radiusMeters, angle),
    ...drawSemicircle(start, radiusMeters, angle + Math.PI),
  ];
  return { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] };
}

/** Returns overlapping polygons that together cover the area within `widthMeters` of the route. */
export function createCorridorPolygons(
  route: Coordinates[],
  widthMeters: number,
): GeoJSON.Polygon[] {
  const polygons: GeoJSON.Polygon[] = [];
  let start: Coordinates | undefined;
  for (const [index, end] of route.entries()) {
    const isLast = index === route.length - 1;
    if (start && !isLast && getDistanceMeters(start, end) < widthMeters * MIN_SEGMENT_RATIO)
      continue;
    if (start) polygons.push(drawCapsule(start, end, widthMeters));
    start = end;
  }
  return polygons;
}
