import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { pressButton, renderEnglishApp, waitUntilAbsent } from '../support/interactions';
import { renderEditor } from './render-editor';

test('an unverified user cannot publish a draft', async () => {
  const user = await server.createUser();
  const venue = await server.createVenue({
    ownerId: user.id,
    status: 'draft',
    description: 'Wein',
  });

  await renderEnglishApp({ user, path: `/operator/venue/${venue.id}` });

  expect(
    await screen.findByRole('button', { name: 'Verified account, Missing' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('an unpublished venue becomes a draft', async () => {
  await renderEditor('');

  await pressButton('Unpublish');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

test('a deleted venue leaves the list', async () => {
  const { operator, venue } = await server.createOwnedVenue();
  await renderEnglishApp({ user: operator, path: '/operator' });
  await pressButton(new RegExp(venue.name));

  await pressButton('Delete venue');

  await waitUntilAbsent(venue.name);
  expect(await screen.findByText('No venues yet')).toBeOnTheScreen();
});

test("another operator's venue cannot be opened", async () => {
  const { venue } = await server.createOwnedVenue();
  const user = await server.createUser({ role: 'operator' });

  await renderEnglishApp({ user, path: `/operator/venue/${venue.id}` });

  expect(await screen.findByText('Your account isn’t allowed to do this.')).toBeOnTheScreen();
});
