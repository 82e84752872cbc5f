import {
  type BoundingBox,
  type Coordinates,
  fromMapPixel,
  toMapPixel,
} from '@restaurant-finder/domain';
import type { Insets } from 'react-native';

import { type MapCamera, MIN_ZOOM } from '@/adapters/map-view';

const MAX_FITTED_ZOOM = 15;
const MIN_FITTED_SIZE = 100;

export const GERMANY_CAMERA: MapCamera = { center: { lat: 51.1, lng: 10.4 }, zoom: 4.7 };

export interface MapSize {
  width: number;
  height: number;
}

export type MapPadding = Required<Insets>;

export function getVisibleBounds(
  { center, zoom }: MapCamera,
  { width, height }: MapSize,
): BoundingBox {
  const { x, y } = toMapPixel(center, zoom);
  const northWest = fromMapPixel({ x: x - width / 2, y: y - height / 2 }, zoom);
  const southEast = fromMapPixel({ x: x + width / 2, y: y + height / 2 }, zoom);
  return [southEast.lat, northWest.lat, northWest.lng, southEast.lng];
}

/** Returns the camera that shows `target` in the middle of the area inside `padding`. */
export function centerCamera(target: Coordinates, zoom: number, padding: MapPadding): MapCamera {
  const { x, y } = toMapPixel(target, zoom);
  const centerPixel = {
    x: x + (padding.right - padding.left) / 2,
    y: y + (padding.bottom - padding.top) / 2,
  };
  return { center: fromMapPixel(centerPixel, zoom), zoom };
}

/** Returns the camera that shows all of `points` inside `padding`. */
export function fitCamera(points: Coordinates[], size: MapSize, padding: MapPadding): MapCamera {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = toMapPixel(point, 0);
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const width = Math.max(size.width - padding.left - padding.right, MIN_FITTED_SIZE);
  const height = Math.max(size.height - padding.top - padding.bottom, MIN_FITTED_SIZE);
  const fittedZoom = Math.log2(Math.min(width / (right - left), height / (bottom - top)));
  const zoom = Math.min(Math.max(fittedZoom, MIN_ZOOM), MAX_FITTED_ZOOM);
  const middle = fromMapPixel({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0);
  return centerCamera(middle, zoom, padding);
}
