import { secondsPerCount, type AuthoredExercise } from '../src/domain/catalogue/exercise';
import { LANGUAGES } from '../src/domain/language';
import { BREATH_SEC, SPOKEN_CHARACTERS_PER_SEC } from '../src/domain/player/script';
import type { ExerciseEntry, Translations } from './entry';
import { MUSIC_STYLES } from './music';

const MIN_PREPARATION_SEC = 6;
const MIN_CHANGE_SEC = { standing: 3, floor: 6 };
const MIN_ENDING_SEC = 1.5;

/** What the dancer, the voice and the piano all keep to. */
export interface Timeline extends Pick<AuthoredExercise, 'durationSec' | 'sides'> {
  countSec: number;
  preparationCounts: number;
  sideCounts: number;
  /** Zero when there is one side. */
  changeCounts: number;
  cues: { atSec: number; text: Translations }[];
}

/** How long the longest translation of these sentences takes to say, so that every language shares one clip. */
export function estimateSpeechSec(...sentences: Translations[]): number {
  const lengths = LANGUAGES.map((language) => sentences.reduce((sum, words) => sum + words[language].length, 0));
  return Math.max(...lengths) / SPOKEN_CHARACTERS_PER_SEC + BREATH_SEC * sentences.length;
}

export function computeTimeline({ title, setup, cues, position, music, movement }: ExerciseEntry): Timeline {
  const { metre } = MUSIC_STYLES[music.style];
  const countSec = secondsPerCount({ metre, tempoBpm: music.bpm });
  const musicalUnit = metre === '3/4' ? 2 : 4;
  const countsToCover = (seconds: number) => Math.ceil(seconds / countSec / musicalUnit) * musicalUnit;

  const preparationCounts = countsToCover(Math.max(MIN_PREPARATION_SEC, estimateSpeechSec(title, setup)));
  const sideCounts = movement.counts * movement.repeats;
  const changeSec = position === 'standing' ? MIN_CHANGE_SEC.standing : MIN_CHANGE_SEC.floor;
  const changeCounts = movement.twoSided ? countsToCover(changeSec) : 0;

  const lastStart = preparationCounts + (movement.twoSided ? sideCounts + changeCounts : 0);
  const sides = [...new Set([preparationCounts, lastStart])].map((count) => ({
    fromSec: toCentiseconds(count * countSec),
    toSec: toCentiseconds((count + sideCounts) * countSec),
  }));
  const cuesPerSide = Math.ceil(cues.length / sides.length);

  return {
    countSec,
    preparationCounts,
    sideCounts,
    changeCounts,
    sides,
    durationSec: Math.ceil((lastStart + sideCounts) * countSec + MIN_ENDING_SEC),
    cues: sides.flatMap((side, index) => spread(cues.slice(index * cuesPerSide, (index + 1) * cuesPerSide), side)),
  };
}

/** The first cue comes with the first count, and each is followed by the same length of quiet. */
function spread(cues: Translations[], { fromSec, toSec }: Timeline['sides'][number]): Timeline['cues'] {
  const spoken = (some: Translations[]) => some.reduce((sum, cue) => sum + estimateSpeechSec(cue), 0);
  const quietSec = (toSec - fromSec - spoken(cues)) / cues.length;
  return cues.map((text, index) => ({
    atSec: toCentiseconds(fromSec + spoken(cues.slice(0, index)) + quietSec * index),
    text,
  }));
}

function toCentiseconds(seconds: number): number {
  return Math.round(seconds * 100) / 100;
}
