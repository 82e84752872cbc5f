import { screen, waitFor } from '@testing-library/react-native';

import { server } from '../support';
import { pressButton, renderEnglishApp } from '../support/interactions';

function readStorage(storage) {
  return [...storage.entries.values()].join();
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Good to see you');
}

function waitUntilSessionEnded() {
  return waitFor(async () => expect(await server.runSql('select 1 from sessions')).toEqual([]));
}

test('an ended session has its own state', async () => {
  const user = await server.createUser();
  await user.api.auth.signOut();

  await renderEnglishApp({ user, path: '/bookings' });

  expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
});

test.each([
  ['online', true],
  ['offline', false],
])('signing out %s removes private data from the device', async (_state, isOnline) => {
  const { guest } = await server.createPendingBooking({ contactName: 'Private Name' });
  const app = await renderEnglishApp({ user: guest, path: '/account' });
  await app.waitUntilStored('Private Name');
  app.setOnline(isOnline);

  await signOut();

  await waitFor(() => expect(readStorage(app.device.storage)).not.toContain('Private Name'));
  expect(readStorage(app.device.secureStorage)).not.toContain(guest.email);
});

test('signing out removes the token from the device', async () => {
  const user = await server.createUser();
  const { device } = await renderEnglishApp({ user, path: '/account' });

  await signOut();

  await waitFor(() => expect(readStorage(device.secureStorage)).not.toContain(user.token));
});

test('an offline sign-out ends the session when the connection returns', async () => {
  const { setOnline } = await renderEnglishApp({
    user: await server.createUser(),
    path: '/account',
  });
  setOnline(false);
  await signOut();

  setOnline(true);

  await waitUntilSessionEnded();
});

test('a sign-out that the server failed ends the session at the next start', async () => {
  const { device, restart } = await renderEnglishApp({
    user: await server.createUser(),
    path: '/account',
  });
  const removeFault = device.network.addFault(/^DELETE/, 'server_error');
  await signOut();
  removeFault();

  await restart();

  await waitUntilSessionEnded();
});

test('deleting the account removes the user', async () => {
  await renderEnglishApp({ user: await server.createUser(), path: '/settings/delete-account' });

  await pressButton('Delete account');

  await screen.findByText('Near me');
  expect(await server.runSql('select 1 from users')).toEqual([]);
});
