import { getDistanceMeters } from '@restaurant-finder/domain';
import { beforeEach, expect, test } from 'vitest';

import { createFakeRouter } from '../../../../dev/fakes/fake-router';
import { setUpServer } from '../set-up-server';
import { createVenue, getPositionAt, HEIDELBERG } from '../support';

const router = createFakeRouter();
const server = await setUpServer({ dependencies: { router }, log: { level: 'silent' } });

beforeEach(() => {
  router.isFailing = false;
});

test.each([
  ['drive', 648],
  ['bike', 2160],
  ['walk', 7200],
] as const)('covers a straight line of 9 km by %s in %i s', async (mode, durationSeconds) => {
  const route = await server.api.routes.plan({
    waypoints: [HEIDELBERG, getPositionAt(9000)],
    mode,
  });

  expect(route).toMatchObject({ kind: 'straight_line', distanceMeters: 9000, durationSeconds });
});

test('passes through the via points', async () => {
  const waypoints = [HEIDELBERG, getPositionAt(3000, 90), getPositionAt(5000)];

  const { coordinates } = await server.api.routes.plan({ waypoints, mode: 'bike' });

  expect(coordinates.map((point, index) => getDistanceMeters(point, waypoints[index]!))).toEqual([
    0, 0, 0,
  ]);
});

test('returns a polyline with which the venues along the route can be listed', async () => {
  const { id } = await createVenue(server, getPositionAt(4000));
  const { polyline, durationSeconds } = await server.api.routes.plan({
    waypoints: [HEIDELBERG, getPositionAt(9000)],
    mode: 'drive',
  });

  const { items } = await server.api.venues.listAlongRoute({ polyline, durationSeconds });

  expect(items).toMatchObject([{ id, distanceAlongMeters: 4000 }]);
});

test('follows the great circle on a long line', async () => {
  const waypoints = [HEIDELBERG, getPositionAt(400_000, 70)];

  const { coordinates } = await server.api.routes.plan({ waypoints, mode: 'drive' });

  const midpoint = getPositionAt(200_000, 70);
  expect(Math.min(...coordinates.map((point) => getDistanceMeters(point, midpoint)))).toBe(0);
});

test('reports a failing router as ROUTE_UNAVAILABLE', async () => {
  router.isFailing = true;

  const route = server.api.routes.plan({
    waypoints: [HEIDELBERG, getPositionAt(9000)],
    mode: 'drive',
  });

  await expect(route).rejects.toMatchObject({ code: 'ROUTE_UNAVAILABLE' });
});

test('refuses a route of over 5,000 km', async () => {
  const route = server.api.routes.plan({
    waypoints: [HEIDELBERG, { lat: -33.9, lng: 151.2 }],
    mode: 'drive',
  });

  await expect(route).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});
