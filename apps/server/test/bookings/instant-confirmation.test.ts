import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  buildBookingRequest,
  buildWeeklyHours,
  createBookingParties,
  createPendingBooking,
  createUser,
} from '../support';
import { listNotificationKinds } from '../support/inspection';

const server = await setUpServer();
const instantConfirmation = {
  seatCount: 10,
  durationMinutes: 120,
  maxPartySize: 6,
  leadMinutes: 60,
};

async function setUpVenue(venueValues = {}) {
  const parties = await createBookingParties(server, venueValues);
  const venueId = parties.venue.id;
  await parties.operator.api.bookingSettings.setInstantConfirmation({
    venueId,
    version: parties.venue.version,
    instantConfirmation,
  });
  return {
    ...parties,
    venueId,
    book: (values = {}) => parties.guest.api.bookings.create(buildBookingRequest(venueId, values)),
  };
}

test('refuses settings from a stale copy', async () => {
  const { operator, venue } = await setUpVenue();

  const response = operator.api.bookingSettings.setInstantConfirmation({
    venueId: venue.id,
    version: venue.version,
    instantConfirmation: null,
  });

  await expect(response).rejects.toMatchObject({ code: 'STALE_VERSION' });
});

test('is off by default', async () => {
  const { operator, venue } = await createPendingBooking(server);

  expect(await operator.api.venues.getManaged({ id: venue.id })).toMatchObject({
    instantConfirmation: null,
  });
});

test('confirms a table at once', async () => {
  const { book } = await setUpVenue();

  expect((await book()).status).toBe('confirmed');
});

test('notifies both parties of an instant confirmation', async () => {
  const { guest, operator, book } = await setUpVenue();

  await book();

  expect(await listNotificationKinds(guest)).toEqual(['booking_confirmed']);
  expect(await listNotificationKinds(operator)).toEqual(['booking_confirmed_instantly']);
});

test.each([
  ['a party above the maximum', { partySize: 7 }],
  ['a time within the lead time', { date: '2027-01-14', time: '13:00' }],
  ['another booking type', { type: 'event_room', endTime: '22:00' }],
])('leaves %s pending', async (_title, values) => {
  const { book } = await setUpVenue();

  expect((await book(values)).status).toBe('pending');
});

test('counts a manually confirmed booking against the seats', async () => {
  const { operator, book } = await setUpVenue();
  const { id } = await book({ partySize: 8 });
  await operator.api.bookings.setStatus({ id, status: 'confirmed' });

  expect((await book({ partySize: 3 })).status).toBe('pending');
});

test('does not add up parties that do not overlap in time', async () => {
  const { book } = await setUpVenue();
  await book({ time: '18:00', partySize: 6 });
  await book({ time: '20:00', partySize: 6 });

  expect((await book({ time: '19:00', partySize: 4 })).status).toBe('confirmed');
});

test('frees the seats of a cancelled booking', async () => {
  const { guest, book } = await setUpVenue();
  const { id } = await book({ partySize: 6 });
  await guest.api.bookings.setStatus({ id, status: 'cancelled' });

  expect((await book({ partySize: 6 })).status).toBe('confirmed');
});

test('confirms exactly the capacity among 100 concurrent requests', async () => {
  const { venueId } = await setUpVenue();
  const guests = await Promise.all(Array.from({ length: 100 }, () => createUser(server)));

  const bookings = await Promise.all(
    guests.map((guest) =>
      guest.api.bookings.create(buildBookingRequest(venueId, { partySize: 2 })),
    ),
  );

  expect(bookings.filter((booking) => booking.status === 'confirmed')).toHaveLength(5);
});

test('marks the slots that confirm at once', async () => {
  const { venueId, book } = await setUpVenue({
    schedule: { weekly: buildWeeklyHours('17:00', '22:00') },
  });
  await book({ time: '19:00', partySize: 6 });

  const { items } = await server.api.bookings.listSlots({
    venueId,
    date: '2027-01-15',
    partySize: 5,
  });

  expect(items).toHaveLength(10);
  expect(items.filter((slot) => slot.isInstant).map((slot) => slot.time)).toEqual([
    '17:00',
    '21:00',
    '21:30',
  ]);
});
