import type { ContentId, ManagedVenue, User, VenueEdit } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { ApiError } from '../api/api-error';
import type { Dependencies } from '../dependencies';
import { deletePhotos } from '../photos/delete-photos';
import { editVenue } from './edit-venue';

export function reorderPhotos(
  dependencies: Dependencies,
  user: User,
  edit: VenueEdit & { photoIds: string[] },
): Promise<ManagedVenue> {
  const { venueId, photoIds } = edit;
  return editVenue(dependencies, user, edit, async (transaction) => {
    const photos = await transaction
      .updateTable('photos')
      .set({ sortOrder: sql`array_position(${photoIds}::uuid[], id)` })
      .where('venueId', '=', venueId)
      .where('sortOrder', 'is not', null)
      .returning('sortOrder')
      .execute();
    if (photos.length !== photoIds.length || photos.some((photo) => photo.sortOrder === null)) {
      throw new ApiError('STALE_VERSION', 'photoIds must list each photo of the gallery once');
    }
  });
}

export function deletePhoto(
  dependencies: Dependencies,
  user: User,
  { venueId, id }: ContentId,
): Promise<ManagedVenue> {
  return editVenue(dependencies, user, { venueId }, (transaction) =>
    deletePhotos(transaction, sql`id = ${id} and venue_id = ${venueId}`),
  );
}
