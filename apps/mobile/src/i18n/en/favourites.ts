import type { favourites as german } from '../de/favourites';

export const favourites: typeof german = {
  count_one: '1 venue',
  count_other: '{{count}} venues',
  remove: 'Remove',
  removed: '{{name}} removed',
  signInHint: 'Saved on this device only.',
  signIn: 'Sign in',
  empty: {
    title: 'No favourites yet',
    message: 'Tap the heart on a venue and you’ll find it here, even offline.',
  },
};
