import { isOpenAt } from '@restaurant-finder/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hoursArbitrary, instantArbitrary } from '../../../../packages/domain/test/hours-values';
import { setUpServer } from '../set-up-server';
import { createSpecial, createVenue, getPositionAt, HEIDELBERG } from '../support';
import { listAllPages } from '../support/inspection';

const server = await setUpServer();

async function listNames(query) {
  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, ...query });
  return items.map((venue) => venue.name);
}

test('lists the venues within 5 km by distance', async () => {
  for (const meters of [2000, 7000, 400]) await createVenue(server, getPositionAt(meters));

  const { items } = await server.api.venues.listNearby(HEIDELBERG);

  expect(items.map((venue) => venue.distanceMeters)).toEqual([400, 2000]);
});

test('includes a venue exactly at the radius', async () => {
  for (const meters of [1000, 1001]) await createVenue(server, getPositionAt(meters, 45));

  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, radiusKm: 1 });

  expect(items.map((venue) => venue.distanceMeters)).toEqual([1000]);
});

test('pages through venues with equal coordinates without loss or repetition', async () => {
  const ids = [];
  for (let index = 0; index < 50; index++)
    ids.push((await createVenue(server, getPositionAt(index < 45 ? 300 : 600))).id);

  const venues = await listAllPages((cursor) =>
    server.api.venues.listNearby({ ...HEIDELBERG, cursor }),
  );

  expect(venues.map((venue) => venue.id).toSorted()).toEqual(ids.toSorted());
});

test('covers a bounding box in place of the radius, from an origin outside it', async () => {
  await createVenue(server, { name: 'Ecke', lat: 49.499, lng: 8.799 });
  await createVenue(server, { name: 'Außerhalb', lat: 49.501, lng: 8.7 });

  expect(await listNames({ lat: 52.5, lng: 13.4, bbox: [49.3, 49.5, 8.6, 8.8] })).toEqual(['Ecke']);
});

test('filters by any area of a venue', async () => {
  await createVenue(server, { name: 'Hotel', areas: ['restaurant', 'hotel'] });
  await createVenue(server, { name: 'Bar', areas: ['bar'] });

  expect(await listNames({ area: 'hotel' })).toEqual(['Hotel']);
});

test('requires all selected properties', async () => {
  await createVenue(server, { name: 'Beides', properties: ['terrace', 'wifi'] });
  await createVenue(server, { name: 'Terrasse', properties: ['terrace'] });

  expect(await listNames({ properties: ['terrace', 'wifi'] })).toEqual(['Beides']);
});

test('accepts a hand-written query string', async () => {
  await createVenue(server, { properties: ['terrace', 'wifi'] });

  const response = await fetch(
    `${server.url}/api/venues?lat=49.4&lng=8.69&radiusKm=2&area=restaurant&openNow=true&properties=terrace,wifi`,
  );

  expect((await response.json()).items).toHaveLength(1);
});

test('treats empty query parameters as absent', async () => {
  await createVenue(server);

  const response = await fetch(
    `${server.url}/api/venues?lat=49.4&lng=8.69&radiusKm=&area=&openNow=&query=&cursor=`,
  );

  expect((await response.json()).items).toHaveLength(1);
});

test('selects the same venues as open now as the domain rule does', async () => {
  server.clock.set('2027-03-20T12:00Z');
  for (const { state, ...schedule } of fc.sample(hoursArbitrary, { seed: 1, numRuns: 20 })) {
    await createVenue(server, { state, schedule });
  }
  const { items: venues } = await server.api.venues.listNearby(HEIDELBERG);

  for (const now of fc.sample(instantArbitrary, { seed: 1, numRuns: 150 })) {
    server.clock.set(now);
    const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, openNow: true });
    expect(items).toEqual(venues.filter((venue) => isOpenAt(venue.hours, now)));
  }
});

test('still applies holidays to open now years after the last edit', async () => {
  await createVenue(server, { schedule: { holiday: [] } });
  server.clock.set('2030-10-03T12:00+02:00');

  await server.runJobs();

  expect(await listNames({ openNow: true })).toEqual([]);
});

test('moves later specials into the summary as earlier ones end', async () => {
  const venue = await createVenue(server);
  for (const day of [14, 15, 16, 17]) {
    await createSpecial(server, venue.id, {
      title: `${day}.`,
      startsAt: new Date(`2027-01-${day}T12:00Z`),
      endsAt: new Date(`2027-01-${day}T14:00Z`),
    });
  }
  server.clock.set('2027-01-14T14:00Z');

  await server.runJobs();

  const { items } = await server.api.venues.listNearby(HEIDELBERG);
  expect(items[0].specials.map((special) => special.title)).toEqual(['15.', '16.', '17.']);
});
