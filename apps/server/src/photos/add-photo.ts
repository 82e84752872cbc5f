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

/** Leaves the venue's version as it is, since an upload overwrites no other edit. */
export async function addPhoto(
  { database, clock, photoStore }: Dependencies,
  user: User,
  { venueId, usage, bytes }: PhotoUpload,
): Promise<Photo> {
  const { files, thumbhash } = await processPhoto(bytes);
  const id = randomUUID();
  try {
    await photoStore.write(id, files);
    await database.transaction().execute(async (transaction) => {
      await requireOwnedVenue(transaction, user, venueId);
      if (usage === 'event') await deleteUnusedPhotos(transaction, venueId);
      const sortOrder = usage === 'gallery' ? await getNextSortOrder(transaction, venueId) : null;
      await transaction
        .insertInto('photos')
        .values({ id, venueId, thumbhash, sortOrder })
        .execute();
      await refreshListings(transaction, [venueId], clock.now());
    });
  } catch (error) {
    await photoStore.delete(id);
    throw error;
  }
  return { id, thumbhash };
}
