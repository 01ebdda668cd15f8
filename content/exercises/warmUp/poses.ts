import { arm, arms, stand, type Pose } from '../../poses';

export const parallelHandsOnHips: Pose = { ...stand.parallel, ...arms(arm.onHip) };

/** The left arm is forward, in opposition to the right leg. */
export const oppositionArms = arms(
  arm.bent([0.15, -1, -0.45], [0, -1, 0.5]),
  arm.bent([0.15, -1, 0.5], [-0.1, 0.2, 1]),
);
