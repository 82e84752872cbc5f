import { getBerlinDate, type InboxSummary, type User } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';
import { buildDateFilter, buildSectionFilter } from './booking-filters';

export async function getInboxSummary(
  { database, clock }: Dependencies,
  user: User,
): Promise<InboxSummary> {
  const now = clock.now();
  const venues = await database
    .selectFrom('venues')
    .select([
      'id',
      'name',
      sql<number>`(
        select count(*) from bookings where venue_id = venues.id and ${buildSectionFilter('open', now)}
      )`.as('openCount'),
      sql<number>`(
        select coalesce(sum(party_size), 0) from bookings
        where venue_id = venues.id and status = 'confirmed' and ${buildDateFilter(getBerlinDate(now))}
      )`.as('guestCountToday'),
    ])
    .where('ownerId', '=', user.id)
    .orderBy('name')
    .execute();
  return { openCount: venues.reduce((count, venue) => count + venue.openCount, 0), venues };
}
