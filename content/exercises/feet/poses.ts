import { arm, arms, stand, type Leg, type Pose } from '../../poses';

export const parallelFlat: Pose = { ...stand.parallel, ...arms(arm.onHip) };

/** A standing leg with its heel lifted to a full demi-pointe and its knee bent by `knee` degrees. */
export function liftHeel(standingLeg: Leg, knee: number): Leg {
  return { ...standingLeg, heel: 52, knee };
}
