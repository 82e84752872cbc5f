import type {
  Booking,
  BookingCreation,
  BookingStatusUpdate,
  Page,
  SlotQuery,
  TableSlot,
} from '@restaurant-finder/domain';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';

import {
  type BookingPeriod,
  findListedBooking,
  getOwnBookingsKey,
  invalidateBookings,
  storeBooking,
} from './booking-cache';
import { isTransientFailure } from './errors';
import { CURSOR_PAGING, type PagedQuery } from './paging';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

export function useOwnBookings(period: BookingPeriod): PagedQuery<Booking> {
  const services = useServices();
  return useInfiniteQuery(
    services.api.bookings.listForCurrentUser.infiniteOptions({
      ...CURSOR_PAGING,
      queryKey: getOwnBookingsKey(services, period),
      input: (cursor: string | undefined) => ({ period, cursor }),
    }),
  );
}

/** Starts from a cached list's copy, so that the booking opens at once and offline. */
export function useBooking(id: string): UseQueryResult<Booking> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery(
    services.api.bookings.get.queryOptions({
      input: { id },
      initialData: () => findListedBooking(services, queryClient, id),
      initialDataUpdatedAt: 0,
    }),
  );
}

export function useTableSlots(slotQuery: SlotQuery | null): UseQueryResult<Page<TableSlot>> {
  const { api } = useServices();
  return useQuery(
    api.bookings.listSlots.queryOptions({
      input: slotQuery ?? skipToken,
      staleTime: 0,
      ...TRANSIENT_QUERY_OPTIONS,
    }),
  );
}

export function useCreateBooking(): UseMutationResult<Booking, Error, BookingCreation> {
  const services = useServices();
  const { api } = services;
  const queryClient = useQueryClient();
  return useMutation(
    api.bookings.create.mutationOptions({
      meta: { showsErrorInline: true },
      // A refusal may come from hours or blocked dates that have changed.
      onError(error) {
        if (!isTransientFailure(error))
          void queryClient.invalidateQueries({ queryKey: api.venues.get.key() });
      },
      onSuccess(booking) {
        storeBooking(services, queryClient, booking);
        invalidateBookings(services, queryClient);
      },
    }),
  );
}

/** `onSuccess` also runs when the change has already removed the caller from its list. */
export function useSetBookingStatus({
  onSuccess,
}: {
  onSuccess: () => void;
}): UseMutationResult<Booking, Error, BookingStatusUpdate> {
  const services = useServices();
  const { api } = services;
  const queryClient = useQueryClient();
  return useMutation(
    api.bookings.setStatus.mutationOptions({
      onSuccess(booking) {
        onSuccess();
        storeBooking(services, queryClient, booking);
      },
      // A refusal means that the other party changed the booking first.
      onSettled: () => invalidateBookings(services, queryClient),
    }),
  );
}
