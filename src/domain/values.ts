import * as v from 'valibot';

/** Ids become document names, file names and URL segments, so only characters safe in all three are allowed. */
export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w-]{0,119}$/, 'Use up to 120 Latin letters, digits, hyphens and underscores'),
);

export const OptionalIdSchema = v.optional(v.nullable(IdSchema), null);

export const AliasesSchema = v.pipe(v.array(v.pipe(v.string(), v.maxLength(80))), v.maxLength(20));

/** A day on the learner's own calendar, as YYYY-MM-DD. These sort as text. */
export type LocalDate = string;
export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => new Date(date).getUTCDate() === Number(date.slice(8)), 'That month has no such day'),
);

/** A moment in time, as an ISO 8601 timestamp. */
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

export function createIntegerSchema(min: number, max: number) {
  const message = `Use a whole number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}
