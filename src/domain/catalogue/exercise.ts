import * as v from 'valibot';
import { localizedText, perLanguage } from '../language';
import { IdSchema, wholeNumber } from '../values';
import { BODY_PARTS, CAUTIONS, LEVELS, METRES, PHASES, POSITIONS } from './vocabulary';

export const MIN_EXERCISE_SEC = 10;
export const MAX_EXERCISE_SEC = 600;

const SecondSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_EXERCISE_SEC));

function exerciseSchema<Text extends v.GenericSchema>(longText: Text) {
  return v.object({
    id: IdSchema,
    title: localizedText(80),
    /** Other names and spellings, for search. */
    aliases: v.pipe(v.array(v.pipe(v.string(), v.maxLength(80))), v.maxLength(20)),
    setup: longText,
    easier: longText,
    cues: v.pipe(v.array(v.object({ atSec: SecondSchema, text: longText })), v.maxLength(40)),
    /** The part that works hardest comes first. */
    bodyParts: v.pipe(v.array(v.picklist(BODY_PARTS)), v.minLength(1, 'Choose at least one body part')),
    level: v.picklist(LEVELS),
    phase: v.picklist(PHASES),
    position: v.picklist(POSITIONS),
    cautions: v.array(v.picklist(CAUTIONS)),
    /** Includes the preparation and both sides. */
    durationSec: wholeNumber(MIN_EXERCISE_SEC, MAX_EXERCISE_SEC),
    twoSided: v.boolean(),
    /** When the dancer moves: one span a side, each starting on count 1. Empty when the clip has not been timed. */
    sides: v.pipe(v.array(v.object({ fromSec: SecondSchema, toSec: SecondSchema })), v.maxLength(2)),
    metre: v.picklist(METRES),
    tempoBpm: wholeNumber(30, 240),
    videoId: IdSchema,
    posterId: IdSchema,
    voiceTrackIds: perLanguage(IdSchema),
    musicTrackId: IdSchema,
    isFree: v.boolean(),
  });
}

/** An exercise as editors publish it, with every text in every language. */
export const AuthoredExerciseSchema = exerciseSchema(localizedText(400));
export type AuthoredExercise = v.InferOutput<typeof AuthoredExerciseSchema>;

/** An exercise as the app receives it: titles in every language, longer text in one. */
export const ExerciseSchema = exerciseSchema(v.string());
export type Exercise = v.InferOutput<typeof ExerciseSchema>;

/** Dancers count a waltz by the bar and everything else by the beat. */
export function secondsPerCount({ metre, tempoBpm }: Pick<Exercise, 'metre' | 'tempoBpm'>): number {
  return ((metre === '3/4' ? 3 : 1) * 60) / tempoBpm;
}

export function totalSeconds(items: readonly { durationSec: number }[]): number {
  return items.reduce((sum, item) => sum + item.durationSec, 0);
}
