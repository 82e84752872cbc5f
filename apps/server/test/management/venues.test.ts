import { UNKNOWN_SCHEDULE } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  buildVenueProfile,
  createOperator,
  createOwnedVenue,
  createPendingBooking,
  createUser,
  HEIDELBERG,
} from '../support';
import { countOutcomes } from '../support/inspection';

const server = await setUpServer();

const listNearbyNames = async (filter = {}) =>
  (await server.api.venues.listNearby({ ...HEIDELBERG, ...filter })).items.map(
    (venue) => venue.name,
  );

test('creates a draft with a normalized phone number and website', async () => {
  const { api } = await createUser(server);

  const venue = await api.venues.upsert(
    buildVenueProfile({ phone: '030/23125-000', website: ' example.org ' }),
  );

  expect(venue).toMatchObject({
    status: 'draft',
    phone: '+49 30 23125000',
    website: 'https://example.org',
  });
});

test('ignores a status and an owner in the input', async () => {
  const { api } = await createUser(server);
  const input = { ...buildVenueProfile(), status: 'published', ownerId: null };

  await api.venues.upsert(input);

  expect((await api.venues.listManaged()).items).toMatchObject([{ status: 'draft' }]);
});

test('takes the federal state from the pin', async () => {
  const { api } = await createUser(server);

  const { id } = await api.venues.upsert(buildVenueProfile({ lat: 52.52, lng: 13.4 }));

  expect((await api.venues.get({ id })).hours.state).toBe('BE');
});

test('refuses a pin outside Germany', async () => {
  const { api } = await createUser(server);

  const response = api.venues.upsert(buildVenueProfile({ lat: 0, lng: 0 }));

  await expect(response).rejects.toMatchObject({ code: 'ADDRESS_NOT_FOUND' });
});

test('lists a venue as soon as it is published', async () => {
  const { api } = await createOperator(server);
  const { id } = await api.venues.upsert(buildVenueProfile());

  await api.venues.setStatus({ id, status: 'published' });

  expect(await listNearbyNames()).toEqual(['Weinstube am Tor']);
});

test('refuses publication by an unverified user', async () => {
  const { api } = await createUser(server);
  const { id } = await api.venues.upsert(buildVenueProfile());

  const response = api.venues.setStatus({ id, status: 'published' });

  await expect(response).rejects.toMatchObject({ code: 'OPERATOR_NOT_VERIFIED' });
});

test('names what is missing for publication', async () => {
  const { operator, venue } = await createOwnedVenue(server, { status: 'draft', description: '' });

  const response = operator.api.venues.setStatus({ id: venue.id, status: 'published' });

  await expect(response).rejects.toMatchObject({
    code: 'VENUE_INCOMPLETE',
    data: { requirements: ['description'] },
  });
});

test.each(['draft', 'published'] as const)(
  'refuses to set a hidden venue to %s',
  async (status) => {
    const { operator, venue } = await createOwnedVenue(server, { status: 'hidden' });

    const response = operator.api.venues.setStatus({ id: venue.id, status });

    await expect(response).rejects.toMatchObject({ code: 'CONTENT_HIDDEN' });
  },
);

test('applies only one of several edits from the same copy', async () => {
  const { operator, venue } = await createOwnedVenue(server);

  const outcomes = await countOutcomes(
    ['A', 'B', 'C'].map((name) =>
      operator.api.venues.upsert(buildVenueProfile({ id: venue.id, version: venue.version, name })),
    ),
  );

  expect(outcomes).toEqual({ fulfilled: 1, STALE_VERSION: 2 });
});

test('applies new hours to the open-now filter at once', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const weekly = [{ weekday: 3, opens: '18:00', closes: '22:00' }];

  await operator.api.venues.setSchedule({ ...edit, schedule: { ...UNKNOWN_SCHEDULE, weekly } });

  expect(await listNearbyNames({ openNow: true })).toEqual([]);
});

test('keeps the name of a deleted venue in its past bookings', async () => {
  const { operator, guest, venue, booking } = await createPendingBooking(server);
  await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });
  server.clock.set(booking.endsAt);

  await operator.api.venues.delete({ id: venue.id });

  expect(await guest.api.bookings.get({ id: booking.id })).toMatchObject({
    status: 'confirmed',
    venue: { id: null, name: venue.name },
  });
});

test('refuses more than three areas', async () => {
  const { api } = await createUser(server);

  const response = api.venues.upsert(
    buildVenueProfile({ areas: ['restaurant', 'bar', 'pub', 'hotel'] }),
  );

  await expect(response).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('cancels the future bookings of a deleted venue', async () => {
  const { operator, guest, venue, booking } = await createPendingBooking(server);

  await operator.api.venues.delete({ id: venue.id });

  expect(await guest.api.bookings.get({ id: booking.id })).toMatchObject({
    status: 'cancelled',
    venue: { id: null, name: venue.name },
  });
});
