import { arm, at, leg, stand, step, through, type Leg, type Pose, type Step } from '../../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  createCouDePied,
  createExtension,
  createFondu,
  createHalfFondu,
  createLowRetire,
  createTendu,
  fifthArabesqueArm,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthOverheadHeadRight,
  firstArmsSide,
  headToHands,
  type LegDirection,
} from '../../barre/poses';
import { chainOnDiagonal, createClosingThroughFirstStep, fifthHeadRight, type FootPlacement } from './barreSteps';

/** The working leg halfway between the ankle and its extension. */
const HALF_OPEN_LEGS: Record<LegDirection, Leg> = {
  front: { ...leg.extended(28, 52), knee: 56 },
  side: createHalfFondu(stand.fifth).rightLeg,
  back: { ...leg.extended(125, 34), knee: 56 },
};

function createFonduPlie(placement: FootPlacement): Pose {
  return { ...createFondu(stand.fifth, placement), plie: 50, ...headToHands };
}

function createHalfOpen(direction: LegDirection): Pose {
  return { ...fifthArmsFront, plie: 26, rightLeg: HALF_OPEN_LEGS[direction] };
}

/** Four counts: the arm lowers as both knees bend, and passes through the front as they stretch into `extension`. */
export function createFonduStep(
  direction: LegDirection,
  extension: Pose,
  placement: FootPlacement = direction === 'back' ? 'back' : 'front',
): Step {
  return step('fondu', 4, [
    at(1.75, createFonduPlie(placement)),
    through(2.7, createHalfOpen(direction)),
    at(3.7, extension),
  ]);
}

/** Eight counts: a fondu that rises with the foot at the ankle, then one that opens to the side. */
export function createDoubleFonduStep(extension: Pose): Step {
  return step('fondu', 8, [
    at(1.75, createFonduPlie('back')),
    at(3.25, applyRise(createCouDePied(fifthArmsFront, 'back'))),
    through(4, { ...createCouDePied(fifthArmsFront, 'back'), plie: 16 }),
    at(5, createFondu(fifthArmsFront, 'back')),
    through(6, createHalfOpen('side')),
    at(7, extension),
  ]);
}

/** Eight counts from and to first position, opening to the floor. */
export function createSlowFonduStep(open: Pose, direction: LegDirection): Step {
  const placement = direction === 'back' ? 'back' : 'front';
  return step('fondu', 8, [
    through(1, { ...createCouDePied(applyArms(stand.first, arm.lowSide), placement), plie: 18 }),
    at(2.5, createFonduPlie(placement)),
    through(3.75, createHalfOpen(direction)),
    at(5, createTendu(open, direction), { hold: 1 }),
    at(7.5, firstArmsSide),
  ]);
}

/** Eight counts: a fondu to the floor, and one to 45°. */
export function createLowFondus(open: Pose, direction: LegDirection): Step[] {
  return [
    createFonduStep(direction, createTendu(open, direction)),
    createFonduStep(direction, createExtension(open, direction, 48)),
  ];
}

function createRisingFonduStep(open: Pose, direction: LegDirection, lift: number): Step {
  return createFonduStep(direction, applyRise(createExtension(open, direction, lift)));
}

export const lowSide = createExtension(fifthArmsSide, 'side', 48);
export const carryToSide = step('rond-de-jambe', 4, [at(2.5, lowSide)]);

/** Four counts: a plié under the raised leg, which travels to the side as she rises. */
function createPlieAndCarryStep(open: Pose, direction: LegDirection): Step {
  return step('rond-de-jambe', 4, [
    at(1.25, applyPlie(createExtension(open, direction, 62))),
    at(3.25, applyRise(createExtension(fifthArmsSide, 'side', 62))),
  ]);
}

/** `heldPose` is the attitude, or what replaces it in the easier variant. */
export function chainAdvancedFondus(heldPose: Pose) {
  return chainOnDiagonal(fifthArmsSide, [
    createRisingFonduStep(fifthHeadRight, 'front', 48),
    createRisingFonduStep(fifthOverheadHeadRight, 'front', 86),
    createRisingFonduStep(fifthArmsSide, 'side', 48),
    createRisingFonduStep(fifthArmsOverhead, 'side', 86),
    createRisingFonduStep(fifthArabesqueArm, 'back', 48),
    createRisingFonduStep(fifthArabesqueArm, 'back', 80),
    createDoubleFonduStep(applyRise(lowSide)),

    createRisingFonduStep(fifthOverheadHeadRight, 'front', 60),
    createPlieAndCarryStep(fifthOverheadHeadRight, 'front'),
    createRisingFonduStep(fifthArabesqueArm, 'back', 60),
    createPlieAndCarryStep(fifthArabesqueArm, 'back'),

    step('attitude', 8, [
      at(2, createFonduPlie('back')),
      through(3.25, { ...createLowRetire(fifthArmsFront, 'back'), plie: 36 }),
      at(5, heldPose),
    ]),
    step('arabesque', 4, [at(2.5, createExtension(fifthArabesqueArm, 'back', 80))]),
    createClosingThroughFirstStep(fifthArmsSide),
  ]);
}
