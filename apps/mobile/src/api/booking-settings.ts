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

type SettingsMutation<Input> = UseMutationResult<
  BookingSettings,
  Error,
  Input & { venueId: string }
>;

export function useBookingSettings(venueId: string): UseQueryResult<BookingSettings> {
  return useQuery(
    useServices().api.bookingSettings.get.queryOptions({ input: { venueId }, staleTime: 0 }),
  );
}

function useStoreSettings(): (settings: BookingSettings, input: { venueId: string }) => void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return (settings, { venueId }) => {
    queryClient.setQueryData(api.bookingSettings.get.queryKey({ input: { venueId } }), settings);
    invalidateVenues();
  };
}

export function useSetInstantConfirmation(): SettingsMutation<
  Pick<BookingSettings, 'instantConfirmation'>
> {
  const { api } = useServices();
  return useMutation(
    api.bookingSettings.setInstantConfirmation.mutationOptions({
      meta: { showsErrorInline: true },
      onSuccess: useStoreSettings(),
    }),
  );
}

export function useSetDateBlocked(): SettingsMutation<{ date: string; isBlocked: boolean }> {
  const { api } = useServices();
  return useMutation(
    api.bookingSettings.setDateBlocked.mutationOptions({ onSuccess: useStoreSettings() }),
  );
}
