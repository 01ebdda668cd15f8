import type { Barre } from '../../../movement/barre';
import {
  arm,
  at,
  chainSteps,
  link,
  mirror,
  stand,
  step,
  through,
  withCounts,
  withPose,
  type Pose,
  type Step,
} from '../../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  createCouDePied,
  createDemiTendu,
  createExtension,
  createOpenAttitudeBack,
  createLowRetire,
  createRetire,
  createTendu,
  fifthArabesqueArm,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthBehindArmsSide,
  fifthOverheadHeadRight,
  firstArmsSide,
  headRight,
  headToHands,
  passingFirst,
  type LegDirection,
} from '../../barre/poses';

/*
 * The steps that several barre sections share. The right leg and arm work, and the left hand holds the chair.
 * `closed` is the standing position, with its arm and head, in which a step ends unless it is given another `end`.
 */

/** Whether the working foot is in front of the supporting one or behind it. */
export type FootPlacement = 'front' | 'back';

/** To spread into a movement. */
export const EACH_SIDE_AT_BARRE = { repeats: 1, twoSided: true, barre: 'oneHand' } as const;

/** Angled, so that she reaches its rear end from second position and has room at its forward end in a grand plié. */
export const ANGLED_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.5, forward: 0.26, facing: -110 } };
/** Near enough for a rise in second position, which lifts the shoulder away from the rail. */
export const RISE_IN_SECOND_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.42, forward: 0.24, facing: -90 } };

/**
 * In degrees: a `maxPlie` just within the limit for dropping `knees`. On both feet it shows only from near the front, so
 * a variant that is filmed at an angle, for its leg to the front and back, leaves such pliés out.
 */
export const EASIER_COMBINATION_PLIE = 34;

/** Shows a low leg in all three directions, and both knees of a demi-plié above beginner level. */
export const LOW_LEG_VIEW = { yaw: -35, pitch: 7 };
/** The least frontal camera that shows both knees of a demi-plié at a beginner's turnout. */
export const BEGINNER_VIEW = { yaw: -26, pitch: 10 };

/** In degrees. Legs at hip height in front and behind span over 2 m, which a 2 × 2 m floor has only on its diagonal. */
const DIAGONAL_FACING = -45;

/** Turned with the dancer of `chainOnDiagonal`. Automatic placement is square to the room, in the path of a front leg. */
export const DIAGONAL_BARRE: Barre = {
  grip: 'oneHand',
  chair: { right: -0.52, forward: -0.19, facing: DIAGONAL_FACING - 90 },
};

/** `chainSteps` with the dancer facing a corner. */
export function chainOnDiagonal(startPose: Pose, steps: Step[]) {
  const diagonal = { facing: DIAGONAL_FACING };
  return chainSteps(
    { ...startPose, ...diagonal },
    steps.map((original) => withPose(original, diagonal)),
  );
}

/** Turns `view` with the dancer of `chainOnDiagonal`. */
export function getDiagonalView(view: { yaw: number; pitch: number }) {
  return { ...view, yaw: view.yaw - DIAGONAL_FACING };
}

/* The arm and head that accompany a low leg to the front, and to the back. */
export const firstHeadRight: Pose = { ...firstArmsSide, ...headRight };
export const fifthHeadRight: Pose = { ...fifthArmsSide, ...headRight };
const allongeSide = { rightArm: arm.allongeSide, head: { turn: 28, forward: 7, right: -7 } };
export const firstAllonge: Pose = { ...firstArmsSide, ...allongeSide };
export const fifthBehindAllonge: Pose = { ...fifthBehindArmsSide, ...allongeSide };

export const attitudeArmOverhead = createOpenAttitudeBack(fifthOverheadHeadRight);

/** Replaces an attitude in an easier variant, whose camera would hide the bent knee of a low one. */
export const lowArabesqueArmOverhead = createExtension(fifthOverheadHeadRight, 'back', 40);

/** Opens each arabesque arm of `chain` to the side. From an easier variant's camera it would look folded across the chest. */
export function withAllongeArm(chain: ReturnType<typeof chainSteps>): ReturnType<typeof chainSteps> {
  const [startKey, ...keys] = chain.keys;
  const openedKeys = keys.map((key) =>
    key.pose.rightArm === fifthArabesqueArm.rightArm ? { ...key, pose: { ...key.pose, ...allongeSide } } : key,
  );
  return { ...chain, keys: [startKey, ...openedKeys] };
}

export function createTenduStep(closed: Pose, direction: LegDirection, counts: number, end = closed): Step {
  const demiTendu = createDemiTendu(closed, direction);
  return step('tendu', counts, [
    through(counts * 0.25, demiTendu),
    at(counts * 0.5, createTendu(closed, direction), { hold: counts * 0.125 }),
    through(counts * 0.8, demiTendu),
    at(counts, end),
  ]);
}

/** Points the right foot in `direction`, and lowers it into `position`. */
export function createPositionChangeStep(direction: LegDirection, position: Pose, counts: number): Step {
  return step('tendu', counts, [at(counts / 2, createTendu(position, direction)), at(counts, position)]);
}

/** Lowers a raised leg to a tendu, and closes it. */
export function createClosingStep(closed: Pose, direction: LegDirection, counts: number): Step {
  return link(counts, [through(counts * 0.6, createTendu(closed, direction)), at(counts, closed)]);
}

