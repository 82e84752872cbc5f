import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import { enqueueJob } from '../jobs/enqueue-job';

/** A job deletes the files after the commit, so that a rollback leaves no row without its files. */
export async function deletePhotos(transaction: Database, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await transaction.deleteFrom('photos').where(isAnyOf('id', photoIds)).execute();
  await enqueueJob(transaction, 'delete_photos', { photoIds });
}

/** Deletes the venue's photos that are neither in its gallery nor used by an event. */
export async function deleteUnusedPhotos(transaction: Database, venueId: string): Promise<void> {
  const photos = await transaction
    .selectFrom('photos')
    .leftJoin('events', 'events.photoId', 'photos.id')
    .select('photos.id')
    .where('photos.venueId', '=', venueId)
    .where('sortOrder', 'is', null)
    .where('events.id', 'is', null)
    .execute();
  await deletePhotos(
    transaction,
    photos.map((photo) => photo.id),
  );
}
