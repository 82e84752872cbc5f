import { ALLERGENS, DIETS, matchesDishFilter } from '@restaurant-finder/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toSearchText, toSearchWords } from '../../src/listings/search-text';
import { setUpServer } from '../set-up-server';
import { createMenu, createOffer, createSpecial, createVenue, HEIDELBERG } from '../support';
import { listAllPages } from '../support/inspection';

const server = await setUpServer();

async function createVenueWithMenu(items) {
  const venue = await createVenue(server);
  await createMenu(server, venue.id, items);
  return venue;
}

async function listDishNames(filter) {
  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, ...filter });
  return items.map((venue) => venue.matchedDish?.name);
}

test.each([
  ['schnitzel', 'Jägerschnitzel'],
  ['doener', 'Döner'],
  ['doner', 'Döner'],
  ['DÖNER', 'Doener'],
  ['weisswurst', 'Weißwurst'],
  ['creme brulee', 'Crème brûlée'],
  ['eintopf', 'Tofueintopf'],
  ['pommes schnitzel', 'Schnitzel mit Pommes'],
])('finds for %j the dish %j', async (query, name) => {
  await createVenueWithMenu([{ name }, { name: 'Salat', priceCents: 100 }]);

  expect(await listDishNames({ query })).toEqual([name]);
});

test.each(['%', '_', "'", '\\'])('treats %j as text rather than as a pattern', async (query) => {
  await createVenueWithMenu([{ name: 'Salat' }]);

  expect(await listDishNames({ query })).toEqual([]);
});

test.each(['kelter', 'italienisch'])(
  'finds a venue by its name or cuisine with %j, without a dish',
  async (query) => {
    await createVenue(server, { properties: ['italian'] });

    expect(await listDishNames({ query })).toEqual([undefined]);
  },
);

test('finds a dish by the name of its section', async () => {
  await createVenueWithMenu([{ section: 'Pizza', name: 'Margherita' }]);

  expect(await listDishNames({ query: 'pizza' })).toEqual(['Margherita']);
});

test('finds an offer', async () => {
  await createOffer(server, (await createVenue(server)).id);

  expect(await listDishNames({ query: 'zimmer' })).toEqual(['Doppelzimmer']);
});

test('finds a special only until it ends', async () => {
  const special = await createSpecial(server, (await createVenue(server)).id);

  expect(await listDishNames({ query: 'mittag' })).toEqual(['Mittagstisch']);
  server.clock.set(special.endsAt);
  expect(await listDishNames({ query: 'mittag' })).toEqual([]);
});

test('shows the cheapest matching dish with the price of its cheapest variant', async () => {
  const variants = [
    { label: 'groß', priceCents: 1890 },
    { label: 'klein', priceCents: 1190 },
  ];
  await createVenueWithMenu([
    { name: 'Rahmschnitzel', priceCents: 1400 },
    { name: 'Schnitzel', variants },
  ]);

  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, query: 'schnitzel' });

  expect(items[0].matchedDish).toEqual({ kind: 'menu_item', name: 'Schnitzel', priceCents: 1190 });
});

test('requires the query and the price to hold for the same dish', async () => {
  await createVenueWithMenu([
    { name: 'Schnitzel', priceCents: 1501 },
    { name: 'Salat', priceCents: 900 },
  ]);

  expect(await listDishNames({ query: 'schnitzel', maxPriceCents: 1500 })).toEqual([]);
});

test('never matches undeclared allergens as without', async () => {
  await createVenueWithMenu([{ name: 'Braten', allergens: null }]);
  await createVenueWithMenu([{ name: 'Reis', allergens: [] }]);

  expect(await listDishNames({ withoutAllergens: ['gluten'] })).toEqual(['Reis']);
});

test('applies dish filters as the domain rule does', async () => {
  const allergens = fc.subarray(ALLERGENS.slice(0, 3));
  const priceCents = fc.constantFrom(500, 1000, 1500);
  const item = fc.record({
    name: fc.constant('Gericht'),
    variants: fc.array(fc.record({ label: fc.constant(null), priceCents }), {
      minLength: 1,
      maxLength: 2,
    }),
    diet: fc.constantFrom(null, ...DIETS),
    allergens: fc.option(allergens, { freq: 3 }),
  });
  const menus = new Map();
  for (const items of fc.sample(fc.array(item, { minLength: 1, maxLength: 2 }), {
    seed: 1,
    numRuns: 15,
  })) {
    menus.set((await createVenueWithMenu(items)).id, items);
  }
  const filters = fc.record(
    { maxPriceCents: priceCents, diet: fc.constantFrom(...DIETS), withoutAllergens: allergens },
    { requiredKeys: [] },
  );

  for (const filter of fc.sample(filters, { seed: 1, numRuns: 50 })) {
    const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, ...filter });
    const expectedIds = [...menus.keys()].filter((id) =>
      menus.get(id).some((dish) => matchesDishFilter(dish, filter)),
    );
    expect(items.map((venue) => venue.id)).toEqual(expectedIds.toSorted());
  }
});

test('pages through the venues that match a query', async () => {
  for (let index = 0; index < 25; index++) await createVenueWithMenu([{ name: 'Schnitzel' }]);
  await createVenueWithMenu([{ name: 'Salat' }]);

  const venues = await listAllPages((cursor) =>
    server.api.venues.listNearby({ ...HEIDELBERG, query: 'schnitzel', cursor }),
  );

  expect(new Set(venues.map((venue) => venue.id)).size).toBe(25);
});

test('finds any text by the text itself', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) =>
    toSearchWords(text).every((word) => toSearchText(text).includes(word)),
  );
  fc.assert(property, { seed: 1 });
});
