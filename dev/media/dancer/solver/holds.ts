import { MathUtils, Vector3 } from 'three';
import type { Arm, Hold, LegHold, Side } from '../../../../content/movement/pose';
import { computeBody, type Body } from '../body/body';
import { toWorldDirection, OTHER_SIDE, toWorldPoint, SIGN, Y } from '../body/geometry';
import { JOINTS, type Angles } from '../body/joints';
import { PROPORTIONS, type Bone } from '../skeleton';
import { aimArm, turnPalm } from './extremities';

/** Finds the place on her body where a palm lies, and the way that the palm faces there. */
export type Grip = (body: Body) => { point: Vector3; palm: Vector3 };

type Triple = [x: number, y: number, z: number];
/** A bone, a point on it and the palm's direction, with x towards the side that the hand comes from. */
type Place = [bone: Bone, point: Triple, palm: Triple];

const WRIST_TO_PALM = 0.06;
const COMFORTABLE_REACH = PROPORTIONS.upperArm + PROPORTIONS.forearm + WRIST_TO_PALM - 0.02;
const TIGHTEST_ELBOW_COSINE = -0.92;
/** Short of straight, where the least change of distance would snap the elbow. */
const LONGEST_ELBOW_COSINE = 0.98;
const PLACES_ALONG_LEG = 40;
const REACH_ROUNDS = 3;
const ABOVE_FLOOR = new Vector3(-Infinity, 0.03, -Infinity);

const PLACES: Record<Exclude<Hold, 'leg'>, (body: Body, side: Side) => Place> = {
  hip: ({ sacrum }) => [sacrum, [0.135, 0.035, 0.015], [-1, -0.3, 0]],
  belly: ({ loins }) => [loins, [0.05, -0.02, 0.088], [0, 0, -1]],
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
  ankle: ({ legs }, side) => [legs[side].shin, [0.03, -0.38, 0.015], [-1, 0, -0.5]],
  foot: ({ legs }, side) => [legs[side].foot, [0.035, -0.02, 0.06], [-1, -0.3, 0]],
};

export function createGrip({ part, side }: NonNullable<Arm['hold']>, hand: Side, body: Body): Grip {
  if (part === 'leg') return furthestDownLeg(side ?? hand, hand, body);
  return gripAt(part, part === 'elbow' || part === 'wrist' ? OTHER_SIDE[hand] : (side ?? hand), hand);
}

function gripAt(part: keyof typeof PLACES, side: Side, hand: Side): Grip {
  return (body) => {
    const [bone, [x, y, z], [palmX, palmY, palmZ]] = PLACES[part](body, side);
    return {
      point: toWorldPoint(bone, SIGN[hand] * x, y, z),
      palm: toWorldDirection(bone, new Vector3(SIGN[hand] * palmX, palmY, palmZ).normalize()),
    };
  };
}

export function blendGrips(from: Grip, to: Grip, amount: number): Grip {
  return (body) => {
    const [a, b] = [from(body), to(body)];
    return { point: a.point.lerp(b.point, amount), palm: a.palm.lerp(b.palm, amount) };
  };
}

function furthestDownLeg(side: Side, hand: Side, body: Body): Grip {
  const between = (from: Exclude<LegHold, 'leg'>, to: Exclude<LegHold, 'leg'>, start = 0) =>
    Array.from({ length: PLACES_ALONG_LEG }, (_, index) =>
      blendGrips(gripAt(from, side, hand), gripAt(to, side, hand), MathUtils.lerp(start, 1, index / PLACES_ALONG_LEG)),
    );
  const topOfThigh = -1.25;
  const grips = [
    ...between('thigh', 'knee', topOfThigh),
    ...between('knee', 'shin'),
    ...between('shin', 'ankle'),
    ...between('ankle', 'foot'),
  ];
  const shoulder = body.arms[hand].upperArm.position;
  return (
    grips.findLast((grip) => grip(body).point.distanceTo(shoulder) <= COMFORTABLE_REACH) ?? gripAt('thigh', side, hand)
  );
}

export function getPalmPosition(body: Body, side: Side): Vector3 {
  return toWorldPoint(body.arms[side].hand, 0, -WRIST_TO_PALM, 0);
}

/** Brings the palm to the grip by shoulder and elbow alone. `elbow` is where the elbow points, in the room. */
export function reachGrip(angles: Angles, side: Side, grip: Grip, elbow: Vector3 | undefined): void {
  const { upperArm, forearm } = PROPORTIONS;
  for (let round = 0; round < REACH_ROUNDS; round++) {
    const body = computeBody(angles);
    const arm = body.arms[side];
    const target = grip(body).point.max(ABOVE_FLOOR);
    const reach = target.sub(getPalmPosition(body, side)).add(arm.hand.position).sub(arm.upperArm.position);
    const cosine = (reach.lengthSq() - upperArm ** 2 - forearm ** 2) / (2 * upperArm * forearm);
    const bend = Math.acos(MathUtils.clamp(cosine, TIGHTEST_ELBOW_COSINE, LONGEST_ELBOW_COSINE));
    angles[JOINTS.arms[side].elbow] = bend;
    aimArm(angles, body, side, reach, elbow && clearOfFloor(elbow, reach, bend, arm.upperArm.position.y));
  }
}

/** Swings an elbow's direction about the reach, just far enough up to keep the elbow out of the floor. */
function clearOfFloor(elbow: Vector3, reach: Vector3, bend: number, shoulderHeight: number): Vector3 {
  const { upperArm, forearm } = PROPORTIONS;
  const along = reach.clone().normalize();
  const bow = Math.atan2(forearm * Math.sin(bend), upperArm + forearm * Math.cos(bend));
  const pointing = elbow.clone().projectOnPlane(along).normalize();
  const leastRise = ((ABOVE_FLOOR.y - shoulderHeight) / upperArm - along.y * Math.cos(bow)) / Math.sin(bow);
  if (pointing.y >= leastRise) return elbow;
  const up = Y.clone().projectOnPlane(along).normalize();
  const share = Math.min(1, leastRise / up.y);
  return pointing
    .projectOnPlane(up)
    .setLength(Math.sqrt(1 - share ** 2))
    .addScaledVector(up, share);
}

/** Reaches for the grip and moulds the hand to what it holds. */
export function applyGrip(angles: Angles, side: Side, grip: Grip, elbow: Vector3 | undefined): void {
  const mostWristBend = 0.9;
  for (let round = 0; round < REACH_ROUNDS; round++) {
    reachGrip(angles, side, grip, elbow);
    const body = computeBody(angles);
    const { palm } = grip(body);
    const { forearm, hand } = body.arms[side];
    const approach = hand.position.clone().sub(forearm.position).angleTo(palm) - Math.PI / 2;
    turnPalm(angles, body, side, palm);
    angles[JOINTS.arms[side].wrist] = MathUtils.clamp(approach, -mostWristBend, mostWristBend);
  }
  reachGrip(angles, side, grip, elbow);
}
