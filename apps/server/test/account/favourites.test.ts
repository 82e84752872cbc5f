import { randomUUID } from 'node:crypto';
import { MAX_FAVOURITES } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { insertRows } from '../../src/database/insert-rows';
import { refreshListings } from '../../src/listings/refresh-listings';
import { setUpServer } from '../set-up-server';
import { createUser, createVenue, createVenues } from '../support';

const server = await setUpServer();

function getNames(page) {
  return page.items.map((venue) => venue.name);
}

function createNamedVenues(...names) {
  return createVenues(
    server,
    names.map((name) => ({ name })),
  );
}

test('lists favourites newest first, each once', async () => {
  const { api } = await createUser(server);
  const [first, second] = await createNamedVenues('Adler', 'Bären');

  for (const venue of [first, second, first]) await api.favourites.add({ venueId: venue.id });

  expect(getNames(await api.favourites.list())).toEqual(['Bären', 'Adler']);
});

test('removes a favourite of this user only', async () => {
  const users = [await createUser(server), await createUser(server)];
  const [{ id: venueId }] = await createNamedVenues('Adler');
  for (const user of users) await user.api.favourites.add({ venueId });

  await users[0].api.favourites.remove({ venueId });

  expect(getNames(await users[0].api.favourites.list())).toEqual([]);
  expect(getNames(await users[1].api.favourites.list())).toEqual(['Adler']);
});

test("merges a device's favourites and skips venues that no longer exist", async () => {
  const { api } = await createUser(server);
  const [first, second, third] = await createNamedVenues('Adler', 'Bären', 'Krone');
  await api.favourites.add({ venueId: first.id });

  const page = await api.favourites.merge({
    venueIds: [third.id, randomUUID(), second.id, first.id],
  });

  expect(getNames(page)).toEqual(['Krone', 'Bären', 'Adler']);
});

test('rejects a favourite past the limit', async () => {
  const { api } = await createUser(server);
  const [venue] = await createNamedVenues('Adler');
  const venueIds = Array.from({ length: MAX_FAVOURITES }, () => randomUUID());
  await insertRows(
    server.database,
    'venues',
    venueIds.map((id) => ({ ...venue, id })),
  );
  await refreshListings(server.database, venueIds, server.clock.now());
  await api.favourites.merge({ venueIds });

  await expect(api.favourites.add({ venueId: venue.id })).rejects.toMatchObject({
    code: 'FAVOURITE_LIMIT_REACHED',
  });
});

test('lists published venues by id for a signed-out guest, in the given order', async () => {
  const [first, second] = await createNamedVenues('Adler', 'Bären');
  const draft = await createVenue(server, { status: 'draft' });

  const page = await server.api.venues.listByIds({ ids: [second.id, draft.id, first.id] });

  expect(getNames(page)).toEqual(['Bären', 'Adler']);
});
