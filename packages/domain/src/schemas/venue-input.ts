import { type Out, type Type, type } from 'arktype';

import { normalizePhone } from '../rules/phone';
import { normalizeWebsite } from '../rules/website';
import { Allergen, ALLERGENS, Area, BookingType, Diet, Property } from './catalog';
import { Id, Latitude, Longitude, PriceCents, Timestamp } from './primitives';

export const MAX_VENUES_PER_OPERATOR = 200;
export const MAX_VENUE_AREAS = 3;
export const MAX_VENUE_PHOTOS = 12;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_OFFERS = 100;
export const MAX_MENU_ITEMS = 1000;
export const MAX_MENU_VARIANTS = 8;
/** Applies to the current specials and to the current events of a venue, separately. */
export const MAX_DATED_ENTRIES = 100;
export const MAX_TITLE_LENGTH = 120;
export const MAX_LABEL_LENGTH = 40;
export const MAX_DETAILS_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_WEBSITE_LENGTH = 300;

/** Trims the text before it checks the length. */
export function defineText(
  minLength: number,
  maxLength: number,
): Type<(text: string) => Out<string>> {
  return type('string.trim').to(type.string.atLeastLength(minLength).atMostLength(maxLength));
}

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const Title = defineText(1, MAX_TITLE_LENGTH);
const Label = defineText(0, MAX_LABEL_LENGTH).or('null');

/** Each edit increments the version, and an edit that names an earlier one is refused. */
export const Version = type('1 <= number.integer <= 2147483647');

/** A creation that repeats the key of an earlier one updates that result instead of adding another. */
export const Retryable = type({ 'idempotencyKey?': Id });

export const VenueProfile = type({
  name: Title,
  description: defineText(0, MAX_DESCRIPTION_LENGTH),
  areas: Area.array().atLeastLength(1).atMostLength(MAX_VENUE_AREAS).narrow(hasDistinctValues),
  properties: Property.array().narrow(hasDistinctValues),
  bookingTypes: BookingType.array().narrow(hasDistinctValues),
  street: Title,
  postcode: type('string.trim').to(type(/^\d{5}$/).as<string>()),
  town: Title,
  lat: Latitude,
  lng: Longitude,
  phone: type('string <= 50').pipe(
    (text, context) => normalizePhone(text) ?? context.error('a phone number'),
  ),
  website: type.string
    .atMostLength(MAX_WEBSITE_LENGTH)
    .or('null')
    .pipe((text, context) =>
      text?.trim() ? (normalizeWebsite(text) ?? context.error('a web address')) : null,
    ),
});
export type VenueProfile = typeof VenueProfile.infer;

export const OfferInput = type({
  title: Title,
  priceCents: PriceCents,
  unit: Label,
  isActive: 'boolean',
});
export type OfferInput = typeof OfferInput.infer;

export const MenuItemInput = type({
  name: Title,
  description: defineText(0, MAX_DETAILS_LENGTH).or('null'),
  variants: type({ label: Label, priceCents: PriceCents })
    .array()
    .atLeastLength(1)
    .atMostLength(MAX_MENU_VARIANTS),
  diet: Diet.or('null'),
  allergens: Allergen.array().atMostLength(ALLERGENS.length).or('null'),
});
export type MenuItemInput = typeof MenuItemInput.infer;

export const MenuSectionInput = type({ name: Title, items: MenuItemInput.array() });
export type MenuSectionInput = typeof MenuSectionInput.infer;

export function countMenuItems(sections: { items: unknown[] }[]): number {
  return sections.reduce((itemCount, section) => itemCount + section.items.length, 0);
}

export const MenuInput = MenuSectionInput.array()
  .atMostLength(MAX_MENU_ITEMS)
  .narrow(
    (sections, context) =>
      countMenuItems(sections) <= MAX_MENU_ITEMS ||
      context.reject({ message: `sections must hold at most ${MAX_MENU_ITEMS} items` }),
  );

export const SpecialInput = type({
  title: Title,
  details: defineText(0, MAX_DETAILS_LENGTH),
  priceCents: PriceCents.or('null'),
  startsAt: Timestamp,
  endsAt: Timestamp,
});
export type SpecialInput = typeof SpecialInput.infer;

export const EventInput = type({
  title: Title,
  description: defineText(0, MAX_DESCRIPTION_LENGTH),
  priceCents: PriceCents.or('null'),
  startsAt: Timestamp,
  endsAt: Timestamp.or('null'),
  photoId: Id.or('null'),
});
export type EventInput = typeof EventInput.infer;
