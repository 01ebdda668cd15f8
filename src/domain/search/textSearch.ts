import { groupBy } from '../groupBy';
import { findCorrections } from './corrections';
import { removeStopWords, tokenize } from './tokens';
import { findCompoundHeadMatches, findLiteralMatches, splitCompound, type WordMatches } from './wordMatches';

export const MAX_QUERY_LENGTH = 80;
/** Each token costs a scan of the vocabulary, and further ones would hardly narrow the result. */
const MAX_TOKEN_COUNT = 8;

/** "1st", "1e" and "1-я". */
const ORDINAL_SUFFIX = /(\d)-?\p{L}{1,3}(?!\p{L})/gu;

/** On the scale of `WordMatches`. */
const COST = { tokenInOtherField: 3, perLeadingWord: 0.02, perWord: 0.01, perMatchedField: -0.001 };

export interface SearchField {
  words: string[];
  /** Added to the cost of a match in this field. Lower ranks first. */
  cost: number;
  /** Matches only a query that has all its words: "upper body" is not found by "upper back". */
  isPhrase: boolean;
}

export interface SearchResult<Item> {
  /** Best first. */
  items: readonly Item[];
  /** Nothing matches the query as typed, and `items` are the nearest matches. */
  isApproximate: boolean;
}

export function createTextField(text: string, cost: number): SearchField {
  return { words: tokenize(text), cost, isPhrase: false };
}

export function createPhraseField(phrase: string, cost: number): SearchField {
  return { words: removeStopWords(tokenize(phrase)), cost, isPhrase: true };
}

function createIndex<Item>(items: readonly Item[], getFields: (item: Item) => SearchField[]) {
  const entries = items.map((item) => ({ item, fields: getFields(item) }));
  const fieldsByWord = new Map<string, SearchField[]>();
  for (const field of new Set(entries.flatMap(({ fields }) => fields))) {
    for (const word of field.words) {
      const fields = fieldsByWord.get(word);
      if (fields) fields.push(field);
      else fieldsByWord.set(word, [field]);
    }
  }
  return { entries, fieldsByWord, vocabulary: new Set(fieldsByWord.keys()) };
}

type SearchIndex<Item> = ReturnType<typeof createIndex<Item>>;

/** Returns the ranking cost of `field`, and the tokens of `query` that it matches. */
function scoreField({ words, cost }: SearchField, query: WordMatches[]) {
  const matchedTokens = query.filter((matches) => words.some((word) => matches.has(word)));
  const tokenCosts = query.map((matches) =>
    Math.min(...words.map((word) => matches.get(word) ?? COST.tokenInOtherField)),
  );
  const leadingWordCount = words.findIndex((word) => query.some((matches) => matches.has(word)));
  const layoutCost = leadingWordCount * COST.perLeadingWord + words.length * COST.perWord;
  return { matchedTokens, cost: tokenCosts.reduce((sum, tokenCost) => sum + tokenCost, cost + layoutCost) };
}

/** Returns the items that match every token of `query`, best first. */
function findItems<Item>({ entries, fieldsByWord }: SearchIndex<Item>, query: WordMatches[]): Item[] {
  if (query.some((matches) => matches.size === 0)) return [];
  const matchedWords = new Set(query.flatMap((matches) => [...matches.keys()]));
  const matchedFields = [...new Set([...matchedWords].flatMap((word) => fieldsByWord.get(word) ?? []))].filter(
    ({ isPhrase, words }) => !isPhrase || words.every((word) => matchedWords.has(word)),
  );
  const scoreByField = new Map(matchedFields.map((field) => [field, scoreField(field, query)]));

  const results = entries.flatMap(({ item, fields }) => {
    const scores = fields.map((field) => scoreByField.get(field)).filter((score) => score !== undefined);
    const isMatch = query.every((matches) => scores.some(({ matchedTokens }) => matchedTokens.includes(matches)));
    if (!isMatch) return [];
    return { item, cost: Math.min(...scores.map(({ cost }) => cost)) + scores.length * COST.perMatchedField };
  });
  // Most results tie, so sorting only the distinct costs keeps the time linear in the number of items.
  return [...groupBy(results, ({ cost }) => cost)]
    .sort(([a], [b]) => a - b)
    .flatMap(([, group]) => group.map(({ item }) => item));
}

function parseQuery(typedTokens: string[], vocabulary: ReadonlySet<string>) {
  const matchToken = (token: string) => ({ token, matches: findLiteralMatches(token, vocabulary) });
  const query = [...new Set(removeStopWords(typedTokens))]
    .slice(0, MAX_TOKEN_COUNT)
    .map(matchToken)
    .flatMap((typed) =>
      typed.matches.size > 0 ? typed : removeStopWords(splitCompound(typed.token, vocabulary)).map(matchToken),
    );
  // A word that was typed as two, such as "turn out", matches both of them.
  query.forEach((current, index) => {
    const next = query[index + 1];
    const joined = next && current.token + next.token;
    if (joined && vocabulary.has(joined)) [current, next].forEach(({ matches }) => matches.set(joined, 0));
  });
  return query;
}

/** Yields ever looser readings of a query that has no literal result. */
function* relaxQuery(query: ReturnType<typeof parseQuery>, vocabulary: ReadonlySet<string>): Generator<WordMatches[]> {
  // Unknown tokens are corrected first, so that a correctly spelled one adds no lookalikes.
  const corrected = query.map(({ token, matches }) => {
    if (matches.size > 0) return matches;
    const corrections = findCorrections(token, vocabulary);
    return corrections.size > 0 ? corrections : findCompoundHeadMatches(token, vocabulary);
  });
  const recognized = corrected.filter((matches) => matches.size > 0);
  if (recognized.length < query.length / 2) return;
  yield recognized;
  // A typo can also be another indexed word.
  yield query.map(({ token, matches }) => new Map([...findCorrections(token, vocabulary), ...matches]));
  // The first word is the likeliest to be a mere qualifier: "tight hamstrings".
  if (recognized.length > 1) yield recognized.slice(1);
}

/**
 * Creates a search for the items whose fields have every word of a query, in any order and any of the app's languages.
 * An empty query returns `items`. The index is built on the first other query.
 */
export function createTextSearch<Item>(items: readonly Item[], getFields: (item: Item) => SearchField[]) {
  let index: SearchIndex<Item> | undefined;

  return function search(text: string): SearchResult<Item> {
    const tokens = tokenize(text.slice(0, MAX_QUERY_LENGTH).replace(ORDINAL_SUFFIX, '$1'));
    if (tokens.length === 0) return { items, isApproximate: false };

    index ??= createIndex(items, getFields);
    const query = parseQuery(tokens, index.vocabulary);
    const literalItems = findItems(
      index,
      query.map(({ matches }) => matches),
    );
    if (literalItems.length > 0) return { items: literalItems, isApproximate: false };

    for (const relaxedQuery of relaxQuery(query, index.vocabulary)) {
      const nearItems = findItems(index, relaxedQuery);
      if (nearItems.length > 0) return { items: nearItems, isApproximate: true };
    }
    return { items: [], isApproximate: false };
  };
}
