import { screen } from '@testing-library/react-native';

import { server } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
} from '../support/interactions';

async function renderPanel() {
  return renderEnglishApp({
    user: await server.createUser({ role: 'moderator' }),
    path: '/moderation',
  });
}

test('an approved claim transfers the venue', async () => {
  const applicant = await server.createUser();
  const venue = await server.createVenue({ osmId: 'node/1' });
  await server.createOperatorRequest(applicant.id, { venueId: venue.id });
  const { device } = await renderPanel();

  await pressButton('Approve');

  await waitForToast(device, 'Application approved');
  expect((await applicant.api.venues.listManaged()).items).toMatchObject([{ id: venue.id }]);
});

test('a rejection needs a reason', async () => {
  await server.createOperatorRequest((await server.createUser()).id);
  await renderPanel();
  await pressButton('Reject');

  await pressButton('Send rejection');

  expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
});

test('a hidden venue shows its operator the reason', async () => {
  const { operator, venue } = await server.createOwnedVenue();
  await server.createReport(venue.id);
  await renderPanel();
  await pressControl('tab', 'Reports');
  await pressButton('Hide');
  await enterText('Reason', 'Wrong address');
  await pressButton('Hide now');
  await screen.findByText('No open reports');
  await screen.unmountAsync();

  await renderEnglishApp({ user: operator, path: `/operator/venue/${venue.id}` });

  expect(await screen.findByText('Hidden by a moderator: “Wrong address”')).toBeOnTheScreen();
});

test('hidden content can be shown again', async () => {
  const { operator, venue } = await server.createOwnedVenue({ status: 'hidden' });
  await server.createReport(venue.id, {
    status: 'hidden',
    hiddenReason: 'Spam',
    previousVenueStatus: 'published',
  });
  await renderPanel();
  await pressControl('tab', 'Reports');
  await pressControl('radio', 'Hidden');

  await pressButton('Unhide');

  await screen.findByText('Nothing is hidden');
  expect(await operator.api.venues.getManaged({ id: venue.id })).toMatchObject({
    status: 'published',
  });
});

test('a dismissed report leaves the queue', async () => {
  await server.createReport((await server.createVenue()).id);
  await renderPanel();
  await pressControl('tab', 'Reports');

  await pressButton('Dismiss');

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('feedback is listed', async () => {
  const guest = await server.createUser();
  await guest.api.feedback.create({ text: 'Please add Eberbach', appVersion: '1.0.0' });
  await renderPanel();

  await pressControl('tab', 'Feedback');

  expect(await screen.findByText('Please add Eberbach')).toBeOnTheScreen();
});

test('a guest cannot open the panel', async () => {
  await renderEnglishApp({ user: await server.createUser(), path: '/moderation' });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
