import type {
  ApiClient,
  ContentId,
  EventUpsert,
  MenuImportPreview,
  SpecialUpsert,
} from '@restaurant-finder/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/state/services';

import {
  type InputOf,
  useRetryableVenueMutation,
  useVenueMutation,
  type VenueMutation,
} from './venue-mutation';

export function useReorderPhotos(): VenueMutation<InputOf<ApiClient['photos']['reorder']>> {
  return useRetryableVenueMutation(useServices().api.photos.reorder.call);
}

export function useDeletePhoto(): VenueMutation<ContentId> {
  return useVenueMutation(useServices().api.photos.delete.call);
}

export function useReplaceOffers(): VenueMutation<InputOf<ApiClient['offers']['replace']>> {
  return useRetryableVenueMutation(useServices().api.offers.replace.call);
}

export function useReplaceMenu(): VenueMutation<InputOf<ApiClient['menus']['replace']>> {
  return useRetryableVenueMutation(useServices().api.menus.replace.call);
}

export type MenuImportMutation = UseMutationResult<
  MenuImportPreview,
  Error,
  InputOf<ApiClient['menus']['import']>
>;

export function useMenuImport(): MenuImportMutation {
  return useMutation(
    useServices().api.menus.import.mutationOptions({ meta: { showsErrorInline: true } }),
  );
}

export function useUpsertSpecial(): VenueMutation<SpecialUpsert> {
  return useRetryableVenueMutation(useServices().api.managedSpecials.upsert.call);
}

export function useDeleteSpecial(): VenueMutation<ContentId> {
  return useVenueMutation(useServices().api.managedSpecials.delete.call);
}

export function useUpsertEvent(): VenueMutation<EventUpsert> {
  return useRetryableVenueMutation(useServices().api.managedEvents.upsert.call);
}

export function useDeleteEvent(): VenueMutation<ContentId> {
  return useVenueMutation(useServices().api.managedEvents.delete.call);
}
