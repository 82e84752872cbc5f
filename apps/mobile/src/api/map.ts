import type { BoundingBox, MapContent, VenueFilter, VenueSummary } from '@restaurant-finder/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/state/services';

import { TRANSIENT_QUERY_OPTIONS } from './query-client';

export function useMapContent(
  bbox: BoundingBox,
  zoom: number,
  filter: VenueFilter,
): UseQueryResult<MapContent> {
  const { api } = useServices();
  return useQuery(
    api.venues.listInBounds.queryOptions({
      input: { ...filter, bbox, zoom },
      placeholderData: keepPreviousData,
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}

/** The data is null if the venue is no longer published. `knownVenue` saves the request. */
export function useVenueSummary(
  id: string,
  knownVenue: VenueSummary | undefined,
): UseQueryResult<VenueSummary | null> {
  const { api } = useServices();
  return useQuery(
    api.venues.listByIds.queryOptions({
      input: { ids: [id] },
      initialData: knownVenue && { items: [knownVenue], nextCursor: null },
      select: (page) => page.items[0] ?? null,
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}
