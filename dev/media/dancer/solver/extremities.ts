import { Euler, type Quaternion, type Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { ARM_AT_REST, type Body } from '../body/body';
import {
  wrapAngle,
  toWorldDirection,
  computeBallAngles,
  toLocalRotation,
  toLocalDirection,
  SIGN,
  Z,
} from '../body/geometry';
import { JOINTS, setBall, type Angles } from '../body/joints';

/** The middles of the joints' ranges, so that a blend between two poses never goes the impossible way round. */
const MID_SHOULDER_TWIST = -Math.PI / 4;
const MID_PRONATION = Math.PI / 2;

/** Directions are in the room. */
export function aimArm(angles: Angles, { chest }: Body, side: Side, reach: Vector3, elbow?: Vector3): void {
  const toArm = chest.rotation.clone().multiply(ARM_AT_REST).invert();
  const aim = computeBallAngles(
    reach.clone().applyQuaternion(toArm),
    elbow?.clone().negate().applyQuaternion(toArm),
    side,
  );
  setBall(angles, JOINTS.arms[side], { ...aim, twist: wrapAngle(aim.twist, MID_SHOULDER_TWIST) });
}

export function getElbowDirection({ arms }: Body, side: Side): Vector3 {
  return toWorldDirection(arms[side].upperArm, Z).add(toWorldDirection(arms[side].forearm, Z)).negate();
}

export function turnPalm(angles: Angles, body: Body, side: Side, facing: Vector3): void {
  const { x, z } = toLocalDirection(body.arms[side].forearm, facing);
  angles[JOINTS.arms[side].pronation] = wrapAngle(-SIGN[side] * Math.atan2(x, z), MID_PRONATION);
}

export function setHandRotation(angles: Angles, body: Body, side: Side, rotation: Quaternion): void {
  const { x, y, z } = new Euler().setFromQuaternion(toLocalRotation(body.arms[side].forearm.rotation, rotation), 'YZX');
  const joint = JOINTS.arms[side];
  angles[joint.pronation] = wrapAngle(-SIGN[side] * y, MID_PRONATION);
  angles[joint.wristSideways] = SIGN[side] * z;
  angles[joint.wrist] = -x;
}

export function setFootRotation(angles: Angles, body: Body, side: Side, rotation: Quaternion): void {
  const { x, y, z } = new Euler().setFromQuaternion(toLocalRotation(body.legs[side].shin.rotation, rotation), 'XZY');
  const joint = JOINTS.legs[side];
  angles[joint.ankle] = x;
  angles[joint.ankleRoll] = SIGN[side] * z;
  angles[joint.wing] = SIGN[side] * y;
}
