import { MathUtils, Quaternion, Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import type { Bone } from '../skeleton';

export const X = new Vector3(1, 0, 0);
export const Y = new Vector3(0, 1, 0);
export const Z = new Vector3(0, 0, 1);
export const FULL_TURN = 2 * Math.PI;

/** The solver names sides as the voice does, and the voice's right lies along +x. */
export const SIDES = ['right', 'left'] as const;
export const SIGN = { right: 1, left: -1 } as const;
export const OTHER_SIDE = { right: 'left', left: 'right' } as const;

export function mapSides<Value>(getValue: (side: Side) => Value): Record<Side, Value> {
  return { right: getValue('right'), left: getValue('left') };
}

export function radians(degrees = 0): number {
  return MathUtils.degToRad(degrees);
}

export function createRotation(axis: Vector3, angle: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, angle);
}

/** Returns `angle` plus the multiple of `period` that brings it nearest to `centre`. */
export function wrapAngle(angle: number, centre: number, period = FULL_TURN): number {
  return angle - period * Math.round((angle - centre) / period);
}

export function toWorldPoint(bone: Bone, x: number, y: number, z: number): Vector3 {
  return new Vector3(x, y, z).applyQuaternion(bone.rotation).add(bone.position);
}

export function toWorldDirection(bone: Bone, axis: Vector3): Vector3 {
  return axis.clone().applyQuaternion(bone.rotation);
}

export function toLocalDirection(bone: Bone, direction: Vector3): Vector3 {
  return direction.clone().applyQuaternion(bone.rotation.clone().invert());
}

export function toLocalPoint(bone: Bone, point: Vector3): Vector3 {
  return toLocalDirection(bone, point.clone().sub(bone.position));
}

/** Returns the angle about the vertical from +z to `direction`. */
export function getHeading(direction: Vector3): number {
  return Math.atan2(direction.x, direction.z);
}

export function toLocalRotation(parent: Quaternion, rotation: Quaternion): Quaternion {
  return parent.clone().invert().multiply(rotation);
}

/** A ball joint: the limb swings from -y by the shortest way, then twists about its own length. */
export interface BallAngles {
  forward: number;
  out: number;
  twist: number;
}

export function createSwing(forward: number, out: number, side: Side): Quaternion {
  return createRotation(new Vector3(-forward, 0, SIGN[side] * out).normalize(), Math.hypot(forward, out));
}

/** The angles that lay a limb along a direction, with its +z turned towards `front`. */
export function computeBallAngles(along: Vector3, front: Vector3 | undefined, side: Side): BallAngles {
  const swing = Math.PI - along.angleTo(Y);
  const bearing = Math.atan2(SIGN[side] * along.x, along.z);
  const forward = swing * Math.cos(bearing);
  const out = swing * Math.sin(bearing);
  const unswung = front?.clone().applyQuaternion(createSwing(forward, out, side).invert()) ?? Z;
  return { forward, out, twist: SIGN[side] * Math.atan2(unswung.x, unswung.z) };
}

const MID_HIP_TWIST = Math.PI / 3;

/** The angles of a thigh, given its rotation within the pelvis. */
export function computeHipAngles(thigh: Quaternion, side: Side): BallAngles {
  const angles = computeBallAngles(Y.clone().negate().applyQuaternion(thigh), Z.clone().applyQuaternion(thigh), side);
  return { ...angles, twist: wrapAngle(angles.twist, MID_HIP_TWIST) };
}
