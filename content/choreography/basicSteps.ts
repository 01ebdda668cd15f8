import { arabesqueATerre, fifthCroise, walkingStride } from '../exercises/centre/poses';
import type { Manner } from '../movement/movement';
import {
  arm,
  arms,
  at,
  createLeftLegPose,
  createReach,
  createRightLegPose,
  createTransfer,
  demiPlie,
  fondu,
  leg,
  legs,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  plieRightFront,
  stand,
  step,
  through,
  withCounts,
  type Pose,
  type Step,
} from '../poses';
import { croise, gaze } from '../poses/epaulement';
import { withEnding, withFacing } from './stepModifiers';

// These steps have no jump or turn, so the transforms alone give their easier form. Each leads with the right foot.

/** To spread into a working leg. Facing a corner, a knee with a beginner's turnout would point at the camera. */
export const openHip = { turnout: 72 };

export function moveTo(pose: Pose, counts = 1, manner?: Manner): Step {
  return link(counts, [at(counts, pose, manner)]);
}

/** Bends in `closed` and stays down, ready for a jump. */
export function createPreparatoryPlie(closed: Pose, counts: number): Step {
  return step('demi-plie', counts, [at(counts, { ...closed, ...demiPlie })]);
}

/** From and to `closed`, both arms rise through the front, open and lower. */
export function createPortDeBras(closed: Pose, counts: number): Step {
  return step('port-de-bras', counts, [
    through(counts * 0.25, { ...closed, ...arms(arm.front), head: gaze.hands }),
    at(counts * 0.5, { ...closed, ...arms(arm.overhead), head: gaze.up }),
    at(counts * 0.75, { ...closed, ...arms(arm.side), head: gaze.right }),
    at(counts, closed),
  ]);
}

/** From `plieRightFront`, she rises in one count and stays up. */
export function createSousSus(carriage: Partial<Pose>, counts: number): Step {
  return step('sous-sus', counts, [at(1, { ...stand.sousSus, ...carriage }, { slides: ['rightLeg'] })]);
}

/** It stays pointed, to prepare a pirouette en dehors. */
export const tenduToSide = step('tendu', 2, [at(1, createRightLegPose(leg.tendu('side')))]);

/** It stays pointed, to prepare the lunge of a pirouette en dedans. */
export const tenduToFront = step('tendu', 1, [at(1, createRightLegPose(leg.tendu('front')))]);

/** To the right, after which the left foot closes into `closing`. */
export function createTempsLieSide(closing: Pose): Step {
  return step('temps-lie', 4, [
    at(1, { ...createRightLegPose(leg.tendu('side')), ...arms(arm.front) }),
    through(2, { ...stand.second, ...fondu, ...arms(arm.offered) }),
    at(3, { ...createLeftLegPose(leg.tendu('side')), head: gaze.right }),
    at(4, closing),
  ]);
}

/** On the right leg, with the left pointed behind and the left arm overhead. */
export const croiseDerriere: Pose = { ...mirror(arabesqueATerre), ...croise, ...arms(arm.side, arm.overhead) };

/** From and to `fifthCroise`. */
export const tempsLieForward = step('temps-lie', 4, [
  at(1, { ...fifthCroise, rightLeg: leg.tendu('front'), ...arms(arm.lowSide) }),
  through(1.8, { ...walkingStride, ...croise, ...fondu, ...arms(arm.front), head: gaze.hands }),
  at(2.6, croiseDerriere, { hold: 0.4 }),
  at(4, { ...fifthCroise, ...arms(arm.side) }),
]);

/** One count: a step onto the right foot, which leaves the left pointed the opposite way. */
export function createWalk(direction: 'front' | 'back'): Step {
  const isForward = direction === 'front';
  return step('ballet-walk', 1, [
    through(0.22, { ...createRightLegPose(leg.couDePied('side')), ...arms(arm.lowSide) }),
    at(0.5, { ...createRightLegPose(leg.tendu(direction)), ...arms(arm.lowSide) }),
    through(0.78, isForward ? walkingStride : mirror(walkingStride)),
    through(1, { ...createLeftLegPose(leg.tendu(isForward ? 'back' : 'front')), ...arms(arm.lowSide) }),
  ]);
}

/** She points the foot and melts into `createReach(direction)` without stopping there. */
export function createReachPreparation(direction: 'front' | 'back', counts: number): Step {
  return link(counts, [
    at(counts * 0.6, createRightLegPose(leg.tendu(direction))),
    through(counts, createReach(direction)),
  ]);
}

/** Three bars: she reaches, takes a waltz step with each foot, and closes in a plié in first. */
export function createWaltzSteps(direction: 'front' | 'back'): Step[] {
  const waltzStep = direction === 'front' ? linkingStep.waltzStep : linkingStep.waltzStepBack;
  return [
    createReachPreparation(direction, 1),
    waltzStep,
    withEnding(mirrorStep(waltzStep), { ...stand.first, ...fondu, ...arms(arm.side) }),
  ];
}

/** Two bars, from `closed` to `createReach('side')`. */
export function createBalancePreparation(closed: Pose): Step {
  return link(2, [
    through(0.6, { ...closed, ...arms(arm.front) }),
    at(1.3, { ...createRightLegPose(leg.tendu('side')), head: gaze.right }),
    through(2, createReach('side')),
  ]);
}

/** Two bars: to the right and to the left, from and to `createReach('side')`. */
export const sideBalances = [linkingStep.balanceSide, mirrorStep(linkingStep.balanceSide)];

/** Three bars towards the right corner, from a closed position to `createReach('front')`. */
export const forwardAndBackBalances = withFacing(42, [
  createReachPreparation('front', 1),
  linkingStep.balanceForward,
  mirrorStep(linkingStep.balanceBack),
]);

/** Two bars, from `createReach('side')` through `plieRightBehind` into `nextPose`. */
export function createWaltzTombePasDeBourree(nextPose: Pose): Step[] {
  return [
    step('tombe', 0.625, [through(0.15, createTransfer('plie', 0.42)), at(0.625, mirror(createReach('side')))]),
    withCounts(linkingStep.pasDeBourree, 1),
    link(0.375, [through(0.375, nextPose)]),
  ];
}

/** First arabesque on the right leg. `facing` is in degrees to the right of the front. */
export function createArabesquePose(lift: number, facing: number): Pose {
  return { ...mirror(stand.arabesque(lift)), facing };
}

/** From fifth, she slides to the right and turns to `facing`, with the left foot pointed behind. */
export function createChasseToArabesque(facing: number): Step {
  const open = { ...plieRightFront, ...legs(leg.standing(0.2, 0.045), leg.standing(0.2, -0.045)), ...arms(arm.front) };
  return step('chasse', 3, [
    at(1, plieRightFront),
    through(2, open, { slides: ['rightLeg'] }),
    through(3, { ...mirror(arabesqueATerre), facing }),
  ]);
}

/** 8 counts, from fifth to `plieRightBehind`: a chassé, an arabesque that melts, and a pas de bourrée. */
export function createChasseArabesque(facing: number): Step[] {
  const arabesque = createArabesquePose(48, facing);
  return [
    createChasseToArabesque(facing),
    step('arabesque', 3, [at(1, arabesque, { hold: 1 }), at(3, { ...arabesque, ...fondu })]),
    linkingStep.pasDeBourree,
  ];
}
