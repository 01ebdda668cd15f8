import { mapSides, type BallAngles } from './geometry';

/** One number for each of `JOINTS`: metres for the pelvis's position and a hip's hitch, radians for the joints. */
export type Angles = number[];

let jointCount = 0;
const allocateIndex = () => jointCount++;
const allocateBend = () => ({ forward: allocateIndex(), right: allocateIndex(), turn: allocateIndex() });
const allocateBall = () => ({ forward: allocateIndex(), out: allocateIndex(), twist: allocateIndex() });

export type BendJoint = ReturnType<typeof allocateBend>;

/** The index of each degree of freedom in `Angles`. */
export const JOINTS = {
  root: {
    x: allocateIndex(),
    y: allocateIndex(),
    z: allocateIndex(),
    facing: allocateIndex(),
    pitch: allocateIndex(),
    roll: allocateIndex(),
  },
  pelvis: allocateBend(),
  lowerBack: allocateBend(),
  upperBack: allocateBend(),
  head: allocateBend(),
  eyes: { forward: allocateIndex(), turn: allocateIndex(), closure: allocateIndex() },
  legs: mapSides(() => ({
    ...allocateBall(),
    knee: allocateIndex(),
    ankle: allocateIndex(),
    ankleRoll: allocateIndex(),
    wing: allocateIndex(),
    toes: allocateIndex(),
    hitch: allocateIndex(),
  })),
  arms: mapSides(() => ({
    ...allocateBall(),
    shrug: allocateIndex(),
    shoulderForward: allocateIndex(),
    elbow: allocateIndex(),
    pronation: allocateIndex(),
    wristSideways: allocateIndex(),
    wrist: allocateIndex(),
    fingers: allocateIndex(),
  })),
};

export function createJointArray(value: number): number[] {
  return new Array<number>(jointCount).fill(value);
}

export function read(values: readonly number[], index: number): number {
  return values[index] ?? 0;
}

export function add(values: number[], index: number, amount: number): void {
  values[index] = read(values, index) + amount;
}

export function setBall(angles: Angles, joint: BallAngles, { forward, out, twist }: BallAngles): void {
  angles[joint.forward] = forward;
  angles[joint.out] = out;
  angles[joint.twist] = twist;
}
