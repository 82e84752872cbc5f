import type { ApiClient, Locale } from '@restaurant-finder/domain';
import type { Stores } from '@/state/stores';
import { getFailureCode } from './errors';

export interface AuthClient {
  requestCode(email: string, locale: Locale): Promise<void>;
  verifyCode(email: string, code: string, locale: Locale): Promise<void>;
  /** Needs the server, which would otherwise keep sending push messages to this device. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAuthClient(client: ApiClient, stores: Stores): AuthClient {
  function endSession(): void {
    stores.session.setState({ session: null, hasExpired: false });
    stores.settings.setState({ recentSearches: [] });
  }

  return {
    async requestCode(email, locale) {
      await client.auth.requestCode({ email, locale });
    },
    async verifyCode(email, code, locale) {
      const session = await client.auth.verifyCode({ email, code, locale });
      stores.session.setState({ session, hasExpired: false });
    },
    async signOut() {
      await client.auth.signOut().catch((error: unknown) => {
        if (getFailureCode(error) !== 'UNAUTHORIZED') throw error;
      });
      endSession();
    },
    async deleteAccount() {
      await client.account.delete();
      endSession();
    },
  };
}
