import type { Page, RecurringSpecial, RecurringSpecialInput } from '@restaurant-finder/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import { useIdempotencyKey } from './idempotency-key';
import { refetchIfStale, useInvalidateVenues } from './venue-mutation';

export function useRecurringSpecials(venueId: string): UseQueryResult<Page<RecurringSpecial>> {
  return useQuery(
    useServices().api.recurringSpecials.list.queryOptions({
      input: { venueId },
      enabled: useUser() !== null,
      staleTime: 0,
    }),
  );
}

function useInvalidateRecurringSpecials(): () => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return () => {
    invalidateVenues();
    void queryClient.invalidateQueries({ queryKey: api.recurringSpecials.key() });
  };
}

/** Updates `savedSpecial`, or creates a recurring special without it. */
export function useSaveRecurringSpecial(
  venueId: string,
  savedSpecial?: RecurringSpecial,
): UseMutationResult<RecurringSpecial, Error, RecurringSpecialInput> {
  const { create, update, list } = useServices().api.recurringSpecials;
  const queryClient = useQueryClient();
  const idempotencyKey = useIdempotencyKey();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (input: RecurringSpecialInput) =>
      savedSpecial
        ? update.call({ ...input, id: savedSpecial.id, version: savedSpecial.version })
        : create.call({ ...input, venueId, idempotencyKey }),
    onSuccess: useInvalidateRecurringSpecials(),
    onError: (error) => refetchIfStale(queryClient, error, list.key()),
  });
}

export function useDeleteRecurringSpecial(): UseMutationResult<unknown, Error, { id: string }> {
  const { api } = useServices();
  return useMutation(
    api.recurringSpecials.delete.mutationOptions({
      meta: { showsErrorInline: true },
      onSettled: useInvalidateRecurringSpecials(),
    }),
  );
}
