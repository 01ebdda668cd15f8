import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { localize, type Language, type LocalizedText } from '../../../src/domain/language';

/** A moment for the players to start before the first word. */
const FIRST_WORD_SEC = 0.25;
const CHANGE_OF_SIDE: LocalizedText = {
  en: 'And now, the other side.',
  nl: 'En nu de andere kant.',
  ru: 'Теперь другая сторона.',
};

export interface Line {
  atSec: number;
  text: string;
  /** English where the line has no translation yet. */
  language: Language;
}

/** What the teacher says in one exercise, in order. */
export interface Script {
  language: Language;
  durationSec: number;
  lines: Line[];
}

/** Returns `exercise`, followed by a copy with the text and tracks of its easier variant if it has one. */
export function listSpokenVariants(exercise: AuthoredExercise): AuthoredExercise[] {
  return exercise.easierVariant ? [exercise, { ...exercise, ...exercise.easierVariant }] : [exercise];
}

export function createScript({ title, setup, cues, sides, durationSec }: AuthoredExercise, language: Language): Script {
  const timed = [
    ...[title, setup].map((text) => ({ atSec: 0, text })),
    ...sides.slice(0, -1).map(({ toSec }) => ({ atSec: toSec, text: CHANGE_OF_SIDE })),
    ...cues,
  ];
  const lines = timed
    .map(({ atSec, text }): Line => ({
      atSec: Math.max(atSec, FIRST_WORD_SEC),
      text: localize(text, language),
      language: text[language] ? language : 'en',
    }))
    .filter(({ text }) => text)
    .sort((a, b) => a.atSec - b.atSec);
  return { language, durationSec, lines };
}
