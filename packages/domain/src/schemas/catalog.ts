import { type } from 'arktype';

export const AREAS = [
  'restaurant',
  'cafe_brunch',
  'snack',
  'fast_food',
  'pizza_delivery',
  'delivery_service',
  'bakery',
  'butcher',
  'pub',
  'bar',
  'hotel',
  'guesthouse',
  'holiday_lodging',
  'party_service',
  'catering',
  'event_room',
  'events',
] as const;
export const Area = type.enumerated(...AREAS);
export type Area = typeof Area.infer;

export const AMENITIES = [
  'terrace',
  'step_free',
  'parking',
  'wifi',
  'dogs',
  'card_payment',
  'takeaway',
  'delivery',
  'children',
  'vegetarian',
  'vegan',
  'gluten_free',
  'halal',
  'organic',
  'breakfast',
  'live_music',
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const CUISINES = [
  'german',
  'regional',
  'italian',
  'pizza',
  'greek',
  'turkish',
  'middle_eastern',
  'french',
  'spanish',
  'asian',
  'chinese',
  'japanese',
  'thai',
  'vietnamese',
  'indian',
  'mexican',
  'burger',
  'seafood',
] as const;

export const PROPERTIES = [...AMENITIES, ...CUISINES] as const;
export const Property = type.enumerated(...PROPERTIES);
export type Property = typeof Property.infer;

/** The 14 allergens of Regulation (EU) No 1169/2011, Annex II, in its order. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export const Allergen = type.enumerated(...ALLERGENS);
export type Allergen = typeof Allergen.infer;

export const DIETS = ['vegetarian', 'vegan'] as const;
export const Diet = type.enumerated(...DIETS);
export type Diet = typeof Diet.infer;

export const BOOKING_TYPES = ['table', 'lodging', 'catering', 'event_room'] as const;
export const BookingType = type.enumerated(...BOOKING_TYPES);
export type BookingType = typeof BookingType.infer;

/** ISO 3166-2:DE subdivision codes. */
export const FEDERAL_STATES = [
  'BW',
  'BY',
  'BE',
  'BB',
  'HB',
  'HH',
  'HE',
  'MV',
  'NI',
  'NW',
  'RP',
  'SL',
  'SN',
  'ST',
  'SH',
  'TH',
] as const;
export const FederalState = type.enumerated(...FEDERAL_STATES);
export type FederalState = typeof FederalState.infer;

export const LOCALES = ['de', 'en'] as const;
export const Locale = type.enumerated(...LOCALES);
export type Locale = typeof Locale.infer;
