import type { Area, Coordinates, TownWithVenueCount } from '@restaurant-finder/domain';

import { publicApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import type { Dependencies } from '../dependencies';
import { addVenueCounts, findNearestVenue } from '../listings/listing-queries';
import { locateTown } from './locate-town';
import { searchTowns } from './search-towns';
import { toTown } from './towns';

async function findNearestTownWithVenues(
  dependencies: Dependencies,
  { lat, lng, area }: Coordinates & { area?: Area },
): Promise<TownWithVenueCount | null> {
  const venue = await findNearestVenue(dependencies, { lat, lng }, area);
  const town = venue && locateTown(venue);
  if (!town) return null;
  const [townWithCount] = await addVenueCounts(dependencies, [toTown(town)]);
  return townWithCount ?? null;
}

export const townHandlers = {
  search: publicApi.towns.search.handler(async ({ context, input }) =>
    toSinglePage(await addVenueCounts(context.dependencies, searchTowns(input.query).map(toTown))),
  ),
  findNearestWithVenues: publicApi.towns.findNearestWithVenues.handler(
    async ({ context, input }) => ({
      town: await findNearestTownWithVenues(context.dependencies, input),
    }),
  ),
};
