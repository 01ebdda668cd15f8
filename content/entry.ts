import type { AuthoredExercise } from '../src/domain/catalogue/exercise';
import type { Caution, ExerciseKind, Position } from '../src/domain/catalogue/vocabulary';
import type { Language } from '../src/domain/language';
import type { Lesson } from './lesson';
import type { Movement } from './movement/movement';
import type { Simplification } from './movement/simplification';
import type { Music } from './music';
import type { TermId } from './terms';

export type Translations = Record<Language, string>;

export interface Cue extends Translations {
  /** In a combination or dance: the count that the called phrase starts from. The cue ends on it, on each side. */
  count?: number;
  /** With `count`: replaces the text on the second side, when it names right or left. */
  secondSide?: Translations;
}

/** One exercise. Its duration, cue times and media ids are derived from this. */
export interface ExerciseEntry extends Pick<
  AuthoredExercise,
  'id' | 'level' | 'phase' | 'position' | 'bodyParts' | 'cautions'
> {
  /** Omitted for a drill. */
  kind?: Exclude<ExerciseKind, 'drill'>;
  isFree?: true;
  title: Translations;
  aliases?: string[];
  /** The glossary terms that the exercise uses. */
  termIds?: TermId[];
  /** Spoken after the title, while the dancer waits in the starting position. */
  setup: Translations;
  /** Spoken in order. Cues without a `count` are spread evenly over the sides, or over a lesson's two tries. */
  cues: Cue[];
  /** One sentence. Where there is an `easierVariant`, it describes that variant. */
  easier: Translations;
  music: Music;
  movement: Movement;
  /** Required when `kind` is `lesson`. */
  lesson?: Lesson;
  easierVariant?: EasierVariant;
  /** Set only by `resolveEasierVariant`: the entry whose easier variant this is. */
  standard?: ExerciseEntry;
}

/** The same exercise with less load. `'same'` reuses the exercise's set-up, or its cue at that index. */
export interface EasierVariant {
  cautions: Caution[];
  /** Defaults to the exercise's. */
  position?: Position;
  movement: Simplification;
  setup: Translations | 'same';
  cues: (Cue | 'same')[];
  /** The fields of each lesson part that differ. */
  lesson?: { [Part in keyof Lesson]?: Partial<Lesson[Part]> };
}
