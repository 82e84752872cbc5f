import { screen } from '@testing-library/react-native';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { server } from '../support';
import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

const EXCEL_FILE_PATH = join(
  __dirname,
  '../../../server/test/menu-import/fixtures/menu-excel-windows-1252.csv',
);

const createTwoSections = (venueId: string) =>
  server.createMenu(venueId, [
    { section: 'Soups', name: 'Broth' },
    { section: 'Mains', name: 'Trout' },
  ]);

test('a dish is saved with its sizes, diet and allergens', async () => {
  const { device, getSavedVenue } = await renderEditor('dish');
  await enterText('Name of the dish', 'Margherita');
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

  expect(await screen.findByText('Enter a price such as 12.50.')).toBeOnTheScreen();
});

test('the list shows an edited dish', async () => {
  await renderEditor('menu', { prepareVenue: createTwoSections });
  await pressButton(/Broth/);
  await enterText('Name of the dish', 'Beef broth');

  await pressButton('Save');

  expect(await screen.findByText('Beef broth')).toBeOnTheScreen();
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

test('a Windows-1252 file is saved only after its preview', async () => {
  const { device, getSavedVenue } = await renderEditor('menu-import');
  device.files.pickTextFile.mockResolvedValue({
    name: 'menu.csv',
    sizeBytes: 377,
    readBytes: () => readFile(EXCEL_FILE_PATH),
  });

  await pressButton('Choose a CSV file');
  await screen.findByText('Kürbissuppe');
  expect((await getSavedVenue()).menu).toEqual([]);

  await pressButton('Save 6 dishes');
  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu).toHaveLength(4);
});

test('the preview names the row of an error', async () => {
  await renderEditor('menu-import');
  await enterText('Or paste cells', 'Dish\tPrice\nSoup\t5\nSalad\tfree');

  await pressButton('Show preview');

  expect(await screen.findByText(/Row 3: “free” is not a clear price/)).toBeOnTheScreen();
});

test('an import adds to the existing sections', async () => {
  const { device, getSavedVenue } = await renderEditor('menu-import', {
    prepareVenue: createTwoSections,
  });
  await enterText('Or paste cells', 'Section\tDish\tPrice\nSoups\tStew\t7');
  await pressButton('Show preview');

  await pressButton('Save 1 dish');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu[0]?.items).toMatchObject([
    { name: 'Broth' },
    { name: 'Stew' },
  ]);
});

test('an import does not add a dish that the menu already has', async () => {
  const { device, getSavedVenue } = await renderEditor('menu-import', {
    prepareVenue: (venueId) =>
      server.createMenu(venueId, [
        { section: 'Soups', name: 'Broth', variants: [{ label: null, priceCents: 500 }] },
      ]),
  });
  await enterText('Or paste cells', 'Section\tDish\tPrice\nSoups\tBroth\t5');
  await pressButton('Show preview');

  await pressButton('Save 1 dish');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu[0]?.items).toHaveLength(1);
});

test('a new offer appears in the list', async () => {
  await renderEditor('offers');
  await pressButton('New offer');
  await enterText('Title', 'Buffet');
  await enterText('Price in €', '1.250,00');

  await pressButton('Save');

  expect(await screen.findByText('€1,250.00')).toBeOnTheScreen();
});
