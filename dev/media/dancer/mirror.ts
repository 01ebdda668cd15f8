import { Quaternion, Vector3 } from 'three';
import type { ArmBones, Bone, LegBones, Skeleton } from './skeleton';

/** Reflects a skeleton and its chair in the plane x = 0. */
export function mirrorSkeleton({
  pelvis,
  spine,
  chest,
  neck,
  head,
  legs,
  arms,
  breath,
  gaze,
  hasClosedEyes,
  chair,
}: Skeleton): Skeleton {
  return {
    pelvis: mirrorBone(pelvis),
    spine: spine.map(mirrorBone),
    chest: mirrorBone(chest),
    neck: mirrorBone(neck),
    head: mirrorBone(head),
    legs: { left: mirrorLeg(legs.right), right: mirrorLeg(legs.left) },
    arms: { left: mirrorArm(arms.right), right: mirrorArm(arms.left) },
    breath,
    gaze: gaze && mirrorVector(gaze),
    hasClosedEyes,
    chair: chair && mirrorBone(chair),
  };
}

function mirrorVector({ x, y, z }: Vector3): Vector3 {
  return new Vector3(-x, y, z);
}

function mirrorBone({ position, rotation }: Bone): Bone {
  return {
    position: mirrorVector(position),
    rotation: new Quaternion(rotation.x, -rotation.y, -rotation.z, rotation.w),
  };
}

function mirrorLeg({ thigh, shin, foot, toes }: LegBones): LegBones {
  return { thigh: mirrorBone(thigh), shin: mirrorBone(shin), foot: mirrorBone(foot), toes: mirrorBone(toes) };
}

function mirrorArm({ upperArm, forearm, hand, fingerCurl }: ArmBones): ArmBones {
  return { upperArm: mirrorBone(upperArm), forearm: mirrorBone(forearm), hand: mirrorBone(hand), fingerCurl };
}
