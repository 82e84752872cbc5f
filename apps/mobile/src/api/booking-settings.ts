import type { BookingSettings } from '@restaurant-finder/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/state/services';
import { useInvalidateVenues } from './management';

export function useBookingSettings(venueId: string): UseQueryResult<BookingSettings> {
  return useQuery(
    useServices().api.bookingSettings.get.queryOptions({ input: { venueId }, staleTime: 0 }),
  );
}

export function useSetDateBlocked(): UseMutationResult<
  BookingSettings,
  Error,
  { venueId: string; date: string; isBlocked: boolean }
> {
  const { get, setDateBlocked } = useServices().api.bookingSettings;
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return useMutation(
    setDateBlocked.mutationOptions({
      onSuccess(settings, { venueId }) {
        queryClient.setQueryData(get.queryKey({ input: { venueId } }), settings);
        invalidateVenues();
      },
    }),
  );
}
