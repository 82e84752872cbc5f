import { Coordinates, type ManagedVenue, VenueProfile } from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { Control } from 'react-hook-form';

/** `pin` is null until the operator has placed it. */
export const ProfileValues = VenueProfile.omit('lat', 'lng').merge({
  website: type('string').pipe(VenueProfile.get('website')),
  pin: Coordinates.or('null').pipe((pin, context) => pin ?? context.error('placed')),
});

export type ProfileControl = Control<
  typeof ProfileValues.inferIn,
  unknown,
  typeof ProfileValues.infer
>;

export function toProfileValues(venue: ManagedVenue | undefined): typeof ProfileValues.inferIn {
  return {
    name: venue?.name ?? '',
    description: venue?.description ?? '',
    areas: venue?.areas ?? [],
    properties: venue?.properties ?? [],
    bookingTypes: venue?.bookingTypes ?? [],
    street: venue?.street ?? '',
    postcode: venue?.postcode ?? '',
    town: venue?.town ?? '',
    pin: venue ? { lat: venue.lat, lng: venue.lng } : null,
    phone: venue?.phone ?? '',
    website: venue?.website ?? '',
  };
}
