import type { ExerciseEntry } from '../../../../content/entry';
import type { Lesson, LessonMistake } from '../../../../content/lesson';
import { isAirborne, roundCount, type Movement } from '../../../../content/movement/movement';
import { estimateSpeechSec } from '../../../../content/speech';
import type { SolvedMistake } from '../lesson/mistake';
import { getLineOfSight, resolveEntryView } from '../views';
import { reportIf } from './samples';
import { computeShape, getShapeDistance } from './shapes';

const TRY_COUNT = 2;
const MIN_HOLD_COUNT = 2;
const MAX_MISTAKE_SEC = 6;
const MIN_VISIBLE_MISTAKE_CM = { wholeFigure: 5, closeUp: 3 };

/** Reports the faults in a lesson's structure that leave nothing meaningful to solve. */
export function findLessonLayoutProblems({ kind, lesson, movement }: ExerciseEntry): string[] {
  if (!lesson) return reportIf(kind === 'lesson', "kind is 'lesson', so add the lesson field");
  return [
    ...reportIf(kind !== 'lesson', "it has a lesson field, so set kind to 'lesson'"),
    ...reportIf(movement.repeats !== TRY_COUNT, `a lesson is tried ${TRY_COUNT} times: set repeats to ${TRY_COUNT}`),
    ...(['twoSided', 'start', 'alternateView'] as const).flatMap((field) =>
      reportIf(movement[field], `a lesson takes no movement.${field}`),
    ),
    ...findHoldProblems(lesson, movement),
    ...findMistakeKeyProblems(lesson.mistake, movement),
  ];
}

function findHoldProblems({ breakdown: { holds } }: Lesson, { counts }: Movement): string[] {
  const isOrdered = holds.every(({ count }, index) => count >= (holds[index - 1]?.count ?? 0) && count <= counts);
  return [
    ...reportIf(holds.length < MIN_HOLD_COUNT, `breakdown needs at least ${MIN_HOLD_COUNT} holds`),
    ...reportIf(!isOrdered, `the counts of breakdown.holds must be in order, from 0 to ${counts}`),
  ];
}

function findMistakeKeyProblems({ count, pose }: LessonMistake, { keys }: Movement): string[] {
  const groundedCounts = keys.filter((key) => !isAirborne(key.pose)).map((key) => roundCount(key.count));
  return [
    ...reportIf(
      !groundedCounts.includes(roundCount(count)),
      `mistake.count is ${count}, and must be that of a key on the floor: ${groundedCounts.join(', ')}`,
    ),
    ...reportIf(isAirborne(pose), 'mistake.pose is held, so it must be on the floor'),
  ];
}

export function findMistakeProblems(mistake: LessonMistake, { dance, motion }: SolvedMistake): string[] {
  const view = resolveEntryView(dance.entry, mistake.view);
  const lineOfSight = getLineOfSight(view);
  const getVisibleShape = (progress: number) =>
    computeShape(motion(progress).body).map((point) => point.projectOnPlane(lineOfSight));
  const differenceCm = Math.round(getShapeDistance(getVisibleShape(0), getVisibleShape(1)) * 100);
  const minCm = view.closeUp ? MIN_VISIBLE_MISTAKE_CM.closeUp : MIN_VISIBLE_MISTAKE_CM.wholeFigure;
  return [
    ...reportIf(
      differenceCm < minCm,
      `from its view it differs from the key by ${differenceCm} cm (at least ${minCm} cm): exaggerate it, or change the view`,
    ),
    ...reportIf(
      estimateSpeechSec(mistake.say) > MAX_MISTAKE_SEC,
      `it must be brief, but its longest language takes over ${MAX_MISTAKE_SEC} s: shorten mistake.say`,
    ),
  ];
}
