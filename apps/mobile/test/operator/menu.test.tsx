import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

const createTwoSections = (venueId: string) =>
  server.createMenu(venueId, [
    { section: 'Soups', name: 'Broth' },
    { section: 'Mains', name: 'Trout' },
  ]);

test('a dish is saved with its sizes, diet and allergens', async () => {
  const { device, getSavedVenue } = await renderEditor('dish');
  await enterText('Dish name', 'Margherita');
  await enterText('Section', 'Pizza');
  await enterText('Price in €', '8');
  await enterText('Size', '26 cm');
  await pressButton('Add a size');
  await enterText('Price in € 2', '10,5');
  await enterText('Size 2', '32 cm');
  await pressControl('radio', 'Vegetarian');
  await pressControl('checkbox', 'Milk');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu[0]?.items).toMatchObject([
    {
      variants: [
        { label: '26 cm', priceCents: 800 },
        { label: '32 cm', priceCents: 1050 },
      ],
      diet: 'vegetarian',
      allergens: ['milk'],
    },
  ]);
});

test('an ambiguous price is refused at the field', async () => {
  await renderEditor('dish');
  await enterText('Price in €', '12,505');

  await pressButton('Save');

  expect(await screen.findByText('Please enter a price such as 12.50.')).toBeOnTheScreen();
});

test('the list shows an edited dish', async () => {
  await renderEditor('menu', { prepareVenue: createTwoSections });
  await pressButton(/Broth/);
  await enterText('Dish name', 'Beef broth');

  await pressButton('Save');

  expect(await screen.findByText('Beef broth')).toBeOnTheScreen();
});

test('a deleted dish leaves the menu', async () => {
  const { device, getSavedVenue } = await renderEditor('menu', { prepareVenue: createTwoSections });
  await pressButton(/Broth/);

  await pressButton('Delete dish');

  await waitForToast(device, 'Deleted');
  expect((await getSavedVenue()).menu).toMatchObject([{ name: 'Mains' }]);
});

test('sections can be reordered', async () => {
  const { device, getSavedVenue } = await renderEditor('menu-order', {
    prepareVenue: createTwoSections,
  });
  await pressButton('Move Mains up');

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu.map((section) => section.name)).toEqual(['Mains', 'Soups']);
});
