import type { ExerciseEntry } from '../../content/entry';
import type { Movement } from '../../content/movement/movement';
import { at, demiPlie, stand } from '../../content/poses';

export const createTranslations = (text: string) => ({ en: text, nl: `Zeg ${text}`, ru: `Скажи ${text}` });

/** Returns a valid beginner plié, with the given `movement` and entry fields overridden. */
export function createEntry(
  movement: Partial<Movement> = {},
  { id = 'plie', ...rest }: Partial<ExerciseEntry> = {},
): ExerciseEntry {
  return {
    id,
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs'],
    cautions: [],
    title: createTranslations(id),
    setup: createTranslations('Stand'),
    cues: ['bend', 'stretch', 'good'].map((cue) => createTranslations(`${id} ${cue}`)),
    easier: createTranslations('Less'),
    music: { style: 'march', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 8,
      view: 'front',
      poster: 2,
      keys: [at(0, stand.first), at(2, { ...stand.first, ...demiPlie })],
      ...movement,
    },
    ...rest,
  };
}
