import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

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

test('a venue can be closed on public holidays', async () => {
  const { device, getSavedVenue } = await renderEditor('hours');
  await pressButton(/^Public holidays/);
  await pressControl('radio', 'Closed');
  await pressButton('Apply');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).schedule.holiday).toEqual([]);
});
