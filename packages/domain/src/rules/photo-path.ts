export type PhotoSize = 'full' | 'thumbnail';

/** Returns the path of a photo, relative to the server's origin. */
export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `/api/photos/${photoId}/${size}`;
}
