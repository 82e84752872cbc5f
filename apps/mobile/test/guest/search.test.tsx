import { screen } from '@testing-library/react-native';

import { renderApp, server } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitUntilAbsent,
} from '../support/interactions';

const PLACEHOLDER = 'Dish or venue';

beforeEach(async () => {
  const inn = await server.createVenue({ name: 'Linde' });
  await server.createMenu(inn.id, [{ name: 'Jägerschnitzel', priceCents: 1390 }]);
  const hotel = await server.createVenue({ name: 'Grand Hotel' });
  await server.createMenu(hotel.id, [
    { name: 'Wiener Schnitzel', priceCents: 2900 },
    { name: 'Döner Deluxe', priceCents: 900 },
  ]);
});

test('a result shows the matching dish and its price', async () => {
  await renderEnglishApp();
  await pressButton('Dish, venue or cuisine');

  await enterText(PLACEHOLDER, 'schnitzel');

  expect(await screen.findByRole('link', { name: /Linde/ })).toHaveTextContent(
    /Jägerschnitzel€13\.90/,
  );
});

test('finds an umlaut by its other spelling, in German', async () => {
  await renderApp({ path: '/search' });

  await enterText('Gericht oder Lokal', 'doener');

  expect(await screen.findByRole('link', { name: /Grand Hotel/ })).toHaveTextContent(
    /Döner Deluxe9,00\s€/,
  );
});

test('the maximum price applies to the dish that matches the query', async () => {
  await renderEnglishApp({ path: '/search' });
  await enterText(PLACEHOLDER, 'schnitzel');
  await screen.findByText('Grand Hotel');

  await pressButton('Price');
  await pressControl('checkbox', 'Up to €15');
  await pressButton('Apply');

  await waitUntilAbsent('Grand Hotel');
  expect(await screen.findByText('Linde')).toBeOnTheScreen();
});

test('a search that led to a venue is offered again after a restart', async () => {
  const { restart } = await renderEnglishApp({ path: '/search' });
  await enterText(PLACEHOLDER, 'jäger');
  await pressControl('link', /Linde/);

  await restart({ path: '/search' });

  expect(await screen.findByRole('button', { name: 'jäger' })).toBeOnTheScreen();
});
