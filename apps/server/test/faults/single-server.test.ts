import { expect, test, vi } from 'vitest';

import { createApiClient, createBookingParties, createOperator, createVenue } from '../support';
import { openSocket } from '../support/test-socket';
import { buildFutureRequest, POLLING, setUpDeployment } from './deployment';

const { pool, smtp, startServer } = await setUpDeployment();

test('finishes a running request on SIGTERM, and then exits', async () => {
  const server = await startServer();
  const { guest, venue } = await createBookingParties(server);
  const socket = await openSocket(server.url, guest.token);
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; select from venues for update');
  const response = guest.api.bookings.create(buildFutureRequest(venue.id));
  await vi.waitUntil(
    async () =>
      (
        await pool.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        )
      ).rowCount,
    POLLING,
  );

  server.child.kill('SIGTERM');
  await socket.closeCode;
  await lockHolder.query('commit');
  lockHolder.release();

  expect((await response).status).toBe('pending');
  expect(await server.exit).toEqual([0, null]);
});

test(
  'logs no code, token, contact data or position, even for failures',
  { timeout: 120_000 },
  async () => {
    const server = await startServer();
    const email = 'erika@example.org';
    await createApiClient(server.url).auth.requestCode({ email });
    const [, code] = /Subject: (\d{6})/.exec(
      smtp.mails.findLast(({ recipient }) => recipient === email).source,
    );
    const { token } = await createApiClient(server.url).auth.verifyCode({ email, code });
    const api = createApiClient(server.url, token);
    const operator = await createOperator(server, { email: 'unknown@example.org' });
    const venue = await createVenue(server, { ownerId: operator.id });

    await openSocket(server.url, token);
    await api.venues.listNearby({ lat: 49.41234, lng: 8.71234 });
    await fetch(`${server.url}/api/unknown?lat=49.41234`);
    await api.bookings.create(buildFutureRequest(venue.id));
    // The driver's error for a violated constraint repeats the whole row.
    await pool.query('alter table bookings add check (party_size <> 7)');
    await expect(
      api.bookings.create(buildFutureRequest(venue.id, { partySize: 7 })),
    ).rejects.toMatchObject({ status: 500 });
    await expect.poll(server.getLog, POLLING).toMatch(/SMTP delivery failed/);
    server.child.kill('SIGTERM');
    await server.exit;

    expect(server.getLog()).toContain('violates check constraint');
    expect(server.getLog()).not.toMatch(
      new RegExp(
        `(?<![\\d.])${code}\\b|${token}|@example|Mustermann|171.?3920012|49\\.41234|8\\.71234`,
      ),
    );
  },
);

test('refuses requests past the limit for each minute', { timeout: 120_000 }, async () => {
  const api = createApiClient((await startServer({ REQUESTS_PER_MINUTE: '2' })).url);
  await Promise.all([api.legal.getLinks(), api.legal.getLinks()]);

  await expect(api.legal.getLinks()).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
});
