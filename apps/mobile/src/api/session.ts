import type { User } from '@restaurant-finder/domain';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Stores } from '@/state/stores';

/** Ends the session of `token`. A late response for an earlier session changes nothing. */
export function expireSession(stores: Stores, token: string): void {
  if (stores.session.getState().session?.token === token) {
    stores.session.setState({ session: null, hasExpired: true });
  }
}

export function storeUser(stores: Stores, user: User): void {
  const { session } = stores.session.getState();
  if (session?.user.id !== user.id) return;
  // An unchanged user keeps its identity, so that no screen re-renders.
  stores.session.setState({ session: replaceEqualDeep(session, { ...session, user }) });
}
