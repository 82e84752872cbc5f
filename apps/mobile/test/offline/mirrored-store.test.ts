import { MutationObserver, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { prepareStoreRefresh } from '@/api/mirrored-store';

const MUTATION_KEY = ['list'];

function createList() {
  return { store: createStore(() => ({ items: ['stored'] })), queryClient: new QueryClient() };
}

test("stores the server's copy", () => {
  const { store, queryClient } = createList();

  prepareStoreRefresh(store, queryClient, MUTATION_KEY)({ items: ['server'] });

  expect(store.getState().items).toEqual(['server']);
});

test('keeps a change that was made during the request', () => {
  const { store, queryClient } = createList();
  const refreshStore = prepareStoreRefresh(store, queryClient, MUTATION_KEY);
  store.setState({ items: ['changed'] });

  refreshStore({ items: ['server'] });

  expect(store.getState().items).toEqual(['changed']);
});

test('keeps a change that was being sent when the request started', async () => {
  const { store, queryClient } = createList();
  const options = { mutationKey: MUTATION_KEY, mutationFn: async () => null };
  const pendingChange = new MutationObserver(queryClient, options).mutate();
  const refreshStore = prepareStoreRefresh(store, queryClient, MUTATION_KEY);
  await pendingChange;

  refreshStore({ items: ['server'] });

  expect(store.getState().items).toEqual(['stored']);
});
