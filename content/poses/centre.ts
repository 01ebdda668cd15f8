import { mirror } from '../movement/mirror';
import type { Leg, Pose } from '../movement/pose';
import { arm, arms } from './arms';
import { leg, legs } from './legs';
import { demiPlie, stand } from './standing';

export const plieRightFront: Pose = { ...stand.fifth, ...demiPlie };
export const plieRightBehind = mirror(plieRightFront);
export const fifthRightBehind = mirror(stand.fifth);
/** A plié on one leg, to spread into a pose. */
export const fondu = { plie: 45 };

/** On the left leg, with the arms to the sides. */
export function createRightLegPose(rightLeg: Leg): Pose {
  return { ...legs(rightLeg, leg.standing(0)), ...arms(arm.side) };
}

/** On the right leg, with the arms to the sides. */
export function createLeftLegPose(leftLeg: Leg): Pose {
  return { ...legs(leg.standing(0), leftLeg), ...arms(arm.side) };
}

/**
 * The instant of a step at which the right foot takes her weight and the left pushes off. `right` and `forward` are the
 * metres from the left heel to the right one. She steps into a plié, or onto demi-pointe with a straight knee.
 */
export function createTransfer(onto: 'plie' | 'demiPointe', right: number, forward = 0): Pose {
  const isRising = onto === 'demiPointe';
  return {
    rightLeg: { ...leg.standing(right / 2, forward / 2), heel: isRising ? undefined : 0 },
    leftLeg: { ...leg.standing(right / 2, -forward / 2), knee: 25, isKneeFree: true },
    ...arms(arm.side),
    plie: isRising ? 0 : 42,
    rise: isRising ? 1 : 0.3,
    weightOnRight: isRising ? 0.45 : 0.6,
  };
}
