import { MathUtils, Vector3 } from 'three';
import type { Arm, Hold, LegHold, Side } from '../../../../content/movement/pose';
import { computeBody, type Body } from '../body/body';
import { OTHER_SIDE, SIGN, toWorldDirection, toWorldPoint, Y } from '../body/geometry';
import { JOINTS, type Angles } from '../body/joints';
import { PROPORTIONS, type Bone } from '../skeleton';
import { aimArm, turnPalm } from './extremities';

/** Returns the point of the body that a palm lies on, the palm's direction there, and the finger curl that fits it. */
export type Grip = (body: Body) => { point: Vector3; palm: Vector3; fingerCurl: number };

type FixedHold = Exclude<Hold, 'leg'>;
type Triple = [x: number, y: number, z: number];
/** `point` and `palm` are in the frame of `bone`, with x towards the side that the hand comes from. */
type GripSite = [bone: Bone, point: Triple, palm: Triple];

const WRIST_TO_PALM = 0.06;
const MAX_LEG_REACH = PROPORTIONS.upperArm + PROPORTIONS.forearm + WRIST_TO_PALM - 0.02;
/** The maximum is short of a straight arm, where the bend is singular in the distance. */
const ELBOW_COSINE = { min: -0.92, max: 0.98 };
const MAX_WRIST_BEND = 0.9;
const SAMPLES_PER_LEG_SECTION = 40;
const REACH_ITERATION_COUNT = 3;
const REACH_TOLERANCE = 0.003;
/** The least height of a palm or an elbow, in metres. */
const MIN_HEIGHT = 0.03;

const GRIP_SITES: Record<FixedHold, (body: Body, side: Side) => GripSite> = {
  hip: ({ sacrum }) => [sacrum, [0.135, 0.035, 0.015], [-1, -0.3, 0]],
  belly: ({ loins }) => [loins, [0.085, -0.02, 0.076], [-0.3, 0, -1]],
  ribs: ({ waist }) => [waist, [0.1, 0.01, 0.07], [-0.6, 0, -1]],
  chest: ({ blades }) => [blades, [0.02, -0.02, 0.11], [0, 0, -1]],
  lowerBack: ({ sacrum }) => [sacrum, [0.06, 0.02, -0.095], [0, 0, 1]],
  shoulder: ({ chest }, side) => [
    { ...chest, position: toWorldPoint(chest, SIGN[side] * 0.13, 0, 0) },
    [0, -0.025, 0.035],
    [0, -1, -1],
  ],
  backOfHead: ({ head }) => [head, [0.045, -0.02, -0.09], [-0.3, 0, 1]],
  topOfHead: ({ head }) => [head, [0, 0.118, 0.01], [0, -1, 0]],
  forehead: ({ head }) => [head, [0.01, 0.04, 0.09], [0, 0, 1]],
  elbow: ({ arms }, side) => [arms[side].forearm, [0, 0, -0.035], [0, 0, 1]],
  wrist: ({ arms }, side) => [arms[side].hand, [0, 0, 0.028], [0, 0, -1]],
  thigh: ({ legs }, side) => [legs[side].thigh, [0.03, -0.24, 0.078], [-0.3, 0, -1]],
  backOfThigh: ({ legs }, side) => [legs[side].thigh, [0.06, -0.24, -0.04], [-1, 0, 1]],
  knee: ({ legs }, side) => [legs[side].thigh, [0.03, -0.4, 0.052], [-0.4, 0, -1]],
  shin: ({ legs }, side) => [legs[side].shin, [0.04, -0.1, 0.035], [-1, 0, -1]],
  calf: ({ legs }, side) => [legs[side].shin, [0.048, -0.14, -0.022], [-1, 0, 0.5]],
  ankle: ({ legs }, side) => [legs[side].shin, [0.03, -0.38, 0.015], [-1, 0, -0.5]],
  foot: ({ legs }, side) => [legs[side].foot, [0.035, -0.02, 0.06], [-1, -0.3, 0]],
};

/** The fingers close further round a thinner part. On any other part they lie nearly flat. */
const FINGER_CURLS: Partial<Record<FixedHold, number>> = {
  backOfThigh: 1.2,
  knee: 1.5,
  shin: 1.8,
  calf: 1.8,
  elbow: 1.8,
  ankle: 2,
  foot: 2,
  wrist: 2.4,
};
const RESTING_FINGER_CURL = 0.8;

export function createGrip({ part, side }: NonNullable<Arm['hold']>, hand: Side, body: Body): Grip {
  if (part === 'leg') return findFurthestLegGrip(side ?? hand, hand, body);
  return createFixedGrip(part, part === 'elbow' || part === 'wrist' ? OTHER_SIDE[hand] : (side ?? hand), hand);
}

function createFixedGrip(part: FixedHold, side: Side, hand: Side): Grip {
  return (body) => {
    const [bone, [x, y, z], [palmX, palmY, palmZ]] = GRIP_SITES[part](body, side);
    return {
      point: toWorldPoint(bone, SIGN[hand] * x, y, z),
      palm: toWorldDirection(bone, new Vector3(SIGN[hand] * palmX, palmY, palmZ).normalize()),
      fingerCurl: FINGER_CURLS[part] ?? RESTING_FINGER_CURL,
    };
  };
}

