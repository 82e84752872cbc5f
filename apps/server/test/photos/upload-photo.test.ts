import {
  getPhotoPath,
  MAX_PHOTO_BYTES,
  MAX_VENUE_PHOTOS,
  type PhotoSize,
} from '@restaurant-finder/domain';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createImage, createOwnedVenue, uploadPhoto } from '../support';
import { countOutcomes } from '../support/inspection';
import { deleteStoredFiles, listStoredFiles } from './stored-files';

const server = await setUpServer();

/** The `ftyp` box with which an iPhone's HEIC file starts. */
const HEIC_HEADER = Buffer.from('00000018667479706865696300000000' + '6d69663168656963', 'hex');

function downloadPhoto(id: string, size: PhotoSize, token?: string) {
  return fetch(server.url + getPhotoPath(id, size), {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

beforeEach(() => deleteStoredFiles(server));

test('serves a rotated camera photo upright, at 1600 px and without metadata', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const bytes = await createImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '49/1 24/1 34/1' } })
    .jpeg()
    .toBuffer();

  const { id } = await uploadPhoto(server, operator.token, { ...edit, bytes });

  const response = await downloadPhoto(id, 'full');
  const { width, height, exif, orientation } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
});

test('accepts a greyscale PNG with transparency', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const bytes = await createImage().toColourspace('b-w').ensureAlpha(0.5).png().toBuffer();

  const photo = await uploadPhoto(server, operator.token, { ...edit, bytes });

  expect((await server.api.venues.get({ id: edit.venueId })).coverPhoto).toEqual(photo);
});

test('lets any cache keep the thumbnail of a published venue', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const { id } = await uploadPhoto(server, operator.token, edit);

  const { headers } = await downloadPhoto(id, 'thumbnail');

  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test("serves a draft's photo privately to its owner", async () => {
  const { operator, edit } = await createOwnedVenue(server, { status: 'draft' });
  const { id } = await uploadPhoto(server, operator.token, edit);

  const { headers } = await downloadPhoto(id, 'full', operator.token);

  expect(headers.get('cache-control')).toMatch(/^private/);
});

test.each([
  ['HEIC bytes', 'PHOTO_FORMAT_UNSUPPORTED', async () => HEIC_HEADER],
  ['a WebP image', 'PHOTO_FORMAT_UNSUPPORTED', () => createImage().webp().toBuffer()],
  ['an empty file', 'PHOTO_FORMAT_UNSUPPORTED', async () => Buffer.alloc(0)],
  [
    'a truncated PNG',
    'PHOTO_FORMAT_UNSUPPORTED',
    async () => (await createImage(800, 600).png().toBuffer()).subarray(0, 500),
  ],
  ['a file over 10 MB', 'PHOTO_TOO_LARGE', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ['a file of 30 MB', 'PHOTO_TOO_LARGE', async () => Buffer.alloc(3 * MAX_PHOTO_BYTES)],
  [
    'an image over 50 megapixels',
    'PHOTO_TOO_LARGE',
    () => createImage(7100, 7100).jpeg().toBuffer(),
  ],
])('refuses %s with %s, and stores nothing', async (_name, code, createBytes) => {
  const { operator, edit } = await createOwnedVenue(server);

  const response = uploadPhoto(server, operator.token, { ...edit, bytes: await createBytes() });

  await expect(response).rejects.toMatchObject({ code });
  expect(await listStoredFiles(server)).toEqual([]);
});

test('keeps at most 12 of concurrent uploads', async () => {
  const { operator, edit } = await createOwnedVenue(server);

  const outcomes = await countOutcomes(
    Array.from({ length: 14 }, () => uploadPhoto(server, operator.token, edit)),
  );

  expect(outcomes).toEqual({ fulfilled: MAX_VENUE_PHOTOS, PHOTO_LIMIT_REACHED: 2 });
  expect(await listStoredFiles(server)).toHaveLength(2 * MAX_VENUE_PHOTOS);
});

test('keeps only the files of the first attempt when an upload is retried', async () => {
  const { operator, edit } = await createOwnedVenue(server);
  const upload = { ...edit, idempotencyKey: crypto.randomUUID() };
  await uploadPhoto(server, operator.token, upload);
  const expectedFiles = await listStoredFiles(server);

  await uploadPhoto(server, operator.token, upload);

  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});
