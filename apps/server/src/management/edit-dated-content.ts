import {
  findEventPeriodIssue,
  findSpecialPeriodIssue,
  MAX_DATED_ENTRIES,
  type ContentId,
  type EventUpsert,
  type ManagedVenue,
  type PeriodIssue,
  type SpecialUpsert,
  type User,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { deleteUnusedPhotos } from '../photos/delete-photos';
import { getCreationId } from './creation-id';
import { assertVersionPresent, editVenue } from './edit-venue';
import { loadManagedVenue } from './get-managed-venue';

/**
 * Returns the id under which `input` is stored, and the start of that entry if it exists already.
 * For a new entry, it checks that `entries` has room.
 */
function resolveEntry(
  entries: { id: string; startsAt: string }[],
  input: SpecialUpsert | EventUpsert,
): { id: string; savedStart?: Date } {
  assertVersionPresent(input);
  const id = input.id ?? getCreationId(input.venueId, input.idempotencyKey);
  const savedEntry = entries.find((entry) => entry.id === id);
  if (savedEntry) return { id, savedStart: new Date(savedEntry.startsAt) };
  if (input.id) throw new ApiError('NOT_FOUND', `The venue has no current entry ${id}`);
  if (entries.length >= MAX_DATED_ENTRIES) {
    throw new ApiError(
      'CONTENT_LIMIT_REACHED',
      `The venue has ${MAX_DATED_ENTRIES} current entries`,
    );
  }
  return { id };
}

function assertNoIssue(issue: PeriodIssue | undefined): void {
  if (issue) throw new ApiError(issue.code, `${issue.field} is invalid`, { field: issue.field });
}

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

export function upsertSpecial(
  dependencies: Dependencies,
  user: User,
  input: SpecialUpsert,
): Promise<ManagedVenue> {
  const { venueId, title, details, priceCents } = input;
  const period = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
  return editVenue(dependencies, user, input, async (transaction, _venue, now) => {
    const { specials } = await loadManagedVenue(transaction, venueId, now);
    const { id, savedStart } = resolveEntry(specials, input);
    assertNoIssue(findSpecialPeriodIssue(period, now, savedStart));

    const columns = { ...period, title, details, priceCents };
    await transaction
      .insertInto('specials')
      .values({ ...columns, id, venueId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  });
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

export function deleteSpecial(
  dependencies: Dependencies,
  user: User,
  { venueId, id }: ContentId,
): Promise<ManagedVenue> {
  return editVenue(dependencies, user, { venueId }, (transaction) =>
    transaction
      .deleteFrom('specials')
      .where('id', '=', id)
      .where('venueId', '=', venueId)
      .where('recurringSpecialId', 'is', null)
      .execute(),
  );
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
