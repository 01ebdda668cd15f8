import { mapSides, type BallAngles } from './geometry';

/** One number for each of `JOINTS`: metres for the pelvis's place and a hip's hitch, radians for the joints. */
export type Angles = number[];

let slotCount = 0;
const slot = () => slotCount++;
const bend = () => ({ forward: slot(), right: slot(), turn: slot() });
const ball = () => ({ forward: slot(), out: slot(), twist: slot() });

export type BendJoint = ReturnType<typeof bend>;

/** Where each degree of freedom is kept in `Angles`. */
export const JOINTS = {
  root: { x: slot(), y: slot(), z: slot(), facing: slot(), pitch: slot(), roll: slot() },
  pelvis: bend(),
  lowerBack: bend(),
  upperBack: bend(),
  head: bend(),
  legs: mapSides(() => ({
    ...ball(),
    knee: slot(),
    ankle: slot(),
    ankleRoll: slot(),
    wing: slot(),
    toes: slot(),
    hitch: slot(),
  })),
  arms: mapSides(() => ({
    ...ball(),
    shrug: slot(),
    shoulderForward: slot(),
    elbow: slot(),
    pronation: slot(),
    wristSideways: slot(),
    wrist: slot(),
    fingers: slot(),
  })),
};

export function createJointArray(value: number): number[] {
  return new Array<number>(slotCount).fill(value);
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
