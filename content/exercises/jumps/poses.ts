import type { Movement } from '../../movement/movement';
import {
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
  plieRightBehind,
  releve,
  stand,
  type Pose,
  type Step,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

export const firstPlie: Pose = { ...stand.first, ...demiPlie };
export const firstHandsOnHips: Pose = { ...stand.first, ...arms(arm.onHip) };
export const plieHandsOnHips: Pose = { ...firstHandsOnHips, ...demiPlie };
export const secondOnDemiPointe: Pose = {
  ...legs(leg.standing(0.17)),
  ...releve,
  ...arms(arm.allongeLow),
  head: gaze.right,
};

/** From fifth with the right foot behind: a plié and `jump`, which changes the feet, and then the same to the left. */
export function createSideToSideKeys(jump: Step): Movement['keys'] {
  return alternating(4, chainSteps(fifthRightBehind, [link(1, [at(1, plieRightBehind)]), jump]).keys);
}
