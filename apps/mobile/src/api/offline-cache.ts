import { VenueDetail } from '@restaurant-finder/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/adapters/storage';
import type { Unsubscribe } from '@/adapters/subscription';

/** Increase it when the shape of a cached response changes; the cache is then discarded. */
const CACHE_VERSION = '1';
/** Applies twice. On Android, AsyncStorage cannot read a value of more than 2 MB. */
const MAX_GROUP_JSON_LENGTH = 400_000;
const MAX_SAVED_PAGES = 5;
const SAVE_INTERVAL_MS = 500;

export interface OfflineCache {
  restore(): Promise<void>;
  startSaving(): Unsubscribe;
  removePrivateData(): void;
}

type SavedQuery = PersistedClient['clientState']['queries'][number];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Drops the error of a failed refresh, and the later pages of a long list. */
function trimQuery(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const savedData = isPagedData(data)
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
      }
    : data;
  return { ...query, state: { ...query.state, data: savedData, status: 'success', error: null } };
}

function selectNewestQueries(queries: SavedQuery[]): SavedQuery[] {
  const newestFirst = queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const selectedQueries: SavedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_GROUP_JSON_LENGTH) continue;
    totalLength += length;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

/** Public lists are a group with its own limit, so that they evict no booking. */
function serializeCache(client: PersistedClient): string {
  const { queries } = client.clientState;
  const savedQueries = [
    ...selectNewestQueries(queries.filter((query) => query.meta?.isPublic)),
    ...selectNewestQueries(queries.filter((query) => !query.meta?.isPublic)),
  ];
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
