import { mirror } from '../movement/mirror';
import { at, through, type Key, type Limb } from '../movement/movement';
import type { Pose } from '../movement/pose';
import { step, type Step } from '../movement/steps';
import { arm, arms } from './arms';
import { createLeftLegPose, createTransfer, fondu, plieRightBehind, plieRightFront } from './centre';
import { gaze } from './epaulement';
import { leg, legs } from './legs';
import { createReach } from './linkingSteps';
import { getArmAlong } from './portDeBras';
import { demiPlie, releve, stand } from './standing';

/** The part of a pirouette that she turns while she rises. */
const RISING_TURN_FRACTION = 0.15;

/** The right arm is in front, and the eyes are on the spot. */
const preparation = { ...arms(arm.front, arm.side), head: {} };
const finish = { ...arms(arm.offered), head: {} };

export const retireOnDemiPointe: Pose = { ...stand.fifth, ...releve, rightLeg: leg.retire(), ...arms(arm.front) };
/** For a pirouette en dehors to the right: the right foot is behind. */
export const fourthPreparation: Pose = {
  ...legs(leg.standing(0.01, -0.2), leg.standing(0.01, 0.2)),
  ...demiPlie,
  ...preparation,
  weightOnRight: 0.42,
};
/** For a pirouette en dedans to the right: the right knee is bent in front. */
export const lungePreparation: Pose = {
  ...legs({ ...leg.standing(-0.04, 0.28), knee: 55 }, { ...leg.standing(-0.04, -0.28), knee: 0 }),
  ...preparation,
  weightOnRight: 0.7,
  pelvis: { forward: 8 },
};

/** She rises from a plié at count 1, turns by `degrees` in `retire`, and shows it before she closes. */
function createPirouetteKeys(retire: Pose, lowRetire: Partial<Pose>, degrees: number): Key[] {
  const risingTurn = degrees * RISING_TURN_FRACTION;
  return [
    through(1.5, { ...retire, ...lowRetire }, { turn: risingTurn }),
    at(2.75, retire, { turn: degrees - risingTurn, hold: 0.35 }),
  ];
}

function createEnDehors(plie: Pose, degrees: number): Step {
  return step('pirouette', 4, [
    at(1, plie),
    ...createPirouetteKeys(retireOnDemiPointe, { rightLeg: leg.lowRetire() }, degrees),
    through(3.55, { ...retireOnDemiPointe, rightLeg: leg.lowRetire('back'), head: {} }),
    at(4, { ...plieRightBehind, ...finish }),
  ]);
}

const sideReach: Pose = { ...createReach('side'), ...preparation, head: gaze.right };
export const firstOnDemiPointe: Pose = {
  ...legs({ ...leg.standing(0.01), turnout: 40 }),
  ...releve,
  ...arms(arm.front),
};
const piqueRetire: Pose = { ...createLeftLegPose(leg.retire('back')), ...releve, ...arms(arm.front) };

/** Each turns to the right. `degrees` is 360 for a single pirouette, and 0 for its relevé without the turn. */
export const turnStep = {
  /** From fifth, right in front, to `plieRightBehind`. */
  pirouetteFromFifth: (degrees = 360) => createEnDehors({ ...plieRightFront, ...preparation }, degrees),
  /** From a tendu of the right leg to the side, or from `fourthPreparation`, to `plieRightBehind`. */
  pirouetteFromFourth: (degrees = 360) => createEnDehors(fourthPreparation, degrees),
  /** From a tendu of the left leg, or from `lungePreparation`, to `plieRightBehind`. */
  pirouetteEnDedans: (degrees = 360) =>
    step('pirouette', 4, [
      at(1, lungePreparation),
      ...createPirouetteKeys(mirror(retireOnDemiPointe), { leftLeg: leg.lowRetire('side') }, degrees),
      at(4, { ...plieRightBehind, ...finish }),
    ]),
  /** From fifth: the left leg opens, crosses in front on demi-pointe, and she unwinds into `plieRightFront`. */
  soutenu: step('soutenu', 4, [
    at(1, { ...createLeftLegPose(leg.tendu('side')), ...fondu }),
    through(1.8, { ...mirror(stand.sousSus), ...arms(arm.front), head: {} }),
    through(2.45, { ...firstOnDemiPointe, ...arms(getArmAlong([arm.front, arm.overhead], 0.5)) }, { turn: 180 }),
    at(3.2, { ...stand.sousSus, ...arms(arm.overhead) }, { turn: 180 }),
    at(4, { ...plieRightFront, ...arms(arm.side) }, { slides: ['rightLeg'] }),
  ]),
  /** From `createReach('side')`, travelling right at half a turn a count, into a plié in second. It takes 2 more counts. */
  chaines: (turnCount: number) =>
    step('chaines', 2 * turnCount + 2, [
      through(1, { ...createTransfer('demiPointe', 0.26), head: { turn: 55 } }),
      ...Array.from({ length: 2 * turnCount }, (_, index) => {
        const slides: Limb[] = [index % 2 === 0 ? 'leftLeg' : 'rightLeg'];
        return through(index + 2, { ...firstOnDemiPointe, head: { turn: 55 } }, { turn: 180, slides });
      }),
      at(2 * turnCount + 2, { ...legs(leg.standing(0.17)), ...fondu, ...arms(arm.side) }, { steps: ['rightLeg'] }),
    ]),
  /** En dedans, travelling right. It starts and ends in `createReach('side')`. */
  piqueTurn: step('pique-turn', 4, [
    // The rotation begins during the step, so that she spots where she travels instead of the front.
    through(0.8, { ...createTransfer('demiPointe', 0.4), head: gaze.right }, { turn: 1 }),
    through(1.35, piqueRetire, { turn: 69 }),
    through(2.6, { ...piqueRetire, head: gaze.right }, { turn: 290 }),
    through(3.3, { ...stand.sousSus, rise: 0.6, plie: 15, ...arms(arm.front), head: gaze.right }),
    at(4, sideReach),
  ]),
} satisfies Record<string, Step | ((amount: number) => Step)>;
