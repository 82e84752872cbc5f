import { expect, test } from 'vitest';

import { setUpEnvironment } from './set-up-environment';

const EMAIL = 'neu@example.org';

const startDemoServer = await setUpEnvironment();

test('a new guest goes from Discover to a table that the operator confirms', async () => {
  const { server, openApp } = await startDemoServer();
  const guest = await openApp('/');

  await guest.getByRole('button', { name: 'Restaurant', exact: true }).tap();
  await guest.getByRole('link', { name: /Zur Alten Kelter/ }).tap();
  await guest.getByRole('button', { name: 'Tisch anfragen' }).tap();
  await guest.getByRole('radio', { name: 'Freitag, 15. Januar' }).tap();
  await guest.getByRole('radio', { name: '19:00' }).tap();
  await guest.getByRole('textbox', { name: 'Name' }).fill('Neuer Gast');
  await guest.getByRole('textbox', { name: 'Telefonnummer' }).fill('0171 3920099');
  await guest.getByRole('button', { name: 'Anfrage senden' }).tap();

  await guest.getByRole('textbox', { name: 'E-Mail-Adresse' }).fill(EMAIL);
  await guest.getByRole('button', { name: 'Code senden' }).tap();
  await guest.getByText('Code eingeben').waitFor();
  await guest
    .getByRole('textbox', { name: 'Sechsstelliger Code' })
    .fill(server.mailer.getSignInCode(EMAIL));
  await guest.getByRole('button', { name: 'Anfrage senden' }).tap();
  await guest.getByText('Wartet auf Antwort').waitFor();

  const operator = await openApp('/inbox', { account: 'operator' });
  await operator.getByRole('link', { name: /Neuer Gast/ }).tap();
  await operator.getByRole('heading', { name: 'Verlauf' }).waitFor();
  await operator.getByRole('button', { name: 'Bestätigen' }).tap();

  const card = guest.getByRole('link', { name: /Zur Alten Kelter/ });
  await expect
    .poll(() => card.innerText(), { timeout: 30_000 })
    .toMatch(/Morgen, 19:00[^]*Bestätigt/);
});
