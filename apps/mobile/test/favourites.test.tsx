import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp, server, setTime } from './support';
import { openTab, pressButton } from './support/interactions';

async function createUserWithFavourites(...names: string[]) {
  const user = await server.createUser();
  for (const [index, name] of names.entries()) {
    await setTime(`2027-01-14T12:2${index}:00+01:00`);
    const venue = await server.createVenue({ name });
    await user.api.favourites.add({ venueId: venue.id });
  }
  return user;
}

async function swipeAway(name: string) {
  const row = await screen.findByRole('link', { name: new RegExp(name) });
  fireEvent(row, 'swipeableOpen');
}

test('acceptance 10: a hearted venue is listed in Favourites until it is swiped off', async () => {
  await server.createVenue({ name: 'Zur Alten Kelter' });
  const user = await server.createUser({ locale: 'en' });
  await renderApp({ user, languageTag: 'en-GB' });

  await pressButton('Add Zur Alten Kelter to favourites');
  await openTab('Favourites');
  expect(await screen.findByText('1 venue')).toBeOnTheScreen();
  await swipeAway('Zur Alten Kelter');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  await waitFor(async () => expect((await user.api.favourites.list()).items).toEqual([]));
});

test('undo restores a removed favourite', async () => {
  const user = await createUserWithFavourites('Zur Alten Kelter');
  await renderApp({ user, path: '/favourites' });
  await swipeAway('Zur Alten Kelter');

  await pressButton('Rückgängig');

  expect(await screen.findByRole('link', { name: /Zur Alten Kelter/ })).toBeOnTheScreen();
});

test('the offer to undo expires', async () => {
  const user = await createUserWithFavourites('Zur Alten Kelter');
  await renderApp({ user, path: '/favourites' });
  await swipeAway('Zur Alten Kelter');
  await screen.findByRole('button', { name: 'Rückgängig' });

  await setTime('2027-01-14T12:20:10+01:00');

  expect(screen.queryByRole('button', { name: 'Rückgängig' })).toBeNull();
});

test('the heart removes only its own row', async () => {
  const user = await createUserWithFavourites('Zur Alten Kelter', 'Trattoria Lucia');
  await renderApp({ user, path: '/favourites' });

  await pressButton('Trattoria Lucia aus Favoriten entfernen');

  await waitFor(() => expect(screen.queryByRole('link', { name: /Trattoria Lucia/ })).toBeNull());
  expect(screen.getByRole('link', { name: /Zur Alten Kelter/ })).toBeOnTheScreen();
});

test('after an offline restart, the favourites are listed and read-only', async () => {
  const user = await createUserWithFavourites('Zur Alten Kelter');
  const app = await renderApp({ user, path: '/favourites' });
  await app.waitUntilStored('Zur Alten Kelter');

  app.setOnline(false);
  await app.restart({ path: '/favourites' });

  expect(
    await screen.findByRole('button', { name: 'Zur Alten Kelter aus Favoriten entfernen' }),
  ).toBeDisabled();
});

test('an account whose favourites fail to load shows the error, not the empty state', async () => {
  const user = await createUserWithFavourites('Zur Alten Kelter');

  await renderApp({
    user,
    path: '/favourites',
    prepareDevice: ({ network }) => network.addFault(/favourites|overview/, 'server_error'),
  });

  expect(await screen.findByRole('button', { name: 'Erneut versuchen' })).toBeOnTheScreen();
});

test('a signed-out guest keeps favourites on the device across a restart', async () => {
  await server.createVenue();
  const app = await renderApp();
  await pressButton('Zur Alten Kelter zu Favoriten hinzufügen');

  await app.restart({ path: '/favourites' });

  expect(await screen.findByText('1 Lokal')).toBeOnTheScreen();
});
