import type { map as german } from '../de/map';

export const map: typeof german = {
  searchArea: 'Search this area',
  locate: 'Show my location',
  route: 'Route',
  list: 'List',
  cluster: '{{count}} venues, zoom in',
  empty: 'No venues in this area',
  loadFailed: 'Couldn’t load venues. Try again',
  positionUnavailable: 'Your location is not available right now.',
  sameLocation: '{{number}} of {{total}} here · Next',
  hoursToday: 'Today {{hours}}',
  closedToday: 'Closed today',
  showDirections: 'Directions to {{name}}',
  search: 'Search',
};
