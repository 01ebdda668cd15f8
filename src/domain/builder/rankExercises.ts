import type { Exercise } from '../catalogue/exercise';
import { compareLevels, type Level } from '../catalogue/vocabulary';
import { getSection } from '../classes/sections';
import { groupBy } from '../groupBy';
import type { ClassTemplate } from './classTemplate';

const PENALTIES = { perLevelAway: 0.6, recent: 1.2, perSimilarExercise: 0.7 };

/** Leaves room in the shortest class for five required exercises and one that makes up the time. */
const MAX_REQUIRED_DURATION_RATIO = 0.18;

/** A capped group takes at most this multiple of its share. */
const MAX_SHARE_FACTOR = 1.5;

export interface RankingOptions {
  level: Level;
  targetSec: number;
  /** Exercises that the learner did recently, which rank lower. */
  recentIds: ReadonlySet<string>;
  /** Returns numbers from 0 to 1. */
  random: () => number;
}

/** Orders `exercises` so that every prefix of the result is a varied class in the proportions of `template`. */
export function rankExercises(
  exercises: readonly Exercise[],
  template: ClassTemplate,
  options: RankingOptions,
): Exercise[] {
  const exercisesByGroup = groupBy(exercises, template.getGroup);
  const entries = Object.entries(template.shares)
    .flatMap(([group, share]) => {
      const maxDueSec = template.cappedGroups.includes(group) ? options.targetSec * MAX_SHARE_FACTOR : Infinity;
      return scheduleGroup(sortByPenalty(exercisesByGroup.get(group) ?? [], template, options), share, maxDueSec);
    })
    .sort((a, b) => a.dueSec - b.dueSec);

  const required = selectRequiredExercises(entries.map(getExercise), template, options);
  return [...new Set([...required, ...entries.filter(({ isOverCap }) => !isOverCap).map(getExercise)])];
}

const getExercise = ({ exercise }: { exercise: Exercise }) => exercise;
const comparePenalties = (a: { penalty: number }, b: { penalty: number }) => a.penalty - b.penalty;

export function computeBasePenalty(exercise: Exercise, { level, recentIds, random }: RankingOptions): number {
  const levelDistance = Math.abs(compareLevels(exercise.level, level));
  return random() + levelDistance * PENALTIES.perLevelAway + (recentIds.has(exercise.id) ? PENALTIES.recent : 0);
}

function getSimilarityKey(exercise: Exercise): string {
  const section = getSection(exercise);
  return section === 'barre' || section === 'closing' ? exercise.phase : `${exercise.phase} ${exercise.bodyParts[0]}`;
}

/** Each exercise gets a further penalty for every similar one that ranks above it. */
function sortByPenalty(
  exercises: readonly Exercise[],
  { getPenalty }: ClassTemplate,
  options: RankingOptions,
): Exercise[] {
  return [...groupBy(exercises, getSimilarityKey).values()]
    .flatMap((similarExercises) =>
      similarExercises
        .map((exercise) => ({ exercise, penalty: computeBasePenalty(exercise, options) + getPenalty(exercise) }))
        .sort(comparePenalties)
        .map(({ exercise, penalty }, index) => ({ exercise, penalty: penalty + index * PENALTIES.perSimilarExercise })),
    )
    .sort(comparePenalties)
    .map(getExercise);
}

/** `dueSec` is the class duration at which `sharePercent` of it holds the earlier exercises and half of this one. */
function scheduleGroup(exercises: readonly Exercise[], sharePercent: number, maxDueSec: number) {
  const firstReverence = exercises.find(({ phase }) => phase === 'reverence');
  let groupSec = 0;
  return exercises.map((exercise) => {
    if (exercise.phase === 'reverence' && exercise !== firstReverence)
      return { exercise, dueSec: Number.MAX_VALUE, isOverCap: false };
    groupSec += exercise.durationSec;
    const dueSec = (100 * (groupSec - exercise.durationSec / 2)) / sharePercent;
    return { exercise, dueSec, isOverCap: dueSec > maxDueSec };
  });
}

function selectRequiredExercises(
  ranked: readonly Exercise[],
  { requirements }: ClassTemplate,
  { targetSec }: RankingOptions,
): Exercise[] {
  const maxDurationSec = targetSec * MAX_REQUIRED_DURATION_RATIO;
  const selected: Exercise[] = [];
  for (const { accepts, isMetBy = accepts } of requirements) {
    if (selected.some(isMetBy)) continue;
    const best =
      ranked.find((exercise) => exercise.durationSec <= maxDurationSec && accepts(exercise)) ?? ranked.find(accepts);
    if (best) selected.push(best);
  }
  return selected;
}
