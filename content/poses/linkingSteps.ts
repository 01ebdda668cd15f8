import { mirror, mirrorKey } from '../movement/mirror';
import { at, through, type Key } from '../movement/movement';
import type { Pose } from '../movement/pose';
import { step, type Step } from '../movement/steps';
import { arm, arms } from './arms';
import {
  createLeftLegPose,
  createRightLegPose,
  createTransfer,
  fondu,
  plieRightBehind,
  plieRightFront,
} from './centre';
import { gaze } from './epaulement';
import { leg, legs } from './legs';
import { air, demiPlie, releve, stand } from './standing';

type Direction = 'front' | 'side' | 'back';

/** In degrees. Over a fondu, each keeps the pointed toes just off the floor. */
const REACH_LIFT = { front: 44, side: 42, back: 38 };
const THIRD_ARMS = arms(arm.frontCentred, arm.side);

/** In fondu on the left leg, with the right reaching in `direction`: where a tombé, balancé or waltz step starts. */
export function createReach(direction: Direction): Pose {
  const { pelvis, lowerBack, upperBack } = stand.arabesque(direction === 'back' ? REACH_LIFT.back : 0);
  return {
    ...createRightLegPose(leg.extended(direction, REACH_LIFT[direction])),
    ...fondu,
    pelvis,
    lowerBack,
    upperBack,
  };
}

/** The stance is as in `leg.standing`, for the right foot. */
function createChasse(out: number, forward: number, finish: Pose): Step {
  const open = { ...legs(leg.standing(out, forward), leg.standing(out, -forward)), ...arms(arm.front), plie: 48 };
  return step('chasse', 2, [through(0.6, plieRightFront), through(1.3, open, { slides: ['rightLeg'] }), at(2, finish)]);
}

/** Down onto the right foot, up onto the left, and down again. The left leg then reaches in `nextDirection`. */
function createBalance(transfer: Pose, carriage: Partial<Pose>, nextDirection: Direction): Step {
  const down = { ...createLeftLegPose(leg.couDePied('back')), plie: 40, ...carriage };
  return step('balance', 1, [
    through(0.13, transfer),
    at(0.42, { ...stand.sousSus, rise: 0.85, weightOnRight: 0.3, ...carriage }, { steps: ['leftLeg'] }),
    through(0.7, down),
    through(1, mirror(createReach(nextDirection))),
  ]);
}

/** One bar of down, up, up that starts on the right foot, travels along `sign` times her front and turns by `turn`. */
function createWaltzKeys(sign: 1 | -1, turn: number): Key[] {
  const up = { ...legs(leg.standing(0.06)), ...releve, ...arms(arm.front) };
  const travellingUp = { ...up, ...legs(leg.standing(0, -0.08 * sign), leg.standing(0, 0.08 * sign)) };
  const second = turn ? up : travellingUp;
  const isNextForward = sign > 0 === (turn === 0);
  return [
    through(0.13, createTransfer('plie', 0, 0.34 * sign)),
    through(0.44, second, { steps: ['leftLeg'], turn: turn / 2 }),
    through(0.72, mirror(second), { steps: ['rightLeg'], turn: turn / 2 }),
    through(1, mirror(createReach(isNextForward ? 'front' : 'back'))),
  ];
}

function createTombe(right: number, forward: number, trailing: Direction): Step {
  return step('tombe', 1, [
    through(0.55, createTransfer('plie', right, forward)),
    at(1, mirror(createReach(trailing))),
  ]);
}

/** The arms, trunk and head of a balancé, to spread into a pose. */
export const leanRight = {
  // The trailing arm is overhead, because in front it would lie across the bodice.
  ...arms(arm.side, arm.overhead),
  upperBack: { right: 12, turn: 6 },
  head: { turn: 18, right: 6 },
};
export const leanForward = {
  ...arms({ ...arm.allongeFront, reach: [0.1, 0.6, 1] }, arm.allongeBack),
  pelvis: { forward: 10 },
  upperBack: { forward: -8 },
  head: gaze.up,
} satisfies Partial<Pose>;
const leanOverArm = { ...arms(arm.side, arm.frontCentred), upperBack: { forward: 12 }, head: gaze.hands };

/** Each leads with the right foot. A step of one count in 3/4 is one bar. */
export const linkingStep = {
  /** From fifth, right in front, through fourth, onto the right leg with the left pointed behind. */
  chasseForward: createChasse(-0.02, 0.19, {
    ...mirror({ ...stand.arabesque(24), rightLeg: leg.tendu('back') }),
    rightLeg: leg.standing(0),
  }),
  /** From fifth, right in front, through second, onto the right leg with the left pointed to the side. */
  chasseSide: createChasse(0.2, 0, createLeftLegPose(leg.tendu('side'))),
  /** The sprung chassé, forwards. It starts and ends in `createReach('front')`. */
  chasseSaute: step('chasse', 2, [
    through(0.7, { ...createTransfer('plie', 0, 0.36), ...THIRD_ARMS, ...demiPlie }),
    at(1.35, { ...air.fifth, ...THIRD_ARMS }),
    at(2, { ...createReach('front'), ...THIRD_ARMS }, { travel: { forward: 0.3 } }),
  ]),
  /** From `createReach('side')` into fondu on the right leg. */
  tombeSide: createTombe(0.42, 0, 'side'),
  /** From `createReach('front')` into fondu on the right leg. */
  tombeForward: createTombe(0, 0.42, 'back'),
  /** From fondu on the right leg: behind, side, in front, travelling right, into `plieRightBehind`. */
  pasDeBourree: step('pas-de-bourree', 2, [
    through(0.7, { ...stand.sousSus, ...arms(arm.lowSide) }),
    through(1.35, { ...legs(leg.standing(0.11)), ...releve, ...arms(arm.lowSide) }, { steps: ['rightLeg'] }),
    at(2, plieRightBehind, { steps: ['leftLeg'] }),
  ]),
  /** From `createReach('side')` to its mirror image. */
  balanceSide: createBalance(createTransfer('plie', 0.42), leanRight, 'side'),
  /** From `createReach('front')`. The mirrored `balanceBack` follows it. */
  balanceForward: createBalance(createTransfer('plie', 0, 0.42), leanForward, 'back'),
  /** From `createReach('back')`. The mirrored `balanceForward` follows it. */
  balanceBack: createBalance(createTransfer('plie', 0, -0.42), leanOverArm, 'front'),
  /** From `createReach('front')` to its mirror image. */
  waltzStep: step('waltz-step', 1, createWaltzKeys(1, 0)),
  /** From `createReach('back')` to its mirror image. */
  waltzStepBack: step('waltz-step', 1, createWaltzKeys(-1, 0)),
  /** A whole turn to the right in two bars, travelling forwards. It starts and ends in `createReach('front')`. */
  waltzTurn: step('waltz-turn', 2, [
    ...createWaltzKeys(1, 180),
    ...createWaltzKeys(-1, -180).map((key) => ({ ...mirrorKey(key), count: key.count + 1 })),
  ]),
} satisfies Record<string, Step>;
