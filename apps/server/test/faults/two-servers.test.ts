import { expect, test } from 'vitest';

import { createApiClient, createBookingParties } from '../support';
import { countOutcomes, listNotificationKinds } from '../support/inspection';
import { openSocket } from '../support/test-socket';
import { buildFutureRequest, POLLING, setUpDeployment } from './deployment';

const { database, pool, startServer } = await setUpDeployment();
// Both migrate the empty database at once. Only the first is behind a proxy.
const [first, second] = await Promise.all([
  startServer({ TRUSTED_PROXIES: '127.0.0.1' }),
  startServer(),
]);

await pool.query(`
  create table enqueued_runs (scheduled_at text);
  create function record_run() returns trigger language plpgsql as $$
    begin
      insert into public.enqueued_runs values (new.payload -> '_cron' ->> 'ts');
      return new;
    end $$;
  create trigger record_run before insert on graphile_worker._private_jobs
    for each row when (new.key = 'expire_bookings') execute function record_run()`);

async function requestCodeFrom(server, forwardedFor, index) {
  const response = await fetch(`${server.url}/api/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email: `gast-${index}@example.org` }),
  });
  return response.status;
}

async function exhaustClientLimit(server, getForwardedFor) {
  await database.deleteFrom('rateLimits').execute();
  await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      requestCodeFrom(server, getForwardedFor(index), index),
    ),
  );
}

test('delivers a booking made on one server to a socket on the other', async () => {
  const { guest, operator, venue } = await createBookingParties(first);
  const socket = await openSocket(second.url, operator.token);

  const booking = await guest.api.bookings.create(buildFutureRequest(venue.id));

  await expect
    .poll(() => socket.messages, POLLING)
    .toContainEqual({ type: 'booking_changed', bookingId: booking.id });
});

test('holds the limit of sign-in codes across both servers', async () => {
  const clients = [first, second].map(({ url }) => createApiClient(url));

  const outcomes = await countOutcomes(
    Array.from({ length: 12 }, (_, index) =>
      clients[index % 2].auth.requestCode({ email: 'gast@example.org' }),
    ),
  );

  expect(outcomes).toEqual({ fulfilled: 5, TOO_MANY_REQUESTS: 7 });
});

test('limits each client behind a trusted proxy separately', async () => {
  await exhaustClientLimit(first, () => '192.0.2.1');

  expect(await requestCodeFrom(first, '192.0.2.1', 60)).toBe(429);
  expect(await requestCodeFrom(first, '192.0.2.2', 60)).toBe(200);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  await exhaustClientLimit(second, (index) => `192.0.2.${index}`);

  expect(await requestCodeFrom(second, '192.0.2.200', 60)).toBe(429);
});

test('runs a scheduled job once for both servers', { timeout: 180_000 }, async () => {
  const { guest, venue } = await createBookingParties(first);
  const { id } = await guest.api.bookings.create(buildFutureRequest(venue.id));
  await database
    .updateTable('bookings')
    .set({ startsAt: new Date() })
    .where('id', '=', id)
    .execute();

  await expect.poll(() => listNotificationKinds(guest), POLLING).toEqual(['booking_expired']);

  const { rows } = await pool.query(
    'select distinct count(*) from enqueued_runs group by scheduled_at',
  );
  expect(rows).toEqual([{ count: 1 }]);
});
