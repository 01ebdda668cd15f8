import Papa from 'papaparse';
import type { ExportTable } from '../../src/domain/admin/spreadsheet/exportRows';
import { isHeaderRow } from '../../src/domain/admin/spreadsheet/readRows';
import { SpreadsheetError } from '../../src/domain/admin/spreadsheet/sheet';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 100;

/** Such a cell is written with a leading apostrophe. Matching existing apostrophes makes that reversible. */
const FORMULA_PATTERN = /^'*[=+\-@]/;

/** What a legacy encoding leaves of a Cyrillic word. */
const LOST_CHARACTERS_PATTERN = /\?{4}|\uFFFD/;

const ENCODING_ADVICE = 'Save the original as .xlsx or as “CSV UTF-8”.';

export function writeCsv({ columns, rows }: ExportTable): Blob {
  const csv = Papa.unparse([columns.map(({ header }) => header), ...rows], { escapeFormulae: FORMULA_PATTERN });
  // Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
  return new Blob([Papa.BYTE_ORDER_MARK, csv], { type: 'text/csv' });
}

function decodeUtf8(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SpreadsheetError(`The file is not UTF-8 text. ${ENCODING_ADVICE}`);
  }
}

const unescapeFormula = (cell: string) => (cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell);

export function readCsv(bytes: ArrayBuffer): string[][] {
  const text = decodeUtf8(bytes);
  // Papa Parse's own guess uses the first rows, where a title or the commas in a text mislead it.
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: HEADER_SEARCH_ROWS }).data.some(isHeaderRow),
  );
  if (!delimiter) return [];
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors[0]) {
    throw new SpreadsheetError(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`);
  }
  const damagedIndex = rows.findIndex((cells) => cells.some((cell) => LOST_CHARACTERS_PATTERN.test(cell)));
  if (damagedIndex >= 0) {
    throw new SpreadsheetError(`Row ${damagedIndex + 1} has question marks in place of letters. ${ENCODING_ADVICE}`);
  }
  return rows.map((cells) => cells.map((cell) => unescapeFormula(cell.trim())));
}
