import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createPendingBooking, createPhoto } from '../support';
import { listNotificationKinds } from '../support/inspection';

const server = await setUpServer();

test("cancels a guest's future booking", async () => {
  const { guest, operator, booking } = await createPendingBooking(server);

  await guest.api.account.delete();

  expect(await operator.api.bookings.get({ id: booking.id })).toMatchObject({
    status: 'cancelled',
    contactName: null,
  });
});

test('notifies the operator of the cancellation', async () => {
  const { guest, operator } = await createPendingBooking(server);

  await guest.api.account.delete();

  expect(await listNotificationKinds(operator)).toContain('booking_cancelled_by_guest');
});

test("keeps a guest's contact data out of mail that was already queued", async () => {
  const { guest } = await createPendingBooking(server);

  await guest.api.account.delete();
  await server.runJobs();

  expect(server.mailer.sentMails).toHaveLength(2);
  expect(JSON.stringify(server.mailer.sentMails)).not.toContain('Mustermann');
});

test("cancels the bookings of an operator's venue, which keep its name", async () => {
  const { guest, operator, venue, booking } = await createPendingBooking(server);

  await operator.api.account.delete();

  expect(await guest.api.bookings.get({ id: booking.id })).toMatchObject({
    status: 'cancelled',
    venue: { id: null, name: venue.name },
  });
});

test("notifies the guests of an operator's venue", async () => {
  const { guest, operator } = await createPendingBooking(server);

  await operator.api.account.delete();

  expect(await listNotificationKinds(guest)).toEqual(['booking_cancelled_by_operator']);
});

test("removes the files of an operator's photos", async () => {
  const { operator, venue } = await createPendingBooking(server);
  const { photoStore } = server.dependencies;
  const photo = await createPhoto(server, venue.id);
  await photoStore.write(photo.id, {
    full: Buffer.from('full'),
    thumbnail: Buffer.from('thumbnail'),
  });

  await operator.api.account.delete();
  await server.runJobs();

  await expect(photoStore.read(photo.id, 'full')).rejects.toMatchObject({ code: 'ENOENT' });
});

test('ends the session', async () => {
  const { guest } = await createPendingBooking(server);

  await guest.api.account.delete();

  await expect(guest.api.account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});
