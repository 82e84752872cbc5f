import {
  MAX_PREFERRED_TOWNS,
  type Page,
  type PreferredTowns,
  type Town,
  type TownWithVenueCount,
} from '@restaurant-finder/domain';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';
import type { Stores, TownList } from '@/state/stores';
import { useUser } from '@/state/use-session';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

// Like favourites, the towns live in a device store that mirrors the server after sign-in.
const PREFERRED_TOWNS_KEY = ['preferredTowns'];

export function useTownSearch(query: string): UseQueryResult<Page<TownWithVenueCount>> {
  const { api } = useServices();
  return useQuery(
    api.towns.search.queryOptions({
      input: query === '' ? skipToken : { query },
      placeholderData: keepPreviousData,
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}

export function usePreferredTowns(): TownList {
  return useStore(useServices().stores.towns);
}

function toTown({ id, name, state, district, lat, lng, bbox }: Town): Town {
  return { id, name, state, district, lat, lng, bbox };
}

function storeTowns(
  stores: Stores,
  ownerId: string,
  { items, activeTownId }: PreferredTowns,
): void {
  stores.towns.setState({ ownerId, items, activeTownId });
}

/** Refreshes a signed-in user's towns, after merging the device's into the account once. */
export function usePreferredTownsSync(): void {
  const { api, stores } = useServices();
  const userId = useUser()?.id;
  useQuery({
    queryKey: [...PREFERRED_TOWNS_KEY, userId],
    meta: { isTransient: true },
    queryFn: userId
      ? async ({ signal }): Promise<null> => {
          const { ownerId, items, activeTownId } = stores.towns.getState();
          const towns =
            ownerId === userId
              ? await api.preferredTowns.list.call()
              : await api.preferredTowns.merge.call({ towns: items.map(toTown), activeTownId });
          if (!signal.aborted) storeTowns(stores, userId, towns);
          return null;
        }
      : skipToken,
  });
}

/** Returns a function that stores `changes` at once, and reverts them if `sendChanges` fails. */
function useChangeTowns(): (
  changes: Partial<TownList>,
  sendChanges: () => Promise<unknown>,
) => void {
  const { stores } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    scope: { id: 'preferredTowns' },
    mutationFn: ({
      sendChanges,
    }: {
      sendChanges: () => Promise<unknown>;
      previousList: TownList;
    }) => sendChanges(),
    onError(_error, { previousList }) {
      if (stores.session.getState().session) stores.towns.setState(previousList);
    },
  });
  return (changes, sendChanges) => {
    void queryClient.cancelQueries({ queryKey: PREFERRED_TOWNS_KEY });
    const previousList = stores.towns.getState();
    stores.towns.setState(changes);
    // Offline, a saved town can still be selected on this device.
    if (stores.session.getState().session && stores.connection.getState().isOnline)
      mutate({ sendChanges, previousList });
  };
}

/** Returns a function that saves and activates a town. It returns false if the list is full. */
export function useSelectTown(): (town: TownWithVenueCount) => boolean {
  const { api, stores } = useServices();
  const { toast } = useAdapters();
  const { t } = useTranslation();
  const changeTowns = useChangeTowns();
  return (town) => {
    const { items } = stores.towns.getState();
    const isNew = !items.some((item) => item.id === town.id);
    if (isNew && items.length >= MAX_PREFERRED_TOWNS) {
      toast.show(t('errors.TOWN_LIMIT_REACHED'), 'error');
      return false;
    }
    stores.settings.setState({ prefersTown: true });
    changeTowns({ items: isNew ? [...items, town] : items, activeTownId: town.id }, async () => {
      await api.preferredTowns.add.call({ town: toTown(town) });
      await api.preferredTowns.setActive.call({ townId: town.id });
    });
    return true;
  };
}

export function useRemoveTown(): (town: Town) => void {
  const { api, stores } = useServices();
  const changeTowns = useChangeTowns();
  return ({ id }) => {
    const { items, activeTownId } = stores.towns.getState();
    changeTowns(
      {
        items: items.filter((item) => item.id !== id),
        activeTownId: activeTownId === id ? null : activeTownId,
      },
      () => api.preferredTowns.remove.call({ townId: id }),
    );
  };
}
