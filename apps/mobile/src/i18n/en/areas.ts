import type { areas as german } from '../de/areas';

export const areas: typeof german = {
  restaurant: 'Restaurant',
  cafe_brunch: 'Café & brunch',
  snack: 'Snack',
  fast_food: 'Fast food',
  pizza_delivery: 'Pizza delivery',
  delivery_service: 'Delivery',
  bakery: 'Bakery',
  butcher: 'Butcher',
  pub: 'Pub',
  bar: 'Bar',
  hotel: 'Hotel',
  guesthouse: 'Guesthouse',
  holiday_lodging: 'Holiday home',
  party_service: 'Party service',
  catering: 'Catering',
  event_room: 'Event room',
  events: 'Events',
};
