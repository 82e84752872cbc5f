import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { buildVenueProfile, createOwnedVenue, createUser, uploadPhoto } from '../support';

const server = await setUpServer();

const idempotencyKey = '7d0c8f0e-5b1a-4c57-9a55-0c1f6f0f3a11';
const ENTRY = {
  idempotencyKey,
  title: 'Weinprobe',
  priceCents: null,
  startsAt: '2027-01-15T17:00:00Z',
  endsAt: '2027-01-15T19:00:00Z',
};

test('a retried venue is one draft with the latest values', async () => {
  const { api } = await createUser(server);
  await api.venues.upsert(buildVenueProfile({ idempotencyKey, name: 'Kelter' }));

  await api.venues.upsert(buildVenueProfile({ idempotencyKey, name: 'Alte Kelter' }));

  expect((await api.venues.listManaged()).items).toMatchObject([{ name: 'Alte Kelter' }]);
});

test('a retry does not overwrite a later edit of the venue', async () => {
  const { api } = await createUser(server);
  const { id, version } = await api.venues.upsert(buildVenueProfile({ idempotencyKey }));
  await api.venues.upsert(buildVenueProfile({ id, version, name: 'Alte Kelter' }));

  const venue = await api.venues.upsert(buildVenueProfile({ idempotencyKey }));

  expect(venue.name).toBe('Alte Kelter');
});

test('two users with the same key get separate venues', async () => {
  const profile = buildVenueProfile({ idempotencyKey });
  const firstVenue = await (await createUser(server)).api.venues.upsert(profile);

  const secondVenue = await (await createUser(server)).api.venues.upsert(profile);

  expect(secondVenue.id).not.toBe(firstVenue.id);
});

test('a retried special is stored once', async () => {
  const { operator, venue } = await createOwnedVenue(server);
  const special = { ...ENTRY, venueId: venue.id, details: '' };
  await operator.api.managedSpecials.upsert(special);

  const { specials } = await operator.api.managedSpecials.upsert(special);

  expect(specials).toHaveLength(1);
});

test('a retried event is stored once', async () => {
  const { operator, venue } = await createOwnedVenue(server);
  const event = { ...ENTRY, venueId: venue.id, description: '', photoId: null };
  await operator.api.managedEvents.upsert(event);

  const { events } = await operator.api.managedEvents.upsert(event);

  expect(events).toHaveLength(1);
});

test('a retried recurring special is stored once', async () => {
  const { operator, venue } = await createOwnedVenue(server);
  const { create, list } = operator.api.recurringSpecials;
  const lunch = {
    idempotencyKey,
    venueId: venue.id,
    title: 'Mittagstisch',
    startTime: '12:00',
    endTime: '14:00',
    days: [{ weekday: 0, dish: 'Linsen', priceCents: 990 }],
  };
  await create(lunch);

  await create(lunch);

  expect((await list({ venueId: venue.id })).items).toHaveLength(1);
});

test.each(['gallery', 'event'] as const)(
  'a retried %s upload returns the first photo',
  async (usage) => {
    const { operator, venue } = await createOwnedVenue(server);
    const upload = { venueId: venue.id, usage, idempotencyKey };
    const photo = await uploadPhoto(server, operator.token, upload);

    expect(await uploadPhoto(server, operator.token, upload)).toEqual(photo);
  },
);

test('a retried report is queued once', async () => {
  const { venue } = await createOwnedVenue(server);
  const { api } = await createUser(server, { role: 'moderator' });
  const report = {
    idempotencyKey,
    targetType: 'venue',
    targetId: venue.id,
    reason: 'spam',
  } as const;
  await server.api.reports.create(report);

  await server.api.reports.create(report);

  expect((await api.moderation.listReports({ status: 'open' })).items).toHaveLength(1);
});
