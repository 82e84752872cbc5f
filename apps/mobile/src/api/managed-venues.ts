import type {
  ApiClient,
  Coordinates,
  ManagedVenue,
  ManagedVenueSummary,
  Page,
  VenueUpsert,
} from '@restaurant-finder/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import { TRANSIENT_QUERY_OPTIONS } from './query-client';
import {
  type InputOf,
  useInvalidateVenues,
  useRetryableVenueMutation,
  useVenueMutation,
  type VenueMutation,
} from './venue-mutation';

export function useManagedVenues(): UseQueryResult<Page<ManagedVenueSummary>> {
  const { api } = useServices();
  return useQuery(api.venues.listManaged.queryOptions({ enabled: useUser() !== null }));
}

/** Always refetches on mount, since an edit from an outdated copy is refused. */
export function useManagedVenue(id: string): UseQueryResult<ManagedVenue> {
  const { api } = useServices();
  return useQuery(
    api.venues.getManaged.queryOptions({
      input: { id },
      enabled: useUser() !== null,
      staleTime: 0,
    }),
  );
}

export function useUpsertVenue(): VenueMutation<VenueUpsert> {
  return useRetryableVenueMutation(useServices().api.venues.upsert.call);
}

export function useSetVenueStatus(): VenueMutation<InputOf<ApiClient['venues']['setStatus']>> {
  return useVenueMutation(useServices().api.venues.setStatus.call);
}

export function useSetSchedule(): VenueMutation<InputOf<ApiClient['venues']['setSchedule']>> {
  return useRetryableVenueMutation(useServices().api.venues.setSchedule.call);
}

export function useDeleteVenue(): UseMutationResult<unknown, Error, { id: string }> {
  return useMutation(
    useServices().api.venues.delete.mutationOptions({
      meta: { showsErrorInline: true },
      onSuccess: useInvalidateVenues(),
    }),
  );
}

export function useTownCenter(address: {
  postcode: string;
  town: string;
}): UseQueryResult<Coordinates & { town: string }> {
  return useQuery(
    useServices().api.addresses.geocode.queryOptions({
      input: address,
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}
