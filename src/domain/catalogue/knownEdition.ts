import * as v from 'valibot';
import { LanguageSchema } from '../language';
import type { Edition } from './edition';
import { ExerciseSchema } from './exercise';
import { ProgrammeDaySchema, ProgrammeSchema } from './programme';
import { TermSchema } from './term';

function createKnownItemsSchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((inputs) =>
      inputs.flatMap((input) => {
        const result = v.safeParse(itemSchema, input, { abortEarly: true });
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

/**
 * An edition without the items that this version of the app cannot parse, which a newer server may publish. An item
 * is skipped whole: an exercise that only lost its unknown caution would pass as safe.
 */
export const KnownEditionSchema: v.GenericSchema<unknown, Edition> = v.object({
  language: LanguageSchema,
  exercises: createKnownItemsSchema(ExerciseSchema),
  programmes: createKnownItemsSchema(ProgrammeSchema),
  days: createKnownItemsSchema(ProgrammeDaySchema),
  terms: v.optional(createKnownItemsSchema(TermSchema), []),
});
