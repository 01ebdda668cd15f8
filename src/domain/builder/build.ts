import { canPlayExercise } from '../access';
import type { AdaptationContext } from '../adaptation/context';
import { isExerciseAvailable, isExerciseSuitable } from '../adaptation/suitability';
import type { Exercise } from '../catalogue/exercise';
import { LEVELS } from '../catalogue/vocabulary';
import { isInterchangeable } from '../classes/sections';
import type { ClassChoice } from './choice';
import { fillTime } from './fill';
import { works } from './focus';
import { canOpen, inTeachingOrder } from './teachingOrder';
import { wishListOf } from './wishList';

const SECONDS_PER_MINUTE = 60;

interface BuildOptions extends AdaptationContext {
  restSec: number;
  /** What the learner has done lately, which others are preferred to. */
  recentIds: ReadonlySet<string>;
  /** The same seed gives the same class. */
  seed: number;
}

export interface Mix {
  exercises: Exercise[];
  /** False when there are too few exercises for the time, and this is the longest class that they make. */
  filled: boolean;
  /** It holds steps from one level up. */
  relaxedLevel: boolean;
  /** It holds work for other parts of the body. */
  relaxedFocus: boolean;
}

interface BuiltClass {
  playable: Mix;
  /** The class that a subscription would give, when the free exercises cannot fill the time and all of them can. */
  withPremium?: Mix;
}

export function buildClass(exercises: readonly Exercise[], choice: ClassChoice, options: BuildOptions): BuiltClass {
  const usable = exercises.filter(
    (exercise) =>
      exercise.phase !== 'inBed' &&
      isInterchangeable(exercise) &&
      isExerciseSuitable(exercise, options) &&
      isExerciseAvailable(exercise, options),
  );
  const open = usable.filter((exercise) => canPlayExercise(exercise, options.premium));
  const playable = mixOf(open, choice, options);
  if (playable.filled || open.length === usable.length) return { playable };
  const withPremium = mixOf(usable, choice, options);
  return withPremium.filled ? { playable, withPremium } : { playable };
}

function mixOf(exercises: readonly Exercise[], { focus, minutes, level }: ClassChoice, options: BuildOptions): Mix {
  const chosenLevel = LEVELS.indexOf(level);
  const isHarder = (exercise: Exercise) => exercise.level === LEVELS[chosenLevel + 1];
  const inFocus = (exercise: Exercise) => works(exercise, focus);
  // Any class may open with a general warm-up.
  const belongs = (exercise: Exercise) => inFocus(exercise) || canOpen(exercise);
  const strays = (exercise: Exercise) => !belongs(exercise);

  const withinLevel = exercises.filter((exercise) => LEVELS.indexOf(exercise.level) <= chosenLevel);
  const harder = exercises.filter(isHarder);
  const widenings = [
    { from: withinLevel, admits: belongs, focus },
    { from: harder, admits: belongs, focus },
    { from: withinLevel, admits: strays, focus: 'fullBody' },
    { from: harder, admits: strays, focus: 'fullBody' },
  ] as const;

  const targetSec = minutes * SECONDS_PER_MINUTE;
  const taste = { level, targetSec, recentIds: options.recentIds, chance: seededChance(options.seed) };
  let wishList: Exercise[] = [];
  let best = { exercises: wishList, filled: false };
  for (const widening of widenings) {
    const admitted = widening.from.filter(widening.admits);
    wishList = wishList.concat(wishListOf(admitted, { ...taste, focus: widening.focus }));
    best = fillTime(wishList, {
      targetSec,
      restSec: options.restSec,
      isSpareOpening: (exercise) => !works(exercise, widening.focus),
    });
    if (best.filled) break;
  }

  const [first, ...rest] = best.exercises;
  return {
    exercises: inTeachingOrder(best.exercises),
    filled: best.filled,
    relaxedLevel: best.exercises.some(isHarder),
    relaxedFocus: first !== undefined && (strays(first) || !rest.every(inFocus)),
  };
}

/** The fractional part of a fast sine wave: plenty for shuffling, and neighbouring seeds share nothing. */
function seededChance(seed: number): () => number {
  const scatter = (value: number) => Math.abs(Math.sin(value) * 1e6) % 1;
  let position = scatter(seed) * 1e3;
  return () => scatter(++position);
}
