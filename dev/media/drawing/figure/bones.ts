import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import type { Bone } from '../../dancer/skeleton';
import type { RingPose } from './mesh';

export type Offset = readonly [x: number, y: number, z: number];

/** The dancer's own sides. `sign` is the direction of that side along x. */
export const SIDES = [
  { side: 'left', sign: 1 },
  { side: 'right', sign: -1 },
] as const;

const HINGE_BLEND_RADIUS = { open: 0.07, folded: 0.042 };
const FOLD_RADIANS = { from: MathUtils.degToRad(100), to: MathUtils.degToRad(150) };
const MAX_MITRE_RADIANS = MathUtils.degToRad(52);

export function toWorld(bone: Bone, [x, y, z]: Offset): Vector3 {
  return new Vector3(x, y, z).applyQuaternion(bone.rotation).add(bone.position);
}

export function toLocal(bone: Bone, point: Vector3): Vector3 {
  return point.clone().sub(bone.position).applyQuaternion(bone.rotation.clone().invert());
}

/** A rotation about x, then y, then z, in degrees. */
export function createRotation(x: number, y = 0, z = 0): Quaternion {
  const { degToRad } = MathUtils;
  return new Quaternion().setFromEuler(new Euler(degToRad(x), degToRad(y), degToRad(z), 'ZYX'));
}

export function createChildBone(parent: Bone, offset: Offset, rotation: Quaternion): Bone {
  return { position: toWorld(parent, offset), rotation: parent.rotation.clone().multiply(rotation) };
}

/** Translates `bone` along its own y axis. */
export function translateBone({ position, rotation }: Bone, y: number): Bone {
  return { position: new Vector3(0, y, 0).applyQuaternion(rotation).add(position), rotation };
}

/**
 * Returns the pose of the ring that lies `y` metres from `joint`. Within `blendRadius` of the joint the rotation is
 * interpolated from `lower` to `upper`, which rounds the bend.
 */
export function blendJoint(joint: Vector3, lower: Bone, upper: Bone, y: number, blendRadius: number): Bone {
  const rotation = lower.rotation.clone().slerp(upper.rotation, MathUtils.smoothstep(y, -blendRadius, blendRadius));
  return translateBone({ position: joint, rotation }, y);
}

/** From 0 to 1, as a knee or an elbow closes so far that its two sides press together. */
export function getFoldAmount(lower: Bone, upper: Bone): number {
  return MathUtils.smoothstep(lower.rotation.angleTo(upper.rotation), FOLD_RADIANS.from, FOLD_RADIANS.to);
}

/**
 * As `blendJoint`, for a knee or an elbow at the origin of `lower`. The inner half of the ring, on the side of z that
 * `creaseSign` gives, is mitred so that the limb keeps its thickness in the crease.
 */
export function blendHinge(lower: Bone, upper: Bone, y: number, creaseSign: number): RingPose {
  const blendRadius = MathUtils.lerp(HINGE_BLEND_RADIUS.open, HINGE_BLEND_RADIUS.folded, getFoldAmount(lower, upper));
  const ring = blendJoint(lower.position, lower, upper, y, blendRadius);
  if (Math.abs(y) >= blendRadius) return ring;

  const rigidRing = translateBone({ position: lower.position, rotation: (y < 0 ? lower : upper).rotation }, y);
  const tilt = Math.min(MAX_MITRE_RADIANS, ring.rotation.angleTo(rigidRing.rotation));
  const stretch = new Vector3(0, 0, 1 / Math.cos(tilt) - 1).applyQuaternion(ring.rotation);
  // The blended position alone makes the joint bulge, and the rigid one makes it pointed.
  const position = ring.position.lerp(rigidRing.position, 0.4);
  const toRigid = rigidRing.position.sub(position);
  const deform = (worldPosition: Vector3, localPosition: Vector3) => {
    const creaseWeight = (creaseSign * localPosition.z) / localPosition.length();
    if (creaseWeight > 0)
      worldPosition.addScaledVector(stretch, localPosition.z).addScaledVector(toRigid, creaseWeight);
  };
  return { position, rotation: ring.rotation, deform };
}
