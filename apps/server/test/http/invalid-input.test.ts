import { StandardBracketNotationSerializer } from '@orpc/openapi-client/standard';
import { describe, expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { buildBookingRequest, createUser, createVenue } from '../support';
import { buildInput, listOperations, replaceEachField } from './contract-inputs';
import { EXTREME_VALUES, findFailures, isClientError } from './invalid-values';

const server = await setUpServer();
const operationsWithInput = listOperations().filter(({ schema }) => schema);

function buildNestedValue(depth) {
  return depth === 0 ? 1 : { key: buildNestedValue(depth - 1) };
}

/** The user may call every operation: a moderator who owns a venue and has booked it. */
async function setUpCaller({ name, method, path, schema }) {
  const user = await createUser(server, { role: 'moderator' });
  const venue = await createVenue(server, { ownerId: user.id });
  const booking = await user.api.bookings.create(buildBookingRequest(venue.id));
  const id = name.startsWith('bookings.') ? booking.id : venue.id;

  async function sendText(url, body) {
    const headers = {
      authorization: `Bearer ${user.token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(`${server.url}/api${url}`, { method, headers, body });
    await response.arrayBuffer();
    return response.status;
  }

  function buildUrl(input) {
    return path.replace(/\{(\w+)\}/g, (_match, key) =>
      encodeURIComponent(String(input[key]).toWellFormed()),
    );
  }

  async function send(input) {
    // Otherwise the operation would soon refuse every input before it reads it.
    await server.database.deleteFrom('rateLimits').execute();
    await server.database.updateTable('venues').set({ version: 1 }).execute();
    if (method !== 'GET') return sendText(buildUrl(input), JSON.stringify(input));
    const entries = new StandardBracketNotationSerializer()
      .serialize(input)
      .filter(([, value]) => value !== undefined);
    return sendText(`${buildUrl(input)}?${new URLSearchParams(entries)}`);
  }

  const input = buildInput(schema, { id, venueId: venue.id, targetId: venue.id });
  return { input, send, sendBody: (body) => sendText(buildUrl(input), body) };
}

describe.each(operationsWithInput)('$name', (operation) => {
  test('refuses a NUL character or deep nesting in any field', async () => {
    const { input, send } = await setUpCaller(operation);
    const inputs = ['a\0b', buildNestedValue(50)].flatMap((value) =>
      replaceEachField(input, value),
    );

    expect(await findFailures(send, inputs, isClientError)).toEqual([]);
  });

  test('answers an extreme value in any field without a server error', async () => {
    const { input, send } = await setUpCaller(operation);
    const inputs = [
      input,
      ...[...EXTREME_VALUES, 'a\ud800'].flatMap((value) => replaceEachField(input, value)),
    ];

    expect(await findFailures(send, inputs, (status) => status < 500)).toEqual([]);
  });
});

test.each(operationsWithInput.filter(({ method }) => method !== 'GET'))(
  '$name refuses a malformed, oversized or deeply nested body',
  async (operation) => {
    const { sendBody } = await setUpCaller(operation);
    const bodies = [
      '{"',
      '[]',
      '"text"',
      `{"key":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      `{"key":"${'x'.repeat(2_200_000)}"}`,
    ];

    expect(await findFailures(sendBody, bodies, isClientError)).toEqual([]);
  },
);

test.each(operationsWithInput.filter(({ schema }) => schema.properties.cursor))(
  '$name refuses an invalid cursor',
  async (operation) => {
    const { input, send } = await setUpCaller(operation);
    const sortKeys = [
      '{',
      '{}',
      '[]',
      '[1e999]',
      '[0.5]',
      '["\\u0000","\\u0000"]',
      `["2027-02-30T12:00:00.000Z","${crypto.randomUUID()}"]`,
    ];
    const cursors = ['!', ...sortKeys.map((text) => Buffer.from(text).toString('base64url'))];

    expect(
      await findFailures(
        send,
        cursors.map((cursor) => ({ ...input, cursor })),
        (status) => status === 400,
      ),
    ).toEqual([]);
  },
);
