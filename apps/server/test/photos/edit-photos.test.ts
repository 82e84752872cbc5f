import { beforeEach, expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createOwnedVenue, uploadPhoto } from '../support';
import { deleteStoredFiles, listStoredFiles } from './stored-files';

const server = await setUpServer();

beforeEach(() => deleteStoredFiles(server));

test('makes the first photo of a new order the cover', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const first = await uploadPhoto(server, operator.token, edit);
  const second = await uploadPhoto(server, operator.token, edit);

  await operator.api.photos.reorder({ ...edit, photoIds: [second.id, first.id] });

  expect((await server.api.venues.get({ id: edit.venueId })).photos).toEqual([second, first]);
});

test('refuses an order that omits a photo', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const first = await uploadPhoto(server, operator.token, edit);
  await uploadPhoto(server, operator.token, edit);

  const response = operator.api.photos.reorder({ ...edit, photoIds: [first.id, first.id] });

  await expect(response).rejects.toMatchObject({ code: 'STALE_VERSION' });
});

test('removes the files of a deleted photo', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const { id } = await uploadPhoto(server, operator.token, edit);

  await operator.api.photos.delete({ venueId: edit.venueId, id });
  await server.runJobs();

  expect(await listStoredFiles(server)).toEqual([]);
});

test('removes the photo files of a deleted venue', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  await uploadPhoto(server, operator.token, edit);

  await operator.api.venues.delete({ id: edit.venueId });
  await server.runJobs();

  expect(await listStoredFiles(server)).toEqual([]);
});

test('removes the photo files of a deleted event', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const photo = await uploadPhoto(server, operator.token, { ...edit, usage: 'event' });
  const { events } = await operator.api.managedEvents.upsert({
    ...edit,
    title: 'Weinprobe',
    description: '',
    priceCents: null,
    startsAt: '2027-01-20T18:00:00Z',
    endsAt: null,
    photoId: photo.id,
  });

  await operator.api.managedEvents.delete({ venueId: edit.venueId, id: events[0]!.id });
  await server.runJobs();

  expect(await listStoredFiles(server)).toEqual([]);
});
