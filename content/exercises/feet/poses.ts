import { arm, arms, stand, type Pose } from '../../poses';

export const parallelFlat: Pose = { ...stand.parallel, ...arms(arm.onHip) };
