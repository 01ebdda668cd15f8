import type { Barre } from '../../movement/barre';
import { arm, arms, demiPlie, leg, mirror, releve, stand, type Arm, type Pose } from '../../poses';

export type LegDirection = 'front' | 'side' | 'back';

/** The `lift`, in degrees, whose trunk inclination a tendu to the back uses. */
const TENDU_LIFT = 24;
/** In degrees. Each puts the toes about 10 cm above the floor. */
const DEGAGE_LIFT = { front: 39, side: 38, back: 34 };
/** Above this `lift`, in degrees, a leg raised to the side tilts the pelvis. */
const LEVEL_PELVIS_MAX_LIFT = 60;

/** In degrees: the deepest plié without the `knees` caution. A smaller one is hard to see on the mature dancer. */
export const SHALLOW_PLIE = 35;
/** In degrees: about half the descent of a demi-plié, for the variant of an entry that has no `knees` caution. */
export const HALF_DEMI_PLIE = 38;

/** From above the working side, so that the supporting leg hides no direction and the floor shows the depth. */
export const EN_CROIX_VIEW = { yaw: -26, pitch: 14 };
/** Shows more of the front and back than `EN_CROIX_VIEW`, but a bent working knee points at it. */
export const STRAIGHT_LEG_VIEW = { yaw: -36, pitch: 12 };
/** Low enough to show a foot off the floor, and frontal enough to show the knee in cou-de-pied or retiré. */
export const BENT_KNEE_VIEW = { yaw: -30, pitch: 7 };
/** Frontal enough that a foot held at seat height in front stays clear of the chair. */
export const SEAT_HEIGHT_LEG_VIEW = { yaw: -25, pitch: 5 };
/** Shows a leg at 45° or higher in all three directions. */
export const LIFTED_LEG_VIEW = { yaw: -41, pitch: 4 };
/** For work with no leg or arm to the side, which would point at the camera. */
export const FRONT_AND_BACK_VIEW = { yaw: -54, pitch: 4 };
/** Close enough to profile, and low enough, to show the knee bend of an attitude both in front and behind. */
export const ATTITUDE_VIEW = { yaw: -90, pitch: 4 };
/** The second angle of an attitude. From nearer the front, a front one looks straight or a back one hides its shin. */
export const ATTITUDE_REAR_VIEW = { yaw: -122, pitch: 8 };
/** Shows the true height of a leg to the front or back, and a step forward. */
export const PROFILE_VIEW = { yaw: -88, pitch: 4 };
/** Close enough to profile that a foot kicked to knee height in front passes beyond the chair. */
export const FRONT_KICK_VIEW = { yaw: -72, pitch: 4 };
/** The second angle of a leg to the front: it shows the turnout, and the foot is clear of the chair. */
export const TURNOUT_VIEW = { yaw: -18, pitch: 8 };
/** Shows whether a beating foot is in front of the supporting ankle or behind it. */
export const BEAT_VIEW = { yaw: -55, pitch: 8, closeUp: 'feet' } as const;

/** Within reach from second position, and further from first position than the automatic placement. */
export const SECOND_POSITION_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.41, forward: 0.08, facing: -90 } };

export function applyArms(pose: Pose, rightArm: Arm, leftArm?: Arm): Pose {
  return { ...pose, ...arms(rightArm, leftArm) };
}

export function applyPlie(pose: Pose): Pose {
  return { ...pose, ...demiPlie };
}

export function applyRise(pose: Pose): Pose {
  return { ...pose, ...releve };
}

/** Head positions, to spread into a pose. */
export const headRight = { head: { turn: 30, right: -6, forward: -4 } };
export const headLeft = { head: { turn: -30, right: 6, forward: -4 } };
export const headToHands = { head: { forward: 10, right: -8 } };

