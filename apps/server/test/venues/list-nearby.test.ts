import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createVenue, getPositionAt, HEIDELBERG } from '../support';

const server = await setUpServer();

test('lists the venues within 5 km by distance', async () => {
  for (const meters of [2000, 7000, 400]) await createVenue(server, getPositionAt(meters));

  const { items } = await server.api.venues.listNearby(HEIDELBERG);

  expect(items.map((venue) => venue.distanceMeters)).toEqual([400, 2000]);
});
