import { Vector3 } from 'three';
import { degreesBetween, unit } from '../../../../content/movement/directions';
import { mapKeys, type Key, type Movement } from '../../../../content/movement/movement';
import type { Pose, Side } from '../../../../content/movement/pose';
import { SIDES, SIGN } from '../body/geometry';

/* Angles in this module are degrees. A head offset is a vector of (forward, turn, right), as in `Bend`. */

const CHIN_LIFT = 3;
/** The head's offset for a hand that is straight out to the side, straight up and straight in front. */
const FOLLOW = { turn: 32, lift: 11, nod: 5, incline: 6 };
/** The eyes turn this much further than the head, as a fraction of its offset. */
const EYE_LEAD = { turn: 0.55, forward: 1.2 };
const MIN_ARM_TRAVEL = 20;
const MAX_TRUNK_BEND = 30;
const MAX_HEAD_SPEED_PER_SEC = 50;
/** In a longer hold, such as a balance, she looks ahead. */
const MAX_HOLD_SEC = 3;

/**
 * Sets the head and eyes of each upright pose that has no `head`. The chin is lifted, and the gaze goes with an arm that
 * moves into a classical shape and returns to the front once the arm is still.
 */
export function applyGaze(movement: Movement, countSec: number): Movement {
  const { keys, counts, start } = movement;
  const targets = keys.map((key, index) => {
    const previous = keys[index - 1];
    const { count, hold = 0, turn } = key;
    // The ends of the phrase are neutral, so that it can repeat.
    const canFollow = previous && !turn && count + hold < counts && hold * countSec < MAX_HOLD_SEC;
    return {
      offset: canFollow ? computeHeadOffset(key, previous) : new Vector3(),
      arrivalSec: count * countSec,
      departureSec: (count + hold) * countSec,
    };
  });
  const endSec = counts * countSec;
  limitSpeed([...targets, { offset: new Vector3(), arrivalSec: endSec, departureSec: endSec }]);
  return {
    ...movement,
    start: start && setGaze(start),
    keys: mapKeys(keys, (key, index) => ({ ...key, pose: setGaze(key.pose, targets[index]?.offset) })),
  };
}

function hasAutomaticGaze({ head, lying, pelvis, lowerBack, upperBack }: Pose): boolean {
  const trunkBend = [pelvis, lowerBack, upperBack].reduce((sum, bend) => sum + (bend?.forward ?? 0), 0);
  return !head && !lying && Math.abs(trunkBend) < MAX_TRUNK_BEND;
}

function computeHeadOffset({ pose }: Key, previous: Key): Vector3 {
  const side = hasAutomaticGaze(pose) && findLeadingArm(pose, previous.pose);
  if (!side) return new Vector3();
  const [out, up, forward] = unit(pose[`${side}Arm`].reach);
  const frontness = Math.max(0, forward) ** 2;
  return new Vector3(
    up < 0 ? FOLLOW.nod * frontness : -FOLLOW.lift * up,
    SIGN[side] * FOLLOW.turn * Math.max(0, out),
    -SIGN[side] * FOLLOW.incline * frontness,
  );
}

/** Of the arms that move, returns the higher and more forward one. A tie goes to the working leg's side, else the right. */
function findLeadingArm(pose: Pose, previous: Pose): Side | undefined {
  const getPriority = (side: Side) => {
    const [, up, forward] = unit(pose[`${side}Arm`].reach);
    return up + forward / 2 + (pose[`${side}Leg`].stance ? 0 : 0.01);
  };
  return SIDES.filter((side) => {
    const { isClassical, isPassing, reach } = pose[`${side}Arm`];
    const origin = previous[`${side}Arm`];
    return isClassical && (isPassing ?? origin.isPassing ?? degreesBetween(reach, origin.reach) > MIN_ARM_TRAVEL);
  }).sort((a, b) => getPriority(b) - getPriority(a))[0];
}

/** Shortens each offset, in place, until the head can reach it from the previous one and leave it for the next. */
function limitSpeed(targets: { offset: Vector3; arrivalSec: number; departureSec: number }[]): void {
  for (const ordered of [targets, targets.toReversed()]) {
    ordered.forEach((target, index) => {
      const neighbour = ordered[index - 1];
      if (!neighbour) return;
      const gapSec = Math.max(target.arrivalSec - neighbour.departureSec, neighbour.arrivalSec - target.departureSec);
      const headStart = Math.max(0, neighbour.offset.dot(target.offset.clone().normalize()));
      target.offset.clampLength(0, headStart + MAX_HEAD_SPEED_PER_SEC * gapSec);
    });
  }
}

function setGaze(pose: Pose, { x: forward, y: turn, z: right } = new Vector3()): Pose {
  if (!hasAutomaticGaze(pose)) return pose;
  return {
    ...pose,
    head: { forward: forward - CHIN_LIFT, turn, right },
    eyes: pose.eyes ?? { forward: forward * EYE_LEAD.forward, turn: turn * EYE_LEAD.turn },
  };
}
