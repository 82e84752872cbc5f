import type { MapContent, VenueSummary } from '@restaurant-finder/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapCamera } from '@/adapters/map-view';
import { useMapContent } from '@/api/map';
import { flattenPages } from '@/api/paging';
import { useNearbyVenues } from '@/api/venues';
import { getVisibleBounds } from '@/components/map/map-camera';
import { toMapPin } from '@/components/map/pin-source';
import { useSearchOrigin } from '@/state/use-location';
import { useSearchFilter } from '@/state/use-search-filter';

export interface MapSearch {
  camera: MapCamera;
  /** Where the map is now, which a gesture may have changed since `camera`. */
  visibleCamera: MapCamera;
  query: UseQueryResult<MapContent>;
  content: MapContent;
  /** The venues of the list from which the map was opened. */
  listedVenues: VenueSummary[];
  hasMoved: boolean;
  /** Moves the map, and searches there. */
  moveTo(camera: MapCamera): void;
  searchVisibleArea(): void;
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
}

export function useMapSearch(initialCamera: MapCamera): MapSearch {
  const filter = useSearchFilter();
  const [camera, setCamera] = useState(initialCamera);
  const [visibleCamera, setVisibleCamera] = useState(initialCamera);
  const [search, setSearch] = useState({ camera: initialCamera, filter });
  if (search.filter !== filter) setSearch({ camera: visibleCamera, filter });

  const { radiusKm, ...venueFilter } = search.filter;
  const bounds = getVisibleBounds(search.camera, useWindowDimensions());
  const query = useMapContent(bounds, search.camera.zoom, venueFilter);

  // The list is cached, so its venues appear before the first response, and offline.
  const listedPages = useNearbyVenues(useSearchOrigin(), filter).data;
  const listedVenues = useMemo(() => flattenPages(listedPages), [listedPages]);
  const content = useMemo(
    () => query.data ?? { pins: listedVenues.map(toMapPin), clusters: [] },
    [query.data, listedVenues],
  );

  return {
    camera,
    visibleCamera,
    query,
    content,
    listedVenues,
    hasMoved: visibleCamera !== search.camera,
    moveTo(nextCamera) {
      setCamera(nextCamera);
      setVisibleCamera(nextCamera);
      setSearch({ camera: nextCamera, filter });
    },
    searchVisibleArea: () => setSearch({ camera: visibleCamera, filter }),
    handleCameraChange(nextCamera, isGesture) {
      if (isGesture) setVisibleCamera(nextCamera);
    },
  };
}
