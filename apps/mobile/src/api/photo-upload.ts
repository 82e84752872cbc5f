import { ORPCError } from '@orpc/client';
import { getPhotoUploadPath, Photo, type PhotoUsage } from '@restaurant-finder/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { type } from 'arktype';
import { useEffect, useRef } from 'react';

import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';
import { useSessionToken } from '@/state/use-session';

import { NetworkError } from './errors';
import { useIdempotencyKey } from './idempotency-key';
import { useInvalidateVenues } from './venue-mutation';

const parseJson = type('string.json.parse');
const ErrorBody = type({ code: 'string' });

export interface PhotoUploadRequest {
  venueId: string;
  usage: PhotoUsage;
  photoUri: string;
  onProgress: (fraction: number) => void;
}

/**
 * Uploads one photo; further calls are retries. Resolves once the cached venue includes it.
 * Unmounting discards an upload that has not started, which then resolves to null.
 */
export function useUploadPhoto(): UseMutationResult<Photo | null, Error, PhotoUploadRequest> {
  const { api, config } = useServices();
  const { uploader } = useAdapters();
  const token = useSessionToken();
  const idempotencyKey = useIdempotencyKey();
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  const isDiscardedRef = useRef(false);

  useEffect(() => {
    isDiscardedRef.current = false;
    return () => {
      isDiscardedRef.current = true;
    };
  }, []);

  async function uploadPhoto({
    venueId,
    usage,
    photoUri,
    onProgress,
  }: PhotoUploadRequest): Promise<Photo | null> {
    if (isDiscardedRef.current) return null;
    const url = `${config.apiUrl}${getPhotoUploadPath(venueId, usage)}?idempotencyKey=${idempotencyKey}`;
    const { status, body } = await uploader
      .uploadPhoto({ url, headers: { authorization: `Bearer ${token}` }, photoUri, onProgress })
      .catch((cause: unknown) => {
        throw new NetworkError('The photo upload got no response', { cause });
      });
    const data = parseJson(body);
    if (status === 200) return Photo.assert(data);
    throw new ORPCError(ErrorBody.allows(data) ? data.code : 'INTERNAL_SERVER_ERROR', { status });
  }

  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: uploadPhoto,
    // Uploads of one scope run in sequence, so the gallery keeps the order of the selection.
    scope: { id: 'photoUpload' },
    onSuccess(photo, { venueId, usage }) {
      if (!photo || usage !== 'gallery') return;
      queryClient.setQueryData(
        api.venues.getManaged.queryKey({ input: { id: venueId } }),
        (venue) =>
          venue && {
            ...venue,
            photos: [
              ...venue.photos.filter(({ id }) => id !== photo.id),
              { ...photo, hiddenReason: null },
            ],
          },
      );
      invalidateVenues();
    },
  });
}
