import type { LegalLinks, ProfileUpdate, User } from '@restaurant-finder/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAdapters } from '@/adapters/context';
import { useLocale } from '@/i18n/use-locale';
import { useServices } from '@/state/services';
import { useUser } from '@/state/use-session';
import { storeUser } from './session';

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdate> {
  const { api, stores } = useServices();
  return useMutation(
    api.account.update.mutationOptions({ onSuccess: (user) => storeUser(stores, user) }),
  );
}

/** Keeps the stored user current, and the server's copy in the app's language. */
export function useAccountSync(): void {
  const { api, stores } = useServices();
  const queryClient = useQueryClient();
  const locale = useLocale();
  const user = useUser();

  useQuery({
    queryKey: [...api.account.get.key(), user?.id, locale],
    enabled: user !== null,
    gcTime: 0,
    meta: { isTransient: true },
    async queryFn({ signal }) {
      let currentUser = await api.account.get.call(undefined, { signal });
      if (currentUser.locale !== locale) {
        currentUser = await api.account.update.call({ locale }, { signal });
        // The server words notifications in the user's language.
        void queryClient.invalidateQueries({ queryKey: api.notifications.key() });
      }
      storeUser(stores, currentUser);
      return null;
    },
  });
}

export function useSendFeedback(): UseMutationResult<unknown, Error, string> {
  const { api, config } = useServices();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (text) => api.feedback.create.call({ text, appVersion: config.appVersion }),
  });
}

export function useLegalLinks(): UseQueryResult<LegalLinks> {
  return useQuery(useServices().api.legal.getLinks.queryOptions({ meta: { isPublic: true } }));
}

/** Fetches all of the user's data, and offers it as a JSON file in the share sheet. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const { files } = useAdapters();
  return useMutation({
    async mutationFn() {
      const text = JSON.stringify(await api.account.export.call(), null, 2);
      await files.shareFile({ name: 'einkehr-export.json', mimeType: 'application/json', text });
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { authClient } = useServices();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: () => authClient.deleteAccount(),
  });
}
