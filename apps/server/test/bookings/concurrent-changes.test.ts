import { expect, test } from 'vitest';

import { expireBookings } from '../../src/bookings/booking-jobs';
import { setUpServer } from '../set-up-server';
import { createPendingBooking, TEST_START_TIME } from '../support';
import { listNotificationKinds } from '../support/inspection';
import { setStatus } from './set-status';

const server = await setUpServer();
const RACE_COUNT = 15;

test('lets exactly one of a concurrent decline, cancellation and expiry win', async () => {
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
      // The request delays the job by as much as the two changes are delayed.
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
