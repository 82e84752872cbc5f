import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { recoverJobs } from '../../src/jobs/recover-jobs';
import { notifyUser } from '../../src/notifications/notify-user';
import { setUpServer } from '../set-up-server';
import {
  buildBookingRequest,
  createBookingParties,
  createPendingBooking,
  createUser,
} from '../support';
import { listAllPages } from '../support/inspection';

const server = await setUpServer();
const device = { token: 'ExponentPushToken[device-1]', platform: 'ios' };

async function bookWithOperatorDevice(beforeBooking = async (_parties) => {}) {
  const parties = await createBookingParties(server);
  await parties.operator.api.notifications.registerPushToken(device);
  await beforeBooking(parties);
  const booking = await parties.guest.api.bookings.create(buildBookingRequest(parties.venue.id));
  await server.runJobs();
  return booking;
}

test("pushes a request to the operator's device, without contact data", async () => {
  const booking = await bookWithOperatorDevice();

  expect(server.pushSender.sentMessages).toMatchObject([
    {
      to: device.token,
      title: 'Neue Anfrage',
      body: 'Zur Alten Kelter\u00a0· Fr., 15. Jan. 2027, 19:00\u00a0· 4\u00a0Personen',
      data: { bookingId: booking.id },
    },
  ]);
});

test('pushes nothing to a device that signed out', async () => {
  await bookWithOperatorDevice(({ operator }) => operator.api.auth.signOut());

  expect(server.pushSender.sentMessages).toEqual([]);
});

test('pushes nothing to a device on which another user has signed in', async () => {
  await bookWithOperatorDevice(({ guest }) => guest.api.notifications.registerPushToken(device));

  expect(server.pushSender.sentMessages).toEqual([]);
});

test("mails a decline with its reason in the guest's language", async () => {
  const { guest, operator, booking } = await createPendingBooking(server, {
    type: 'lodging',
    date: '2027-03-27',
    endDate: '2027-03-29',
    rooms: 1,
  });
  await guest.api.account.update({ locale: 'en' });
  await operator.api.bookings.setStatus({
    id: booking.id,
    status: 'declined',
    reason: 'Fully booked',
  });

  await server.runJobs();

  const mail = server.mailer.sentMails.find(({ to }) => to === guest.email);
  expect(mail.subject).toMatch(
    /^Request declined: Zur Alten Kelter, Sat,? 27 Mar 2027 – Mon,? 29 Mar 2027, 2 nights$/,
  );
  expect(mail.text).toContain('Reason: Fully booked');
});

test("escapes the guest's text in the HTML mail", async () => {
  await createPendingBooking(server, { note: '<a href="https://example.org">Fenster</a>' });

  await server.runJobs();

  expect(server.mailer.sentMails[0].html).toContain(
    '&lt;a href=&quot;https://example.org&quot;&gt;Fenster',
  );
});

test('retries a mail after an outage', async () => {
  server.mailer.isFailing = true;
  const { operator } = await createPendingBooking(server);
  await server.runJobs();
  server.mailer.isFailing = false;

  await sql`update graphile_worker._private_jobs set run_at = now()`.execute(server.database);
  await server.runJobs();

  expect(server.mailer.sentMails).toMatchObject([{ to: operator.email }]);
});

test('caps the delay before a retry at two minutes', async () => {
  await createPendingBooking(server);
  await sql`update graphile_worker._private_jobs set attempts = 10, run_at = now() + '6 hours'`.execute(
    server.database,
  );

  await recoverJobs(server.database, 120);

  const { rows } =
    await sql`select task_identifier from graphile_worker.jobs where run_at <= now() + '2 minutes'`.execute(
      server.database,
    );
  expect(rows).toEqual([{ taskIdentifier: 'send_mail' }]);
});

test('marks the notifications of one booking as read', async () => {
  const { guest, operator, venue, booking } = await createPendingBooking(server);
  await guest.api.bookings.create(buildBookingRequest(venue.id));

  expect(await operator.api.notifications.markRead({ bookingId: booking.id })).toEqual({
    unreadCount: 1,
  });
});

test("does not mark another user's notifications as read", async () => {
  const { guest, operator } = await createPendingBooking(server);

  await guest.api.notifications.markRead({});

  expect((await operator.api.notifications.list({})).unreadCount).toBe(1);
});

test('pages through notifications, newest first', async () => {
  const user = await createUser(server);
  const subjects = Array.from({ length: 25 }, (_, index) => `Foto ${index}`);
  for (const subject of subjects) {
    await notifyUser(
      server.database,
      { userId: user.id, kind: 'content_hidden', subject },
      server.clock.now(),
    );
  }

  const notifications = await listAllPages((cursor) => user.api.notifications.list({ cursor }));

  expect(notifications.map(({ body }) => /Foto \d+/.exec(body)[0])).toEqual(subjects.toReversed());
});
