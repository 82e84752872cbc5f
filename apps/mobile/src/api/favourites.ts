import { MAX_FAVOURITES, type VenueSummary } from '@restaurant-finder/domain';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAdapters } from '@/adapters/context';
import { useServices, type Services } from '@/state/services';
import { useUser } from '@/state/use-session';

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

async function fetchFavourites(
  { api, stores }: Services,
  userId: string | null,
): Promise<VenueSummary[]> {
  const { ownerId, items } = stores.favourites.getState();
  const ids = items.map((venue) => venue.id);
  if (userId === null) {
    const page = ids.length > 0 ? await api.venues.listByIds.call({ ids }) : { items: [] };
    return page.items;
  }
  const page =
    ownerId === userId
      ? await api.favourites.list.call()
      : await api.favourites.merge.call({ venueIds: ids });
  return page.items;
}

/** Refreshes the stored favourites, after merging the device's into the account once. */
export function useFavouritesSync({ isEnabled = true } = {}): UseQueryResult<null> {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useUser()?.id ?? null;
  return useQuery({
    queryKey: [...FAVOURITES_KEY, userId],
    enabled: isEnabled,
    meta: { isTransient: true },
    async queryFn({ signal }) {
      const items = await fetchFavourites(services, userId);
      const isOutdated =
        signal.aborted || queryClient.isMutating({ mutationKey: FAVOURITES_KEY }) > 0;
      if (!isOutdated) services.stores.favourites.setState({ ownerId: userId, items });
      return null;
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
  const queryClient = useQueryClient();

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
    void queryClient.cancelQueries({ queryKey: FAVOURITES_KEY });
    storeFavourite(venue, isFavourite, index);
    if (stores.session.getState().session) sendChange({ venue, isFavourite, previousIndex });
  };
}

/** Drops the fields of a `VenueDetail` or `NearbyVenue` that the store does not need. */
function toVenueSummary(venue: VenueSummary): VenueSummary {
  const { id, name, town, areas, properties, lat, lng, coverPhoto, hours, specials } = venue;
  return { id, name, town, areas, properties, lat, lng, coverPhoto, hours, specials };
}
