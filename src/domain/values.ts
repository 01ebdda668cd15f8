import * as v from 'valibot';

/** Ids become document names, file names and URL segments, so only characters safe in all three are allowed. */
export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w-]{0,119}$/, 'Use up to 120 Latin letters, digits, hyphens and underscores'),
);

export const OptionalIdSchema = v.optional(v.nullable(IdSchema), null);

export const AliasesSchema = v.pipe(v.array(v.pipe(v.string(), v.maxLength(80))), v.maxLength(20));

/** `Date` parses 31 February as 3 March, so the parsed day is compared with the one in `isoText`. */
function startsWithValidDate(isoText: string): boolean {
  const date = isoText.slice(0, 'YYYY-MM-DD'.length);
  return new Date(date).getUTCDate() === Number(date.slice('YYYY-MM-'.length));
}

/** A date in the learner's time zone, as YYYY-MM-DD. These sort as text. */
export type LocalDate = string;
export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(startsWithValidDate, 'That month has no such day'),
);

/** An ISO 8601 timestamp that `Date` can parse. */
export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    (instant) => startsWithValidDate(instant) && !Number.isNaN(Date.parse(instant)),
    'Use an existing date and time, such as 2027-03-01T08:00:00Z',
  ),
);

export function createIntegerSchema(min: number, max: number) {
  const message = `Use a whole number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

/** Milliseconds since 1970. */
export const TimestampSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
