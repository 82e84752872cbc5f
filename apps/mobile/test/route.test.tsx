import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildWeeklyHours, getPositionAt, HEIDELBERG, renderApp, server, setTime } from './support';
import { pressButton } from './support/interactions';

function getPositionBesideRoute(alongMeters: number, offMeters = 0) {
  return getPositionAt(offMeters, 90, getPositionAt(alongMeters));
}

async function chooseTown(buttonName: string | RegExp, townName: string) {
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByLabelText('Ort oder Postleitzahl'), townName);
  const [firstResult] = await screen.findAllByRole('button', { name: new RegExp(`^${townName}`) });
  fireEvent.press(firstResult!);
}

/** Whatever the waypoints, the route runs 40 km due north and takes one hour. */
async function planFixedRoute() {
  const coordinates = [HEIDELBERG, getPositionAt(40_000)];
  await server.configureRouter({
    fixedRoute: { kind: 'road', coordinates, distanceMeters: 40_000, durationSeconds: 3600 },
  });
  const app = await renderApp({ path: '/route' });
  await chooseTown(/^Ziel:/, 'Darmstadt');
  return app;
}

async function startNavigating() {
  const app = await planFixedRoute();
  await pressButton('Los');
  await screen.findByText(/vor Ihnen/);
  await waitFor(() => expect(countCorridorRequests(app)).toBeGreaterThan(0));
  return app;
}

function countCorridorRequests({ device }: Awaited<ReturnType<typeof renderApp>>) {
  return device.network.requests.filter((request) => request.includes('/route-venues')).length;
}

function findVenue(name: string) {
  return screen.findByRole('link', { name: new RegExp(name) });
}

function queryVenue(name: string) {
  return screen.queryByRole('link', { name: new RegExp(name) });
}

test('acceptance 5: a corridor of 2 km lists the venue 1 km off the route, not the one 3 km off', async () => {
  await server.createVenue({ name: 'Nahes Lokal', ...getPositionBesideRoute(20_000, 1000) });
  await server.createVenue({ name: 'Fernes Lokal', ...getPositionBesideRoute(25_000, 3000) });

  await planFixedRoute();

  expect(await findVenue('Nahes Lokal')).toHaveTextContent(/Nach 20,0 km · 1,0 km abseits/);
  expect(queryVenue('Fernes Lokal')).toBeNull();
});

test('a wider corridor adds the venues further off', async () => {
  await server.createVenue({ name: 'Fernes Lokal', ...getPositionBesideRoute(25_000, 3500) });
  await planFixedRoute();

  await pressButton('± 2 km');
  fireEvent.press(screen.getByText('Bis 4 km abseits'));

  expect(await findVenue('Fernes Lokal')).toBeOnTheScreen();
});

test('the default route is labelled as a straight line', async () => {
  await renderApp({ path: '/route' });

  await chooseTown(/^Ziel:/, 'Heilbronn');

  expect(await screen.findByText(/^Luftlinie/)).toBeOnTheScreen();
});

test('a via point bends the corridor', async () => {
  await server.createVenue({ name: 'In Eberbach', lat: 49.463, lng: 8.985 });
  await renderApp({ path: '/route' });
  await chooseTown(/^Ziel:/, 'Heilbronn');
  await screen.findByText('Nichts an dieser Strecke');

  await chooseTown('Zwischenziel hinzufügen', 'Eberbach');

  expect(await findVenue('In Eberbach')).toBeOnTheScreen();
});

test('a route between two towns needs no location', async () => {
  await server.createVenue({ name: 'Zur Alten Kelter' });
  await renderApp({ path: '/route', locationPermission: 'denied' });

  await chooseTown(/^Start:/, 'Heidelberg');
  await chooseTown(/^Ziel:/, 'Heilbronn');

  expect(await findVenue('Zur Alten Kelter')).toBeOnTheScreen();
});

