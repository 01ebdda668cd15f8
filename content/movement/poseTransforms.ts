import { arm } from '../poses/arms';
import { leg as legShapes } from '../poses/legs';
import { stand } from '../poses/standing';
import { toDegrees } from './directions';
import { isAirborne } from './movement';
import type { Arm, Bend, Leg, Pose } from './pose';

/** Angles are in degrees. A scale is measured from the starting pose: 0.5 goes half as far from it. */
export interface PoseTransforms {
  /** The deepest bend of a standing knee. A demi-plié is 55. */
  maxPlie?: number;
  /** The highest rise: 1 is a full demi-pointe, and 0 a flat foot. */
  maxRise?: number;
  /** When upright, the highest `lift` of a working leg. A dégagé is 36, and `floor` makes every extension a tendu. */
  maxLegHeight?: number | 'floor';
  /** How high the toes go on the standing leg: 0 is the ankle and 1 the knee. */
  maxRetire?: number;
  /** Of each leg. Without it, `ballet` turnout is a beginner's. */
  maxTurnout?: number;
  /** Replaces third, fifth and sous-sus. */
  closeIn?: 'first' | 'third';
  /** Multiplies the width and length of every open stance, and so of every step. */
  stanceScale?: number;
  /** Softens straight knees. */
  minKneeBend?: number;
  /** Scales the swing of each leg that bears no weight. */
  legScale?: number;
  /** Scales the bends and twists of the pelvis, back and neck. */
  trunkScale?: number;
  /** Puts weight on the forearms in place of the hands. */
  forearms?: true;
  /** Replaces these fields in every pose, after the other transforms. */
  everyPose?: Partial<Pose>;
}

type LegName = 'rightLeg' | 'leftLeg';

/** Beyond this knee bend, a raised heel belongs to the plié and is not a rise. */
const HEEL_LIFT_PLIE = 90;
/** Up to this lift, a leg rises without tilting the pelvis. */
const LEVEL_PELVIS_LIFT = 15;
/** In metres from the middle of the stance: a heel within this touches the other foot. */
const CLOSED_STANCE_RADIUS = 0.1;
/** On all fours, this much more bend at the hips brings the elbows to the floor and leaves the legs as they were. */
const FOREARM_HIP_BEND = 24;

export function transformPose(pose: Pose, transforms: PoseTransforms, startPose: Pose): Pose {
  const { maxPlie, maxRise, maxLegHeight, maxRetire, maxTurnout, closeIn, stanceScale } = transforms;
  const { minKneeBend, legScale, trunkScale, forearms, everyPose } = transforms;
  let result = pose;
  if (legScale !== undefined) result = mapLegs(result, (leg, name) => scaleSwing(leg, legScale, startPose[name]));
  if (trunkScale !== undefined) result = scaleTrunk(result, trunkScale, startPose);
  if (maxPlie !== undefined) result = limitPlie(result, maxPlie);
  if (maxRise !== undefined) result = limitRise(result, maxRise);
  if (maxLegHeight !== undefined) result = limitLegHeight(result, maxLegHeight);
  if (maxRetire !== undefined) result = mapLegs(result, (leg) => limitRetire(leg, maxRetire));
  if (maxTurnout !== undefined) result = mapLegs(result, (leg) => limitTurnout(leg, maxTurnout));
  if (closeIn) result = replaceCrossedStance(result, stand[closeIn]);
  if (stanceScale !== undefined) result = mapLegs(result, (leg) => scaleStance(leg, stanceScale));
  if (minKneeBend !== undefined) result = softenKnees(result, minKneeBend);
  if (forearms) result = lowerToForearms(result);
  return { ...result, ...everyPose };
}

function mapLegs(pose: Pose, transform: (leg: Leg, name: LegName) => Leg): Pose {
  return { ...pose, rightLeg: transform(pose.rightLeg, 'rightLeg'), leftLeg: transform(pose.leftLeg, 'leftLeg') };
}

function limitPlie(pose: Pose, maxPlie: number): Pose {
  const { plie = 0, rise } = pose;
  const limited = mapLegs(pose, (leg) => (leg.stance && (leg.knee ?? 0) > maxPlie ? { ...leg, knee: maxPlie } : leg));
  if (plie <= maxPlie) return limited;
  return { ...limited, plie: maxPlie, rise: plie > HEEL_LIFT_PLIE && rise !== 1 ? 0 : rise };
}

function limitRise(pose: Pose, maxRise: number): Pose {
  return (pose.rise ?? 0) > maxRise ? { ...pose, rise: maxRise } : pose;
}

