import type { AuthoredExercise } from '../catalogue/exercise';
import { LANGUAGES, type Language } from '../language';
import type { Item } from './draft';

/** Returns the languages that lack a text present in another language. */
export function findMissingTranslations(item: Item): Language[] {
  const bodyTexts =
    'cues' in item ? [item.setup, item.easier, ...item.cues.map(({ text }) => text)] : [item.description];
  const nonEmptyTexts = [item.title, ...bodyTexts.filter((text) => LANGUAGES.some((language) => text[language]))];
  return LANGUAGES.filter((language) => nonEmptyTexts.some((text) => !text[language]));
}

export function findMissingVoices({ voiceTrackIds }: AuthoredExercise): Language[] {
  return LANGUAGES.filter((language) => !voiceTrackIds[language]);
}
