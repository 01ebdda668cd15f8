import type { ExerciseEntry } from '../../../content/entry';
import type { Movement } from '../../../content/movement/movement';
import { computeTimeline, type Timeline } from '../../../content/timeline';
import type { Level } from '../../../src/domain/catalogue/vocabulary';
import { listLegViews } from './chair/cameras';
import { stageChair } from './chair/staging';
import { applySupport, resolveSupport } from './chair/support';
import { openSingleFrontArm } from './motion/frontArm';
import { applyGaze } from './motion/gaze';
import {
  findPosture,
  solveKeyframes,
  solveStartPosture,
  type Keyframe,
  type KeyframeSequence,
} from './motion/keyframes';
import { createMotion, type Motion } from './motion/motion';
import type { Scenery, View } from './performance';
import { solvePosture, type Posture } from './solver/posture';
import { getAngleView, resolveEntryView } from './views';

/** The first side of an exercise, solved. */
export interface Dance {
  entry: ExerciseEntry;
  timeline: Timeline;
  sequence: KeyframeSequence;
  view: View;
  scenery: Scenery;
  phrase: Motion;
  /** From `Movement.start` to the phrase and back, each timed from 0 to 1. Absent without `start`. */
  approach?: { entering: Motion; leaving: Motion; waiting: Posture };
}

export const APPROACH_SEC = 2.25;

export function solveDance(entry: ExerciseEntry): Dance {
  const { level, position, phase } = entry;
  const timeline = computeTimeline(entry);
  const support = entry.movement.barre && resolveSupport(entry.movement.barre, entry.movement);
  const view = resolveEntryView(entry);
  const supported = support ? applySupport(entry.movement, support, level) : entry.movement;
  const movement = openSingleFrontArm(
    applyGaze(supported, timeline.countSec),
    view.yaw,
    getAngleView(entry, 'alternate').yaw,
  );
  const isOffFloor = position === 'standing' || movement.keys.some(({ pose }) => pose.onChair);

  const unstaged = solveKeyframes(movement, level, timeline.countSec);
  const transitions = solveTransitions(movement, level, unstaged);
  const mistakes = support ? solveMistakeTransitions(entry, unstaged) : [];
  const addChair = stageChair(
    [unstaged.keyframes, ...transitions, ...mistakes],
    support,
    listLegViews(entry, timeline),
  );
  const stageKeyframes = (keyframes: Keyframe[]) =>
    keyframes.map((keyframe) => ({ ...keyframe, posture: addChair(keyframe.posture) }));

  const sequence = {
    keyframes: stageKeyframes(unstaged.keyframes),
    first: addChair(unstaged.first),
    last: addChair(unstaged.last),
    unjoined: addChair(unstaged.unjoined),
  };
  const [entering, leaving] = transitions.map(stageKeyframes);
  const floor = isOffFloor ? 'studio' : 'mat';
  return {
    entry,
    timeline,
    sequence,
    view,
    scenery: movement.scenery ?? (phase === 'inBed' ? 'bed' : floor),
    phrase: createMotion(sequence.keyframes),
    approach: entering?.[0] &&
      leaving && { entering: createMotion(entering), leaving: createMotion(leaving), waiting: entering[0].posture },
  };
}

/** Returns the keyframes from `start` into the phrase and those back to it, or nothing without `start`. */
function solveTransitions({ start }: Movement, level: Level, { first, last }: KeyframeSequence): Keyframe[][] {
  if (!start) return [];
  return [
    createTransition(solveStartPosture(start, level, first), first),
    createTransition(last, solveStartPosture(start, level, last)),
  ];
}

/** Returns the keyframes into a lesson's wrong pose, which the chair has to suit too, or nothing without a lesson. */
function solveMistakeTransitions({ lesson, level }: ExerciseEntry, sequence: KeyframeSequence): Keyframe[][] {
  if (!lesson) return [];
  const { count, pose } = lesson.mistake;
  const correct = findPosture(sequence, count);
  return correct ? [createTransition(correct, solvePosture({ count, pose }, level, correct))] : [];
}

function createTransition(from: Posture, to: Posture): Keyframe[] {
  return [
    { sec: 0, posture: from, kind: 'arrival' },
    { sec: 1, posture: { ...to, key: { count: 0, pose: to.key.pose } }, kind: 'arrival' },
  ];
}
