import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

test('two booking types switched in quick succession are both saved', async () => {
  const { getSavedVenue } = await renderEditor('booking-types', { values: { bookingTypes: [] } });

  await pressControl('switch', 'Table');
  await screen.findByRole('switch', { name: 'Table', checked: true });
  await pressControl('switch', 'Catering');

  await waitFor(async () =>
    expect((await getSavedVenue()).bookingTypes).toEqual(['table', 'catering']),
  );
});

test('instant confirmation is saved with its seats', async () => {
  const { device, getSavedVenue } = await renderEditor('instant-confirmation');
  await pressControl('switch', 'Confirm tables instantly');
  await enterText('Seats', '32');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect(await getSavedVenue()).toMatchObject({
    instantConfirmation: { seatCount: 32 },
  });
});

test('instant confirmation from an outdated copy is refused', async () => {
  const { operator, edit } = await renderEditor('instant-confirmation');
  await pressControl('switch', 'Confirm tables instantly');
  await operator.api.bookingSettings.setInstantConfirmation({
    ...edit,
    instantConfirmation: null,
  });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Load the latest version' })).toBeOnTheScreen();
});

describe('blocked dates', () => {
  async function renderBlockedDates() {
    const { operator, edit, device } = await renderEditor('blocked-dates');
    const getBlockedDates = async () =>
      (await operator.api.bookingSettings.get({ venueId: edit.venueId })).blockedDates;
    return { device, getBlockedDates };
  }

  test('a pressed date is blocked', async () => {
    const { getBlockedDates } = await renderBlockedDates();

    await pressButton(/23 January/);

    await waitFor(async () => expect(await getBlockedDates()).toEqual(['2027-01-23']));
  });

  test('a blocked date can be unblocked', async () => {
    const { getBlockedDates } = await renderBlockedDates();
    await pressButton(/23 January/);
    await waitFor(async () => expect(await getBlockedDates()).toHaveLength(1));

    await pressButton(/Unblock/);

    await waitFor(async () => expect(await getBlockedDates()).toEqual([]));
  });

  test('a date reverts if its request fails', async () => {
    const { device } = await renderBlockedDates();
    device.network.addFault(/PUT /, 'server_error');

    await pressButton(/23 January/);

    await waitFor(() => expect(device.toast.show).toHaveBeenCalled());
    expect(await screen.findByText('You’re taking requests for all dates.')).toBeOnTheScreen();
  });
});
