import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Area } from '../schemas/catalog';
import { pageOf } from '../schemas/primitives';
import { QueryCoordinates } from '../schemas/query-parameters';
import { TownWithVenueCount } from '../schemas/town';

export const townsContract = {
  search: oc
    .route({ method: 'GET', path: '/towns', summary: 'Search towns by name or postcode' })
    .input(type({ query: 'string <= 100' }))
    .output(pageOf(TownWithVenueCount)),
  findNearestWithVenues: oc
    .route({
      method: 'GET',
      path: '/towns/nearest',
      summary: 'Find the town of the nearest published venue',
    })
    .input(QueryCoordinates.merge({ 'area?': Area }))
    .output(type({ town: TownWithVenueCount.or('null') })),
};
