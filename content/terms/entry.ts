import type { Translations } from '../entry';

/** One glossary term. Its section, rank, picture id and lesson id are derived. */
export interface TermEntry<Id extends string = string> {
  id: Id;
  name: Translations;
  /** Other names and spellings, for search. */
  aliases?: string[];
  /** Omitted, with `pronunciation`, for a term that has no French name. */
  french?: string;
  /** A respelling of `french` for speakers of each language, with the stressed syllable in capitals. */
  pronunciation?: Translations;
  meaning: Translations;
  /** For a step: the steps to learn first. */
  prerequisiteIds?: string[];
}

/** Preserves the literal ids, so that an unknown id in an exercise or a term without a picture fails the type check. */
export function defineTerms<const Id extends string>(entries: TermEntry<Id>[]): TermEntry<Id>[] {
  return entries;
}
