import { MathUtils, Vector3 } from 'three';
import { addScaled, degreesBetween } from '../../../../content/movement/directions';
import { mapKeys, type Movement } from '../../../../content/movement/movement';
import type { Arm, Direction, Pose, Side } from '../../../../content/movement/pose';
import { arm } from '../../../../content/poses/arms';
import { OTHER_SIDE, radians, SIGN, wrapAngle, Y } from '../body/geometry';

/* Angles in this module are degrees. */

/** An arm in front clears the bodice when the camera sees it at these yaws, positive towards its own side. */
const CLEAR_YAW = { inward: -42, outward: 18 };
/** Below this yaw the hand is already beyond the bodice, and the arm is left as written. */
const MIN_YAW = -35;
/** Below this yaw the arm turns inwards, because opening it that far would make it a demi-bras. */
const MIN_OPENING_YAW = -20;
/** From this yaw a camera sees her in profile, and cannot tell how far the arm is opened. */
const MIN_PROFILE_YAW = 60;
/** A rounder elbow would bring the fingers back over the bodice. `lift` is added to `reach`, to keep them off the hip. */
const OPENED_SHAPE = { bend: 46, wrist: 12, lift: 0.12 };
const MIN_ROUNDED_BEND = 35;
/** The distance from `arm.front` over which a shape stops counting as rounded in front. */
const FRONT_DISTANCE = { min: 8, max: 35 };

/**
 * Lengthens and turns an arm that is rounded in front on its own until the camera sees its hand beside the bodice. Over
 * the bodice it would read as a hand on the belly. Two such arms read as a ring, and are left as written. The camera is
 * the main one unless that sees her in profile.
 */
export function openSingleFrontArm(movement: Movement, mainYaw: number, alternateYaw: number): Movement {
  const cameraYaw = Math.abs(mainYaw) < MIN_PROFILE_YAW ? mainYaw : alternateYaw;
  const { keys, start } = movement;
  const getTotalTurn = (index: number) => keys.slice(1, index + 1).reduce((sum, { turn = 0 }) => sum + turn, 0);
  return {
    ...movement,
    start: start && openPose(start, cameraYaw),
    keys: mapKeys(keys, (key, index) => ({ ...key, pose: openPose(key.pose, cameraYaw + getTotalTurn(index)) })),
  };
}

function openPose(pose: Pose, cameraYaw: number): Pose {
  if (pose.lying) return pose;
  const trunkTurn = [pose.pelvis, pose.lowerBack, pose.upperBack].reduce((sum, bend) => sum + (bend?.turn ?? 0), 0);
  const chestYaw = wrapAngle(cameraYaw + (pose.facing ?? 0) + trunkTurn, 0, 360);
  const getArm = (side: Side): Arm => {
    const shape = pose[`${side}Arm`];
    const yaw = SIGN[side] * chestYaw;
    const weight = getFrontWeight(shape) - getFrontWeight(pose[`${OTHER_SIDE[side]}Arm`]);
    const isOverBodice = yaw >= MIN_YAW && yaw < CLEAR_YAW.outward;
    if (shape.staysCentred || weight <= 0 || !isOverBodice) return shape;
    const targetYaw = yaw < MIN_OPENING_YAW ? CLEAR_YAW.inward : CLEAR_YAW.outward;
    return openArm(shape, targetYaw - yaw, weight);
  };
  return { ...pose, rightArm: getArm('right'), leftArm: getArm('left') };
}

/** Returns 1 for `arm.front`, falling to 0 for the classical shapes that it leads to. */
function getFrontWeight({ isClassical, reach, bend }: Arm): number {
  if (!isClassical || bend < MIN_ROUNDED_BEND) return 0;
  return 1 - MathUtils.smoothstep(degreesBetween(reach, arm.front.reach), FRONT_DISTANCE.min, FRONT_DISTANCE.max);
}

function openArm(shape: Arm, angle: number, weight: number): Arm {
  const { reach, elbow, palm, bend, wrist = 0 } = shape;
  const rotate = (direction: Direction): Direction =>
    new Vector3(...direction).applyAxisAngle(Y, radians(angle * weight)).toArray();
  return {
    ...shape,
    reach: rotate(addScaled(reach, [0, 1, 0], OPENED_SHAPE.lift * weight)),
    elbow: elbow && rotate(elbow),
    palm: palm && rotate(palm),
    bend: MathUtils.lerp(bend, Math.min(bend, OPENED_SHAPE.bend), weight),
    wrist: MathUtils.lerp(wrist, Math.min(wrist, OPENED_SHAPE.wrist), weight),
  };
}
