import { arm, at, step, through, withCounts, type Pose, type Step } from '../../../poses';
import {
  applyArms,
  applyPlie,
  createExtension,
  createTendu,
  firstArmsFront,
  firstArmsSide,
  headToHands,
  passingFirst,
  rondAtCalf,
  rondExtended,
} from '../../barre/poses';
import { createBackBendStep, chainOnDiagonal, firstAllonge, firstHeadRight, createForwardBendStep } from './barreSteps';

/** Where the half circle starts and ends. */
interface Rotation {
  from: 'front' | 'back';
  to: 'front' | 'back';
}

export const EN_DEHORS: Rotation = { from: 'front', to: 'back' };
export const EN_DEDANS: Rotation = { from: 'back', to: 'front' };
/** The arm and head that accompany a raised leg. */
const RAISED_LEG_POSES = { front: firstHeadRight, back: firstAllonge };

/** Four counts, with a stop at each point of the half circle. */
export function createMarkedRondStep({ from, to }: Rotation): Step {
  return step('rond-de-jambe', 4, [
    at(0.75, createTendu(firstArmsSide, from), { hold: 0.25 }),
    at(1.75, createTendu(firstArmsSide, 'side'), { hold: 0.25 }),
    at(2.75, createTendu(firstArmsSide, to), { hold: 0.25 }),
    at(3.75, firstArmsSide),
  ]);
}

/** With the `brush` ending, the foot passes through first into the next step. */
export function createRondStep({ from, to }: Rotation, counts: number, ending: 'close' | 'brush' = 'close'): Step {
  return step('rond-de-jambe', counts, [
    at(counts * 0.25, createTendu(firstArmsSide, from)),
    through(counts * 0.5, createTendu(firstArmsSide, 'side')),
    at(counts * 0.75, createTendu(firstArmsSide, to)),
    ending === 'brush' ? through(counts, passingFirst) : at(counts, firstArmsSide),
  ]);
}

/** The supporting knee bends as the foot slides out, and stretches as the half circle ends. */
export function createRondInPlieStep({ from, to }: Rotation, counts: number): Step {
  const rond = step('rond-de-jambe', 4, [
    through(0.6, { ...applyArms(firstArmsSide, arm.low), plie: 30 }),
    at(1.4, { ...applyPlie(createTendu(firstArmsFront, from)), ...headToHands }),
    through(2.4, applyPlie(createTendu(firstArmsSide, 'side'))),
    at(3.4, createTendu(firstArmsSide, to)),
    through(4, passingFirst),
  ]);
  return withCounts(rond, counts);
}

/** Four counts, with the leg `lift` degrees from the vertical. */
export function createRaisedRondStep(
  termId: 'rond-de-jambe' | 'grand-rond-de-jambe',
  { from, to }: Rotation,
  lift: number,
): Step {
  return step(termId, 4, [
    through(0.4, createTendu(RAISED_LEG_POSES[from], from)),
    at(1, createExtension(RAISED_LEG_POSES[from], from, lift)),
    at(2, createExtension(firstArmsSide, 'side', lift)),
    at(3, createExtension(RAISED_LEG_POSES[to], to, lift)),
    through(3.6, createTendu(firstArmsSide, to)),
    at(4, firstArmsSide),
  ]);
}

/** Four counts: the leg lifts to the side, the foot draws two ovals, and the leg closes. */
export function createRondEnLAirStep(inwardArc: Pose, outwardArc: Pose): Step {
  const tendu = createTendu(firstArmsSide, 'side');
  return step('rond-de-jambe-en-l-air', 4, [
    through(0.45, tendu),
    at(1, rondExtended),
    ...[1, 2].flatMap((count) => [
      through(count + 0.25, inwardArc),
      at(count + 0.45, rondAtCalf),
      through(count + 0.65, outwardArc),
      at(count + 1, rondExtended),
    ]),
    through(3.55, tendu),
    at(4, firstArmsSide),
  ]);
}

export const lowSideLift = step('releve-lent', 4, [
  through(0.6, createTendu(firstArmsSide, 'side')),
  at(1.5, createExtension(firstArmsSide, 'side', 42), { hold: 1 }),
  through(3.4, createTendu(firstArmsSide, 'side')),
  at(4, firstArmsSide),
]);

/** The easier variant replaces the two steps with the leg at the side. */
export function chainAdvancedRonds(sideStepEnDehors: Step, sideStepEnDedans: Step) {
  const createHalf = (rotation: Rotation, sideStep: Step) => [
    createRondInPlieStep(rotation, 2),
    createRondStep(rotation, 1, 'brush'),
    createRondStep(rotation, 1),
    sideStep,
    createRaisedRondStep('grand-rond-de-jambe', rotation, 86),
  ];
  return chainOnDiagonal(firstArmsSide, [
    ...createHalf(EN_DEHORS, sideStepEnDehors),
    createForwardBendStep(firstArmsSide, 4),
    ...createHalf(EN_DEDANS, sideStepEnDedans),
    createBackBendStep(firstArmsSide, 4),
  ]);
}
