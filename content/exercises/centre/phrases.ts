import type { Movement } from '../../movement/movement';
import type { Simplification } from '../../movement/simplification';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  createLeftLegPose,
  createReach,
  fondu,
  leg,
  link,
  mirror,
  stand,
  through,
  type Pose,
  type Step,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import {
  arabesqueATerre,
  createSpottingPose,
  croiseFonduFront,
  croiseFourthPlie,
  croiseTenduBack,
  fifthCroise,
  firstPlie,
  fonduTenduSide,
  secondPlie,
  sideStep,
  turnPreparation,
} from './poses';

/** 12 counts: a whole turn to the right in eight steps, and a rest. */
export const spottedTurnKeys: Movement['keys'] = [
  at(0, createSpottingPose(0, 0)),
  through(1, createSpottingPose(45, -45), { turn: 45, steps: ['rightLeg'] }),
  through(2, createSpottingPose(0, -76), { turn: 45, steps: ['leftLeg'] }),
  through(3, createSpottingPose(45, -76), { turn: 45, steps: ['rightLeg'] }),
  through(4, createSpottingPose(0, 60), { turn: 45, steps: ['leftLeg'] }),
  through(5, createSpottingPose(45, 76), { turn: 45, steps: ['rightLeg'] }),
  through(6, createSpottingPose(0, 76), { turn: 45, steps: ['leftLeg'] }),
  through(7, createSpottingPose(45, 45), { turn: 45, steps: ['rightLeg'] }),
  at(8, createSpottingPose(0, 0), { turn: 45, steps: ['leftLeg'], hold: 4 }),
];

/** 12 counts: almost a quarter turn to the right and back, with the face to the front. */
export const spottedQuarterTurnKeys: Movement['keys'] = [
  at(0, createSpottingPose(0, 0)),
  through(1.5, createSpottingPose(38, -38), { turn: 38, steps: ['rightLeg'] }),
  at(3, createSpottingPose(0, -72), { turn: 38, steps: ['leftLeg'], hold: 3 }),
  through(7.5, createSpottingPose(38, -38), { turn: -38, steps: ['leftLeg'] }),
  at(9, createSpottingPose(0, 0), { turn: -38, steps: ['rightLeg'], hold: 3 }),
];

/** 16 counts: to the right, and back to the left. */
export const threeStepTurnKeys: Movement['keys'] = alternating(8, [
  at(0, turnPreparation),
  through(1, { ...sideStep, weightOnRight: 0.7, head: { turn: 50 } }),
  through(2.5, { ...sideStep, ...arms(arm.front), head: { turn: -50 } }, { turn: 180, steps: ['leftLeg'] }),
  through(4, { ...sideStep, head: gaze.right }, { turn: 180, steps: ['rightLeg'] }),
  at(5, createLeftLegPose(leg.tendu('side')), { hold: 1.5 }),
]);

/** The rhythm and arms of `threeStepTurnKeys`, without the turn. */
export const threeSideStepKeys: Movement['keys'] = alternating(8, [
  at(0, turnPreparation),
  through(1, { ...sideStep, head: gaze.right }),
  through(2.5, { ...stand.first, ...arms(arm.front), rise: 0.3, head: gaze.right }, { steps: ['leftLeg'] }),
  through(4, { ...sideStep, head: gaze.right }, { steps: ['rightLeg'] }),
  at(5, createLeftLegPose(leg.tendu('side')), { hold: 1.5 }),
]);

/** The preparation and relevé of a pirouette, as a low balance at the chair. */
export const supportedBalance: Simplification = {
  barre: 'oneHand',
  turnScale: 0,
  maxPlie: 32,
  maxRise: 0.45,
  maxRetire: 0.4,
  closeIn: 'third',
};

/** A fondu and `turns`, which travel right and last 6 counts in all, and then the same back to the left. */
export function createCrossingKeys(turns: Step[]): Movement['keys'] {
  const preparation = link(1, [at(1, { ...turnPreparation, ...fondu, rightLeg: createReach('side').rightLeg })]);
  return alternating(8, chainSteps(turnPreparation, [preparation, ...turns]).keys);
}

const HEEL_SHIFT_COUNT = 10;
const DEGREES_PER_HEEL_SHIFT = 360 / HEEL_SHIFT_COUNT;

/** A whole promenade to the left in `arabesque`, on a standing leg that is turned out by `turnout` degrees. */
export function createPromenadeKeys(arabesque: Pose, turnout: number): Movement['keys'] {
  const createPose = (turnoutLoss: number): Pose => ({
    ...arabesque,
    leftLeg: { ...arabesque.leftLeg, turnout: turnout - turnoutLoss },
  });
  const halfShift = DEGREES_PER_HEEL_SHIFT / 2;
  // In each count the body turns over the planted foot, and then the heel lifts and catches up.
  const heelShifts = Array.from({ length: HEEL_SHIFT_COUNT }, (_, index) => [
    through(index + 2.5, createPose(halfShift), { turn: -halfShift }),
    through(index + 2.75, { ...createPose(halfShift / 2), rise: 0.2 }, { turn: -halfShift / 2 }),
    through(index + 3, createPose(0), { turn: -halfShift / 2 }),
  ]);
  return [
    at(0, arabesqueATerre),
    at(2, createPose(0)),
    ...heelShifts.flat(),
    at(13, createPose(0)),
    at(15, arabesqueATerre, { hold: 1 }),
  ];
}

/** 8 bars forwards from `fifthCroise`: with the right foot, and then with the left. */
export const pasDeBasqueKeys: Movement['keys'] = alternating(4, [
  at(0, fifthCroise),
  through(0.65, croiseFonduFront),
  through(1.2, { ...fonduTenduSide, head: gaze.right }),
  through(1.55, secondPlie),
  through(2.1, firstPlie, { slides: ['leftLeg'] }),
  through(2.65, mirror(croiseFourthPlie), { steps: ['leftLeg'], slides: ['leftLeg'] }),
  at(3.2, { ...mirror(croiseTenduBack), ...arms(arm.lowSide) }),
]);
