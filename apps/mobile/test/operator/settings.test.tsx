import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

describe('opening hours', () => {
  test('the hours of one day can be copied to another', async () => {
    const { device, getSavedVenue } = await renderEditor('hours', {
      values: { schedule: { weekly: [] } },
    });
    await pressButton(/^Friday/);
    await enterText('Start of period 1', '18:00');
    await enterText('End of period 1', '02:00');
    await pressControl('checkbox', 'Sat');
    await pressButton('Apply');

    await pressButton('Save');

    await waitForToast(device, 'Saved');
    expect((await getSavedVenue()).schedule.weekly).toEqual(
      [4, 5].map((weekday) => ({ weekday, opens: '18:00', closes: '02:00' })),
    );
  });

  test('two dates make a closed period', async () => {
    const { device, getSavedVenue } = await renderEditor('hours');
    await pressButton('Add');
    await pressButton(/20 January/);
    await pressButton(/24 January/);
    await pressButton('Apply');

    await pressButton('Save');

    await waitForToast(device, 'Saved');
    expect((await getSavedVenue()).schedule.exceptions).toEqual([
      { startDate: '2027-01-20', endDate: '2027-01-24', intervals: [] },
    ]);
  });
});

describe('editors', () => {
  test('an edit from an outdated copy is refused, and the latest version can be loaded', async () => {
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
});

describe('booking settings', () => {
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

    expect(
      await screen.findByRole('button', { name: 'Load the latest version' }),
    ).toBeOnTheScreen();
  });

  test('a tapped date stops requests', async () => {
    const { operator, edit } = await renderEditor('blocked-dates');

    await pressButton(/23 January/);

    await screen.findByText('Reopen');
    expect(await operator.api.bookingSettings.get({ venueId: edit.venueId })).toMatchObject({
      blockedDates: ['2027-01-23'],
    });
  });
});
