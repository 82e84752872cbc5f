import type { Coordinates } from '@restaurant-finder/domain';

import type { MapLayer, MapSource } from '@/adapters/map-view';
import {
  createFeature,
  createFeatureCollection,
  createPointFeature,
  toGeoJsonPosition,
} from '@/components/map/geojson';
import type { MapColors } from '@/components/map/map-colors';

import { createCorridorPolygons } from './corridor-polygons';

export function createCorridorSource(
  route: Coordinates[],
  widthKm: number,
  colors: MapColors,
): MapSource {
  const polygons = createCorridorPolygons(route, widthKm * 1000);
  return {
    id: 'corridor',
    data: createFeatureCollection(polygons.map((polygon) => createFeature(polygon))),
    layers: [
      {
        id: 'corridor',
        // Unlike a fill, a flat extrusion applies its opacity once where polygons overlap.
        type: 'fill-extrusion',
        source: 'corridor',
        paint: { 'fill-extrusion-color': colors.navigation, 'fill-extrusion-opacity': 0.16 },
      },
    ],
  };
}

function createLineLayer(id: string, color: string, width: number): MapLayer {
  return {
    id,
    type: 'line',
    source: 'route',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

export function createRouteSource(route: Coordinates[], colors: MapColors): MapSource {
  const line = createFeature({ type: 'LineString', coordinates: route.map(toGeoJsonPosition) });
  return {
    id: 'route',
    data: createFeatureCollection(route.length > 0 ? [line] : []),
    layers: [
      createLineLayer('route-casing', colors.outline, 8),
      createLineLayer('route-line', colors.navigation, 5),
    ],
  };
}

export function createWaypointSource(waypoints: Coordinates[], colors: MapColors): MapSource {
  const features = waypoints.map((waypoint, index) =>
    createPointFeature(waypoint, { isDestination: index === waypoints.length - 1 }),
  );
  return {
    id: 'waypoints',
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'waypoints',
        type: 'circle',
        source: 'waypoints',
        paint: {
          'circle-radius': 6,
          'circle-stroke-width': 3,
          'circle-color': ['case', ['get', 'isDestination'], colors.destination, colors.outline],
          'circle-stroke-color': [
            'case',
            ['get', 'isDestination'],
            colors.outline,
            colors.navigation,
          ],
        },
      },
    ],
  };
}
