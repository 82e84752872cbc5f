import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';

import { server } from '../support';
import { enterText, pressButton, pressControl, waitForToast } from '../support/interactions';
import { renderEditor } from './render-editor';

const EXCEL_FILE_PATH = join(
  __dirname,
  '../../../server/test/menu-import/fixtures/menu-excel-windows-1252.csv',
);

async function previewCells(rows: string) {
  const editor = await renderEditor('menu-import', {
    prepareVenue: (venueId) =>
      server.createMenu(venueId, [{ section: 'Soups', name: 'Broth', priceCents: 500 }]),
  });
  await enterText('Or paste cells', `Section\tDish\tPrice\n${rows}`);
  await pressButton('Show preview');
  return editor;
}

test('a Windows-1252 file is decoded', async () => {
  const { device } = await renderEditor('menu-import');
  device.files.pickTextFile.mockResolvedValue({
    name: 'menu.csv',
    sizeBytes: 377,
    readBytes: () => readFile(EXCEL_FILE_PATH),
  });

  await pressButton('Choose a CSV file');

  expect(await screen.findByText('Kürbissuppe')).toBeOnTheScreen();
});

test('the preview saves nothing', async () => {
  const { getSavedVenue } = await previewCells('Soups\tStew\t7');

  await screen.findByText('Stew');

  expect((await getSavedVenue()).menu[0]?.items).toMatchObject([{ name: 'Broth' }]);
});

test('the preview names the row of an error', async () => {
  await previewCells('Soups\tStew\t7\nSalads\tColeslaw\tfree');

  expect(await screen.findByText(/Row 3: “free” is not a valid price/)).toBeOnTheScreen();
});

test('an import adds only the dishes that the menu lacks', async () => {
  const { device, getSavedVenue } = await previewCells('Soups\tBroth\t5\nSoups\tStew\t7');

  await pressButton('Save 1 dish');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu[0]?.items).toMatchObject([
    { name: 'Broth' },
    { name: 'Stew' },
  ]);
});

test('an import can replace the menu', async () => {
  const { device, getSavedVenue } = await previewCells('Soups\tStew\t7');
  await pressControl('tab', 'Replace menu');

  await pressButton('Save 1 dish');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).menu[0]?.items).toMatchObject([{ name: 'Stew' }]);
});
