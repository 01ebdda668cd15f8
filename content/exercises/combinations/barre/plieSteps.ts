import { arm, at, grandPlie, spine, stand, step, through, type Pose, type Step } from '../../../poses';
import { applyArms, applyPlie, headRight, headToHands } from '../../barre/poses';

export const fourthArmsSide = applyArms(stand.fourth, arm.side);

/** Fifth is nearest to the chair, so any deeper her elbow would meet it. */
export const grandPlieInFifth = { plie: 104, rise: 0.4 };

export function createGrandPlieStep(closed: Pose, counts: number, depth: Partial<Pose> = grandPlie): Step {
  return step('grand-plie', counts, [
    through(counts * 0.25, { ...applyPlie(applyArms(closed, arm.allongeLow)), ...headRight }),
    at(counts * 0.5, { ...applyArms(closed, arm.low), ...depth, ...headToHands }),
    through(counts * 0.75, applyPlie(applyArms(closed, arm.front))),
    at(counts, closed),
  ]);
}

/** Towards the chair, under the free arm. */
export function createSideBendStep(closed: Pose, counts: number): Step {
  const overhead = applyArms(closed, arm.overhead);
  return step('cambre', counts, [
    through(counts * 0.22, applyArms(closed, arm.highSide)),
    at(counts * 0.5, { ...overhead, ...spine({ right: -32 }), head: { right: -8, turn: -20 } }),
    through(counts * 0.8, applyArms(closed, arm.highSide)),
    at(counts, closed),
  ]);
}
