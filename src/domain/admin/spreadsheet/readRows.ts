import { LANGUAGES, type Language } from '../../language';
import { TRANSLATED_LANGUAGES } from '../translations';
import { LANGUAGE_NAMES } from '../valueNames';
import { parseReference, type TextReference } from './reference';
import { getStatusHeader, normalizeText, REFERENCE_HEADER, SpreadsheetError, type Sheet } from './sheet';

export interface ImportRow extends TextReference {
  /** Example: "Row 12". */
  rowLabel: string;
  /** By the languages that have a column. */
  texts: Partial<Record<Language, string>>;
  /** The languages whose status cell says "OK". */
  confirmedLanguages: Language[];
}

export interface SkippedRow {
  rowLabel: string;
  reason: string;
}

/** In Latin or Cyrillic letters. */
const CONFIRMATION_PATTERN = /^(ok|ок)[.!]?$/i;

/** Matches `#NAME?`, `#REF!`, `#N/A` and their translations. */
const FORMULA_ERROR_PATTERN = /^#[\p{Lu}/\d]+[?!]$|^#\p{Lu}\/\p{Lu}$/u;

function readCell(cell: unknown): string {
  return typeof cell === 'string' || typeof cell === 'number' ? normalizeText(String(cell)) : '';
}

const normalizeHeader = (cell: unknown) =>
  readCell(cell)
    .toLowerCase()
    .replace(/[\s_-]+/g, '');

export function isHeaderRow(cells: readonly unknown[]): boolean {
  const headers = cells.map(normalizeHeader);
  const hasHeader = (header: string) => headers.includes(normalizeHeader(header));
  return hasHeader(REFERENCE_HEADER) && Object.values(LANGUAGE_NAMES).some(hasHeader);
}

function findColumns(headerCells: readonly unknown[]) {
  const headers = headerCells.map(normalizeHeader);
  function findColumn(header: string): number {
    const index = headers.indexOf(normalizeHeader(header));
    if (index !== headers.lastIndexOf(normalizeHeader(header))) {
      throw new SpreadsheetError(`Two columns are headed “${header}”. Rename or delete one of them.`);
    }
    return index;
  }
  const texts = LANGUAGES.map((language) => ({ language, index: findColumn(LANGUAGE_NAMES[language]) }));
  return {
    count: headers.length,
    reference: findColumn(REFERENCE_HEADER),
    texts: texts.filter(({ index }) => index >= 0),
    statuses: TRANSLATED_LANGUAGES.map((language) => ({ language, index: findColumn(getStatusHeader(language)) })),
  };
}

function isNotText(cell: unknown): boolean {
  return cell instanceof Date || typeof cell === 'boolean' || FORMULA_ERROR_PATTERN.test(readCell(cell));
}

function readRow(
  cells: readonly unknown[],
  columns: ReturnType<typeof findColumns>,
  rowLabel: string,
): ImportRow | SkippedRow {
  if (cells.slice(columns.count).some(readCell)) return { rowLabel, reason: 'It has more cells than the header row' };
  const reference = parseReference(readCell(cells[columns.reference]));
  if (!reference) return { rowLabel, reason: `Its ${REFERENCE_HEADER} cell is empty or was changed` };
  const invalidColumn = columns.texts.find(({ index }) => isNotText(cells[index]));
  if (invalidColumn) {
    const reason = `Its ${LANGUAGE_NAMES[invalidColumn.language]} cell holds a date or a formula’s result, not text`;
    return { rowLabel, reason };
  }
  return {
    ...reference,
    rowLabel,
    texts: Object.fromEntries(columns.texts.map(({ language, index }) => [language, readCell(cells[index])])),
    confirmedLanguages: columns.statuses
      .filter(({ index }) => CONFIRMATION_PATTERN.test(readCell(cells[index])))
      .map(({ language }) => language),
  };
}

/** Reads the rows below the header row of every sheet that has one. Rows with no text and no reference are ignored. */
export function readImportRows(sheets: readonly Sheet[]): (ImportRow | SkippedRow)[] {
  const tables = sheets
    .map((sheet) => ({ ...sheet, headerIndex: sheet.rows.findIndex(isHeaderRow) }))
    .filter(({ headerIndex }) => headerIndex >= 0);
  if (tables.length === 0) {
    throw new SpreadsheetError(
      `The file has no header row with “${REFERENCE_HEADER}” and a language. Use a file that was exported from this page, and keep its headers.`,
    );
  }
  return tables.flatMap(({ name, rows, headerIndex }) => {
    const columns = findColumns(rows[headerIndex] ?? []);
    const usedIndexes = [columns.reference, ...columns.texts.map(({ index }) => index)];
    const sheetLabel = tables.length > 1 ? ` of “${name}”` : '';
    return rows.flatMap((cells, rowIndex) =>
      rowIndex > headerIndex && usedIndexes.some((index) => readCell(cells[index]))
        ? readRow(cells, columns, `Row ${rowIndex + 1}${sheetLabel}`)
        : [],
    );
  });
}
