import { notifyManager, type Query, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from './services';
import { useUser } from './use-session';

/** True while the server is unreachable. Actions that need it are disabled. */
export function useIsOffline(): boolean {
  return useStore(useServices().stores.connection, (state) => !state.isOnline);
}

function isAwaitingRefresh({ state }: Query): boolean {
  return state.data !== undefined && (state.fetchStatus === 'fetching' || state.status === 'error');
}

/** True while offline, or while a slow or failing server leaves displayed data unrefreshed. */
export function useIsDataOutdated(): boolean {
  const { isOnline, isServerResponsive } = useStore(useServices().stores.connection);
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  const hasUnrefreshedData = useSyncExternalStore(
    subscribe,
    () => !isServerResponsive && queryCache.findAll({ type: 'active' }).some(isAwaitingRefresh),
  );
  return !isOnline || hasUnrefreshedData;
}

/** True while a signed-in user is offline; favourites and towns are then read-only. */
export function useIsSyncBlocked(): boolean {
  const isOffline = useIsOffline();
  return useUser() !== null && isOffline;
}
