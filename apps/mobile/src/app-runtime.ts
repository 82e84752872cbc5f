import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import type { ApiClient, Locale } from '@restaurant-finder/domain';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import type { Adapters } from '@/adapters/adapters';
import type { Unsubscribe } from '@/adapters/subscription';
import { createApiClient } from '@/api/api-client';
import { createAuthClient } from '@/api/auth-client';
import { createOfflineCache } from '@/api/offline-cache';
import { createQueryClient } from '@/api/query-client';
import { createI18n, resolveLocale } from '@/i18n/i18n';
import type { AppConfig } from '@/state/app-config';
import { createLocator } from '@/state/locator';
import type { Services } from '@/state/services';
import { loadStores, NO_BADGES, NO_FAVOURITES, NO_TOWNS } from '@/state/stores';
import { startTimeUpdates } from '@/state/use-now';

export interface AppRuntime {
  services: Services;
  queryClient: QueryClient;
  i18n: I18n;
  /** Connects the stores and the query cache to the device's events. */
  start(): Unsubscribe;
}

/** Reads everything that the device has saved, so that the first frame already shows it. */
export async function loadAppRuntime(adapters: Adapters, config: AppConfig): Promise<AppRuntime> {
  const stores = await loadStores(adapters);
  const getLocale = (): Locale =>
    resolveLocale(stores.settings.getState().language, adapters.locale.getLanguageTags());
  const i18n = await createI18n(getLocale());
  const queryClient = createQueryClient(adapters, i18n);
  const offlineCache = createOfflineCache(adapters.storage, queryClient);
  await offlineCache.restore();
  const createClient = (token?: string): ApiClient =>
    createApiClient(adapters, stores, config.apiUrl, token);
  const authClient = createAuthClient(createClient, stores);
  const locator = createLocator(adapters, stores);

  function updateLanguage(): void {
    if (i18n.language !== getLocale()) void i18n.changeLanguage(getLocale());
  }

  function removePrivateData(): void {
    offlineCache.removePrivateData();
    stores.favourites.setState(NO_FAVOURITES);
    stores.towns.setState(NO_TOWNS);
    stores.badges.setState(NO_BADGES);
  }

  function start(): Unsubscribe {
    void locator.refreshPosition();
    const subscriptions = [
      offlineCache.startSaving(),
      startTimeUpdates(adapters, stores),
      stores.settings.subscribe(updateLanguage),
      stores.session.subscribe(({ session }, previous) => {
        if (previous.session && !session) removePrivateData();
      }),
      adapters.connectivity.subscribe((isOnline) => {
        onlineManager.setOnline(isOnline);
        stores.connection.setState({ isOnline, isServerResponsive: true });
        if (isOnline) void authClient.revokePendingTokens();
      }),
      adapters.appState.subscribe((isForeground) => {
        focusManager.setFocused(isForeground);
        if (!isForeground) return;
        updateLanguage();
        void locator.refreshPosition();
        void authClient.revokePendingTokens();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  const api = createTanstackQueryUtils(createClient());
  return { services: { config, stores, api, authClient, locator }, queryClient, i18n, start };
}
