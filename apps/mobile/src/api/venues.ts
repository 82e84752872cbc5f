import {
  type Area,
  getPhotoPath,
  type NearbyVenue,
  type PhotoSize,
  type TownWithVenueCount,
  type VenueDetail,
  type VenueSummary,
} from '@restaurant-finder/domain';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getSearchRegion, type SearchOrigin } from '@/state/search-origin';
import { useServices } from '@/state/services';
import type { SearchFilter } from '@/state/stores';

import { CURSOR_PAGING, type PagedQuery } from './paging';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

const VENUE_DETAIL_META = { isVenueDetail: true };

export function useNearbyVenues(
  origin: SearchOrigin | null,
  filter: SearchFilter,
): PagedQuery<NearbyVenue> {
  const { api } = useServices();
  const { radiusKm, ...venueFilter } = filter;
  return useInfiniteQuery(
    api.venues.listNearby.infiniteOptions({
      ...CURSOR_PAGING,
      // No two fixes are equal, so a key with coordinates would miss the cache after a restart.
      queryKey: [...api.venues.listNearby.key(), origin?.town?.id, origin?.isTownCenter, filter],
      input: origin
        ? (cursor: string | undefined) => ({
            ...getSearchRegion(origin, radiusKm),
            ...venueFilter,
            cursor,
          })
        : skipToken,
      meta: { isPublic: true, dependsOnPosition: !origin?.isTownCenter },
      // While the guest types, the last results stay in place of a skeleton.
      ...(filter.query && { ...TRANSIENT_QUERY_OPTIONS, placeholderData: keepPreviousData }),
    }),
  );
}

export function useVenue(id: string): UseQueryResult<VenueDetail> {
  return useQuery(
    useServices().api.venues.get.queryOptions({ input: { id }, meta: VENUE_DETAIL_META }),
  );
}

function getSummaryKey(id: string): string[] {
  return ['venueSummary', id];
}

/** The list item from which the venue was opened, which its screen shows while it loads. */
export function useOpenedVenueSummary(id: string): VenueSummary | undefined {
  return useQueryClient().getQueryData(getSummaryKey(id));
}

/** Returns a function that prepares the venue's screen; call it when a press begins. */
export function usePrefetchVenue(): (venue: VenueSummary) => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return (venue) => {
    void queryClient.prefetchQuery({
      queryKey: getSummaryKey(venue.id),
      queryFn: () => venue,
      initialData: venue,
      ...TRANSIENT_QUERY_OPTIONS,
    });
    void queryClient.prefetchQuery(
      api.venues.get.queryOptions({ input: { id: venue.id }, meta: VENUE_DETAIL_META }),
    );
  };
}

export function useNearestTownWithVenues(
  origin: SearchOrigin,
  area: Area | undefined,
): UseQueryResult<{ town: TownWithVenueCount | null }> {
  const { api } = useServices();
  return useQuery(
    api.towns.findNearestWithVenues.queryOptions({
      input: { ...origin.coordinates, area },
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}

export function usePhotoUrl(photoId: string, size: PhotoSize): string {
  return useServices().config.apiUrl + getPhotoPath(photoId, size);
}
