import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { VenueDetail } from '@restaurant-finder/domain';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/adapters/storage';
import type { Unsubscribe } from '@/adapters/subscription';

/** Increase it when the shape of a cached response changes; the cache is then discarded. */
const CACHE_VERSION = '1';
const MAX_SAVED_PUBLIC_QUERIES = 40;
const MAX_SAVED_OTHER_QUERIES = 150;
const SAVE_INTERVAL_MS = 500;

export interface OfflineCache {
  restore(): Promise<void>;
  startSaving(): Unsubscribe;
  removePrivateData(): void;
}

/** Keeps the newest queries. Venue lists have their own limit, so that they evict no booking. */
function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const savedQueries = [
    ...queries.filter((query) => query.meta?.isPublic).slice(0, MAX_SAVED_PUBLIC_QUERIES),
    ...queries.filter((query) => !query.meta?.isPublic).slice(0, MAX_SAVED_OTHER_QUERIES),
  ].map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: savedQueries } });
}

/** Only its owner and moderators can load a venue that is not published. */
function isPrivateQuery({ meta, state }: Query): boolean {
  if (meta?.isVenueDetail)
    return VenueDetail.allows(state.data) && state.data.status !== 'published';
  return !meta?.isPublic;
}

export function createOfflineCache(
  storage: KeyValueStorage,
  queryClient: QueryClient,
): OfflineCache {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  return {
    async restore() {
      // An unreadable cache is removed by the library, and the app starts without it.
      await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },
    startSaving: () =>
      persistQueryClientSubscribe({
        ...options,
        // By default a query whose last refresh failed is dropped, although it still has data.
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
        },
      }),
    removePrivateData() {
      queryClient.removeQueries({ predicate: isPrivateQuery });
      void persister.removeClient();
    },
  };
}
