import * as v from 'valibot';
import { INTERESTS } from '../catalogue/programme';
import { CONCERNS, LEVELS } from '../catalogue/vocabulary';
import { LanguageSchema } from '../language';
import { createIntegerSchema, IdSchema } from '../values';
import { MutableRecordSchema, type MutableRecord } from './mutableRecord';

export const REST_SECONDS = [0, 5, 10] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;

/** Each preference, with the schema of its value and its default. */
const PreferencesSchema = v.object({
  language: v.optional(v.nullable(LanguageSchema), null),
  level: v.optional(v.picklist(LEVELS), 'beginner'),
  interest: v.optional(v.nullable(v.picklist(INTERESTS)), null),
  goEasyOn: v.optional(v.pipe(v.array(v.picklist(CONCERNS)), v.maxLength(CONCERNS.length)), []),
  startEasier: v.optional(v.boolean(), false),
  /** The id of the last rated attempt, or null unless it was rated too easy. */
  tooEasyAttemptId: v.optional(v.nullable(IdSchema), null),
  restSec: v.optional(v.picklist(REST_SECONDS), 0),
  weeklyTargetDays: v.optional(createIntegerSchema(1, 7), 3),
  lengthUnit: v.optional(v.picklist(LENGTH_UNITS), 'cm'),
  safetyNoteRead: v.optional(v.boolean(), false),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;

const DEFAULT_PREFERENCES = v.parse(PreferencesSchema, {});

export type Preference = {
  [Id in keyof Preferences]: MutableRecord & { id: Id; value: Preferences[Id] };
}[keyof Preferences];

/** Each preference is a record of its own, so changes to different ones never conflict. */
export const PreferenceSchema = v.variant(
  'id',
  Object.entries(PreferencesSchema.entries).map(([id, schema]) =>
    v.object({ ...MutableRecordSchema.entries, id: v.literal(id), value: v.unwrap(schema) }),
  ),
) as v.GenericSchema<unknown, Preference>;

export function getPreferences(records: readonly Preference[], deviceDefaults: Partial<Preferences> = {}): Preferences {
  return {
    ...DEFAULT_PREFERENCES,
    ...deviceDefaults,
    ...Object.fromEntries(records.map(({ id, value }) => [id, value])),
  };
}
