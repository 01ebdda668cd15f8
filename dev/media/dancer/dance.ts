import type { ExerciseEntry } from '../../../content/entry';
import { computeTimeline, type Timeline } from '../../../content/timeline';
import { createMotion, type Motion } from './motion/motion';
import { solveKeyframes, solveStartPosture, type KeyframeSequence } from './motion/keyframes';
import type { Scenery, View } from './performance';
import type { Posture } from './solver/posture';
import { resolveView } from './views';

/** The first side of an exercise, solved. */
export interface Dance {
  entry: ExerciseEntry;
  timeline: Timeline;
  sequence: KeyframeSequence;
  view: View;
  scenery: Scenery;
  phrase: Motion;
  /** From the pose that she waits in to the phrase and back, each timed from 0 to 1. Absent without such a pose. */
  approach?: { entering: Motion; leaving: Motion; waiting: Posture };
}

export const APPROACH_SEC = 2.25;

export function solveDance(entry: ExerciseEntry): Dance {
  const { movement, level, position, phase } = entry;
  const timeline = computeTimeline(entry);
  const sequence = solveKeyframes(movement, level, timeline.countSec);
  const floor = position === 'standing' ? 'studio' : 'mat';
  const dance: Dance = {
    entry,
    timeline,
    sequence,
    view: resolveView(movement.view, position === 'standing'),
    scenery: movement.scenery ?? (phase === 'inBed' ? 'bed' : floor),
    phrase: createMotion(sequence.keyframes),
  };
  if (!movement.start) return dance;

  const waiting = solveStartPosture(movement.start, level, sequence.first);
  const entering = createTransition(waiting, sequence.first);
  const leaving = createTransition(sequence.last, solveStartPosture(movement.start, level, sequence.last));
  return { ...dance, approach: { entering, leaving, waiting } };
}

function createTransition(from: Posture, to: Posture): Motion {
  return createMotion([
    { sec: 0, posture: from, kind: 'arrival' },
    { sec: 1, posture: { ...to, key: { count: 0, pose: to.key.pose } }, kind: 'arrival' },
  ]);
}
