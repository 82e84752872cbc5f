import type {
  CorridorQuery,
  CorridorVenue,
  PlannedRoute,
  RouteRequest,
} from '@restaurant-finder/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/state/services';

import { TRANSIENT_QUERY_OPTIONS } from './query-client';

export type CorridorOptions = Omit<CorridorQuery, 'polyline' | 'durationSeconds'>;

export function useRoute(request: RouteRequest | null): UseQueryResult<PlannedRoute> {
  const { api } = useServices();
  return useQuery(
    api.routes.plan.queryOptions({
      input: request ?? skipToken,
      staleTime: Infinity,
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}

/** Loads again when `refreshCount` changes. The last venues of the same route stay meanwhile. */
export function useCorridorVenues(
  request: RouteRequest | null,
  options: CorridorOptions,
  refreshCount: number,
): UseQueryResult<CorridorVenue[]> {
  const { api } = useServices();
  const route = useRoute(request).data;
  // The request identifies the route, whose thousands of points would be hashed at every render.
  const routeKey = JSON.stringify(request);
  return useQuery({
    queryKey: ['corridor', routeKey, options, refreshCount],
    queryFn: route
      ? async ({ signal }) => {
          const { polyline, durationSeconds } = route;
          const page = await api.venues.listAlongRoute.call(
            { ...options, polyline, durationSeconds },
            { signal },
          );
          return page.items;
        }
      : skipToken,
    placeholderData: (venues, query) => (query?.queryKey[1] === routeKey ? venues : undefined),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}
