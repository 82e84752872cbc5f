import { screen, waitFor } from '@testing-library/react-native';

import { server, setTime } from '../support';
import {
  completeSignIn,
  enterText,
  openTab,
  pressButton,
  renderEnglishApp,
  requestSignInCode,
  waitForToast,
} from '../support/interactions';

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

test.each(['Back', 'Change'])(
  '%s on the code step returns to the entered address',
  async (label) => {
    await renderEnglishApp({ path: '/sign-in' });
    await requestSignInCode('guest@example.org');

    await pressButton(label);

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('guest@example.org');
  },
);
