import type { Language } from '../../language';
import { isBlankText, type DraftText } from '../draftSchemas';
import {
  formatItemKey,
  getItemKey,
  getItemLabel,
  isExercise,
  isProgramme,
  toDraftCatalogue,
  type Item,
  type ItemIndex,
} from '../item';
import { getTranslationSource, getTranslationStatus, type TranslatedLanguage } from '../translations';
import { listTexts, type TextLeaf } from '../tree';
import { ITEM_NAMES, LANGUAGE_NAMES } from '../valueNames';
import { formatReference } from './reference';
import { getStatusHeader, REFERENCE_HEADER } from './sheet';

export interface ExportOptions {
  /** English is always included. */
  translations: readonly TranslatedLanguage[];
  /** Limits the export to a programme, its exercises and their terms. */
  programmeId: string | null;
  /** Limits the export to texts with a missing or outdated translation. */
  onlyIncomplete: boolean;
}

export interface ExportColumn {
  header: string;
  role: 'context' | 'limit' | 'text' | 'status' | 'reference';
}

export interface ExportTable {
  columns: ExportColumn[];
  rows: (string | number)[][];
}

interface TextRow extends TextLeaf {
  item: Item;
}

function selectItems(items: ItemIndex, programmeId: string | null): Item[] {
  if (programmeId === null) {
    const { programmes, terms, exercises } = toDraftCatalogue(items);
    return [...programmes, ...terms, ...exercises];
  }
  const programme = items.get(formatItemKey({ kind: 'programmes', id: programmeId }));
  if (!programme || !isProgramme(programme)) return [];
  const exercises = programme.plan.flat().flatMap((id) => items.get(formatItemKey({ kind: 'exercises', id })) ?? []);
  const termIds = exercises.filter(isExercise).flatMap((exercise) => exercise.termIds);
  const terms = termIds.flatMap((id) => items.get(formatItemKey({ kind: 'terms', id })) ?? []);
  return [...new Set([programme, ...exercises, ...terms])];
}

/** Returns the seconds until the next cue or the end of the exercise, if the row is a cue. */
function getTimeLimitSec({ item, value }: TextRow): number | undefined {
  if (!isExercise(item)) return undefined;
  for (const cues of [item.cues, item.easierVariant?.cues ?? []]) {
    const index = cues.findIndex(({ text }) => text === value);
    const cue = cues[index];
    if (cue) return Math.max(0, Math.floor((cues[index + 1]?.atSec ?? item.durationSec) - cue.atSec));
  }
  return undefined;
}

function formatStatus(text: DraftText, language: TranslatedLanguage): string {
  const status = getTranslationStatus(text, language);
  if (status === 'outdated') return `Outdated. The English was: ${getTranslationSource(text, language)}`;
  return status === 'missing' ? 'Missing' : '';
}

function formatItem(item: Item): string {
  const { title, kind } = getItemLabel(item);
  return `${title} (${ITEM_NAMES[kind]})`;
}

type Column = ExportColumn & { getCell: (row: TextRow) => string | number };

function createColumns(translations: readonly TranslatedLanguage[]): Column[] {
  const createTextColumn = (language: Language): Column => ({
    header: LANGUAGE_NAMES[language],
    role: 'text',
    getCell: ({ value }) => value[language] ?? '',
  });
  return [
    { header: 'Item', role: 'context', getCell: ({ item }) => formatItem(item) },
    { header: 'Part', role: 'context', getCell: ({ label }) => label },
    { header: 'Seconds to say it', role: 'limit', getCell: (row) => getTimeLimitSec(row) ?? '' },
    { header: 'Character limit', role: 'limit', getCell: ({ field }) => field.maxLength },
    createTextColumn('en'),
    ...translations.flatMap((language): Column[] => [
      createTextColumn(language),
      { header: getStatusHeader(language), role: 'status', getCell: ({ value }) => formatStatus(value, language) },
    ]),
    {
      header: REFERENCE_HEADER,
      role: 'reference',
      getCell: ({ item, path, value }) =>
        formatReference({ itemKey: getItemKey(item), path }, value, ['en', ...translations]),
    },
  ];
}

/** Returns one row for each text that is not empty in every language. */
export function buildExportTable(items: ItemIndex, options: ExportOptions): ExportTable {
  const { translations, programmeId, onlyIncomplete } = options;
  const isIncluded = ({ value }: TextLeaf) =>
    onlyIncomplete
      ? translations.some((language) => getTranslationStatus(value, language) !== 'current')
      : !isBlankText(value);
  const columns = createColumns(translations);
  const textRows = selectItems(items, programmeId).flatMap((item) =>
    listTexts(item)
      .filter(isIncluded)
      .map((leaf) => ({ ...leaf, item })),
  );
  return { columns, rows: textRows.map((row) => columns.map(({ getCell }) => getCell(row))) };
}
