import type { Movement } from '../../movement/movement';
import {
  air,
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  demiPlie,
  fifthRightBehind,
  leg,
  legs,
  link,
  mirror,
  plieRightFront,
  releve,
  stand,
  type Pose,
  type Step,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

export const firstPlie: Pose = { ...stand.first, ...demiPlie };
export const firstHandsOnHips: Pose = { ...stand.first, ...arms(arm.onHip) };
export const plieHandsOnHips: Pose = { ...firstHandsOnHips, ...demiPlie };
export const thirdPlie: Pose = { ...stand.third, ...demiPlie };
export const thirdRise: Pose = { ...stand.third, ...releve };
export const brushFromFirst: Pose = {
  ...firstPlie,
  rightLeg: leg.tendu('side'),
  ...arms(arm.lowSide),
  head: gaze.right,
};
export const firstInAir: Pose = { ...air.first, ...arms(arm.onHip) };
export const springPoint: Pose = {
  ...firstHandsOnHips,
  plie: 42,
  rightLeg: leg.tendu(12),
  head: { right: 16, forward: 10 },
};
export const secondOnDemiPointe: Pose = {
  ...legs(leg.standing(0.17)),
  ...releve,
  ...arms(arm.allongeLow),
  head: gaze.right,
};

export const springPointKeys: Movement['keys'] = [
  at(0, firstHandsOnHips),
  at(1, plieHandsOnHips),
  at(1.5, firstInAir),
  at(2, springPoint, { hold: 1 }),
  at(3.5, firstInAir),
  at(4, mirror(springPoint), { hold: 1 }),
  at(5.5, firstInAir),
  at(6, plieHandsOnHips),
  at(7, firstHandsOnHips, { hold: 1 }),
];

/** From `startPose`: a plié and `jump`, which changes the feet, and then the same on the other side. */
export function createSideToSideKeys(jump: Step, startPose = fifthRightBehind): Movement['keys'] {
  return alternating(4, chainSteps(startPose, [link(1, [at(1, { ...startPose, ...demiPlie })]), jump]).keys);
}

/** Twice from fifth: a plié, `jump`, which lasts one count and keeps the right foot in front, and a stretch. */
export function createTwoJumpKeys(jump: Step): Movement['keys'] {
  const phrase = [link(1, [at(1, plieRightFront)]), jump, link(2, [at(1.5, stand.fifth)])];
  return chainSteps(stand.fifth, [...phrase, ...phrase]).keys;
}
