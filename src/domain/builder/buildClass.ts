import { canPlayExercise } from '../access';
import type { AdaptationContext } from '../adaptation/context';
import { isExerciseAvailable, isExerciseSuitable } from '../adaptation/suitability';
import { sumDurationSec, type Exercise } from '../catalogue/exercise';
import { compareLevels } from '../catalogue/vocabulary';
import { isInterchangeable } from '../classes/sections';
import { createBalletTemplate } from './balletTemplate';
import { computeClassLevel, type BuiltClass } from './builtClass';
import { hasSplitsFinish, type ClassChoice } from './choice';
import type { ClassTemplate } from './classTemplate';
import { selectReverence, selectSplitsFinish } from './endings';
import { fillDuration, MIN_WARM_UP_SEC, type FillResult } from './fillDuration';
import { rankExercises, type RankingOptions } from './rankExercises';
import { canOpenClass, sortInTeachingOrder } from './teachingOrder';
import { createWorkoutTemplate } from './workoutTemplate';

const SECONDS_PER_MINUTE = 60;

export interface BuildOptions extends AdaptationContext, Pick<RankingOptions, 'recentIds'> {
  restSec: number;
  /** The same seed gives the same class. */
  seed: number;
}

interface Templates {
  requested: ClassTemplate;
  /** Supplies other work when too few exercises match `requested`. */
  fallback: ClassTemplate;
}

/** Builds a class from the drills and combinations that suit the learner and that they can play now. */
export function buildClass(choice: ClassChoice, options: BuildOptions): BuiltClass {
  const { catalogue, restSec, recentIds } = options;
  const { level } = choice;
  const ranking = {
    level,
    recentIds,
    targetSec: choice.minutes * SECONDS_PER_MINUTE,
    random: createRandom(options.seed),
  };
  const templates = createTemplates(choice);
  const pool = catalogue.exercises.filter(
    (exercise) =>
      isInterchangeable(exercise) &&
      canPlayExercise(exercise, options.premium) &&
      isExerciseAvailable(exercise, options) &&
      isExerciseSuitable(exercise, options),
  );

  // The ending is selected first, and the body fills the time that it leaves.
  const poolWithinLevel = pool.filter((exercise) => compareLevels(exercise.level, level) <= 0);
  const splitsFinish = hasSplitsFinish(choice) ? selectSplitsFinish(poolWithinLevel, catalogue, ranking) : [];
  const reverence = choice.type === 'workout' ? [] : selectReverence(poolWithinLevel, ranking);

  function fillBody(ending: Exercise[]) {
    const hasSplit = ending.some(isDeepStretch);
    const bodyPool = pool.filter((exercise) => !ending.includes(exercise) && !(hasSplit && isDeepStretch(exercise)));
    const targetSec = Math.max(0, ranking.targetSec - sumDurationSec(ending) - ending.length * restSec);
    return { ...fillFromPool(bodyPool, templates, { ...ranking, targetSec, restSec }), ending };
  }

  const withEnding = fillBody([...splitsFinish, ...reverence]);
  const canUseEnding = withEnding.ending.length === 0 || sumDurationSec(withEnding.exercises) >= MIN_WARM_UP_SEC;
  const { exercises: body, ending, isFilled } = canUseEnding ? withEnding : fillBody([]);

  const [opening, ...others] = body;
  const mainWork = opening && canOpenClass(opening) ? others : body;
  return {
    exercises: sortInTeachingOrder([...body, ...ending], options),
    isFilled,
    level: computeClassLevel(body, level),
    hasHarderWork: body.some((exercise) => compareLevels(exercise.level, level) > 0),
    hasOtherWork: !mainWork.every(templates.requested.matches),
    isSplitMissing: hasSplitsFinish(choice) && !ending.some(isDeepStretch),
  };
}

const isDeepStretch = ({ phase }: Exercise) => phase === 'deepStretch';

function createTemplates(choice: ClassChoice): Templates {
  return choice.type === 'workout'
    ? { requested: createWorkoutTemplate(choice.focus), fallback: createWorkoutTemplate('fullBody') }
    : { requested: createBalletTemplate(choice.type, choice), fallback: createBalletTemplate('fullBallet', choice) };
}

/** Relaxes the level by one, and then the kind of work, until the time is filled. */
function fillFromPool(
  pool: readonly Exercise[],
  { requested, fallback }: Templates,
  options: RankingOptions & { restSec: number },
): FillResult {
  const withinLevel = pool.filter((exercise) => compareLevels(exercise.level, options.level) <= 0);
  const oneLevelUp = pool.filter((exercise) => compareLevels(exercise.level, options.level) === 1);
  const isRequested = (exercise: Exercise) => requested.matches(exercise) || canOpenClass(exercise);
  const isFallback = (exercise: Exercise) => !isRequested(exercise) && fallback.matches(exercise);
  const stages = [
    { exercises: withinLevel, accepts: isRequested, template: requested },
    { exercises: oneLevelUp, accepts: isRequested, template: requested },
    { exercises: withinLevel, accepts: isFallback, template: fallback },
    { exercises: oneLevelUp, accepts: isFallback, template: fallback },
  ];

  const ranked: Exercise[] = [];
  let result: FillResult = { exercises: [], isFilled: false };
  for (const { exercises, accepts, template } of stages) {
    ranked.push(...rankExercises(exercises.filter(accepts), template, options));
    result = fillDuration(ranked, { ...options, isOpeningOnly: (exercise) => !template.matches(exercise) });
    if (result.isFilled) break;
  }
  return result;
}

/** Takes the fractional part of a scaled sine, which is enough for shuffling and differs for neighbouring seeds. */
function createRandom(seed: number): () => number {
  const hash = (value: number) => Math.abs(Math.sin(value) * 1e6) % 1;
  let state = hash(seed) * 1e3;
  return () => hash(++state);
}
