import type { Booking, BookingCreation } from '@restaurant-finder/domain';

import type { Row } from '../../src/database/tables';
import { createOperator, createUser, type FactoryContext, type TestUser } from './user-factories';
import { createVenue, type VenueValues } from './venue-factories';
import { buildBookingRequest } from './venue-values';

export interface BookingParties {
  guest: TestUser;
  operator: TestUser;
  venue: Row<'venues'>;
}

export async function createBookingParties(
  server: FactoryContext,
  venueValues: VenueValues = {},
): Promise<BookingParties> {
  const guest = await createUser(server);
  const operator = await createOperator(server);
  const venue = await createVenue(server, { ownerId: operator.id, ...venueValues });
  return { guest, operator, venue };
}

export async function createPendingBooking(
  server: FactoryContext,
  values: Partial<BookingCreation> = {},
): Promise<BookingParties & { booking: Booking }> {
  const parties = await createBookingParties(server);
  const booking = await parties.guest.api.bookings.create(
    buildBookingRequest(parties.venue.id, values),
  );
  return { ...parties, booking };
}
