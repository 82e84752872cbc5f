import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  buildBookingRequest,
  buildWeeklyHours,
  createBookingParties,
  createPendingBooking,
} from '../support';
import { listNotificationKinds } from '../support/inspection';

const server = await setUpServer();

test('lists a new request as pending for the guest and in the inbox', async () => {
  const { guest, operator, booking } = await createPendingBooking(server);

  const expected = [{ id: booking.id, status: 'pending', partySize: 4, time: '19:00' }];
  expect((await guest.api.bookings.listForCurrentUser({})).items).toMatchObject(expected);
  expect((await operator.api.bookings.listInbox({})).items).toMatchObject(expected);
});

test('creates one booking and one notification for repeated requests with one key', async () => {
  const { guest, operator, venue } = await createBookingParties(server);
  const request = buildBookingRequest(venue.id);

  const bookings = await Promise.all([1, 2, 3].map(() => guest.api.bookings.create(request)));

  expect(new Set(bookings.map((booking) => booking.id)).size).toBe(1);
  expect(await listNotificationKinds(operator)).toEqual(['booking_requested']);
});

test('rejects a used idempotency key with other values', async () => {
  const { guest, venue } = await createBookingParties(server);
  const request = buildBookingRequest(venue.id);
  const booking = await guest.api.bookings.create(request);

  const response = guest.api.bookings.create({ ...request, partySize: 6 });

  await expect(response).rejects.toMatchObject({
    code: 'IDEMPOTENCY_KEY_REUSED',
    data: { bookingId: booking.id },
  });
});

test('rejects a table outside the opening hours with the field and the reason', async () => {
  const { guest, venue } = await createBookingParties(server, {
    schedule: { weekly: buildWeeklyHours('17:00', '22:00') },
  });

  const response = guest.api.bookings.create(buildBookingRequest(venue.id, { time: '10:00' }));

  await expect(response).rejects.toMatchObject({
    code: 'OUTSIDE_OPENING_HOURS',
    data: { issues: [{ field: 'time', code: 'OUTSIDE_OPENING_HOURS' }] },
  });
});

test.each([
  [
    'a type that the venue does not offer',
    { bookingTypes: ['lodging'] },
    'BOOKING_TYPE_NOT_OFFERED',
  ],
  [
    'a venue without an owner',
    { ownerId: null, bookingTypes: ['table'] },
    'BOOKING_TYPE_NOT_OFFERED',
  ],
  ['a draft', { status: 'draft' }, 'NOT_FOUND'],
  ['a hidden venue', { status: 'hidden' }, 'NOT_FOUND'],
])('rejects a request for %s', async (_title, venueValues, code) => {
  const { guest, venue } = await createBookingParties(server, venueValues);

  await expect(guest.api.bookings.create(buildBookingRequest(venue.id))).rejects.toMatchObject({
    code,
  });
});

test('keeps the Berlin time of a table across the change to daylight saving', async () => {
  server.clock.set('2027-03-20T10:00Z');

  const { booking } = await createPendingBooking(server, { date: '2027-04-02' });
  await server.runJobs();

  expect(booking).toMatchObject({
    date: '2027-04-02',
    time: '19:00',
    startsAt: '2027-04-02T17:00:00.000Z',
  });
  expect(server.mailer.sentMails[0].text).toContain('Fr., 2. Apr. 2027, 19:00');
});

test.each([
  [
    { type: 'lodging', endDate: '2027-01-17', rooms: 2 },
    { time: null, endDate: '2027-01-17', rooms: 2, startsAt: '2027-01-15T14:00:00.000Z' },
  ],
  [
    { type: 'catering', rooms: 2, partySize: 500 },
    { time: null, rooms: null, startsAt: '2027-01-15T11:00:00.000Z' },
  ],
  [
    { type: 'event_room', endTime: '02:00' },
    { endTime: '02:00', endsAt: '2027-01-16T01:00:00.000Z' },
  ],
])('stores the fields of %j', async (values, expected) => {
  const { booking } = await createPendingBooking(server, values);

  expect(booking).toMatchObject(expected);
});

test('fills an empty profile with the contact data', async () => {
  const { guest } = await createPendingBooking(server, { contactPhone: '0171/39200-12' });

  expect(await guest.api.account.get()).toMatchObject({
    displayName: 'Erika Mustermann',
    phone: '+49 171 3920012',
  });
});
