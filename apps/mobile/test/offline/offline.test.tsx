import { screen } from '@testing-library/react-native';

import { getPositionAt, server } from '../support';
import {
  openTab,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitUntilAbsent,
} from '../support/interactions';

const BANNER = 'Offline – data may be outdated';
const OFFLINE = { prepareDevice: (device) => device.network.setOnline(false) };

test('acceptance 11: offline, the app reopens with its list, the banner and booking disabled', async () => {
  await server.createBookingParties();
  const { restart, waitUntilStored } = await renderEnglishApp();
  await pressControl('link', /Zur Alten Kelter/);
  await waitUntilStored('Kelterweg 4');

  await restart(OFFLINE);

  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  await pressControl('link', /Zur Alten Kelter/);
  expect(await screen.findByRole('button', { name: 'Request a table' })).toBeDisabled();
});

test('the cached list follows a new position', async () => {
  await server.createVenue();
  const { device, restart, waitUntilStored } = await renderEnglishApp();
  await waitUntilStored('Zur Alten Kelter');
  device.location.moveTo(getPositionAt(850));

  await restart(OFFLINE);

  expect(await screen.findByText('850 m')).toBeOnTheScreen();
});

test('bookings stay readable, and cannot be cancelled', async () => {
  const { guest } = await server.createPendingBooking();
  const { restart, waitUntilStored } = await renderEnglishApp({ user: guest });
  await waitUntilStored('Erika Mustermann');
  await restart(OFFLINE);

  await openTab('Bookings');
  await pressControl('link', /Pending/);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('a list that was never loaded loads when the connection returns', async () => {
  await server.createVenue();
  const { setOnline } = await renderEnglishApp(OFFLINE);
  await screen.findByText('You are offline');

  setOnline(true);

  expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
});

test('a failed refresh keeps the list, and the banner retries', async () => {
  await server.createVenue();
  const { device, restart, waitUntilStored } = await renderEnglishApp();
  await waitUntilStored('Zur Alten Kelter');
  const removeFault = device.network.addFault(/\/api\/venues/, 'server_error');
  await restart();
  await screen.findByText('Zur Alten Kelter');
  await screen.findByText(BANNER);

  removeFault();
  await pressButton(BANNER);

  await waitUntilAbsent(BANNER);
});

test('a signed-in guest cannot change favourites offline', async () => {
  await server.createVenue();
  const { setOnline } = await renderEnglishApp({ user: await server.createUser() });
  await screen.findByText('Zur Alten Kelter');

  setOnline(false);

  expect(screen.getByRole('button', { name: /to favourites/ })).toBeDisabled();
});

test('a refused heart is reverted', async () => {
  await server.createVenue();
  const { device } = await renderEnglishApp({ user: await server.createUser() });
  device.network.addFault(/PUT \/api\/favourites/, 'server_error');

  await pressButton(/Add Zur Alten Kelter/);

  expect(screen.getByRole('button', { name: /Remove Zur Alten Kelter/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Add Zur Alten Kelter/ })).toBeOnTheScreen();
});

test.each([
  ['/settings/feedback', 'Send feedback'],
  ['/settings/profile', 'Save'],
  ['/settings/delete-account', 'Delete account'],
])('%s cannot be submitted offline', async (path, label) => {
  await renderEnglishApp({ ...OFFLINE, user: await server.createUser(), path });

  expect(await screen.findByRole('button', { name: label })).toBeDisabled();
});

test('a failed first load shows its error without the banner', async () => {
  await renderEnglishApp({ prepareDevice: ({ network }) => network.addFault(/./, 'server_error') });

  await screen.findByRole('heading', { name: 'That didn’t work' });

  expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
});

test('a refresh that gets no response shows the banner above the cached list', async () => {
  await server.createVenue();
  const { restart, waitUntilStored } = await renderEnglishApp();
  await waitUntilStored('Zur Alten Kelter');

  await restart({ prepareDevice: ({ network }) => network.addFault(/./, 'no_response') });

  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
});
