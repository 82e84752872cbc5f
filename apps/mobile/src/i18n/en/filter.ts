import type { filter as german } from '../de/filter';

export const filter: typeof german = {
  title: 'Filters',
  titleWithCount: 'Filters, {{count}} active',
  openNow: 'Open now',
  area: 'Category',
  allAreas: 'All categories',
  radius: 'Distance',
  wholeTown: 'Whole town',
  amenities: 'Amenities',
  cuisines: 'Cuisine',
  price: 'Price',
  maxPrice: 'Maximum price per dish',
  upTo: 'Up to {{price}}',
  diet: 'Diet',
  withoutAllergens: 'Without allergens',
  without: 'Without: {{allergens}}',
  allergenHint:
    'Dishes with undeclared allergens are left out. If you have an allergy, please also ask at the venue.',
  reset: 'Reset',
  apply: 'Apply',
};
