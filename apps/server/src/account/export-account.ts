import type { User } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { enforceRateLimit } from '../api/rate-limit';
import { selectBookings, toBooking } from '../bookings/booking-rows';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';

const EXPORTS_PER_USER = { name: 'account.export', maxRequestsPerHour: 10 };
const VENUE_CONTENT_TABLES = [
  'photos',
  'offers',
  'menuItems',
  'specials',
  'recurringSpecials',
  'events',
  'blockedDates',
] as const;

interface AccountExport extends Record<string, unknown> {
  exportedAt: string;
  profile: User;
}

async function exportVenues(database: Database, userId: string): Promise<Record<string, unknown>> {
  const content: Record<string, unknown> = {
    profiles: await database
      .selectFrom('venues')
      .selectAll()
      .where('ownerId', '=', userId)
      .execute(),
  };
  for (const table of VENUE_CONTENT_TABLES) {
    content[table] = await database
      .selectFrom(table)
      .selectAll()
      .where('venueId', 'in', sql<string>`(select id from venues where owner_id = ${userId})`)
      .execute();
  }
  return content;
}

/** The bookings of an operator's guests are their data, and are not part of the export. */
export async function exportAccount(
  dependencies: Dependencies,
  user: User,
): Promise<AccountExport> {
  const { database, clock } = dependencies;
  await enforceRateLimit(dependencies, EXPORTS_PER_USER, user.id);
  const now = clock.now();
  const bookings = await selectBookings(database)
    .where('userId', '=', user.id)
    .orderBy('startsAt')
    .execute();

  return {
    exportedAt: now.toISOString(),
    profile: user,
    account: await database
      .selectFrom('users')
      .select(['createdAt', 'activeTownId'])
      .where('id', '=', user.id)
      .executeTakeFirst(),
    bookings: bookings.map((booking) => toBooking(booking, 'guest', now)),
    favourites: await database
      .selectFrom('favourites')
      .leftJoin('venueListings', 'venueListings.id', 'favourites.venueId')
      .select(['venueId', sql`summary ->> 'name'`.as('venueName'), 'createdAt'])
      .where('userId', '=', user.id)
      .execute(),
    preferredTowns: await database
      .selectFrom('preferredTowns')
      .select('town')
      .where('userId', '=', user.id)
      .execute(),
    notifications: await database
      .selectFrom('notifications')
      .select(['kind', 'bookingId', 'subject', 'reason', 'isRead', 'createdAt'])
      .where('userId', '=', user.id)
      .execute(),
    sessions: await database
      .selectFrom('sessions')
      .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .select(['createdAt', 'lastUsedAt', 'platform', 'token as pushToken'])
      .where('userId', '=', user.id)
      .execute(),
    feedback: await database
      .selectFrom('feedback')
      .selectAll()
      .where('userId', '=', user.id)
      .execute(),
    operatorRequests: await database
      .selectFrom('operatorRequests')
      .selectAll()
      .where('userId', '=', user.id)
      .execute(),
    venues: await exportVenues(database, user.id),
  };
}
