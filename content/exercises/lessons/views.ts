import type { Barre } from '../../movement/barre';

/** High enough to show the rings round the toes. */
export const KNEE_VIEW = { yaw: 0, pitch: 12 };
/** Turned far enough that a knee still looks bent when it rolls in. */
export const ROLLED_KNEE_VIEW = { yaw: -25, pitch: 18 };

/** The chair is level with her hips, so that a camera in profile shows a leg to the front against the wall. */
export const PROFILE_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.48, forward: 0.04, facing: -90 } };
