import { mirror } from '../movement/mirror';
import { at, through, type Manner } from '../movement/movement';
import type { Leg, Pose } from '../movement/pose';
import { step, type Step } from '../movement/steps';
import type { TermId } from '../terms';
import { arm, arms } from './arms';
import { createTransfer, plieRightBehind, plieRightFront } from './centre';
import { gaze } from './epaulement';
import { leg, legs } from './legs';
import { createReach } from './linkingSteps';
import { air, demiPlie, stand } from './standing';

/** Stretched straight down in the air. */
export const verticalLeg = leg.extended('side', 0);
/** On the right leg with the left foot behind the ankle. */
export const jeteLanding: Pose = {
  ...legs(leg.standing(-0.02), leg.couDePied('back')),
  ...arms(arm.frontCentred, arm.side),
  plie: 50,
  upperBack: { right: 5 },
  head: gaze.right,
};

const brushRight: Pose = { ...plieRightBehind, rightLeg: leg.tendu('side'), ...arms(arm.lowSide), head: gaze.right };
const openLow = { ...arms(arm.allongeLow), head: gaze.right };
const retireInAir: Leg = { lift: 68, toward: 68, knee: 118, turnout: 'ballet', point: 1 };
const pasDeChatCarriage = { ...arms(arm.frontCentred, arm.side), upperBack: { right: 6 }, head: gaze.right };
const beatOpening: Pose = { ...air.first, ...legs(leg.extended(90, 1)) };
const grandJeteArms = arms(arm.allongeSide, arm.allongeFront);

function createSpring(termId: TermId, inAir: Pose, landing: Pose): Step {
  return step(termId, 1, [at(0.5, inAir), at(1, landing)]);
}

function createGlissade(closing: Pose): Step {
  return step('glissade', 2, [
    through(0.8, brushRight),
    at(1.12, { ...legs(leg.extended(86, 24)), ...openLow }),
    through(1.44, { ...mirror(brushRight), rightLeg: closing.rightLeg, head: gaze.right }, { travel: { right: 0.45 } }),
    at(2, closing),
  ]);
}

/** The left foot passes the knee on the side where it closes. */
function createPasDeChat(leftFootCloses: 'front' | 'back'): Step {
  const closing = leftFootCloses === 'front' ? plieRightBehind : plieRightFront;
  return step('pas-de-chat', 2, [
    through(0.55, { ...plieRightBehind, rightLeg: leg.lowRetire('back'), ...pasDeChatCarriage }),
    at(1.05, { ...legs(retireInAir), ...pasDeChatCarriage }),
    through(
      1.55,
      { ...closing, leftLeg: leg.retire(leftFootCloses), ...pasDeChatCarriage },
      { travel: { right: 0.45 } },
    ),
    at(2, { ...closing, ...pasDeChatCarriage }),
  ]);
}

/** From two feet onto one, after which the other leg closes. */
function createSissonne(inAir: Pose, landing: Pose, travel: Manner['travel'], closing: Pose): Step {
  const carriage = arms(inAir.rightArm, inAir.leftArm);
  return step('sissonne', 2, [
    at(0.55, inAir),
    through(1.1, { ...landing, ...carriage, ...demiPlie }, { travel }),
    at(1.7, { ...closing, ...carriage }),
  ]);
}

