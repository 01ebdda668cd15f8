import { groupBy } from '../../groupBy';
import { LANGUAGES, type Language } from '../../language';
import type { DraftText } from '../draftSchemas';
import { formatItemKey, getItemKey, getItemLabel, type Item, type ItemIndex, type ItemLabel } from '../item';
import type { DraftEntry, Save } from '../protocol';
import { getTranslationStatus } from '../translations';
import { listTexts, mapTexts, type FieldLocation, type TextLeaf } from '../tree';
import { LANGUAGE_NAMES } from '../valueNames';
import { readImportRows, type ImportRow, type SkippedRow } from './readRows';
import { computeChecksum } from './reference';
import { normalizeText, SpreadsheetError, type Sheet } from './sheet';

/** A new text from the file. If `after` equals `before`, it confirms an outdated translation. */
export interface TextEdit extends ItemLabel, FieldLocation {
  rowLabel: string;
  language: Language;
  before: string;
  after: string;
  /** The English in the row, if the file has it. */
  rowEnglish: string | undefined;
  /** What has changed in the draft since the export, or null. */
  conflict: string | null;
}

export interface ImportPlan {
  rowCount: number;
  edits: TextEdit[];
  skippedRows: SkippedRow[];
  /** The exported languages whose column is not in the file. */
  missingColumns: Language[];
}

/** A language that was not exported counts as empty. */
function isAsExported({ checksums }: ImportRow, language: Language, text = ''): boolean {
  return computeChecksum(text) === (checksums[language] ?? computeChecksum(''));
}

function listEditedLanguages(row: ImportRow): Language[] {
  return LANGUAGES.filter((language) => language in row.texts && !isAsExported(row, language, row.texts[language]));
}

const isAsInDraft = (row: ImportRow, language: Language, text: DraftText) =>
  row.texts[language] === normalizeText(text[language] ?? '');

function describeConflict(row: ImportRow, language: Language, text: DraftText): string | null {
  const hasChanged = (checked: Language) =>
    !isAsExported(row, checked, text[checked]) && !isAsInDraft(row, checked, text);
  if (hasChanged(language)) return `The ${LANGUAGE_NAMES[language]} has changed since the export`;
  return hasChanged('en') ? `The English has changed since the export, to “${text.en}”` : null;
}

function validateCell(language: Language, text: string | undefined, { field }: TextLeaf): string | undefined {
  const name = LANGUAGE_NAMES[language];
  if (!text) return `Its ${name} cell is empty`;
  if (text.length > field.maxLength)
    return `Its ${name} has ${text.length} characters; the limit is ${field.maxLength}`;
  return undefined;
}

function planRow(row: ImportRow, item: Item | undefined): TextEdit[] | SkippedRow {
  const { rowLabel, path, texts } = row;
  const editedLanguages = listEditedLanguages(row);
  if (editedLanguages.length + row.confirmedLanguages.length === 0) return [];
  const leaf = item && listTexts(item).find((text) => text.path === path);
  if (!leaf) return { rowLabel, reason: 'Its text is no longer in the draft' };

  const changedLanguages = editedLanguages.filter((language) => !isAsInDraft(row, language, leaf.value));
  const reason = changedLanguages.map((language) => validateCell(language, texts[language], leaf)).find(Boolean);
  if (reason) return { rowLabel, reason };

  const confirmedLanguages = row.confirmedLanguages.filter(
    (language) => texts[language] && getTranslationStatus(leaf.value, language) === 'outdated',
  );
  return [...new Set([...changedLanguages, ...confirmedLanguages])].map((language) => ({
    ...getItemLabel(item),
    path,
    label: leaf.label,
    rowLabel,
    language,
    before: leaf.value[language] ?? '',
    after: texts[language] ?? '',
    rowEnglish: texts.en,
    conflict: describeConflict(row, language, leaf.value),
  }));
}

function removeDuplicateEdits(edits: readonly TextEdit[]): TextEdit[] {
  const editsByCell = new Map<string, TextEdit>();
  for (const edit of edits) {
    const cellKey = `${formatItemKey(edit)} ${edit.path} ${edit.language}`;
    const other = editsByCell.get(cellKey);
    if (other && other.after !== edit.after) {
      throw new SpreadsheetError(
        `${other.rowLabel} and ${edit.rowLabel} give different ${LANGUAGE_NAMES[edit.language]} for the same text. Delete one of them.`,
      );
    }
    editsByCell.set(cellKey, other ?? edit);
  }
  return [...editsByCell.values()];
}

/** Compares the file with the draft. Only cells that were edited since the export count. Throws `SpreadsheetError`. */
export function planImport(sheets: readonly Sheet[], items: ItemIndex): ImportPlan {
  const rows = readImportRows(sheets);
  const results = rows.map((row) => ('reason' in row ? row : planRow(row, items.get(row.itemKey))));
  const lacksColumn = (language: Language) =>
    rows.some((row) => 'texts' in row && language in row.checksums && !(language in row.texts));
  return {
    rowCount: rows.length,
    edits: removeDuplicateEdits(results.flatMap((result) => ('reason' in result ? [] : result))),
    skippedRows: results.filter((result) => 'reason' in result),
    missingColumns: LANGUAGES.filter(lacksColumn),
  };
}

function applyEdit(text: DraftText, { language, after, rowEnglish }: TextEdit): DraftText {
  if (language === 'en') return { ...text, en: after };
  return { ...text, [language]: after, translatedFrom: { ...text.translatedFrom, [language]: rowEnglish ?? text.en } };
}

/** Returns a save for each of `entries` that `edits` changes. */
export function buildSaves(entries: readonly DraftEntry[], edits: readonly TextEdit[]): Save[] {
  const editsByItem = groupBy(edits, formatItemKey);
  return entries.flatMap(({ item, version }) => {
    const itemEdits = editsByItem.get(getItemKey(item));
    if (!itemEdits) return [];
    const applyEdits = ({ path, value }: TextLeaf) =>
      itemEdits.filter((edit) => edit.path === path).reduce(applyEdit, value);
    return { item: mapTexts(item, applyEdits), basedOn: version };
  });
}
