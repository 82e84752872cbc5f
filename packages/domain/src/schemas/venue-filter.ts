import { type } from 'arktype';

import { Allergen, ALLERGENS, Area, Diet, PROPERTIES, Property } from './catalog';
import { PriceCents } from './primitives';
import {
  QueryBoolean,
  QueryBoundingBox,
  QueryCoordinates,
  QueryList,
  QueryNumber,
} from './query-parameters';

export const DEFAULT_RADIUS_KM = 5;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;
export const MAX_QUERY_LENGTH = 100;

/** All conditions hold for the same dish. */
export const DishFilter = type({
  'maxPriceCents?': QueryNumber.to(PriceCents),
  'diet?': Diet,
  'withoutAllergens?': QueryList.to(Allergen.array().atMostLength(ALLERGENS.length)),
});
export type DishFilter = typeof DishFilter.infer;

/** The filter that the list, the map and the route share. */
export const VenueFilter = DishFilter.merge({
  'area?': Area,
  'properties?': QueryList.to(Property.array().atMostLength(PROPERTIES.length)),
  'openNow?': QueryBoolean,
  'query?': type.string.atMostLength(MAX_QUERY_LENGTH),
});
export type VenueFilter = typeof VenueFilter.infer;

/** Distances count from `lat` and `lng`. `bbox` replaces `radiusKm`, which defaults to 5. */
export const SearchRegion = QueryCoordinates.merge({
  'radiusKm?': QueryNumber.to(type.number.atLeast(MIN_RADIUS_KM).atMost(MAX_RADIUS_KM)),
  'bbox?': QueryBoundingBox,
});
export type SearchRegion = typeof SearchRegion.infer;
