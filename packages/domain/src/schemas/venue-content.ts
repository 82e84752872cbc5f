import { type } from 'arktype';

import { Allergen, Diet } from './catalog';

/** `thumbhash` is base64. `getPhotoPath` builds the address from `id`. */
export const Photo = type({ id: 'string', thumbhash: 'string' });
export type Photo = typeof Photo.infer;

export const Offer = type({
  id: 'string',
  title: 'string',
  priceCents: 'number',
  unit: 'string | null',
});
export type Offer = typeof Offer.infer;

/** An item with a single price has one variant whose `label` is null. */
export const MenuVariant = type({ label: 'string | null', priceCents: 'number' });
export type MenuVariant = typeof MenuVariant.infer;

/** `allergens` is null where they are undeclared, and empty where the dish has none. */
export const MenuItem = type({
  id: 'string',
  name: 'string',
  description: 'string | null',
  variants: MenuVariant.array(),
  diet: Diet.or('null'),
  allergens: Allergen.array().or('null'),
});
export type MenuItem = typeof MenuItem.infer;

export const MenuSection = type({ name: 'string', items: MenuItem.array() });
export type MenuSection = typeof MenuSection.infer;

export const SpecialSummary = type({
  title: 'string',
  priceCents: 'number | null',
  startsAt: 'string',
  endsAt: 'string',
});
export type SpecialSummary = typeof SpecialSummary.infer;

export const Special = SpecialSummary.merge({ id: 'string', details: 'string' });
export type Special = typeof Special.infer;

export const VenueEvent = type({
  id: 'string',
  title: 'string',
  description: 'string',
  startsAt: 'string',
  endsAt: 'string | null',
  priceCents: 'number | null',
  photo: Photo.or('null'),
});
export type VenueEvent = typeof VenueEvent.infer;
