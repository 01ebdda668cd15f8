import { arm, arms, type Pose } from '../../poses';
import { createRollBackPose } from '../../poses/floorWork';

/** Seated with the feet flat, leaning back a little. */
export const holdingThighs: Pose = { ...createRollBackPose(30), ...arms(arm.on('backOfThigh')) };
