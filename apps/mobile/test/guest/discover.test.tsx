import { AREAS } from '@restaurant-finder/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { en } from '@/i18n/en';

import { getPositionAt, renderApp, server, setTime } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
  waitUntilAbsent,
} from '../support/interactions';

const FREIBURG = { lat: 47.9959, lng: 7.8522, town: 'Freiburg im Breisgau' };

async function selectTown(query, name) {
  await enterText('Town or postcode', query);
  await pressButton(name);
}

describe('location', () => {
  test('acceptance 1: with location denied, the guest chooses a town and sees its venues', async () => {
    await server.createVenue({ name: 'Münsterstube', ...FREIBURG });
    await renderEnglishApp({ locationPermission: 'denied' });

    expect(await screen.findByLabelText('Town or postcode')).toBeOnTheScreen();
    expect(screen.getByText('Choose a town to see venues')).toBeOnTheScreen();
    await selectTown('freiburg', 'Freiburg im Breisgau');

    expect(await screen.findByText('Münsterstube')).toBeOnTheScreen();
    expect(screen.getByText('Closest to the centre')).toBeOnTheScreen();
  });

  test('explains the permission before the system asks for it', async () => {
    await server.createVenue();
    const { device } = await renderEnglishApp({ locationPermission: 'undetermined' });
    await screen.findByText('What’s around you?');
    expect(await device.location.getPermission()).toMatchObject({ status: 'undetermined' });

    await pressButton('Use my location');

    expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
  });

  test('lists the active town when no position arrives within 5 seconds', async () => {
    await server.createVenue({ name: 'Münsterstube', ...FREIBURG });
    const user = await server.createUser();
    const [town] = (await user.api.towns.search({ query: 'freiburg' })).items;
    await user.api.preferredTowns.merge({ towns: [town], activeTownId: town.id });
    await renderEnglishApp({ user, position: null });
    await screen.findByRole('progressbar');

    await setTime('2027-01-14T12:20:05+01:00');

    expect(await screen.findByText('Münsterstube')).toBeOnTheScreen();
  });

  test('reloads the list after the guest has moved', async () => {
    await server.createVenue();
    await server.createVenue({ name: 'Münsterstube', ...FREIBURG });
    const { device, setForeground } = await renderEnglishApp();
    await screen.findByText('Zur Alten Kelter');

    act(() => device.location.moveTo({ lat: FREIBURG.lat, lng: FREIBURG.lng }));
    setForeground(true);

    expect(await screen.findByText('Münsterstube')).toBeOnTheScreen();
  });

  test('offers Settings when the permission can no longer be requested', async () => {
    const { device } = await renderEnglishApp({ locationPermission: 'denied' });

    await pressButton(/Location access is off/);

    await waitFor(() => expect(device.links.openSettings).toHaveBeenCalled());
  });
});

describe('towns', () => {
  test('saves a town without venues and says so', async () => {
    await renderEnglishApp({ locationPermission: 'denied' });

    await selectTown('25813', 'Husum');

    await waitUntilAbsent('Your towns');
    expect(await screen.findByText('No venues listed yet')).toBeOnTheScreen();
  });

  test('an empty town offers the nearest one with venues', async () => {
    await server.createVenue();
    await renderEnglishApp({ position: getPositionAt(80_000) });

    await pressButton('Show Heidelberg');

    expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
  });

  test('removes a town from the account', async () => {
    const user = await server.createUser();
    const [town] = (await user.api.towns.search({ query: 'husum' })).items;
    await user.api.preferredTowns.add({ town });
    await renderEnglishApp({ user, path: '/towns' });

    await pressButton('Remove Husum');

    await waitFor(async () => expect((await user.api.preferredTowns.list()).items).toEqual([]));
  });

  test('refuses an eleventh town', async () => {
    const user = await server.createUser();
    const towns = (await user.api.towns.search({ query: 'bad' })).items.slice(0, 10);
    await user.api.preferredTowns.merge({ towns, activeTownId: null });
    const { device } = await renderEnglishApp({ user, path: '/towns' });
    await screen.findByText('10 of 10');

    await selectTown('25813', 'Husum');

    await waitForToast(device, 'You can save up to 10 towns. Please remove one first.');
  });
});

