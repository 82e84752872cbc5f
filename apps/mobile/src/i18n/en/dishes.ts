import type { dishes as german } from '../de/dishes';

export const dishes: typeof german = {
  diets: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
  },
  allergens: {
    gluten: 'Gluten',
    crustaceans: 'Crustaceans',
    eggs: 'Eggs',
    fish: 'Fish',
    peanuts: 'Peanuts',
    soy: 'Soya',
    milk: 'Milk',
    nuts: 'Tree nuts',
    celery: 'Celery',
    mustard: 'Mustard',
    sesame: 'Sesame',
    sulphites: 'Sulphites',
    lupin: 'Lupin',
    molluscs: 'Molluscs',
  },
  contains: 'Contains: {{allergens}}',
  containsNone: 'None of the 14 allergens',
  undeclared: 'Allergens not declared',
};
