import polylineCodec from '@googlemaps/polyline-codec';
import type { Coordinates } from '@restaurant-finder/domain';

/** Valhalla uses the same number of decimal digits. */
const PRECISION = 6;

export function encodePolyline(coordinates: Coordinates[]): string {
  return polylineCodec.encode(coordinates, PRECISION);
}

export function decodePolyline(polyline: string): Coordinates[] {
  return polylineCodec.decode(polyline, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}
