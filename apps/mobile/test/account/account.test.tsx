import { screen, waitFor } from '@testing-library/react-native';

import { getPositionAt, server, setTime } from '../support';
import {
  completeSignIn,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderEnglishApp,
  requestSignInCode,
  waitForToast,
} from '../support/interactions';

async function openAccount(path = '/account') {
  const user = await server.createUser({ email: 'guest@example.org' });
  return { user, ...(await renderEnglishApp({ user, path })) };
}

describe('sign-in', () => {
  test('accepts an address with capitals and spaces', async () => {
    await renderEnglishApp({ path: '/account' });
    await pressButton('Sign in');

    await completeSignIn(' Guest@Example.org ');

    expect(await screen.findByText('guest@example.org')).toBeOnTheScreen();
  });

  test('refuses a malformed address at the field', async () => {
    await renderEnglishApp({ path: '/sign-in' });

    await enterText('Email address', 'guest@');
    await pressButton('Send code');

    expect(await screen.findByText('Please enter a valid email address.')).toBeOnTheScreen();
  });

  test('a wrong code names the remaining attempts', async () => {
    await renderEnglishApp({ path: '/sign-in' });
    await requestSignInCode('guest@example.org');
    const code = await server.getSignInCode('guest@example.org');

    await enterText('Six-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText('That code isn’t right. 4 attempts left.')).toBeOnTheScreen();
  });

  test('sends a new code after the countdown', async () => {
    const { device } = await renderEnglishApp({ path: '/sign-in' });
    await requestSignInCode('guest@example.org');
    await setTime('2027-01-14T12:20:30+01:00');

    await pressButton('Send a new code');

    await waitForToast(device, 'New code sent');
    expect(await server.listSentMails()).toHaveLength(2);
  });

  test('says that sign-in is unavailable when the server does not answer', async () => {
    const { device } = await renderEnglishApp({ path: '/sign-in' });
    device.network.addFault(/\/api\/auth/, 'network_error');

    await enterText('Email address', 'guest@example.org');
    await pressButton('Send code');

    expect(await screen.findByText('Sign-in unavailable')).toBeOnTheScreen();
  });

  test('merges the favourites of the device into the account', async () => {
    const user = await server.createUser();
    const saved = await server.createVenue({ name: 'Saved earlier' });
    await user.api.favourites.add({ venueId: saved.id });
    await server.createVenue({ name: 'Saved on the device' });
    await renderEnglishApp();
    await pressButton('Add Saved on the device to favourites');
    await openTab('Account');
    await pressButton('Sign in');

    await completeSignIn(user.email);

    await waitFor(async () => expect((await user.api.favourites.list()).items).toHaveLength(2));
  });

  test('merges the towns of the device into the account', async () => {
    const user = await server.createUser();
    await renderEnglishApp({ path: '/account' });
    await pressButton('Your towns');
    await enterText('Town or postcode', '25813');
    await pressButton('Husum');
    await pressButton('Sign in');

    await completeSignIn(user.email);

    await waitFor(async () =>
      expect((await user.api.preferredTowns.list()).items).toMatchObject([{ name: 'Husum' }]),
    );
  });
});

describe('session', () => {
  test('an ended session has its own state', async () => {
    const user = await server.createUser();
    await user.api.auth.signOut();

    await renderEnglishApp({ user, path: '/bookings' });

    expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
  });

  test('signing out removes private data from the device', async () => {
    const { guest } = await server.createPendingBooking({ contactName: 'Private Name' });
    const { device, waitUntilStored } = await renderEnglishApp({ user: guest, path: '/bookings' });
    await waitUntilStored('Private Name');
    await openTab('Account');

    await pressButton('Sign out');

    await screen.findByText('Good to see you');
    await waitFor(() =>
      expect([...device.storage.entries.values()].join()).not.toContain('Private Name'),
    );
    expect([...device.secureStorage.entries.values()].join()).not.toContain(guest.token);
  });

  test('deleting the account signs out and removes the user', async () => {
    await openAccount('/settings/delete-account');

    await pressButton('Delete account');

    await screen.findByText('Near me');
    expect(await server.runSql('select 1 from users')).toEqual([]);
  });
});

describe('settings', () => {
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
});
