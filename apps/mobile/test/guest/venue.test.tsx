import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';

import { buildWeeklyHours, server, setTime } from '../support';
import {
  pressButton,
  pressControl,
  renderEnglishApp,
  waitUntilAbsent,
} from '../support/interactions';

const FRIDAY = 4;

async function openVenue(values = {}) {
  const venue = await server.createVenue(values);
  return { venue, ...(await renderEnglishApp({ path: `/venues/${venue.id}` })) };
}

describe('opening status', () => {
  test('acceptance 3: a Friday row past midnight is open on Saturday at 01:00', async () => {
    await setTime('2027-01-16T01:00+01:00');

    await openVenue({ schedule: { weekly: buildWeeklyHours('18:00', '02:00', [FRIDAY]) } });

    expect(await screen.findByText('Open now')).toBeOnTheScreen();
  });

  test('changes at closing time without a request', async () => {
    const { device } = await openVenue();
    await screen.findByText('Open now');
    const requestCount = device.network.requests.length;

    await setTime('2027-01-14T23:00+01:00');

    expect(await screen.findByText('Closed · opens tomorrow 11:00')).toBeOnTheScreen();
    expect(device.network.requests).toHaveLength(requestCount);
  });

  test('names the reopening after a closure of several weeks', async () => {
    await setTime('2027-08-10T12:00+02:00');
    const weekly = buildWeeklyHours('11:00', '22:00', [1, 2, 3, 4, 5, 6]);

    await openVenue({
      schedule: {
        weekly,
        exceptions: [{ startDate: '2027-08-02', endDate: '2027-08-22', intervals: [] }],
      },
    });

    expect(await screen.findByText(/^Closed · opens Tue,? 24 Aug 11:00$/)).toBeOnTheScreen();
  });

  test('shows no status for unknown hours', async () => {
    await openVenue({ schedule: { weekly: [] } });

    expect(await screen.findByText('Opening hours unknown')).toBeOnTheScreen();
    expect(screen.queryByText(/Open now|Closed/)).not.toBeOnTheScreen();
  });
});

describe('content', () => {
  test.each([
    [
      'an offer',
      (id) => server.createOffer(id, { title: 'Double room', priceCents: 9800 }),
      '€98.00',
    ],
    ['a dish', (id) => server.createMenu(id, [{ name: 'Käsespätzle' }]), 'Käsespätzle'],
    ['an active special', (id) => server.createSpecial(id), 'Special · until 14:00'],
    ['an upcoming event', (id) => server.createEvent(id), 'Weinprobe'],
  ])('shows %s', async (_name, createContent, expectedText) => {
    const venue = await server.createVenue();
    await createContent(venue.id);
    await renderEnglishApp();

    await pressControl('link', /Zur Alten Kelter/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the name from the list before the details arrive', async () => {
    await server.createVenue();
    const { device } = await renderEnglishApp();
    device.network.addFault(/GET \/api\/venues\//, 'no_response');

    await pressControl('link', /Zur Alten Kelter/);

    expect(await screen.findByRole('heading', { name: 'Zur Alten Kelter' })).toBeOnTheScreen();
  });

  test('opens a photo on the full screen', async () => {
    const venue = await server.createVenue();
    await server.createPhoto(venue.id);
    await renderEnglishApp({ path: `/venues/${venue.id}` });

    await pressButton('Photo 1 of 1');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('a link to a deleted venue says that it is gone', async () => {
    await renderEnglishApp({ path: `/venues/${randomUUID()}` });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('Back leads from a deep link to Discover', async () => {
    await openVenue();
    await screen.findByText('Opening hours');

    await pressButton('Back');

    expect(await screen.findByText('Near me')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test.each([
    ['Call', 'callPhoneNumber', '+49 30 23125000'],
    ['Website', 'openUrl', 'https://example.org/kelter'],
    ['Directions', 'openDirections', expect.objectContaining({ name: 'Zur Alten Kelter' })],
    ['Share', 'shareText', expect.stringContaining('Kelterweg 4, 69117 Heidelberg')],
  ])('%s hands the venue to the system', async (label, linkFunction, expectedArgument) => {
    const { device } = await openVenue({ website: 'https://example.org/kelter' });

    await pressButton(label);

    expect(device.links[linkFunction]).toHaveBeenCalledWith(expectedArgument);
  });
});

test('a venue with four booking types leads to the form of the last one', async () => {
  await openVenue({ bookingTypes: ['table', 'lodging', 'catering', 'event_room'] });

  await pressButton(en.booking.requestOther);
  await pressButton(en.booking.request.event_room);

  expect(
    await screen.findByRole('heading', { name: en.booking.request.event_room }),
  ).toBeOnTheScreen();
});

describe('menu', () => {
  beforeEach(async () => {
    const venue = await server.createVenue();
    await server.createMenu(venue.id, [
      { name: 'Salad', diet: 'vegan', allergens: [] },
      { name: 'Spätzle', diet: 'vegetarian', allergens: ['gluten'] },
      { name: 'Roast', allergens: null },
    ]);
    await renderEnglishApp({ path: `/venues/${venue.id}/menu` });
    await screen.findByText('Roast');
  });

  test('says when the allergens of a dish are undeclared', () => {
    expect(screen.getByText('Allergens not declared')).toBeOnTheScreen();
  });

  test('"without gluten" also hides the undeclared dish, and says so', async () => {
    await pressButton('Without allergens');
    await pressControl('checkbox', 'Gluten');
    await pressButton('Apply');

    expect(await screen.findByText('Salad')).toBeOnTheScreen();
    await waitUntilAbsent(/Spätzle|Roast/);
    expect(screen.getByText('1 dish with undeclared allergens is hidden.')).toBeOnTheScreen();
  });
});
