import { arm, arms, stand, type Pose } from '../../poses';

export const parallelFlat: Pose = { ...stand.parallel, ...arms(arm.onHip) };

/** The foot bears no weight: pinned as a `sole`, its rising heel would push the pelvis off the standing leg. */
export const rightBallOfFoot: Pose = {
  ...parallelFlat,
  rightLeg: { lift: 40, toward: 8, knee: 58, point: 0.5, toes: -1, floor: 'foot' },
};
