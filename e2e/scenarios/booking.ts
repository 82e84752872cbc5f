import type { BookingType } from '@restaurant-finder/domain';
import { getDemoId, getDemoVenueId } from '../../dev/demo-data/demo-id';
import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

function getFormPath(venueName: string, type: BookingType): string {
  return `/venues/${getDemoVenueId(venueName)}/book?type=${type}`;
}

function getBookingPath(key: string): string {
  return `/bookings/${getDemoId('booking', key)}`;
}

function tapDays(...days: number[]): Scenario['interact'] {
  return async ({ page }) => {
    for (const day of days)
      await page.getByRole('button', { name: new RegExp(` ${day}\\.? Jan`) }).tap();
  };
}

async function selectTime({ page }: ScenarioContext): Promise<void> {
  await page.getByRole('radio', { name: /15\.? Jan/ }).tap();
  await page.getByRole('radio', { name: '19:00' }).tap();
}

function submitForm({ page, texts }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: texts.booking.form.submit }).tap();
}

async function requestTable(context: ScenarioContext): Promise<void> {
  await selectTime(context);
  await submitForm(context);
}

function openDeclineSheet({ page, texts }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: texts.inbox.decline }).first().tap();
}

function deleteBookings({ server }: ScenarioContext): Promise<unknown> {
  return server.database.deleteFrom('bookings').execute();
}

const tableForm = {
  screen: 'table-request',
  path: getFormPath('Zur Alten Kelter', 'table'),
  account: 'guest',
} as const;
const lodgingForm = {
  screen: 'lodging-request',
  path: getFormPath('Hotel Schlossterrassen', 'lodging'),
  account: 'guest',
} as const;
const bookings = { screen: 'bookings', path: '/bookings', account: 'guest' } as const;
const inbox = { screen: 'inbox', path: '/inbox', account: 'operator' } as const;
const notifications = {
  screen: 'notifications',
  path: '/notifications',
  account: 'guest',
} as const;

export const scenarios: Scenario[] = [
  { ...tableForm, interact: selectTime },
  ...addNetworkStates(tableForm).slice(1),
  {
    ...tableForm,
    state: 'invalid',
    account: undefined,
    now: '2027-01-14T19:20+01:00',
    interact: submitForm,
  },
  {
    ...tableForm,
    state: 'instant',
    path: getFormPath('Trattoria Lucia', 'table'),
    variants: ['light', 'narrow'],
    interact: selectTime,
  },
  {
    ...tableForm,
    state: 'calendar',
    interact: ({ page, texts }) =>
      page.getByRole('button', { name: texts.booking.form.calendar }).tap(),
  },
  {
    ...tableForm,
    state: 'failed',
    prepare: ({ page }) => page.route('**/api/bookings', (route) => route.abort()),
    interact: requestTable,
  },
  { ...lodgingForm, interact: tapDays(22, 24) },
  { ...lodgingForm, state: 'invalid', interact: tapDays(22, 22) },
  {
    screen: 'catering-request',
    path: getFormPath('Alte Druckerei', 'catering'),
    account: 'guest',
    interact: tapDays(23),
  },
  {
    screen: 'event-room-request',
    path: getFormPath('Alte Druckerei', 'event_room'),
    account: 'guest',
    interact: tapDays(23),
  },

  ...addNetworkStates(bookings),
  { ...tableForm, screen: 'bookings', state: 'sent', interact: requestTable },
  {
    ...bookings,
    state: 'past',
    interact: ({ page, texts }) => page.getByRole('tab', { name: texts.booking.list.past }).tap(),
  },
  { ...bookings, state: 'empty', prepare: deleteBookings },
  { ...bookings, state: 'signed-out', account: undefined },
  { ...bookings, state: 'operator', account: 'operator' },
  {
    ...bookings,
    state: 'session-expired',
    prepare: ({ server }) => server.database.deleteFrom('sessions').execute(),
  },

  ...addNetworkStates({
    screen: 'booking',
    path: getBookingPath('confirmedTable'),
    account: 'guest',
  }),
  {
    screen: 'booking',
    state: 'declined',
    path: getBookingPath('declinedEventRoom'),
    account: 'guest',
  },
  {
    screen: 'booking',
    state: 'operator',
    path: getBookingPath('thirdPendingLodging'),
    account: 'operator',
    variants: ['light', 'english'],
  },
  { screen: 'booking', state: 'signed-out', path: getBookingPath('confirmedTable') },

  ...addNetworkStates(inbox),
  { ...inbox, state: 'confirmed', path: '/inbox?section=confirmed' },
  { ...inbox, state: 'empty', prepare: deleteBookings },
  { ...inbox, state: 'signed-out', account: undefined },
  {
    ...inbox,
    state: 'invalid',
    variants: ['light', 'dark', 'narrow'],
    async interact(context) {
      await openDeclineSheet(context);
      await context.page
        .getByRole('button', { name: context.texts.inbox.reason.declinedSubmit })
        .tap();
    },
  },

  ...addNetworkStates(notifications),
  {
    ...notifications,
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('notifications').execute(),
  },
  { ...notifications, state: 'signed-out', account: undefined },
];
