import moment from 'moment';
import * as v from 'valibot';
import { DayIndexSchema, ExerciseIdsSchema, MAX_CLASS_EXERCISES } from '../catalogue/programme';
import { createIntegerSchema, IdSchema, InstantSchema, LocalDateSchema } from '../values';
import { ClassNameSchema } from './personalRecords';

const MAX_CLASS_SEC = 3 * 24 * 60 * 60;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const ExerciseIndexSchema = createIntegerSchema(0, MAX_CLASS_EXERCISES - 1);

/** One class as it was danced. A log never changes. Logs written by version 1.0.0 lack the optional fields. */
export const SessionLogSchema = v.object({
  id: IdSchema,
  source: v.picklist(['goal', 'special', 'custom', 'single']),
  programmeId: v.nullable(IdSchema),
  dayIndex: v.nullable(DayIndexSchema),
  enrollmentId: v.nullable(IdSchema),
  /** The name that a custom class had at the time. */
  name: v.optional(ClassNameSchema),
  startedAt: InstantSchema,
  /** The device's date at `startedAt`, so that a change of time zone never moves a log. */
  localDate: LocalDateSchema,
  /** The device's offset at `startedAt`, positive east of Greenwich. */
  utcOffsetMinutes: v.optional(createIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES)),
  /** The time that was played. */
  durationSec: createIntegerSchema(0, MAX_CLASS_SEC),
  /** The whole class as it was planned. */
  exerciseIds: ExerciseIdsSchema,
  /** The indexes in `exerciseIds` of the exercises that were not done. */
  skippedIndexes: v.optional(v.pipe(v.array(ExerciseIndexSchema), v.maxLength(MAX_CLASS_EXERCISES))),
  exercisesDone: createIntegerSchema(0, MAX_CLASS_EXERCISES),
  completed: v.boolean(),
  /** The class advanced its enrollment by one day. */
  advanced: v.boolean(),
  /** That day was the goal's last. */
  finished: v.boolean(),
});
export type SessionLog = v.InferOutput<typeof SessionLogSchema>;

/** Without `skippedIndexes`, every exercise of a completed class counts as done, and none of an incomplete one. */
export function getDoneExerciseIds({ exerciseIds, skippedIndexes, completed }: SessionLog): readonly string[] {
  if (!skippedIndexes) return completed ? exerciseIds : [];
  return exerciseIds.filter((_, index) => !skippedIndexes.includes(index));
}

/** The start as an ISO 8601 local time, which is displayed unchanged in any zone. Without an offset, `startedAt`. */
export function getLocalStartTime({ startedAt, utcOffsetMinutes }: SessionLog): string {
  if (utcOffsetMinutes === undefined) return startedAt;
  return moment.utc(startedAt).add(utcOffsetMinutes, 'minutes').format(moment.HTML5_FMT.DATETIME_LOCAL_SECONDS);
}
