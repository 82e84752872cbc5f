import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createOfflineCache } from '@/api/offline-cache';

import { createFakeStorage } from '../support/fakes/fake-storage';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Saves the entries, which are given oldest first, and returns a client that has restored them. */
async function saveAndRestore(entries) {
  const storage = createFakeStorage();
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['list'], { meta: { isPublic: true } });
  entries.forEach(([key, data], index) =>
    queryClient.setQueryData(key, data, { updatedAt: index + 1 }),
  );
  const stopSaving = createOfflineCache(storage, queryClient).startSaving();
  queryClient.setQueryData(['trigger'], true);
  await waitFor(() => expect(storage.entries.has('queries')).toBe(true));
  stopSaving();

  const restoredClient = createQueryClient();
  await createOfflineCache(storage, restoredClient).restore();
  return restoredClient;
}

const LARGE_LISTS = [0, 1, 2].map((index) => [['list', index], 'x'.repeat(150_000)]);

test('past the size limit, the oldest list is dropped', async () => {
  const queryClient = await saveAndRestore(LARGE_LISTS);

  const isRestored = LARGE_LISTS.map(([key]) => queryClient.getQueryData(key) !== undefined);

  expect(isRestored).toEqual([false, true, true]);
});

test('newer lists do not evict a booking', async () => {
  const booking = 'y'.repeat(150_000);

  const queryClient = await saveAndRestore([[['booking'], booking], ...LARGE_LISTS]);

  expect(queryClient.getQueryData(['booking'])).toBe(booking);
});

test('a long list keeps its first five pages', async () => {
  const pages = [0, 1, 2, 3, 4, 5, 6];

  const queryClient = await saveAndRestore([[['list'], { pages, pageParams: pages }]]);

  expect(queryClient.getQueryData(['list'])).toEqual({
    pages: [0, 1, 2, 3, 4],
    pageParams: [0, 1, 2, 3, 4],
  });
});
