import type { Row } from '../../src/database/tables';
import type { FactoryContext } from './user-factories';
import { createVenue, type VenueValues } from './venue-factories';

export function createVenues(
  server: FactoryContext,
  valuesList: VenueValues[],
): Promise<Row<'venues'>[]> {
  return Promise.all(valuesList.map((values) => createVenue(server, values)));
}
