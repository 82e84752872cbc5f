import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderEditor } from './render-editor';

test('a new offer appears in the list', async () => {
  await renderEditor('offers');
  await pressButton('New offer');
  await enterText('Title', 'Buffet');
  await enterText('Price in €', '1.250,00');

  await pressButton('Save');

  expect(await screen.findByText('€1,250.00')).toBeOnTheScreen();
});

test('an offer can be paused', async () => {
  await renderEditor('offers', {
    prepareVenue: (venueId) => server.createOffer(venueId, { title: 'Buffet' }),
  });
  await pressButton(/Buffet/);
  await pressControl('switch', 'Visible to guests');

  await pressButton('Save');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});
