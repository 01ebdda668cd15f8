import type * as v from 'valibot';
import { CONCERNS } from '../catalogue/vocabulary';
import { GAP_FIELDS } from '../splits/gaps';
import { createNullableCodec, createSetCodec } from './fieldCodecs';
import { ActiveGoalSchema, EnrollmentRecordSchema, ReminderSchema } from './goalRecords';
import { preferAccount, preferGuest, preferLatest, type GuestPolicy } from './guestPolicies';
import { createPerFieldStrategy, IMMUTABLE, LAST_WRITE_WINS, type MergeStrategy } from './mergeStrategies';
import type { MutableRecord } from './mutableRecord';
import {
  MarkSchema,
  MeasurementSchema,
  SavedClassSchema,
  TargetChangeSchema,
  VariantChoiceSchema,
} from './personalRecords';
import { PreferenceSchema } from './preferences';
import { SessionLogSchema } from './sessionLog';

export interface StorageSize {
  recordCount: number;
  byteCount: number;
}

export interface RecordDescriptor<Value> {
  /** A field that is added to a released schema must be optional with no default, or older apps would overwrite it. */
  schema: v.GenericSchema<unknown, Value>;
  /** A device stores each partition as one value, which Android limits to 2 MB. A record's partition never changes. */
  getPartition?(record: Value): string;
  mergeStrategy: MergeStrategy<object>;
  guestPolicy: GuestPolicy;
  /** The most that the server stores of this kind for one account. */
  quota: StorageSize;
  /** Replaces the rules above for single records. */
  overridesById?: Record<string, Pick<RecordDescriptor<Value>, 'mergeStrategy' | 'guestPolicy'>>;
}

/** Fits one partition. */
const DEFAULT_QUOTA: StorageSize = { recordCount: 5000, byteCount: 1_000_000 };

function defineKind<Value>(
  schema: v.GenericSchema<unknown, Value>,
  options: Partial<RecordDescriptor<Value>> = {},
): RecordDescriptor<Value> {
  return { schema, mergeStrategy: LAST_WRITE_WINS, guestPolicy: preferLatest, quota: DEFAULT_QUOTA, ...options };
}

/** Everything that a learner creates. A kind listed here is saved, synced, merged, exported and erased. */
export const RECORD_DESCRIPTORS = {
  logs: defineKind(SessionLogSchema, {
    getPartition: ({ localDate }) => localDate.slice(0, 'YYYY-MM'.length),
    mergeStrategy: IMMUTABLE,
    quota: { recordCount: 20_000, byteCount: 20_000_000 },
  }),
  removedLogs: defineKind(MarkSchema),
  enrollments: defineKind(EnrollmentRecordSchema),
  activeGoals: defineKind(ActiveGoalSchema, { guestPolicy: preferAccount }),
  reminders: defineKind(ReminderSchema, { guestPolicy: preferAccount }),
  preferences: defineKind(PreferenceSchema, {
    guestPolicy: preferAccount,
    overridesById: {
      goEasyOn: { mergeStrategy: createPerFieldStrategy(createSetCodec(CONCERNS)), guestPolicy: preferGuest },
    },
  }),
  measurements: defineKind(MeasurementSchema, {
    mergeStrategy: createPerFieldStrategy(createNullableCodec(GAP_FIELDS)),
  }),
  targetChanges: defineKind(TargetChangeSchema, { guestPolicy: preferAccount }),
  favouriteExercises: defineKind(MarkSchema),
  favouriteSpecials: defineKind(MarkSchema),
  hiddenExercises: defineKind(MarkSchema, { guestPolicy: preferGuest }),
  savedClasses: defineKind(SavedClassSchema),
  variantChoices: defineKind(VariantChoiceSchema),
};

export type RecordKind = keyof typeof RECORD_DESCRIPTORS;
export const RECORD_KINDS = Object.keys(RECORD_DESCRIPTORS) as RecordKind[];

export type RecordOf<Kind extends RecordKind> = v.InferOutput<(typeof RECORD_DESCRIPTORS)[Kind]['schema']>;
export type LearnerRecord = RecordOf<RecordKind>;
export type MutableKind = { [Kind in RecordKind]: RecordOf<Kind> extends MutableRecord ? Kind : never }[RecordKind];
