import type {
  Booking,
  BookingCreation,
  BookingStatusUpdate,
  InboxQuery,
  InboxSummary,
  Page,
  SlotQuery,
  TableSlot,
} from '@restaurant-finder/domain';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';
import { isTransientFailure } from './errors';
import { CURSOR_PAGING, flattenPages, type PagedQuery } from './paging';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

type BookingPages = InfiniteData<Page<Booking>>;

export function useOwnBookings(period: 'upcoming' | 'past'): PagedQuery<Booking> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.bookings.listForCurrentUser.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: string | undefined) => ({ period, cursor }),
      enabled: useUser() !== null,
    }),
  );
}

export function useInbox(inboxQuery: InboxQuery): PagedQuery<Booking> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.bookings.listInbox.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: string | undefined) => ({ ...inboxQuery, cursor }),
    }),
  );
}

/** True for a user who may own published venues. */
export function useHasInbox(): boolean {
  const role = useUser()?.role;
  return role === 'operator' || role === 'moderator';
}

export function useInboxSummary(): UseQueryResult<InboxSummary> {
  const { api } = useServices();
  return useQuery(api.bookings.getInboxSummary.queryOptions({ enabled: useHasInbox() }));
}

/** Starts from a cached list's copy, so that the booking opens at once and offline. */
export function useBooking(id: string): UseQueryResult<Booking> {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function findListedBooking(): Booking | undefined {
    return queryClient
      .getQueriesData<BookingPages>({ queryKey: api.bookings.key({ type: 'infinite' }) })
      .flatMap(([, pages]) => flattenPages(pages))
      .find((booking) => booking.id === id);
  }

  return useQuery(
    api.bookings.get.queryOptions({
      input: { id },
      initialData: findListedBooking,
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
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation(
    api.bookings.create.mutationOptions({
      meta: { showsErrorInline: true },
      // A refusal may come from hours or stopped dates that have changed.
      onError(error) {
        if (!isTransientFailure(error))
          void queryClient.invalidateQueries({ queryKey: api.venues.get.key() });
      },
      onSuccess(booking) {
        queryClient.setQueryData(api.bookings.get.queryKey({ input: { id: booking.id } }), booking);
        void queryClient.invalidateQueries({ queryKey: api.bookings.key() });
        // The first request stores its contact data in the profile.
        void queryClient.invalidateQueries({ queryKey: api.account.key() });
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
  const { api } = useServices();
  const queryClient = useQueryClient();

  function storeBooking(booking: Booking): void {
    queryClient.setQueryData(api.bookings.get.queryKey({ input: { id: booking.id } }), booking);
    queryClient.setQueriesData<BookingPages>(
      { queryKey: api.bookings.key({ type: 'infinite' }) },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.map((item) => (item.id === booking.id ? booking : item)),
          })),
        },
    );
  }

  return useMutation(
    api.bookings.setStatus.mutationOptions({
      onSuccess(booking) {
        onSuccess();
        storeBooking(booking);
      },
      // A refusal means that the other party changed the booking first.
      onSettled: () => void queryClient.invalidateQueries({ queryKey: api.bookings.key() }),
    }),
  );
}
