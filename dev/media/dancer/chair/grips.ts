import { MathUtils, Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { computeBody, type Body } from '../body/body';
import {
  getHeading,
  radians,
  SIDES,
  SIGN,
  toLocalPoint,
  toWorldDirection,
  toWorldPoint,
  wrapAngle,
  Y,
  Z,
} from '../body/geometry';
import { JOINTS, read, type Angles } from '../body/joints';
import { CHAIR_DIMENSIONS, type Bone, type Chair } from '../skeleton';
import { getJointOffset, getPlantRotation } from '../solver/contacts';
import { setHandRotation } from '../solver/extremities';
import { reachWrist } from '../solver/holds';
import type { Support } from './support';

/** A hand on the chair. */
export interface ChairGrip {
  surface: Support['surface'];
  /** On the rail's axis under the knuckles, or on the seat under the fingertips. */
  point: Vector3;
  /** Where the fingers point, in radians about the vertical. */
  heading: number;
  /** The angle by which the wrist is above the fingers, in radians. */
  raise: number;
}

export type ChairGrips = Partial<Record<Side, ChairGrip>>;

/** From shoulder to wrist, in metres. The elbow is then bent by about 20° on the rail, and 10° on the seat. */
export const MAX_REACH = { rail: 0.49, seat: 0.496 };

const { width, seatDepth, seatHeight } = CHAIR_DIMENSIONS;
/** The middle of a hand stays this far inside the ends of the rail and the edges of the seat. */
const EDGE_MARGIN = 0.055;
const MAX_OFFSET = width / 2 - EDGE_MARGIN;
/** The axis that the drawn fingers close round, in the hand's frame. */
const RAIL_IN_HAND = new Vector3(0, -0.075, 0.03);
const RAIL_RAISE = radians(14);
/** How far the fingers may point away from square across the rail. */
const MAX_RAIL_SKEW = radians(32);
const MAX_SEAT_RAISE = radians(70);
/** The seat needs fine steps, because raising the wrist 2 mm too far visibly bends a straight elbow. */
const ADJUSTMENT_STEP_COUNT = { rail: 16, seat: 140 };
/**
 * In metres. The reach below which a single hand slides forward along the rail: `level` when the shoulder is at most
 * `drop.min` above the rail, where a bent elbow would fold, and `standing` from `drop.max`, where it hangs at her side.
 */
const MIN_REACH = { level: 0.465, standing: 0.4, drop: { min: 0.1, max: 0.3 } };
/** How far a single hand is ahead of its shoulder, in metres. Bent beyond `maxLean`, she may leave it behind. */
const HAND_LEAD = { min: 0.03, preferred: 0.2, maxLean: radians(30) };
/** In metres. The hand does not slide for a smaller gain in reach. */
const MIN_SLIDE_GAIN = 0.02;
/** In metres. An elbow stays `aboveGrip`, clear of the rail, or when the shoulder is too low for that, `belowShoulder`. */
const ELBOW_LIMIT = { aboveGrip: 0.045, belowShoulder: 0.02 };
/**
 * In a deep plié, an arm that lies along the rail, skewed from its fingers, would lift its elbow through the rail. It may
 * hang up to `maxSag` metres further below the shoulder. In a bend of `maxLean` or more the elbow passes above the rail.
 */
const SKEWED_ARM = { minSkew: radians(10), maxSkew: radians(35), maxLean: radians(45), maxSag: 0.3 };
const FINGER_CURL = { rail: 3, seat: 0 };

/** Returns the grip on `surface` that is nearest to `target`, with the fingers pointing along `heading` if they can. */
export function findNearestGrip(
  chair: Chair,
  surface: Support['surface'],
  target: Vector3,
  heading: number,
): ChairGrip {
  const local = toLocalPoint(chair, target);
  const x = MathUtils.clamp(local.x, -MAX_OFFSET, MAX_OFFSET);
  if (surface === 'seat') {
    const z = MathUtils.clamp(local.z, EDGE_MARGIN, seatDepth - EDGE_MARGIN);
    return { surface, point: toWorldPoint(chair, x, seatHeight - chair.position.y, z), heading, raise: 0 };
  }
  const seatHeading = getHeading(toWorldDirection(chair, Z));
  const across = wrapAngle(seatHeading, heading, Math.PI);
  return {
    surface,
    point: toWorldPoint(chair, x, 0, 0),
    heading: MathUtils.clamp(heading, across - MAX_RAIL_SKEW, across + MAX_RAIL_SKEW),
    raise: RAIL_RAISE,
  };
}

export function getGripHand({ surface, point, heading, raise }: ChairGrip): Bone {
  const plant = { kind: 'palm', heading, raise, roll: 0 } as const;
  const rotation = getPlantRotation(plant);
  const offset = surface === 'seat' ? getJointOffset(plant) : RAIL_IN_HAND.clone().applyQuaternion(rotation).negate();
  return { position: offset.add(point), rotation };
}

/** Returns `grip`, changed as little as lets an arm reach it from `shoulder`. */
export function adjustGrip(chair: Chair, grip: ChairGrip, shoulder: Vector3): ChairGrip {
  const nearest =
    grip.surface === 'rail'
      ? findNearestGrip(chair, 'rail', shoulder, grip.heading)
      : { ...grip, raise: MAX_SEAT_RAISE };
  const stepCount = ADJUSTMENT_STEP_COUNT[grip.surface];
  for (let step = 0; step < stepCount; step++) {
    const adjusted = interpolateGrip(grip, nearest, step / stepCount);
    if (getReach(adjusted, shoulder) <= MAX_REACH[grip.surface]) return adjusted;
  }
  return nearest;
}

/** Returns the distance from `shoulder` to the wrist of a hand on `grip`. */
export function getReach(grip: ChairGrip, shoulder: Vector3): number {
  return getGripHand(grip).position.distanceTo(shoulder);
}

/** Returns by how many metres `grip` on the rail is too near to `shoulder` for the arm to stay a soft curve. */
export function getReachDeficit(grip: ChairGrip, shoulder: Vector3): number {
  const { level, standing, drop } = MIN_REACH;
  const minReach = MathUtils.lerp(level, standing, MathUtils.smoothstep(shoulder.y - grip.point.y, drop.min, drop.max));
  return Math.max(0, minReach - getReach(grip, shoulder));
}

/** Returns `grip` at the end of the rail that is forward for a dancer with `facing`, in radians. */
export function getForwardGrip(chair: Chair, grip: ChairGrip, facing: number): ChairGrip {
  const target = new Vector3(0, 0, width).applyAxisAngle(Y, facing).add(grip.point);
  return findNearestGrip(chair, 'rail', target, grip.heading);
}

/** Returns `grip`, or a grip ahead of her if she is upright and has stepped past it along `facing`, in radians. */
export function advanceGrip(chair: Chair, grip: ChairGrip, body: Body, side: Side, facing: number): ChairGrip {
  const shoulder = body.arms[side].upperArm.position;
  const forward = Z.clone().applyAxisAngle(Y, facing);
  if (grip.point.clone().sub(shoulder).dot(forward) >= HAND_LEAD.min || getLean(body) > HAND_LEAD.maxLean) return grip;
  return findNearestGrip(chair, 'rail', forward.multiplyScalar(HAND_LEAD.preferred).add(shoulder), grip.heading);
}

/** Returns the angle of her chest from the vertical, in radians. */
function getLean({ chest }: Body): number {
  return toWorldDirection(chest, Y).angleTo(Y);
}

/** Returns `grip`, slid towards `limit` as far as keeps the elbow from folding. */
export function slideGrip(grip: ChairGrip, limit: ChairGrip, shoulder: Vector3): ChairGrip {
  if (getReachDeficit(grip, shoulder) - getReachDeficit(limit, shoulder) < MIN_SLIDE_GAIN) return grip;
  for (let step = 1; step < ADJUSTMENT_STEP_COUNT.rail; step++) {
    const slid = interpolateGrip(grip, limit, step / ADJUSTMENT_STEP_COUNT.rail);
    if (getReachDeficit(slid, shoulder) === 0) return slid;
  }
  return limit;
}

export function interpolateGrip(from: ChairGrip, to: ChairGrip, progress: number): ChairGrip {
  return {
    ...from,
    point: from.point.clone().lerp(to.point, progress),
    raise: MathUtils.lerp(from.raise, to.raise, progress),
  };
}

/** Sets the arm joints in `angles` that put each hand on its grip, with the elbow down and back but not under the rail. */
export function applyChairGrips(angles: Angles, grips: ChairGrips): void {
  const hands = SIDES.flatMap((side) => {
    const grip = grips[side];
    return grip ? { side, grip, ...getGripHand(grip) } : [];
  });
  if (hands.length === 0) return;
  const body = computeBody(angles);
  for (const { side, grip, position } of hands) {
    const elbow = new Vector3(SIGN[side] * 0.35, -1, -0.6).applyAxisAngle(Y, read(angles, JOINTS.root.facing));
    reachWrist(angles, body, side, position, elbow, getMinElbowHeight(grip, body, side));
  }
  const reachingBody = computeBody(angles);
  for (const { side, grip, rotation } of hands) {
    setHandRotation(angles, reachingBody, side, rotation);
    angles[JOINTS.arms[side].fingers] = FINGER_CURL[grip.surface];
  }
}

function getMinElbowHeight({ point, heading }: ChairGrip, body: Body, side: Side): number {
  const shoulder = body.arms[side].upperArm.position;
  const lean = getLean(body);
  const skew = Math.abs(wrapAngle(getHeading(point.clone().sub(shoulder)) - heading, 0));
  const { minSkew, maxSkew, maxLean, maxSag } = SKEWED_ARM;
  const sag = maxSag * MathUtils.smoothstep(skew, minSkew, maxSkew) * (1 - MathUtils.smoothstep(lean, 0, maxLean));
  return Math.min(point.y + ELBOW_LIMIT.aboveGrip, shoulder.y - ELBOW_LIMIT.belowShoulder - sag);
}

export function isHoldingChair({ chairGrips }: { chairGrips: ChairGrips }): boolean {
  return SIDES.some((side) => chairGrips[side]);
}
