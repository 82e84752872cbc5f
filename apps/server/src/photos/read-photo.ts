import type { PhotoSize } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { ApiError } from '../api/api-error';
import { canViewUnpublished } from '../auth/authorization';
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
  const session = photo?.isPublic ? undefined : await findSession(dependencies, sessionToken);
  if (!photo || !(photo.isPublic || canViewUnpublished(session?.user, photo.ownerId))) {
    throw new ApiError('NOT_FOUND', `Photo ${id} does not exist`);
  }
  return { bytes: await dependencies.photoStore.read(id, size), isPublic: photo.isPublic };
}
