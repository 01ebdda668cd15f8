import { Sphere } from 'three';
import { type ArmBones, type Bone, type LegBones, PROPORTIONS, type Skeleton } from '../../dancer/skeleton';
import { type Offset, toWorld } from './bones';

function createSphere(bone: Bone, radius: number, offset: Offset = [0, 0, 0]): Sphere {
  return new Sphere(toWorld(bone, offset), radius);
}

function getLegEnvelope({ thigh, shin, foot, toes }: LegBones): Sphere[] {
  return [
    createSphere(thigh, 0.085),
    createSphere(thigh, 0.075, [0, -0.2, 0]),
    createSphere(shin, 0.045),
    createSphere(shin, 0.05, [0, -0.2, 0]),
    createSphere(foot, 0.03, [0, -0.036, -0.015]),
    createSphere(foot, 0.024, [0, -0.04, 0.05]),
    createSphere(toes, 0.03),
    createSphere(toes, 0.018, [0, 0, PROPORTIONS.toes]),
  ];
}

function getArmEnvelope({ upperArm, forearm, hand, fingerCurl }: ArmBones): Sphere[] {
  return [
    createSphere(upperArm, 0.04),
    createSphere(upperArm, 0.035, [0, -0.135, 0]),
    createSphere(forearm, 0.025, [0, -0.115, 0]),
    createSphere(forearm, 0.03),
    createSphere(hand, 0.025),
    createSphere(hand, 0.028, [0, -0.133, 0.02 * Math.min(1, fingerCurl)]),
  ];
}

/** Returns spheres that approximate either dancer, without the chair, for framing and shadows. */
export function getEnvelope({ pelvis, chest, head, legs, arms }: Skeleton): Sphere[] {
  return [
    createSphere(pelvis, 0.11, [0, 0.12, 0]),
    createSphere(chest, 0.12, [0, -0.15, 0.01]),
    createSphere(head, 0.11),
    // The bun.
    createSphere(head, 0.045, [0, 0.1, -0.072]),
    ...[legs.left, legs.right].flatMap(getLegEnvelope),
    ...[arms.left, arms.right].flatMap(getArmEnvelope),
  ];
}
