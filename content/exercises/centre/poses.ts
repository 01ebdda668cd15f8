import { arm, arms, leg, legs, stand, type Pose } from '../../poses';
import { croise } from '../../poses/epaulement';

export const fifthCroise: Pose = { ...stand.fifth, ...croise };
export const narrowSecondOnDemiPointe: Pose = { ...legs(leg.standing(0.08)), ...arms(arm.lowSide), rise: 1 };
