import { threeSideStepKeys } from '../exercises/centre/phrases';
import { bourreeCarriage, sideStep, turnPreparation } from '../exercises/centre/poses';
import { createBourree } from '../exercises/centre/steps';
import { firstPlie, secondOnDemiPointe } from '../exercises/jumps/poses';
import {
  arm,
  arms,
  at,
  demiPlie,
  fifthRightBehind,
  jeteLanding,
  leg,
  legs,
  link,
  plieRightBehind,
  plieRightFront,
  releve,
  stand,
  step,
  through,
  turnStep,
  withCounts,
  withPose,
  type Pose,
  type Step,
} from '../poses';
import { gaze } from '../poses/epaulement';
import {
  createArabesquePose,
  createChasseArabesque,
  createPreparatoryPlie,
  createSousSus,
  moveTo,
  tenduToFront,
} from './basicSteps';
import {
  createDeveloppeToArabesque,
  createPenche,
  createPromenade,
  croiseArabesqueArms,
  PROFILE_FACING,
  SISSONNE_FACING,
  STANDARD_STEPS,
  type StepSet,
} from './standardSteps';
import { extractStep, withFacing, withTransforms } from './stepModifiers';

/** In degrees. Both corners together stay within the quarter turn that needs no `balance` caution. */
const CORNER_FACING = 42;
/** `sideStep` is narrow enough to turn in, so without this the variant's side steps would hardly travel. */
const WIDE_STEPS = { stanceScale: 1.6 };
/** Cancels the variant's narrowing, under which a fourth would look closed from the front. */
const FULL_STANCE = { stanceScale: 1.25 };

const thirdArms = { ...arms(arm.frontCentred, arm.side), head: gaze.right };
const brush: Pose = { ...plieRightBehind, rightLeg: leg.tendu('side'), ...arms(arm.lowSide), head: gaze.right };
const fourthOnDemiPointe: Pose = {
  ...legs(leg.standing(0, 0.16), leg.standing(0, -0.16)),
  ...releve,
  ...arms(arm.front),
};
const slightPenche: Pose = {
  ...createArabesquePose(43, PROFILE_FACING),
  pelvis: { forward: 32 },
  lowerBack: { forward: -5 },
  head: gaze.up,
};

function createRiseFromPlie(plie: Pose): Step {
  return step('rise', 2, [at(1, { ...plie, ...releve }), at(2, plie)]);
}

/** The right foot steps out to second, and back into `closing`. */
function createStepOut(closing: Pose): Step {
  return link(2, [
    at(1, { ...stand.second, ...demiPlie, ...arms(arm.lowSide) }, { steps: ['rightLeg'] }),
    at(2, closing, { steps: ['rightLeg'] }),
  ]);
}

/** The right foot slides out and takes her weight, and the left follows into `closing`. */
function createGlide(closing: Pose): Step {
  const open = { ...secondOnDemiPointe, ...legs(leg.standing(0.17, -0.06), leg.standing(0.17, 0.06)) };
  return link(2, [at(0.65, brush), at(1.25, open), at(2, closing, { slides: ['leftLeg'] })]);
}

/** A count to point the right foot, and then side and together twice, each in `pairCounts`. */
function createSideSteps(pairCounts: number): Step[] {
  const pair = link(pairCounts, [
    at(pairCounts / 2, { ...sideStep, head: gaze.right }, { steps: ['rightLeg'] }),
    at(pairCounts, { ...stand.first, ...arms(arm.front), rise: 0.3, head: gaze.right }, { steps: ['leftLeg'] }),
  ]);
  const widePair = withTransforms(pair, WIDE_STEPS);
  return [moveTo(turnPreparation), widePair, widePair];
}

function withFlatFoot(original: Step): Step {
  return withTransforms(original, { maxRise: 0 });
}

/**
 * Makes `pirouette` a flat-footed balance whose preparation alone faces `facing`. The open corner shows the bend of the
 * front knee, and the front shows the working knee.
 */
function toBalanceFromCorner(pirouette: Step, facing: number): Step {
  const balance = withTransforms(withFlatFoot(pirouette), FULL_STANCE);
  const keys = balance.keys.map((key, index) => (index === 0 ? { ...key, pose: { ...key.pose, facing } } : key));
  return { ...balance, keys };
}

const chasseArabesque = createChasseArabesque(CORNER_FACING);
const sideStepsToFifth = [
  ...createSideSteps(3),
  moveTo({ ...stand.fifth, ...arms(arm.side) }, 1, { slides: ['rightLeg'] }),
];
const balanceFromFifth = withFlatFoot(turnStep.pirouetteFromFifth(0));
const balanceFromFourth = toBalanceFromCorner(turnStep.pirouetteFromFourth(0), -CORNER_FACING);

