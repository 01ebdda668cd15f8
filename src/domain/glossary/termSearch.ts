import type { Language } from '../language';
import { MAX_QUERY_LENGTH } from '../search/search';
import { readingsOf } from '../search/words';
import { TERMS, type Term } from './glossary';
import { tokenize } from './tokens';

/**
 * Returns a search for the terms that match every word of a query, in glossary order. It matches names and phrases in
 * all languages, and falls back to the definitions in `language` when no name matches.
 */
export function createTermSearch(language: Language) {
  const entries = TERMS.map((term) => {
    const nameTokens = tokenize([term.french, ...Object.values(term.name), ...term.phrases].join(' '));
    return { term, nameTokens, allTokens: [...nameTokens, ...tokenize(term.definition[language])] };
  });
  const vocabulary = [...new Set(entries.flatMap(({ allTokens }) => allTokens))];

  return function searchTerms(query: string): Term[] {
    const candidateSets = tokenize(query.slice(0, MAX_QUERY_LENGTH)).map((token) => readingsOf(token, vocabulary));
    const matchesQuery = (tokens: string[]) =>
      candidateSets.every((candidates) => tokens.some((token) => candidates.has(token)));

    const nameMatches = entries.filter(({ nameTokens }) => matchesQuery(nameTokens));
    const matches = nameMatches.length > 0 ? nameMatches : entries.filter(({ allTokens }) => matchesQuery(allTokens));
    return matches.map(({ term }) => term);
  };
}
