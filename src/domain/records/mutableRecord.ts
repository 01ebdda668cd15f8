import * as v from 'valibot';
import { mapValues } from '../mapValues';
import { IdSchema, TimestampSchema } from '../values';

const MAX_FIELD_COUNT = 32;

/** The id and version metadata of a record that can change. */
export const MutableRecordSchema = v.object({
  id: IdSchema,
  updatedAt: TimestampSchema,
  /** A deleted record stays as a tombstone, so that its deletion syncs. */
  deletedAt: v.optional(TimestampSchema),
  /** The timestamps of the fields that were cleared, or last changed before `updatedAt`. */
  fieldUpdatedAt: v.optional(v.pipe(v.record(IdSchema, TimestampSchema), v.maxEntries(MAX_FIELD_COUNT))),
});
export type MutableRecord = v.InferOutput<typeof MutableRecordSchema>;

export type WithoutVersion<Value> = Omit<Value, 'updatedAt' | 'deletedAt' | 'fieldUpdatedAt'> & { id: string };

export const isTombstone = (record: object) => 'deletedAt' in record;

export function omitVersion({
  updatedAt,
  deletedAt,
  fieldUpdatedAt,
  ...content
}: Partial<MutableRecord>): Record<string, unknown> {
  return content;
}

/** Later than `previous.updatedAt`, even on a device whose clock is behind. */
export function getNextTimestamp(previous: MutableRecord | undefined, now: number): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

/** Limits `updatedAt` and `fieldUpdatedAt` to the range from `min` to `max`. An immutable record has neither. */
export function clampTimestamps<Value extends Partial<MutableRecord>>(record: Value, min: number, max: number): Value {
  const { updatedAt, fieldUpdatedAt } = record;
  if (updatedAt === undefined) return record;
  const clamp = (timestamp: number) => Math.min(Math.max(timestamp, min), max);
  return {
    ...record,
    updatedAt: clamp(updatedAt),
    ...(fieldUpdatedAt && { fieldUpdatedAt: mapValues(fieldUpdatedAt, clamp) }),
  };
}
