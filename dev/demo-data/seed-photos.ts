import type { Database } from '../../apps/server/src/database/connection';
import { insertRows } from '../../apps/server/src/database/insert-rows';
import type { NewRow } from '../../apps/server/src/database/tables';
import type { PhotoStore } from '../../apps/server/src/photos/photo-store';
import { getDemoId } from './demo-id';
import { loadPicture } from './pictures/load-picture';
import { DEMO_VENUES, type DemoVenue } from './venues';

/** The concepts of one area share its photographs, so each continues where the last one ended. */
function countEarlierVenuesOfArea(concept: DemoVenue['concept']): number {
  return DEMO_VENUES.filter((venue) => venue.concept.areas[0] === concept.areas[0]).findIndex(
    (venue) => venue.concept === concept,
  );
}

export async function seedPhotos(
  transaction: Database,
  photoStore: PhotoStore,
  demoPhotoDirectory?: string,
): Promise<void> {
  async function storePhoto(
    { row, concept }: DemoVenue,
    id: string,
    pictureIndex: number,
    sortOrder: number | null,
  ): Promise<NewRow<'photos'>> {
    const offset = demoPhotoDirectory ? countEarlierVenuesOfArea(concept) : 0;
    const { files, thumbhash } = await loadPicture(
      concept,
      offset + pictureIndex,
      demoPhotoDirectory,
    );
    await photoStore.write(id, files);
    return { id, venueId: row.id, thumbhash, sortOrder };
  }

  const photos = DEMO_VENUES.flatMap((venue) => {
    const { row, concept, variantIndex, photoCount } = venue;
    const galleryPhotos = Array.from({ length: photoCount }, (_, index) =>
      storePhoto(venue, getDemoId('photo', row.name, index), variantIndex + index, index),
    );
    return concept.events && variantIndex === 0
      ? [...galleryPhotos, storePhoto(venue, getDemoId('event-photo', row.name), 2, null)]
      : galleryPhotos;
  });
  await insertRows(transaction, 'photos', await Promise.all(photos));
}