/** Each starts and ends in a demi-plié, so that they follow one another, and leads with the right leg. */
export const jumpStep = {
  /** From and to first. */
  saute: createSpring('saute', air.first, { ...stand.first, ...demiPlie }),
  /** From and to `plieRightFront`. */
  soubresaut: createSpring('soubresaut', air.fifth, plieRightFront),
  /** From `plieRightFront` to `plieRightBehind`. */
  changement: createSpring('changement', { ...air.first, ...legs(leg.extended(90, 2)) }, plieRightBehind),
  /** Quatre, from and to `plieRightFront`. */
  entrechat: step('entrechat', 1, [
    at(0.36, beatOpening),
    at(0.5, { ...air.fifth, ...legs(leg.extended(243, 8), leg.extended(-63, 8)) }),
    at(0.64, beatOpening),
    at(1, plieRightFront),
  ]),
  /** From `plieRightFront` through second to `plieRightBehind`. */
  echappe: step('echappe', 2, [
    at(0.5, { ...air.second, ...arms(arm.offered) }),
    at(1, { ...stand.second, ...demiPlie, ...arms(arm.side) }),
    at(1.5, { ...air.second, ...arms(arm.lowSide) }),
    at(2, plieRightBehind),
  ]),
  /** To the right, from and to `plieRightBehind`, so that an assemblé or jeté can follow. */
  glissade: createGlissade(plieRightBehind),
  /** To the right, from `plieRightBehind` to `plieRightFront`. */
  glissadeChangee: createGlissade(plieRightFront),
  /** Over: from `plieRightBehind`, or the mirrored `jeteLanding`, to `plieRightFront`. */
  assemble: step('assemble', 2, [
    through(0.95, brushRight),
    at(1.35, { ...legs(leg.extended('side', 38), verticalLeg), ...openLow }),
    at(1.66, { ...air.fifth, ...openLow }),
    at(2, { ...plieRightFront, ...arms(arm.lowSide), head: gaze.right }),
  ]),
  /** From `plieRightBehind`, or the mirrored `jeteLanding`, to `jeteLanding`. */
  jete: step('jete', 2, [
    through(1, { ...brushRight, head: {} }),
    at(1.45, { ...legs(leg.extended('side', 42), verticalLeg), ...arms(arm.side) }),
    at(2, jeteLanding),
  ]),
  /** A hop from and to `jeteLanding`. */
  tempsLeve: createSpring('temps-leve', { ...jeteLanding, rightLeg: verticalLeg }, jeteLanding),
  /** Fermée, from and to `plieRightFront`. */
  sissonneForward: createSissonne(
    { ...mirror(stand.arabesque(50)), rightLeg: leg.extended('front', 18) },
    { ...mirror(stand.arabesque(50)), rightLeg: plieRightFront.rightLeg },
    { forward: 0.4 },
    plieRightFront,
  ),
  /** Fermée, from and to `plieRightFront`. */
  sissonneBack: createSissonne(
    { ...legs(leg.extended('front', 52), leg.extended('back', 14)), ...arms(arm.side, arm.front) },
    { ...plieRightFront, rightLeg: leg.extended('front', 52) },
    { forward: -0.4 },
    plieRightFront,
  ),
  /** Fermée to the right, from `plieRightFront` to `plieRightBehind`. */
  sissonneSide: createSissonne(
    { ...legs(leg.extended(86, 16), leg.extended(86, 46)), ...arms(arm.frontCentred, arm.side) },
    { ...plieRightBehind, leftLeg: leg.extended('side', 50) },
    { right: 0.4 },
    plieRightBehind,
  ),
  /** To the right, from and to `plieRightBehind`. */
  pasDeChat: createPasDeChat('front'),
  /** To the right, from `plieRightBehind` to `plieRightFront`. */
  pasDeChatChange: createPasDeChat('back'),
  /** A small one, 1.1 m forwards. From the mirrored `createReach('front')` she steps left and lands right in arabesque. */
  grandJete: step('grand-jete', 3, [
    through(0.8, { ...mirror(createTransfer('plie', 0, 0.36)), ...arms(arm.low) }),
    through(1.35, { ...createReach('front'), ...demiPlie, ...arms(arm.front) }),
    at(1.85, { ...mirror(stand.arabesque(56)), rightLeg: leg.extended('front', 64), ...grandJeteArms }),
    at(
      2.4,
      { ...mirror(stand.arabesque(52)), rightLeg: leg.standing(0), ...demiPlie, ...grandJeteArms },
      { travel: { forward: 0.74 } },
    ),
  ]),
} satisfies Record<string, Step>;
