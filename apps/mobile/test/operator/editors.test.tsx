import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

test('the latest version can be loaded after a version conflict', async () => {
  const { operator, edit } = await renderEditor('hours');
  await pressControl('switch', 'Open on Monday');
  const weekly = [{ weekday: 0, opens: '08:00', closes: '12:00' }];
  await operator.api.venues.setSchedule({
    ...edit,
    schedule: { weekly, holiday: null, exceptions: [] },
  });

  await pressButton('Save');
  await pressButton('Load the latest version');

  expect(await screen.findByText('08:00–12:00')).toBeOnTheScreen();
});

test.each([
  { page: 'offer', fields: { Title: 'Buffet', 'Price in €': '20' }, list: 'offers' },
  {
    page: 'dish',
    fields: { 'Dish name': 'Broth', Section: 'Soups', 'Price in €': '5' },
    list: 'menu',
  },
] as const)(
  'a new $page is saved by a retry after a lost response',
  async ({ page, fields, list }) => {
    const { device, getSavedVenue } = await renderEditor(page);
    for (const [label, text] of Object.entries(fields)) await enterText(label, text);
    const removeFault = device.network.addFault(/PUT /, 'lost_response');
    await pressButton('Save');
    await screen.findByRole('alert');
    removeFault();

    await pressButton('Save');

    await waitForToast(device, 'Saved');
    expect((await getSavedVenue())[list]).toHaveLength(1);
  },
);

test('leaving with unsaved changes asks first', async () => {
  const { device } = await renderEditor('profile');
  device.alert.confirm.mockResolvedValue(false);
  await enterText('Venue name', 'Neue Kelter');

  await pressButton('Back');

  await waitFor(() => expect(device.alert.confirm).toHaveBeenCalled());
  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Neue Kelter');
});

test('saving is disabled offline', async () => {
  const { setOnline } = await renderEditor('profile');
  await screen.findByLabelText('Venue name');

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a deleted entry cannot be edited', async () => {
  await renderEditor('offer?entryId=unknown');

  expect(await screen.findByText('Entry not found')).toBeOnTheScreen();
});
