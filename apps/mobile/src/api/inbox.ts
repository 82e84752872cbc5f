import type { Booking, InboxQuery, InboxSummary } from '@restaurant-finder/domain';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

import { CURSOR_PAGING, type PagedQuery } from './paging';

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
