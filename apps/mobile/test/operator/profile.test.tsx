import { screen } from '@testing-library/react-native';

import { server } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
  waitUntilAbsent,
} from '../support/interactions';
import { renderEditor } from './render-editor';
import { fillVenueForm, placePin } from './venue-form';

async function renderNewVenueForm() {
  const user = await server.createUser();
  return { ...(await renderEnglishApp({ user, path: '/operator/new' })), user };
}

test('a new venue needs a pin', async () => {
  await renderNewVenueForm();

  await pressButton('Save as draft');

  expect(await screen.findByText('Please mark your venue on the map.')).toBeOnTheScreen();
});

test('an invalid form keeps its values', async () => {
  await renderNewVenueForm();
  await enterText('Venue name', 'Weinstube am Tor');

  await pressButton('Save as draft');

  await screen.findByText('Please check the highlighted fields.');
  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Weinstube am Tor');
});

test('a venue that is saved again after a lost response is one draft', async () => {
  const { device, user } = await renderNewVenueForm();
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
  const { device } = await renderNewVenueForm();
  await placePin();

  await pressButton('Close');

  await waitUntilAbsent('Use this location');
  expect(device.alert.confirm).toHaveBeenCalled();
});

test('a property is saved with the profile', async () => {
  const { device, getSavedVenue } = await renderEditor('profile');
  await pressControl('checkbox', 'Terrace');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).properties).toContain('terrace');
});
