import { MathUtils } from 'three';
import type { LessonMistake } from '../../../../content/lesson';
import { getBarreGrip, type Barre } from '../../../../content/movement/barre';
import { at, roundCount, type Movement } from '../../../../content/movement/movement';
import { toWorldDirection, Z } from '../body/geometry';
import { resolveSupport } from '../chair/support';
import { solveDance, type Dance } from '../dance';
import { findPosture } from '../motion/keyframes';
import type { Motion } from '../motion/motion';
import type { Posture } from '../solver/posture';
import { resolveEntryView } from '../views';

const MISTAKE_COUNTS = 2;

export interface SolvedMistake {
  dance: Dance;
  /** From the correct pose at 0 to the wrong pose at 1. */
  motion: Motion;
}

/** Solves the way from a key of the lesson into `mistake.pose` as a movement of its own. */
export function solveMistake({ entry, sequence }: Dance, mistake: LessonMistake): SolvedMistake {
  const key = entry.movement.keys.find(({ count }) => roundCount(count) === roundCount(mistake.count));
  const posture = findPosture(sequence, mistake.count);
  if (!posture || !key) throw new RangeError(`${entry.id} has no key at mistake.count ${mistake.count}`);
  const movement: Movement = {
    counts: MISTAKE_COUNTS,
    repeats: 1,
    poster: 0,
    view: resolveEntryView(entry, mistake.view),
    barre: fixChairPlacement(entry.movement, posture),
    keys: [at(0, key.pose), at(MISTAKE_COUNTS, mistake.pose)],
  };
  const dance = solveDance({ ...entry, lesson: undefined, movement });
  return { dance, motion: (progress) => dance.phrase(progress * MISTAKE_COUNTS * dance.timeline.countSec) };
}

/** Keeps the chair where it stands in `posture`, so that it does not move between the parts of the lesson. */
function fixChairPlacement(movement: Movement, { chair, origin }: Posture): Barre | undefined {
  const { barre } = movement;
  if (!barre || !chair) return undefined;
  const position = chair.position.clone().sub(origin);
  const seatDirection = toWorldDirection(chair, Z);
  const facing = MathUtils.radToDeg(Math.atan2(seatDirection.x, seatDirection.z));
  const [hand] = resolveSupport(barre, movement).hands;
  return {
    grip: getBarreGrip(barre),
    hand,
    chair: { right: position.x, forward: position.z, facing, railHeight: chair.position.y },
  };
}
