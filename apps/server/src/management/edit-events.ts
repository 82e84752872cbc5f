import {
  type ContentId,
  type EventUpsert,
  findEventPeriodIssue,
  type ManagedVenue,
  type User,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { deleteUnusedPhotos } from '../photos/delete-photos';
import { assertNoIssue, resolveEntry } from './dated-entries';
import { editVenue } from './edit-venue';
import { loadManagedVenue } from './get-managed-venue';

async function assertEventPhoto(
  transaction: Database,
  venueId: string,
  photoId: string,
): Promise<void> {
  await transaction
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where('venueId', '=', venueId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `The venue has no photo ${photoId}`));
}

export function upsertEvent(
  dependencies: Dependencies,
  user: User,
  input: EventUpsert,
): Promise<ManagedVenue> {
  const { venueId, title, description, priceCents, photoId } = input;
  const period = {
    startsAt: new Date(input.startsAt),
    endsAt: input.endsAt ? new Date(input.endsAt) : null,
  };
  return editVenue(dependencies, user, input, async (transaction, _venue, now) => {
    const { events } = await loadManagedVenue(transaction, venueId, now);
    const { id, savedStart } = resolveEntry(events, input);
    assertNoIssue(findEventPeriodIssue(period, now, savedStart));
    if (photoId) await assertEventPhoto(transaction, venueId, photoId);

    const columns = { ...period, title, description, priceCents, photoId };
    await transaction
      .insertInto('events')
      .values({ ...columns, id, venueId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
    await deleteUnusedPhotos(transaction, venueId);
  });
}

export function deleteEvent(
  dependencies: Dependencies,
  user: User,
  { venueId, id }: ContentId,
): Promise<ManagedVenue> {
  return editVenue(dependencies, user, { venueId }, async (transaction) => {
    await transaction
      .deleteFrom('events')
      .where('id', '=', id)
      .where('venueId', '=', venueId)
      .execute();
    await deleteUnusedPhotos(transaction, venueId);
  });
}
