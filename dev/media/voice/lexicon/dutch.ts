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

export function forDutchVoice(text: string): string {
  return replaceFrenchTerms(text, (word, isPlural) => {
    const phonemes = word.map(({ symbol, stressed }) => (stressed ? "'" : '') + (PHONEMES[symbol] ?? symbol));
    return `[[${phonemes.join('')}${isPlural ? 's' : ''}]]`;
  });
}
