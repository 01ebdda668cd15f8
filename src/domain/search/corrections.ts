import Fuse from 'fuse.js';
import type { WordMatches } from './wordMatches';

const COST_PER_ERROR = 0.5;
const MIN_TOKEN_LENGTH = 4;
/** The word length from which one and two errors are accepted. */
const MIN_LENGTH_BY_ERROR_COUNT = [5, 9];

/** The Latin spelling of each letter from "а" to "я". */
const ROMANIZED_LETTERS = 'a,b,v,g,d,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,h,ts,ch,sh,sch,,y,,e,yu,ya'.split(',');

function romanize(word: string): string {
  return word.replace(/[а-я]/g, (letter) => ROMANIZED_LETTERS[letter.charCodeAt(0) - 'а'.charCodeAt(0)] ?? letter);
}

function listTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) => token.slice(0, index) + token.charAt(index + 1) + token.charAt(index) + token.slice(index + 2),
  );
}

function getMaxErrorCount(token: string, word: string): number {
  const length = Math.max(token.length, word.length);
  return MIN_LENGTH_BY_ERROR_COUNT.filter((minLength) => length >= minLength).length;
}

/** Returns the words that differ from `token` by a few inserted, deleted or replaced letters. */
function findMisspellings(token: string, vocabulary: readonly string[]): WordMatches {
  // Fuse is slow without a JIT, so it gets only the words that share the first letter or the last two.
  const [start, end] = [token.slice(0, 1), token.slice(-2)];
  const candidates = vocabulary.filter(
    (word) =>
      (word.startsWith(start) || word.endsWith(end)) &&
      Math.abs(word.length - token.length) <= getMaxErrorCount(token, word),
  );
  // Fuse matches substrings. The spaces make it count the letters that are left over at either end.
  const pattern = ` ${token} `;
  const fuse = new Fuse(
    candidates.map((word) => ` ${word} `),
    { threshold: MIN_LENGTH_BY_ERROR_COUNT.length / pattern.length, includeScore: true, ignoreLocation: true },
  );

  const matches: WordMatches = new Map();
  for (const { item, score = 0 } of fuse.search(pattern)) {
    const word = item.trim();
    const errorCount = Math.round(score * pattern.length);
    if (errorCount <= getMaxErrorCount(token, word)) matches.set(word, errorCount * COST_PER_ERROR);
  }
  return matches;
}

/** Returns the words of which `token` is a misspelling, has two letters swapped, or is a romanization ("batman"). */
export function findCorrections(token: string, vocabulary: ReadonlySet<string>): WordMatches {
  if (token.length < MIN_TOKEN_LENGTH) return new Map();
  const words = [...vocabulary];
  const matches = findMisspellings(token, words);
  // Fuse would count a transposition as two errors.
  const transpositions = new Set(listTranspositions(token));
  for (const word of words) {
    if (transpositions.has(word.slice(0, token.length)) || romanize(word) === token) matches.set(word, COST_PER_ERROR);
  }
  return matches;
}
