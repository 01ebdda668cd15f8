import { sumDurationSec, type Exercise } from '../catalogue/exercise';
import { compareLevels, LEVELS, type Level } from '../catalogue/vocabulary';
import { getSection, type Section } from '../classes/sections';
import type { ClassChoice } from './choice';
import type { FillResult } from './fillDuration';

/** Warm-ups, stretches and closings are gentle at every level, so only these sections set a class's level. */
const GRADED_SECTIONS: readonly Section[] = ['barre', 'centre', 'floor'];
/** A class has a level if at least this share of its graded time is at that level or above. */
const MIN_LEVEL_SHARE = 1 / 3;

export interface BuiltClass extends FillResult {
  /** Below the chosen level if too few exercises are at that level. */
  level: Level;
  /** It has exercises from one level above the chosen one. */
  hasHarderWork: boolean;
  /** It has exercises outside the chosen focus or class type. */
  hasOtherWork: boolean;
  /** A splits finish was chosen, but could not be built. */
  isSplitMissing: boolean;
}

/** The level of `exercises`, up to `maxLevel`. */
export function computeClassLevel(exercises: readonly Exercise[], maxLevel: Level): Level {
  const graded = exercises.filter((exercise) => GRADED_SECTIONS.includes(getSection(exercise)));
  const minSec = sumDurationSec(graded) * MIN_LEVEL_SHARE;
  const reachesLevel = (minLevel: Level) =>
    sumDurationSec(graded.filter(({ level }) => compareLevels(level, minLevel) >= 0)) >= minSec;
  return LEVELS.findLast((level) => compareLevels(level, maxLevel) <= 0 && reachesLevel(level)) ?? maxLevel;
}

export function matchesChoice(built: BuiltClass, { level }: ClassChoice): boolean {
  return (
    built.isFilled && built.level === level && !built.hasHarderWork && !built.hasOtherWork && !built.isSplitMissing
  );
}

/** Whether `candidate` has the duration, the level or the split that `built` lacks. */
export function improvesOn(candidate: BuiltClass, built: BuiltClass): boolean {
  return (
    candidate.isFilled &&
    (!built.isFilled ||
      compareLevels(candidate.level, built.level) > 0 ||
      (built.isSplitMissing && !candidate.isSplitMissing))
  );
}