describe('results', () => {
  test('Discover has a tile for each area', async () => {
    await renderEnglishApp();

    for (const area of AREAS) {
      expect(await screen.findByRole('button', { name: en.areas[area] })).toBeOnTheScreen();
    }
  });

  test('the filter button names the number of active filters', async () => {
    await renderEnglishApp({ path: '/results' });

    await pressControl('checkbox', 'Terrace');

    expect(await screen.findByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
  });

  test('an empty result has no caption about its order', async () => {
    await renderEnglishApp({ path: '/results' });

    await screen.findByText('No venues listed yet');

    expect(screen.queryByText('Sorted by distance')).not.toBeOnTheScreen();
  });

  test('acceptance 2: lists the restaurants within 5 km by distance', async () => {
    await server.createVenue({ name: 'Middle', ...getPositionAt(2000) });
    await server.createVenue({ name: 'Far', ...getPositionAt(7000) });
    await server.createVenue({ name: 'Near', ...getPositionAt(400) });
    await server.createVenue({ name: 'Bakery next door', areas: ['bakery'] });
    await renderEnglishApp();

    await pressButton('Restaurant');

    await screen.findByRole('button', { name: '5 km' });
    await screen.findByText('Middle');
    const cards = screen.getAllByRole('link');
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveTextContent(/^Near400 m/);
    expect(cards[1]).toHaveTextContent(/^Middle2\.0 km/);
  });

  test('a wider radius adds the more distant venue', async () => {
    await server.createVenue({ name: 'Far', ...getPositionAt(7000) });
    await renderEnglishApp({ path: '/results' });

    await pressButton('5 km');
    await pressControl('radio', '10 km');
    await pressButton('Apply');

    expect(await screen.findByText('Far')).toBeOnTheScreen();
  });

  test('"Open now" hides a closed venue', async () => {
    await server.createVenue({ name: 'Lunch' });
    await server.createVenue({
      name: 'Dinner',
      schedule: { weekly: [{ weekday: 3, opens: '18:00', closes: '22:00' }] },
    });
    await renderEnglishApp({ path: '/results' });
    await screen.findByText('Dinner');

    await pressControl('checkbox', 'Open now');

    expect(await screen.findByText('Lunch')).toBeOnTheScreen();
    expect(screen.queryByText('Dinner')).not.toBeOnTheScreen();
  });

  test('an empty result offers to reset the filters', async () => {
    await server.createVenue();
    await renderEnglishApp({ path: '/results' });
    await pressControl('checkbox', 'Terrace');

    await pressButton('Reset filters');

    expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
  });

  test('a failed list shows its cause and loads on retry', async () => {
    await server.createVenue();
    let removeFault;
    await renderEnglishApp({
      prepareDevice: (device) =>
        (removeFault = device.network.addFault(/\/api\/venues/, 'network_error')),
    });
    await screen.findByText('We can’t reach the server.');

    removeFault();
    await pressButton('Try again');

    expect(await screen.findByText('Zur Alten Kelter')).toBeOnTheScreen();
  });
});

describe('language', () => {
  beforeEach(async () => {
    const venue = await server.createVenue(getPositionAt(3400));
    await server.createSpecial(venue.id, { priceCents: 1250 });
  });

  test('acceptance 12: an English device gets English area labels and prices', async () => {
    await renderApp({ languageTag: 'en-US' });

    expect(await screen.findByText(/€12\.50/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bakery' })).toBeOnTheScreen();
  });

  test('a German device gets German area labels, prices and distances', async () => {
    await renderApp({ languageTag: 'de-AT' });

    expect(await screen.findByText(/12,50\s€/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bäckerei' })).toBeOnTheScreen();
    expect(screen.getByText('3,4 km')).toBeOnTheScreen();
  });
});
