import { AREAS } from '@restaurant-finder/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { HEIDELBERG, startTestServer, TEST_START_TIME } from '../../apps/server/test/support';
import { getDemoVenueId } from '../demo-data/demo-id';
import { seedDemoData } from '../demo-data/seed-demo-data';

/** The first run composes the pictures. */
const SEEDING_TIMEOUT_MS = 180_000;

const server = await startTestServer();
beforeAll(() => seedDemoData(server.dependencies), SEEDING_TIMEOUT_MS);
afterAll(() => server.stop());

test.each(AREAS)('has a venue of the area %s near Heidelberg', async (area) => {
  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, area });

  expect(items).not.toHaveLength(0);
});

test('has bookings in every state', async () => {
  const rows = await server.database.selectFrom('bookings').select('status').distinct().execute();

  expect(rows).toHaveLength(5);
});

test.each(['2027-02-01T04:10+01:00', '2027-03-07T09:30+01:00', '2027-04-10T23:50+02:00'])(
  'has a running special when it is started at %s',
  async (instant) => {
    server.clock.set(instant);

    await seedDemoData(server.dependencies);

    expect((await server.api.specials.listActive(HEIDELBERG)).items).not.toHaveLength(0);
  },
);

test('keeps an edit when it is seeded again', async () => {
  const id = getDemoVenueId('Grillwerk');
  await server.database
    .updateTable('venues')
    .set({ name: 'Umbenannt' })
    .where('id', '=', id)
    .execute();
  server.clock.set(TEST_START_TIME);

  await seedDemoData(server.dependencies);

  expect(await server.api.venues.get({ id })).toMatchObject({ name: 'Umbenannt' });
});
