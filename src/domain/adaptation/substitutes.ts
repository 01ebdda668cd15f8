import { canPlayExercise } from '../access';
import type { Exercise } from '../catalogue/exercise';
import { BODY_PARTS, LEVELS, type BodyPart } from '../catalogue/vocabulary';
import { isOnFloor, needsWarmMuscles, sectionOf } from '../classes/sections';
import { isAtHand, suits, type Needs } from './concerns';

const MAX_LENGTH_RATIO = 2;

/** How far each difference sets a substitute from the original, weighed in seconds of difference in length. */
const DISTANCE = {
  notDownloaded: 10_000,
  missesMainPart: 120,
  otherSection: 100,
  extraTripToFloor: 60,
  otherPhase: 45,
  otherMainPart: 30,
  perLevelEasier: 10,
};

const maskOf = (parts: readonly BodyPart[]) => parts.reduce((mask, part) => mask | (1 << BODY_PARTS.indexOf(part)), 0);

/** What a comparison reads, worked out once: an hour's class compares thousands of pairs within one frame. */
function traitsOf(exercise: Exercise, needs: Needs) {
  return {
    exercise,
    phase: exercise.phase,
    seconds: exercise.durationSec,
    section: sectionOf(exercise),
    level: LEVELS.indexOf(exercise.level),
    parts: maskOf(exercise.bodyParts),
    mainPart: maskOf(exercise.bodyParts.slice(0, 1)),
    onFloor: isOnFloor(exercise),
    needsWarmth: needsWarmMuscles(exercise),
    atHand: isAtHand(exercise, needs),
  };
}
type Traits = ReturnType<typeof traitsOf>;

function canStandIn(candidate: Traits, original: Traits): boolean {
  return (
    candidate.level <= original.level &&
    (candidate.section === original.section || (candidate.parts & original.mainPart) !== 0) &&
    (candidate.phase === 'inBed') === (original.phase === 'inBed') &&
    (!candidate.needsWarmth || candidate.phase === original.phase) &&
    candidate.seconds <= original.seconds * MAX_LENGTH_RATIO &&
    original.seconds <= candidate.seconds * MAX_LENGTH_RATIO
  );
}

function distance(candidate: Traits, original: Traits): number {
  return (
    Math.abs(candidate.seconds - original.seconds) +
    (original.level - candidate.level) * DISTANCE.perLevelEasier +
    (candidate.mainPart === original.mainPart ? 0 : DISTANCE.otherMainPart) +
    (candidate.phase === original.phase ? 0 : DISTANCE.otherPhase) +
    (candidate.onFloor === original.onFloor ? 0 : DISTANCE.extraTripToFloor) +
    (candidate.section === original.section ? 0 : DISTANCE.otherSection) +
    (candidate.parts & original.mainPart ? 0 : DISTANCE.missesMainPart) +
    (candidate.atHand ? 0 : DISTANCE.notDownloaded)
  );
}

/**
 * Prepares to find the nearest exercise that may stand in for another. Only what the learner may play is offered, so a
 * swap never locks a class.
 */
export function substituteFinder(exercises: readonly Exercise[], needs: Needs) {
  const candidates = exercises
    .filter((exercise) => canPlayExercise(exercise, needs.premium) && suits(exercise, needs))
    .map((exercise) => traitsOf(exercise, needs));

  return function nearest(exercise: Exercise, takenIds: ReadonlySet<string>): Exercise | undefined {
    const original = traitsOf(exercise, needs);
    let best: Exercise | undefined;
    let least = Infinity;
    for (const candidate of candidates) {
      if (!canStandIn(candidate, original)) continue;
      const away = distance(candidate, original);
      if (away >= least || takenIds.has(candidate.exercise.id)) continue;
      best = candidate.exercise;
      least = away;
    }
    return best;
  };
}

/** The choices for a swap by hand, nearest first. */
export function alternativesTo(
  exercise: Exercise,
  { among, inClass, needs }: { among: readonly Exercise[]; inClass: readonly Exercise[]; needs: Needs },
  count: number,
): Exercise[] {
  const nearest = substituteFinder(among, needs);
  const takenIds = new Set([exercise, ...inClass].map(({ id }) => id));
  const found: Exercise[] = [];
  while (found.length < count) {
    const next = nearest(exercise, takenIds);
    if (!next) break;
    takenIds.add(next.id);
    found.push(next);
  }
  return found;
}
