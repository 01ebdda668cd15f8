import { Quaternion, Vector3 } from 'three';
import type { ArmBones, Bone, LegBones, Skeleton } from './skeleton';

/** The same posture on the other side. */
export function mirrorSkeleton({ pelvis, spine, chest, neck, head, legs, arms, breath }: Skeleton): Skeleton {
  return {
    pelvis: bone(pelvis),
    spine: spine.map(bone),
    chest: bone(chest),
    neck: bone(neck),
    head: bone(head),
    legs: { left: leg(legs.right), right: leg(legs.left) },
    arms: { left: arm(arms.right), right: arm(arms.left) },
    breath,
  };
}

function bone({ position, rotation }: Bone): Bone {
  return {
    position: new Vector3(-position.x, position.y, position.z),
    rotation: new Quaternion(rotation.x, -rotation.y, -rotation.z, rotation.w),
  };
}

function leg({ thigh, shin, foot, toes }: LegBones): LegBones {
  return { thigh: bone(thigh), shin: bone(shin), foot: bone(foot), toes: bone(toes) };
}

function arm({ upperArm, forearm, hand, fingerCurl }: ArmBones): ArmBones {
  return { upperArm: bone(upperArm), forearm: bone(forearm), hand: bone(hand), fingerCurl };
}
