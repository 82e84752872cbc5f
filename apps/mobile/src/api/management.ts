import type {
  ApiClient,
  ContentId,
  Coordinates,
  EventUpsert,
  ManagedVenue,
  ManagedVenueSummary,
  MenuImportPreview,
  Page,
  SpecialUpsert,
  UpsertTarget,
  VenueUpsert,
} from '@restaurant-finder/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/state/services';
import { getFailureCode } from './errors';
import { useIdempotencyKey } from './idempotency-key';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

type InputOf<Operation extends (input: never) => unknown> = Parameters<Operation>[0];

/** A mutation that responds with the whole venue, including its next version. */
export type VenueMutation<Input> = UseMutationResult<ManagedVenue, Error, Input>;

export function useManagedVenues(): UseQueryResult<Page<ManagedVenueSummary>> {
  return useQuery(useServices().api.venues.listManaged.queryOptions());
}

/** Always refetches on mount, since an edit from an outdated copy is refused. */
export function useManagedVenue(id: string): UseQueryResult<ManagedVenue> {
  return useQuery(
    useServices().api.venues.getManaged.queryOptions({ input: { id }, staleTime: 0 }),
  );
}

/** Returns a function that refetches everything that can show the content of a venue. */
export function useInvalidateVenues(): () => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return () => {
    for (const queryKey of [
      api.venues.key(),
      api.specials.key(),
      api.events.key(),
      api.favourites.key(),
      api.bookings.key(),
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}

/** A mutation that returns this stays pending until the editor can load the latest version. */
export async function refetchIfStale(
  queryClient: QueryClient,
  error: Error,
  queryKey: QueryKey,
): Promise<void> {
  if (getFailureCode(error) === 'STALE_VERSION') await queryClient.invalidateQueries({ queryKey });
}

function useVenueMutation<Input>(
  callOperation: (input: Input) => Promise<ManagedVenue>,
): VenueMutation<Input> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (input: Input) => callOperation(input),
    onSuccess(venue) {
      queryClient.setQueryData(api.venues.getManaged.queryKey({ input: { id: venue.id } }), venue);
      invalidateVenues();
    },
    onError: (error) => refetchIfStale(queryClient, error, api.venues.getManaged.key()),
  });
}

function useUpsertMutation<Input extends UpsertTarget>(
  callOperation: (input: Input) => Promise<ManagedVenue>,
): VenueMutation<Input> {
  const idempotencyKey = useIdempotencyKey();
  return useVenueMutation((input: Input) => callOperation({ ...input, idempotencyKey }));
}

export function useUpsertVenue(): VenueMutation<VenueUpsert> {
  return useUpsertMutation(useServices().api.venues.upsert.call);
}

export function useSetVenueStatus(): VenueMutation<InputOf<ApiClient['venues']['setStatus']>> {
  return useVenueMutation(useServices().api.venues.setStatus.call);
}

export function useSetSchedule(): VenueMutation<InputOf<ApiClient['venues']['setSchedule']>> {
  return useVenueMutation(useServices().api.venues.setSchedule.call);
}

export function useSetBookingTypes(): VenueMutation<
  InputOf<ApiClient['venues']['setBookingTypes']>
> {
  return useVenueMutation(useServices().api.venues.setBookingTypes.call);
}

export function useSetInstantConfirmation(): VenueMutation<
  InputOf<ApiClient['bookingSettings']['setInstantConfirmation']>
> {
  return useVenueMutation(useServices().api.bookingSettings.setInstantConfirmation.call);
}

export function useReorderPhotos(): VenueMutation<InputOf<ApiClient['photos']['reorder']>> {
  return useVenueMutation(useServices().api.photos.reorder.call);
}

export function useDeletePhoto(): VenueMutation<ContentId> {
  return useVenueMutation(useServices().api.photos.delete.call);
}

export function useReplaceOffers(): VenueMutation<InputOf<ApiClient['offers']['replace']>> {
  return useVenueMutation(useServices().api.offers.replace.call);
}

export function useReplaceMenu(): VenueMutation<InputOf<ApiClient['menus']['replace']>> {
  return useVenueMutation(useServices().api.menus.replace.call);
}

export function useUpsertSpecial(): VenueMutation<SpecialUpsert> {
  return useUpsertMutation(useServices().api.managedSpecials.upsert.call);
}

export function useDeleteSpecial(): VenueMutation<ContentId> {
  return useVenueMutation(useServices().api.managedSpecials.delete.call);
}

export function useUpsertEvent(): VenueMutation<EventUpsert> {
  return useUpsertMutation(useServices().api.managedEvents.upsert.call);
}

export function useDeleteEvent(): VenueMutation<ContentId> {
  return useVenueMutation(useServices().api.managedEvents.delete.call);
}

export function useDeleteVenue(): UseMutationResult<unknown, Error, { id: string }> {
  return useMutation(
    useServices().api.venues.delete.mutationOptions({ onSuccess: useInvalidateVenues() }),
  );
}

export type MenuImportMutation = UseMutationResult<
  MenuImportPreview,
  Error,
  InputOf<ApiClient['menus']['import']>
>;

export function useMenuImport(): MenuImportMutation {
  return useMutation(
    useServices().api.menus.import.mutationOptions({ meta: { showsErrorInline: true } }),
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