export const firstHandsOnHips = applyArms(stand.first, arm.onHip);
export const firstArmsLowSide = applyArms(stand.first, arm.lowSide);
export const firstArmsFront = applyArms(stand.first, arm.front);
export const firstArmsSide = applyArms(stand.first, arm.side);
/** The right foot brushes through first position without taking weight, so the pelvis does not sway. */
export const passingFirst: Pose = { ...firstArmsSide, rightLeg: { lift: 2, toward: 90, turnout: 'ballet' } };
export const secondArmsSide = applyArms(stand.second, arm.side);
export const fifthArmsFront = applyArms(stand.fifth, arm.front);
export const fifthArmsLowSide = applyArms(stand.fifth, arm.lowSide);
export const fifthArmsSide = applyArms(stand.fifth, arm.side);
export const fifthArmsOverhead = applyArms(stand.fifth, arm.overhead);
/** At the barre, the arm and head that accompany the right leg to the front. */
export const fifthOverheadHeadRight: Pose = { ...fifthArmsOverhead, ...headRight };
/** Arabesque arms, which accompany a leg to the back. */
export const fifthLeftArmForward = applyArms(stand.fifth, arm.allongeSide, arm.allongeFront);
/** The arabesque arm at the barre: the right hand is in line with the breastbone, and so clear of the face. */
export const fifthArabesqueArm = applyArms(stand.fifth, { ...arm.allongeFront, reach: [-0.2, 0.05, 1] }, arm.side);
export const firstArabesqueArm = applyArms(stand.first, fifthArabesqueArm.rightArm, arm.side);

/** In these the right foot is behind. */
export const fifthBehind = mirror(stand.fifth);
export const fifthBehindArmsLowSide = mirror(fifthArmsLowSide);
export const fifthBehindArmsSide = mirror(fifthArmsSide);

/** The pelvis and spine angles that let the right leg reach `lift` degrees in `direction`. */
function getTrunkAngles(direction: LegDirection, lift: number): Pick<Pose, 'pelvis' | 'lowerBack' | 'upperBack'> {
  if (direction === 'front') return {};
  if (direction === 'side') {
    const tilt = Math.max(0, lift - LEVEL_PELVIS_MAX_LIFT) * 0.25;
    return { pelvis: { right: -tilt }, lowerBack: { right: 0.8 * tilt } };
  }
  const { pelvis, lowerBack, upperBack } = stand.arabesque(lift);
  return { pelvis, lowerBack, upperBack };
}

/* Each function below moves the right leg, and keeps the supporting leg, arms and head of `base`. */

export function createTendu(base: Pose, direction: LegDirection): Pose {
  return { ...base, ...getTrunkAngles(direction, TENDU_LIFT), rightLeg: leg.tendu(direction) };
}

export function createDemiTendu(base: Pose, direction: LegDirection): Pose {
  return { ...base, rightLeg: leg.demiTendu(direction) };
}

export function createExtension(base: Pose, direction: LegDirection, lift: number): Pose {
  return { ...base, ...getTrunkAngles(direction, lift), rightLeg: leg.extended(direction, lift) };
}

export function createDegage(base: Pose, direction: LegDirection): Pose {
  return createExtension(base, direction, DEGAGE_LIFT[direction]);
}

export function createAttitude(base: Pose, direction: LegDirection, lift: number): Pose {
  return { ...base, ...getTrunkAngles(direction, lift), rightLeg: leg.attitude(direction, lift) };
}

/** A front attitude for `ATTITUDE_VIEW`: the thigh is horizontal and the heel is a little below the knee. */
export function createProfileAttitudeFront(base: Pose): Pose {
  return { ...base, rightLeg: { ...leg.extended(15, 100), knee: 84, turnout: 66 } };
}

/** A back attitude for `ATTITUDE_VIEW`: the thigh is turned out far enough to keep the shin level with the knee. */
export function createProfileAttitudeBack(base: Pose): Pose {
  return { ...base, ...getTrunkAngles('back', 58), rightLeg: { ...leg.extended(165, 56), knee: 79, turnout: 68 } };
}

