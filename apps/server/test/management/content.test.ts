import type { MenuItemInput, SpecialInput } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createOwnedVenue, createSpecial, HEIDELBERG } from '../support';

const server = await setUpServer();

function buildDish(name: string): MenuItemInput {
  return {
    name,
    description: null,
    variants: [{ label: null, priceCents: 900 }],
    diet: null,
    allergens: null,
  };
}

function buildSpecial(start: string, end: string): SpecialInput {
  const [startsAt, endsAt] = [start, end].map((time) =>
    new Date(`2027-01-${time}+01:00`).toISOString(),
  );
  return {
    title: 'Kaffee und Kuchen',
    details: '',
    priceCents: 650,
    startsAt: startsAt!,
    endsAt: endsAt!,
  };
}

test('keeps the order of sections and dishes', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const sections = [
    { name: 'Suppen', items: [buildDish('Zwiebelsuppe'), buildDish('Brühe')] },
    { name: 'Desserts', items: [buildDish('Eis')] },
  ];

  await operator.api.menus.replace({ ...edit, sections });

  expect((await server.api.venues.get({ id: edit.venueId })).menu).toMatchObject(sections);
});

test('makes a saved dish searchable at once', async () => {
  const { operator, edit } = await createOwnedVenue(server);

  await operator.api.menus.replace({
    ...edit,
    sections: [{ name: 'Haupt', items: [buildDish('Jägerschnitzel')] }],
  });

  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, query: 'schnitzel' });
  expect(items[0]?.matchedDish?.name).toBe('Jägerschnitzel');
});

test('saves nothing when it previews an import', async () => {
  const { operator, venue } = await createOwnedVenue(server);

  const preview = await operator.api.menus.import({
    content: 'Name\tPreis\nSuppe\t5',
    encoding: 'text',
  });

  expect(preview.sections).toHaveLength(1);
  expect((await operator.api.venues.getManaged({ id: venue.id })).menu).toEqual([]);
});

test('shows guests only the active offers', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const offer = { priceCents: 9800, unit: null };

  await operator.api.offers.replace({
    ...edit,
    offers: [
      { ...offer, title: 'Suite', isActive: false },
      { ...offer, title: 'Zimmer', isActive: true },
    ],
  });

  expect((await server.api.venues.get({ id: edit.venueId })).offers).toMatchObject([
    { title: 'Zimmer' },
  ]);
});

test.each([-1, 0.5, 10_000_001])('refuses the price of %d cents', async (priceCents) => {
  const { operator, edit } = await createOwnedVenue(server);
  const offers = [{ title: 'Suite', priceCents, unit: null, isActive: true }];

  const response = operator.api.offers.replace({ ...edit, offers });

  await expect(response).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test.each([
  ['14T14:30', '14T16:00', 'SPECIAL_NOT_ON_HOUR'],
  ['14T12:00', '14T16:00', 'START_IN_PAST'],
  ['14T14:00', '14T14:00', 'END_NOT_AFTER_START'],
  ['14T14:00', '15T14:01', 'SPECIAL_TOO_LONG'],
])('refuses a special from %s to %s with %s', async (start, end, code) => {
  const { operator, edit } = await createOwnedVenue(server);

  const response = operator.api.managedSpecials.upsert({ ...edit, ...buildSpecial(start, end) });

  await expect(response).rejects.toMatchObject({ code });
});

test('accepts a special of exactly 24 hours', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const special = buildSpecial('14T14:00', '15T14:00');

  const { specials } = await operator.api.managedSpecials.upsert({ ...edit, ...special });

  expect(specials).toMatchObject([special]);
});

test('lets a running special keep its start', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const { id } = await createSpecial(server, edit.venueId);
  const special = buildSpecial('14T12:00', '14T15:00');

  const { specials } = await operator.api.managedSpecials.upsert({ ...edit, ...special, id });

  expect(specials).toMatchObject([special]);
});

test('keeps a hidden special hidden after an edit', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const { id } = await createSpecial(server, edit.venueId, { isHidden: true });

  await operator.api.managedSpecials.upsert({
    ...edit,
    ...buildSpecial('14T12:00', '14T15:00'),
    id,
  });

  expect((await server.api.specials.listActive(HEIDELBERG)).items).toEqual([]);
});
