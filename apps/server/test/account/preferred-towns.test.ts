import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createUser, createVenue, HEIDELBERG } from '../support';
import { countOutcomes } from '../support/inspection';

const server = await setUpServer();

function buildTown(id, bbox = [49.3, 49.5, 8.6, 8.8]) {
  return { ...HEIDELBERG, id, name: id, state: 'Baden-Württemberg', district: null, bbox };
}

function buildTowns(prefix, length) {
  return Array.from({ length }, (_, index) => buildTown(`${prefix}-${index}`));
}

test('lists towns in the order of adding, with their venue counts', async () => {
  const { api } = await createUser(server);
  await createVenue(server);
  await api.preferredTowns.add({ town: buildTown('heidelberg') });
  await api.preferredTowns.add({ town: buildTown('aachen', [50, 51, 6, 7]) });

  expect((await api.preferredTowns.list()).items).toMatchObject([
    { id: 'heidelberg', venueCount: 1 },
    { id: 'aachen', venueCount: 0 },
  ]);
});

test('stores exactly 10 of 20 concurrently added towns', async () => {
  const { api } = await createUser(server);

  const outcomes = await countOutcomes(
    buildTowns('town', 20).map((town) => api.preferredTowns.add({ town })),
  );

  expect(outcomes).toEqual({ fulfilled: 10, TOWN_LIMIT_REACHED: 10 });
  expect((await api.preferredTowns.list()).items).toHaveLength(10);
});

test('clears the active town when it is removed', async () => {
  const { api } = await createUser(server);
  await api.preferredTowns.merge({ towns: buildTowns('town', 2), activeTownId: 'town-1' });

  expect(await api.preferredTowns.remove({ townId: 'town-1' })).toMatchObject({
    items: [{ id: 'town-0' }],
    activeTownId: null,
  });
});

test('rejects an active town that is not preferred', async () => {
  const { api } = await createUser(server);

  await expect(api.preferredTowns.setActive({ townId: 'berlin' })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test("gives the last free position to the device's active town in a merge", async () => {
  const { api } = await createUser(server);
  await api.preferredTowns.merge({ towns: buildTowns('account', 9), activeTownId: 'account-0' });

  const { items, activeTownId } = await api.preferredTowns.merge({
    towns: buildTowns('device', 3),
    activeTownId: 'device-2',
  });

  expect(items.map((town) => town.id).slice(8)).toEqual(['account-8', 'device-2']);
  expect(activeTownId).toBe('device-2');
});
