import type { Arm, Leg, Pose } from '../movement/pose';
import { arm, arms } from './arms';
import { leg, legs } from './legs';
import { spine } from './trunk';

type Vocabulary = Record<string, Pose | ((amount: number) => Pose)>;

const seated = (rightLeg: Leg, leftLeg: Leg, hands: Arm): Pose => ({
  on: ['hips'],
  ...legs(rightLeg, leftLeg),
  ...arms(hands),
});
const feetFlat: Leg = { lift: 128, toward: 2, knee: 82, floor: 'sole' };

/** To spread into any upright pose: she sits on the front of a chair with her feet flat. */
export const seatedOnChair = {
  on: ['hips'],
  onChair: true,
  ...legs({ lift: 84, toward: 4, knee: 84, floor: 'sole' }),
} satisfies Partial<Pose>;

export const sit = {
  onChair: { ...seatedOnChair, ...arms(arm.on('thigh')) },
  long: seated(leg.along(), leg.along(), arm.fingertipsBeside),
  kneesBent: { ...seated(feetFlat, feetFlat, arm.on('knee')), tuck: 14 },
  butterfly: seated(leg.folded, leg.folded, arm.on('knee')),
  crossLegged: seated(
    { ...leg.bent([0.58, 0.2, 0.78], [-0.96, -0.3, -0.02]), floor: 'foot' },
    { ...leg.bent([0.6, 0.2, 0.76], [-0.93, -0.3, -0.24]), floor: 'foot' },
    arm.on('knee'),
  ),
  /** The right shin in front and the left folded behind. */
  mermaid: seated(
    { ...leg.bent([0.6, -0.06, 0.8], [-1, -0.05, -0.15]), floor: 'foot' },
    { ...leg.bent([0.4, -0.08, 0.9], [0.35, -0.03, -0.94]), point: 0.9, floor: 'foot' },
    arm.on('thigh'),
  ),
  /** The right leg long and the left folded in. */
  oneLegFolded: seated(leg.along(12), leg.folded, arm.fingertipsBeside),
  /** With this angle between the legs. */
  straddle: (angle: number) => seated(leg.along(angle / 2), leg.along(angle / 2), arm.on('thigh')),
  onHands: { ...seated(leg.along(), leg.along(), arm.palmBehind), pelvis: { forward: -22 }, head: { forward: 14 } },
  onForearms: {
    ...seated(leg.along(), leg.along(), arm.forearmDown),
    pelvis: { forward: -72 },
    ...spine({ forward: 32 }),
    head: { forward: 22 },
  },
} satisfies Vocabulary;

const allFours: Pose = { lying: 'front', ...legs(leg.underHip), ...arms(arm.palmDown) };
const backLeg = (lift: number): Leg => ({ ...leg.kneeling, lift, toward: 180, knee: 92 - lift });

/** In the lunges and splits the right leg is in front. */
export const kneel = {
  tall: { ...legs(leg.kneeling), ...arms(arm.hanging) },
  onHeels: { ...legs({ ...leg.kneeling, lift: 68, knee: 157 }), ...arms(arm.on('thigh')) },
  /** On the left knee, with both knees square. */
  half: { ...legs({ lift: 92, knee: 92, floor: 'sole' }, leg.kneeling), ...arms(arm.onHip) },
  /** `half` with the hips sunk forward until the back thigh slopes by this much. */
  lunge: (slope: number): Pose => ({
    ...legs({ lift: 90 + slope / 3, knee: 92 + slope / 2, floor: 'sole' }, backLeg(slope)),
    ...arms(arm.on('thigh', 'right')),
    tuck: -slope / 4,
  }),
  halfSplit: {
    ...legs({ lift: 60, point: -0.8, floor: 'foot' }, leg.kneeling),
    ...arms(arm.fingertipsDown),
    pelvis: { forward: 52 },
    ...spine({ forward: 30 }),
    head: { forward: -12 },
  },
  /** A front split on the fingertips, with this angle between the thighs. */
  split: (angle: number): Pose => {
    const gap = 180 - angle;
    return {
      ...legs({ lift: 87 - gap * 0.31, point: 0.8, floor: 'foot' }, backLeg(Math.min(83, 93 - gap * 0.69))),
      ...arms(arm.propped('fingertips', [Math.max(0.16, 0.7 - gap / 60), -1, 0.05])),
      pelvis: { forward: 32 + gap * 0.4 },
      ...spine({ forward: Math.min(10, gap - 36) }),
      head: { forward: -gap / 3 },
    };
  },
  /** The right shin folded in front and the left leg long behind. */
  pigeon: {
    ...legs({ ...leg.bent([0.35, -0.3, 0.9], [-0.8, -0.03, -0.6]), floor: 'shin' }, backLeg(73)),
    ...arms(arm.propped('fingertips', [0.3, -1, 0.3])),
    pelvis: { forward: 42 },
    ...spine({ forward: -22 }),
  },
  allFours,
  childsPose: {
    lying: 'front',
    ...legs({ ...leg.underHip, lift: 154, toward: 4, knee: 156 }),
    ...arms({ ...arm.propped('palm', [0.08, -0.45, 1]), elbow: [1, -0.5, 0] }),
    pelvis: { forward: -22 },
    lowerBack: { forward: 32 },
    upperBack: { forward: 20 },
    head: { forward: 5 },
  },
} satisfies Vocabulary;

const sideways: Pose = {
  lying: 'leftSide',
  ...legs({ lift: 5, toward: -90 }, { lift: 0, floor: 'foot' }),
  ...arms(
    { ...arm.straight([0, 1, 0], [-1, 0, 0]), inRoom: true },
    { ...arm.propped('palm', [0, -1, -0.1], 150), elbow: [-0.5, 0, 1] },
  ),
};
const sideForearm: Arm = {
  ...arm.bent([0, -1, 0], [1, -0.04, -0.2], [0, -1, 0]),
  floor: 'forearm',
  inRoom: true,
  fingers: 0,
};

export const plank = {
  onHands: { ...allFours, ...legs(leg.onToes) },
  onForearms: { ...allFours, ...legs(leg.onToes), ...arms(arm.forearmDown) },
  onKnees: { ...allFours, ...legs({ ...leg.underHip, lift: 4, knee: 38 }) },
  downwardDog: {
    lying: 'front',
    ...legs({ lift: 48, floor: 'sole', heel: 18 }),
    ...arms({ ...arm.propped('palm', [0.06, -0.72, 0.7]), elbow: [1, -0.5, -0.5] }),
    pelvis: { forward: 45 },
  },
  /** These three are on the left arm. */
  side: sideways,
  sideOnForearm: { ...sideways, leftArm: sideForearm },
  sideOnKnee: {
    ...sideways,
    ...legs(
      { lift: 22, toward: -85, knee: 85, point: 0.8 },
      { lift: 15, toward: 85, knee: 85, point: 0.8, floor: 'knee' },
    ),
    leftArm: sideForearm,
  },
  /** Face up on hands and feet, with the knees square. */
  reverseTable: {
    lying: 'back',
    ...legs({ lift: 4, knee: 90, floor: 'sole' }),
    ...arms(arm.palmDown),
    head: { forward: 20 },
  },
} satisfies Vocabulary;
