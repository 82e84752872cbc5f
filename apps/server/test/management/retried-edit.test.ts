import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createOwnedVenue } from '../support';

const server = await setUpServer();

async function saveBookingTypes() {
  const { operator, edit } = await createOwnedVenue(server);
  const input = { ...edit, idempotencyKey: crypto.randomUUID(), bookingTypes: ['table'] };
  const { version } = await operator.api.venues.setBookingTypes(input);
  return { venues: operator.api.venues, input, version };
}

test('accepts the outdated version of a retried edit, with its latest values', async () => {
  const { venues, input } = await saveBookingTypes();

  const venue = await venues.setBookingTypes({ ...input, bookingTypes: ['lodging'] });

  expect(venue.bookingTypes).toEqual(['lodging']);
});

test('refuses a retry after another edit', async () => {
  const { venues, input, version } = await saveBookingTypes();
  await venues.setBookingTypes({ venueId: input.venueId, version, bookingTypes: [] });

  await expect(venues.setBookingTypes(input)).rejects.toMatchObject({ code: 'STALE_VERSION' });
});
