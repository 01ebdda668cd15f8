import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import type { Bone } from '../../dancer/skeleton';

/** Each of the dancer's sides, with the way that it lies along x. */
export const SIDES = [
  { side: 'left', outward: 1 },
  { side: 'right', outward: -1 },
] as const;

export function placeOn(bone: Bone, x: number, y: number, z: number) {
  return new Vector3(x, y, z).applyQuaternion(bone.rotation).add(bone.position);
}

/** A turn about x, then z, in degrees. */
export function tilt(aboutX: number, aboutZ = 0) {
  return new Quaternion().setFromEuler(new Euler(MathUtils.degToRad(aboutX), 0, MathUtils.degToRad(aboutZ), 'ZYX'));
}

export function attached(bone: Bone, [x, y, z]: readonly [number, number, number], turn: Quaternion): Bone {
  return { position: placeOn(bone, x, y, z), rotation: bone.rotation.clone().multiply(turn) };
}

export function slid(bone: Bone, along: number): Bone {
  return { position: placeOn(bone, 0, along, 0), rotation: bone.rotation };
}

/**
 * The ring that lies `along` y from a joint. Within `softness` metres of it rings fan from one bone's turn to the
 * other's, which rounds the bend and leaves no seam.
 */
export function roundJoint(joint: Vector3, below: Bone, above: Bone, along: number, softness: number) {
  const rotation = below.rotation.clone().slerp(above.rotation, MathUtils.smoothstep(along, -softness, softness));
  return slid({ position: joint, rotation }, along);
}