export function blendGrips(from: Grip, to: Grip, progress: number): Grip {
  return (body) => {
    const [start, end] = [from(body), to(body)];
    return {
      point: start.point.lerp(end.point, progress),
      palm: start.palm.lerp(end.palm, progress),
      fingerCurl: MathUtils.lerp(start.fingerCurl, end.fingerCurl, progress),
    };
  };
}

function findFurthestLegGrip(side: Side, hand: Side, body: Body): Grip {
  const sampleSection = (from: Exclude<LegHold, 'leg'>, to: Exclude<LegHold, 'leg'>, start = 0) =>
    Array.from({ length: SAMPLES_PER_LEG_SECTION }, (_, index) =>
      blendGrips(
        createFixedGrip(from, side, hand),
        createFixedGrip(to, side, hand),
        MathUtils.lerp(start, 1, index / SAMPLES_PER_LEG_SECTION),
      ),
    );
  const topOfThigh = -1.25;
  const grips = [
    ...sampleSection('thigh', 'knee', topOfThigh),
    ...sampleSection('knee', 'shin'),
    ...sampleSection('shin', 'ankle'),
    ...sampleSection('ankle', 'foot'),
  ];
  const shoulder = body.arms[hand].upperArm.position;
  return (
    grips.findLast((grip) => grip(body).point.distanceTo(shoulder) <= MAX_LEG_REACH) ??
    createFixedGrip('thigh', side, hand)
  );
}

export function getPalmPosition(body: Body, side: Side): Vector3 {
  return toWorldPoint(body.arms[side].hand, 0, -WRIST_TO_PALM, 0);
}

/**
 * Moves the wrist to `target` by shoulder and elbow alone. `elbow` is the elbow's direction in the room, which gives way
 * to `minElbowHeight`.
 */
export function reachWrist(
  angles: Angles,
  body: Body,
  side: Side,
  target: Vector3,
  elbow: Vector3 | undefined,
  minElbowHeight = MIN_HEIGHT,
): void {
  const { upperArm, forearm } = PROPORTIONS;
  const shoulder = body.arms[side].upperArm.position;
  const reach = target.clone().sub(shoulder);
  const cosine = (reach.lengthSq() - upperArm ** 2 - forearm ** 2) / (2 * upperArm * forearm);
  const bend = Math.acos(MathUtils.clamp(cosine, ELBOW_COSINE.min, ELBOW_COSINE.max));
  angles[JOINTS.arms[side].elbow] = bend;
  aimArm(angles, body, side, reach, elbow && raiseElbow(elbow, reach, bend, shoulder.y - minElbowHeight));
}

/** Moves the palm to `grip` without changing the wrist's angles. */
export function reachGrip(angles: Angles, side: Side, grip: Grip, elbow: Vector3 | undefined): void {
  for (let iteration = 0; iteration < REACH_ITERATION_COUNT; iteration++) {
    const body = computeBody(angles);
    const { point } = grip(body);
    point.y = Math.max(point.y, MIN_HEIGHT);
    const error = point.sub(getPalmPosition(body, side));
    reachWrist(angles, body, side, body.arms[side].hand.position.clone().add(error), elbow);
    if (error.length() < REACH_TOLERANCE) return;
  }
}

/** Rotates the direction `elbow` about `reach`, just far enough to keep the elbow within `maxDrop` metres below the shoulder. */
function raiseElbow(elbow: Vector3, reach: Vector3, bend: number, maxDrop: number): Vector3 {
  const { upperArm, forearm } = PROPORTIONS;
  const axis = reach.clone().normalize();
  const offAxisAngle = Math.atan2(forearm * Math.sin(bend), upperArm + forearm * Math.cos(bend));
  const direction = elbow.clone().projectOnPlane(axis).normalize();
  const minY = (-maxDrop / upperArm - axis.y * Math.cos(offAxisAngle)) / Math.sin(offAxisAngle);
  if (direction.y >= minY) return elbow;
  const up = Y.clone().projectOnPlane(axis).normalize();
  const upComponent = Math.min(1, minY / up.y);
  return direction
    .projectOnPlane(up)
    .setLength(Math.sqrt(1 - upComponent ** 2))
    .addScaledVector(up, upComponent);
}

/** Moves the palm to `grip`, aligns it with the surface there and closes the fingers. */
export function applyGrip(angles: Angles, side: Side, grip: Grip, elbow: Vector3 | undefined): void {
  const joint = JOINTS.arms[side];
  for (let iteration = 0; iteration < REACH_ITERATION_COUNT; iteration++) {
    reachGrip(angles, side, grip, elbow);
    const body = computeBody(angles);
    const { palm, fingerCurl } = grip(body);
    const { forearm, hand } = body.arms[side];
    const wristBend = hand.position.clone().sub(forearm.position).angleTo(palm) - Math.PI / 2;
    turnPalm(angles, body, side, palm);
    angles[joint.wrist] = MathUtils.clamp(wristBend, -MAX_WRIST_BEND, MAX_WRIST_BEND);
    angles[joint.fingers] = fingerCurl;
  }
  reachGrip(angles, side, grip, elbow);
}
