import * as v from 'valibot';
import { isSameContent } from '../../src/domain/admin/content';
import { DRAFT_SCHEMAS, type DraftText, type DraftVariant } from '../../src/domain/admin/draftSchemas';
import { assignElementKeys } from '../../src/domain/admin/elementKeys';
import { getItemKind, isExercise, type Item, type ItemKind } from '../../src/domain/admin/item';
import { applySave } from '../../src/domain/admin/saving';
import { listTexts, mapTexts } from '../../src/domain/admin/tree';

export const EMPTY_TEXT: DraftText = { en: '', nl: '', ru: '' };

export const EMPTY_VARIANT: DraftVariant = {
  setup: EMPTY_TEXT,
  cues: [],
  position: 'standing',
  cautions: [],
  videoId: '',
  alternateVideoId: null,
  posterId: '',
  voiceTrackIds: EMPTY_TEXT,
};

/** The schemas supply the remaining defaults. */
const INITIAL_VALUES: { [Kind in ItemKind]: Partial<Item<Kind>> } = {
  exercises: {
    ...EMPTY_VARIANT,
    title: EMPTY_TEXT,
    aliases: [],
    easier: EMPTY_TEXT,
    bodyParts: ['legs'],
    level: 'beginner',
    phase: 'warmUp',
    durationSec: 60,
    twoSided: false,
    sides: [],
    metre: '4/4',
    tempoBpm: 72,
    musicTrackId: '',
    isFree: false,
  },
  programmes: {
    kind: 'special',
    title: EMPTY_TEXT,
    description: EMPTY_TEXT,
    coverId: '',
    level: 'beginner',
    days: 1,
    minutesPerDay: 1,
    rank: 1000,
    interest: null,
    split: null,
    timeOfDay: null,
    isFree: false,
    published: true,
    plan: [[]],
  },
  terms: {
    name: EMPTY_TEXT,
    aliases: [],
    french: '',
    pronunciation: EMPTY_TEXT,
    meaning: EMPTY_TEXT,
    pictureId: '',
    section: 'basics',
    rank: 1000,
    prerequisiteIds: [],
  },
};

/** The id is a placeholder until the first save. */
export function createEmptyItem(kind: ItemKind): Item {
  return assignElementKeys(v.parse(DRAFT_SCHEMAS[kind], { id: 'new', ...INITIAL_VALUES[kind] }));
}

function fillLanguages({ en, nl = '', ru = '', ...metadata }: DraftText): DraftText {
  return { en: en.trim(), nl: nl.trim(), ru: ru.trim(), ...metadata };
}

function fillVoices<Variant extends DraftVariant>(variant: Variant): Variant {
  return { ...variant, voiceTrackIds: fillLanguages(variant.voiceTrackIds) };
}

/** Gives every language a string, because react-hook-form replaces `undefined` with the field's previous value. */
export function toFormValues(item: Item): Item {
  const filled = mapTexts(item, ({ value }) => fillLanguages(value));
  if (!isExercise(filled)) return filled;
  return { ...fillVoices(filled), easierVariant: filled.easierVariant && fillVoices(filled.easierVariant) };
}

const listTranslationSources = (item: Item) => listTexts(item).map(({ value }) => value.translatedFrom);

/** True if `values` is invalid, or if saving it would change `base`. */
export function hasUnsavedChanges(values: Item, base: Item): boolean {
  const parsed = v.safeParse(DRAFT_SCHEMAS[getItemKind(base)], values);
  if (!parsed.success) return true;
  const saved = applySave(parsed.output, base);
  return !isSameContent([saved, listTranslationSources(saved)], [base, listTranslationSources(base)]);
}
