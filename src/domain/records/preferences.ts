import * as v from 'valibot';
import { INTERESTS } from '../catalogue/programme';
import { CONCERNS, LEVELS } from '../catalogue/vocabulary';
import { LanguageSchema } from '../language';
import { createIntegerSchema } from '../values';
import { CHANGING } from './changing';

export const REST_SECONDS = [0, 5, 10] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;

function preference<const Id extends string, Value extends v.GenericSchema>(id: Id, value: Value) {
  return v.object({ ...CHANGING, id: v.literal(id), value });
}

/** Each preference is a record of its own, so two devices that change different ones both keep their change. */
export const PreferenceSchema = v.variant('id', [
  preference('language', v.nullable(LanguageSchema)),
  preference('level', v.picklist(LEVELS)),
  preference('interest', v.nullable(v.picklist(INTERESTS))),
  preference('goEasyOn', v.pipe(v.array(v.picklist(CONCERNS)), v.maxLength(CONCERNS.length))),
  preference('restSec', v.picklist(REST_SECONDS)),
  preference('weeklyTargetDays', createIntegerSchema(1, 7)),
  preference('lengthUnit', v.picklist(LENGTH_UNITS)),
  preference('safetyNoteRead', v.boolean()),
]);
export type Preference = v.InferOutput<typeof PreferenceSchema>;

export type Preferences = { [Chosen in Preference as Chosen['id']]: Chosen['value'] };

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  level: 'beginner',
  interest: null,
  goEasyOn: [],
  restSec: 0,
  weeklyTargetDays: 3,
  lengthUnit: 'cm',
  safetyNoteRead: false,
};

export function preferencesOf(records: readonly Preference[]): Preferences {
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(records.map(({ id, value }) => [id, value])) };
}
