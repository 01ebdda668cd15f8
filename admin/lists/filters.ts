import type { ItemSummary } from '../../src/domain/admin/overview';
import { TRANSLATED_LANGUAGES } from '../../src/domain/admin/translations';
import { LANGUAGE_NAMES, type Names } from '../../src/domain/admin/valueNames';

export interface ListFilter<Row> {
  label: string;
  /** The name of the option that filters nothing out. */
  nullLabel: string;
  /** By option name. */
  predicates: Record<string, (row: Row) => boolean>;
}

export function createEnumPredicates<Row>(names: Names, getValue: (row: Row) => string) {
  return Object.fromEntries(
    Object.entries(names).map(([value, name]) => [name, (row: Row) => getValue(row) === value]),
  );
}

function createTranslationPredicates(adjective: string, getLanguages: (summary: ItemSummary) => string[]) {
  return Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [
      `${adjective} ${LANGUAGE_NAMES[language]}`,
      (summary: ItemSummary) => getLanguages(summary).includes(language),
    ]),
  );
}

export const STATUS_FILTER: ListFilter<ItemSummary> = {
  label: 'Status',
  nullLabel: 'Any status',
  predicates: {
    'Not published yet': ({ change }) => change !== null,
    Unfinished: ({ isUnfinished }) => isUnfinished,
    ...createTranslationPredicates('Outdated', ({ outdatedTranslations }) => outdatedTranslations),
    ...createTranslationPredicates('Missing', ({ missingTranslations }) => missingTranslations),
  },
};
