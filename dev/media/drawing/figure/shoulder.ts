import { MathUtils, Vector3 } from 'three';
import type { Bone } from '../../dancer/skeleton';
import { toWorld } from './bones';

/** The left shoulder joint at rest, in the chest's frame. */
const REST_POSITION = { x: 0.143, y: -0.066, z: -0.008 };
/** The shoulder blade carries the root of an overhead arm this far towards the neck, in metres. */
const OVERHEAD_SHIFT = { inward: 0.032, up: 0.004 };
/** The torso follows only part of that shift, or it would narrow under the arm. */
const TORSO_SHIFT_FRACTION = 0.15;

/** Returns the offset of the drawn shoulder from the skeleton's joint. `sign` is 1 for the left side. */
export function getShoulderShift(chest: Bone, upperArm: Bone, sign: number): Vector3 {
  const armDirection = new Vector3(0, -1, 0).applyQuaternion(upperArm.rotation);
  const elevation = armDirection.dot(new Vector3(0, 1, 0).applyQuaternion(chest.rotation));
  return new Vector3(-sign * OVERHEAD_SHIFT.inward, OVERHEAD_SHIFT.up, 0)
    .multiplyScalar(MathUtils.smoothstep(elevation, -0.1, 0.85))
    .applyQuaternion(chest.rotation);
}

/** Returns the offset from its rest position of the torso's surface round the shoulder. */
export function getShoulderDisplacement(chest: Bone, upperArm: Bone, sign: number): Vector3 {
  const restPosition = toWorld(chest, [sign * REST_POSITION.x, REST_POSITION.y, REST_POSITION.z]);
  return getShoulderShift(chest, upperArm, sign)
    .multiplyScalar(TORSO_SHIFT_FRACTION)
    .add(upperArm.position)
    .sub(restPosition);
}
