import { publicApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import { addVenueCounts } from '../listings/listing-queries';
import { findNearestTownWithVenues } from './find-nearest-town';
import { searchTowns } from './search-towns';
import { toTown } from './towns';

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
