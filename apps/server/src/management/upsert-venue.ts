import {
  type FederalState,
  type ManagedVenue,
  MAX_VENUES_PER_OPERATOR,
  type User,
  type VenueProfile,
  type VenueUpsert,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { lockUser } from '../auth/authorization';
import type { Dependencies } from '../dependencies';
import { getCreationId } from './creation-id';
import { assertVersionPresent, editVenue } from './edit-venue';
import { geocodeAddress } from './geocode-address';
import { loadManagedVenue } from './get-managed-venue';

type ProfileColumns = VenueProfile & { state: FederalState };

/** A retry updates the draft of the first attempt, since the form may have changed in between. */
function createDraft(
  { database, clock }: Dependencies,
  user: User,
  id: string,
  columns: ProfileColumns,
): Promise<ManagedVenue> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    const otherVenues = await transaction
      .selectFrom('venues')
      .select('id')
      .where('ownerId', '=', user.id)
      .where('id', '!=', id)
      .execute();
    if (otherVenues.length >= MAX_VENUES_PER_OPERATOR) {
      throw new ApiError(
        'CONTENT_LIMIT_REACHED',
        `A user can own at most ${MAX_VENUES_PER_OPERATOR} venues`,
      );
    }
    await transaction
      .insertInto('venues')
      .values({ ...columns, id, ownerId: user.id, createdAt: now, updatedAt: now })
      .onConflict((conflict) =>
        // A draft that was edited or published since then has a later version, and stays as it is.
        conflict.column('id').doUpdateSet(columns).where('venues.version', '=', 1),
      )
      .execute();
    return loadManagedVenue(transaction, id, now);
  });
}

/** Any signed-in user may create drafts; only publication needs a verified operator. */
export async function upsertVenue(
  dependencies: Dependencies,
  user: User,
  input: VenueUpsert,
): Promise<ManagedVenue> {
  assertVersionPresent(input);
  const { id, version, idempotencyKey, name, description, areas, properties, bookingTypes } = input;
  const { street, postcode, town, phone, website } = input;
  const { lat, lng, state } = await geocodeAddress(dependencies, {
    postcode,
    town,
    pin: { lat: input.lat, lng: input.lng },
  });
  const columns = {
    name,
    description,
    areas,
    properties,
    bookingTypes,
    street,
    postcode,
    town,
    state,
    lat,
    lng,
    phone,
    website,
  };

  if (id === undefined) {
    return createDraft(dependencies, user, getCreationId(user.id, idempotencyKey), columns);
  }
  return editVenue(dependencies, user, { venueId: id, version, idempotencyKey }, (transaction) =>
    transaction.updateTable('venues').set(columns).where('id', '=', id).execute(),
  );
}
