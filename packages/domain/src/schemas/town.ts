import { type } from 'arktype';

import { BoundingBox, Latitude, Longitude } from './primitives';

export const MAX_PREFERRED_TOWNS = 10;

export const TownId = type('1 <= string <= 200');

/** `state` is the federal state's German name. */
export const Town = type({
  id: TownId,
  name: '1 <= string <= 200',
  state: 'string <= 100',
  district: 'string <= 200 | null',
  lat: Latitude,
  lng: Longitude,
  bbox: BoundingBox,
});
export type Town = typeof Town.infer;

/** `venueCount` counts the published venues in `bbox`, up to `MAX_TOWN_VENUE_COUNT`. */
export const TownWithVenueCount = Town.merge({ venueCount: 'number' });
export type TownWithVenueCount = typeof TownWithVenueCount.infer;

export const MAX_TOWN_VENUE_COUNT = 100;

export const PreferredTowns = type({
  items: TownWithVenueCount.array(),
  nextCursor: 'null',
  activeTownId: 'string | null',
});
export type PreferredTowns = typeof PreferredTowns.infer;