test('a route from the current position asks for the location', async () => {
  await renderApp({ path: '/route', locationPermission: 'undetermined' });
  await pressButton(/^Start:/);
  await pressButton('Mein Standort');
  await chooseTown(/^Ziel:/, 'Heilbronn');

  await pressButton('Standort verwenden');

  expect(await screen.findByText(/^Luftlinie/)).toBeOnTheScreen();
});

test('"Route unavailable" keeps the map', async () => {
  await server.configureRouter({ isFailing: true });
  await renderApp({ path: '/route' });

  await chooseTown(/^Ziel:/, 'Heilbronn');

  expect(await screen.findByText('Route nicht verfügbar')).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

describe('a venue that closes at 13:00 and is reached at 13:05', () => {
  beforeEach(() =>
    server.createVenue({
      name: 'Frühstückscafé',
      ...getPositionBesideRoute(30_000),
      schedule: { weekly: buildWeeklyHours('08:00', '13:00') },
    }),
  );

  test('is marked as closed on arrival', async () => {
    await planFixedRoute();

    expect(await findVenue('Frühstückscafé')).toHaveTextContent(/Bei Ankunft geschlossen · 13:05/);
  });

  test('is removed by the filter "open on arrival"', async () => {
    await planFixedRoute();
    await findVenue('Frühstückscafé');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Bei Ankunft geöffnet' }));

    expect(await screen.findByText('Nichts an dieser Strecke')).toBeOnTheScreen();
  });
});

test('a pressed pin narrows the list to its venue', async () => {
  await server.createVenues([
    { name: 'Kelter' },
    { name: 'Linde', ...getPositionBesideRoute(9000) },
  ]);
  await planFixedRoute();
  await findVenue('Kelter');

  await pressButton('Pin: Linde');

  await waitFor(() => expect(queryVenue('Kelter')).toBeNull());
  expect(queryVenue('Linde')).toBeOnTheScreen();
});

describe('while navigating', () => {
  test('the screen stays awake until the guest stops', async () => {
    const { device } = await startNavigating();
    expect(device.keepAwake.isActive).toBe(true);

    await pressButton('Beenden');

    expect(device.keepAwake.isActive).toBe(false);
  });

  test('the list refreshes after 1 km, starting at the position', async () => {
    await server.createVenue({ name: 'Linde', ...getPositionBesideRoute(9000) });
    const { device } = await startNavigating();

    act(() => device.location.moveTo(getPositionBesideRoute(1000)));

    expect(await screen.findByText(/Nach 8,0 km/)).toBeOnTheScreen();
  });

  test('the list refreshes after 60 s', async () => {
    await server.createVenue({ name: 'Linde', ...getPositionBesideRoute(9000) });
    const { device } = await startNavigating();
    act(() => device.location.moveTo(getPositionBesideRoute(500)));

    await setTime('2027-01-14T12:21:00+01:00');

    expect(await screen.findByText(/Nach 8,5 km/)).toBeOnTheScreen();
  });

  test('the list does not refresh before 1 km and 60 s', async () => {
    const app = await startNavigating();
    await setTime('2027-01-14T12:20:01+01:00');
    const requestCount = countCorridorRequests(app);

    act(() => app.device.location.moveTo(getPositionBesideRoute(990)));
    await setTime('2027-01-14T12:20:59+01:00');
    await server.runSql('select');

    expect(countCorridorRequests(app)).toBe(requestCount);
  });

  test('the summary shows what remains of the route', async () => {
    const { device } = await startNavigating();

    act(() => device.location.moveTo(getPositionBesideRoute(30_000)));

    expect(screen.getByText('15 Min. · 10,0 km')).toBeOnTheScreen();
  });

  test('the map follows the position', async () => {
    const { device } = await startNavigating();
    const previousLat = screen.getByTestId('map').props.camera.center.lat;

    act(() => device.location.moveTo(getPositionBesideRoute(500)));

    expect(screen.getByTestId('map').props.camera.center.lat - previousLat).toBeCloseTo(0.0045, 4);
  });
});
