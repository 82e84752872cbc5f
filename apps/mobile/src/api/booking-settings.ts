import type { ApiClient, BookingSettings } from '@restaurant-finder/domain';
import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import {
  type InputOf,
  useInvalidateVenues,
  useRetryableVenueMutation,
  type VenueMutation,
} from './venue-mutation';

type DateBlock = InputOf<ApiClient['bookingSettings']['setDateBlocked']>;

export function useBookingSettings(venueId: string): UseQueryResult<BookingSettings> {
  return useQuery(
    useServices().api.bookingSettings.get.queryOptions({
      input: { venueId },
      enabled: useUser() !== null,
      staleTime: 0,
    }),
  );
}

export function useSetBookingTypes(): VenueMutation<
  InputOf<ApiClient['venues']['setBookingTypes']>
> {
  return useRetryableVenueMutation(useServices().api.venues.setBookingTypes.call);
}

export function useSetInstantConfirmation(): VenueMutation<
  InputOf<ApiClient['bookingSettings']['setInstantConfirmation']>
> {
  return useRetryableVenueMutation(useServices().api.bookingSettings.setInstantConfirmation.call);
}

export function useSetDateBlocked(): UseMutationResult<BookingSettings, Error, DateBlock> {
  const { get, setDateBlocked } = useServices().api.bookingSettings;
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return useMutation(
    setDateBlocked.mutationOptions({
      // Each response holds all blocked dates, so the responses must arrive in sequence.
      scope: { id: 'dateBlock' },
      onSuccess(settings, { venueId }) {
        queryClient.setQueryData(get.queryKey({ input: { venueId } }), settings);
        invalidateVenues();
      },
    }),
  );
}

/** Returns the changes of blocked dates that await their response, oldest first. */
export function usePendingDateBlocks(): DateBlock[] {
  return useMutationState({
    filters: {
      mutationKey: useServices().api.bookingSettings.setDateBlocked.mutationKey(),
      status: 'pending',
    },
    select: (mutation) => mutation.state.variables as DateBlock,
  });
}
