import type { ExportTable } from '../../src/domain/admin/spreadsheet/exportRows';
import { SpreadsheetError, type Sheet } from '../../src/domain/admin/spreadsheet/sheet';
import { readCsv, writeCsv } from './csv';
import { readXlsx, writeXlsx } from './xlsx';

export type FileFormat = 'xlsx' | 'csv';

/** Holds a CSV export of the largest catalogue. */
export const MAX_FILE_MB = 50;

export async function writeTable(table: ExportTable, format: FileFormat): Promise<Blob> {
  return format === 'xlsx' ? writeXlsx(table) : writeCsv(table);
}

/** Rejects with a `SpreadsheetError`. */
export async function readSheets(file: File): Promise<Sheet[]> {
  if (file.size === 0) throw new SpreadsheetError('The file is empty.');
  if (file.size > MAX_FILE_MB * 1_000_000) {
    throw new SpreadsheetError(
      `The file is larger than ${MAX_FILE_MB} MB. Import one language or programme at a time.`,
    );
  }
  if (/\.xlsx$/i.test(file.name)) return readXlsx(await file.arrayBuffer());
  if (/\.[ct]sv$/i.test(file.name)) return [{ name: file.name, rows: readCsv(await file.arrayBuffer()) }];
  throw new SpreadsheetError('Only .xlsx and CSV files can be read. Save or export the file as one of those.');
}
