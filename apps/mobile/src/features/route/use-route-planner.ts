import {
  type CorridorVenue,
  DEFAULT_CORRIDOR_WIDTH_KM,
  type Route,
  type RouteRequest,
  type TravelMode,
} from '@restaurant-finder/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCorridorVenues, useRoute } from '@/api/routes';
import { useLocationState, usePosition, useSearchOrigin } from '@/state/use-location';
import { useSearchFilter } from '@/state/use-search-filter';

import { type RouteNavigation, useRouteNavigation } from './use-route-navigation';
import { buildRouteRequest, type Waypoint, type WaypointEdit } from './waypoints';

export interface RouteSettings {
  /** The start, any via points and the destination. */
  waypoints: Waypoint[];
  mode: TravelMode;
  widthKm: number;
  openOnArrival: boolean;
}

export interface RoutePlanner {
  settings: RouteSettings;
  updateSettings: (changes: Partial<RouteSettings>) => void;
  request: RouteRequest | null;
  routeQuery: UseQueryResult<Route>;
  venuesQuery: UseQueryResult<CorridorVenue[]>;
  navigation: RouteNavigation;
  /** The waypoint that the guest is choosing, if any. */
  waypointEdit: WaypointEdit | null;
  setWaypointEdit: (edit: WaypointEdit | null) => void;
}

export function useRoutePlanner(): RoutePlanner {
  const position = usePosition();
  const hasNoPosition = useLocationState().status === 'unavailable';
  const town = useSearchOrigin()?.town ?? null;
  // On a route, "open on arrival" and the corridor replace "open now" and the radius.
  const { openNow, radiusKm, ...filter } = useSearchFilter();
  const [settings, setSettings] = useState<RouteSettings>({
    waypoints: [hasNoPosition ? town : 'position', null],
    mode: 'drive',
    widthKm: DEFAULT_CORRIDOR_WIDTH_KM,
    openOnArrival: openNow ?? false,
  });
  const [waypointEdit, setWaypointEdit] = useState<WaypointEdit | null>(null);
  const navigation = useRouteNavigation();

  const { waypoints, mode, widthKm, openOnArrival } = settings;
  const request = buildRouteRequest(waypoints, position, mode);
  const corridorOptions = {
    ...filter,
    widthKm,
    openOnArrival,
    position: navigation.progress?.refreshPosition,
  };
  return {
    settings,
    updateSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    request,
    routeQuery: useRoute(request),
    venuesQuery: useCorridorVenues(
      request,
      corridorOptions,
      navigation.progress?.refreshCount ?? 0,
    ),
    navigation,
    waypointEdit,
    setWaypointEdit,
  };
}
