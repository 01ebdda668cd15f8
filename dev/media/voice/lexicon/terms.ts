import { FRENCH_TERMS } from './french';

/** Without their accents these are everyday English or Dutch. */
const ORDINARY_WORDS = new Set(['assemble', 'balance', 'change', 'ferme', 'pose', 'retire']);
const STRESSABLE = /[aeiouyøɛɔɑ]/;

export interface Sound {
  symbol: string;
  stressed: boolean;
}

export const withoutAccents = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '');

/** The longest first, so that "pas de bourrée" is found before "bourrée". */
const TERMS = Object.entries(FRENCH_TERMS)
  .sort(([one], [other]) => other.length - one.length)
  .map(([term, phonetic]) => ({ term, phonetic, pattern: patternOf(term) }));

/** Replaces each French term by what `pronounce` makes of the sounds of its words. */
export function replaceFrenchTerms(text: string, pronounce: (word: Sound[], isPlural: boolean) => string): string {
  return TERMS.reduce(
    (spoken, { term, phonetic, pattern }) =>
      spoken.replace(pattern, (written) => {
        const words = phonetic.split(' ');
        const isPlural = written.endsWith('s') && !term.endsWith('s');
        return words.map((word, index) => pronounce(soundsOf(word), isPlural && index === words.length - 1)).join(' ');
      }),
    text,
  );
}

function patternOf(term: string): RegExp {
  const words = term.split(/[ -]/).map((word) => {
    const bare = withoutAccents(word);
    return `(?:${word}|${ORDINARY_WORDS.has(bare) ? word : bare})s?`;
  });
  return new RegExp(`(?<![a-zà-ÿ])${words.join('[ -]')}(?![a-zà-ÿ])`, 'gi');
}

/** French stresses the last full vowel. Neither voice has nasal vowels, so they become a vowel and an m or n. */
function soundsOf(word: string): Sound[] {
  const symbols = [...word.replace(/\p{M}(?=[bp])/gu, 'm').replace(/\p{M}/gu, 'n')];
  const stress = symbols.findLastIndex((symbol) => STRESSABLE.test(symbol));
  return symbols.map((symbol, index) => ({ symbol, stressed: index === stress }));
}
