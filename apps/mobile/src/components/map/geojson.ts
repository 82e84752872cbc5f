import type { Coordinates } from '@restaurant-finder/domain';

export function toGeoJsonPosition({ lat, lng }: Coordinates): GeoJSON.Position {
  return [lng, lat];
}

export function createFeature(
  geometry: GeoJSON.Geometry,
  properties: GeoJSON.GeoJsonProperties = {},
): GeoJSON.Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(
  coordinates: Coordinates,
  properties?: GeoJSON.GeoJsonProperties,
): GeoJSON.Feature {
  return createFeature({ type: 'Point', coordinates: toGeoJsonPosition(coordinates) }, properties);
}

export function createFeatureCollection(features: GeoJSON.Feature[]): GeoJSON.FeatureCollection {
  return { type: 'FeatureCollection', features };
}
