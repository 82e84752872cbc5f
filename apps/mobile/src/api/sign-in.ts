import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocale } from '@/i18n/use-locale';
import { useServices } from '@/state/services';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { authClient } = useServices();
  const locale = useLocale();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (email) => authClient.requestCode(email, locale),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { authClient } = useServices();
  const locale = useLocale();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (code) => authClient.verifyCode(email, code, locale),
  });
}
