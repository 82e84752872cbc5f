import type { VenueUpsert } from '@restaurant-finder/domain';

import type { NewRow, Row } from '../../src/database/tables';
import { grantModerator } from '../../src/moderation/grant-moderator';
import { createOperator, type FactoryContext, type TestUser } from './user-factories';
import { createVenue, type VenueValues } from './venue-factories';
import { HEIDELBERG } from './venue-values';

export interface OwnedVenue {
  operator: TestUser;
  venue: Row<'venues'>;
  /** The `venueId` and `version` of an edit. */
  edit: { venueId: string; version: number };
}

export async function createOwnedVenue(
  server: FactoryContext,
  values: VenueValues = {},
): Promise<OwnedVenue> {
  const operator = await createOperator(server);
  const venue = await createVenue(server, {
    ownerId: operator.id,
    description: 'Badische Küche',
    ...values,
  });
  return { operator, venue, edit: { venueId: venue.id, version: venue.version } };
}

export function buildVenueProfile(values: Partial<VenueUpsert> = {}): VenueUpsert {
  return {
    ...HEIDELBERG,
    name: 'Weinstube am Tor',
    description: 'Flammkuchen und Wein',
    areas: ['restaurant'],
    properties: [],
    bookingTypes: ['table'],
    street: 'Färbergasse 2',
    postcode: '69117',
    town: 'Heidelberg',
    phone: '030 23125000',
    website: null,
    ...values,
  };
}

export function createOperatorRequest(
  server: FactoryContext,
  userId: string,
  values: Partial<NewRow<'operatorRequests'>> = {},
): Promise<Row<'operatorRequests'>> {
  const createdAt = server.dependencies.clock.now();
  return server.database
    .insertInto('operatorRequests')
    .values({
      userId,
      companyName: 'Kelter GmbH',
      proofNote: 'Gewerbeanmeldung liegt vor',
      createdAt,
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Defaults to an open report of the venue itself. */
export function createReport(
  server: FactoryContext,
  venueId: string,
  values: Partial<NewRow<'reports'>> = {},
): Promise<Row<'reports'>> {
  const createdAt = server.dependencies.clock.now();
  return server.database
    .insertInto('reports')
    .values({
      venueId,
      targetType: 'venue',
      targetId: venueId,
      reason: 'incorrect',
      createdAt,
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Does what `admin grant-moderator` does. */
export function grantModeratorRole(server: FactoryContext, email: string): Promise<string> {
  return grantModerator(server.database, email, server.dependencies.clock.now());
}
