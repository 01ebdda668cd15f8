import { arm, arms, demiPlie, leg, legs, stand, type Leg, type Pose } from '../../poses';
import { croise } from '../../poses/epaulement';

export const fifthDemiPlie: Pose = { ...stand.fifth, ...demiPlie };
export const fifthCroise: Pose = { ...stand.fifth, ...croise };
export const narrowSecondOnDemiPointe: Pose = { ...legs(leg.standing(0.08)), ...arms(arm.lowSide), rise: 1 };
export const fondu = { plie: 45 };

/** On the left leg, with the arms to the sides. */
export function createRightLegPose(rightLeg: Leg): Pose {
  return { ...legs(rightLeg, leg.standing(0)), ...arms(arm.side) };
}

/** On the right leg, with the arms to the sides. */
export function createLeftLegPose(leftLeg: Leg): Pose {
  return { ...legs(leg.standing(0), leftLeg), ...arms(arm.side) };
}
