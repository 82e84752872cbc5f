import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { setUpServer } from '../set-up-server';
import { buildBookingRequest, createBookingParties, createOperator } from '../support';
import { startSmtpServer } from '../support/smtp-server';

const smtp = await startSmtpServer();
afterAll(() => smtp.stop());
const server = await setUpServer({
  dependencies: { mailer: createSmtpMailer(smtp.url, 'Einkehr <app@example.org>') },
  log: { level: 'silent' },
});

async function deliverRequest(venueValues) {
  const { guest, venue } = await createBookingParties(server, venueValues);
  await guest.api.bookings.create(buildBookingRequest(venue.id));
  await server.runJobs();
}

test('delivers a mail with a text and an HTML part', async () => {
  await server.api.auth.requestCode({ email: 'gast@example.org' });

  const { recipient, source } = smtp.mails.at(-1);
  expect(recipient).toBe('gast@example.org');
  expect(source).toMatch(/Content-Type: text\/plain[^]+Content-Type: text\/html/);
});

test("does not let a venue's name add a header", async () => {
  await deliverRequest({ name: 'Kelter\r\nBcc: other@example.org' });

  const [headers] = smtp.mails.at(-1).source.split('\r\n\r\n');
  expect(headers).toContain('Kelter');
  expect(headers).not.toMatch(/^Bcc:/m);
});

test('does not retry a mail whose recipient is refused permanently', async () => {
  const operator = await createOperator(server, { email: 'unknown@example.org' });

  await deliverRequest({ ownerId: operator.id });

  await expect
    .poll(
      async () => (await sql`select id from graphile_worker.jobs`.execute(server.database)).rows,
    )
    .toEqual([]);
});

test('reports sign-in as unavailable while the mail server is down', async () => {
  await smtp.stop();
  onTestFinished(() => smtp.restart());

  await expect(server.api.auth.requestCode({ email: 'gast@example.org' })).rejects.toMatchObject({
    code: 'SIGN_IN_UNAVAILABLE',
  });
});
