import { addScaled } from '../movement/directions';
import type { Arm, Direction, Leg, Pose } from '../movement/pose';
import { arm, arms } from './arms';
import { leg, legs } from './legs';
import { lie } from './lying';

/** Degrees. `flexion` and `abduction` aim the hip-to-ankle axis, so changing `knee` moves the ankle along that axis. */
interface LegAxisOptions extends Pick<Leg, 'knee' | 'point' | 'floor'> {
  /** 0 continues the line of the body; negative values are behind it. */
  flexion?: number;
  /** Away from the midline. The default brings the heels together. */
  abduction?: number;
  /** Outward rotation about the axis: 0 is parallel at any `flexion` and `abduction`. */
  turnout?: number;
}

const HEELS_TOGETHER_ABDUCTION = -2;
const DEFAULT_TURNOUT = 50;

/** `from` and `to` must be perpendicular unit vectors. */
function rotateDirection(from: Direction, to: Direction, degrees: number): Direction {
  const angle = (degrees * Math.PI) / 180;
  return addScaled(addScaled([0, 0, 0], from, Math.cos(angle)), to, Math.sin(angle));
}

/** A leg that bears no weight. With no options it is straight, turned out and pointed, in first position. */
export function createLeg({
  flexion = 0,
  abduction = HEELS_TOGETHER_ABDUCTION,
  turnout = DEFAULT_TURNOUT,
  knee = 0,
  point = 1,
  floor,
}: LegAxisOptions = {}): Leg {
  const sagittalAxis = rotateDirection([0, -1, 0], [0, 0, 1], flexion);
  const anterior = rotateDirection([0, -1, 0], [0, 0, 1], flexion + 90);
  const axis = rotateDirection(sagittalAxis, [1, 0, 0], abduction);
  const lateral = rotateDirection(sagittalAxis, [1, 0, 0], abduction + 90);
  const kneecap = rotateDirection(anterior, lateral, turnout);
  const thigh = rotateDirection(axis, kneecap, knee / 2);
  // `leg.bent` derives the hip rotation from the shin, so it gets a perpendicular shin even when `knee` is 0.
  const perpendicularShin = rotateDirection(axis, kneecap, knee / 2 - 90);
  return { ...leg.bent(thigh, perpendicularShin), knee, point, floor };
}

/** `leg.tabletop` with the thigh inclined away from the midline by `abduction` degrees, and the shin still level. */
export function createTabletopLeg(abduction: number): Leg {
  return { ...leg.bent(rotateDirection([0, 0, 1], [1, 0, 0], abduction), [0, -1, 0]), point: leg.tabletop.point };
}

/** On her back, with the arms on the floor in a low V. */
export function createSupinePose(rightLeg: Leg, leftLeg?: Leg): Pose {
  return { ...lie.onBack, ...legs(rightLeg, leftLeg), ...arms(arm.resting([0.6, -1, -0.1], [0, 0, -1])) };
}

/** On her back, with the head and shoulder blades lifted. Flattening the waist raises the legs about 12° more. */
export function createCurlPose(rightLeg: Leg, leftLeg?: Leg): Pose {
  return { ...lie.curledUp, ...legs(rightLeg, leftLeg) };
}

/** `arm.front` raised to clear bent knees when the back is rounded. */
const armFrontAtChestHeight: Arm = { ...arm.front, reach: [-0.03, -0.12, 1] };

/** Seated with the soles down, the pelvis rolled back by `recline` degrees and the back rounded. */
export function createRollBackPose(recline: number): Pose {
  return {
    on: ['hips'],
    ...legs({ lift: 124, toward: 2, knee: 74, floor: 'sole' }),
    ...arms(armFrontAtChestHeight),
    pelvis: { forward: -recline },
    lowerBack: { forward: recline * 0.36 },
    upperBack: { forward: recline * 0.26 },
    head: { forward: recline * 0.2 },
  };
}

/** On her back: shows the turnout and sideways movement of raised legs without centring on her seat. */
export const VIEW_FROM_HEAD = { yaw: 165, pitch: 26 };
/** Shows movement parallel to the floor, and whether the hips and shoulders stay square. */
export const OVERHEAD_VIEW = { yaw: 90, pitch: 68 };
