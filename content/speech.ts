import { LANGUAGES } from '../src/domain/language';
import { BREATH_SEC, SPOKEN_CHARACTERS_PER_SEC } from '../src/domain/player/script';
import type { Translations } from './entry';

/** The time that the longest translation of `sentences` takes to say, so that all languages share one clip. */
export function estimateSpeechSec(...sentences: Translations[]): number {
  const lengths = LANGUAGES.map((language) => sentences.reduce((sum, text) => sum + text[language].length, 0));
  return Math.max(...lengths) / SPOKEN_CHARACTERS_PER_SEC + BREATH_SEC * sentences.length;
}
