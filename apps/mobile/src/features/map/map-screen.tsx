import type { ReactElement } from 'react';

import type { MapCamera } from '@/adapters/map-view';
import { GERMANY_CAMERA } from '@/components/map/map-camera';
import { useSearchOrigin } from '@/state/use-location';

import { VenueMap } from './venue-map';

const INITIAL_ZOOM = 14;

export function MapScreen(): ReactElement {
  const origin = useSearchOrigin();
  const initialCamera: MapCamera = origin
    ? { center: origin.coordinates, zoom: INITIAL_ZOOM }
    : GERMANY_CAMERA;
  // The map starts again when the first position arrives, or another town is selected.
  return (
    <VenueMap
      key={origin ? (origin.town?.id ?? 'position') : 'none'}
      initialCamera={initialCamera}
    />
  );
}
