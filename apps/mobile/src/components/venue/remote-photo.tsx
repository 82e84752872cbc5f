import type { Photo, PhotoSize } from '@restaurant-finder/domain';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo } from 'react';

import { usePhotoUrl } from '@/api/venues';
import { useSessionToken } from '@/state/use-session';

const FADE_DURATION_MS = 150;

interface RemotePhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: Photo;
  size: PhotoSize;
  /** Sends the session token, which the server requires for a draft or hidden photo. */
  isRestricted?: boolean;
}

export function RemotePhoto({
  photo,
  size,
  isRestricted,
  ...props
}: RemotePhotoProps): ReactElement {
  const uri = usePhotoUrl(photo.id, size);
  const token = useSessionToken();
  // A new `headers` object would make the image load again.
  const source = useMemo(
    () => ({
      uri,
      headers: isRestricted && token ? { authorization: `Bearer ${token}` } : undefined,
    }),
    [isRestricted, token, uri],
  );
  return (
    <Image
      source={source}
      placeholder={{ thumbhash: photo.thumbhash }}
      placeholderContentFit={props.contentFit ?? 'cover'}
      transition={FADE_DURATION_MS}
      recyclingKey={photo.id}
      cachePolicy="memory-disk"
      accessible={false}
      alt=""
      {...props}
    />
  );
}
