import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';

const PUSH_REGISTRATION_KEY = ['pushRegistration'];

/** Returns a function that shows the system's notification prompt, unless it was answered before. */
export function useRequestPushPermission(): () => Promise<void> {
  const { push } = useAdapters();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    if ((await push.getPermission()).status !== 'undetermined') return;
    await push.requestPermission(t('notifications.channelName'));
    // Unlike an invalidation, a reset also restarts a first run that read the old permission.
    await queryClient.resetQueries({ queryKey: PUSH_REGISTRATION_KEY });
  }, [push, queryClient, t]);
}

/**
 * Registers the device's push token, unless it is the session's `registeredToken`, which is
 * undefined until known. As a query it runs again on return to the foreground, which picks up a
 * permission granted in Settings and retries a failure.
 */
export function usePushRegistration(registeredToken: string | null | undefined): void {
  const { api } = useServices();
  const { push } = useAdapters();
  const user = useUser();
  const requestPermission = useRequestPushPermission();
  const isOperator = user?.role === 'operator';

  useQuery({
    queryKey: [...PUSH_REGISTRATION_KEY, user?.id, registeredToken],
    enabled: registeredToken !== undefined,
    staleTime: 0,
    meta: { isTransient: true, isSilent: true },
    async queryFn() {
      const isGranted = (await push.getPermission()).status === 'granted';
      const registration = isGranted ? await push.getRegistration() : null;
      if (registration && registration.token !== registeredToken) {
        await api.notifications.registerPushToken.call(registration);
      }
      return null;
    },
  });

  useEffect(() => {
    if (isOperator) void requestPermission();
  }, [isOperator, requestPermission]);
}

/** True if the user has refused notifications, so that only Settings can turn them on. */
export function useIsPushDenied(): boolean {
  const { push } = useAdapters();
  const { data } = useQuery({
    queryKey: [...PUSH_REGISTRATION_KEY, 'permission'],
    queryFn: () => push.getPermission(),
    staleTime: 0,
    meta: { isTransient: true, isSilent: true },
  });
  return data?.status === 'denied';
}
