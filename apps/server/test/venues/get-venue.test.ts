import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  createEvent,
  createMenu,
  createOffer,
  createOperator,
  createPhoto,
  createSpecial,
  createVenue,
} from '../support';

const server = await setUpServer();

test('groups the menu by section in the order of the items', async () => {
  const { id } = await createVenue(server);
  await createMenu(server, id, [
    { section: 'Vorspeisen', name: 'Suppe' },
    { section: 'Hauptgerichte', name: 'Braten' },
    { section: 'Vorspeisen', name: 'Salat' },
  ]);

  expect((await server.api.venues.get({ id })).menu).toMatchObject([
    { name: 'Vorspeisen', items: [{ name: 'Suppe' }, { name: 'Salat' }] },
    { name: 'Hauptgerichte', items: [{ name: 'Braten' }] },
  ]);
});

test('returns offers, specials, events and photos', async () => {
  const { id } = await createVenue(server);
  const photo = await createPhoto(server, id);
  await Promise.all([createOffer(server, id), createSpecial(server, id), createEvent(server, id)]);

  expect(await server.api.venues.get({ id })).toMatchObject({
    coverPhoto: { id: photo.id },
    offers: [{ title: 'Doppelzimmer', priceCents: 9800 }],
    specials: [{ title: 'Mittagstisch', endsAt: '2027-01-14T13:00:00.000Z' }],
    events: [{ title: 'Weinprobe', endsAt: null }],
  });
});

test('omits inactive offers and what has ended', async () => {
  const { id } = await createVenue(server);
  await Promise.all([
    createOffer(server, id, { isActive: false }),
    createSpecial(server, id),
    createEvent(server, id),
  ]);
  server.clock.set('2027-01-17T00:00+01:00');

  expect(await server.api.venues.get({ id })).toMatchObject({
    offers: [],
    specials: [],
    events: [],
  });
});

test('shows a draft to its owner', async () => {
  const owner = await createOperator(server);
  const { id } = await createVenue(server, { ownerId: owner.id, status: 'draft' });

  expect((await owner.api.venues.get({ id })).status).toBe('draft');
});

test('hides a draft from a signed-out guest', async () => {
  const { id } = await createVenue(server, { status: 'draft' });

  await expect(server.api.venues.get({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
