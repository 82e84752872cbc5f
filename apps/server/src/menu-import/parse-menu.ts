import { isDeepStrictEqual } from 'node:util';
import {
  MAX_LABEL_LENGTH,
  MAX_MENU_ITEMS,
  MAX_MENU_VARIANTS,
  type MenuImportError,
  type MenuImportPreview,
  type MenuItemInput,
} from '@restaurant-finder/domain';

import { parseMenuRow } from './parse-menu-row';
import { type MenuRow, readMenuTable } from './read-menu-table';

const MAX_ERROR_COUNT = 100;

function isSectionHeading({ cells: { section: _section, ...itemCells } }: MenuRow): boolean {
  return Object.values(itemCells).every((cell) => cell === '');
}

/**
 * A row without a name inherits each empty cell from `item`. A row that repeats the name must
 * also repeat the diet and the allergens, so that "Curry, chicken" never becomes vegan.
 */
function isVariantOf(item: MenuItemInput, row: MenuItemInput): boolean {
  const isCompatible = (field: 'description' | 'diet' | 'allergens'): boolean =>
    isDeepStrictEqual(row[field], item[field]) ||
    (row[field] === null && (field === 'description' || row.name === ''));
  return (
    row.variants.every((variant) => variant.label !== null) &&
    (['description', 'diet', 'allergens'] as const).every(isCompatible)
  );
}

/** Adds `row` to `items` as a variant or as a new item. Returns the error code on failure. */
function addRow(items: MenuItemInput[], row: MenuItemInput): MenuImportError['code'] | undefined {
  const name = row.name.toLowerCase();
  const baseItem = name ? items.findLast((item) => item.name.toLowerCase() === name) : items.at(-1);
  if (baseItem && isVariantOf(baseItem, row)) {
    if (baseItem.variants.length === MAX_MENU_VARIANTS) return 'too_many_variants';
    baseItem.variants.push(...row.variants);
    return undefined;
  }
  if (!row.name) return 'name_missing';
  items.push(row);
  return undefined;
}

/** Parses a delimited menu. A row without a section continues the one above it. */
export function parseMenu(text: string, defaultSectionName: string): MenuImportPreview {
  const { rows, errors, ignoredColumns } = readMenuTable(text);
  const itemsBySection = new Map<string, MenuItemInput[]>();
  let sectionName = defaultSectionName;
  let itemCount = 0;
  let hasPreviousRowFailed = false;

  for (const row of rows) {
    sectionName = row.cells.section || sectionName;
    if (isSectionHeading(row)) continue;
    // A variant must not attach to the item above its own, rejected one.
    if (hasPreviousRowFailed && !row.cells.name) continue;

    const result = parseMenuRow({ ...row, cells: { ...row.cells, section: sectionName } });
    const items = itemsBySection.get(sectionName) ?? [];
    const previousLength = items.length;
    const errorCount = errors.length;
    if ('code' in result) {
      errors.push(result);
    } else {
      const code = addRow(items, result);
      if (code) errors.push({ row: row.rowNumber, code, value: result.name });
    }
    hasPreviousRowFailed = errors.length > errorCount && row.cells.name !== '';
    if (items.length > 0) itemsBySection.set(sectionName, items);

    itemCount += items.length - previousLength;
    if (itemCount > MAX_MENU_ITEMS) return rejectMenu('too_many_items');
  }

  if (itemCount === 0 && errors.length === 0) return rejectMenu('no_items');
  return {
    sections: [...itemsBySection].map(([name, items]) => ({ name, items })),
    errors: errors
      .sort((first, second) => (first.row ?? 0) - (second.row ?? 0))
      .slice(0, MAX_ERROR_COUNT)
      .map((error) => ({ ...error, value: error.value.slice(0, MAX_LABEL_LENGTH) })),
    ignoredColumns,
  };
}

export function rejectMenu(code: MenuImportError['code']): MenuImportPreview {
  return { sections: [], errors: [{ row: null, code, value: '' }], ignoredColumns: [] };
}
