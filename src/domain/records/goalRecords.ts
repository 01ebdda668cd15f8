import * as v from 'valibot';
import { IdSchema, LocalDateSchema } from '../values';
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
  pushToken: v.nullable(v.pipe(v.string(), v.maxLength(4096))),
});
export type Reminder = v.InferOutput<typeof ReminderSchema>;
