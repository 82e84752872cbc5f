import { screen } from '@testing-library/react-native';

import { server } from '../support';
import {
  completeSignIn,
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
} from '../support/interactions';
import { fillVenueForm } from './venue-form';

const JOURNEY_TIMEOUT_MS = 240_000;

async function signInAt(path: string, email: string) {
  const app = await renderEnglishApp({ path });
  await pressButton('Sign in');
  await completeSignIn(email);
  return app;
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
    await screen.findByText('You’re verified');
    await pressButton('Add a venue');
    await fillVenueForm();
    await pressButton('Save as draft');
    await screen.findByText('Ready to publish');
    await pressButton(/^Opening hours, /);
    await pressControl('switch', 'Open on Friday');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Opening hours, Done' });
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
