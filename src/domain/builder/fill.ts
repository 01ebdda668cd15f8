import type { Exercise } from '../catalogue/exercise';
import { getSection } from '../classes/sections';
import { canOpen } from './teachingOrder';

/** How near its target a class comes whenever its exercises allow. */
const CLOSE_SEC = 15;
/** A class that misses its target by more has not filled the time. */
const TOLERANCE_SEC = 60;
/** How much of a class goes before a deep stretch or the closing. */
const WARM_AFTER_SEC = 180;

/** A set of running times: bit n stands for n seconds. Shifting it adds an exercise to every one of them at once. */
type Times = bigint;

const AT_THE_START: Times = 1n;
const fromSecond = (second: number): Times => -1n << BigInt(second);
const between = (first: number, last: number): Times => fromSecond(Math.max(0, first)) & ~fromSecond(last + 1);
const includes = (times: Times, second: bigint) => ((times >> second) & 1n) === 1n;

/** When an exercise may begin, in the order in which a class passes these points. */
const ENTRANCES = {
  openingOnly: AT_THE_START,
  anyTime: fromSecond(0),
  afterOpening: fromSecond(1),
  onceWarm: fromSecond(WARM_AFTER_SEC),
};

interface Candidate {
  exercise: Exercise;
  length: bigint;
  entrance: Times;
}

interface Filling {
  targetSec: number;
  restSec: number;
  /** Whether a warm-up is there only so that the class has an opening. */
  isSpareOpening: (exercise: Exercise) => boolean;
}

/**
 * Picks the exercises that fill the time, keeping as many from the top of the wish list as that allows. This is a
 * subset sum, solved exactly. When the time cannot be filled, `filled` is false and the class is the longest possible.
 */
export function fillTime(wishList: readonly Exercise[], filling: Filling): { exercises: Exercise[]; filled: boolean } {
  const candidates = candidatesOf(wishList, filling);
  const inClassOrder = Object.values(ENTRANCES).flatMap((times) =>
    candidates.filter(({ entrance }) => entrance === times),
  );
  // Every candidate carries a rest, and the last exercise has none after it.
  const target = filling.targetSec + filling.restSec;
  const miss = leastMiss(inClassOrder, target);
  const slack = Math.max(CLOSE_SEC, miss);
  const goal = between(target - slack, target + Math.min(slack, TOLERANCE_SEC));
  // In a small pool the only way may be to open with, or warm up on, something far down the wish list.
  const exercises = pick(candidates, goal) ?? pick(inClassOrder, goal) ?? [];
  return { exercises, filled: miss <= TOLERANCE_SEC };
}

function candidatesOf(wishList: readonly Exercise[], { restSec, isSpareOpening }: Filling): Candidate[] {
  const hasOpening = wishList.some(canOpen);
  function entranceOf(exercise: Exercise): Times {
    if (canOpen(exercise)) return isSpareOpening(exercise) ? ENTRANCES.openingOnly : ENTRANCES.anyTime;
    if (exercise.phase === 'deepStretch' || getSection(exercise) === 'closing') return ENTRANCES.onceWarm;
    return hasOpening ? ENTRANCES.afterOpening : ENTRANCES.anyTime;
  }
  return wishList.map((exercise) => ({
    exercise,
    length: BigInt(exercise.durationSec + restSec),
    entrance: entranceOf(exercise),
  }));
}

function leastMiss(candidates: readonly Candidate[], target: number): number {
  const notTooLong = between(0, target + TOLERANCE_SEC);
  let reachable = AT_THE_START;
  for (const { length, entrance } of candidates) reachable |= ((reachable & entrance) << length) & notTooLong;
  let miss = 0;
  while ((reachable & between(target - miss, target + miss)) === 0n) miss++;
  return miss;
}

/** Takes each candidate in turn, unless the goal could then no longer be reached with those that follow. */
function pick(candidates: readonly Candidate[], goal: Times): Exercise[] | undefined {
  let promising = goal;
  const steps = [...candidates].reverse().map((candidate) => {
    const takeAt = (promising >> candidate.length) & candidate.entrance;
    promising |= takeAt;
    return { candidate, takeAt };
  });
  if (!includes(promising, 0n)) return undefined;

  const picked: Exercise[] = [];
  let elapsed = 0n;
  for (const { candidate, takeAt } of steps.reverse()) {
    if (!includes(takeAt, elapsed)) continue;
    picked.push(candidate.exercise);
    elapsed += candidate.length;
  }
  return picked;
}
