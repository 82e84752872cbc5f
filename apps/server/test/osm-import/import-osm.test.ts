import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_TITLE_LENGTH } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { importOsm } from '../../src/osm-import/import-osm';
import { setUpServer } from '../set-up-server';
import { createOwnedVenue, createVenue, HEIDELBERG } from '../support';
import { createFeature } from './create-feature';

const server = await setUpServer();

const toCollection = (features: unknown[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });
const listVenues = () => server.database.selectFrom('venues').select(['name', 'status']).execute();

async function importText(text: string) {
  const filePath = path.join(server.photoDirectory, 'venues.geojson');
  await writeFile(filePath, text);
  return importOsm(server.database, filePath, server.clock.now());
}

test('an imported venue is listed as open, claimable and without bookings', async () => {
  await importText(toCollection([createFeature(1, { opening_hours: 'Th 12:00-13:00' })]));

  const { items } = await server.api.venues.listNearby({ ...HEIDELBERG, openNow: true });

  expect(await server.api.venues.get({ id: items[0]!.id })).toMatchObject({
    isImported: true,
    isClaimable: true,
    bookingTypes: [],
  });
});

test('reads a file with a byte order mark', async () => {
  expect(await importText(`\uFEFF${toCollection([createFeature(1)])}`)).toMatchObject({
    createdCount: 1,
  });
});

test('imports a venue whose name has an emoji across the length limit', async () => {
  const name = `${'x'.repeat(MAX_TITLE_LENGTH - 1)}🍕`;

  await importText(toCollection([createFeature(1, { name })]));

  expect(await listVenues()).toMatchObject([{ name: name.slice(0, -2) }]);
});

test('a repeated import updates only what changed', async () => {
  await importText(toCollection([createFeature(1), createFeature(2)]));

  const report = await importText(
    toCollection([createFeature(1), createFeature(2, { name: 'Neu' })]),
  );

  expect(report).toMatchObject({ createdCount: 0, updatedCount: 1, unchangedCount: 1 });
});

test('leaves a claimed venue as it is', async () => {
  await createOwnedVenue(server, { osmId: 'node/1', name: 'Eigener Name' });

  await importText(toCollection([createFeature(1)]));

  expect(await listVenues()).toMatchObject([{ name: 'Eigener Name' }]);
});

test('leaves a hidden venue as it is', async () => {
  await createVenue(server, { osmId: 'node/1', name: 'Alter Name', status: 'hidden' });

  await importText(toCollection([createFeature(1)]));

  expect(await listVenues()).toEqual([{ name: 'Alter Name', status: 'hidden' }]);
});

test('counts the skipped features by reason', async () => {
  const report = await importText(
    toCollection([createFeature(1), createFeature(1), createFeature(2, { name: null })]),
  );

  expect(Object.fromEntries(report.skippedCounts)).toEqual({
    'no name': 1,
    'repeated in the file': 1,
  });
});

test('a file that is truncated after the first batch changes nothing', async () => {
  const features = Array.from({ length: 1200 }, (_, index) => createFeature(index));

  await expect(importText(toCollection(features).slice(0, -100))).rejects.toThrow(
    /Cannot read .* after \d{3,} features/,
  );

  expect(await listVenues()).toEqual([]);
});

test('refuses JSON that is no FeatureCollection', async () => {
  await expect(importText('{"elements": []}')).rejects.toThrow(
    'expected a GeoJSON FeatureCollection',
  );
});
