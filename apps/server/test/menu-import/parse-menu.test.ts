import { readFileSync } from 'node:fs';
import { MAX_MENU_ITEMS, MenuInput } from '@restaurant-finder/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseMenu } from '../../src/menu-import/parse-menu';
import { parseMenuFile } from '../../src/menu-import/parse-menu-file';

const parseLines = (...lines: string[]) => parseMenu(lines.join('\n'), 'Speisekarte');
const parseItems = (...lines: string[]) => parseLines(...lines).sections[0]?.items;

test.each(['menu.csv', 'menu-excel.csv', 'menu-excel-windows-1252.csv', 'menu-pasted.txt'])(
  'reads six items with eight prices from %s',
  (fileName) => {
    const bytes = readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));

    const { sections } = parseMenuFile(bytes, 'Speisekarte');

    const rows = sections.flatMap(({ name: section, items }) =>
      items.map(({ name, description, variants }) => [
        section,
        name,
        description,
        ...variants.flatMap(({ label, priceCents }) => [label, priceCents]),
      ]),
    );
    expect(rows).toEqual([
      ['Vorspeisen', 'Kürbissuppe', 'Mit Kernöl, geröstete Kerne', null, 690],
      ['Vorspeisen', 'Feldsalat', null, null, 950],
      ['Pizza', 'Margherita', null, '26 cm', 800, '32 cm', 1050],
      ['Getränke', 'Apfelschorle', null, '0,3 l', 340, '0,5 l', 490],
      ['Getränke', 'Weißburgunder', null, '0,2 l', 500],
      ['Feiern', 'Buffet für 40 Personen', null, null, 125000],
    ]);
  },
);

test('uses the default section where the table has none', () => {
  expect(parseLines('Gericht;Preis (€)', 'Suppe;5').sections[0]?.name).toBe('Speisekarte');
});

test('continues a section heading in the rows below it', () => {
  const { sections } = parseLines('Kategorie;Name;Preis', 'Suppen;;', ';Brühe;5', ';Eintopf;6');

  expect(sections).toMatchObject([
    { name: 'Suppen', items: [{ name: 'Brühe' }, { name: 'Eintopf' }] },
  ]);
});

test.each([
  ['', null],
  ['keine', []],
  ['Milch, Weizen und Eier', ['gluten', 'eggs', 'milk']],
  ['tree nuts / soy', ['soy', 'nuts']],
])('reads the allergens "%s" as %j', (cell, expectedAllergens) => {
  const items = parseItems('Name;Preis;Allergene', `Suppe;5;${cell}`);

  expect(items?.[0]?.allergens).toEqual(expectedAllergens);
});

test('attaches a variant without a name to the item above it', () => {
  const items = parseItems('Name;Größe;Preis;Ernährung', 'Pommes;klein;3;vegan', ';groß;4;');

  expect(items).toMatchObject([
    { diet: 'vegan', variants: [{ label: 'klein' }, { label: 'groß' }] },
  ]);
});

test('keeps variants with different diets as separate items', () => {
  const items = parseItems('Name;Variante;Preis;Ernährung', 'Curry;Tofu;9;vegan', 'Curry;Huhn;11;');

  expect(items?.map((item) => item.diet)).toEqual(['vegan', null]);
});

test('omits the variants of a rejected item', () => {
  const items = parseItems('Name;Größe;Preis', 'Tee;Tasse;3', 'Saft;klein;teuer', ';groß;4');

  expect(items?.[0]?.variants).toEqual([{ label: 'Tasse', priceCents: 300 }]);
});

test.each([
  ['Suppe;12,505;;', 'price_invalid', '12,505'],
  ['Suppe;;;', 'price_missing', 'Suppe'],
  [';5;;', 'name_missing', ''],
  ['Suppe;5;paleo;', 'diet_unknown', 'paleo'],
  ['Suppe;5;;A, C', 'allergen_unknown', 'A'],
  ['Suppe;5;;;50', 'too_many_cells', '50'],
  ['"Suppe;5;;', 'quote_unclosed', ''],
])('reports the row "%s" as %s', (line, code, value) => {
  const { errors } = parseLines('Titel', '', 'Name;Preis;Ernährung;Allergene', line);

  expect(errors).toEqual([{ row: 4, code, value }]);
});

test('reports a missing header', () => {
  expect(parseLines('Suppe;5').errors).toMatchObject([{ code: 'header_missing' }]);
});

test('reports two price columns', () => {
  const { errors } = parseLines('Name;Preis;Price', 'Suppe;5;6');

  expect(errors).toMatchObject([{ code: 'column_repeated', value: 'Price' }]);
});

test('names the columns that it ignores', () => {
  expect(parseLines('Nr.;Name;Preis', '1;Suppe;5').ignoredColumns).toEqual(['Nr.']);
});

test('rejects a menu with more items than a venue can have', () => {
  const lines = Array.from({ length: MAX_MENU_ITEMS + 1 }, (_, index) => `Gericht ${index};5`);

  expect(parseLines('Name;Preis', ...lines).errors).toMatchObject([{ code: 'too_many_items' }]);
});

test('returns only sections that the menu schema accepts', () => {
  const cell = fc.oneof(
    fc.string({ maxLength: 150, size: 'max' }),
    fc.constantFrom('', '5', 'klein'),
  );
  const rows = fc.array(fc.tuple(cell, cell, cell, cell).map((cells) => cells.join('\t')));

  fc.assert(
    fc.property(rows, (lines) =>
      MenuInput.allows(parseLines('section\tname\tvariant\tprice', ...lines).sections),
    ),
    { seed: 1 },
  );
});
