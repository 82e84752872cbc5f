import { type BookableVenue, getBerlinDate } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';
import { selectBlockedDates } from '../venues/content-queries';
import { getVenueHours } from '../venues/venue-hours';

/** In a transaction this locks the venue, so that two requests cannot take the same seats. */
export async function requireBookableVenue(
  database: Database,
  venueId: string,
  now: Date,
): Promise<Row<'venues'> & BookableVenue> {
  const venue = await database
    .selectFrom('venues')
    .selectAll()
    .select(selectBlockedDates(getBerlinDate(now)).as('blockedDates'))
    .where('id', '=', venueId)
    .where('status', '=', 'published')
    .$if(database.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!venue) throw new ApiError('NOT_FOUND', `Venue ${venueId} does not exist`);
  // Nobody would answer a request to a venue without an owner.
  return {
    ...venue,
    bookingTypes: venue.ownerId ? venue.bookingTypes : [],
    hours: getVenueHours(venue, now),
  };
}
