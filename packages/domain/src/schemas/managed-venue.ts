import { type } from 'arktype';

import { InstantConfirmation } from './booking-settings';
import { Area, BookingType, Property } from './catalog';
import { OpeningSchedule } from './opening-hours';
import { VenueStatus } from './venue';
import { MenuSection, Offer, Photo, Special, VenueEvent } from './venue-content';

/** The moderator's reason, or null where the content is not hidden. */
export const Moderated = type({ hiddenReason: 'string | null' });

export const ManagedPhoto = Photo.merge(Moderated);
export type ManagedPhoto = typeof ManagedPhoto.infer;

export const ManagedOffer = Offer.merge({ isActive: 'boolean' });
export type ManagedOffer = typeof ManagedOffer.infer;

export const ManagedSpecial = Special.merge(Moderated);
export type ManagedSpecial = typeof ManagedSpecial.infer;

export const ManagedEvent = VenueEvent.merge(Moderated);
export type ManagedEvent = typeof ManagedEvent.infer;

export const ManagedVenueSummary = type({
  id: 'string',
  name: 'string',
  areas: Area.array(),
  street: 'string',
  town: 'string',
  status: VenueStatus,
  coverPhoto: Photo.or('null'),
});
export type ManagedVenueSummary = typeof ManagedVenueSummary.infer;

/** A venue as its owner edits it. `specials` omits the occurrences of recurring specials. */
export const ManagedVenue = ManagedVenueSummary.merge(Moderated).merge({
  version: 'number',
  description: 'string',
  properties: Property.array(),
  bookingTypes: BookingType.array(),
  instantConfirmation: InstantConfirmation.or('null'),
  postcode: 'string',
  lat: 'number',
  lng: 'number',
  phone: 'string | null',
  website: 'string | null',
  schedule: OpeningSchedule,
  photos: ManagedPhoto.array(),
  offers: ManagedOffer.array(),
  menu: MenuSection.array(),
  specials: ManagedSpecial.array(),
  events: ManagedEvent.array(),
});
export type ManagedVenue = typeof ManagedVenue.infer;
