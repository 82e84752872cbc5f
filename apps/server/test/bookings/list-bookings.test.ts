import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  buildBookingRequest,
  createBookingParties,
  createPendingBooking,
  createPhoto,
  createVenue,
} from '../support';
import { listAllPages } from '../support/inspection';

const server = await setUpServer();

function getIds(page) {
  return page.items.map((booking) => booking.id);
}

test('moves a booking from upcoming to past when it ends', async () => {
  const { guest, booking } = await createPendingBooking(server);
  server.clock.set(booking.endsAt);

  expect(getIds(await guest.api.bookings.listForCurrentUser({ period: 'upcoming' }))).toEqual([]);
  expect(getIds(await guest.api.bookings.listForCurrentUser({ period: 'past' }))).toEqual([
    booking.id,
  ]);
});

test('keeps a stay of 30 nights upcoming until its last morning', async () => {
  const { guest, booking } = await createPendingBooking(server, {
    type: 'lodging',
    endDate: '2027-02-14',
    rooms: 1,
  });
  server.clock.set('2027-02-14T10:59+01:00');

  expect(getIds(await guest.api.bookings.listForCurrentUser({}))).toEqual([booking.id]);
});

test('sorts bookings into the sections of the inbox', async () => {
  const { guest, operator, venue } = await createBookingParties(server);
  const [open, confirmed, cancelled] = await Promise.all(
    [1, 2, 3].map(() => guest.api.bookings.create(buildBookingRequest(venue.id))),
  );
  await operator.api.bookings.setStatus({ id: confirmed.id, status: 'confirmed' });
  await guest.api.bookings.setStatus({ id: cancelled.id, status: 'cancelled' });

  const pages = await Promise.all(
    ['open', 'confirmed', 'done'].map((section) => operator.api.bookings.listInbox({ section })),
  );

  expect(pages.map(getIds)).toEqual([[open.id], [confirmed.id], [cancelled.id]]);
});

test('pages through the bookings of two venues with equal start times', async () => {
  const { guest, operator, venue } = await createBookingParties(server);
  const venues = [venue, await createVenue(server, { ownerId: operator.id })];
  const ids = [];
  for (let index = 0; index < 45; index++) {
    ids.push((await guest.api.bookings.create(buildBookingRequest(venues[index % 2].id))).id);
  }

  const bookings = await listAllPages((cursor) => operator.api.bookings.listInbox({ cursor }));

  expect(bookings.map((booking) => booking.id)).toEqual(ids.toSorted());
});

test('filters the inbox by venue and day', async () => {
  const { guest, operator, venue, booking } = await createPendingBooking(server);
  const otherVenue = await createVenue(server, { ownerId: operator.id });
  await guest.api.bookings.create(buildBookingRequest(otherVenue.id));
  await guest.api.bookings.create(buildBookingRequest(venue.id, { date: '2027-01-16' }));

  const page = await operator.api.bookings.listInbox({ venueId: venue.id, date: booking.date });

  expect(getIds(page)).toEqual([booking.id]);
});

test("counts the open requests and today's confirmed guests", async () => {
  const { guest, operator, venue } = await createPendingBooking(server);
  const { id } = await guest.api.bookings.create(
    buildBookingRequest(venue.id, { date: '2027-01-14', partySize: 6 }),
  );
  await operator.api.bookings.setStatus({ id, status: 'confirmed' });

  expect(await operator.api.bookings.getInboxSummary()).toEqual({
    openCount: 1,
    venues: [{ id: venue.id, name: venue.name, openCount: 1, guestCountToday: 6 }],
  });
});

test("shows the venue's current cover photo", async () => {
  const { guest, venue, booking } = await createPendingBooking(server);
  const photo = await createPhoto(server, venue.id);

  expect((await guest.api.bookings.get({ id: booking.id })).venue.coverPhoto?.id).toBe(photo.id);
});
