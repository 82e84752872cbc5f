import Fastify from 'fastify';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { setUpServer } from '../set-up-server';
import { buildBookingRequest, createBookingParties } from '../support';

// The responses follow https://docs.expo.dev/push-notifications/sending-notifications/.
const token = 'ExponentPushToken[device-1]';
const NOT_REGISTERED = {
  status: 'error',
  message: `"${token}" is not a registered push notification recipient`,
  details: { error: 'DeviceNotRegistered' },
};
const expo = { status: 200, ticket: {}, receipt: {}, requests: [] };

const expoServer = Fastify({ forceCloseConnections: true });
expoServer.post('/--/api/v2/push/send', ({ body, headers }, reply) => {
  expo.requests.push({ body, authorization: headers.authorization });
  return reply
    .status(expo.status)
    .send(
      expo.status === 200
        ? { data: [expo.ticket] }
        : { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: token }] },
    );
});
expoServer.post('/--/api/v2/push/getReceipts', ({ body }) => ({
  data: { [body.ids[0]]: expo.receipt },
}));
afterAll(() => expoServer.close());

// The SDK reads this variable when it is imported.
vi.stubEnv('EXPO_BASE_URL', await expoServer.listen({ host: '127.0.0.1', port: 0 }));
const { createExpoPushSender } = await import('../../src/notifications/expo-push-sender');
const server = await setUpServer({
  dependencies: { pushSender: createExpoPushSender('access-token') },
});

beforeEach(() => {
  Object.assign(expo, {
    status: 200,
    ticket: { status: 'ok', id: 'receipt-1' },
    receipt: { status: 'ok' },
    requests: [],
  });
});

async function pushRequest() {
  const { guest, operator, venue } = await createBookingParties(server);
  await operator.api.notifications.registerPushToken({ token, platform: 'android' });
  const booking = await guest.api.bookings.create(buildBookingRequest(venue.id));
  await server.runJobs();
  return booking;
}

async function runDelayedJobs() {
  await sql`update graphile_worker._private_jobs set run_at = now()`.execute(server.database);
  await server.runJobs();
}

function listTokens() {
  return server.database.selectFrom('pushTokens').select('token').execute();
}

test('sends the message with the access token', async () => {
  const booking = await pushRequest();

  expect(expo.requests).toMatchObject([
    {
      authorization: 'Bearer access-token',
      body: [{ to: token, title: 'Neue Anfrage', data: { bookingId: booking.id } }],
    },
  ]);
});

test('keeps a token whose receipt is ok', async () => {
  await pushRequest();
  await runDelayedJobs();

  expect(await listTokens()).toEqual([{ token }]);
});

test('removes a token that the ticket reports as not registered', async () => {
  expo.ticket = NOT_REGISTERED;
  await pushRequest();

  expect(await listTokens()).toEqual([]);
});

test('removes a token that the receipt reports as not registered', async () => {
  expo.receipt = NOT_REGISTERED;
  await pushRequest();
  await runDelayedJobs();

  expect(await listTokens()).toEqual([]);
});

test('retries after an outage', async () => {
  expo.status = 503;
  await pushRequest();
  expo.status = 200;
  await runDelayedJobs();

  expect(expo.requests).toHaveLength(2);
});

test('keeps the push token out of the stored error', async () => {
  expo.status = 503;
  await pushRequest();

  const { rows } = await sql`select last_error from graphile_worker.jobs`.execute(server.database);
  expect(rows).toEqual([
    { lastError: 'Expo push request failed with status 503 and code INTERNAL_SERVER_ERROR' },
  ]);
});