/** Four counts: lowers a leg that is raised behind, brushes it through first and closes it in front. */
export function createClosingThroughFirstStep(closed: Pose): Step {
  return link(4, [
    through(1.5, createTendu(fifthArmsSide, 'back')),
    through(2.25, passingFirst),
    at(3, createTendu(fifthArmsSide, 'front')),
    at(4, closed),
  ]);
}

export function createDemiPlieStep(closed: Pose, counts: number): Step {
  return step('demi-plie', counts, [at(counts / 2, applyPlie(closed)), at(counts, closed)]);
}

/** The arm lowers from the side as she bends, and passes through the front as she stretches. */
export function createPlieWithArmStep(closed: Pose, counts: number): Step {
  return step('demi-plie', counts, [
    through(counts * 0.25, { ...applyArms(closed, arm.allongeLow), plie: 30 }),
    at(counts * 0.5, { ...applyPlie(applyArms(closed, arm.low)), ...headToHands }),
    through(counts * 0.75, { ...applyArms(closed, arm.front), plie: 28 }),
    at(counts, closed),
  ]);
}

export function createRiseStep(closed: Pose, counts: number): Step {
  return step('rise', counts, [at(counts / 3, applyRise(closed), { hold: counts / 3 }), at(counts, closed)]);
}

/** The arm lifts through the front to overhead as she rises, and opens to the side as she lowers. */
export function createRiseWithArmStep(closed: Pose, counts: number): Step {
  const rise = step('rise', 8, [
    through(1, applyArms(closed, arm.low)),
    through(2, { ...applyArms(closed, arm.front), rise: 0.6 }),
    at(3, applyRise(applyArms(closed, arm.overhead)), { hold: 2 }),
    through(6.5, { ...applyArms(closed, arm.side), rise: 0.6 }),
    at(8, closed),
  ]);
  return withCounts(rise, counts);
}

/** From and to fifth with the right foot in front. `balance` changes the held pose, for example to let go of the chair. */
export function createSousSusStep(closed: Pose, counts: number, balance: Partial<Pose> = {}): Step {
  const sousSus = step('sous-sus', 8, [
    at(1, applyPlie(stand.fifth)),
    through(2, applyArms(stand.sousSus, arm.front), { slides: ['rightLeg', 'leftLeg'] }),
    at(3, { ...applyArms(stand.sousSus, arm.overhead), ...balance }, { hold: 2 }),
    through(6.1, applyArms(stand.sousSus, arm.side)),
    at(7, applyPlie(fifthArmsSide), { slides: ['rightLeg', 'leftLeg'] }),
    at(8, closed),
  ]);
  return withCounts(sousSus, counts);
}

/** Four counts: plié, relevé with the right foot at the knee, and a plié with that foot in `placement`. */
export function createRelevePasseStep(placement: FootPlacement): Step {
  const closesInFront = placement === 'front';
  const end = closesInFront ? fifthArmsSide : fifthBehindArmsSide;
  const raised = applyRise(fifthArmsFront);
  return step('passe', 4, [
    at(0.9, applyPlie(applyArms(mirror(end), arm.low))),
    through(1.4, createLowRetire(raised, closesInFront ? 'back' : 'front')),
    at(2, createRetire(raised, 'side'), { hold: 0.4 }),
    through(2.9, createLowRetire(raised, placement)),
    at(3.5, applyPlie(end)),
  ]);
}

/** Eight counts from and to fifth with the right foot in front. */
export const twoRelevePasses = [createRelevePasseStep('back'), createRelevePasseStep('front')];
export const twoFlatPasses = twoRelevePasses.map((passe) => withPose(passe, { rise: 0 }));

/** Eight counts from and to fifth with the right foot in front: a relevé in retiré, held without the chair. */
export const retireBalanceStep = step('retire', 8, [
  at(1, applyPlie(stand.fifth)),
  through(1.6, createCouDePied(applyRise(fifthArmsFront), 'front')),
  through(2.25, createRetire(applyRise(fifthArmsFront), 'front')),
  at(3.5, { ...createRetire(applyRise(fifthArmsOverhead), 'front'), offBarre: true }, { hold: 1.75 }),
  through(6.5, createLowRetire(applyRise(fifthArmsSide), 'front')),
  at(7.25, applyPlie(fifthArmsSide)),
  at(8, fifthArmsSide),
]);

/** She bends from the hips with a flat back, comes up as the arm lifts overhead, and opens it. */
export function createForwardBendStep(closed: Pose, counts: number): Step {
  const bend = step('cambre', 8, [
    at(3, { ...applyArms(closed, arm.side), pelvis: { forward: 62 }, head: { forward: -16, turn: 14 } }),
    through(4.25, { ...applyArms(closed, arm.front), pelvis: { forward: 48 } }),
    through(6.5, applyArms(closed, arm.overhead)),
    at(8, closed),
  ]);
  return withCounts(bend, counts);
}

/** The arm lifts overhead, the upper back arches under it, and the arm opens as she recovers. */
export function createBackBendStep(closed: Pose, counts: number): Step {
  const overhead = applyArms(closed, arm.overhead);
  const bend = step('cambre', 8, [
    through(1, applyArms(closed, arm.front)),
    through(2, overhead),
    at(
      4,
      { ...overhead, lowerBack: { forward: -12 }, upperBack: { forward: -27 }, head: { forward: -6, turn: 8 } },
      { hold: 0.5 },
    ),
    through(6.5, applyArms(closed, arm.highSide)),
    at(8, closed),
  ]);
  return withCounts(bend, counts);
}
