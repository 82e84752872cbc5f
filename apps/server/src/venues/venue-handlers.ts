import { publicApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import { findSession } from '../auth/sessions';
import { listSummaries } from '../listings/listing-queries';
import { getVenue } from './get-venue';
import { listNearbyVenues } from './list-nearby';

export const venueHandlers = {
  listNearby: publicApi.venues.listNearby.handler(({ context, input }) =>
    listNearbyVenues(context.dependencies, input),
  ),
  listByIds: publicApi.venues.listByIds.handler(async ({ context, input }) =>
    toSinglePage(await listSummaries(context.dependencies, input.ids)),
  ),
  get: publicApi.venues.get.handler(async ({ context, input }) => {
    const session = await findSession(context.dependencies, context.sessionToken);
    return getVenue(context.dependencies, session?.user, input.id);
  }),
};
