import { MathUtils, Quaternion } from 'three';
import type { Limb } from '../../../../content/movement/movement';
import type { Side } from '../../../../content/movement/pose';
import { computeBody, type Body } from '../body/body';
import {
  createRotation,
  toWorldDirection,
  computeHipAngles,
  radians,
  toLocalRotation,
  SIDES,
  X,
  Y,
  Z,
} from '../body/geometry';
import { add, JOINTS, read, setBall, type Angles } from '../body/joints';
import { getPartHeight } from '../body/surface';
import { PROPORTIONS, type Bone } from '../skeleton';
import { aimArm, getElbowDirection } from '../solver/extremities';

/*
 * A limb that points straight into the floor could leave it in any direction, and a solver would pick a different one
 * on each frame. These corrections always go the same way, so the movement stays smooth.
 */

const LEVEL_ANKLE_RANGE = { min: radians(-40), max: radians(62) };
const MIN_POINTING_DEPTH = 0.03;
const MAX_HIP_HITCH = 0.02;
const SHALLOW_SLOPE = 0.45;
const MAX_LIFT_ITERATIONS = 3;
const DEPTH_TOLERANCE = 0.002;

/** Lifts those of `limbs` whose foot or hand would otherwise pass through the floor. */
export function liftLimbs(angles: Angles, limbs: Limb[]): void {
  // Lifting a foot or hand also tilts it, so some depth can remain for the next iteration.
  for (let iteration = 0; iteration < MAX_LIFT_ITERATIONS; iteration++) {
    const body = computeBody(angles);
    const lifts = SIDES.flatMap((side) => [
      { limb: `${side}Leg` as const, side, lift: liftFoot, depth: -getPartHeight(body, `${side}Foot`) },
      { limb: `${side}Arm` as const, side, lift: liftHand, depth: -getPartHeight(body, `${side}Hand`) },
    ]).filter(({ limb, depth }) => depth > DEPTH_TOLERANCE && limbs.includes(limb));
    if (lifts.length === 0) return;
    for (const { lift, side, depth } of lifts) lift(angles, body, side, depth - DEPTH_TOLERANCE);
  }
}

/** A standing dancer's free foot points only as far as the floor allows. After that the hip lifts and the knee bends. */
export function brushFloor(angles: Angles, side: Side): void {
  const part = `${side}Foot` as const;
  const pointed = computeBody(angles);
  const depth = -getPartHeight(pointed, part);
  if (depth <= 0) return;

  const { ankle, toes, hitch } = JOINTS.legs[side];
  const { shin } = pointed.legs[side];
  const level = MathUtils.clamp(
    Math.atan2(toWorldDirection(shin, Z).y, toWorldDirection(shin, Y).y),
    LEVEL_ANKLE_RANGE.min,
    LEVEL_ANKLE_RANGE.max,
  );
  const heightGain = depth + getPartHeight(computeBody(angles.with(ankle, level).with(toes, 0)), part);
  const clearanceRatio = Math.max(0, 1 - depth / Math.max(heightGain, MIN_POINTING_DEPTH));
  // The toes drop fastest as the foot begins to point, and hardly at all as it finishes.
  const point = MathUtils.lerp(clearanceRatio, clearanceRatio ** 4, 0.45);
  angles[ankle] = MathUtils.lerp(level, read(angles, ankle), point);
  angles[toes] = read(angles, toes) * point ** 3;

  const body = computeBody(angles);
  const remainingDepth = -getPartHeight(body, part);
  angles[hitch] = MathUtils.clamp(remainingDepth, 0, MAX_HIP_HITCH);
  if (remainingDepth > MAX_HIP_HITCH) liftFoot(angles, body, side, remainingDepth - MAX_HIP_HITCH);
}

function liftFoot(angles: Angles, { legs, pelvis }: Body, side: Side, height: number): void {
  const { thigh, foot } = legs[side];
  const joint = JOINTS.legs[side];
  const { swing, bend } = computeLimbLift(thigh, foot, PROPORTIONS.thigh + PROPORTIONS.shin, height);
  const raised = swing.multiply(thigh.rotation).multiply(createRotation(X, -bend / 2));
  setBall(angles, joint, computeHipAngles(toLocalRotation(pelvis.rotation, raised), side));
  add(angles, joint.knee, bend);
  add(angles, joint.ankle, -bend / 2);
}

function liftHand(angles: Angles, body: Body, side: Side, height: number): void {
  const { upperArm, hand } = body.arms[side];
  const { reach, swing, bend } = computeLimbLift(upperArm, hand, PROPORTIONS.upperArm + PROPORTIONS.forearm, height);
  aimArm(angles, body, side, reach, getElbowDirection(body, side).applyQuaternion(swing));
  add(angles, JOINTS.arms[side].elbow, bend);
}

/** Returns the rotation and bend that raise `end` by `height`. A horizontal limb only rotates; a vertical one only bends. */
function computeLimbLift(top: Bone, end: Bone, fullLength: number, height: number) {
  const line = end.position.clone().sub(top.position);
  const length = line.length();
  const shortened = length - height * MathUtils.smoothstep(-line.y / length, SHALLOW_SLOPE, 1);
  const rise = line.y + height;
  const reach = line
    .clone()
    .setY(0)
    .setLength(Math.sqrt(Math.max(0, shortened ** 2 - rise ** 2)))
    .setY(rise)
    .normalize();
  const getBendAngle = (span: number) => 2 * Math.acos(MathUtils.clamp(span / fullLength, 0, 1));
  return {
    reach,
    swing: new Quaternion().setFromUnitVectors(line.normalize(), reach),
    bend: getBendAngle(shortened) - getBendAngle(length),
  };
}
