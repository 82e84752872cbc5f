import { expect, test, vi } from 'vitest';

import { createApiClient, createOperator, createUser, createVenue } from '../support';
import { buildFutureRequest, POLLING, setUpDeployment } from './deployment';

const GUEST_COUNT = 25;
const BOOKINGS_PER_GUEST = 40;
const ENVIRONMENT = { JOB_LEASE_SECONDS: '15', REQUESTS_PER_MINUTE: '100000' };

const { pool, smtp, startServer } = await setUpDeployment();

async function countRows(query) {
  return (await pool.query(`select count(*) from ${query}`)).rows[0].count;
}

/** Repeats a request with the same idempotency key, on each server in turn, as a client would. */
function bookWithRetries(servers, guest, request, serverIndex) {
  let attemptCount = serverIndex;
  return vi.waitFor(
    () =>
      createApiClient(servers[attemptCount++ % servers.length].url, guest.token).bookings.create(
        request,
      ),
    POLLING,
  );
}

/** Suspends `server` at a moment when its job runner holds a job, and kills it. */
async function killWhileHoldingJob(server, remainingServer) {
  // With the other server suspended, a job that gets locked can only be this server's.
  remainingServer.child.kill('SIGSTOP');
  const { rows } = await pool.query('select now()::text as since');
  await vi.waitUntil(async () => {
    server.child.kill('SIGSTOP');
    const isHoldingJob =
      (await countRows(`graphile_worker.jobs where locked_at > '${rows[0].since}'`)) > 0;
    server.child.kill(isHoldingJob ? 'SIGKILL' : 'SIGCONT');
    return isHoldingJob;
  }, POLLING);
  remainingServer.child.kill('SIGCONT');
}

test(
  'loses no booking and no notification to a killed server, lost connections and an SMTP outage',
  { timeout: 420_000 },
  async () => {
    const servers = await Promise.all([startServer(ENVIRONMENT), startServer(ENVIRONMENT)]);
    const [killedServer, remainingServer] = servers;
    const operator = await createOperator(remainingServer);
    const acknowledgedIds = [];

    async function bookAsNewGuest(_, guestIndex) {
      const guest = await createUser(remainingServer);
      const venue = await createVenue(remainingServer, { ownerId: operator.id });
      for (let index = 0; index < BOOKINGS_PER_GUEST; index++) {
        // The guest's retries must not use up the hourly limit of requests.
        await pool.query('delete from rate_limits');
        acknowledgedIds.push(
          (await bookWithRetries(servers, guest, buildFutureRequest(venue.id), guestIndex)).id,
        );
      }
    }

    async function causeFaults() {
      const waitForBookings = (count) =>
        vi.waitUntil(() => acknowledgedIds.length >= count, { ...POLLING, interval: 10 });
      await waitForBookings(150);
      await killWhileHoldingJob(killedServer, remainingServer);
      await waitForBookings(450);
      await pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'server under test'`);
      await waitForBookings(650);
      await smtp.stop();
      await waitForBookings(850);
      await smtp.restart();
    }

    await Promise.all([causeFaults(), ...Array.from({ length: GUEST_COUNT }, bookAsNewGuest)]);

    const { rows: bookings } = await pool.query('select id from bookings order by id');
    expect(bookings).toHaveLength(1000);
    expect(bookings.map(({ id }) => id)).toEqual(acknowledgedIds.toSorted());
    expect(await countRows('notifications')).toBe(1000);
    const countMailedBookings = () =>
      new Set(smtp.mails.map(({ source }) => /bookings\/([\w-]{36})/.exec(source)[1])).size;
    await expect.poll(countMailedBookings, { ...POLLING, timeout: 240_000 }).toBe(1000);
  },
);
