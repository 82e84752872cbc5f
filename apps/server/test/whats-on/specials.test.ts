import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createSpecial, createVenue, getPositionAt, HEIDELBERG } from '../support';

const server = await setUpServer();

function buildPeriod(startTime: string, endTime: string, date = '2027-01-14') {
  return {
    startsAt: new Date(`${date}T${startTime}+01:00`),
    endsAt: new Date(`${date}T${endTime}+01:00`),
  };
}

async function listActiveTitles() {
  const { items } = await server.api.specials.listActive(HEIDELBERG);
  return items.map((special) => special.title);
}

test.each([
  ['13:59:59', []],
  ['14:00:00', ['Kaffeezeit']],
  ['15:59:59', ['Kaffeezeit']],
  ['16:00:00', []],
])('at %s, a special from 14:00 to 16:00 gives %j', async (time, expectedTitles) => {
  const venue = await createVenue(server);
  await createSpecial(server, venue.id, { title: 'Kaffeezeit', ...buildPeriod('14:00', '16:00') });

  server.clock.set(`2027-01-14T${time}+01:00`);

  expect(await listActiveTitles()).toEqual(expectedTitles);
});

test('sorts by end time, and then by distance', async () => {
  const nearVenue = await createVenue(server);
  const farVenue = await createVenue(server, getPositionAt(3000));
  await createSpecial(server, nearVenue.id, { title: 'Third', ...buildPeriod('12:00', '18:00') });
  await createSpecial(server, farVenue.id, { title: 'Second', ...buildPeriod('12:00', '14:00') });
  await createSpecial(server, nearVenue.id, { title: 'First', ...buildPeriod('12:00', '14:00') });

  expect(await listActiveTitles()).toEqual(['First', 'Second', 'Third']);
});

test('returns the venue and its distance, within the radius only', async () => {
  for (const distanceMeters of [850, 5100]) {
    const venue = await createVenue(server, getPositionAt(distanceMeters));
    await createSpecial(server, venue.id);
  }

  const { items } = await server.api.specials.listActive({ ...HEIDELBERG, radiusKm: 5 });

  expect(items).toMatchObject([
    { priceCents: 1190, venue: { name: 'Zur Alten Kelter', distanceMeters: 850 } },
  ]);
});

test('pages through specials with equal end times and distances', async () => {
  const venue = await createVenue(server);
  for (let index = 0; index < 25; index++) await createSpecial(server, venue.id);

  const firstPage = await server.api.specials.listActive(HEIDELBERG);
  const secondPage = await server.api.specials.listActive({
    ...HEIDELBERG,
    cursor: firstPage.nextCursor!,
  });

  const ids = [...firstPage.items, ...secondPage.items].map((special) => special.id);
  expect(new Set(ids).size).toBe(25);
  expect(secondPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
});

test('lists as later today what starts between now and midnight in Berlin', async () => {
  const venue = await createVenue(server);
  await createSpecial(server, venue.id, { title: 'Active', ...buildPeriod('12:00', '14:00') });
  await createSpecial(server, venue.id, { title: 'Night', ...buildPeriod('23:00', '23:30') });
  await createSpecial(server, venue.id, { title: 'Evening', ...buildPeriod('18:00', '23:45') });
  await createSpecial(server, venue.id, {
    title: 'Tomorrow',
    ...buildPeriod('00:00', '02:00', '2027-01-15'),
  });

  const { items } = await server.api.specials.listLaterToday(HEIDELBERG);

  expect(items.map((special) => special.title)).toEqual(['Evening', 'Night']);
});
