import type { Booking, GuestBookingsQuery, Page } from '@restaurant-finder/domain';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Services } from '@/state/services';

import { flattenPages } from './paging';

export type BookingPeriod = NonNullable<GuestBookingsQuery['period']>;

type BookingPages = InfiniteData<Page<Booking>>;

export function getOwnBookingsKey({ api }: Services, period: BookingPeriod): QueryKey {
  return api.bookings.listForCurrentUser.key({ type: 'infinite', input: { period } });
}

export function findListedBooking(
  { api }: Services,
  queryClient: QueryClient,
  id: string,
): Booking | undefined {
  return queryClient
    .getQueriesData<BookingPages>({ queryKey: api.bookings.key({ type: 'infinite' }) })
    .flatMap(([, pages]) => flattenPages(pages))
    .find((booking) => booking.id === id);
}

/** Writes `booking` to its own query, and replaces it in each list that holds it. */
export function storeBooking({ api }: Services, queryClient: QueryClient, booking: Booking): void {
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
