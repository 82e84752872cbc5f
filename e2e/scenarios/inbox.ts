import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

async function declineWithoutReason({ page, texts }: ScenarioContext): Promise<void> {
  await page.getByRole('button', { name: texts.inbox.decline }).first().tap();
  await page.getByRole('button', { name: texts.inbox.reason.declinedSubmit }).tap();
}

const inbox = { screen: 'inbox', path: '/inbox', account: 'operator' } as const;

export const scenarios: Scenario[] = [
  ...addNetworkStates(inbox),
  { ...inbox, state: 'confirmed', path: '/inbox?section=confirmed' },
  { ...inbox, state: 'done', path: '/inbox?section=done' },
  {
    ...inbox,
    state: 'empty',
    variants: ['light', 'narrow'],
    prepare: ({ server }) => server.database.deleteFrom('bookings').execute(),
  },
  { ...inbox, state: 'empty-day', path: '/inbox?date=2027-01-20' },
  { ...inbox, state: 'signed-out', account: undefined },
  {
    ...inbox,
    state: 'day-picker',
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.inbox.chooseDay }).tap(),
  },
  {
    ...inbox,
    state: 'venue-picker',
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.inbox.allVenues }).tap(),
  },
  {
    ...inbox,
    state: 'invalid',
    variants: ['light', 'dark', 'narrow'],
    interact: declineWithoutReason,
  },
];
