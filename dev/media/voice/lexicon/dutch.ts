import { replaceFrenchTerms } from './terms';

/** French sounds as a Dutch teacher makes them, in eSpeak's alphabet. The rest keep their letter. */
const PHONEMES: Record<string, string> = {
  a: 'a:',
  ɑ: 'A',
  e: 'e:',
  ɛ: 'E',
  ə: '@',
  o: 'o:',
  ɔ: 'O',
  ø: 'Y:',
  ʃ: 'S',
  ʒ: 'Z',
};

/** Loanwords that eSpeak mispronounces in Dutch only, in eSpeak's alphabet. */
const LOANWORDS = new Map([
  ['adagio', "a:d'a:dZo:"],
  ['aplomb', "a:pl'Om"],
  ['attitude', "Atit'yd@"],
  ['attitudes', "Atit'yd@s"],
  ['demi', "d@m'i"],
  ['odette', "o:d'Et"],
]);

export function respellDutch(text: string): string {
  const respelled = replaceFrenchTerms(text, (word, isPlural) => {
    const phonemes = word.map(({ symbol, stressed }) => (stressed ? "'" : '') + (PHONEMES[symbol] ?? symbol));
    return `[[${phonemes.join('')}${isPlural ? 's' : ''}]]`;
  });
  return respelled.replace(/\[\[.*?\]\]|\p{L}+/gu, (word) => {
    const phonemes = LOANWORDS.get(word.toLowerCase());
    return phonemes ? `[[${phonemes}]]` : word;
  });
}
