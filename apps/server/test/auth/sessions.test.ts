import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createUser } from '../support';

const server = await setUpServer();

test('keeps a session alive while it is used', async () => {
  const user = await createUser(server);
  server.clock.advanceMinutes(89 * 24 * 60);
  await user.api.account.get();
  server.clock.advanceMinutes(89 * 24 * 60);

  expect((await user.api.account.get()).id).toBe(user.id);
});

test('ends a session after 90 days without use', async () => {
  const user = await createUser(server);
  server.clock.advanceMinutes(90 * 24 * 60);

  await expect(user.api.account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('ends a session on sign-out', async () => {
  const user = await createUser(server);
  await user.api.auth.signOut();

  await expect(user.api.account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});
