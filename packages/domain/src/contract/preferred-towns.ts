import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { MAX_PREFERRED_TOWNS, PreferredTowns, Town, TownId } from '../schemas/town';

export const preferredTownsContract = {
  list: oc.route({ method: 'GET', path: '/preferred-towns' }).output(PreferredTowns),
  add: oc
    .route({ method: 'POST', path: '/preferred-towns' })
    .input(type({ town: Town }))
    .output(PreferredTowns),
  remove: oc
    .route({ method: 'DELETE', path: '/preferred-towns/{townId}' })
    .input(type({ townId: TownId }))
    .output(PreferredTowns),
  setActive: oc
    .route({ method: 'PUT', path: '/active-town', summary: 'Select a preferred town, or none' })
    .input(type({ townId: TownId.or('null') }))
    .output(PreferredTowns),
  merge: oc
    .route({
      method: 'POST',
      path: '/preferred-towns/merge',
      summary: "Add a device's towns up to the limit, and adopt its active town",
    })
    .input(
      type({
        towns: Town.array().atMostLength(MAX_PREFERRED_TOWNS),
        activeTownId: TownId.or('null'),
      }),
    )
    .output(PreferredTowns),
};
