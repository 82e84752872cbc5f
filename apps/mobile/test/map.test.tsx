import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildWeeklyHours, getPositionAt, HEIDELBERG, renderApp, server } from './support';
import { pressButton } from './support/interactions';

const FREIBURG = { lat: 47.999, lng: 7.842 };

function findPin(name: string) {
  return screen.findByRole('button', { name: `Pin: ${name}` });
}

function panTo(center: typeof FREIBURG, zoom = 14) {
  fireEvent(screen.getByTestId('map'), 'cameraChange', { center, zoom }, true);
}

async function searchArea(center: typeof FREIBURG, zoom?: number) {
  await screen.findByTestId('map');
  panTo(center, zoom);
  await pressButton('Hier suchen');
}

test('acceptance 4: a pin shows a card with photo, name and distance, which opens the venue', async () => {
  const venue = await server.createVenue({ name: 'Zur Alten Kelter', ...getPositionAt(400) });
  const photo = await server.createPhoto(venue.id);
  await renderApp({ path: '/map' });

  fireEvent.press(await findPin('Zur Alten Kelter'));
  const card = await screen.findByRole('link', { name: /Zur Alten Kelter/ });
  expect(within(card).getByText('Restaurant · 400 m')).toBeOnTheScreen();
  await waitFor(() =>
    expect(within(card).UNSAFE_getByType(Image).props.source.uri).toContain(photo.id),
  );
  fireEvent.press(card);

  expect(await screen.findByText(/Kelterweg 4/)).toBeOnTheScreen();
});

test("the card shows today's hours and the active special", async () => {
  const venue = await server.createVenue(FREIBURG);
  await server.createSpecial(venue.id, { title: 'Mittagstisch' });
  await renderApp({ path: '/map' });
  await searchArea(FREIBURG);

  fireEvent.press(await findPin(venue.name));

  expect(await screen.findByText('Heute 11:00–23:00')).toBeOnTheScreen();
  expect(screen.getByText('Mittagstisch')).toBeOnTheScreen();
});

test('a press on the map closes the card', async () => {
  const venue = await server.createVenue();
  await renderApp({ path: '/map' });
  fireEvent.press(await findPin(venue.name));

  fireEvent(screen.getByTestId('map'), 'press', HEIDELBERG);

  expect(screen.queryByRole('link', { name: new RegExp(venue.name) })).toBeNull();
});

test('two venues with equal coordinates can both be opened', async () => {
  await server.createVenues([{ name: 'Hotel am Schloss' }, { name: 'Schlossstuben' }]);
  await renderApp({ path: '/map' });
  fireEvent.press(await findPin('Hotel am Schloss'));

  await pressButton(/von 2 hier/);

  expect(await screen.findByRole('link', { name: /Schlossstuben/ })).toBeOnTheScreen();
});

test('when the style fails to load, the map is grey and three pins are selectable', async () => {
  const names = ['Kelter', 'Lucia', 'Linde'];
  await server.createVenues(names.map((name, index) => ({ name, ...getPositionAt(200 * index) })));
  await renderApp({
    path: '/map',
    prepareDevice: ({ network }) => network.addFault(/light\.json/, 'network_error'),
  });

  for (const name of names) {
    fireEvent.press(await findPin(name));
    expect(await screen.findByRole('link', { name: new RegExp(name) })).toBeOnTheScreen();
  }
  expect(screen.getByTestId('map').props.mapStyle.layers).toMatchObject([{ type: 'background' }]);
});

test('the map switches to the remote style once it is fetched', async () => {
  const remoteStyle = { version: 8, name: 'positron', sources: {}, layers: [] };
  await renderApp({
    path: '/map',
    prepareDevice(device) {
      const fetchFromServer = device.fetch;
      device.fetch = async (url, init) =>
        String(url).endsWith('light.json')
          ? new Response(JSON.stringify(remoteStyle))
          : fetchFromServer(url, init);
    },
  });

  await waitFor(() => expect(screen.getByTestId('map').props.mapStyle).toEqual(remoteStyle));
});

test('"Search this area" replaces the pins with those of the visible bounds', async () => {
  await server.createVenues([{ name: 'In Heidelberg' }, { name: 'In Freiburg', ...FREIBURG }]);
  await renderApp({ path: '/map' });
  await findPin('In Heidelberg');

  await searchArea(FREIBURG);

  expect(await findPin('In Freiburg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pin: In Heidelberg' })).toBeNull();
});

test('a cluster shows its count, and a press zooms in to its pins', async () => {
  await server.createVenues([FREIBURG, FREIBURG, { name: 'Am Münster', ...FREIBURG }]);
  await renderApp({ path: '/map' });
  await searchArea(FREIBURG, 11);

  await pressButton(/^3 Lokale/);

  expect(await findPin('Am Münster')).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.camera.zoom).toBe(13);
});

test('"Open now" removes the pins of closed venues', async () => {
  await server.createVenues([
    { name: 'Geöffnet' },
    { name: 'Abendlokal', schedule: { weekly: buildWeeklyHours('18:00', '23:00') } },
  ]);
  await renderApp({ path: '/map' });
  await findPin('Abendlokal');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Jetzt geöffnet' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Pin: Abendlokal' })).toBeNull());
  expect(await findPin('Geöffnet')).toBeOnTheScreen();
});

test('a query leaves the pins of venues with that dish', async () => {
  const [venue] = await server.createVenues([{ name: 'Linde' }, { name: 'Lucia' }]);
  await server.createMenu(venue!.id, [{ name: 'Jägerschnitzel' }]);
  await renderApp({ path: '/map' });
  await findPin('Lucia');

  fireEvent.press(screen.getByRole('button', { name: 'Suchen' }));
  fireEvent.changeText(screen.getByLabelText('Gericht, Lokal oder Küche'), 'schnitzel');
  fireEvent.press(screen.getByRole('button', { name: 'Anwenden' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Pin: Lucia' })).toBeNull());
  expect(await findPin('Linde')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  await server.createVenue({ name: 'In Freiburg', ...FREIBURG });
  const { device } = await renderApp({ path: '/map' });
  const removeFault = device.network.addFault(/map-venues/, 'server_error');
  await searchArea(FREIBURG);
  const retryButton = await screen.findByRole('button', { name: /Lokale nicht geladen/ });

  removeFault();
  fireEvent.press(retryButton);

  expect(await findPin('In Freiburg')).toBeOnTheScreen();
});

test('offline, the map shows the venues of the cached list', async () => {
  const venue = await server.createVenue();
  const app = await renderApp();
  await app.waitUntilStored(venue.name);

  app.setOnline(false);
  await app.restart({ path: '/map' });

  expect(await findPin(venue.name)).toBeOnTheScreen();
});

test('the location button opens Settings after a permanent refusal', async () => {
  const { device } = await renderApp({ path: '/map', locationPermission: 'denied' });

  await pressButton('Meinen Standort zeigen');

  await waitFor(() => expect(device.links.openSettings).toHaveBeenCalled());
});
