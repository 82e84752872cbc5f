import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createOperator, createPendingBooking } from '../support';
import { countOutcomes, listNotificationKinds } from '../support/inspection';
import { setStatus } from './set-status';

const server = await setUpServer();

test('records a confirmation in the history', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);

  await setStatus(operator, booking, 'confirmed');

  expect((await guest.api.bookings.get({ id: booking.id })).history).toMatchObject([
    { status: 'pending', actor: 'guest' },
    { status: 'confirmed', actor: 'operator' },
  ]);
});

test('notifies the guest of a confirmation', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);

  await setStatus(operator, booking, 'confirmed');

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

test("rejects the operator's cancellation without a reason", async () => {
  const { operator, booking } = await createPendingBooking(server);
  await setStatus(operator, booking, 'confirmed');

  await expect(setStatus(operator, booking, 'cancelled')).rejects.toMatchObject({
    code: 'REASON_REQUIRED',
  });
});

test("notifies the guest of the operator's cancellation", async () => {
  const { guest, operator, booking } = await createPendingBooking(server);
  await setStatus(operator, booking, 'confirmed');

  await setStatus(operator, booking, 'cancelled', 'Wasserschaden');

  expect(await listNotificationKinds(guest)).toContain('booking_cancelled_by_operator');
});

test('does not let the guest confirm', async () => {
  const { guest, booking } = await createPendingBooking(server);

  await expect(setStatus(guest, booking, 'confirmed')).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('hides a booking from another operator', async () => {
  const { booking } = await createPendingBooking(server);
  const otherOperator = await createOperator(server);

  const outcomes = await countOutcomes([
    otherOperator.api.bookings.get({ id: booking.id }),
    setStatus(otherOperator, booking, 'confirmed'),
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
