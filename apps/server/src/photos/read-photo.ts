import type { PhotoSize } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { ApiError } from '../api/api-error';
import { findSession } from '../auth/sessions';
import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';

export interface PhotoFile {
  bytes: Buffer;
  isPublic: boolean;
}

/** Only the venue's owner and moderators can read a photo of a draft or of hidden content. */
export async function readPhoto(
  dependencies: Dependencies,
  sessionToken: string | undefined,
  { id, size }: { id: string; size: PhotoSize },
): Promise<PhotoFile> {
  const [photo] = await executePrepared(
    dependencies,
    sql<{ ownerId: string | null; isPublic: boolean }>`
      select owner_id as "ownerId", status = 'published' and not is_hidden and (
        sort_order is not null
        or exists (select from events where photo_id = photos.id and not events.is_hidden)
      ) as "isPublic"
      from photos join venues on venues.id = venue_id
      where photos.id = ${id}`,
  );
  const notFoundMessage = `Photo ${id} does not exist`;
  if (!photo) throw new ApiError('NOT_FOUND', notFoundMessage);

  if (!photo.isPublic) {
    const user = (await findSession(dependencies, sessionToken))?.user;
    if (user?.id !== photo.ownerId && user?.role !== 'moderator') {
      throw new ApiError('NOT_FOUND', notFoundMessage);
    }
  }
  return { bytes: await dependencies.photoStore.read(id, size), isPublic: photo.isPublic };
}
