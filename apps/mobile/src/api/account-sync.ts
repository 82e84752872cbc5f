import type { AccountOverview, Locale } from '@restaurant-finder/domain';
import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocale } from '@/i18n/use-locale';
import { type Services, useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import { storeUpcomingBookings } from './booking-cache';
import { prepareFavouritesRefresh } from './favourites';
import { getRepeatDelay, type RefreshResult } from './mirrored-store';
import { storeUser } from './session';
import { prepareTownsRefresh } from './towns';

type SyncResult = AccountOverview & RefreshResult;

async function syncAccount(
  services: Services,
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
): Promise<SyncResult> {
  const { api, stores } = services;
  const [storeFavourites, storeTowns] = await Promise.all([
    prepareFavouritesRefresh(services, queryClient, userId),
    prepareTownsRefresh(services, queryClient, userId),
  ]);
  const overview = await api.account.getOverview.call(undefined, { signal });
  // A sign-out cancels the query, and a response that is already being read must not be stored.
  if (signal.aborted) return { ...overview, isStored: false };

  const { user, unreadCount, openRequestCount } = overview;
  storeUser(stores, user);
  stores.badges.setState({ unreadCount, openRequestCount });
  storeUpcomingBookings(services, queryClient, overview.upcomingBookings);
  const results = [storeFavourites(overview.favourites), storeTowns(overview.preferredTowns)];
  return { ...overview, isStored: results.every(({ isStored }) => isStored) };
}

/** The server writes notifications and mail in the locale of the account. */
async function sendLocale(
  { api, stores }: Services,
  queryClient: QueryClient,
  locale: Locale,
): Promise<void> {
  storeUser(stores, await api.account.update.call({ locale }));
  void queryClient.invalidateQueries({ queryKey: api.notifications.key() });
}

/** Refreshes, with one request, all that the device keeps of the signed-in account. */
export function useAccountSync({ isEnabled }: { isEnabled: boolean }): AccountOverview | undefined {
  const services = useServices();
  const queryClient = useQueryClient();
  const locale = useLocale();
  const userId = useUser()?.id;
  return useQuery<SyncResult>({
    queryKey: [...services.api.account.getOverview.key(), userId, locale],
    enabled: isEnabled,
    gcTime: 0,
    refetchInterval: getRepeatDelay,
    meta: { isTransient: true, isSilent: true },
    queryFn: userId
      ? async ({ signal }) => {
          const overview = await syncAccount(services, queryClient, userId, signal);
          if (overview.user.locale !== locale) await sendLocale(services, queryClient, locale);
          return overview;
        }
      : skipToken,
  }).data;
}
