import type { WhatsOnQuery } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createEvent, createVenue, getPositionAt, HEIDELBERG } from '../support';

const server = await setUpServer();

async function listTitles(query: Partial<WhatsOnQuery> = {}) {
  const { items } = await server.api.events.listUpcoming({ ...HEIDELBERG, ...query });
  return items.map((event) => event.title);
}

test('sorts by start time', async () => {
  const venue = await createVenue(server);
  await createEvent(server, venue.id, {
    title: 'February',
    startsAt: new Date('2027-02-01T19:00Z'),
  });
  await createEvent(server, venue.id, {
    title: 'January',
    startsAt: new Date('2027-01-20T19:00Z'),
  });

  expect(await listTitles()).toEqual(['January', 'February']);
});

test('lists an event until it ends', async () => {
  const venue = await createVenue(server);
  const startsAt = new Date('2027-01-13T10:00+01:00');
  await createEvent(server, venue.id, {
    title: 'Running',
    startsAt,
    endsAt: new Date('2027-01-14T18:00+01:00'),
  });
  await createEvent(server, venue.id, {
    title: 'Ended',
    startsAt,
    endsAt: new Date('2027-01-14T12:00+01:00'),
  });

  expect(await listTitles()).toEqual(['Running']);
});

test.each([
  ['22:59', ['Weinprobe']],
  ['23:00', []],
])('at %s, an event from 20:00 without an end gives %j', async (time, expectedTitles) => {
  const venue = await createVenue(server);
  await createEvent(server, venue.id, { startsAt: new Date('2027-01-14T20:00+01:00') });

  server.clock.set(`2027-01-14T${time}+01:00`);

  expect(await listTitles()).toEqual(expectedTitles);
});

test('covers the whole town with a bounding box', async () => {
  const suburbVenue = await createVenue(server, getPositionAt(8000));
  const distantVenue = await createVenue(server, getPositionAt(20_000));
  await createEvent(server, suburbVenue.id, { title: 'In the suburb' });
  await createEvent(server, distantVenue.id, { title: 'In the next town' });

  expect(await listTitles({ bbox: [49.35, 49.5, 8.57, 8.8] })).toEqual(['In the suburb']);
});
