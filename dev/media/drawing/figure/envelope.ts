import { Sphere } from 'three';
import { type ArmBones, type Bone, type LegBones, PROPORTIONS, type Skeleton } from '../../dancer/skeleton';
import { BUN_CENTRE } from './head';
import { placeOn } from './joints';

function ball(bone: Bone, radius: number, [x, y, z]: readonly [number, number, number] = [0, 0, 0]) {
  return new Sphere(placeOn(bone, x, y, z), radius);
}

function roundFoot({ foot, toes }: LegBones) {
  return [ball(foot, 0.03, [0, -0.036, -0.015]), ball(toes, 0.03), ball(toes, 0.018, [0, 0, PROPORTIONS.toes])];
}

function roundLeg({ thigh, shin }: LegBones) {
  return [ball(thigh, 0.09), ball(thigh, 0.09, [0, -0.2, 0]), ball(shin, 0.045), ball(shin, 0.05, [0, -0.2, 0])];
}

function roundArm({ upperArm, forearm, hand }: ArmBones) {
  return [
    ball(upperArm, 0.04),
    ball(upperArm, 0.035, [0, -0.135, 0]),
    ball(forearm, 0.025, [0, -0.115, 0]),
    ball(forearm, 0.03),
    ball(hand, 0.025),
    ball(hand, 0.04, [0, -0.125, 0.015]),
  ];
}

/** A few spheres that stand in for the dancer where her exact outline doesn't matter: framing and shadows. */
export function getEnvelope(skeleton: Skeleton) {
  const { pelvis, chest, head, legs, arms } = skeleton;
  return [
    ball(pelvis, 0.11, [0, 0.12, 0]),
    ball(chest, 0.12, [0, -0.15, 0.01]),
    ball(head, 0.11),
    ball(head, 0.05, BUN_CENTRE),
    ...[legs.left, legs.right].flatMap(roundLeg),
    ...[arms.left, arms.right].flatMap(roundArm),
    ...[legs.left, legs.right].flatMap(roundFoot),
  ];
}
