import { screen, waitFor } from '@testing-library/react-native';

import { server, setTime } from '../support';
import {
  enterText,
  pressButton,
  pressControl,
  renderEnglishApp,
  waitForToast,
} from '../support/interactions';
import { renderEditor } from './render-editor';

async function selectStartHour(time: string) {
  await pressButton(/^Start, /);
  await pressControl('radio', time);
}

test('acceptance 6: a special from 14:00 to 16:00 is absent at 13:59 and present at 14:00', async () => {
  await renderEditor('specials');
  await pressButton('New special');
  await enterText('Title', 'Coffee and cake');
  await selectStartHour('14:00');
  await enterText('End', '16:00');
  await pressButton('Save');
  await screen.findByText('Today, 14:00–16:00');
  await screen.unmountAsync();

  await setTime('2027-01-14T13:59+01:00');
  await renderEnglishApp({ path: '/whats-on' });
  expect(await screen.findByText('No specials right now')).toBeOnTheScreen();

  await setTime('2027-01-14T14:00+01:00');
  expect(await screen.findByText('Coffee and cake')).toBeOnTheScreen();
});

test('a start in the past is refused at the field', async () => {
  await renderEditor('special');

  await selectStartHour('09:00');

  expect(await screen.findByText('The start is in the past.')).toBeOnTheScreen();
});

test('an end before the start means the next day', async () => {
  const { device, getSavedVenue } = await renderEditor('special');
  await enterText('Title', 'Happy hour');
  await selectStartHour('22:00');
  await enterText('End', '02:00');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).specials).toMatchObject([{ endsAt: '2027-01-15T01:00:00.000Z' }]);
});

test('a weekly special keeps only the days with a dish', async () => {
  const { device, operator, edit } = await renderEditor('weekly-special');
  await enterText('Tuesday', 'Lentils');
  await enterText('Tuesday, Price in €', '9,90');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  const { items } = await operator.api.recurringSpecials.list({ venueId: edit.venueId });
  expect(items[0]?.days).toEqual([{ weekday: 1, dish: 'Lentils', priceCents: 990 }]);
});

test('a weekday with a price needs a dish', async () => {
  await renderEditor('weekly-special');
  await enterText('Monday', 'Lentils');
  await enterText('Tuesday, Price in €', '9,90');

  await pressButton('Save');

  await screen.findByText('Please enter a dish.');
  expect(screen.getByHintText('Please enter a dish.')).toHaveAccessibleName('Tuesday');
});

test('a dish on any weekday clears the error of an empty week', async () => {
  await renderEditor('weekly-special');
  await pressButton('Save');
  await screen.findByText('Please enter a dish.');

  await enterText('Tuesday', 'Lentils');

  await waitFor(() => expect(screen.queryByText('Please enter a dish.')).not.toBeOnTheScreen());
});

test('a deleted special leaves the list', async () => {
  await renderEditor('specials', { prepareVenue: (venueId) => server.createSpecial(venueId) });
  await pressButton(/Mittagstisch/);

  await pressButton('Delete special');

  expect(await screen.findByText('No specials planned')).toBeOnTheScreen();
});
