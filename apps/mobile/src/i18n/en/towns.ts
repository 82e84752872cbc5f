import type { towns as german } from '../de/towns';

export const towns: typeof german = {
  title: 'Your towns',
  prompt: 'Choose a town to see venues',
  searchPlaceholder: 'Town or postcode',
  saved: 'Saved towns',
  savedCount: '{{count}} of {{max}}',
  usePosition: 'Use your current location',
  locationOff: 'Location access is off. Tap to allow it.',
  positionUnavailable: 'Your location is unavailable right now.',
  remove: 'Remove {{town}}',
  empty: {
    title: 'No towns saved yet',
    message: 'Search for your home town or your next destination. You can save up to 10 towns.',
  },
  noMatch: {
    title: 'No town found',
    message: 'Check the spelling, or search by postcode.',
  },
};
