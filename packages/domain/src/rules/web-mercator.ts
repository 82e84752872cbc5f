import { toDeg, toRad } from 'geolib';

import type { Coordinates } from '../schemas/primitives';

/** The width of the world at zoom level 0, as MapLibre defines it. */
const WORLD_SIZE_PIXELS = 512;
const MAX_LATITUDE = 85.051;

/** Pixels from the north-west corner of the world map at some zoom level. */
export interface MapPixel {
  x: number;
  y: number;
}

export function getWorldSizePixels(zoom: number): number {
  return WORLD_SIZE_PIXELS * 2 ** zoom;
}

export function toMapPixel({ lat, lng }: Coordinates, zoom: number): MapPixel {
  const worldSize = getWorldSizePixels(zoom);
  const clampedLat = Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE);
  return {
    x: (0.5 + lng / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(toRad(clampedLat))) / (2 * Math.PI)) * worldSize,
  };
}

export function fromMapPixel({ x, y }: MapPixel, zoom: number): Coordinates {
  const worldSize = getWorldSizePixels(zoom);
  return {
    lat: toDeg(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lng: Math.min(Math.max((x / worldSize - 0.5) * 360, -180), 180),
  };
}
