import type { BookingType } from '@restaurant-finder/domain';

import { getDemoVenueId } from '../../dev/demo-data/demo-id';
import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

function getFormPath(venueName: string, type: BookingType): string {
  return `/venues/${getDemoVenueId(venueName)}/book?type=${type}`;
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
const cateringForm = {
  screen: 'catering-request',
  path: getFormPath('Alte Druckerei', 'catering'),
  account: 'guest',
} as const;
const eventRoomForm = {
  screen: 'event-room-request',
  path: getFormPath('Alte Druckerei', 'event_room'),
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
  {
    ...tableForm,
    state: 'signed-out',
    account: undefined,
    async interact({ page, texts }) {
      await page.getByRole('button', { name: texts.booking.form.note }).tap();
      await page.getByRole('textbox', { name: texts.booking.form.note }).scrollIntoViewIfNeeded();
    },
  },
  { ...tableForm, state: 'not-offered', path: getFormPath('Alte Druckerei', 'table') },
  { ...tableForm, state: 'not-found', path: getFormPath('Deleted venue', 'table') },

  { ...lodgingForm, interact: tapDays(22, 24) },
  { ...lodgingForm, state: 'invalid', interact: tapDays(22, 22) },
  ...[cateringForm, eventRoomForm].flatMap((form) => [
    { ...form, interact: tapDays(23) },
    { ...form, state: 'invalid', interact: submitForm },
  ]),

  { ...tableForm, screen: 'bookings', state: 'sent', interact: requestTable },
];
