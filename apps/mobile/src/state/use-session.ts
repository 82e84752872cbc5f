import type { User } from '@restaurant-finder/domain';
import { useStore } from 'zustand';

import { useServices } from './services';

/** The signed-in user, or null. */
export function useUser(): User | null {
  return useStore(useServices().stores.session, (state) => state.session?.user ?? null);
}

export function useSessionToken(): string | null {
  return useStore(useServices().stores.session, (state) => state.session?.token ?? null);
}

export function useHasSessionExpired(): boolean {
  return useStore(useServices().stores.session, (state) => state.hasExpired);
}

/** False from a sign-in until the account's list has arrived; an empty store then means nothing. */
export function useIsListLoaded(name: 'favourites' | 'towns'): boolean {
  const user = useUser();
  return useStore(useServices().stores[name], ({ ownerId }) => !user || ownerId === user.id);
}
