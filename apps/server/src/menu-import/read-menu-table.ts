import type { MenuImportError } from '@restaurant-finder/domain';
import Papa from 'papaparse';

import { findColumn, type MenuColumn } from './menu-vocabulary';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Rows above the header, such as a title, are skipped up to this count. */
const MAX_HEADER_ROW = 50;
const MAX_COLUMN_COUNT = 100;
/** Exceeds the rows of the longest menu, in which every item has all variants. */
const MAX_ROW_COUNT = 20_000;

export interface MenuRow {
  rowNumber: number;
  cells: Record<MenuColumn, string>;
}

export interface MenuTable {
  rows: MenuRow[];
  errors: MenuImportError[];
  ignoredColumns: string[];
}

function isHeaderRow(cells: string[]): boolean {
  const columns = cells.slice(0, MAX_COLUMN_COUNT).map(findColumn);
  return columns.includes('name') && columns.includes('price');
}

/** The delimiter is the one that yields a header, since prices and texts contain commas too. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW }).data.some(isHeaderRow),
  );
}

function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function rejectTable(code: MenuImportError['code'], value = ''): MenuTable {
  return { rows: [], errors: [{ row: null, code, value }], ignoredColumns: [] };
}

/** Returns the non-empty rows below the header of the delimited `text`, with cells by column. */
export function readMenuTable(text: string): MenuTable {
  const unixText = text.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(unixText);
  if (!delimiter) return rejectTable('header_missing');

  const { data, errors: quoteErrors } = Papa.parse<string[]>(unixText, { delimiter });
  if (data.length > MAX_ROW_COUNT) return rejectTable('too_many_items');
  const records = data.map((cells) => cells.map(normalizeCell));
  const headerIndex = records.findIndex(isHeaderRow);
  const headers = records[headerIndex]?.slice(0, MAX_COLUMN_COUNT) ?? [];
  const columns = headers.map(findColumn);
  const repeatedIndex = columns.findIndex(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (repeatedIndex !== -1) return rejectTable('column_repeated', headers[repeatedIndex]);

  const table: MenuTable = {
    rows: [],
    errors: [],
    ignoredColumns: headers.filter((header, index) => header && !columns[index]),
  };
  const misquotedIndexes = new Set(quoteErrors.map((error) => error.row));
  for (const [index, record] of records.entries()) {
    if (index <= headerIndex || !record.some(Boolean) || isHeaderRow(record)) continue;
    const rowNumber = index + 1;
    const getCell = (column: MenuColumn): string => record[columns.indexOf(column)] ?? '';
    const excessCell = record.find((cell, cellIndex) => cell && cellIndex >= headers.length);

    if (misquotedIndexes.has(index)) {
      table.errors.push({ row: rowNumber, code: 'quote_unclosed', value: '' });
    } else if (excessCell) {
      table.errors.push({ row: rowNumber, code: 'too_many_cells', value: excessCell });
    } else {
      const cells = {
        section: getCell('section'),
        name: getCell('name'),
        description: getCell('description'),
        variant: getCell('variant'),
        price: getCell('price'),
        diet: getCell('diet'),
        allergens: getCell('allergens'),
      };
      table.rows.push({ rowNumber, cells });
    }
  }
  return table;
}
