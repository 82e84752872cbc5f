import { getDemoId } from '../../dev/demo-data/demo-id';
import { addNetworkStates, type Scenario } from '../screenshots/scenario';

function getBookingPath(key: string): string {
  return `/bookings/${getDemoId('booking', key)}`;
}

const bookings = { screen: 'bookings', path: '/bookings', account: 'guest' } as const;
const booking = {
  screen: 'booking',
  path: getBookingPath('confirmedTable'),
  account: 'guest',
} as const;

export const scenarios: Scenario[] = [
  ...addNetworkStates(bookings),
  {
    ...bookings,
    state: 'past',
    interact: ({ page, texts }) => page.getByRole('tab', { name: texts.booking.list.past }).tap(),
  },
  {
    ...bookings,
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('bookings').execute(),
  },
  { ...bookings, state: 'signed-out', account: undefined },
  { ...bookings, state: 'operator', account: 'operator' },
  {
    ...bookings,
    state: 'session-expired',
    prepare: ({ server }) => server.database.deleteFrom('sessions').execute(),
  },

  ...addNetworkStates(booking),
  { ...booking, state: 'pending', path: getBookingPath('pendingLodging') },
  { ...booking, state: 'declined', path: getBookingPath('declinedEventRoom') },
  { ...booking, state: 'cancelled', path: getBookingPath('cancelledTable') },
  { ...booking, state: 'expired', path: getBookingPath('expiredTable') },
  { ...booking, state: 'not-found', path: getBookingPath('deleted') },
  { ...booking, state: 'signed-out', account: undefined },
  {
    ...booking,
    state: 'operator',
    path: getBookingPath('thirdPendingLodging'),
    account: 'operator',
    variants: ['light', 'english'],
  },
  { ...booking, state: 'operator-confirmed', account: 'operator' },
];
