import { arm, arms, lie, type Arm, type Pose } from '../../poses';

/** The elbow is drawn down beside the ribs, so that both arms make a W. */
export const retractedArm: Arm = { ...arm.bent([0.75, -0.7, -0.15], [0.45, 1, -0.1], [0, 0, 1]), shoulderForward: -1 };

export const proneArmsBeside: Pose = { ...lie.onFront, ...arms(arm.resting([0.3, -1, 0.1], [0, 0, 1])) };
export const proneArmsOverhead: Pose = { ...lie.onFront, ...arms(arm.resting([0.25, 1, 0.12], [0, 0, 1])) };
