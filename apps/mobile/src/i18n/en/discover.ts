import type { discover as german } from '../de/discover';

export const discover: typeof german = {
  tagline: 'Eat, drink and stay',
  nearMe: 'Near me',
  chooseTown: 'Choose a town',
  changeLocation: 'Change location',
  searchPlaceholder: 'Dish, venue or cuisine',
  closest: 'Closest to you',
  closestToCenter: 'Closest to the centre',
  seeAll: 'See all',
  map: 'Map',
  allVenues: 'All venues',
  sortedByDistance: 'Sorted by distance',
  sortedFromCenter: 'Distance from the centre of {{town}}',
  location: {
    title: 'What’s around you?',
    message: 'With your location we sort venues by distance. It is never stored on our server.',
    allow: 'Use my location',
  },
  noOrigin: {
    title: 'Where to?',
  },
  empty: {
    title: 'Nothing found',
    noVenuesTitle: 'No venues listed yet',
    filterMessage: 'No venue here matches these filters.',
    queryMessage: 'Nothing in this area matches “{{query}}”.',
    regionMessage: 'Nothing is listed in this area yet.',
    resetFilters: 'Reset filters',
    widen: 'Search within {{radius}}',
    showTown: 'Show {{town}}',
  },
  search: {
    recent: 'Recent searches',
    clearRecent: 'Clear history',
    suggestions: 'What do you fancy?',
    ideas: {
      schnitzel: 'Schnitzel',
      pizza: 'Pizza',
      doner: 'Döner',
      burger: 'Burger',
      flammkuchen: 'Flammkuchen',
      sushi: 'Sushi',
      curry: 'Curry',
      lunch: 'Mittagstisch',
    },
  },
};
