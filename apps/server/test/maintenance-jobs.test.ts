import { MINUTES_PER_DAY } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { setUpServer } from './set-up-server';
import { createPendingBooking, createSpecial, createUser, createVenue } from './support';

const server = await setUpServer();

async function countRowsAfter(minuteCount, table) {
  server.clock.advanceMinutes(minuteCount);
  await server.runJobs();
  return (await server.database.selectFrom(table).selectAll().execute()).length;
}

test.each([
  ['specials', 100, async () => createSpecial(server, (await createVenue(server)).id)],
  ['signInCodes', 10, () => server.api.auth.requestCode({ email: 'gast@example.org' })],
  ['sessions', 90 * MINUTES_PER_DAY, () => createUser(server)],
])('keeps a row of %s until it expires after %i minutes', async (table, minuteCount, createRow) => {
  await createRow();

  expect(await countRowsAfter(minuteCount - 1, table)).toBe(1);
  expect(await countRowsAfter(1, table)).toBe(0);
});

test('deletes a notification after 180 days', async () => {
  const { operator, booking } = await createPendingBooking(server);
  await operator.api.bookings.setStatus({ id: booking.id, status: 'confirmed' });

  expect(await countRowsAfter(180 * MINUTES_PER_DAY, 'notifications')).toBe(2);
  expect(await countRowsAfter(1, 'notifications')).toBe(0);
});