/** A back attitude for a diagonal camera. The wide knee keeps the foot from hiding behind the thigh. */
export function createOpenAttitudeBack(base: Pose): Pose {
  return { ...base, ...getTrunkAngles('back', 58), rightLeg: leg.levelAttitude };
}

/** A front attitude for `ATTITUDE_VIEW` with the foot at shin height. */
export function createLowAttitudeFront(base: Pose): Pose {
  return { ...base, rightLeg: { ...leg.extended(12, 56), knee: 62, turnout: 55 } };
}

/** A back attitude for `ATTITUDE_VIEW` with the foot at knee height. */
export function createLowAttitudeBack(base: Pose): Pose {
  return { ...base, ...getTrunkAngles('back', 38), rightLeg: { ...leg.extended(164, 38), knee: 62, turnout: 30 } };
}

export function createCouDePied(base: Pose, direction: LegDirection): Pose {
  return { ...base, rightLeg: leg.couDePied(direction) };
}

/** The thigh stays as in cou-de-pied, and the knee opens just enough for the foot to pass the supporting ankle. */
export function createBeatOpening(base: Pose): Pose {
  return { ...base, rightLeg: { ...leg.extended(64, 41), knee: 54 } };
}

/** Halfway through a beat: the toes pass about 10 cm from the supporting ankle. */
export function createSmallBeatOpening(base: Pose): Pose {
  return { ...base, rightLeg: { ...leg.extended(66, 38), knee: 69, turnout: 62 } };
}

/** Cou-de-pied at the back, crossed far enough to put the heel behind the supporting leg. */
export function createBeatBehind(base: Pose): Pose {
  return { ...base, rightLeg: { ...leg.extended(72, 33), knee: 75, turnout: 63 } };
}

export function createLowRetire(base: Pose, direction: LegDirection): Pose {
  return { ...base, rightLeg: leg.lowRetire(direction) };
}

export function createRetire(base: Pose, direction: LegDirection): Pose {
  return { ...base, rightLeg: leg.retire(direction) };
}

/** Halfway between a fondu and a tendu to the side. Without this key the toes drag along the floor. */
export function createHalfFondu(base: Pose): Pose {
  return { ...base, plie: 30, rightLeg: { ...leg.extended(68, 50), knee: 58 } };
}

/** Cou-de-pied with the supporting leg in demi-plié. */
export function createFondu(base: Pose, direction: LegDirection): Pose {
  return applyPlie(createCouDePied(base, direction));
}

/** The right thigh stays at the side, and `knee` and `turnout`, in degrees, move the foot round its oval. */
function createRondEnLAir(knee: number, turnout: number): Pose {
  const extension = createExtension(fifthArmsSide, 'side', 62);
  return { ...extension, rightLeg: { ...extension.rightLeg, knee, turnout } };
}

export const rondExtended = createRondEnLAir(0, 78);
export const rondBackArc = createRondEnLAir(66, 56);
export const rondAtCalf = createRondEnLAir(118, 82);
export const rondFrontArc = createRondEnLAir(66, 108);

/* Straighter than attitudes, so that the foot does not cross the supporting leg when `maxLegHeight` lowers the thigh. */
export const unfoldingFront: Pose = { ...fifthArmsFront, rightLeg: { ...leg.extended(20, 96), knee: 52, turnout: 58 } };
export const unfoldingBack: Pose = {
  ...createExtension(fifthArmsFront, 'back', 74),
  rightLeg: { ...leg.extended(162, 76), knee: 34, turnout: 52 },
};

export const balancoireFront: Pose = {
  ...createExtension(firstArmsSide, 'front', 105),
  pelvis: { forward: -10 },
  upperBack: { forward: -8 },
};
export const balancoireBack: Pose = {
  ...createExtension(firstArmsSide, 'back', 92),
  lowerBack: { forward: -22 },
  upperBack: { forward: -16 },
  head: { forward: -14 },
};
