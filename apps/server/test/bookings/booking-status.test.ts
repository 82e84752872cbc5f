import { expect, test } from 'vitest';

import { expireBookings } from '../../src/bookings/booking-jobs';
import { setUpServer } from '../set-up-server';
import { createOperator, createPendingBooking, TEST_START_TIME } from '../support';
import { countOutcomes, listNotificationKinds } from '../support/inspection';

const server = await setUpServer();
const RACE_COUNT = 15;

function setStatus(user, booking, status, reason?) {
  return user.api.bookings.setStatus({ id: booking.id, status, reason });
}

test('records a confirmation in the history and tells the guest', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);

  await setStatus(operator, booking, 'confirmed');

  expect((await guest.api.bookings.get({ id: booking.id })).history).toMatchObject([
    { status: 'pending', actor: 'guest' },
    { status: 'confirmed', actor: 'operator' },
  ]);
  expect(await listNotificationKinds(guest)).toEqual(['booking_confirmed']);
});

test.each([undefined, '  '])('rejects a decline with the reason %j', async (reason) => {
  const { operator, booking } = await createPendingBooking(server);

  await expect(setStatus(operator, booking, 'declined', reason)).rejects.toMatchObject({
    code: 'REASON_REQUIRED',
  });
});

test('shows the guest the reason of a decline', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);

  await setStatus(operator, booking, 'declined', 'Ausgebucht');

  expect(await guest.api.bookings.get({ id: booking.id })).toMatchObject({
    status: 'declined',
    reason: 'Ausgebucht',
  });
});

test('lets the operator cancel a confirmed booking only with a reason', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);
  await setStatus(operator, booking, 'confirmed');

  await expect(setStatus(operator, booking, 'cancelled')).rejects.toMatchObject({
    code: 'REASON_REQUIRED',
  });
  await setStatus(operator, booking, 'cancelled', 'Wasserschaden');

  expect(await listNotificationKinds(guest)).toContain('booking_cancelled_by_operator');
});

test('does not let the guest confirm', async () => {
  const { guest, booking } = await createPendingBooking(server);

  await expect(setStatus(guest, booking, 'confirmed')).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('hides a booking from another operator', async () => {
  const { booking } = await createPendingBooking(server);
  const stranger = await createOperator(server);

  const outcomes = await countOutcomes([
    stranger.api.bookings.get({ id: booking.id }),
    setStatus(stranger, booking, 'confirmed'),
  ]);

  expect(outcomes).toEqual({ NOT_FOUND: 2 });
});

test('rejects a cancellation after the start', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);
  await setStatus(operator, booking, 'confirmed');
  server.clock.set(booking.startsAt);

  await expect(setStatus(guest, booking, 'cancelled')).rejects.toMatchObject({
    code: 'TRANSITION_NOT_ALLOWED',
  });
});

test('applies expiry to reads and writes before the job has run', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);
  server.clock.set(booking.startsAt);

  expect((await guest.api.bookings.get({ id: booking.id })).status).toBe('expired');
  await expect(setStatus(operator, booking, 'confirmed')).rejects.toMatchObject({
    data: { status: 'expired' },
  });
});

test('tells both parties of an expiry once', async () => {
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

test('lets exactly one of a concurrent decline, cancellation and expiry win, and announces it', async () => {
  const expectedKinds = {
    declined: [['booking_declined'], ['booking_requested']],
    cancelled: [[], ['booking_requested', 'booking_cancelled_by_guest']],
    expired: [['booking_expired'], ['booking_requested', 'booking_missed']],
  };
  for (let round = 0; round < RACE_COUNT; round++) {
    server.clock.set(TEST_START_TIME);
    const { guest, operator, booking } = await createPendingBooking(server);
    // A server whose clock is ahead runs the job while this one still accepts changes.
    const laterDependencies = {
      ...server.dependencies,
      clock: { now: () => new Date(booking.startsAt) },
    };

    await Promise.allSettled([
      setStatus(operator, booking, 'declined', 'Ausgebucht'),
      setStatus(guest, booking, 'cancelled'),
      server.api.legal.getLinks().then(() => expireBookings(laterDependencies)),
    ]);

    const { status, history } = await guest.api.bookings.get({ id: booking.id });
    expect(history).toHaveLength(2);
    expect([await listNotificationKinds(guest), await listNotificationKinds(operator)]).toEqual(
      expectedKinds[status],
    );
  }
});

test('never leaves a booking confirmed that the guest cancelled concurrently', async () => {
  for (let round = 0; round < RACE_COUNT; round++) {
    const { guest, operator, booking } = await createPendingBooking(server);

    const [confirmation] = await Promise.allSettled([
      setStatus(operator, booking, 'confirmed'),
      setStatus(guest, booking, 'cancelled'),
    ]);

    expect((await operator.api.bookings.get({ id: booking.id })).status).toBe('cancelled');
    expect(await listNotificationKinds(guest)).toEqual(
      confirmation.status === 'fulfilled' ? ['booking_confirmed'] : [],
    );
  }
});