/** The trunk tilts to let a leg rise, so it straightens in proportion as the leg is lowered. */
function limitLegHeight(pose: Pose, maxLegHeight: number | 'floor'): Pose {
  const isUpright = [pose.rightLeg, pose.leftLeg].some(({ stance }) => stance) || isAirborne(pose);
  const { lift: tenduLift = 0 } = legShapes.tendu('side');
  const maxLift = maxLegHeight === 'floor' ? tenduLift : maxLegHeight;
  const getWorkingLift = ({ floor, toeAt, lift = 0 }: Leg) => ((floor ?? toeAt) ? 0 : lift);
  const highestLift = Math.max(getWorkingLift(pose.rightLeg), getWorkingLift(pose.leftLeg));
  if (!isUpright || highestLift <= maxLift) return pose;

  const lowered = mapLegs(pose, (leg) => {
    const lift = getWorkingLift(leg);
    if (lift <= maxLift) return leg;
    if (maxLegHeight === 'floor') return { ...leg, lift: maxLift, knee: 0, floor: 'foot' };
    // In parallel the shin hangs from the knee, whereas a turned-out leg holds its shape.
    return { ...leg, lift: maxLift, knee: leg.turnout ? leg.knee : leg.knee && (leg.knee * maxLift) / lift };
  });
  const tiltScale = Math.max(0, maxLift - LEVEL_PELVIS_LIFT) / Math.max(1, highestLift - LEVEL_PELVIS_LIFT);
  return { ...scaleTrunk(lowered, tiltScale, {}), head: pose.head };
}

function limitRetire(leg: Leg, maxHeight: number): Leg {
  if (!leg.toeAt || leg.toeAt.height <= maxHeight) return leg;
  const { toeAt, lift, knee } = legShapes.toeAt(maxHeight, leg.toeAt.place);
  return { ...leg, toeAt, lift, knee };
}

function limitTurnout(leg: Leg, maxTurnout: number): Leg {
  return leg.turnout === 'ballet' || (leg.turnout ?? 0) > maxTurnout ? { ...leg, turnout: maxTurnout } : leg;
}

function isClosed({ stance }: Leg): boolean {
  return stance !== undefined && Math.hypot(stance.out, stance.forward) < CLOSED_STANCE_RADIUS;
}

/** `position` has its right foot in front. Each foot stays in front or behind as it was. */
function replaceCrossedStance(pose: Pose, position: Pose): Pose {
  return mapLegs(pose, (leg) => {
    if (!isClosed(leg) || !leg.stance?.forward) return leg;
    return { ...leg, stance: (leg.stance.forward > 0 ? position.rightLeg : position.leftLeg).stance };
  });
}

function scaleStance(leg: Leg, scale: number): Leg {
  if (!leg.stance || isClosed(leg)) return leg;
  const { out, forward } = leg.stance;
  return { ...leg, stance: { out: out > CLOSED_STANCE_RADIUS ? out * scale : out, forward: forward * scale } };
}

/** A leg that touches the floor also flexes at the hip, which keeps its foot there. */
function softenKnees(pose: Pose, minKneeBend: number): Pose {
  return mapLegs(pose, (leg) => {
    const knee = leg.knee ?? (leg.stance && pose.plie) ?? 0;
    if (knee >= minKneeBend) return leg;
    const lift = leg.floor === 'foot' && pose.on ? (leg.lift ?? 0) + (minKneeBend - knee) / 2 : leg.lift;
    return { ...leg, knee: minKneeBend, lift };
  });
}

function scaleFrom(origin = 0, value = 0, scale: number): number {
  return origin + (value - origin) * scale;
}

function toSwing({ lift = 0, toward = 0 }: Leg) {
  const bearing = (toward * Math.PI) / 180;
  return { forward: lift * Math.cos(bearing), out: lift * Math.sin(bearing) };
}

function scaleSwing(leg: Leg, scale: number, startLeg: Leg): Leg {
  if ((leg.floor ?? leg.toeAt) || leg === startLeg) return leg;
  const [origin, swing] = [toSwing(startLeg), toSwing(leg)];
  const [forward, out] = [scaleFrom(origin.forward, swing.forward, scale), scaleFrom(origin.out, swing.out, scale)];
  return { ...leg, lift: Math.hypot(forward, out), toward: toDegrees(Math.atan2(out, forward)) };
}

function scaleTrunk(pose: Pose, scale: number, origin: Partial<Pose>): Pose {
  const scaled = { ...pose };
  for (const part of ['pelvis', 'lowerBack', 'upperBack', 'head'] as const) {
    if (pose[part] !== origin[part]) scaled[part] = scaleBend(origin[part], pose[part], scale);
  }
  if (pose.tuck !== origin.tuck) scaled.tuck = scaleFrom(origin.tuck, pose.tuck, scale);
  return scaled;
}

function scaleBend(origin: Bend = {}, bend: Bend = {}, scale: number): Bend {
  return {
    forward: scaleFrom(origin.forward, bend.forward, scale),
    right: scaleFrom(origin.right, bend.right, scale),
    turn: scaleFrom(origin.turn, bend.turn, scale),
  };
}

function lowerToForearms(pose: Pose): Pose {
  const bearsWeight = ({ floor }: Arm) => floor === 'palm' || floor === 'fingertips';
  const lowerArm = (original: Arm) => (bearsWeight(original) ? arm.forearmDown : original);
  const lowered = { ...pose, rightArm: lowerArm(pose.rightArm), leftArm: lowerArm(pose.leftArm) };
  const isUnderHip = ({ floor, lift }: Leg) => floor === 'shin' && lift === legShapes.underHip.lift;
  const isOnAllFours =
    [pose.rightArm, pose.leftArm].some(bearsWeight) && [pose.rightLeg, pose.leftLeg].some(isUnderHip);
  if (!isOnAllFours) return lowered;
  return { ...lowered, pelvis: { ...pose.pelvis, forward: (pose.pelvis?.forward ?? 0) + FOREARM_HIP_BEND } };
}
