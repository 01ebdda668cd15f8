import * as v from 'valibot';
import { AuthoredExerciseSchema } from '../catalogue/exercise';
import { AuthoredProgrammeSchema } from '../catalogue/programme';
import { AuthoredTermSchema } from '../catalogue/term';
import { LANGUAGES, createPerLanguageSchema, type LocalizedText, type createLocalizedTextSchema } from '../language';
import { IdSchema, createIntegerSchema } from '../values';
import type { Item, ItemKind } from './item';

// A draft item is an authored item that may be unfinished, plus editing metadata: `key`, `dayKeys` and `translatedFrom`.
// These schemas also normalize, so that equal content compares equal.

const MAX_DRAFT_SEC = 9999;

const exercise = AuthoredExerciseSchema.entries;
const programme = AuthoredProgrammeSchema.entries;
const term = AuthoredTermSchema.entries;
const [{ item: CueSchema }, { requirement: MAX_CUES }] = exercise.cues.pipe;

export { CueSchema, MAX_CUES };
export const DayTitleSchema = programme.dayTitles.wrapped.pipe[0].item;

export type TextSchema = ReturnType<typeof createLocalizedTextSchema>;

export interface DraftText extends LocalizedText {
  /** The English that a translation was made from. It is stored only while it differs from `en`. */
  translatedFrom?: Omit<LocalizedText, 'en'>;
}

const ElementKeySchema = v.pipe(IdSchema, v.maxLength(20));
const MediaIdSchema = v.lazy((id) => (id === '' ? v.string() : IdSchema));

export const isBlankText = (text: LocalizedText) => LANGUAGES.every((language) => !text[language]);

function dropBlankTranslations({ en, nl, ru, translatedFrom }: DraftText): DraftText {
  return { en, ...(nl && { nl }), ...(ru && { ru }), ...(translatedFrom && { translatedFrom }) };
}

function createDraftTextSchema(schema: TextSchema) {
  return v.pipe(
    v.object({ ...schema.entries, translatedFrom: v.optional(v.omit(schema, ['en'])) }),
    v.transform(dropBlankTranslations),
  );
}

function createSetSchema<Input, Member>(schema: v.GenericSchema<Input, Member[]>) {
  return v.pipe(
    schema,
    v.transform((members) => [...new Set(members)]),
  );
}

const DraftCueSchema = v.object({
  ...CueSchema.entries,
  text: createDraftTextSchema(CueSchema.entries.text),
  key: v.optional(ElementKeySchema),
});

const DraftVariantSchema = v.object({
  ...exercise.easierVariant.wrapped.wrapped.entries,
  setup: createDraftTextSchema(exercise.setup),
  cues: v.pipe(
    v.array(DraftCueSchema),
    v.maxLength(MAX_CUES),
    v.sortItems((a, b) => a.atSec - b.atSec),
  ),
  cautions: createSetSchema(exercise.cautions),
  videoId: MediaIdSchema,
  posterId: MediaIdSchema,
  voiceTrackIds: v.pipe(
    createPerLanguageSchema(MediaIdSchema),
    v.transform((ids): LocalizedText => dropBlankTranslations(ids)),
  ),
});
export type DraftVariant = v.InferOutput<typeof DraftVariantSchema>;

const DraftExerciseSchema = v.object({
  ...exercise,
  ...DraftVariantSchema.entries,
  title: createDraftTextSchema(exercise.title),
  termIds: createSetSchema(exercise.termIds),
  mistake: v.pipe(
    v.nullish(createDraftTextSchema(exercise.mistake.wrapped.wrapped), null),
    v.transform((text) => (text && !isBlankText(text) ? text : null)),
  ),
  easier: createDraftTextSchema(exercise.easier),
  easierVariant: v.optional(v.nullable(DraftVariantSchema), null),
  bodyParts: createSetSchema(exercise.bodyParts),
  durationSec: createIntegerSchema(0, MAX_DRAFT_SEC),
  musicTrackId: MediaIdSchema,
});
export type DraftExercise = v.InferOutput<typeof DraftExerciseSchema>;

const DraftProgrammeSchema = v.pipe(
  v.object({
    ...programme,
    title: createDraftTextSchema(programme.title),
    description: createDraftTextSchema(programme.description),
    coverId: MediaIdSchema,
    dayTitles: v.optional(v.array(createDraftTextSchema(DayTitleSchema)), []),
    /** Indexed like `plan`. */
    dayKeys: v.optional(v.array(ElementKeySchema)),
  }),
  v.transform((item) => ({
    ...item,
    days: Math.max(1, item.plan.length),
    dayTitles: item.plan.map((_, index): DraftText => item.dayTitles[index] ?? { en: '' }),
  })),
);
export type DraftProgramme = v.InferOutput<typeof DraftProgrammeSchema>;

const DraftTermSchema = v.object({
  ...term,
  name: createDraftTextSchema(term.name),
  pronunciation: createDraftTextSchema(term.pronunciation),
  meaning: createDraftTextSchema(term.meaning),
  pictureId: MediaIdSchema,
  prerequisiteIds: createSetSchema(term.prerequisiteIds),
});
export type DraftTerm = v.InferOutput<typeof DraftTermSchema>;

export const DRAFT_SCHEMAS: { [Kind in ItemKind]: v.GenericSchema<unknown, Item<Kind>> } = {
  exercises: DraftExerciseSchema,
  programmes: DraftProgrammeSchema,
  terms: DraftTermSchema,
};
