import { splitIntoBatches } from '../../src/domain/admin/batches';
import { getItemKind, indexItems, ITEM_KINDS } from '../../src/domain/admin/item';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import { buildExportTable, type ExportOptions } from '../../src/domain/admin/spreadsheet/exportRows';
import { buildSaves, planImport, type ImportPlan, type TextEdit } from '../../src/domain/admin/spreadsheet/importPlan';
import { groupBy } from '../../src/domain/groupBy';
import type { AdminClient } from '../client';
import { readSheets, writeTable, type FileFormat } from './files';

interface ImportPreview extends ImportPlan {
  /** The draft that the file was compared with. */
  entries: DraftEntry[];
}

async function fetchDraft(client: AdminClient) {
  const entries = (await Promise.all(ITEM_KINDS.map(client.list))).flat();
  return { entries, items: indexItems(entries.map(({ item }) => item)) };
}

export async function exportSpreadsheet(client: AdminClient, options: ExportOptions, format: FileFormat) {
  const table = buildExportTable((await fetchDraft(client)).items, options);
  return { rowCount: table.rows.length, blob: await writeTable(table, format) };
}

export async function previewImport(client: AdminClient, file: File): Promise<ImportPreview> {
  const sheets = await readSheets(file);
  const { entries, items } = await fetchDraft(client);
  return { ...planImport(sheets, items), entries };
}

/** Fails at the first batch with an item that has changed since `entries` was fetched. Earlier batches stay saved. */
export async function saveTextEdits(client: AdminClient, entries: DraftEntry[], edits: TextEdit[]): Promise<void> {
  for (const [kind, saves] of groupBy(buildSaves(entries, edits), ({ item }) => getItemKind(item))) {
    for (const batch of splitIntoBatches(saves)) await client.save(kind, batch);
  }
}
