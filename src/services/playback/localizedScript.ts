import type { Exercise } from '../../domain/catalogue/exercise';
import { localize, type Language } from '../../domain/language';
import { buildScript, type ScriptLine } from '../../domain/player/script';
import { translatorFor } from '../../i18n/translator';

export function buildLocalizedScript(exercise: Exercise, language: Language): ScriptLine[] {
  const changeSide = translatorFor(language)('player.changeSideCue');
  return buildScript(exercise, { title: localize(exercise.title, language), changeSide });
}
