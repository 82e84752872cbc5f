import { fireEvent, screen } from '@testing-library/react-native';

import { getPositionAt, server } from '../support';
import {
  completeSignIn,
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
  waitUntilAbsent,
} from '../support/interactions';

const JOURNEY_TIMEOUT_MS = 240_000;

async function signInAt(path: string, email: string) {
  const app = await renderEnglishApp({ path });
  await pressButton('Sign in');
  await completeSignIn(email);
  return app;
}

async function fillVenueForm() {
  await enterText('Venue name', 'Weinstube am Tor');
  await pressControl('checkbox', 'Restaurant');
  await enterText('Description', 'Flammkuchen und Wein');
  await enterText('Street and number', 'Färbergasse 2');
  await enterText('Postcode', '69117');
  await enterText('Town', 'Heidelberg');
  await pressButton(/Location on the map/);
  fireEvent(await screen.findByTestId('map'), 'press', getPositionAt(400));
  await pressButton('Use this location');
  await enterText('Phone', '030 23125000');
  await pressControl('checkbox', 'Table');
}

test(
  'an empty database gets from its first moderator to a confirmed booking',
  async () => {
    await server.grantModeratorRole('moderation@example.org');

    const operatorApp = await signInAt('/operator', 'betrieb@example.org');
    await pressButton('Apply');
    await enterText('Company name', 'Weinstube GmbH');
    await enterText('Proof', 'Business registration 4711');
    await pressButton('Send application');
    await screen.findByText('Application under review');
    await screen.unmountAsync();

    await signInAt('/moderation', 'moderation@example.org');
    await pressButton('Approve');
    await screen.findByText('No open applications');

    await operatorApp.restart({ path: '/operator' });
    await screen.findByText('You are verified');
    await pressButton('Add a venue');
    await fillVenueForm();
    await pressButton('Save as draft');
    await screen.findByText('Ready to publish');
    await pressButton(/^Opening hours, /);
    await pressControl('switch', 'Open on Friday');
    await pressButton('Save');
    await screen.findByLabelText('Opening hours, Done');
    await pressButton('Publish');
    await screen.findByText('Published');
    await screen.unmountAsync();

    const guest = await server.createUser({ displayName: 'Demo-Gast', phone: '+49 171 3920012' });
    await renderEnglishApp({ user: guest });
    await pressControl('link', /Weinstube am Tor/);
    await pressButton('Request a table');
    await pressControl('radio', /15 January/);
    await pressControl('radio', /^19:00/);
    await pressButton('Send request');
    await screen.findByRole('link', { name: /Pending/ });

    await operatorApp.restart({ path: '/inbox' });
    await pressButton('Confirm');
    await screen.findByText('All caught up');
    await screen.unmountAsync();

    await renderEnglishApp({ user: guest, path: '/bookings' });
    expect(await screen.findByRole('link', { name: /Confirmed/ })).toHaveTextContent(
      /Weinstube am Tor/,
    );
  },
  JOURNEY_TIMEOUT_MS,
);

test('a new venue needs a pin, and keeps what was typed', async () => {
  await renderEnglishApp({ user: await server.createUser(), path: '/operator/new' });
  await enterText('Venue name', 'Weinstube am Tor');

  await pressButton('Save as draft');

  expect(await screen.findByText('Please mark your venue on the map.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Weinstube am Tor');
});

test('a venue that is saved again after a lost response is one draft', async () => {
  const user = await server.createUser();
  const { device } = await renderEnglishApp({ user, path: '/operator/new' });
  await fillVenueForm();
  const removeFault = device.network.addFault(/POST \/api\/venues/, 'lost_response');
  await pressButton('Save as draft');
  await screen.findByRole('alert');
  removeFault();

  await pressButton('Save as draft');

  await waitForToast(device, 'Saved');
  expect((await user.api.venues.listManaged()).items).toHaveLength(1);
});

test('closing the map with a moved pin asks first', async () => {
  const { device } = await renderEnglishApp({
    user: await server.createUser(),
    path: '/operator/new',
  });
  await pressButton(/Location on the map/);
  fireEvent(await screen.findByTestId('map'), 'press', getPositionAt(400));

  await pressButton('Close');

  await waitUntilAbsent('Use this location');
  expect(device.alert.confirm).toHaveBeenCalled();
});

test('an unverified user cannot publish a draft', async () => {
  const user = await server.createUser();
  const venue = await server.createVenue({
    ownerId: user.id,
    status: 'draft',
    description: 'Wein',
  });

  await renderEnglishApp({ user, path: `/operator/venue/${venue.id}` });

  expect(await screen.findByLabelText('Verified account, Missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a rejected applicant sees the reason', async () => {
  const user = await server.createUser();
  await server.createOperatorRequest(user.id, { status: 'rejected', reason: 'No proof given' });

  await renderEnglishApp({ user, path: '/operator' });

  expect(await screen.findByText(/No proof given/)).toBeOnTheScreen();
});

test('a claim names the imported venue', async () => {
  const user = await server.createUser();
  const venue = await server.createVenue({ osmId: 'node/1' });
  const { device } = await renderEnglishApp({ user, path: `/operator/claim/${venue.id}` });

  await enterText('Proof', 'Business registration 4711');
  await pressButton('Send application');

  await waitForToast(device, 'Application sent');
  await screen.findByText('Application under review');
  expect((await user.api.operatorRequests.listForCurrentUser()).items).toMatchObject([
    { claimedVenue: { id: venue.id } },
  ]);
});

test('a deleted venue leaves the list', async () => {
  const { operator, venue } = await server.createOwnedVenue();
  await renderEnglishApp({ user: operator, path: '/operator' });
  await pressButton(new RegExp(venue.name));

  await pressButton('Delete venue');

  await waitUntilAbsent(venue.name);
  expect(await screen.findByText('No venues yet')).toBeOnTheScreen();
});
