import { type } from 'arktype';

import { Area, BookingType, Property } from './catalog';
import { OpeningHours } from './opening-hours';
import { MenuSection, Offer, Photo, Special, SpecialSummary, VenueEvent } from './venue-content';

export const VenueStatus = type("'draft' | 'published' | 'hidden'");
export type VenueStatus = typeof VenueStatus.infer;

/** What a card needs to compute its badges when it renders. `specials` includes upcoming ones. */
export const VenueSummary = type({
  id: 'string',
  name: 'string',
  town: 'string',
  areas: Area.array(),
  properties: Property.array(),
  lat: 'number',
  lng: 'number',
  coverPhoto: Photo.or('null'),
  hours: OpeningHours,
  specials: SpecialSummary.array(),
});
export type VenueSummary = typeof VenueSummary.infer;

/** The cheapest menu item, offer or special that satisfies the query and the dish filters. */
export const MatchedDish = type({
  kind: "'menu_item' | 'offer' | 'special'",
  name: 'string',
  priceCents: 'number | null',
});
export type MatchedDish = typeof MatchedDish.infer;

export const NearbyVenue = VenueSummary.merge({
  distanceMeters: 'number',
  'matchedDish?': MatchedDish,
});
export type NearbyVenue = typeof NearbyVenue.infer;

/** An imported venue may have an empty `street`, `postcode` or `description`. */
export const VenueDetail = VenueSummary.merge({
  status: VenueStatus,
  description: 'string',
  street: 'string',
  postcode: 'string',
  phone: 'string | null',
  website: 'string | null',
  bookingTypes: BookingType.array(),
  /** Dates for which the operator has stopped booking requests. */
  blockedDates: 'string[]',
  hasInstantConfirmation: 'boolean',
  /** The data comes from OpenStreetMap and needs its attribution. */
  isImported: 'boolean',
  isClaimable: 'boolean',
  photos: Photo.array(),
  offers: Offer.array(),
  menu: MenuSection.array(),
  specials: Special.array(),
  events: VenueEvent.array(),
  updatedAt: 'string',
});
export type VenueDetail = typeof VenueDetail.infer;
