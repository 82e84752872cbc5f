import { randomUUID } from 'node:crypto';
import {
  MAX_VENUE_PHOTOS,
  type Photo,
  type PhotoUsage,
  type User,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { requireOwnedVenue } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { refreshListings } from '../listings/refresh-listings';
import { deleteUnusedPhotos } from './delete-photos';
import { processPhoto } from './process-photo';

export interface PhotoUpload {
  venueId: string;
  usage: PhotoUsage;
  idempotencyKey?: string;
  bytes: Buffer;
}

async function getNextSortOrder(transaction: Database, venueId: string): Promise<number> {
  const { photoCount, lastSortOrder } = await transaction
    .selectFrom('photos')
    .select(({ fn }) => [
      fn.count<number>('sortOrder').as('photoCount'),
      fn.max('sortOrder').as('lastSortOrder'),
    ])
    .where('venueId', '=', venueId)
    .executeTakeFirstOrThrow();
  if (photoCount >= MAX_VENUE_PHOTOS) {
    throw new ApiError('PHOTO_LIMIT_REACHED', `Venue ${venueId} has ${MAX_VENUE_PHOTOS} photos`);
  }
  return (lastSortOrder ?? -1) + 1;
}

/** Returns the photo of an earlier attempt with the same key, or else inserts `photo`. */
async function insertPhoto(
  transaction: Database,
  { venueId, usage, idempotencyKey }: PhotoUpload,
  photo: Photo,
): Promise<Photo> {
  const earlierPhoto = await transaction
    .selectFrom('photos')
    .select(['id', 'thumbhash'])
    .where('venueId', '=', venueId)
    .where('idempotencyKey', '=', idempotencyKey ?? null)
    .executeTakeFirst();
  if (earlierPhoto) return earlierPhoto;

  if (usage === 'event') await deleteUnusedPhotos(transaction, venueId);
  const sortOrder = usage === 'gallery' ? await getNextSortOrder(transaction, venueId) : null;
  await transaction
    .insertInto('photos')
    .values({ ...photo, venueId, sortOrder, idempotencyKey })
    .execute();
  return photo;
}

/** Leaves the venue's version as it is, since an upload overwrites no other edit. */
export async function addPhoto(
  { database, clock, photoStore }: Dependencies,
  user: User,
  upload: PhotoUpload,
): Promise<Photo> {
  const { files, thumbhash } = await processPhoto(upload.bytes);
  const id = randomUUID();
  let savedPhoto: Photo | undefined;
  try {
    await photoStore.write(id, files);
    savedPhoto = await database.transaction().execute(async (transaction) => {
      await requireOwnedVenue(transaction, user, upload.venueId);
      const photo = await insertPhoto(transaction, upload, { id, thumbhash });
      await refreshListings(transaction, [upload.venueId], clock.now());
      return photo;
    });
    return savedPhoto;
  } finally {
    // No row refers to the files of a failed or a repeated upload.
    if (savedPhoto?.id !== id) await photoStore.delete(id);
  }
}
