import * as v from 'valibot';
import { createLocalizedTextSchema } from '../language';
import { AliasesSchema, IdSchema, OptionalIdSchema, createIntegerSchema } from '../values';

/** The glossary's sections, in teaching order. */
export const TERM_SECTIONS = ['feet', 'arms', 'basics', 'barre', 'poses', 'steps', 'turns', 'jumps'] as const;
export type TermSection = (typeof TERM_SECTIONS)[number];

function createTermSchema<Text extends v.GenericSchema>(longText: Text) {
  return v.object({
    id: IdSchema,
    name: createLocalizedTextSchema(80),
    /** Other names and spellings, for search. */
    aliases: AliasesSchema,
    /** The French name, or an empty string for a term that has none. */
    french: v.pipe(v.string(), v.trim(), v.maxLength(80)),
    /** A respelling of `french`, with the stressed syllable in capitals. */
    pronunciation: longText,
    meaning: longText,
    pictureId: IdSchema,
    section: v.picklist(TERM_SECTIONS),
    /** A section lists lower ranks first. */
    rank: createIntegerSchema(0, 9999),
    /** The exercise that teaches the term. A term with a lesson is a step. */
    lessonId: OptionalIdSchema,
    /** The terms to learn first. */
    prerequisiteIds: v.pipe(v.array(IdSchema), v.maxLength(20)),
  });
}

/** A glossary term as editors publish it, with every text in every language. */
export const AuthoredTermSchema = createTermSchema(createLocalizedTextSchema(400));
export type AuthoredTerm = v.InferOutput<typeof AuthoredTermSchema>;

/** A glossary term as the app receives it: names in every language, longer text in one. */
export const TermSchema = createTermSchema(v.string());
export type Term = v.InferOutput<typeof TermSchema>;

/** Returns the sections that have at least one of `terms`, in teaching order. */
export function groupTermsBySection(terms: readonly Term[]): { section: TermSection; terms: Term[] }[] {
  return TERM_SECTIONS.map((section) => ({ section, terms: terms.filter((term) => term.section === section) })).filter(
    (group) => group.terms.length > 0,
  );
}
