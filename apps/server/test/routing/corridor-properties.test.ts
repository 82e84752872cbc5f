import {
  type Coordinates,
  createRouteLine,
  getRouteMeters,
  projectOntoLine,
  toVector,
} from '@restaurant-finder/domain';
import fc from 'fast-check';
import { getDistanceFromLine } from 'geolib';
import { expect, test } from 'vitest';

import { decodePolyline, encodePolyline } from '../../src/routing/polyline';
import { selectSpreadMatches } from '../../src/routing/select-spread-matches';
import { setUpServer } from '../set-up-server';
import { createVenues, getPositionAt, HEIDELBERG } from '../support';

const SEED = 20270114;
/** Both computations round to metres. */
const TOLERANCE_METERS = 1;

const server = await setUpServer();

function buildOffset(maxMeters: number) {
  return fc.record({ meters: fc.noBias(fc.nat(maxMeters)), bearing: fc.noBias(fc.nat(359)) });
}

const routes = fc
  .array(fc.oneof(buildOffset(200), buildOffset(8000)), { minLength: 1, maxLength: 12 })
  .map((offsets) => {
    const points = [HEIDELBERG];
    for (const { meters, bearing } of offsets)
      points.push(getPositionAt(meters, bearing, points.at(-1)));
    return decodePolyline(encodePolyline(points));
  });

function measureByBruteForce(position: Coordinates, route: Coordinates[]) {
  return Math.min(
    ...route.slice(1).map((end, index) => getDistanceFromLine(position, route[index]!, end)),
  );
}

test('agrees with geolib applied to every venue and segment', async () => {
  const offsets = fc.sample(buildOffset(12_000), { seed: SEED, numRuns: 200 });
  const venues = await createVenues(
    server,
    offsets.map(({ meters, bearing }) => getPositionAt(meters, bearing)),
  );

  const property = fc.asyncProperty(
    routes,
    fc.integer({ min: 500, max: 5000 }),
    async (coordinates, widthMeters) => {
      const { items } = await server.api.venues.listAlongRoute({
        polyline: encodePolyline(coordinates),
        durationSeconds: 600,
        widthKm: widthMeters / 1000,
      });

      for (const venue of venues) {
        const expectedMeters = measureByBruteForce(venue, coordinates);
        const item = items.find(({ id }) => id === venue.id);
        if (item) {
          expect(Math.abs(item.distanceOffMeters - expectedMeters)).toBeLessThanOrEqual(
            TOLERANCE_METERS,
          );
        }
        if (Math.abs(expectedMeters - widthMeters) > TOLERANCE_METERS) {
          expect(item !== undefined).toBe(expectedMeters < widthMeters);
        }
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('selects the same 200 venues as brute force where more match', async () => {
  const offsets = fc.sample(buildOffset(6000), { seed: SEED, numRuns: 500 });
  const venues = await createVenues(
    server,
    offsets.map(({ meters, bearing }) => getPositionAt(meters, bearing)),
  );

  for (const coordinates of fc.sample(routes, { seed: SEED, numRuns: 20 })) {
    const line = createRouteLine(coordinates, 500);
    const matches = venues
      .map((venue) => ({ id: venue.id, ...projectOntoLine(toVector(venue), line) }))
      .filter(({ offMeters }) => Math.round(offMeters) <= 4000);

    const { items } = await server.api.venues.listAlongRoute({
      polyline: encodePolyline(coordinates),
      durationSeconds: 600,
      widthKm: 4,
    });

    expect(matches.length).toBeGreaterThan(200);
    expect(items.map(({ id }) => id)).toEqual(
      selectSpreadMatches(matches, getRouteMeters(line)).map(({ id }) => id),
    );
  }
});
