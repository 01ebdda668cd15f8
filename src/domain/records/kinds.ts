import type * as v from 'valibot';
import { ActiveGoalSchema, EnrollmentRecordSchema, ReminderSchema } from './goalRecords';
import { MarkSchema, MeasurementSchema, SavedClassSchema } from './personalRecords';
import { PreferenceSchema } from './preferences';
import { SessionLogSchema } from './sessionLog';

/** Everything that a learner makes. A kind listed here is saved, synced, merged, exported and deleted with the rest. */
export const RECORD_SCHEMAS = {
  logs: SessionLogSchema,
  enrollments: EnrollmentRecordSchema,
  activeGoals: ActiveGoalSchema,
  reminders: ReminderSchema,
  preferences: PreferenceSchema,
  measurements: MeasurementSchema,
  favouriteExercises: MarkSchema,
  favouriteSpecials: MarkSchema,
  hiddenExercises: MarkSchema,
  savedClasses: SavedClassSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordOf<Kind extends RecordKind> = v.InferOutput<(typeof RECORD_SCHEMAS)[Kind]>;
export type LearnerRecord = RecordOf<RecordKind>;

export interface KindedRecord {
  kind: RecordKind;
  record: LearnerRecord;
}

/** Names one record among all of a learner's. */
export function recordKey(kind: RecordKind, id: string): string {
  return `${kind}.${id}`;
}
