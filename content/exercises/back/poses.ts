import { arm, arms, lie, type Arm, type Pose } from '../../poses';

/** The elbow is drawn down beside the ribs, so that both arms make a W. */
export const retractedArm: Arm = { ...arm.bent([0.75, -0.7, -0.15], [0.45, 1, -0.1], [0, 0, 1]), shoulderForward: -1 };

/** Face down with the forehead lowered, since no hand is under it. */
export function createPronePose(armShape: Arm): Pose {
  return { ...lie.onFront, ...arms(armShape), head: { forward: 6 } };
}

export const proneArmsBeside = createPronePose(arm.resting([0.3, -1, 0.1], [0, 0, 1]));
export const proneArmsWide = createPronePose(arm.resting([1, 0, 0.12], [0, 0, 1]));
export const proneArmsOverhead = createPronePose(arm.resting([0.25, 1, 0.12], [0, 0, 1]));

/** Face down: out to the side, with the palm to the floor. */
export const armWide = arm.straight([1, 0, -0.1], [0, 0, 1]);

/** `lie.sphinx` with the elbows ahead of the shoulders, which halves the arch. */
export const lowSphinx: Pose = {
  ...lie.chestLifted(16),
  ...arms({
    ...arm.bent([0.15, -0.75, 0.7], [-0.1, -0.04, 1], [0, -1, 0]),
    floor: 'forearm',
    inRoom: true,
    fingers: 0,
  }),
  pelvis: { forward: -8 },
  head: { forward: -18 },
};

/** Face down: shows which arm and leg work, and the sideways movement of the arms. */
export const PRONE_DIAGONAL_VIEW = { yaw: 48, pitch: 36 };
