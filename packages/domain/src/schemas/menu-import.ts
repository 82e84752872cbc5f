import { type } from 'arktype';

import { MenuSectionInput } from './venue-input';

export const MAX_MENU_FILE_BYTES = 500_000;

export const MENU_IMPORT_ERROR_CODES = [
  'not_text',
  'header_missing',
  'column_repeated',
  'no_items',
  'too_many_items',
  'quote_unclosed',
  'too_many_cells',
  'name_missing',
  'price_missing',
  'price_invalid',
  'text_too_long',
  'too_many_variants',
  'diet_unknown',
  'allergen_unknown',
] as const;

/** `row` counts from 1, as a spreadsheet does, and is null for an error of the whole file. */
export const MenuImportError = type({
  row: 'number | null',
  code: type.enumerated(...MENU_IMPORT_ERROR_CODES),
  value: 'string',
});
export type MenuImportError = typeof MenuImportError.infer;

/** `sections` holds the rows without errors. */
export const MenuImportPreview = type({
  sections: MenuSectionInput.array(),
  errors: MenuImportError.array(),
  ignoredColumns: 'string[]',
});
export type MenuImportPreview = typeof MenuImportPreview.infer;
