import type { AuthoredExercise } from '../src/domain/catalogue/exercise';
import type { Language } from '../src/domain/language';
import type { Movement } from './movement/movement';
import type { Music } from './music';

export type Translations = Record<Language, string>;

/** All of one exercise. Its length, cue times and media ids follow from this. */
export interface ExerciseEntry extends Pick<
  AuthoredExercise,
  'id' | 'level' | 'phase' | 'position' | 'bodyParts' | 'cautions'
> {
  isFree?: true;
  title: Translations;
  aliases?: string[];
  /** The glossary terms that the exercise uses. */
  termIds?: string[];
  /** Spoken after the title, while the dancer waits in the starting position. */
  setup: Translations;
  /** Spoken in order, spread over the movement and shared out between the sides. */
  cues: Translations[];
  easier: Translations;
  music: Music;
  movement: Movement;
}
