import * as v from 'valibot';
import { createLocalizedTextSchema, createPerLanguageSchema } from '../language';
import { AliasesSchema, IdSchema, OptionalIdSchema, createIntegerSchema } from '../values';
import { BODY_PARTS, CAUTIONS, EXERCISE_KINDS, LEVELS, METRES, PHASES, POSITIONS } from './vocabulary';

export const MIN_EXERCISE_SEC = 10;
export const MAX_EXERCISE_SEC = 600;

const SecondSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_EXERCISE_SEC));

/** The fields that differ between an exercise and its easier variant. */
function createVariantSchema<Text extends v.GenericSchema>(longText: Text) {
  return v.object({
    setup: longText,
    cues: v.pipe(v.array(v.object({ atSec: SecondSchema, text: longText })), v.maxLength(40)),
    position: v.picklist(POSITIONS),
    cautions: v.array(v.picklist(CAUTIONS)),
    videoId: IdSchema,
    /** The same performance from a second camera. */
    alternateVideoId: OptionalIdSchema,
    posterId: IdSchema,
    voiceTrackIds: createPerLanguageSchema(IdSchema),
  });
}

/** A field that format 1 lacks has a default. */
function createExerciseSchema<Text extends v.GenericSchema>(longText: Text) {
  const VariantSchema = createVariantSchema(longText);
  return v.object({
    id: IdSchema,
    kind: v.optional(v.picklist(EXERCISE_KINDS), 'drill'),
    title: createLocalizedTextSchema(80),
    /** Other names and spellings, for search. */
    aliases: AliasesSchema,
    /** The glossary terms that the exercise uses. */
    termIds: v.optional(v.pipe(v.array(IdSchema), v.maxLength(40)), []),
    ...VariantSchema.entries,
    easier: longText,
    /** A lesson's commonest mistake. */
    mistake: v.optional(v.nullable(longText), null),
    /** Shares the exercise's duration, sides and music, so the player can switch to it at any position. */
    easierVariant: v.optional(v.nullable(VariantSchema), null),
    /** The part that works hardest comes first. */
    bodyParts: v.pipe(v.array(v.picklist(BODY_PARTS)), v.minLength(1, 'Choose at least one body part')),
    level: v.picklist(LEVELS),
    phase: v.picklist(PHASES),
    usesBarre: v.optional(v.boolean(), false),
    /** Includes the preparation and both sides. */
    durationSec: createIntegerSchema(MIN_EXERCISE_SEC, MAX_EXERCISE_SEC),
    twoSided: v.boolean(),
    /** When the dancer moves: one span a side, each starting on count 1. Empty when the clip has not been timed. */
    sides: v.pipe(v.array(v.object({ fromSec: SecondSchema, toSec: SecondSchema })), v.maxLength(2)),
    metre: v.picklist(METRES),
    tempoBpm: createIntegerSchema(30, 240),
    musicTrackId: IdSchema,
    isFree: v.boolean(),
  });
}

/** An exercise as editors publish it, with every text in every language. */
export const AuthoredExerciseSchema = createExerciseSchema(createLocalizedTextSchema(400));
export type AuthoredExercise = v.InferOutput<typeof AuthoredExerciseSchema>;

/** An exercise as the app receives it: titles in every language, longer text in one. */
export const ExerciseSchema = createExerciseSchema(v.string());
export type Exercise = v.InferOutput<typeof ExerciseSchema>;
export type ExerciseVariant = NonNullable<Exercise['easierVariant']>;

/** Dancers count a waltz by the bar and everything else by the beat. */
export function getSecondsPerCount({ metre, tempoBpm }: Pick<Exercise, 'metre' | 'tempoBpm'>): number {
  return ((metre === '3/4' ? 3 : 1) * 60) / tempoBpm;
}

export function sumDurationSec(items: readonly { durationSec: number }[]): number {
  return items.reduce((sum, item) => sum + item.durationSec, 0);
}
