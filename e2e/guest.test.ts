import { expect, test } from 'vitest';

import { createVenue, getPositionAt } from '../apps/server/test/support';
import { setUpEnvironment } from './set-up-environment';

const EMAIL = 'neu@example.org';
const KIEL = { lat: 54.3233, lng: 10.1228 };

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

test('after 200 venues are scrolled through, a filter shows its three rows with their own hearts', async () => {
  const { server, openApp } = await startDemoServer();
  for (let index = 0; index < 200; index++) {
    await createVenue(server, {
      ...getPositionAt(10 * index, 0, KIEL),
      name: `Lokal ${index}`,
      properties: index % 70 === 0 ? ['terrace'] : [],
    });
  }
  const page = await openApp('/results', { position: KIEL });
  await page.getByRole('button', { name: 'Lokal 0 zu Favoriten hinzufügen' }).tap();
  await page.getByRole('link').first().hover();
  await expect
    .poll(() => page.mouse.wheel(0, 5000).then(() => page.getByText('Lokal 199').isVisible()), {
      timeout: 90_000,
      interval: 200,
    })
    .toBe(true);

  await page.getByRole('checkbox', { name: 'Terrasse' }).tap();

  const hearts = page.getByRole('button', { name: /^Lokal \d+ (zu|aus) Favoriten/ });
  await expect
    .poll(
      () => hearts.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel).sort()),
      { timeout: 30_000 },
    )
    .toEqual([
      'Lokal 0 aus Favoriten entfernen',
      'Lokal 140 zu Favoriten hinzufügen',
      'Lokal 70 zu Favoriten hinzufügen',
    ]);
});
