import type { Exercise } from '../catalogue/exercise';
import { LEVELS, type Focus, type Level, type Phase } from '../catalogue/vocabulary';
import { needsWarmMuscles, getSection, type Section } from '../classes/sections';
import { groupBy } from '../groupBy';
import { mainlyWorks, works } from './focus';
import { canOpen } from './teachingOrder';

/** How a teacher divides the time, in percent. */
const SHARES: Record<Focus, Record<Exclude<Section, 'inBed'>, number>> = {
  fullBody: { warmUp: 9, barre: 28, centre: 16, floor: 25, stretch: 17, closing: 5 },
  legsAndHips: { warmUp: 9, barre: 33, centre: 7, floor: 24, stretch: 23, closing: 4 },
  backAndPosture: { warmUp: 10, barre: 3, centre: 16, floor: 48, stretch: 19, closing: 4 },
  arms: { warmUp: 10, barre: 3, centre: 62, floor: 13, stretch: 8, closing: 4 },
  core: { warmUp: 8, barre: 3, centre: 12, floor: 65, stretch: 8, closing: 4 },
  feet: { warmUp: 10, barre: 42, centre: 15, floor: 20, stretch: 9, closing: 4 },
};

/** What sets an exercise back within its section. Chance adds up to 1. */
const SETBACK = { perLevelAway: 0.6, doneLately: 1.2, sideEffectOfOtherWork: 2, perSimilarBefore: 0.7, strenuous: 0.6 };

/** Even a short barre has its pliés and tendus, and a class that has an ending ends with a bow. */
const HEAD_START: Partial<Record<Phase, number>> = { plie: 0.9, tendu: 0.6, portDeBras: 0.6, reverence: 2.5 };

const REGIONS: readonly Focus[] = ['legsAndHips', 'core', 'arms', 'backAndPosture', 'feet'];

/** Leaves room in the shortest class for a warm-up, four regions and an exercise that makes up the time. */
const BRIEF_SHARE_OF_CLASS = 0.18;

interface Taste {
  focus: Focus;
  level: Level;
  targetSec: number;
  recentIds: ReadonlySet<string>;
  /** Gives numbers from 0 to 1. */
  chance: () => number;
}

/** Orders exercises so that the top of the list, wherever it is cut, is a varied class in a teacher's proportions. */
export function wishListOf(exercises: readonly Exercise[], taste: Taste): Exercise[] {
  const bySection = groupBy<Exercise, string>(exercises, getSection);
  const list = Object.entries(SHARES[taste.focus])
    .flatMap(([section, share]) => spreadOut(bestFirst(bySection.get(section) ?? [], taste), share))
    .sort((a, b) => a.due - b.due)
    .map(({ exercise }) => exercise);
  return [...new Set([...essentials(list, taste), ...list])];
}

function kindOf(exercise: Exercise): string {
  const section = getSection(exercise);
  return section === 'barre' || section === 'closing' ? exercise.phase : `${exercise.phase} ${exercise.bodyParts[0]}`;
}

function setbackOf(exercise: Exercise, { focus, level, recentIds, chance }: Taste): number {
  return (
    chance() +
    Math.abs(LEVELS.indexOf(level) - LEVELS.indexOf(exercise.level)) * SETBACK.perLevelAway +
    (recentIds.has(exercise.id) ? SETBACK.doneLately : 0) +
    (mainlyWorks(exercise, focus) ? 0 : SETBACK.sideEffectOfOtherWork) +
    (needsWarmMuscles(exercise) ? SETBACK.strenuous : 0) -
    (HEAD_START[exercise.phase] ?? 0)
  );
}

function bestFirst(section: readonly Exercise[], taste: Taste): Exercise[] {
  const leastSetBack = (a: { setback: number }, b: { setback: number }) => a.setback - b.setback;
  return [...groupBy(section, kindOf).values()]
    .flatMap((similar) =>
      similar
        .map((exercise) => ({ exercise, setback: setbackOf(exercise, taste) }))
        .sort(leastSetBack)
        .map(({ exercise, setback }, before) => ({ exercise, setback: setback + before * SETBACK.perSimilarBefore })),
    )
    .sort(leastSetBack)
    .map(({ exercise }) => exercise);
}

/** An exercise is due once the class is long enough for its section's share to hold half of it. */
function spreadOut(section: readonly Exercise[], share: number) {
  const reverence = section.find(({ phase }) => phase === 'reverence');
  let filledSec = 0;
  return section.map((exercise) => {
    if (exercise.phase === 'reverence' && exercise !== reverence) return { exercise, due: Number.MAX_VALUE };
    filledSec += exercise.durationSec;
    return { exercise, due: (filledSec - exercise.durationSec / 2) / share };
  });
}

/** A warm-up and, for the full body, every region: first touched at all, then with an exercise of its own. */
function essentials(list: readonly Exercise[], { focus, targetSec }: Taste): Exercise[] {
  const isBrief = ({ durationSec }: Exercise) => durationSec <= targetSec * BRIEF_SHARE_OF_CLASS;
  const firstThat = (fits: (exercise: Exercise) => boolean) =>
    list.find((exercise) => isBrief(exercise) && fits(exercise)) ?? list.find(fits);

  const opening = firstThat(canOpen);
  const chosen = opening ? [opening] : [];
  if (focus !== 'fullBody') return chosen;

  const isWork = (exercise: Exercise) =>
    exercise.phase !== 'warmUp' && getSection(exercise) !== 'closing' && !needsWarmMuscles(exercise);
  for (const covers of [works, mainlyWorks]) {
    for (const region of REGIONS) {
      if (chosen.some((exercise) => isWork(exercise) && covers(exercise, region))) continue;
      const best = firstThat((exercise) => mainlyWorks(exercise, region) && isWork(exercise));
      if (best) chosen.push(best);
    }
  }
  return chosen;
}
