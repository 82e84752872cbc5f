import type { ManagedVenue, UpsertTarget, User, VenueEdit } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { requireOwnedVenue } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { refreshListings } from '../listings/refresh-listings';
import { loadManagedVenue } from './get-managed-venue';

export function assertVersionPresent({ id, version }: UpsertTarget): void {
  if (id !== undefined && version === undefined) {
    throw new ApiError('BAD_REQUEST', 'version is required with id');
  }
}

/**
 * Runs `applyEdit` on the locked venue of `user`, increments the version and updates what guests
 * see. `version` is omitted by edits that overwrite nothing, such as a creation or a deletion.
 */
export function editVenue(
  { database, clock }: Dependencies,
  user: User,
  { venueId, version, idempotencyKey }: Pick<VenueEdit, 'venueId'> & Partial<VenueEdit>,
  applyEdit: (transaction: Database, venue: Row<'venues'>, now: Date) => Promise<unknown>,
): Promise<ManagedVenue> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const venue = await requireOwnedVenue(transaction, user, venueId);
    const isRetry = idempotencyKey === venue.lastEditKey;
    if (version !== undefined && version !== venue.version && !isRetry) {
      throw new ApiError('STALE_VERSION', `version is ${version}, expected ${venue.version}`);
    }
    await applyEdit(transaction, venue, now);
    await transaction
      .updateTable('venues')
      .set({ version: venue.version + 1, lastEditKey: idempotencyKey ?? null, updatedAt: now })
      .where('id', '=', venueId)
      .execute();
    await refreshListings(transaction, [venueId], now);
    return loadManagedVenue(transaction, venueId, now);
  });
}
