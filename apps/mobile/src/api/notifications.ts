import type { NotificationPage, NotificationSelection } from '@restaurant-finder/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/state/services';
import { useBadgeCount } from '@/state/use-badge-count';
import { useIsOffline } from '@/state/use-connection';
import { useUser } from '@/state/use-session';

import { CURSOR_PAGING, flattenPages } from './paging';

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.notifications.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: string | undefined) => ({ cursor }),
      enabled: useUser() !== null,
    }),
  );
}

export function useUnreadCount(): number {
  return useBadgeCount('unreadCount');
}

export function useMarkNotificationsRead(): UseMutationResult<
  { unreadCount: number },
  Error,
  NotificationSelection
> {
  const { api, stores } = useServices();
  const queryClient = useQueryClient();
  return useMutation(
    api.notifications.markRead.mutationOptions({
      onSuccess({ unreadCount }) {
        stores.badges.setState({ unreadCount });
        return queryClient.invalidateQueries({ queryKey: api.notifications.key() });
      },
    }),
  );
}

/** Marks the notifications of a booking as read while its screen shows it. */
export function useMarkBookingNotificationsRead(bookingId: string): void {
  const { mutate: markRead } = useMarkNotificationsRead();
  const isOffline = useIsOffline();
  const unreadId = flattenPages(useNotifications().data).find(
    (item) => item.bookingId === bookingId && !item.isRead,
  )?.id;
  useEffect(() => {
    if (unreadId && !isOffline) markRead({ bookingId });
  }, [bookingId, isOffline, markRead, unreadId]);
}
