import { gzipSync } from 'node:zlib';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildBookingRequest,
  buildWeeklyHours,
  getPositionAt,
  HEIDELBERG,
  server,
} from '../support';
import { openTab, pressButton, renderEnglishApp } from '../support/interactions';

const MAX_COLD_RESPONSE_BYTES = 15_000;
const SPLIT_HOURS = [...buildWeeklyHours('11:30', '14:00'), ...buildWeeklyHours('17:30', '22:00')];

/** A guest with a favourite, a confirmed booking and its unread notification. */
async function createActiveGuest() {
  const { guest, venue } = await server.createConfirmedBooking();
  await guest.api.favourites.add({ venueId: venue.id });
  await guest.api.account.update({ locale: 'en' });
  return guest;
}

test('a signed-in cold Discover shows hearts and badges with two requests', async () => {
  const { device, waitUntilStored } = await renderEnglishApp({ user: await createActiveGuest() });

  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await screen.findByRole('button', { name: /Remove Zur Alten Kelter/ });
  await waitUntilStored('Erika Mustermann');

  expect(device.network.requests.map((request) => request.split('?')[0]).sort()).toEqual([
    'GET /api/account/overview',
    'GET /api/venues',
  ]);
});

test("an operator's registered device makes no third request", async () => {
  const { operator } = await server.createPendingBooking();
  const { device, restart, waitUntilStored } = await renderEnglishApp({ user: operator });
  await waitFor(async () =>
    expect(await operator.api.account.getOverview()).toMatchObject({
      pushToken: expect.any(String),
      user: { locale: 'en' },
    }),
  );

  await restart({
    prepareDevice() {
      device.storage.entries.clear();
      device.network.requests.length = 0;
    },
  });

  await screen.findByLabelText('Bookings, 1 open request');
  await waitUntilStored('upcoming');
  expect(device.network.requests).toHaveLength(2);
});

test('both responses are at most 15 KB compressed with 50 favourites and 10 bookings', async () => {
  const { guest, operator } = await server.createBookingParties();
  for (let index = 0; index < 50; index++) {
    const { id } = await server.createVenue({
      ...getPositionAt(10 * index),
      name: `Venue ${index}`,
      ownerId: operator.id,
      schedule: { weekly: SPLIT_HOURS },
    });
    await server.createPhoto(id);
    await server.createSpecial(id);
    await guest.api.favourites.add({ venueId: id });
    if (index < 10) await guest.api.bookings.create(buildBookingRequest(id));
  }

  const [pageBytes, overviewBytes] = [
    await guest.api.venues.listNearby(HEIDELBERG),
    await guest.api.account.getOverview(),
  ].map((response) => gzipSync(JSON.stringify(response)).length);
  expect(pageBytes + overviewBytes).toBeLessThanOrEqual(MAX_COLD_RESPONSE_BYTES);
});

test('favourites are available offline although their tab was never opened', async () => {
  const app = await renderEnglishApp({ user: await createActiveGuest() });
  await app.waitUntilStored('Erika Mustermann');
  app.setOnline(false);

  await app.restart({ path: '/favourites' });

  expect(await screen.findByText('1 venue')).toBeOnTheScreen();
});

test('the account syncs where the socket cannot connect', async () => {
  await renderEnglishApp({
    user: await createActiveGuest(),
    prepareDevice: (device) => device.network.blockSockets(),
  });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('returning to the foreground shows a favourite from another device', async () => {
  const { guest, venue } = await server.createConfirmedBooking();
  const { setForeground } = await renderEnglishApp({ user: guest });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  setForeground(false);
  await guest.api.favourites.add({ venueId: venue.id });

  setForeground(true);

  expect(await screen.findByRole('button', { name: /Remove Zur Alten Kelter/ })).toBeOnTheScreen();
});

test('a town selected offline stays selected after reconnecting', async () => {
  const { guest, operator, booking } = await server.createPendingBooking();
  const towns = await Promise.all(
    ['Husum', 'Passau'].map(async (query) => (await guest.api.towns.search({ query })).items[0]),
  );
  await guest.api.preferredTowns.merge({ towns, activeTownId: towns[0].id });
  const app = await renderEnglishApp({ user: guest, path: '/account' });
  await app.waitUntilStored('Passau');
  app.setOnline(false);
  await pressButton(/Your towns/);
  await pressButton(/^Passau/);
  await openTab('Discover');
  await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });

  app.setOnline(true);

  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  expect(screen.getByRole('button', { name: 'Passau' })).toBeOnTheScreen();
});

test("a heart tapped during the first sync is kept beside the account's favourites", async () => {
  const user = await createActiveGuest();
  await server.createVenue({ name: 'Trattoria Lucia' });
  let releaseResponses;
  const { device } = await renderEnglishApp({
    user,
    prepareDevice: ({ network }) => (releaseResponses = network.holdResponses(/overview/)),
  });
  await waitFor(() => expect(device.network.requests).toContain('GET /api/account/overview'));
  await pressButton('Add Trattoria Lucia to favourites');

  releaseResponses();

  await screen.findByRole('button', { name: /Remove Zur Alten Kelter/ });
  expect(screen.getByRole('button', { name: /Remove Trattoria Lucia/ })).toBeOnTheScreen();
});
