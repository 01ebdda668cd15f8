import { russianPhonemes } from './russianSounds';
import { BALLET_WORDS, STUDIO_WORDS } from './russianStress';

const CASE_ENDING = /(ами|ах|ам|ом|ов|[ауеы])$/;

const BALLET = bySpelling(BALLET_WORDS);
const STUDIO = bySpelling(STUDIO_WORDS);

export function forRussianVoice(text: string): string {
  return text.replace(/[а-яё]+/gi, (word) => {
    const marked = withStress(spellingOf(word));
    return marked ? `[[${russianPhonemes(marked)}]]` : word;
  });
}

function withStress(word: string): string | undefined {
  const stem = BALLET.get(word.replace(CASE_ENDING, ''));
  return STUDIO.get(word) ?? BALLET.get(word) ?? (stem && stem + word.slice(stem.length));
}

function bySpelling(words: string): Map<string, string> {
  return new Map(words.match(/\S+/g)?.map((marked) => [spellingOf(marked), marked]));
}

function spellingOf(word: string): string {
  return word.toLowerCase().replaceAll('э', 'е');
}
