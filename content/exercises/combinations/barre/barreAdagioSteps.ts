import { arm, at, leg, link, stand, step, through, type Pose, type Step } from '../../../poses';
import {
  applyArms,
  applyRise,
  createAttitude,
  createCouDePied,
  createExtension,
  createLowRetire,
  createRetire,
  createTendu,
  fifthArabesqueArm,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthBehind,
  fifthBehindArmsSide,
  fifthOverheadHeadRight,
  firstArmsFront,
  firstArmsSide,
  headToHands,
  unfoldingFront,
  type LegDirection,
} from '../../barre/poses';
import {
  createBackBendStep,
  chainOnDiagonal,
  createClosingStep,
  createClosingThroughFirstStep,
  createRiseWithArmStep,
} from './barreSteps';

const UNFOLDING_POSES: Record<LegDirection, Pose> = {
  front: unfoldingFront,
  side: createAttitude(fifthArmsFront, 'side', 86),
  // The foot stays below the height of the arabesque that follows.
  back: {
    ...createExtension(fifthArmsFront, 'back', 60),
    rightLeg: { ...leg.extended(158, 62), knee: 34, turnout: 52 },
  },
};

/** For the easier variant, whose `maxLegHeight` alone would leave the foot above the arabesque that follows. */
export const lowUnfoldingBack: Pose = {
  ...createExtension(fifthArmsFront, 'back', 30),
  rightLeg: { ...leg.extended(150, 30), knee: 34, turnout: 52 },
};

/** Four counts from and to first position. */
export function createReleveLentStep(open: Pose, direction: LegDirection, lift: number): Step {
  return step('releve-lent', 4, [
    through(0.8, createTendu(open, direction)),
    at(1.8, createExtension(open, direction, lift), { hold: 0.5 }),
    through(3.2, createTendu(open, direction)),
    at(4, firstArmsSide),
  ]);
}

/** Four counts from and to first position. `raised` gives the arm of the held pose. */
export function createLowRetireStep(raised: Pose): Step {
  return step('retire', 4, [
    through(0.7, createCouDePied(stand.first, 'front')),
    through(1.3, createLowRetire(firstArmsFront, 'front')),
    at(1.9, createLowRetire(raised, 'front'), { hold: 0.6 }),
    through(3.3, createCouDePied(firstArmsSide, 'front')),
    at(4, firstArmsSide),
  ]);
}

/** Five counts from fifth, ending with the leg held. */
function createDeveloppeStep(
  open: Pose,
  direction: LegDirection,
  lift: number,
  unfoldingPose = UNFOLDING_POSES[direction],
): Step {
  const placement = direction === 'back' ? 'back' : 'front';
  return step('developpe', 5, [
    through(0.9, createCouDePied(stand.fifth, placement)),
    at(2, createRetire({ ...fifthArmsFront, ...headToHands }, placement)),
    through(3, unfoldingPose),
    at(4, createExtension(open, direction, lift)),
  ]);
}

/** Lowers the foot from the knee, down the front of the supporting leg. */
const closingFromRetire = link(3, [through(1.75, createCouDePied(fifthArmsSide, 'front')), at(3, stand.fifth)]);

export const arabesque = createExtension(fifthArabesqueArm, 'back', 86);
export const penche: Pose = {
  ...createExtension(applyArms(stand.fifth, { ...arm.allongeFront, reach: [-0.1, 0.35, 1] }), 'back', 123),
  pelvis: { forward: 84 },
  lowerBack: { forward: -22 },
  upperBack: { forward: -14 },
  head: { forward: -20 },
};

/** The easier variant replaces the attitude, in `heldPose`, and the passing pose of the développé to the back. */
export function chainIntermediateAdagio(heldPose: Pose, unfoldingBackPose = UNFOLDING_POSES.back) {
  return chainOnDiagonal(stand.fifth, [
    createDeveloppeStep(fifthOverheadHeadRight, 'front', 84),
    createClosingStep(fifthArmsSide, 'front', 3),
    createDeveloppeStep(fifthArmsSide, 'side', 82),
    createClosingStep(fifthBehindArmsSide, 'side', 3),
    createDeveloppeStep(fifthArabesqueArm, 'back', 74, unfoldingBackPose),
    createClosingStep(fifthBehindArmsSide, 'back', 3),
    step('passe', 5, [
      through(1, createCouDePied(fifthBehind, 'back')),
      through(2.25, createRetire(fifthArmsFront, 'back')),
      at(3.5, createRetire(fifthArmsOverhead, 'side')),
    ]),
    closingFromRetire,

    step('releve-lent', 4, [
      through(1.5, createTendu(fifthArmsFront, 'front')),
      at(3.5, createExtension(fifthArmsFront, 'front', 70)),
    ]),
    step('rond-de-jambe', 4, [at(3, createExtension(fifthArmsSide, 'side', 74))]),
    step('enveloppe', 3, [at(2.5, createRetire(fifthArmsFront, 'side'))]),
    step('attitude', 5, [at(3, heldPose)]),
    step('arabesque', 4, [at(2.5, createExtension(fifthArabesqueArm, 'back', 74))]),
    createClosingThroughFirstStep(stand.fifth),
    createBackBendStep(stand.fifth, 8),
  ]);
}

/** The easier variant replaces the penché, in `arabesqueStep`, and the attitude, in `heldPose`. */
export function chainAdvancedAdagio(arabesqueStep: Step, heldPose: Pose) {
  return chainOnDiagonal(stand.fifth, [
    createDeveloppeStep(fifthOverheadHeadRight, 'front', 88),
    step('fondu', 3, [
      at(1.5, { ...createExtension(fifthOverheadHeadRight, 'front', 88), plie: 45 }),
      at(3, createExtension(fifthOverheadHeadRight, 'front', 88)),
    ]),
    step('grand-rond-de-jambe', 8, [
      at(3, createExtension(applyArms(stand.fifth, arm.highSide), 'side', 96)),
      at(6.5, arabesque),
    ]),
    arabesqueStep,
    step('attitude', 8, [at(3, heldPose), at(5, applyRise(heldPose))]),

    step('arabesque', 4, [at(2.5, arabesque)]),
    createClosingThroughFirstStep(stand.fifth),
    createDeveloppeStep(fifthArmsOverhead, 'side', 108),
    link(3),
    step('enveloppe', 5, [at(2.5, createRetire(fifthArmsOverhead, 'front'))]),
    closingFromRetire,
    createRiseWithArmStep(stand.fifth, 8),
  ]);
}
