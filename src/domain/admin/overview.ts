import * as v from 'valibot';
import { AuthoredExerciseSchema } from '../catalogue/exercise';
import { AuthoredProgrammeSchema } from '../catalogue/programme';
import { AuthoredTermSchema } from '../catalogue/term';
import { groupBy } from '../groupBy';
import { LANGUAGES, LanguageSchema } from '../language';
import { CHANGE_TYPES } from './changes';
import { computeMinutesPerDay } from './content';
import {
  formatItemKey,
  getItemKey,
  getItemLabel,
  getItemTitle,
  getTitleText,
  isTerm,
  ItemLabelSchema,
  toDraftCatalogue,
  type Item,
  type ItemIndex,
  type ItemKind,
} from './item';
import { listItemReferences } from './references';
import type { Release } from './release';
import { findMissingVoices, getTranslationCoverage } from './translations';

const SummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  /** Its titles in every language, and its other names. */
  searchText: v.string(),
  pictureId: v.string(),
  /** How it differs from the live catalogue. */
  change: v.nullable(v.picklist(CHANGE_TYPES)),
  isUnfinished: v.boolean(),
  missingTranslations: v.array(LanguageSchema),
  outdatedTranslations: v.array(LanguageSchema),
  /** The keys of the items that refer to it. */
  usedBy: v.array(v.string()),
});

const ExerciseSummarySchema = v.object({
  ...SummarySchema.entries,
  ...v.pick(AuthoredExerciseSchema, ['kind', 'level', 'phase', 'isFree']).entries,
  durationSec: v.number(),
  hasEasierVariant: v.boolean(),
  missingVoices: v.array(LanguageSchema),
});

const ProgrammeSummarySchema = v.object({
  ...SummarySchema.entries,
  ...v.pick(AuthoredProgrammeSchema, ['kind', 'level', 'days', 'minutesPerDay', 'rank', 'isFree', 'published']).entries,
});

const TermSummarySchema = v.object({
  ...SummarySchema.entries,
  ...v.pick(AuthoredTermSchema, ['section', 'rank', 'lessonId', 'prerequisiteIds']).entries,
});

/** The draft without its longer texts: what the console's lists and pickers need. */
export const OverviewSchema = v.object({
  exercises: v.array(ExerciseSummarySchema),
  programmes: v.array(ProgrammeSummarySchema),
  terms: v.array(TermSummarySchema),
  /** The items that can be restored. */
  removed: v.array(ItemLabelSchema),
  changeCount: v.number(),
});
export type Overview = v.InferOutput<typeof OverviewSchema>;
export type ItemSummary<Kind extends ItemKind = ItemKind> = Overview[Kind][number];

function buildSearchText(item: Item): string {
  const title = getTitleText(item);
  const otherNames = [...('aliases' in item ? item.aliases : []), ...(isTerm(item) ? [item.french] : [])];
  return [...LANGUAGES.map((language) => title[language] ?? ''), ...otherNames].join(' ');
}

function analyzeItem(item: Item) {
  return { coverage: getTranslationCoverage(item), targets: [...new Set(listItemReferences(item).map(formatItemKey))] };
}

/** Items are immutable and outlive a request, so only those saved since the last overview are traversed again. */
const analyses = new WeakMap<Item, ReturnType<typeof analyzeItem>>();

function getAnalysis(item: Item) {
  const analysis = analyses.get(item) ?? analyzeItem(item);
  analyses.set(item, analysis);
  return analysis;
}

export function buildOverview(draft: ItemIndex, removed: readonly Item[], release: Release): Overview {
  const changeTypes = new Map(release.draftChanges.map((change) => [formatItemKey(change), change.type]));
  const unfinishedKeys = new Set([...release.problems, ...release.leftOut].map(formatItemKey));
  const links = [...draft].flatMap(([source, item]) => getAnalysis(item).targets.map((target) => ({ source, target })));
  const linksByTarget = groupBy(links, ({ target }) => target);

  function summarizeItem<Summarized extends Item>(item: Summarized) {
    const key = getItemKey(item);
    const { coverage } = getAnalysis(item);
    return {
      ...item,
      title: getItemTitle(item),
      searchText: buildSearchText(item),
      change: changeTypes.get(key) ?? null,
      isUnfinished: unfinishedKeys.has(key),
      missingTranslations: coverage.missing,
      outdatedTranslations: coverage.outdated,
      usedBy: linksByTarget.get(key)?.map(({ source }) => source) ?? [],
    };
  }

  const { exercises, programmes, terms } = toDraftCatalogue(draft);
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const overview: Overview = {
    exercises: exercises.map((exercise) => ({
      ...summarizeItem(exercise),
      pictureId: exercise.posterId,
      hasEasierVariant: exercise.easierVariant !== null,
      missingVoices: findMissingVoices(exercise),
    })),
    programmes: programmes.map((programme) => ({
      ...summarizeItem(programme),
      pictureId: programme.coverId,
      minutesPerDay: computeMinutesPerDay(programme.plan, exercisesById),
    })),
    terms: terms.map(summarizeItem),
    removed: removed.map(getItemLabel),
    changeCount: release.changes.length,
  };
  // Parsing drops the item fields that are not part of a summary.
  return v.parse(OverviewSchema, overview);
}
