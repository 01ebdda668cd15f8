import readExcelFile from 'read-excel-file/universal';
import writeExcelFile, { type CellObject } from 'write-excel-file/universal-single-thread';
import type { ExportColumn, ExportTable } from '../../src/domain/admin/spreadsheet/exportRows';
import { SpreadsheetError, type Sheet } from '../../src/domain/admin/spreadsheet/sheet';
import { palettes } from '../../src/theme/tokens';

const { muted, tint } = palettes.light;

/** With this number format, a spreadsheet keeps "=…" or "1/2" as typed. */
const TEXT_FORMAT = '@';

type CellStyle = Omit<CellObject, 'value' | 'type'>;

const HEADER_STYLE: CellStyle = { fontWeight: 'bold', backgroundColor: tint, wrap: true };

const COLUMN_STYLES: Record<ExportColumn['role'], { width: number; style: CellStyle }> = {
  context: { width: 24, style: { wrap: true, textColor: muted } },
  limit: { width: 11, style: { textColor: muted, align: 'center' } },
  text: { width: 50, style: { wrap: true, format: TEXT_FORMAT } },
  status: { width: 24, style: { wrap: true } },
  reference: { width: 16, style: { textColor: muted } },
};

function createCell(value: string | number | undefined, { role }: ExportColumn): CellObject {
  const style: CellStyle = { alignVertical: 'top', ...COLUMN_STYLES[role].style };
  return typeof value === 'number' ? { ...style, type: Number, value } : { ...style, type: String, value };
}

export function writeXlsx({ columns, rows }: ExportTable): Promise<Blob> {
  const headerRow = columns.map(({ header }) => ({ value: header, ...HEADER_STYLE }));
  const bodyRows = rows.map((row) => columns.map((column, index) => createCell(row[index], column)));
  const widths = columns.map(({ role }) => ({ width: COLUMN_STYLES[role].width }));
  return writeExcelFile([headerRow, ...bodyRows], { sheet: 'Texts', columns: widths, stickyRowsCount: 1 }).toBlob();
}

export async function readXlsx(bytes: ArrayBuffer): Promise<Sheet[]> {
  try {
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch {
    throw new SpreadsheetError('The file is damaged, has a password, or is not really an .xlsx file. Save it again.');
  }
}
