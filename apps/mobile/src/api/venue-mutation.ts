import type { ManagedVenue } from '@restaurant-finder/domain';
import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';

import { getFailureCode } from './errors';
import { useIdempotencyKey } from './idempotency-key';

export type InputOf<Operation extends (input: never) => unknown> = Parameters<Operation>[0];

/** A mutation that responds with the whole venue, including its next version. */
export type VenueMutation<Input> = UseMutationResult<ManagedVenue, Error, Input>;

/** Returns a function that refetches everything that can show the content of a venue. */
export function useInvalidateVenues(): () => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return () => {
    for (const operations of [api.venues, api.specials, api.events, api.favourites, api.bookings]) {
      void queryClient.invalidateQueries({ queryKey: operations.key() });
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

export function useVenueMutation<Input>(
  callOperation: (input: Input) => Promise<ManagedVenue>,
): VenueMutation<Input> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (input: Input) => callOperation(input),
    // Edits are sent in sequence, so that the last one wins.
    scope: { id: 'venueEdit' },
    onSuccess(venue) {
      queryClient.setQueryData(api.venues.getManaged.queryKey({ input: { id: venue.id } }), venue);
      invalidateVenues();
    },
    onError: (error) => refetchIfStale(queryClient, error, api.venues.getManaged.key()),
  });
}

/**
 * Sends one idempotency key with all edits of a form. The server therefore accepts a retry whose
 * `version` was outdated by the form's own previous edit.
 */
export function useRetryableVenueMutation<Input extends { idempotencyKey?: string }>(
  callOperation: (input: Input) => Promise<ManagedVenue>,
): VenueMutation<Input> {
  const idempotencyKey = useIdempotencyKey();
  return useVenueMutation((input: Input) => callOperation({ ...input, idempotencyKey }));
}
