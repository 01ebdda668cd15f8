import { createStemMatcher } from './stems';
import { isStopWord } from './tokens';

/** The indexed words that a query token matches, each with a cost from 0 for an exact match to 1. */
export type WordMatches = Map<string, number>;

const COST = { exact: 0, prefix: 0.2, stem: 0.3, substring: 0.5 };

/** Shorter tokens occur inside too many words. */
const MIN_PARTIAL_MATCH_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 2;
/** Almost any string can be split into two-letter words, so a compound must have a longer part. */
const MIN_LONGEST_PART_LENGTH = 3;

/** A word also matches the others in its group. */
const SYNONYM_GROUPS = [
  ['1', 'first', 'eerste', 'первая'],
  ['2', 'second', 'tweede', 'вторая'],
  ['3', 'third', 'derde', 'третья'],
  ['4', 'fourth', 'vierde', 'четвертая'],
  ['5', 'fifth', 'vijfde', 'пятая'],
  ['split', 'spagaat', 'шпагат'],
  ['calf', 'calves', 'kuit', 'икры'],
];

/** Returns a function that gives the cost of matching a word with `token`, or `undefined` if they do not match. */
function createWordMatcher(token: string) {
  const hasSameStem = createStemMatcher(token);
  return function getCost(word: string): number | undefined {
    if (word.startsWith(token)) return word === token ? COST.exact : COST.prefix;
    if (token.length < MIN_PARTIAL_MATCH_LENGTH) return undefined;
    if (hasSameStem(word)) return COST.stem;
    // Dutch joins its words: "spagaat" is part of "middenspagaat".
    return word.includes(token) ? COST.substring : undefined;
  };
}

/** Returns the words that `token` or a synonym of it matches without a spelling correction. */
export function findLiteralMatches(token: string, vocabulary: ReadonlySet<string>): WordMatches {
  const hasSameStem = createStemMatcher(token);
  const synonyms = SYNONYM_GROUPS.find((group) => group.some(hasSameStem)) ?? [];
  const matches: WordMatches = new Map();
  for (const getCost of [...new Set([token, ...synonyms])].map(createWordMatcher)) {
    for (const word of vocabulary) {
      const cost = getCost(word);
      if (cost !== undefined) matches.set(word, Math.min(cost, matches.get(word) ?? cost));
    }
  }
  return matches;
}

/** Splits joined words, such as "portdebras", into the fewest indexed words and stop words. Returns `[token]` if it cannot. */
export function splitCompound(token: string, vocabulary: ReadonlySet<string>): string[] {
  // `splits[end]` is the shortest split of the first `end` letters.
  const splits: (string[] | undefined)[] = [[]];
  for (let start = 0; start < token.length; start++) {
    const previousParts = splits[start];
    if (!previousParts) continue;
    for (let end = start + MIN_COMPOUND_PART_LENGTH; end <= token.length; end++) {
      const part = token.slice(start, end);
      const isShorter = previousParts.length + 1 < (splits[end]?.length ?? Infinity);
      if (isShorter && (vocabulary.has(part) || isStopWord(part))) splits[end] = [...previousParts, part];
    }
  }
  const parts = splits[token.length] ?? [];
  return parts.some((part) => part.length >= MIN_LONGEST_PART_LENGTH && !isStopWord(part)) ? parts : [token];
}

/** Matches the longest indexed word with which `token` starts, for a compound whose other part is unknown: "rugpijn". */
export function findCompoundHeadMatches(token: string, vocabulary: ReadonlySet<string>): WordMatches {
  for (let length = token.length - MIN_PARTIAL_MATCH_LENGTH; length >= MIN_LONGEST_PART_LENGTH; length--) {
    const head = token.slice(0, length);
    if (vocabulary.has(head) && !isStopWord(head)) return findLiteralMatches(head, vocabulary);
  }
  return new Map();
}