/** Each has the counts of its standard step and joins the same neighbours. None jumps or spins. */
export const EASIER_STEPS: StepSet = {
  fourSautes: [createRiseFromPlie(firstPlie), createRiseFromPlie(firstPlie)],
  echappeFromFirst: createStepOut(firstPlie),
  echappe: createStepOut(plieRightBehind),
  threeChangements: [step('tendu', 3, [at(1, { ...brush, plie: 0 }, { hold: 1 }), at(3, plieRightBehind)])],
  twoEntrechats: [createRiseFromPlie(plieRightFront)],
  glissade: createGlide(plieRightBehind),
  assemble: link(2, [
    at(0.75, brush),
    at(1.4, { ...stand.fifth, ...releve, ...arms(arm.allongeLow), head: gaze.right }),
    at(2, { ...plieRightFront, ...arms(arm.lowSide), head: gaze.right }),
  ]),
  jete: link(2, [
    at(0.8, brush),
    through(1.4, { ...legs(leg.standing(0.07)), ...releve, ...arms(arm.side) }),
    at(2, jeteLanding),
  ]),
  tempsLeve: link(1, [at(0.5, { ...jeteLanding, plie: 0 }), at(1, jeteLanding)]),
  pasDeChatChange: withPose(createGlide(plieRightFront), thirdArms),
  sissonneSide: withPose(createGlide(plieRightBehind), thirdArms),
  sissonnesForwardAndBack: withFacing(SISSONNE_FACING, [
    link(4, [
      through(0.7, fourthOnDemiPointe, { steps: ['rightLeg'] }),
      at(1.3, { ...plieRightFront, leftLeg: leg.tendu('back'), pelvis: { forward: 8 }, ...croiseArabesqueArms }),
      at(2, { ...plieRightFront, ...croiseArabesqueArms }),
      through(2.7, fourthOnDemiPointe, { steps: ['leftLeg'] }),
      at(3.3, { ...plieRightFront, rightLeg: leg.tendu('front'), ...arms(arm.side, arm.front) }),
      at(4, { ...plieRightFront, ...arms(arm.side, arm.front) }),
    ]),
  ]),
  grandJete: chasseArabesque.filter(({ termId }) => termId !== 'pas-de-bourree'),

  // In croisé, a shallow plié would bend the front knee towards the camera.
  grandPlie: withPose(STANDARD_STEPS.grandPlie, { facing: 0, head: {} }),
  developpeToArabesque: createDeveloppeToArabesque({
    ...stand.arabesque(34),
    rightLeg: { ...leg.extended(140, 34), knee: 46, turnout: 60 },
  }),
  chasseArabesque,
  piqueArabesque: chasseArabesque,
  promenade: createPromenade(42),
  penche: createPenche(slightPenche),
  bourrees: createBourree({ ...stand.first, ...bourreeCarriage, ...releve }, 4),

  threeStepTurn: withTransforms(extractStep('three-step-turn', threeSideStepKeys, -1, 5), WIDE_STEPS),
  twoDetournes: [
    createPreparatoryPlie(stand.fifth, 1),
    createSousSus(arms(arm.front), 1),
    link(4, [
      at(1.5, { ...stand.sousSus, ...arms(arm.side), upperBack: { turn: -15 }, head: { turn: -55 } }, { hold: 0.5 }),
      at(3.5, { ...stand.sousSus, ...arms(arm.front), head: {} }),
    ]),
    moveTo({ ...plieRightFront, ...arms(arm.lowSide) }),
    moveTo(stand.fifth),
  ],
  soutenu: link(4, [
    at(1, { ...plieRightFront, leftLeg: leg.tendu('side'), ...arms(arm.side) }),
    through(2, { ...stand.sousSus, ...arms(arm.front) }),
    at(3, { ...stand.sousSus, ...arms(arm.overhead) }),
    at(4, { ...plieRightFront, ...arms(arm.side) }),
  ]),
  waltzTurn: [...createSideSteps(1), moveTo(fifthRightBehind, 1, { slides: ['rightLeg'] })],
  releveInRetire: balanceFromFifth,
  pirouetteFromFifth: balanceFromFifth,
  pirouetteFromFourth: balanceFromFourth,
  doublePirouette: withCounts(balanceFromFourth, 5),
  pirouetteEnDedans: [
    withPose(tenduToFront, { facing: CORNER_FACING }),
    toBalanceFromCorner(turnStep.pirouetteEnDedans(0), CORNER_FACING),
  ],
  twoPiqueTurns: sideStepsToFifth,
  chaines: sideStepsToFifth,
};
