import { screen, waitFor } from '@testing-library/react-native';

import { getPositionAt, server } from '../support';
import {
  completeSignIn,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
} from '../support/interactions';

async function openAccount(path = '/account') {
  const user = await server.createUser({ email: 'guest@example.org' });
  return { user, ...(await renderEnglishApp({ user, path })) };
}

test('saves the profile with a normalized phone number', async () => {
  const { user, device } = await openAccount('/settings/profile');

  await enterText('Name', 'Erika Mustermann');
  await enterText('Phone number', '(0171) 392 00 12');
  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect(await user.api.account.get()).toMatchObject({
    displayName: 'Erika Mustermann',
    phone: '+49 171 3920012',
  });
});

test('the chosen language overrides the device after a restart', async () => {
  const { restart } = await renderEnglishApp({ path: '/account' });
  await pressButton('Language');
  await pressControl('radio', 'Deutsch');

  await restart();

  expect(await screen.findByText('In meiner Nähe')).toBeOnTheScreen();
});

test('tells the server the language for notifications', async () => {
  const user = await server.createUser({ locale: 'de' });

  await renderEnglishApp({ user });

  await waitFor(async () => expect(await user.api.account.get()).toMatchObject({ locale: 'en' }));
});

test('shows distances in miles', async () => {
  await server.createVenue(getPositionAt(3219));
  await renderEnglishApp({ path: '/account' });

  await pressButton('Units');
  await pressControl('radio', 'Miles');
  await openTab('Discover');

  expect(await screen.findByText('2.0 mi')).toBeOnTheScreen();
});

test('sends feedback with the app version', async () => {
  const { device } = await openAccount('/settings/feedback');

  await enterText('Your message', 'Please add ice cream parlours.');
  await pressButton('Send feedback');

  await waitForToast(device, 'Thanks for your feedback!');
  expect(await server.runSql('select app_version from feedback')).toEqual([
    { app_version: '1.0.0' },
  ]);
});

test('keeps typed feedback through an expired session', async () => {
  const { user } = await openAccount('/settings/feedback');
  await enterText('Your message', 'Please add ice cream parlours.');
  await user.api.auth.signOut();

  await pressButton('Send feedback');
  await pressButton('Sign in');
  await completeSignIn('guest@example.org');

  expect(await screen.findByDisplayValue('Please add ice cream parlours.')).toBeOnTheScreen();
});

test('refuses feedback of fewer than 10 characters', async () => {
  await openAccount('/settings/feedback');

  await enterText('Your message', 'Nice');
  await pressButton('Send feedback');

  expect(await screen.findByText('Please write 10 to 2,000 characters.')).toBeOnTheScreen();
});

test('exports the account as a JSON file', async () => {
  const { device } = await openAccount();

  await pressButton('Export my data');

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  const [{ text }] = device.files.shareFile.mock.calls[0];
  expect(JSON.parse(text).profile.email).toBe('guest@example.org');
});

test.each([
  ['Imprint', 'imprintUrl'],
  ['Privacy notice', 'privacyUrl'],
])('opens the configured address of the %s', async (label, urlKey) => {
  const { user, device } = await openAccount();
  const expectedUrl = (await user.api.legal.getLinks())[urlKey];

  await pressButton(label);

  await waitFor(() => expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl));
});
