import { leg, lie, type Leg, type Pose } from '../../poses';
import { createLeg, createSupinePose } from '../../poses/floorWork';

const restingInFirst = createLeg({ floor: 'foot' });

/** On her back, with the left leg turned out along the floor. */
export function createWorkingLegPose(rightLeg: Leg): Pose {
  return createSupinePose(rightLeg, restingInFirst);
}

/** On her left side, with the right leg on top. */
export function createSideLyingPose(rightLeg: Leg): Pose {
  return { ...lie.onSide, rightLeg };
}

/** `createSideLyingPose` with the bottom knee bent, for a wider base. */
export function createBracedSideLyingPose(rightLeg: Leg): Pose {
  return { ...createSideLyingPose(rightLeg), leftLeg: { lift: 30, toward: 5, knee: 80, point: 0.6, floor: 'foot' } };
}

/** On her back, with the left knee bent and its foot flat. */
export function createBracedSupinePose(rightLeg: Leg): Pose {
  return createSupinePose(rightLeg, leg.hooked);
}

export const supineFirst = createSupinePose(restingInFirst);
export const supineCouDePied = createWorkingLegPose(leg.couDePied('side'));
export const supineRetire = createWorkingLegPose({ ...leg.retire('side'), turnout: 56 });
