import { MAX_FAVOURITES, type VenueSummary } from '@restaurant-finder/domain';
import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAdapters } from '@/adapters/context';
import { type Services, useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import { getRepeatDelay, prepareStoreRefresh, type RefreshResult } from './mirrored-store';

// Screens read favourites from the device store, so they react at once and work offline. For a
// signed-in user the store mirrors the server.
const FAVOURITES_KEY = ['favourites'];

interface FavouriteChange {
  venue: VenueSummary;
  isFavourite: boolean;
  previousIndex: number;
}

export function useFavourites(): VenueSummary[] {
  return useStore(useServices().stores.favourites, (state) => state.items);
}

export function useIsFavourite(venueId: string): boolean {
  return useStore(useServices().stores.favourites, ({ items }) =>
    items.some((venue) => venue.id === venueId),
  );
}

/**
 * Merges the favourites that were saved before the sign-in into the account of `userId`. Resolves
 * to the function that stores the server's list.
 */
export async function prepareFavouritesRefresh(
  { api, stores }: Services,
  queryClient: QueryClient,
  userId: string | null,
): Promise<(items: VenueSummary[]) => RefreshResult> {
  const refreshStore = prepareStoreRefresh(stores.favourites, queryClient, FAVOURITES_KEY);
  const { ownerId, items } = stores.favourites.getState();
  if (userId !== null && ownerId !== userId && items.length > 0) {
    await api.favourites.merge.call({ venueIds: items.map(({ id }) => id) });
  }
  return (serverItems) => refreshStore({ ownerId: userId, items: serverItems });
}

async function fetchFavourites({ api, stores }: Services): Promise<VenueSummary[]> {
  if (stores.session.getState().session) return (await api.favourites.list.call()).items;
  const ids = stores.favourites.getState().items.map(({ id }) => id);
  return ids.length > 0 ? (await api.venues.listByIds.call({ ids })).items : [];
}

/** Refreshes the stored favourites: the account's list, or the venues saved on the device. */
export function useFavouritesRefresh(): UseQueryResult<RefreshResult> {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useUser()?.id ?? null;
  return useQuery({
    queryKey: [...FAVOURITES_KEY, userId],
    meta: { isTransient: true },
    // Stored favourites count as the query's data, so a failed refresh shows the offline banner.
    initialData: (): RefreshResult | undefined =>
      services.stores.favourites.getState().items.length > 0 ? { isStored: true } : undefined,
    initialDataUpdatedAt: 0,
    refetchInterval: getRepeatDelay,
    async queryFn({ signal }): Promise<RefreshResult> {
      const storeFavourites = await prepareFavouritesRefresh(services, queryClient, userId);
      const items = await fetchFavourites(services);
      return signal.aborted ? { isStored: false } : storeFavourites(items);
    },
  });
}

/** Returns a function that adds (at `index`, for undo) or removes a favourite. */
export function useSetFavourite(): (
  venue: VenueSummary,
  isFavourite: boolean,
  index?: number,
) => void {
  const { api, stores } = useServices();
  const { toast } = useAdapters();
  const { t } = useTranslation();

  function storeFavourite(venue: VenueSummary, isFavourite: boolean, index: number): void {
    const items = stores.favourites.getState().items.filter((item) => item.id !== venue.id);
    if (isFavourite) items.splice(index, 0, toVenueSummary(venue));
    stores.favourites.setState({ items });
  }

  const { mutate: sendChange } = useMutation({
    mutationKey: FAVOURITES_KEY,
    // One scope sends quick taps in their order.
    scope: { id: 'favourites' },
    mutationFn: ({ venue, isFavourite }: FavouriteChange) =>
      api.favourites[isFavourite ? 'add' : 'remove'].call({ venueId: venue.id }),
    onError(_error, { venue, isFavourite, previousIndex }) {
      if (stores.session.getState().session) storeFavourite(venue, !isFavourite, previousIndex);
    },
  });

  return (venue, isFavourite, index = 0) => {
    const { items } = stores.favourites.getState();
    if (isFavourite && items.length >= MAX_FAVOURITES) {
      toast.show(t('errors.FAVOURITE_LIMIT_REACHED'), 'error');
      return;
    }
    const previousIndex = Math.max(
      0,
      items.findIndex((item) => item.id === venue.id),
    );
    storeFavourite(venue, isFavourite, index);
    if (stores.session.getState().session) sendChange({ venue, isFavourite, previousIndex });
  };
}

/** Drops the fields of a `VenueDetail` or `NearbyVenue` that the store does not need. */
function toVenueSummary(venue: VenueSummary): VenueSummary {
  const { id, name, town, areas, properties, lat, lng, coverPhoto, hours, specials } = venue;
  return { id, name, town, areas, properties, lat, lng, coverPhoto, hours, specials };
}
