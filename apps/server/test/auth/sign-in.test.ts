import { expect, test, vi } from 'vitest';

import { setUpServer } from '../set-up-server';
import { createApiClient, createUser } from '../support';
import { countOutcomes, dumpDatabase } from '../support/inspection';

const server = await setUpServer();
const email = 'gast@example.org';

async function requestCode() {
  await server.api.auth.requestCode({ email });
  return server.mailer.getSignInCode(email);
}

function verifyCode(code) {
  return server.api.auth.verifyCode({ email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('signs a new user in with the mailed code', async () => {
  const { token } = await verifyCode(await requestCode());

  expect(await createApiClient(server.url, token).account.get()).toMatchObject({
    email,
    role: 'guest',
  });
});

test('treats an address with spaces and capitals as the same account', async () => {
  const user = await createUser(server, { email });
  await server.api.auth.requestCode({ email: ' Gast@Example.ORG ' });

  const session = await verifyCode(server.mailer.getSignInCode(email));

  expect(session.user.id).toBe(user.id);
});

test('accepts only the latest code, and only once', async () => {
  const firstCode = await requestCode();
  const secondCode = await requestCode();

  await verifyCode(secondCode);

  await expect(verifyCode(secondCode)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
  await expect(verifyCode(firstCode)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test('rejects an earlier code once a new one is requested', async () => {
  const firstCode = await requestCode();
  await vi.waitUntil(async () => (await requestCode()) !== firstCode);

  await expect(verifyCode(firstCode)).rejects.toMatchObject({ code: 'CODE_INCORRECT' });
});

test('responds alike whether or not the address has an account', async () => {
  await createUser(server, { email: 'bekannt@example.org' });

  const [knownOutcome, unknownOutcome] = await Promise.all(
    ['bekannt@example.org', 'unbekannt@example.org'].map(async (address) => [
      await server.api.auth.requestCode({ email: address }),
      await server.api.auth
        .verifyCode({ email: address, code: 'wrong' })
        .catch((error) => error.toJSON()),
    ]),
  );

  expect(knownOutcome).toEqual(unknownOutcome);
});

test('reports the remaining attempts for a wrong code', async () => {
  const response = verifyCode(getWrongCode(await requestCode()));

  await expect(response).rejects.toMatchObject({
    code: 'CODE_INCORRECT',
    data: { remainingAttempts: 4 },
  });
});

test('rejects a code after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advanceMinutes(10);

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test('compares only 5 of 30 concurrent wrong attempts, and then rejects the right code', async () => {
  const code = await requestCode();

  const outcomes = await countOutcomes(
    Array.from({ length: 30 }, () => verifyCode(getWrongCode(code))),
  );

  expect(outcomes).toEqual({ CODE_INCORRECT: 5, CODE_EXPIRED: 25 });
  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test('issues one session for concurrent entries of the right code', async () => {
  const code = await requestCode();

  const outcomes = await countOutcomes(Array.from({ length: 5 }, () => verifyCode(code)));

  expect(outcomes).toEqual({ fulfilled: 1, CODE_EXPIRED: 4 });
});

test('limits an address to 5 codes an hour', async () => {
  for (let index = 0; index < 5; index++) await requestCode();

  await expect(requestCode()).rejects.toMatchObject({
    code: 'TOO_MANY_REQUESTS',
    data: { retryAfterSeconds: 3600 },
  });
});

test('resets the limit of an address after an hour', async () => {
  for (let index = 0; index < 5; index++) await requestCode();

  server.clock.advanceMinutes(60);

  await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
});

test('stores neither the code nor the token', async () => {
  const { token } = await verifyCode(await requestCode());
  const code = await requestCode();

  const dump = await dumpDatabase(server.database);

  expect(dump).not.toContain(token);
  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('sends the code in the requested language', async () => {
  await server.api.auth.requestCode({ email, locale: 'en' });

  expect(server.mailer.sentMails[0].subject).toMatch(/^\d{6} is your sign-in code$/);
});
