import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { buildBookingRequest, createBookingParties } from '../support';

const server = await setUpServer();
const date = '2027-01-15';

async function blockDate() {
  const { guest, operator, venue } = await createBookingParties(server);
  const setBlocked = (isBlocked) =>
    operator.api.bookingSettings.setDateBlocked({ venueId: venue.id, date, isBlocked });
  await setBlocked(true);
  const book = () => guest.api.bookings.create(buildBookingRequest(venue.id, { date }));
  return { venueId: venue.id, setBlocked, book };
}

test('offers no slot on a blocked date', async () => {
  const { venueId } = await blockDate();

  expect((await server.api.bookings.listSlots({ venueId, date, partySize: 2 })).items).toEqual([]);
});

test('refuses a request for a blocked date', async () => {
  const { book } = await blockDate();

  await expect(book()).rejects.toMatchObject({ code: 'DATE_BLOCKED' });
});

test('takes requests again after a date is unblocked', async () => {
  const { setBlocked, book } = await blockDate();

  await setBlocked(false);

  expect((await book()).status).toBe('pending');
});
