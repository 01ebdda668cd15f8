import * as v from 'valibot';
import { createIntegerSchema, IdSchema, LocalDateSchema } from '../values';
import { MutableRecordSchema } from './mutableRecord';

/** One run through a goal. Its state and current day are derived from the logs. */
export const EnrollmentRecordSchema = v.object({
  ...MutableRecordSchema.entries,
  programmeId: IdSchema,
  startedAt: LocalDateSchema,
  /** Set when the goal is finished or restarted. */
  closed: v.boolean(),
});
export type EnrollmentRecord = v.InferOutput<typeof EnrollmentRecordSchema>;

/** An account has this one record, which is why no merge can leave two goals active. */
export const ActiveGoalSchema = v.object({
  ...MutableRecordSchema.entries,
  id: v.literal('active'),
  /** Null while every goal is paused. */
  programmeId: v.nullable(IdSchema),
  /** The day it was started or last resumed. */
  since: LocalDateSchema,
});
export type ActiveGoal = v.InferOutput<typeof ActiveGoalSchema>;

export const ReminderSchema = v.object({
  ...MutableRecordSchema.entries,
  id: v.literal('daily'),
  enrollmentId: v.nullable(IdSchema),
  localTime: v.pipe(v.string(), v.isoTime()),
  enabled: v.boolean(),
  /** For a course that is not daily. 0 is Sunday. Missing until the learner chooses. */
  weekdays: v.optional(v.pipe(v.array(createIntegerSchema(0, 6)), v.nonEmpty(), v.maxLength(7))),
  pushToken: v.nullable(v.pipe(v.string(), v.maxLength(4096))),
});
export type Reminder = v.InferOutput<typeof ReminderSchema>;
