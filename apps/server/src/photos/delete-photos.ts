import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';
import { enqueueJob } from '../jobs/enqueue-job';

/** A job deletes the files after the commit, so that a rollback leaves no row without its files. */
export async function deletePhotos(
  transaction: Database,
  filter: Expression<SqlBool>,
): Promise<void> {
  const photos = await transaction.deleteFrom('photos').where(filter).returning('id').execute();
  if (photos.length === 0) return;
  await enqueueJob(transaction, 'delete_photos', { photoIds: photos.map((photo) => photo.id) });
}

/** Deletes the venue's photos that are neither in its gallery nor used by an event. */
export function deleteUnusedPhotos(transaction: Database, venueId: string): Promise<void> {
  return deletePhotos(
    transaction,
    sql`venue_id = ${venueId} and sort_order is null
      and not exists (select from events where photo_id = photos.id)`,
  );
}
