import type { ExerciseEntry } from '../../../../content/entry';
import { computeClipFraming, isInFrame } from '../../drawing/framing';
import { solveDance, type Dance } from '../dance';
import { createShotFactory } from '../shots';
import { findChairProblems } from './chair';
import { findKeyProblems, findLayoutProblems } from './keys';
import { findBalanceProblems, findPhysicsProblems } from './physics';
import { findRangeProblems } from './ranges';
import { sampleRuns, type Sample } from './samples';
import { tagProblems } from './tags';
import { wordProblems } from './words';

/** Everything that can be measured to be wrong with an exercise, in words for its author. */
export function validateExercise(entry: ExerciseEntry): string[] {
  const layout = findLayoutProblems(entry.movement);
  if (layout.length > 0) return layout;

  const dance = solveDance(entry);
  const runs = sampleRuns(dance);
  return [
    ...wordProblems(entry),
    ...tagProblems(dance, runs[0] ?? []),
    ...findKeyProblems(dance),
    ...findRangeProblems(runs.flat(), entry.level),
    ...findPhysicsProblems(runs),
    ...findBalanceProblems(dance),
    ...findChairProblems(dance, runs.flat()),
    ...framingProblems(dance, runs.flat()),
  ];
}

function framingProblems(dance: Dance, samples: Sample[]): string[] {
  const createShot = createShotFactory(dance.entry, dance.view);
  const framing = computeClipFraming(samples.map(createShot), dance.scenery);
  const outside = samples.find((sample) => !isInFrame(createShot(sample), framing));
  return outside ? [`${outside.location}: she is out of the frame`] : [];
}
