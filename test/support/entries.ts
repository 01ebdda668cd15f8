import type { EasierVariant, ExerciseEntry } from '../../content/entry';
import type { Lesson } from '../../content/lesson';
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
      alternateView: 'side',
      poster: 2,
      keys: [at(0, stand.first), at(2, { ...stand.first, ...demiPlie })],
      ...movement,
    },
    ...rest,
  };
}

/** Returns an easier variant with no cautions, made by `movement`. */
export function createVariant(movement: EasierVariant['movement'], rest: Partial<EasierVariant> = {}): EasierVariant {
  return { cautions: [], movement, setup: 'same', cues: [createTranslations('Gently'), 'same', 'same'], ...rest };
}

/** Returns a valid lesson on the plié of `createEntry`, with the given `mistake` and entry fields overridden. */
export function createLessonEntry(
  mistake: Partial<Lesson['mistake']> = {},
  rest: Partial<ExerciseEntry> = {},
): ExerciseEntry {
  const createLine = (name: string) => createTranslations(`${name} is a line of about four seconds.`);
  const lesson: Lesson = {
    watch: { say: createLine('Watch') },
    breakdown: { guides: ['plumbLine'], holds: [2, 4].map((count) => ({ count, say: createLine(`Hold ${count}`) })) },
    mistake: {
      count: 2,
      pose: { ...stand.first, ...demiPlie, pelvis: { forward: 25 } },
      view: 'side',
      say: createLine('Mistake'),
      correction: createLine('Correction'),
      ...mistake,
    },
    practice: { say: createLine('Try') },
  };
  return createEntry({ repeats: 2, alternateView: undefined }, { kind: 'lesson', lesson, ...rest });
}
