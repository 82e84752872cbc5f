import {
  type MutationKey,
  type QueryClient,
  type QueryState,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

const REPEAT_DELAY_MS = 1000;

export interface RefreshResult {
  /** False if a change on the device overlapped the request, so the response may lack it. */
  isStored: boolean;
}

/** Call it before requesting the server's copy of `store`. The returned function stores that copy. */
export function prepareStoreRefresh<State>(
  store: StoreApi<State>,
  queryClient: QueryClient,
  mutationKey: MutationKey,
): (serverState: State) => RefreshResult {
  const deviceState = store.getState();
  const isSendingChange = queryClient.isMutating({ mutationKey }) > 0;
  return (serverState) => {
    if (isSendingChange || store.getState() !== deviceState) return { isStored: false };
    store.setState(replaceEqualDeep(deviceState, serverState));
    return { isStored: true };
  };
}

/** A query's `refetchInterval` that repeats a refresh until its result is stored. */
export function getRepeatDelay({ state }: { state: QueryState<RefreshResult> }): number | false {
  return state.status === 'success' && state.data?.isStored === false && REPEAT_DELAY_MS;
}
