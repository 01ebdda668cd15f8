import * as v from 'valibot';
import { DayIndexSchema, ExerciseIdsSchema, MAX_CLASS_EXERCISES } from '../catalogue/programme';
import { IdSchema, InstantSchema, LocalDateSchema, createIntegerSchema } from '../values';

const MAX_CLASS_SEC = 3 * 24 * 60 * 60;

/** One class as it was danced. A log never changes, so logs from any number of devices merge as a union. */
export const SessionLogSchema = v.object({
  id: IdSchema,
  source: v.picklist(['goal', 'special', 'custom', 'single']),
  programmeId: v.nullable(IdSchema),
  dayIndex: v.nullable(DayIndexSchema),
  enrollmentId: v.nullable(IdSchema),
  startedAt: InstantSchema,
  /** The device's date when the class began, so that travel never rewrites history. */
  localDate: LocalDateSchema,
  /** Time really played. */
  durationSec: createIntegerSchema(0, MAX_CLASS_SEC),
  /** The whole class as it was planned. */
  exerciseIds: ExerciseIdsSchema,
  exercisesDone: createIntegerSchema(0, MAX_CLASS_EXERCISES),
  completed: v.boolean(),
  /** It moved its enrollment on by a day. */
  advanced: v.boolean(),
  /** That day was the goal's last. */
  finished: v.boolean(),
});
export type SessionLog = v.InferOutput<typeof SessionLogSchema>;
