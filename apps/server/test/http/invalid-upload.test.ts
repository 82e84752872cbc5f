import { MAX_PHOTO_BYTES } from '@restaurant-finder/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createImage, createOwnedVenue } from '../support';
import { replaceEachField } from './contract-inputs';
import { EXTREME_VALUES, findFailures, isClientError } from './invalid-values';

const server = await setUpServer();
const MULTIPART_TYPE = 'multipart/form-data; boundary=limit';
const FILE_HEADER = 'Content-Disposition: form-data; name="file"; filename="room.jpg"';
const JPEG = (await createImage().jpeg().toBuffer()).toString('latin1');

/** Each character of the result stands for one byte. */
function buildBody(...parts) {
  return `${parts.map(([header, content]) => `--limit\r\n${header}\r\n\r\n${content}\r\n`).join('')}--limit--\r\n`;
}

const VALID_BODY = buildBody([FILE_HEADER, JPEG]);

async function setUpUploader() {
  const { operator, venue } = await createOwnedVenue(server);
  const parameters = { venueId: venue.id, usage: 'event', idempotencyKey: crypto.randomUUID() };

  async function send({ body = VALID_BODY, contentType = MULTIPART_TYPE, ...values }) {
    await server.database.deleteFrom('rateLimits').execute();
    const [venueId, usage, key] = Object.values({ ...parameters, ...values }).map((value) =>
      encodeURIComponent(String(value)),
    );
    const response = await fetch(
      `${server.url}/api/venues/${venueId}/photos/${usage}?idempotencyKey=${key}`,
      {
        method: 'POST',
        headers: { authorization: `Bearer ${operator.token}`, 'content-type': contentType },
        body: Buffer.from(body, 'latin1'),
      },
    );
    await response.arrayBuffer();
    return response.status;
  }
  return { parameters, send };
}

test('accepts the upload from which the invalid ones are derived', async () => {
  const { send } = await setUpUploader();

  expect(await send({})).toBe(200);
});

test('refuses a NUL character or an extreme value in any parameter', async () => {
  const { parameters, send } = await setUpUploader();
  const uploads = ['a\0b', ...EXTREME_VALUES].flatMap((value) =>
    replaceEachField(parameters, value),
  );

  expect(await findFailures(send, uploads, isClientError)).toEqual([]);
});

test.each([
  ['no body', { body: '' }],
  ['no part', { body: buildBody() }],
  ['JSON', { body: '{}', contentType: 'application/json' }],
  ['a bare image', { body: JPEG, contentType: 'image/jpeg' }],
  ['no boundary', { contentType: 'multipart/form-data' }],
  ['another boundary', { contentType: 'multipart/form-data; boundary=other' }],
  ['a text field', { body: buildBody(['Content-Disposition: form-data; name="file"', 'text']) }],
  ['a part without a disposition', { body: buildBody(['Content-Type: image/jpeg', JPEG]) }],
  [
    'a nested multipart body',
    {
      body: buildBody([
        `${FILE_HEADER}\r\nContent-Type: multipart/mixed; boundary=inner`,
        VALID_BODY.replaceAll('limit', 'inner'),
      ]),
    },
  ],
  ['5,000 empty files', { body: buildBody(...Array(5000).fill([FILE_HEADER, ''])) }],
  ['an oversized file', { body: buildBody([FILE_HEADER, JPEG + 'x'.repeat(MAX_PHOTO_BYTES)]) }],
  ['an oversized preamble', { body: 'x'.repeat(2 * MAX_PHOTO_BYTES) + '\r\n' + VALID_BODY }],
])('refuses an upload with %s', async (_description, upload) => {
  const { send } = await setUpUploader();

  expect(await send(upload)).toSatisfy(isClientError);
});

test('serves the next upload on a connection whose last body was not read to its end', async () => {
  const { send } = await setUpUploader();
  await send({ body: buildBody([FILE_HEADER, ''], [FILE_HEADER, 'x'.repeat(300_000)]) });

  expect(await Promise.all([send({}), send({}), send({})])).toEqual([200, 200, 200]);
});

test('refuses a body that ends anywhere before the end of its file', async () => {
  const { send } = await setUpUploader();
  const lengths = fc.sample(fc.noBias(fc.nat(VALID_BODY.indexOf(JPEG) + JPEG.length)), {
    seed: 1,
    numRuns: 60,
  });
  const uploads = lengths.map((length) => ({ body: VALID_BODY.slice(0, length) }));

  expect(await findFailures(send, uploads, isClientError)).toEqual([]);
});

test('answers a body with any one corrupted byte without a server error', async () => {
  const { send } = await setUpUploader();
  const corruptions = fc.tuple(
    fc.noBias(fc.nat(VALID_BODY.length - 1)),
    fc.constantFrom('\0', '\r', '"', '\xff'),
  );
  const uploads = fc.sample(corruptions, { seed: 1, numRuns: 120 }).map(([index, byte]) => ({
    body: VALID_BODY.slice(0, index) + byte + VALID_BODY.slice(index + 1),
    idempotencyKey: crypto.randomUUID(),
  }));

  expect(await findFailures(send, uploads, (status) => status < 500)).toEqual([]);
});
