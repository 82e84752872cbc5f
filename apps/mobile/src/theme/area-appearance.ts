import type { Area } from '@restaurant-finder/domain';

import type { IllustrationName } from './illustrations';

export interface AreaAppearance {
  /** Has a contrast of at least 4.5 with white. */
  color: string;
  illustration: IllustrationName;
  /** Surround `illustration` in the picture of a venue without a photo. */
  accessories: IllustrationName[];
}

export const areaAppearances: Record<Area, AreaAppearance> = {
  restaurant: {
    color: '#C8321A',
    illustration: 'spaghetti',
    accessories: ['salad', 'tomato', 'wine', 'garlic', 'cheese', 'lemon'],
  },
  cafe_brunch: {
    color: '#85552F',
    illustration: 'coffee',
    accessories: ['croissant', 'cake', 'cookie', 'strawberry', 'iceCream'],
  },
  snack: {
    color: '#587A14',
    illustration: 'flatbread',
    accessories: ['fries', 'hotDog', 'soda', 'chili', 'tomato'],
  },
  fast_food: {
    color: '#B25E09',
    illustration: 'burger',
    accessories: ['fries', 'soda', 'drumstick', 'hotDog', 'iceCream'],
  },
  pizza_delivery: {
    color: '#C2410C',
    illustration: 'pizza',
    accessories: ['tomato', 'cheese', 'chili', 'scooter', 'garlic'],
  },
  delivery_service: {
    color: '#0E7490',
    illustration: 'scooter',
    accessories: ['takeaway', 'noodles', 'sushi', 'soda', 'curry'],
  },
  bakery: {
    color: '#9A6407',
    illustration: 'pretzel',
    accessories: ['croissant', 'bread', 'baguette', 'cupcake', 'cookie'],
  },
  butcher: {
    color: '#9F1239',
    illustration: 'steak',
    accessories: ['bacon', 'drumstick', 'hotDog', 'cheese', 'garlic'],
  },
  pub: {
    color: '#8F6A00',
    illustration: 'beer',
    accessories: ['pretzel', 'cheese', 'wine', 'fries', 'guitar'],
  },
  bar: {
    color: '#7E22CE',
    illustration: 'cocktail',
    accessories: ['tropicalDrink', 'lemon', 'wine', 'moon', 'champagne'],
  },
  hotel: {
    color: '#1D4ED8',
    illustration: 'hotel',
    accessories: ['luggage', 'key', 'serviceBell', 'moon', 'croissant'],
  },
  guesthouse: {
    color: '#4F46E5',
    illustration: 'bed',
    accessories: ['key', 'coffee', 'moon', 'luggage', 'sunflower'],
  },
  holiday_lodging: {
    color: '#3F7D20',
    illustration: 'house',
    accessories: ['tree', 'sunflower', 'key', 'luggage', 'map'],
  },
  party_service: {
    color: '#BE185D',
    illustration: 'party',
    accessories: ['balloon', 'cake', 'gift', 'champagne', 'cupcake'],
  },
  catering: {
    color: '#0F766E',
    illustration: 'pan',
    accessories: ['salad', 'baguette', 'cheese', 'wine', 'soup'],
  },
  event_room: {
    color: '#A21CAF',
    illustration: 'champagne',
    accessories: ['balloon', 'gift', 'cake', 'party', 'guitar'],
  },
  events: {
    color: '#0369A1',
    illustration: 'ticket',
    accessories: ['guitar', 'party', 'beer', 'balloon', 'wine'],
  },
};

/** A venue's first area decides its colour and picture. */
export function getPrimaryArea({ areas }: { areas: Area[] }): Area {
  return areas[0] ?? 'restaurant';
}
