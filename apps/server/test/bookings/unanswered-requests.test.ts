import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createPendingBooking } from '../support';
import { listNotificationKinds } from '../support/inspection';
import { setStatus } from './set-status';

const server = await setUpServer();

test('shows a booking as expired before the job has run', async () => {
  const { guest, booking } = await createPendingBooking(server);
  server.clock.set(booking.startsAt);

  expect((await guest.api.bookings.get({ id: booking.id })).status).toBe('expired');
});

test('refuses to confirm an expired booking before the job has run', async () => {
  const { operator, booking } = await createPendingBooking(server);
  server.clock.set(booking.startsAt);

  await expect(setStatus(operator, booking, 'confirmed')).rejects.toMatchObject({
    data: { status: 'expired' },
  });
});

test('notifies both parties of an expiry once', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);
  server.clock.set(booking.startsAt);

  await server.runJobs();
  await server.runJobs();

  expect(await listNotificationKinds(guest)).toEqual(['booking_expired']);
  expect(await listNotificationKinds(operator)).toEqual(['booking_requested', 'booking_missed']);
});

test('reminds the operator once of an unanswered request', async () => {
  const { operator } = await createPendingBooking(server);

  for (const minuteCount of [119, 1, 240]) {
    server.clock.advanceMinutes(minuteCount);
    await server.runJobs();
  }

  expect(await listNotificationKinds(operator)).toEqual(['booking_requested', 'booking_reminder']);
});

test('sends no reminder for an answered request', async () => {
  const { operator, booking } = await createPendingBooking(server);
  await setStatus(operator, booking, 'confirmed');

  server.clock.advanceMinutes(120);
  await server.runJobs();

  expect(await listNotificationKinds(operator)).toEqual(['booking_requested']);
});
