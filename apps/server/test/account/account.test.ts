import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createMenu, createPendingBooking, createUser } from '../support';

const server = await setUpServer();

test('stores a trimmed name and a normalized phone number', async () => {
  const user = await createUser(server);

  await user.api.account.update({ displayName: ' Erika ', phone: '(030) 23125-123' });

  expect(await user.api.account.get()).toMatchObject({
    displayName: 'Erika',
    phone: '+49 30 23125123',
  });
});

test('rejects an invalid phone number', async () => {
  const user = await createUser(server);

  await expect(user.api.account.update({ phone: '12' })).rejects.toMatchObject({
    code: 'PHONE_INVALID',
  });
});

test('ignores a role in a profile update', async () => {
  const user = await createUser(server);

  expect((await user.api.account.update({ locale: 'en', role: 'moderator' })).role).toBe('guest');
});

test('rejects feedback of fewer than 10 characters', async () => {
  const user = await createUser(server);

  await expect(
    user.api.feedback.create({ text: 'zu kurz     ', appVersion: '1.0.0' }),
  ).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test("exports a guest's data", async () => {
  const { guest, venue, booking } = await createPendingBooking(server);
  await guest.api.favourites.add({ venueId: venue.id });
  await guest.api.feedback.create({ text: 'Bitte mehr Bäckereien.', appVersion: '1.0.0' });

  expect(await guest.api.account.export()).toMatchObject({
    profile: { email: guest.email },
    bookings: [{ id: booking.id, contactName: 'Erika Mustermann' }],
    favourites: [{ venueName: venue.name }],
    feedback: [{ text: 'Bitte mehr Bäckereien.' }],
  });
});

test("exports an operator's venues without the guests' data", async () => {
  const { operator, venue } = await createPendingBooking(server);
  await createMenu(server, venue.id, [{ name: 'Maultaschen' }]);

  const data = await operator.api.account.export();

  expect(data.venues).toMatchObject({
    profiles: [{ id: venue.id }],
    menuItems: [{ name: 'Maultaschen' }],
  });
  expect(JSON.stringify(data)).not.toContain('Mustermann');
});

test('serves the configured legal links', async () => {
  expect(await server.api.legal.getLinks()).toEqual(server.dependencies.legalLinks);
});
