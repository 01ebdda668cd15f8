import { replaceFrenchTerms, withoutAccents, type Sound } from './terms';

/** French sounds as an English-speaking teacher makes them, in Flite's alphabet. The rest keep their letter. */
const VOWELS: Record<string, string> = {
  a: 'aa',
  ɑ: 'aa',
  e: 'ey',
  ɛ: 'eh',
  ə: 'ax',
  i: 'iy',
  o: 'ow',
  ɔ: 'ao',
  u: 'uw',
  y: 'uw',
  ø: 'er',
};
const CONSONANTS: Record<string, string> = { ʃ: 'sh', ʒ: 'zh', j: 'y' };

/** Words that Flite misreads, or reads in a sense that a class never uses. */
const STUDIO_WORDS: Record<string, string> = {
  adagio: 'ax0 d aa1 zh iy0 ow0',
  barre: 'b aa1 r',
  bow: 'b aw1',
  demi: 'd eh1 m iy0',
};

/** The text in plain letters, and the dictionary that Flite needs to read it. */
export function forEnglishVoice(text: string): { text: string; dictionary: string } {
  const entries = Object.entries(STUDIO_WORDS);
  let frenchWords = 0;
  const spoken = replaceFrenchTerms(text, (word, isPlural) => {
    // Flite takes phones only through its dictionary, and spells out any headword that looks unpronounceable.
    const headword = `balle${'ta'.repeat(++frenchWords)}`;
    entries.push([headword, [...word.map(phoneOf), ...(isPlural ? ['z'] : [])].join(' ')]);
    return headword;
  });
  return {
    text: withoutAccents(spoken),
    dictionary: entries.map(([headword, phones]) => `${headword} : ${phones}\n`).join(''),
  };
}

function phoneOf({ symbol, stressed }: Sound): string {
  const vowel = VOWELS[symbol];
  return vowel ? vowel + (stressed ? '1' : '0') : (CONSONANTS[symbol] ?? symbol);
}
