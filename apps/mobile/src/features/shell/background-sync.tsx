import { type Query, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAdapters } from '@/adapters/context';
import { useAccountSync } from '@/api/account-sync';
import { useLiveUpdates } from '@/api/live-updates';
import { usePushRegistration } from '@/api/push-registration';
import { useSetting } from '@/state/use-settings';

function useRefetchOnMove(): void {
  const queryClient = useQueryClient();
  const [position] = useSetting('lastPosition');
  const previousPositionRef = useRef(position);

  useEffect(() => {
    const hasMoved =
      previousPositionRef.current !== null && previousPositionRef.current !== position;
    previousPositionRef.current = position;
    if (!hasMoved) return;
    const filters = {
      predicate: (query: Query): boolean => query.meta?.dependsOnPosition === true,
    };
    // Invalidation alone would reuse a first request that is still running for the old position.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [position, queryClient]);
}

function useNavigateOnPushTap(): void {
  const { push } = useAdapters();
  useEffect(
    () =>
      push.subscribeToTaps(({ bookingId }) => {
        router.push(
          typeof bookingId === 'string'
            ? { pathname: '/bookings/[id]', params: { id: bookingId } }
            : '/notifications',
        );
      }),
    [push],
  );
}

/** Runs what no screen owns. As a component of its own, its updates re-render no screen. */
export function BackgroundSync(): null {
  const { hasSettled } = useLiveUpdates();
  // A sync that starts after the socket is ready can miss no change, so one request suffices.
  const overview = useAccountSync({ isEnabled: hasSettled });
  usePushRegistration(overview?.pushToken);
  useRefetchOnMove();
  useNavigateOnPushTap();
  return null;
}
