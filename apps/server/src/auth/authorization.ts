import type { User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';

export function requireModerator({ role }: User): void {
  if (role !== 'moderator')
    throw new ApiError('FORBIDDEN', `role is "${role}", expected "moderator"`);
}

/** Drafts and hidden content are visible only to the venue's owner and to moderators. */
export function canViewUnpublished(user: User | undefined, ownerId: string | null): boolean {
  return user !== undefined && (user.id === ownerId || user.role === 'moderator');
}

/**
 * Returns the venue if `user` owns it. In a transaction it also locks the row, which serializes
 * the edits and booking requests of that venue.
 */
export async function requireOwnedVenue(
  database: Database,
  user: User,
  venueId: string,
): Promise<Row<'venues'>> {
  const venue = await database
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', venueId)
    .$if(database.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (venue?.ownerId === user.id) return venue;
  throw venue?.status === 'published'
    ? new ApiError('FORBIDDEN', `Venue ${venueId} belongs to another user`)
    : new ApiError('NOT_FOUND', `Venue ${venueId} does not exist`);
}

/** Locks the user's row, which serializes limit checks and the deletion of the account. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new ApiError('UNAUTHORIZED', `User ${userId} was deleted`);
}
