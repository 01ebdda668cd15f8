import { arm, arms, leg, legs, stand, type Pose } from '../../poses';
import { croise } from '../../poses/epaulement';

export const fifthCroise: Pose = { ...stand.fifth, ...croise };
export const narrowSecondOnDemiPointe: Pose = { ...legs(leg.standing(0.08)), ...arms(arm.lowSide), rise: 1 };

/** With the head still, since there is no arm for the eyes to follow. To spread into a pose. */
export const handsOnHips = { ...arms(arm.onHip), head: {} };

export const arabesqueATerre: Pose = { ...stand.arabesque(25), rightLeg: leg.tendu('back') };
