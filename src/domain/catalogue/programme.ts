import * as v from 'valibot';
import { createLocalizedTextSchema } from '../language';
import { IdSchema, OptionalIdSchema, createIntegerSchema } from '../values';
import { LEVELS, SPLITS } from './vocabulary';

export const MAX_PROGRAMME_DAYS = 90;
export const MAX_CLASS_EXERCISES = 360;

export const DayIndexSchema = createIntegerSchema(1, MAX_PROGRAMME_DAYS);
export const ExerciseIdsSchema = v.pipe(
  v.array(IdSchema),
  v.maxLength(MAX_CLASS_EXERCISES, `A class holds at most ${MAX_CLASS_EXERCISES} exercises`),
);

/** The interests that a new learner chooses from. */
export const INTERESTS = ['splits', 'posture', 'flexibility', 'ballet', 'strength'] as const;
export type Interest = (typeof INTERESTS)[number];

export const TIMES_OF_DAY = ['morning', 'daytime', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

function createProgrammeEntries<Text extends v.GenericSchema>(longText: Text) {
  return {
    id: IdSchema,
    kind: v.picklist(['goal', 'special']),
    title: createLocalizedTextSchema(80),
    description: longText,
    coverId: IdSchema,
    level: v.picklist(LEVELS),
    days: DayIndexSchema,
    minutesPerDay: createIntegerSchema(1, 180),
    /** 7 for a daily goal. A lower value is advice and blocks no class. */
    daysPerWeek: v.optional(createIntegerSchema(1, 7), 7),
    /** The course that follows this one. */
    nextProgrammeId: OptionalIdSchema,
    /** Lists show lower ranks first. */
    rank: createIntegerSchema(0, 9999),
    /** The interest for which this goal is proposed. */
    interest: v.nullable(v.picklist(INTERESTS)),
    /** The split that this goal works towards, which the learner is invited to measure. */
    split: v.nullable(v.picklist(SPLITS)),
    /** The time of day at which this special is suggested. */
    timeOfDay: v.nullable(v.picklist(TIMES_OF_DAY)),
    isFree: v.boolean(),
    published: v.boolean(),
  };
}

/** A programme as editors publish it. `plan` holds each day's exercises, day 1 first. */
export const AuthoredProgrammeSchema = v.object({
  ...createProgrammeEntries(createLocalizedTextSchema(800)),
  plan: v.pipe(v.array(ExerciseIdsSchema), v.maxLength(MAX_PROGRAMME_DAYS)),
  /** Indexed like `plan`. A missing or empty entry is an untitled day. */
  dayTitles: v.optional(v.pipe(v.array(createLocalizedTextSchema(80)), v.maxLength(MAX_PROGRAMME_DAYS)), []),
});
export type AuthoredProgramme = v.InferOutput<typeof AuthoredProgrammeSchema>;

export const ProgrammeSchema = v.object(createProgrammeEntries(v.string()));
export type Programme = v.InferOutput<typeof ProgrammeSchema>;

/** From 1 to `days`. */
export function listDayIndexes({ days }: Pick<Programme, 'days'>): number[] {
  return Array.from({ length: days }, (_, index) => index + 1);
}

export const ProgrammeDaySchema = v.object({
  programmeId: IdSchema,
  dayIndex: DayIndexSchema,
  /** Null for an untitled day. */
  title: v.optional(v.nullable(createLocalizedTextSchema(80)), null),
  exerciseIds: ExerciseIdsSchema,
});
export type ProgrammeDay = v.InferOutput<typeof ProgrammeDaySchema>;
