/** High enough to show the rings round the toes. */
export const KNEE_VIEW = { yaw: 0, pitch: 12 };
/** Turned far enough that a knee still looks bent when it rolls in. */
export const ROLLED_KNEE_VIEW = { yaw: -25, pitch: 18 };
