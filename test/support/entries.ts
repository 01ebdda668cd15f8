import type { ExerciseEntry } from '../../content/entry';
import type { Movement } from '../../content/movement/movement';
import { at, demiPlie, stand } from '../../content/poses';

export const wordsFor = (text: string) => ({ en: text, nl: `Zeg ${text}`, ru: `Скажи ${text}` });

/** A sound beginner's plié, with any part of its movement or entry replaced. */
export function anEntry(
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
    title: wordsFor(id),
    setup: wordsFor('Stand'),
    cues: ['bend', 'stretch', 'good'].map((cue) => wordsFor(`${id} ${cue}`)),
    easier: wordsFor('Less'),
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
