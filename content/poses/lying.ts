import type { Arm, Leg, Pose } from '../movement/pose';
import { arm, arms } from './arms';
import { leg, legs } from './legs';
import { spine } from './trunk';

const onBack: Pose = {
  lying: 'back',
  on: ['hips', 'shoulders', 'head'],
  ...legs(leg.long),
  ...arms(arm.restingBeside),
};
const kneesBent: Pose = { ...onBack, ...legs(leg.hooked) };

const underForehead: Arm = {
  ...arm.bent([0.5, 0.85, 0.28], [-1, 0.12, 0.03], [0, 0, 1]),
  floor: 'resting',
  fingers: 0,
};
const onFront: Pose = {
  lying: 'front',
  on: ['hips', 'shoulders'],
  ...legs({ ...leg.long, point: 1 }),
  ...arms(underForehead),
  head: { forward: 10 },
};
const arched = (lower: number, upper: number): Pose => ({
  ...onFront,
  on: ['hips'],
  lowerBack: { forward: -lower },
  upperBack: { forward: -upper },
  head: { forward: -8 },
});

const underHead: Arm = { reach: [0.06, 1, 0.12], bend: 8, palm: [-1, 0, 0], floor: 'resting', fingers: 0.5 };
const steadying: Arm = {
  ...arm.bent([-0.45, -0.55, 0.7], [-1, 0.55, 0.25], [-1, 0, 0]),
  floor: 'resting',
  wrist: -50,
  fingers: 0,
};
const onSide: Pose = {
  lying: 'leftSide',
  on: ['hips', 'shoulders'],
  ...legs({ lift: 7, toward: -90, point: 1 }, { ...leg.long, point: 1 }),
  ...arms(steadying, underHead),
  head: { right: -10 },
};
const drawnUp: Leg = { lift: 48, knee: 92, point: 0.6 };

/** On her side she lies on the left, so that the right leg is on top and works. */
export const lie = {
  onBack,
  kneesBent,
  tabletop: { ...onBack, ...legs(leg.tabletop) },
  /** Head and shoulder blades lifted. */
  curledUp: {
    ...kneesBent,
    on: ['hips', 'waist'],
    ...arms(arm.straight([0.15, -1, 0.65], [0, -0.6, -1])),
    lowerBack: { forward: 12 },
    upperBack: { forward: 36 },
    head: { forward: 20 },
  },
  bridge: {
    ...kneesBent,
    on: ['shoulders', 'head'],
    ...legs({ ...leg.hooked, lift: 0, knee: 95 }),
    upperBack: { forward: 12 },
    head: { forward: 35 },
  },
  /** Both knees dropped to the left, with the shoulders flat. */
  twisted: {
    ...onBack,
    ...legs(leg.bent([-1, -0.3, -0.05], [0.3, -1, -0.1]), {
      ...leg.bent([1, -0.3, -0.05], [-0.3, -1, -0.05]),
      floor: 'foot',
    }),
    ...arms(arm.restingWide),
    pelvis: { turn: -48 },
    ...spine({ turn: 48 }),
  },
  onFront,
  /** On her front with the palms beside the shoulders, ready to press up. */
  onFrontPalmsDown: {
    ...onFront,
    ...arms({ ...arm.propped('palm', [0.9, -1, -0.2]), bend: 148, elbow: [0.3, 0.7, -1] }),
    head: { forward: -8 },
  },
  /** On her front, with the chest raised this far by the back alone. */
  chestLifted: (angle: number): Pose => ({
    ...arched(angle / 2, angle / 2),
    ...arms(arm.straight([0.25, -1, -0.25], [0, 0, 1])),
  }),
  sphinx: { ...arched(26, 16), ...arms(arm.forearmDown), pelvis: { forward: -12 } },
  cobra: {
    ...arched(36, 24),
    ...arms({ ...arm.propped('palm', [0.12, -1, 0.55]), bend: 40 }),
    pelvis: { forward: -18 },
  },
  onSide,
  onSideKneesBent: { ...onSide, ...legs({ ...drawnUp, toward: -16 }, { ...drawnUp, toward: 5, floor: 'foot' }) },
  /** `onSideKneesBent` with the top knee opened and the feet together. */
  clam: {
    ...onSide,
    ...legs(leg.bent([0.45, -0.66, 0.6], [-0.68, -0.62, -0.5]), { ...drawnUp, toward: 5, floor: 'foot' }),
  },
  /** On her side, propped on the left forearm. */
  onElbow: {
    ...onSide,
    on: ['hips'],
    leftArm: { ...arm.bent([0, -1, -0.15], [1, -0.04, -0.2], [0, -1, 0]), floor: 'forearm', inRoom: true, fingers: 0 },
    rightArm: arm.onHip,
    pelvis: { right: 22 },
    lowerBack: { right: 20 },
    upperBack: { right: 8 },
    head: { right: 12 },
  },
} satisfies Record<string, Pose | ((angle: number) => Pose)>;
