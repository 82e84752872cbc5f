import {
  MAX_VENUES_PER_OPERATOR,
  type FederalState,
  type ManagedVenue,
  type User,
  type VenueProfile,
  type VenueUpsert,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { lockUser } from '../auth/authorization';
import type { Dependencies } from '../dependencies';
import { editVenue } from './edit-venue';
import { geocodeAddress } from './geocode-address';
import { loadManagedVenue } from './get-managed-venue';

type ProfileColumns = VenueProfile & { state: FederalState };

function createDraft(
  { database, clock }: Dependencies,
  user: User,
  columns: ProfileColumns,
): Promise<ManagedVenue> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    const ownedVenues = await transaction
      .selectFrom('venues')
      .select('id')
      .where('ownerId', '=', user.id)
      .execute();
    if (ownedVenues.length >= MAX_VENUES_PER_OPERATOR) {
      throw new ApiError(
        'CONTENT_LIMIT_REACHED',
        `A user can own at most ${MAX_VENUES_PER_OPERATOR} venues`,
      );
    }
    const { id } = await transaction
      .insertInto('venues')
      .values({ ...columns, ownerId: user.id, createdAt: now, updatedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return loadManagedVenue(transaction, id, now);
  });
}

/** Any signed-in user may create drafts; only publication needs a verified operator. */
export async function upsertVenue(
  dependencies: Dependencies,
  user: User,
  input: VenueUpsert,
): Promise<ManagedVenue> {
  const { id, version, name, description, areas, properties, bookingTypes } = input;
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

  if (id === undefined) return createDraft(dependencies, user, columns);
  if (version === undefined) throw new ApiError('BAD_REQUEST', 'version is required with id');
  return editVenue(dependencies, user, { venueId: id, version }, (transaction) =>
    transaction.updateTable('venues').set(columns).where('id', '=', id).execute(),
  );
}
