import { expect, test } from 'vitest';

import { encodePolyline } from '../../src/routing/polyline';
import { setUpServer } from '../set-up-server';
import {
  buildWeeklyHours,
  createMenu,
  createVenue,
  createVenues,
  getPositionAt,
  HEIDELBERG,
} from '../support';

const server = await setUpServer();

/** The route runs 40 km due north from Heidelberg and takes one hour. */
function getPositionBesideRoute(alongMeters: number, offMeters = 0) {
  return getPositionAt(offMeters, 90, getPositionAt(alongMeters));
}

async function listVenues({ coordinates = [HEIDELBERG, getPositionAt(40_000)], ...query } = {}) {
  const { items } = await server.api.venues.listAlongRoute({
    polyline: encodePolyline(coordinates),
    durationSeconds: 3600,
    ...query,
  });
  return items;
}

async function listNames(query?) {
  return (await listVenues(query)).map((venue) => venue.name);
}

test('includes a venue at exactly the width, and none beyond it', async () => {
  await createVenue(server, { name: 'On the edge', ...getPositionBesideRoute(20_000, 2000) });
  await createVenue(server, { name: 'Outside', ...getPositionBesideRoute(20_000, 2002) });

  expect(await listNames({ widthKm: 2 })).toEqual(['On the edge']);
});

test('reports the distances along and off the route, and the travel time', async () => {
  await createVenue(server, getPositionBesideRoute(10_000, 750));

  expect(await listVenues()).toMatchObject([
    { distanceAlongMeters: 10_000, distanceOffMeters: 750, travelSeconds: 900 },
  ]);
});

test('sorts by distance along the route', async () => {
  await createVenue(server, { name: 'Late', ...getPositionBesideRoute(30_000, 10) });
  await createVenue(server, { name: 'Early', ...getPositionBesideRoute(5000, 1900) });

  expect(await listNames()).toEqual(['Early', 'Late']);
});

test('lists the venues around a route whose start equals its destination', async () => {
  await createVenue(server, { name: 'There' });
  await createVenue(server, { name: '1 km away', ...getPositionAt(1000) });

  const names = await listNames({ coordinates: [HEIDELBERG, HEIDELBERG], durationSeconds: 0 });

  expect(names).toEqual(['There', '1 km away']);
});

test('keeps the end of the route among 200 results from a crowded start', async () => {
  const crowdedPositions = Array.from({ length: 250 }, (_, index) =>
    getPositionBesideRoute(100, index),
  );
  await createVenues(server, crowdedPositions);
  await createVenue(server, { name: 'At the end', ...getPositionBesideRoute(39_000, 1900) });

  const venues = await listVenues();

  expect(venues).toHaveLength(200);
  expect(venues.at(-1)?.name).toBe('At the end');
  expect(Math.max(...venues.slice(0, -1).map((venue) => venue.distanceOffMeters))).toBe(198);
});

test('starts at the position of a navigating guest', async () => {
  await createVenue(server, { name: 'Passed', ...getPositionBesideRoute(19_500, 100) });
  await createVenue(server, { name: 'Ahead', ...getPositionBesideRoute(30_000, 100) });

  const venues = await listVenues({ position: getPositionBesideRoute(20_000, 30) });

  expect(venues).toMatchObject([
    { name: 'Ahead', distanceAlongMeters: 10_000, travelSeconds: 900 },
  ]);
});

test('filters by the opening hours at the arrival time', async () => {
  const arrivalAt1305 = getPositionBesideRoute(30_000);
  await createVenue(server, {
    name: 'Closes before',
    ...arrivalAt1305,
    schedule: { weekly: buildWeeklyHours('08:00', '13:00') },
  });
  await createVenue(server, {
    name: 'Opens before',
    ...arrivalAt1305,
    schedule: { weekly: buildWeeklyHours('13:00', '22:00') },
  });

  expect(await listNames({ openOnArrival: true })).toEqual(['Opens before']);
});

test('filters by area', async () => {
  await createVenue(server, { name: 'Bakery', areas: ['bakery'] });
  await createVenue(server, { name: 'Restaurant' });

  expect(await listNames({ area: 'bakery' })).toEqual(['Bakery']);
});

test('finds a dish without gluten', async () => {
  const venue = await createVenue(server);
  await createMenu(server, venue.id, [
    { name: 'Nudelsalat', allergens: ['gluten'], priceCents: 500 },
    { name: 'Feldsalat', allergens: [], priceCents: 950 },
  ]);
  await createVenue(server, { name: 'Without a menu' });

  const venues = await listVenues({ query: 'salat', withoutAllergens: ['gluten'] });

  expect(venues).toMatchObject([{ matchedDish: { name: 'Feldsalat', priceCents: 950 } }]);
});

test.each([
  ['one point', [HEIDELBERG]],
  ['a latitude beyond the pole', [HEIDELBERG, { lat: 91, lng: 8 }]],
  ['over 5,000 km', [HEIDELBERG, { lat: -33.9, lng: 151.2 }]],
  ['thousands of points at one position', Array.from({ length: 4000 }, () => HEIDELBERG)],
])('refuses a route of %s', async (_description, coordinates) => {
  await expect(listVenues({ coordinates })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});
