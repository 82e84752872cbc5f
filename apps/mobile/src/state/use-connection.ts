import { useStore } from 'zustand';
import { useServices } from './services';
import { useUser } from './use-session';

/** True while the server is unreachable. Actions that need it are disabled. */
export function useIsOffline(): boolean {
  return useStore(useServices().stores.connection, (state) => !state.isOnline);
}

/** True while cached data cannot be refreshed, because the server is unreachable or slow. */
export function useIsDataOutdated(): boolean {
  return useStore(
    useServices().stores.connection,
    (state) => !state.isOnline || !state.isServerResponsive,
  );
}

/** True while a signed-in user is offline; favourites and towns are then read-only. */
export function useIsSyncBlocked(): boolean {
  const isOffline = useIsOffline();
  return useUser() !== null && isOffline;
}
