import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createVenue } from '../support';

const server = await setUpServer();

test('a search result has its state and its number of venues', async () => {
  await createVenue(server);

  const { items } = await server.api.towns.search({ query: 'heidelb' });

  expect(items).toMatchObject([{ name: 'Heidelberg', state: 'Baden-Württemberg', venueCount: 1 }]);
});

test('finds the town of the nearest venue', async () => {
  await createVenue(server);

  const { town } = await server.api.towns.findNearestWithVenues({ lat: 52.52, lng: 13.4 });

  expect(town?.name).toBe('Heidelberg');
});
