import type { Coordinates, TravelMode } from '@restaurant-finder/domain';
import { getBoundsOfDistance } from 'geolib';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapCamera } from '@/adapters/map-view';
import {
  centerCamera,
  fitCamera,
  GERMANY_CAMERA,
  type MapPadding,
} from '@/components/map/map-camera';
import { useSearchOrigin } from '@/state/use-location';

import type { RoutePlanner } from './use-route-planner';

const ORIGIN_ZOOM = 11.5;
const NAVIGATION_ZOOMS: Record<TravelMode, number> = { drive: 12, bike: 13, walk: 14 };

interface RouteCamera {
  camera: MapCamera;
  /** A gesture has taken the camera from the navigating guest. */
  isDetached: boolean;
  reattach(): void;
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
}

/** Adds the corners of the corridor around the start and the destination. */
function addCorridorEnds(route: Coordinates[], widthKm: number): Coordinates[] {
  const corners = [...route.slice(0, 1), ...route.slice(-1)].flatMap((end) =>
    getBoundsOfDistance(end, widthKm * 1000),
  );
  return [
    ...route,
    ...corners.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude })),
  ];
}

/** Shows the whole route, or follows the guest while navigating. `padding` must be memoized. */
export function useRouteCamera(
  { routeQuery, navigation, settings }: RoutePlanner,
  padding: MapPadding,
): RouteCamera {
  const { width, height } = useWindowDimensions();
  const origin = useSearchOrigin()?.coordinates;
  const route = routeQuery.data?.coordinates;
  const position = navigation.progress?.position;
  const [detachedCamera, setDetachedCamera] = useState<MapCamera | null>(null);
  if (!position && detachedCamera) setDetachedCamera(null);

  const camera = useMemo(() => {
    if (position) return centerCamera(position, NAVIGATION_ZOOMS[settings.mode], padding);
    if (route)
      return fitCamera(addCorridorEnds(route, settings.widthKm), { width, height }, padding);
    return origin ? centerCamera(origin, ORIGIN_ZOOM, padding) : GERMANY_CAMERA;
  }, [position, settings.mode, settings.widthKm, route, origin, width, height, padding]);

  return {
    camera: detachedCamera ?? camera,
    isDetached: detachedCamera !== null,
    reattach: () => setDetachedCamera(null),
    handleCameraChange(nextCamera, isGesture) {
      if (isGesture && position && !detachedCamera) setDetachedCamera(nextCamera);
    },
  };
}
