import type { ViewSpec } from '../../movement/movement';
import { arm, arms, leg, legs, stand, type Arm, type Pose } from '../../poses';
import { croise, gaze } from '../../poses/epaulement';

/** Turned far enough to show the space inside arms that are rounded in front, and not so far that second position droops. */
export const ROUNDED_ARMS_VIEW: ViewSpec = { yaw: -26, pitch: 2 };
/** Sees a dancer in croisé from the angle of `ROUNDED_ARMS_VIEW`. */
export const CROISE_VIEW: ViewSpec = { yaw: 14, pitch: 2 };
export const UPPER_BODY_DIAGONAL_VIEW: ViewSpec = { yaw: -36, pitch: 0, closeUp: 'upperBody' };
/** Shows how far in front of the body the hands are. */
export const UPPER_BODY_PROFILE_VIEW: ViewSpec = { yaw: -70, pitch: 0, closeUp: 'upperBody' };
/** Shows the shoulder blades and the points of the elbows. */
export const UPPER_BODY_REAR_VIEW: ViewSpec = { yaw: 180, closeUp: 'upperBody' };

export const firstArmsFront: Pose = { ...stand.first, ...arms(arm.front), head: gaze.hands };
export const firstArmsSide: Pose = { ...stand.first, ...arms(arm.side) };
export const firstDemiSeconde: Pose = { ...stand.first, ...arms(arm.lowSide) };
export const secondArmsSide: Pose = { ...stand.second, ...arms(arm.side) };
export const fifthCroise: Pose = { ...stand.fifth, ...croise };

/** An uncrossed fourth with little turnout, and the right foot in front. */
export const openFourthLegs = legs(
  { ...leg.standing(0.07, 0.18), turnout: 30 },
  { ...leg.standing(0.07, -0.18), turnout: 30 },
);
export const cambreBack = { lowerBack: { forward: -12 }, upperBack: { forward: -30 } };

/** The elbow leads upwards and the hand trails. `slope` is the wrist's height per unit of sideways reach. */
export function createRisingSwanArm(slope: number): Arm {
  return { reach: [1, slope, 0.12], bend: 34, elbow: [-slope, 1, -1], palm: [slope, -1, 0], wrist: 45, fingers: 0.8 };
}

/** The elbow leads downwards and the hand trails. `slope` is the wrist's height per unit of sideways reach. */
export function createFallingSwanArm(slope: number): Arm {
  return { ...createRisingSwanArm(slope), bend: 40, elbow: [slope, -1, -1], wrist: -38, fingers: 0.4 };
}

export const swanArm = {
  low: { reach: [0.4, -1, 0.1], bend: 14, elbow: [0.3, 0, -1], palm: [-1, -0.4, 0], wrist: -28, fingers: 0.6 },
  /** Overhead, with the backs of the wrists facing each other. */
  high: { reach: [-0.15, 1, 0.08], bend: 30, elbow: [1, 0, -0.7], palm: [1, 0, 0], wrist: 62, fingers: 0.7 },
  back: { reach: [1, 0.35, -0.55], bend: 16, elbow: [-0.3, 0.3, -1], palm: [0, -1, 0], wrist: 25, fingers: 0.6 },
  crossedAbove: { reach: [-0.3, -0.6, 1], bend: 14, elbow: [1, 0, 0], palm: [0, -1, 0], wrist: 25, inRoom: true },
  crossedBelow: { reach: [-0.32, -0.78, 1], bend: 14, elbow: [1, 0, 0], palm: [0, -1, 0], wrist: 25, inRoom: true },
} satisfies Record<string, Arm>;
