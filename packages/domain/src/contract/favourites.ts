import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Id, pageOf } from '../schemas/primitives';
import { VenueSummary } from '../schemas/venue';

export const MAX_FAVOURITES = 500;

export const favouritesContract = {
  list: oc
    .route({ method: 'GET', path: '/favourites', summary: 'List all favourites, newest first' })
    .output(pageOf(VenueSummary)),
  add: oc.route({ method: 'PUT', path: '/favourites/{venueId}' }).input(type({ venueId: Id })),
  remove: oc
    .route({ method: 'DELETE', path: '/favourites/{venueId}' })
    .input(type({ venueId: Id })),
  merge: oc
    .route({
      method: 'POST',
      path: '/favourites',
      summary: "Add a device's favourites, given newest first, up to the limit",
    })
    .input(type({ venueIds: Id.array().atMostLength(MAX_FAVOURITES) }))
    .output(pageOf(VenueSummary)),
};
