import { afterAll, beforeAll, expect, test } from 'vitest';

import { createUser, grantModeratorRole, startTestServer } from '../../apps/server/test/support';
import { DEMO_ACCOUNTS } from '../demo-data/accounts';
import { seedDemoData } from '../demo-data/seed-demo-data';

const SEEDING_TIMEOUT_MS = 180_000;

const server = await startTestServer();
const operator = await createUser(server, { email: DEMO_ACCOUNTS.operator.email });
const guest = await createUser(server, { email: DEMO_ACCOUNTS.guest.email });
await grantModeratorRole(server, DEMO_ACCOUNTS.guest.email);

beforeAll(() => seedDemoData(server.dependencies), SEEDING_TIMEOUT_MS);
afterAll(() => server.stop());

test('gives the demo venues to an account that had the address before', async () => {
  const { items } = await operator.api.venues.listManaged();

  expect(items.map((venue) => venue.name)).toContain('Zur Alten Kelter');
});

test.each([
  ['raises the role of an existing guest', operator.id, 'operator'],
  ['keeps the role of an existing moderator', guest.id, 'moderator'],
])('%s', async (_title, userId, role) => {
  const user = await server.database
    .selectFrom('users')
    .select('role')
    .where('id', '=', userId)
    .executeTakeFirst();

  expect(user).toEqual({ role });
});
