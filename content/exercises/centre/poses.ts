import {
  arm,
  arms,
  createLeftLegPose,
  createRightLegPose,
  demiPlie,
  fondu,
  leg,
  legs,
  releve,
  stand,
  type Pose,
} from '../../poses';
import { croise, gaze } from '../../poses/epaulement';

export const fifthCroise: Pose = { ...stand.fifth, ...croise };
export const narrowSecondOnDemiPointe: Pose = { ...legs(leg.standing(0.08)), ...arms(arm.lowSide), rise: 1 };

/** With the head still, since there is no arm for the eyes to follow. To spread into a pose. */
export const handsOnHips = { ...arms(arm.onHip), head: {} };

/** In demi-seconde with the head still, so that attention stays on the feet. To spread into a pose. */
export const quietArms = { ...arms(arm.lowSide), head: {} };

export const arabesqueATerre: Pose = { ...stand.arabesque(25), rightLeg: leg.tendu('back') };

/** For a turn that travels to the right. */
export const turnPreparation: Pose = {
  ...createRightLegPose(leg.tendu('side')),
  rightArm: arm.front,
  head: gaze.right,
};
export const sideStep: Pose = { ...legs({ ...leg.standing(0.16), turnout: 25 }), ...arms(arm.side), rise: 0.3 };

/** Heels together, with each leg turned out by `turnout` degrees. */
export const createClosedLegs = (turnout: number) => legs({ ...leg.standing(0.055), turnout });
export const narrowFirst = createClosedLegs(20);
export const walkedTurnPose: Pose = { ...narrowFirst, ...arms(arm.front), rise: 0.3 };

/** With the hands on the hips. `turnout` and `headTurn` are degrees. */
export function createSpottingPose(turnout: number, headTurn: number): Pose {
  return { ...createClosedLegs(turnout), ...arms(arm.onHip), head: { turn: headTurn } };
}

/** The right foot is in front. */
export const crossedOnDemiPointe: Pose = {
  ...legs(leg.standing(-0.085, 0.055), leg.standing(-0.085, -0.055)),
  ...arms(arm.low),
  rise: 0.8,
};

/** For a pirouette en dehors to the right. */
export const fifthPreparation: Pose = { ...stand.fifth, ...arms(arm.front, arm.side) };

/** For bourrées to the right. To spread into a pose. */
export const bourreeCarriage = {
  ...arms(arm.allongeHigh, arm.allongeLow),
  upperBack: { right: -5 },
  head: gaze.upRight,
};

/** The feet cross further than in a sous-sus, so that a step of the leading foot does not uncross them. */
export const bourreePose: Pose = {
  ...legs(leg.standing(-0.11, 0.045), leg.standing(-0.11, -0.045)),
  ...releve,
  ...bourreeCarriage,
};

export const secondArmsSide: Pose = { ...stand.second, ...arms(arm.side) };
export const echappe: Pose = { ...secondArmsSide, ...releve };

export const walkingArms = arms(arm.lowSide);
export const walkingStride: Pose = {
  ...legs(leg.standing(0.01, 0.19), leg.standing(0.01, -0.19)),
  ...walkingArms,
  plie: 14,
};
export const croiseFourthPlie: Pose = {
  ...walkingStride,
  ...croise,
  ...demiPlie,
  ...arms(arm.front),
  head: gaze.hands,
};
export const croiseFonduFront: Pose = { ...croiseFourthPlie, rightLeg: leg.tendu('front') };
export const croiseTenduBack: Pose = {
  ...createLeftLegPose(leg.tendu('back')),
  ...croise,
  pelvis: { forward: 6 },
  upperBack: { forward: -8 },
};
export const fonduTenduSide: Pose = { ...createRightLegPose(leg.tendu('side')), ...fondu };
export const secondPlie: Pose = { ...stand.second, ...fondu, ...arms(arm.side) };
export const firstPlie: Pose = { ...stand.first, ...fondu };
