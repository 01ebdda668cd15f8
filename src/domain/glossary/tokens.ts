import { fold, wordsOf } from '../search/words';

const CLAUSE_SEPARATOR = /[.,;:!?()\n—…]/;

/** English and Dutch words that differ from a term only by its accent, such as "balance" and "balancé". */
const HOMOGRAPHS = new Set(['balance', 'balances', 'passes', 'passen']);

const LATIN_ENDINGS = 's e es n en';
const RUSSIAN_NOUN_ENDINGS = 'а я у ю е и ы о й ь ью ом ем ой ей ов ев ам ям ах ях ами ями';
const RUSSIAN_ADJECTIVE_ENDINGS = 'ый ий ая ое ее ые ие ую ого его ому ему ым им ых их ыми ими';
const ENDINGS = new Set(tokenize(`${LATIN_ENDINGS} ${RUSSIAN_NOUN_ENDINGS} ${RUSSIAN_ADJECTIVE_ENDINGS}`));

export function tokenize(text: string): string[] {
  return wordsOf(fold(text));
}

/** Returns the folded tokens of each clause of `text`. A homograph becomes an empty token, which matches nothing. */
export function tokenizeClauses(text: string): string[][] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .split(CLAUSE_SEPARATOR)
    .map((clause) => wordsOf(clause).map((word) => (HOMOGRAPHS.has(word) ? '' : fold(word))));
}

/** Whether `token` is `stem`, alone or with one plural, gender or case ending. Both are folded. */
export function isInflectionOf(token: string, stem: string): boolean {
  return token === stem || (token.startsWith(stem) && ENDINGS.has(token.slice(stem.length)));
}
