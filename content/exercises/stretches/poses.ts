import { arm, arms, leg, legs, sit, type Arm, type Leg, type Pose } from '../../poses';

/** Feet parallel, the right heel `length` metres ahead of the left, and the left heel raised by `backHeel` degrees. */
export function createStride(length: number, backHeel: number, frontKnee = 0): Pose {
  return {
    ...legs(
      { ...leg.standingParallel(0.09, length / 2), knee: frontKnee },
      { ...leg.standingParallel(0.09, -length / 2), heel: backHeel },
    ),
    ...arms(arm.onHip),
  };
}

/** The right heel on the floor `length` metres ahead, with its toes up, and the left knee soft. */
export function createHeelForwardPose(length: number): Pose {
  return {
    ...legs(
      { ...leg.standingParallel(0.09, length / 2), heel: -32, knee: 0 },
      { ...leg.standingParallel(0.09, -length / 2), knee: 32 },
    ),
    ...arms(arm.onHip),
    weightOnRight: 0.25,
  };
}

/** In metres, from heel to heel. */
export const LUNGE_LENGTH = 0.64;
/** These two replace the half kneel and the kneeling lunge in easier variants. */
export const standingLungeStart = createStride(LUNGE_LENGTH, 16);
export const standingLunge: Pose = { ...createStride(LUNGE_LENGTH, 32, 34), tuck: 1 };

/** `arm.on('thigh')` with the elbow hanging, for sitting on the floor, where the thigh is close to the shoulder. */
export const handOnThigh: Arm = { ...arm.on('thigh'), elbow: [0.4, -1, -0.6] };

/** Touches the floor behind her as she sits, and bears no weight. */
export const fingertipsBehind: Arm = { ...arm.fingertipsBeside, reach: [0.55, -1, -0.55] };

/** Seated, with `angle` degrees between the legs and both knees bent by `knee`. */
export function createSoftStraddle(angle: number, knee: number): Pose {
  return {
    ...sit.straddle(angle),
    ...legs({ ...leg.along(angle / 2), lift: 87 + knee / 2, knee, point: -0.2 }),
    ...arms(handOnThigh),
  };
}

/** A hand that glides along the floor in front of her. `forward` is the arm's horizontal run per unit of drop. */
export function createGlidingArm(forward: number): Arm {
  return { ...arm.fingertipsBeside, reach: [0.1 * forward, -1, forward], elbow: [1, 0, -0.4], wrist: -25 };
}

/**
 * A leg whose ankle rests on the other thigh, just above the knee, when that thigh has a `lift` of `supportLift`.
 * `kneeHeight` is in metres above the front of that thigh: at 0.09 the shin is square across it.
 */
export function createFigureFourLeg(supportLift: number, kneeHeight: number): Leg {
  const angle = (supportLift * Math.PI) / 180;
  const toBodyFrame = (out: number, along: number, above: number) =>
    [
      out,
      above * Math.sin(angle) - along * Math.cos(angle),
      along * Math.sin(angle) + above * Math.cos(angle),
    ] as const;
  const ankle = { out: -0.21, along: 0.36, above: 0.09 };
  // A linear fit of the circle that the knee follows about the line from hip to ankle.
  const knee = { out: 0.245 - 0.23 * kneeHeight, along: 0.4 - 0.38 * kneeHeight };
  const thigh = toBodyFrame(knee.out, knee.along, kneeHeight);
  const shin = toBodyFrame(ankle.out - knee.out, ankle.along - knee.along, ankle.above - kneeHeight);
  return { ...leg.bent(thigh, shin), point: -0.3 };
}

/** Shows whether the hips are square in a lunge or a front split. */
export const SQUARE_HIPS_VIEW = { yaw: 35, pitch: 16 };
/** For a forward lean in a seated straddle of up to 90°: the main camera shows the lean, and the second the V. */
export const STRADDLE_HINGE_VIEWS = { view: { yaw: 76, pitch: 28 }, alternateView: { yaw: 0, pitch: 42 } };
/** On her back with the legs open in the air: both cameras are towards her head. */
export const SUPINE_STRADDLE_VIEWS = { view: { yaw: 158, pitch: 22 }, alternateView: { yaw: 125, pitch: 8 } };
