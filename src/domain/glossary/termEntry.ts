import type { Language } from '../language';

export interface TermEntry<Id extends string = string> {
  id: Id;
  french: string;
  /** A language without an entry uses `french`. */
  name: Partial<Record<Language, string>> & { ru: string };
  /** A respelling of `french` for speakers of each language, with the stressed syllable in capitals. */
  pronunciation: Record<Language, string>;
  definition: Record<Language, string>;
  /**
   * The word sequences that denote the term in an exercise's text, in any language. Each word also matches with an
   * inflectional ending, so a Russian word that declines is given as its stem.
   */
  phrases: readonly string[];
}

/** Preserves the literal ids, so that a term without a picture fails the type check. */
export function defineTerms<const Id extends string>(entries: TermEntry<Id>[]): readonly TermEntry<Id>[] {
  return entries;
}
