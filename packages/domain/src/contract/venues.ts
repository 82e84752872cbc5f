import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Cursor, Id, IdInput, pageOf } from '../schemas/primitives';
import { NearbyVenue, VenueDetail, VenueSummary } from '../schemas/venue';
import { SearchRegion, VenueFilter } from '../schemas/venue-filter';
import { MAX_FAVOURITES } from './favourites';

export const NearbyQuery = SearchRegion.merge(VenueFilter).merge({ 'cursor?': Cursor });
export type NearbyQuery = typeof NearbyQuery.infer;

export const venuesContract = {
  listNearby: oc
    .route({ method: 'GET', path: '/venues', summary: 'List published venues by distance' })
    .input(NearbyQuery)
    .output(pageOf(NearbyVenue)),
  listByIds: oc
    .route({
      method: 'POST',
      path: '/venue-summaries',
      summary: 'List the published venues among the ids, in their order',
    })
    .input(type({ ids: Id.array().atMostLength(MAX_FAVOURITES) }))
    .output(pageOf(VenueSummary)),
  get: oc
    .route({
      method: 'GET',
      path: '/venues/{id}',
      summary: 'Get a published venue, or any venue as its owner or a moderator',
    })
    .input(IdInput)
    .output(VenueDetail),
};
