import { arm, arms, stand, type Pose } from '../../poses';

export const parallelHandsOnHips: Pose = { ...stand.parallel, ...arms(arm.onHip) };

/** The left arm is forward, in opposition to the right leg. */
export const oppositionArms = arms(
  arm.bent([0.3, -1, -0.9], [0.1, -1, 0.3]),
  arm.bent([0.15, -1, 0.75], [-0.1, 0.65, 1]),
);
