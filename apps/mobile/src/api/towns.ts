import {
  MAX_PREFERRED_TOWNS,
  type Page,
  type PreferredTowns,
  type Town,
  type TownWithVenueCount,
} from '@restaurant-finder/domain';
import {
  keepPreviousData,
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAdapters } from '@/adapters/context';
import { type Services, useServices } from '@/state/services';
import type { TownList } from '@/state/stores';

import { prepareStoreRefresh, type RefreshResult } from './mirrored-store';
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

/**
 * Merges the towns that were saved before the sign-in into the account of `userId`. Resolves to
 * the function that stores the server's list.
 */
export async function prepareTownsRefresh(
  { api, stores }: Services,
  queryClient: QueryClient,
  userId: string,
): Promise<(towns: PreferredTowns) => RefreshResult> {
  const refreshStore = prepareStoreRefresh(stores.towns, queryClient, PREFERRED_TOWNS_KEY);
  const { ownerId, items, activeTownId } = stores.towns.getState();
  if (ownerId !== userId && items.length > 0) {
    await api.preferredTowns.merge.call({ towns: items.map(toTown), activeTownId });
  }
  return (towns) =>
    refreshStore({
      ownerId: userId,
      items: towns.items,
      // The device keeps its selection, which may have been made offline.
      activeTownId: towns.items.some(({ id }) => id === activeTownId)
        ? activeTownId
        : towns.activeTownId,
    });
}

interface TownChange {
  sendChanges: () => Promise<unknown>;
  previousList: TownList;
}

/** Returns a function that stores `changes` at once, and reverts them if `sendChanges` fails. */
function useChangeTowns(): (
  changes: Partial<TownList>,
  sendChanges: TownChange['sendChanges'],
) => void {
  const { stores } = useServices();
  const { mutate } = useMutation({
    mutationKey: PREFERRED_TOWNS_KEY,
    scope: { id: 'preferredTowns' },
    mutationFn: ({ sendChanges }: TownChange) => sendChanges(),
    onError(_error, { previousList }) {
      if (stores.session.getState().session) stores.towns.setState(previousList);
    },
  });
  return (changes, sendChanges) => {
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
