import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

test('an event is saved in Berlin time', async () => {
  const { device, getSavedVenue } = await renderEditor('event');
  await enterText('Title', 'Wine tasting');
  await enterText('Start', '20:30');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).events).toMatchObject([
    { startsAt: '2027-01-15T19:30:00.000Z', priceCents: null },
  ]);
});

test('an end before the start is refused at the field', async () => {
  await renderEditor('event');
  await pressControl('switch', 'Add an end time');

  await enterText('End', '18:00');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
});

test('a deleted event leaves the list', async () => {
  await renderEditor('events', {
    prepareVenue: (venueId) => server.createEvent(venueId, { title: 'Wine tasting' }),
  });
  await pressButton(/Wine tasting/);

  await pressButton('Delete event');

  expect(await screen.findByText('No events planned')).toBeOnTheScreen();
});
