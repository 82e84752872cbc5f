import { expect, test } from 'vitest';

import { createSession } from '../../src/auth/sessions';
import { setUpServer } from '../set-up-server';
import { createApiClient, createPendingBooking, createUser } from '../support';

const server = await setUpServer();

const REGISTRATION = { token: 'ExponentPushToken[phone]', platform: 'ios' } as const;

test("holds the guest's favourites, towns and upcoming bookings", async () => {
  const { guest, venue, booking } = await createPendingBooking(server);
  const [town] = (await guest.api.towns.search({ query: 'Husum' })).items;
  await guest.api.favourites.add({ venueId: venue.id });
  await guest.api.preferredTowns.add({ town });

  const overview = await guest.api.account.getOverview();

  expect(overview).toMatchObject({
    user: { id: guest.id },
    favourites: [{ id: venue.id }],
    preferredTowns: { items: [{ name: 'Husum' }] },
    upcomingBookings: { items: [{ id: booking.id }] },
  });
});

test('counts a new request for the operator only', async () => {
  const { guest, operator } = await createPendingBooking(server);

  const overviews = await Promise.all(
    [operator, guest].map(({ api }) => api.account.getOverview()),
  );

  expect(overviews).toMatchObject([
    { unreadCount: 1, openRequestCount: 1 },
    { unreadCount: 0, openRequestCount: 0 },
  ]);
});

test('names the push token of the calling session only', async () => {
  const user = await createUser(server);
  const otherToken = await createSession(server.database, user.id, server.clock.now());
  await user.api.notifications.registerPushToken(REGISTRATION);

  const overviews = await Promise.all(
    [user.api, createApiClient(server.url, otherToken)].map((api) => api.account.getOverview()),
  );

  expect(overviews).toMatchObject([{ pushToken: REGISTRATION.token }, { pushToken: null }]);
});
