import type { LegalLinks, ProfileUpdate, User } from '@restaurant-finder/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';

import { storeUser } from './session';

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdate> {
  const { api, stores } = useServices();
  return useMutation(
    api.account.update.mutationOptions({
      meta: { showsErrorInline: true },
      onSuccess: (user) => storeUser(stores, user),
    }),
  );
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
