import type { Exercise } from '../catalogue/exercise';
import { getSection } from '../classes/sections';
import { canOpenClass } from './teachingOrder';

/** A class is this close to its target whenever its exercises allow. */
const PREFERRED_DEVIATION_SEC = 15;
/** A class that deviates more from its target is not filled. */
const MAX_DEVIATION_SEC = 60;
/** The time that must pass before a deep stretch or the closing. */
export const MIN_WARM_UP_SEC = 180;

/** A set of elapsed times, in which bit n stands for n seconds. A left shift adds a duration to all of them at once. */
type TimeSet = bigint;

const ZERO_TIME: TimeSet = 1n;
const createOpenRange = (firstSec: number): TimeSet => -1n << BigInt(firstSec);
const createRange = (firstSec: number, lastSec: number): TimeSet =>
  createOpenRange(Math.max(0, firstSec)) & ~createOpenRange(lastSec + 1);
const hasTime = (times: TimeSet, timeSec: bigint) => ((times >> timeSec) & 1n) === 1n;

/** The times at which an exercise may start, in the order in which a class reaches them. */
const START_TIMES = {
  openingOnly: ZERO_TIME,
  anyTime: createOpenRange(0),
  afterOpening: createOpenRange(1),
  afterWarmUp: createOpenRange(MIN_WARM_UP_SEC),
};

interface Candidate {
  exercise: Exercise;
  /** Includes one rest. */
  durationSec: bigint;
  startTimes: TimeSet;
}

interface FillOptions {
  targetSec: number;
  restSec: number;
  /** Whether a warm-up may be used only as the first exercise. */
  isOpeningOnly: (exercise: Exercise) => boolean;
}

export interface FillResult {
  exercises: Exercise[];
  /** False if the target cannot be reached, in which case `exercises` is the longest possible class. */
  isFilled: boolean;
}

/** Selects exercises that add up to `targetSec`, as high in `ranked` as possible. This is an exact subset sum. */
export function fillDuration(ranked: readonly Exercise[], options: FillOptions): FillResult {
  const candidates = createCandidates(ranked, options);
  const candidatesByStart = Object.values(START_TIMES).flatMap((times) =>
    candidates.filter(({ startTimes }) => startTimes === times),
  );
  // The last exercise has no rest after it.
  const targetSec = options.targetSec + options.restSec;
  const deviationSec = computeMinDeviation(candidatesByStart, targetSec);
  const toleranceSec = Math.max(PREFERRED_DEVIATION_SEC, deviationSec);
  const endTimes = createRange(targetSec - toleranceSec, targetSec + Math.min(toleranceSec, MAX_DEVIATION_SEC));
  // In a small pool, the only solution may need a low-ranked exercise to open the class or to warm up on.
  const exercises = selectGreedily(candidates, endTimes) ?? selectGreedily(candidatesByStart, endTimes) ?? [];
  return { exercises, isFilled: deviationSec <= MAX_DEVIATION_SEC };
}

function createCandidates(ranked: readonly Exercise[], { restSec, isOpeningOnly }: FillOptions): Candidate[] {
  const hasOpening = ranked.some(canOpenClass);
  function getStartTimes(exercise: Exercise): TimeSet {
    if (canOpenClass(exercise)) return isOpeningOnly(exercise) ? START_TIMES.openingOnly : START_TIMES.anyTime;
    if (exercise.phase === 'deepStretch' || getSection(exercise) === 'closing') return START_TIMES.afterWarmUp;
    return hasOpening ? START_TIMES.afterOpening : START_TIMES.anyTime;
  }
  return ranked.map((exercise) => ({
    exercise,
    durationSec: BigInt(exercise.durationSec + restSec),
    startTimes: getStartTimes(exercise),
  }));
}

function computeMinDeviation(candidates: readonly Candidate[], targetSec: number): number {
  const allowedTimes = createRange(0, targetSec + MAX_DEVIATION_SEC);
  let reachableTimes = ZERO_TIME;
  for (const { durationSec, startTimes } of candidates)
    reachableTimes |= ((reachableTimes & startTimes) << durationSec) & allowedTimes;
  let deviationSec = 0;
  while ((reachableTimes & createRange(targetSec - deviationSec, targetSec + deviationSec)) === 0n) deviationSec++;
  return deviationSec;
}

/** Takes each candidate in turn, unless the ones after it could then no longer reach one of `endTimes`. */
function selectGreedily(candidates: readonly Candidate[], endTimes: TimeSet): Exercise[] | undefined {
  let feasibleTimes = endTimes;
  const steps = [...candidates].reverse().map((candidate) => {
    const feasibleStartTimes = (feasibleTimes >> candidate.durationSec) & candidate.startTimes;
    feasibleTimes |= feasibleStartTimes;
    return { candidate, feasibleStartTimes };
  });
  if (!hasTime(feasibleTimes, 0n)) return undefined;

  const selected: Exercise[] = [];
  let elapsedSec = 0n;
  for (const { candidate, feasibleStartTimes } of steps.reverse()) {
    if (!hasTime(feasibleStartTimes, elapsedSec)) continue;
    selected.push(candidate.exercise);
    elapsedSec += candidate.durationSec;
  }
  return selected;
}
