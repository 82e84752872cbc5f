import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { pressButton, pressControl, renderEnglishApp, waitForToast } from '../support/interactions';

test('a guest reports a special', async () => {
  const venue = await server.createVenue();
  await server.createSpecial(venue.id);
  const { device } = await renderEnglishApp({ path: `/venues/${venue.id}/report` });
  await pressButton(/The venue as a whole/);
  await pressControl('radio', /Mittagstisch/);
  await pressControl('radio', 'Advertising or spam');

  await pressButton('Send report');

  await waitForToast(device, 'Thank you for your report');
  expect(await server.runSql('select target_type, reason from reports')).toEqual([
    { target_type: 'special', reason: 'spam' },
  ]);
});

test('a report needs a reason', async () => {
  const venue = await server.createVenue();
  await renderEnglishApp({ path: `/venues/${venue.id}/report` });

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Please choose a reason.');
});
