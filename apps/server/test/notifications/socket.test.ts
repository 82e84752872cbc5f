import { SOCKET_UNAUTHORIZED_CODE } from '@restaurant-finder/domain';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  buildBookingRequest,
  createBookingParties,
  createPendingBooking,
  createUser,
} from '../support';
import { openSocket } from '../support/test-socket';

const server = await setUpServer();
const POLLING = { timeout: 20_000 };

test('sends a new request to the operator with its notification', async () => {
  const { guest, operator, venue } = await createBookingParties(server);
  const socket = await openSocket(server.url, operator.token);

  const { id: bookingId } = await guest.api.bookings.create(buildBookingRequest(venue.id));

  await expect
    .poll(() => socket.messages, POLLING)
    .toMatchObject([
      { type: 'booking_changed', bookingId },
      { type: 'notification', notification: { bookingId, title: 'Neue Anfrage' } },
    ]);
});

test('sends a change to the guest and to no other user', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);
  const otherUserSocket = await openSocket(server.url, (await createUser(server)).token);
  const guestSocket = await openSocket(server.url, guest.token);

  await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });

  await expect.poll(() => guestSocket.messages, POLLING).toHaveLength(2);
  expect(otherUserSocket.messages).toEqual([]);
});

test('closes a socket with an invalid token', async () => {
  const socket = await openSocket(server.url, 'invalid');

  expect(await socket.closeCode).toBe(SOCKET_UNAUTHORIZED_CODE);
});

test('closes the socket of a session that signs out', async () => {
  const user = await createUser(server);
  const socket = await openSocket(server.url, user.token);

  await user.api.auth.signOut();

  expect(await socket.closeCode).toBe(SOCKET_UNAUTHORIZED_CODE);
});

test('makes clients reconnect after losing the listening connection, and then serves them', async () => {
  const { guest, operator, venue } = await createBookingParties(server);
  const firstSocket = await openSocket(server.url, operator.token);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(server.database);

  expect(await firstSocket.closeCode).toBe(1013);
  await vi.waitFor(async () => {
    const socket = await openSocket(server.url, operator.token);
    await guest.api.bookings.create(buildBookingRequest(venue.id));
    await expect.poll(() => socket.messages).toHaveLength(2);
  }, POLLING);
});
