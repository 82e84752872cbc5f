import {
  ALLERGENS,
  MAX_DETAILS_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
  type MenuImportError,
  type MenuItemInput,
  parsePrice,
} from '@restaurant-finder/domain';

import { findAllergen, findDiet } from './menu-vocabulary';
import type { MenuRow } from './read-menu-table';

const BLANK_PATTERN = /^[-–—]?$/;

function findOverlongCell({ cells }: MenuRow): string | undefined {
  const limits: [cell: string, maxLength: number][] = [
    [cells.section, MAX_TITLE_LENGTH],
    [cells.name, MAX_TITLE_LENGTH],
    [cells.description, MAX_DETAILS_LENGTH],
    [cells.variant, MAX_LABEL_LENGTH],
  ];
  return limits.find(([cell, maxLength]) => cell.length > maxLength)?.[0];
}

/** Returns an item with one variant, whose name may be empty, or the row's first error. */
export function parseMenuRow(row: MenuRow): MenuItemInput | MenuImportError {
  const { cells } = row;
  const reject = (code: MenuImportError['code'], value: string): MenuImportError => ({
    row: row.rowNumber,
    code,
    value,
  });

  const overlongCell = findOverlongCell(row);
  if (overlongCell) return reject('text_too_long', overlongCell);

  if (!cells.price) return reject('price_missing', cells.name);
  const priceCents = parsePrice(cells.price);
  if (priceCents === null) return reject('price_invalid', cells.price);

  const diet = BLANK_PATTERN.test(cells.diet) ? null : findDiet(cells.diet);
  if (diet === undefined) return reject('diet_unknown', cells.diet);

  const allergenWords = cells.allergens
    .split(/[,;/+&]| und | and /i)
    .map((word) => word.trim())
    .filter((word) => !BLANK_PATTERN.test(word));
  const unknownWord = allergenWords.find((word) => !findAllergen(word));
  if (unknownWord) return reject('allergen_unknown', unknownWord);
  const declaredAllergens = allergenWords.map(findAllergen);

  return {
    name: cells.name,
    description: cells.description || null,
    variants: [{ label: cells.variant || null, priceCents }],
    diet,
    allergens:
      allergenWords.length > 0
        ? ALLERGENS.filter((allergen) => declaredAllergens.includes(allergen))
        : null,
  };
}
