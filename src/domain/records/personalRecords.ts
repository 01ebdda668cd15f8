import * as v from 'valibot';
import { ExerciseIdsSchema } from '../catalogue/programme';
import { VARIANTS } from '../catalogue/variant';
import { createIntegerSchema, LocalDateSchema } from '../values';
import { MutableRecordSchema } from './mutableRecord';

export const MAX_GAP_MM = 1000;
export const MAX_CLASS_NAME_LENGTH = 60;

const GapSchema = v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_GAP_MM)));

/** A splits check: the gap to the floor with either leg in front, and in the side split. Its id is its date. */
export const MeasurementSchema = v.object({
  ...MutableRecordSchema.entries,
  id: LocalDateSchema,
  leftMm: GapSchema,
  rightMm: GapSchema,
  sideMm: GapSchema,
});
export type Measurement = v.InferOutput<typeof MeasurementSchema>;

/** A change of the weekly target. Its id is its date, and `previousDays` is the target at the start of that date. */
export const TargetChangeSchema = v.object({
  ...MutableRecordSchema.entries,
  id: LocalDateSchema,
  previousDays: createIntegerSchema(1, 7),
});
export type TargetChange = v.InferOutput<typeof TargetChangeSchema>;

/** Marks the catalogue item with the same id as a favourite or as hidden, or the log with the same id as removed. */
export const MarkSchema = MutableRecordSchema;

/** The variant that the learner last chose for the exercise with the same id. */
export const VariantChoiceSchema = v.object({ ...MutableRecordSchema.entries, variant: v.picklist(VARIANTS) });

export const ClassNameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_CLASS_NAME_LENGTH));

export const SavedClassSchema = v.object({
  ...MutableRecordSchema.entries,
  name: ClassNameSchema,
  exerciseIds: ExerciseIdsSchema,
});
export type SavedClass = v.InferOutput<typeof SavedClassSchema>;
