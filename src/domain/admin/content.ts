import * as v from 'valibot';
import type { AuthoredCatalogue } from '../catalogue/edition';
import { sumDurationSec } from '../catalogue/exercise';
import { toDraftCatalogue, type ItemIndex } from './item';

const METADATA_KEYS = new Set(['key', 'dayKeys', 'translatedFrom']);
const NON_CONTENT_KEYS = new Set([...METADATA_KEYS, 'minutesPerDay']);

const MinutesPerDaySchema = v.pipe(v.number(), v.toMinValue(1), v.toMaxValue(180));

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the keys whose content differs, ignoring editing metadata, derived values and key order. */
export function listChangedKeys(before: Record<string, unknown>, after: Record<string, unknown>): string[] {
  const keys = [...Object.keys(after), ...Object.keys(before).filter((key) => !(key in after))];
  return keys.filter((key) => !NON_CONTENT_KEYS.has(key) && !isSameContent(before[key], after[key]));
}

export function isSameContent(a: unknown, b: unknown): boolean {
  return a === b || (isObject(a) && isObject(b) && listChangedKeys(a, b).length === 0);
}

export function stripMetadata<Value extends object>(value: Value): Value {
  const json = JSON.stringify(value, (key, member: unknown) => (METADATA_KEYS.has(key) ? undefined : member));
  return JSON.parse(json) as Value;
}

export function computeMinutesPerDay(
  plan: readonly string[][],
  exercisesById: ReadonlyMap<string, { durationSec: number }>,
): number {
  const seconds = sumDurationSec(plan.flat().flatMap((id) => exercisesById.get(id) ?? []));
  return v.parse(MinutesPerDaySchema, Math.round(seconds / Math.max(1, plan.length) / 60));
}

/** The catalogue that learners' editions are made from: without editing metadata, and with current `minutesPerDay`. */
export function toAuthoredCatalogue(items: ItemIndex): AuthoredCatalogue {
  const catalogue = stripMetadata(toDraftCatalogue(items));
  const exercisesById = new Map(catalogue.exercises.map((exercise) => [exercise.id, exercise]));
  const programmes = catalogue.programmes.map((programme) => ({
    ...programme,
    minutesPerDay: computeMinutesPerDay(programme.plan, exercisesById),
  }));
  return { ...catalogue, programmes };
}
