import { replaceEqualDeep, type MutationKey, type QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

/**
 * Call it before requesting the server's copy of `store`. The returned function stores that copy,
 * unless a change on the device overlapped the request, since the copy may then lack the change.
 */
export function prepareStoreRefresh<State>(
  store: StoreApi<State>,
  queryClient: QueryClient,
  mutationKey: MutationKey,
): (serverState: State) => void {
  const deviceState = store.getState();
  const isSendingChange = queryClient.isMutating({ mutationKey }) > 0;
  return (serverState) => {
    if (isSendingChange || store.getState() !== deviceState) return;
    store.setState(replaceEqualDeep(deviceState, serverState));
  };
}
