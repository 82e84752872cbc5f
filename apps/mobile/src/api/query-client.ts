import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import type { Adapters } from '@/adapters/adapters';

import { getFailureCode, isTransientFailure } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result out of the offline cache. */
      isTransient?: boolean;
      /** A failure gets no toast, because the user did not ask for the call. */
      isSilent?: boolean;
      /** The result is the same for every user, so it survives a sign-out. */
      isPublic?: boolean;
      /** Survives a sign-out if the venue is published, so that its open form is not reset. */
      isVenueDetail?: boolean;
      /** The key omits the guest's position, so a new position invalidates the query. */
      dependsOnPosition?: boolean;
    };
    mutationMeta: {
      /** The screen shows the server's refusal, so only a failed call gets a toast. */
      showsErrorInline?: boolean;
    };
  }
}

const STALE_TIME_MS = 60_000;
const RETRY_DELAY_MS = 500;
const QUERY_TOAST_INTERVAL_MS = 5000;

/** Options for a query whose key changes with typing or panning, and that is useless offline. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 2 * STALE_TIME_MS, meta: { isTransient: true } };

export function createQueryClient({ toast, clock }: Adapters, i18n: I18n): QueryClient {
  let lastQueryToastTime = -Infinity;

  function showErrorToast(error: unknown): void {
    const code = getFailureCode(error);
    const key =
      code === 'INTERNAL_SERVER_ERROR' ? 'common.error.title' : (`errors.${code}` as const);
    toast.show(i18n.t(key), 'error');
  }

  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The offline cache saves only the queries that are still in memory.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientFailure(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // By default an offline mutation is paused, and would be sent later without the user.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.meta?.isSilent) return;
        // An outage fails all queries of a screen at once, and gets one toast.
        const time = clock.now().getTime();
        if (!isTransientFailure(error) || time - lastQueryToastTime < QUERY_TOAST_INTERVAL_MS)
          return;
        lastQueryToastTime = time;
        showErrorToast(error);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (isTransientFailure(error) || !mutation.meta?.showsErrorInline) showErrorToast(error);
      },
    }),
  });
}
