import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import { listDayIndexes } from '../catalogue/programme';
import { LEVELS } from '../catalogue/vocabulary';
import { groupBy } from '../groupBy';
import { computeBasePenalty, type RankingOptions } from './rankExercises';

const PREPARATION_COUNT = 2;

interface SplitsFinish {
  preparation: Exercise[];
  split: Exercise;
}

function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Returns one révérence from `pool`, or nothing if it has none. */
export function selectReverence(pool: readonly Exercise[], options: RankingOptions): Exercise[] {
  const reverences = pool.filter(({ phase }) => phase === 'reverence');
  const reverence = findMinBy(reverences, (exercise) => computeBasePenalty(exercise, options));
  return reverence ? [reverence] : [];
}

/** For each day of the front-splits goals, its last deep stretch and the gentle stretches before that. */
function listSplitsFinishes(catalogue: Catalogue): SplitsFinish[] {
  return catalogue.goals
    .filter(({ split }) => split === 'front')
    .flatMap((goal) => listDayIndexes(goal).map((dayIndex) => catalogue.getDayExercises(goal.id, dayIndex)))
    .flatMap((exercises) => {
      const split = exercises.filter(({ phase }) => phase === 'deepStretch').at(-1);
      if (!split) return [];
      return {
        split,
        preparation: exercises.slice(0, exercises.indexOf(split)).filter(({ phase }) => phase === 'stretch'),
      };
    });
}

/** No field marks an exercise as a split. At each level, it is the deep stretch that ends the most days. */
function filterToSplits(finishes: readonly SplitsFinish[]): SplitsFinish[] {
  return LEVELS.flatMap((level) => {
    const finishesBySplit = groupBy(
      finishes.filter(({ split }) => split.level === level),
      ({ split }) => split,
    );
    return findMinBy([...finishesBySplit.values()], (group) => -group.length) ?? [];
  });
}

/**
 * Returns the stretches and the split that end one day of a front-splits goal, for the hardest split in `pool`.
 * Returns nothing if `pool` has no split, or too few of the stretches that prepare for it.
 */
export function selectSplitsFinish(
  pool: readonly Exercise[],
  catalogue: Catalogue,
  { random }: RankingOptions,
): Exercise[] {
  const allowed = new Set(pool);
  const finishes = filterToSplits(listSplitsFinishes(catalogue))
    .map(({ split, preparation }) => ({
      split,
      preparation: preparation.filter((exercise) => allowed.has(exercise)).slice(-PREPARATION_COUNT),
    }))
    .filter(({ split, preparation }) => allowed.has(split) && new Set(preparation).size === PREPARATION_COUNT);
  const finish = findMinBy(finishes, ({ split }) => random() - LEVELS.indexOf(split.level));
  return finish ? [...finish.preparation, finish.split] : [];
}
