import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { enterText, pressButton, renderEnglishApp, waitForToast } from '../support/interactions';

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

test('an application needs a proof', async () => {
  await renderEnglishApp({ user: await server.createUser(), path: '/operator/apply' });
  await enterText('Company name', 'Weinstube GmbH');

  await pressButton('Send application');

  expect(await screen.findByRole('alert')).toHaveTextContent(/describe your proof/);
});
