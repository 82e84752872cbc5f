import type { ApiClient, Locale } from '@restaurant-finder/domain';

import type { Stores } from '@/state/stores';

import { getFailureCode } from './errors';

export interface AuthClient {
  requestCode(email: string, locale: Locale): Promise<void>;
  verifyCode(email: string, code: string, locale: Locale): Promise<void>;
  /** Clears the device at once, and ends the server's session as soon as it is reachable. */
  signOut(): void;
  /** Ends the sessions that were signed out on the device only. A failure leaves them pending. */
  revokePendingTokens(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** `createClient` returns a client for the given token, or else for the current session. */
export function createAuthClient(
  createClient: (token?: string) => ApiClient,
  stores: Stores,
): AuthClient {
  const client = createClient();

  function endSession(): void {
    stores.session.setState({ session: null, hasExpired: false });
    stores.settings.setState({ recentSearches: [] });
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await createClient(token).auth.signOut();
    } catch (error) {
      if (getFailureCode(error) !== 'UNAUTHORIZED') return;
    }
    stores.session.setState(({ tokensToRevoke }) => ({
      tokensToRevoke: tokensToRevoke.filter((pendingToken) => pendingToken !== token),
    }));
  }

  async function revokePendingTokens(): Promise<void> {
    await Promise.all(stores.session.getState().tokensToRevoke.map(revokeToken));
  }

  return {
    async requestCode(email, locale) {
      await client.auth.requestCode({ email, locale });
    },
    async verifyCode(email, code, locale) {
      const session = await client.auth.verifyCode({ email, code, locale });
      stores.session.setState({ session, hasExpired: false });
    },
    signOut() {
      const { session, tokensToRevoke } = stores.session.getState();
      if (session) stores.session.setState({ tokensToRevoke: [...tokensToRevoke, session.token] });
      endSession();
      void revokePendingTokens();
    },
    revokePendingTokens,
    async deleteAccount() {
      await client.account.delete();
      endSession();
    },
  };
}
