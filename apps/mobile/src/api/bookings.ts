import type {
  Booking,
  BookingCreation,
  BookingStatusUpdate,
  GuestBookingsQuery,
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
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices, type Services } from '@/state/services';
import { useUser } from '@/state/use-session';
import { isTransientFailure } from './errors';
import { CURSOR_PAGING, flattenPages, type PagedQuery } from './paging';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

type BookingPages = InfiniteData<Page<Booking>>;

export type BookingPeriod = NonNullable<GuestBookingsQuery['period']>;

function getOwnBookingsKey({ api }: Services, period: BookingPeriod): QueryKey {
  return api.bookings.listForCurrentUser.key({ type: 'infinite', input: { period } });
}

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

/** Fills the offline cache. A list that a screen shows loads itself, and keeps its later pages. */
export function storeUpcomingBookings(
  services: Services,
  queryClient: QueryClient,
  firstPage: Page<Booking>,
): void {
  const queryKey = getOwnBookingsKey(services, 'upcoming');
  if (queryClient.getQueryCache().find({ queryKey, type: 'active' })) return;
  queryClient.setQueryData<BookingPages>(queryKey, { pages: [firstPage], pageParams: [undefined] });
}

/** Marks as stale all that a new or changed booking affects: lists, badges and the profile. */
export function invalidateBookings({ api }: Services, queryClient: QueryClient): void {
  for (const queryKey of [api.bookings.key(), api.notifications.key(), api.account.key()]) {
    // Invalidation alone would reuse a first request that started before the change.
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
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
        queryClient.setQueryData(api.bookings.get.queryKey({ input: { id: booking.id } }), booking);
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
      onSettled: () => invalidateBookings(services, queryClient),
    }),
  );
}
