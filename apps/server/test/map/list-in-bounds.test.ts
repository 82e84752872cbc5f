import type { MapQuery } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { MAX_PIN_COUNT } from '../../src/map/list-in-bounds';
import { setUpServer } from '../set-up-server';
import {
  buildWeeklyHours,
  createMenu,
  createVenue,
  createVenues,
  getPositionAt,
  HEIDELBERG,
} from '../support';

const BERLIN = { lat: 52.52, lng: 13.405 };
const GERMANY: MapQuery = { bbox: [47, 55, 5, 15], zoom: 5 };

const server = await setUpServer();

function listInBounds(query: Partial<MapQuery> = {}) {
  return server.api.venues.listInBounds({ bbox: [49.35, 49.45, 8.6, 8.8], zoom: 12, ...query });
}

function createScatteredVenues(venueCount: number, maxMeters: number, origin = HEIDELBERG) {
  const positions = Array.from({ length: venueCount }, (_, index) =>
    getPositionAt((maxMeters * index) / venueCount, index * 137, origin),
  );
  return createVenues(server, positions);
}

test('returns a pin for each venue in the bounds from zoom 12', async () => {
  const { id } = await createVenue(server, { areas: ['pub', 'hotel'] });
  await createVenue(server, BERLIN);

  expect(await listInBounds()).toEqual({
    pins: [{ id, name: 'Zur Alten Kelter', area: 'pub', ...HEIDELBERG }],
    clusters: [],
  });
});

test('returns both pins of venues with equal coordinates', async () => {
  await createVenues(server, [HEIDELBERG, HEIDELBERG]);

  expect((await listInBounds()).pins).toHaveLength(2);
});

test('clusters neighbours below zoom 12', async () => {
  await createScatteredVenues(3, 300);

  expect(await listInBounds({ zoom: 11.9 })).toMatchObject({
    pins: [],
    clusters: [{ venueCount: 3 }],
  });
});

test('shows an isolated venue as a pin among clusters', async () => {
  await createScatteredVenues(5, 2000);
  await createVenue(server, { name: 'Am Alex', ...BERLIN });

  expect(await listInBounds(GERMANY)).toMatchObject({
    pins: [{ name: 'Am Alex' }],
    clusters: [{ venueCount: 5 }],
  });
});

test.each([0, 5, 8.5, 11])('counts each venue once at zoom %d', async (zoom) => {
  await createScatteredVenues(120, 150_000);

  const { pins, clusters } = await listInBounds({ ...GERMANY, zoom });

  expect(clusters.reduce((sum, cluster) => sum + cluster.venueCount, pins.length)).toBe(120);
});

test('clusters at any zoom level when there are too many pins', async () => {
  await createScatteredVenues(MAX_PIN_COUNT + 1, 10);

  expect(await listInBounds({ zoom: 14 })).toMatchObject({
    pins: [],
    clusters: [{ venueCount: MAX_PIN_COUNT + 1 }],
  });
});

test('gives a pin the area that the filter selects', async () => {
  await createVenue(server, { areas: ['restaurant', 'hotel'] });
  await createVenue(server, { areas: ['bakery'] });

  expect((await listInBounds({ area: 'hotel' })).pins).toMatchObject([{ area: 'hotel' }]);
});

test('counts only the open venues with openNow', async () => {
  await createScatteredVenues(2, 100);
  await createVenue(server, { schedule: { weekly: buildWeeklyHours('18:00', '23:00') } });

  expect((await listInBounds({ ...GERMANY, openNow: true })).clusters).toMatchObject([
    { venueCount: 2 },
  ]);
});

test.each([{ area: 'hotel' }, { properties: ['wifi'] }, { query: 'krone' }])(
  'counts only the venues that match %j',
  async (filter) => {
    const hotel = { name: 'Krone', areas: ['hotel'], properties: ['wifi'] };
    await createVenues(server, [hotel, hotel, {}]);

    expect((await listInBounds({ ...GERMANY, ...filter })).clusters).toMatchObject([
      { venueCount: 2 },
    ]);
  },
);

test('filters pins by dish', async () => {
  const venue = await createVenue(server);
  await createMenu(server, venue.id, [{ name: 'Jägerschnitzel' }]);
  await createVenue(server);

  expect((await listInBounds({ query: 'schnitzel' })).pins).toMatchObject([{ id: venue.id }]);
});
