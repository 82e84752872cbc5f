import { type Coordinates, getDistanceMeters } from '@restaurant-finder/domain';

import { ALL_FILTER_SECTIONS } from '../filter/filter-sheet';

/** Pins this close cover each other at every zoom level. */
const SAME_LOCATION_METERS = 5;

/** The visible bounds or the corridor replace the radius. */
export const MAP_FILTER_SECTIONS = ALL_FILTER_SECTIONS.filter((name) => name !== 'radius');

export function filterByLocation<Venue extends Coordinates>(
  venues: Venue[],
  location: Coordinates,
): Venue[] {
  return venues.filter((venue) => getDistanceMeters(venue, location) <= SAME_LOCATION_METERS);
}
