import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/adapters/storage';

/** Resolves to a store that holds the saved state under `key`, and saves each change. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
