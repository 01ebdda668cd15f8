import { arm, at, step, through, withPose, type Pose, type Step } from '../../../poses';
import {
  applyArms,
  createSmallBeatOpening,
  createCouDePied,
  createDegage,
  createTendu,
  fifthArmsSide,
  headRight,
  headToHands,
  type LegDirection,
} from '../../barre/poses';
import { type FootPlacement } from './barreSteps';

export const beatOpening = createSmallBeatOpening(fifthArmsSide);

export function createAtAnkle(placement: FootPlacement): Pose {
  return createCouDePied(fifthArmsSide, placement);
}

function getOtherPlacement(placement: FootPlacement): FootPlacement {
  return placement === 'front' ? 'back' : 'front';
}

/** Eight counts from a low arm: it opens through the front, and the foot points to the side. */
export function createPreparationStep(closed: Pose): Step {
  const open = applyArms(closed, arm.side);
  return step('tendu', 8, [
    at(2, { ...applyArms(closed, arm.front), ...headToHands }),
    at(4, open),
    at(6, createTendu(open, 'side')),
  ]);
}

/** Four counts: the foot comes to the ankle from a tendu in `startDirection`, waits, and strikes to the floor. */
export function createSlowFrappeStep(
  startDirection: LegDirection,
  placement: FootPlacement,
  direction: LegDirection,
): Step {
  // Coming in from the side, the toes would drag along the floor without this key.
  const liftKeys = startDirection === 'side' ? [through(0.6, beatOpening)] : [];
  return step('frappe', 4, [
    ...liftKeys,
    at(1, createAtAnkle(placement), { hold: 0.5 }),
    at(2, createTendu(fifthArmsSide, direction)),
  ]);
}

/** Two counts: the foot comes to the ankle, and strikes just off the floor. */
export function createFrappeStep(direction: LegDirection, placement: FootPlacement): Step {
  return step('frappe', 2, [at(0.55, createAtAnkle(placement)), at(1, createDegage(fifthArmsSide, direction))]);
}

/** Four counts: the foot beats one side of the ankle, then `placement`, and strikes. */
export function createDoubleFrappeStep(direction: LegDirection, placement: FootPlacement): Step {
  return step('frappe', 4, [
    through(0.55, beatOpening),
    at(0.9, createAtAnkle(getOtherPlacement(placement))),
    through(1.2, beatOpening),
    at(1.5, createAtAnkle(placement)),
    at(2, createDegage(fifthArmsSide, direction)),
  ]);
}

/** Eight counts: `beatCount` beats, an even number, from and to the front of the ankle. */
export function createPetitBattementStep(beatCount: number): Step {
  const beatCounts = 6 / beatCount;
  const beats = Array.from({ length: beatCount }, (_, index) => [
    through(1 + (index + 0.5) * beatCounts, beatOpening),
    at(1 + (index + 1) * beatCounts, createAtAnkle(index % 2 === 0 ? 'back' : 'front')),
  ]);
  return step('petit-battement', 8, [at(1, createAtAnkle('front')), ...beats.flat()]);
}

export function turnHeadRight(original: Step): Step {
  return withPose(original, headRight);
}
