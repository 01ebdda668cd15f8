import type { Term } from '../catalogue/term';
import { createTextField, createTextSearch, type SearchField, type SearchResult } from './textSearch';

const COST = { name: 0, alias: 0.25, meaning: 2 };

function getNameFields({ name, french, aliases, pronunciation }: Term): SearchField[] {
  // A learner who has only heard a term types it as it sounds: "ton-DEW" is found by "tondew".
  const otherNames = [french, ...aliases, pronunciation.replaceAll('-', '')];
  return [
    ...Object.values(name).map((text) => createTextField(text, COST.name)),
    ...otherNames.map((text) => createTextField(text, COST.alias)),
  ];
}

/** Searches terms by name. If no name matches, the terms whose meaning does are returned as approximate. */
export function createTermSearch(terms: readonly Term[]) {
  const searchNames = createTextSearch(terms, getNameFields);
  const searchMeanings = createTextSearch(terms, ({ meaning }) => [createTextField(meaning, COST.meaning)]);

  return function searchTerms(text: string): SearchResult<Term> {
    const nameResult = searchNames(text);
    if (nameResult.items.length > 0) return nameResult;
    const { items } = searchMeanings(text);
    return { items, isApproximate: items.length > 0 };
  };
}
