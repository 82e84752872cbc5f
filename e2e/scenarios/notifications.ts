import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

/** The row cannot format this timestamp, and throws during rendering. */
function corruptTimestamps({ page }: ScenarioContext): Promise<unknown> {
  return page.route(/\/api\/notifications/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('"createdAt":"', '"createdAt":"invalid ');
    await route.fulfill({ response, body });
  });
}

const notifications = {
  screen: 'notifications',
  path: '/notifications',
  account: 'guest',
} as const;

export const scenarios: Scenario[] = [
  ...addNetworkStates(notifications),
  {
    ...notifications,
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('notifications').execute(),
  },
  { ...notifications, state: 'signed-out', account: undefined },
  { ...notifications, state: 'operator', account: 'operator' },
  { ...notifications, state: 'push-denied', pushPermission: 'denied' },
  { ...notifications, state: 'crash', prepare: corruptTimestamps },
];
