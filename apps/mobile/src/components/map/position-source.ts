import type { Coordinates } from '@restaurant-finder/domain';

import type { MapSource } from '@/adapters/map-view';

import { createFeatureCollection, createPointFeature } from './geojson';
import type { MapColors } from './map-colors';

/** The blue dot at the guest's position. */
export function createPositionSource(position: Coordinates | null, colors: MapColors): MapSource {
  return {
    id: 'position',
    data: createFeatureCollection(position ? [createPointFeature(position)] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        source: 'position',
        paint: { 'circle-radius': 19, 'circle-color': colors.navigation, 'circle-opacity': 0.18 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        source: 'position',
        paint: {
          'circle-radius': 6.5,
          'circle-color': colors.navigation,
          'circle-stroke-width': 2.5,
          'circle-stroke-color': colors.outline,
        },
      },
    ],
  };
}
