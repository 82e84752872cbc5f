import { request } from 'undici';
import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createMenu, createPhoto, createSpecial, createVenue, getPositionAt } from '../support';
import { listOperations } from './contract-inputs';

const server = await setUpServer();

test('reports its health', async () => {
  expect(await (await fetch(`${server.url}/api/health`)).json()).toEqual({ status: 'ok' });
});

test('documents every operation in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();

  expect(
    listOperations().filter(({ method, path }) => !paths[path]?.[method.toLowerCase()]),
  ).toEqual([]);
});

test('answers an unknown path in the error format of the API', async () => {
  const response = await fetch(`${server.url}/api/unknown`);

  expect(await response.json()).toMatchObject({ code: 'NOT_FOUND', status: 404 });
});

test('compresses a full page of nearby venues to under 5 KB', async () => {
  for (let index = 0; index < 21; index++) {
    const { id } = await createVenue(server, getPositionAt(index * 100, index * 17));
    await Promise.all([
      createPhoto(server, id),
      createSpecial(server, id),
      createMenu(server, id, [{ name: 'Salat' }]),
    ]);
  }

  const response = await request(`${server.url}/api/venues?lat=49.4077&lng=8.6908`, {
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect((await response.body.arrayBuffer()).byteLength).toBeLessThan(5000);
});
