import { MathUtils, Vector3 } from 'three';
import type { Bend, Direction, Leg, Pose, Side } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { computeBody, type Body } from '../body/body';
import {
  createRotation,
  computeHipAngles,
  radians,
  toLocalRotation,
  toLocalDirection,
  SIDES,
  SIGN,
  createSwing,
  X,
  Y,
} from '../body/geometry';
import { add, JOINTS, createJointArray, read, setBall, type Angles, type BendJoint } from '../body/joints';
import { aimArm, turnPalm } from './extremities';

/** Of each standing foot, in degrees. */
export const TURNOUT: Record<Level, number> = { beginner: 45, intermediate: 56, advanced: 66 };
/** A leg that bears no weight turns out further. */
const WORKING_TURNOUT_BONUS = 12;
export const ANKLE = { pointed: 62, flexed: 22 };
const TOES = { pointed: 26, flexed: 55 };
/** The shoulder blade rides up with an arm that is raised overhead. */
const OVERHEAD_SHRUG = 0.45;

const LYING = {
  back: { pitch: -90, roll: 0 },
  front: { pitch: 90, roll: 0 },
  leftSide: { pitch: -90, roll: -90 },
  rightSide: { pitch: -90, roll: 90 },
};

export function getTurnout({ turnout, floor }: Leg, level: Level): number {
  if (turnout !== 'ballet') return radians(turnout);
  return radians(TURNOUT[level] + (floor === 'sole' ? 0 : WORKING_TURNOUT_BONUS));
}

/** Returns the angles as `pose` writes them, before any constraint. `tilt` is the forward pitch that her contacts add. */
export function computeTargetAngles(pose: Pose, level: Level, facing: number, tilt: number): Angles {
  const angles = createJointArray(0);
  const lying = pose.lying && LYING[pose.lying];
  angles[JOINTS.root.facing] = facing;
  angles[JOINTS.root.pitch] = radians(lying?.pitch) + tilt;
  angles[JOINTS.root.roll] = radians(lying?.roll);
  for (const name of ['pelvis', 'lowerBack', 'upperBack', 'head'] as const) setBend(angles, JOINTS[name], pose[name]);
  angles[JOINTS.eyes.forward] = radians(pose.eyes?.forward);
  angles[JOINTS.eyes.turn] = radians(pose.eyes?.turn);
  angles[JOINTS.eyes.closure] = pose.hasClosedEyes ? 1 : 0;
  add(angles, JOINTS.pelvis.forward, -radians(pose.tuck));
  add(angles, JOINTS.lowerBack.forward, radians(pose.tuck));

  const trunk = computeBody(angles);
  for (const side of SIDES) {
    setLeg(angles, trunk, pose, side, level);
    setArm(angles, trunk, pose, side);
  }
  const body = computeBody(angles);
  for (const side of SIDES) {
    const { palm } = pose[`${side}Arm`];
    if (palm) turnPalm(angles, body, side, toWorldArmDirection(palm, angles, body, pose, side));
  }
  return angles;
}

/** Converts one of an arm's written directions to the room's frame. */
export function toWorldArmDirection(
  [out, up, forward]: Direction,
  angles: Angles,
  body: Body,
  pose: Pose,
  side: Side,
): Vector3 {
  const frame = pose[`${side}Arm`].inRoom ? createRotation(Y, read(angles, JOINTS.root.facing)) : body.chest.rotation;
  return new Vector3(SIGN[side] * out, up, forward).normalize().applyQuaternion(frame);
}

function setBend(angles: Angles, joint: BendJoint, { forward, right, turn }: Bend = {}): void {
  angles[joint.forward] = radians(forward);
  angles[joint.right] = radians(right);
  angles[joint.turn] = radians(turn);
}

function setLeg(angles: Angles, { pelvis }: Body, pose: Pose, side: Side, level: Level): void {
  const { root, legs } = JOINTS;
  const leg = pose[`${side}Leg`];
  const turnout = getTurnout(leg, level);
  const knee = radians(leg.knee ?? (leg.stance && pose.plie));
  const lift = leg.stance ? knee / 2 : radians(leg.lift);
  const toward = leg.stance ? turnout : radians(leg.toward);

  const bodyLine = createRotation(Y, read(angles, root.facing));
  if (pose.lying)
    bodyLine.multiply(createRotation(X, read(angles, root.pitch))).multiply(createRotation(Y, read(angles, root.roll)));
  const thigh = toLocalRotation(pelvis.rotation, bodyLine)
    .multiply(createSwing(lift * Math.cos(toward), lift * Math.sin(toward), side))
    .multiply(createRotation(Y, SIGN[side] * turnout));
  const joint = legs[side];
  setBall(angles, joint, computeHipAngles(thigh, side));

  const { point = 0, toes = Math.max(point, point / 4) } = leg;
  angles[joint.knee] = knee;
  angles[joint.ankle] = radians(point * (point > 0 ? ANKLE.pointed : ANKLE.flexed));
  angles[joint.toes] = radians(toes * (toes > 0 ? TOES.pointed : TOES.flexed));
  angles[joint.wing] = radians(leg.wing);
}

function setArm(angles: Angles, body: Body, pose: Pose, side: Side): void {
  const { reach, elbow, bend, wrist, fingers = 1, shrug = 0, shoulderForward = 0 } = pose[`${side}Arm`];
  const inRoom = (direction: Direction) => toWorldArmDirection(direction, angles, body, pose, side);
  const joint = JOINTS.arms[side];
  aimArm(angles, body, side, inRoom(reach), elbow && inRoom(elbow));
  angles[joint.elbow] = radians(bend);
  angles[joint.pronation] = Math.PI / 2;
  angles[joint.wrist] = radians(wrist);
  angles[joint.fingers] = fingers;
  angles[joint.shrug] = shrug + OVERHEAD_SHRUG * MathUtils.clamp(toLocalDirection(body.chest, inRoom(reach)).y, 0, 1);
  angles[joint.shoulderForward] = shoulderForward;
}
