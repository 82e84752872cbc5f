import { MAX_FAVOURITES, type User, type VenueSummary } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { lockUser } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { listSummaries } from '../listings/listing-queries';

/** A favourite whose venue is not published is kept, but is neither listed nor counted. */
async function loadFavouriteIds(database: Database, userId: string): Promise<string[]> {
  const favourites = await database
    .selectFrom('favourites')
    .innerJoin('venueListings', 'venueListings.id', 'favourites.venueId')
    .select('venueId')
    .where('userId', '=', userId)
    .orderBy('sortOrder', 'desc')
    .execute();
  return favourites.map((favourite) => favourite.venueId);
}

/** Adds `venues`, given newest first, up to the limit. Returns whether all of them fitted. */
function insertFavourites(
  { database, clock }: Dependencies,
  userId: string,
  venues: VenueSummary[],
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const existingIds = new Set(await loadFavouriteIds(transaction, userId));
    const newVenues = venues.filter((venue) => !existingIds.has(venue.id));
    const rows = newVenues
      .slice(0, Math.max(0, MAX_FAVOURITES - existingIds.size))
      .reverse()
      .map((venue) => ({ userId, venueId: venue.id, createdAt: clock.now() }));
    if (rows.length > 0) {
      await transaction
        .insertInto('favourites')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return rows.length === newVenues.length;
  });
}

export async function listFavourites(
  dependencies: Dependencies,
  user: User,
): Promise<VenueSummary[]> {
  return listSummaries(dependencies, await loadFavouriteIds(dependencies.database, user.id));
}

export async function addFavourite(
  dependencies: Dependencies,
  user: User,
  venueId: string,
): Promise<void> {
  const venues = await listSummaries(dependencies, [venueId]);
  if (venues.length === 0) throw new ApiError('NOT_FOUND', `Venue ${venueId} does not exist`);
  const isWithinLimit = await insertFavourites(dependencies, user.id, venues);
  if (!isWithinLimit)
    throw new ApiError(
      'FAVOURITE_LIMIT_REACHED',
      `A user has at most ${MAX_FAVOURITES} favourites`,
    );
}

export async function removeFavourite(
  { database }: Dependencies,
  user: User,
  venueId: string,
): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where('userId', '=', user.id)
    .where('venueId', '=', venueId)
    .execute();
}

export async function mergeFavourites(
  dependencies: Dependencies,
  user: User,
  venueIds: string[],
): Promise<VenueSummary[]> {
  await insertFavourites(dependencies, user.id, await listSummaries(dependencies, venueIds));
  return listFavourites(dependencies, user);
}
