import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Area } from '../schemas/catalog';
import { QueryBoundingBox, QueryNumber } from '../schemas/query-parameters';
import { VenueFilter } from '../schemas/venue-filter';

/** Below this zoom level, venues that are close together form a cluster. */
export const MIN_PIN_ZOOM = 12;

export const MapQuery = VenueFilter.merge({
  bbox: QueryBoundingBox,
  zoom: QueryNumber.to('0 <= number <= 22'),
});
export type MapQuery = typeof MapQuery.infer;

export const MapPin = type({
  id: 'string',
  name: 'string',
  area: Area,
  lat: 'number',
  lng: 'number',
});
export type MapPin = typeof MapPin.infer;

export const MapCluster = type({ lat: 'number', lng: 'number', venueCount: 'number' });
export type MapCluster = typeof MapCluster.infer;

/** Each matching venue is either a pin or counted in exactly one cluster. */
export const MapContent = type({ pins: MapPin.array(), clusters: MapCluster.array() });
export type MapContent = typeof MapContent.infer;

export const mapContract = {
  listInBounds: oc
    .route({ method: 'GET', path: '/map-venues', summary: 'List the pins and clusters in bounds' })
    .input(MapQuery)
    .output(MapContent),
};
