import { Box3, MathUtils, Vector3 } from 'three';
import type { ChairPlacement } from '../../../../content/movement/barre';
import type { Side } from '../../../../content/movement/pose';
import { createRotation, radians, SIGN, Y } from '../body/geometry';
import type { BodySphere } from '../body/volume';
import type { View } from '../performance';
import { CHAIR_DIMENSIONS, type Chair } from '../skeleton';
import { computeCentroid } from '../solver/contacts';
import { getRootPosition, type Posture } from '../solver/posture';
import { createOcclusionTest, createPenetrationTest } from './bounds';
import { adjustGrip, findNearestGrip, getGripHand, MAX_REACH, type ChairGrip, type ChairGrips } from './grips';
import type { Support } from './support';

/** What a placement has to suit, sampled from the movement without a chair. */
export interface PlacementInput {
  support: Support;
  /** The direction that the chair is placed relative to, in radians. */
  facing: number;
  /** The positions of each shoulder while its hand holds the chair. */
  shoulders: Record<Side, Vector3[]>;
  /** The space that the rest of her sweeps. */
  spheres: BodySphere[];
  /** The main camera first. */
  views: View[];
}

export interface PlacedChair {
  chair: Chair;
  grips: ChairGrips;
}

/** In metres. The rail is `belowShoulder` under her highest shoulder position, within these limits. */
const RAIL_HEIGHT = { min: 0.88, max: 1.12, belowShoulder: 0.39 };
/** From the rail to the hip joints of a dancer who sits on the front half of the seat. */
const SITTING_DEPTH = 0.27;
/** From shoulder to wrist, in metres. The elbow is then bent by about 40°. */
const PREFERRED_REACH = 0.468;
/** The direction of a hand from its shoulder, from forward towards its own side. */
const HAND_BEARING = { oneHand: radians(52), bothHands: 0 };
/** The horizontal distances from shoulder to grip that are tried, in metres, longest first. */
const GRIP_DISTANCES = Array.from({ length: 21 }, (_, index) => 0.62 - 0.02 * index);
const MIN_RAIL_DISTANCE = 0.33;

/** The search grid round the ideal placement, in metres along and across the rail, and degrees. */
const SEARCH = {
  along: [0, -0.08, 0.08, -0.16, 0.16, -0.22, 0.22, -0.28, 0.28],
  across: [0, -0.03, 0.03, -0.06, 0.06, -0.1, 0.1, 0.14, 0.2],
  turns: { rail: [0, -15, 15, -30, 30], seat: [0, -90, 90] },
};
const CLEARANCE = 0.025;
const OCCLUSION_MARGIN = 0.06;
/** Costs per metre, radian or fraction of the spheres. */
const COST = {
  gripShift: 1,
  offCentre: 0.15,
  turn: 0.2,
  adjustment: 3,
  overreach: 60,
  penetration: 40,
  overlap: 2,
  occlusion: 1,
  alternateView: 0.4,
};

/** Returns the chair under a posture whose hips are on its seat. */
export function placeChairUnder(posture: Posture): Chair {
  const position = new Vector3(0, 0, -SITTING_DEPTH).applyAxisAngle(Y, posture.facing).add(getRootPosition(posture));
  return { position: position.setY(RAIL_HEIGHT.min), rotation: createRotation(Y, posture.facing) };
}

/** Returns the placement nearest to the ideal one that she can reach, does not hit, and that hides her legs least. */
export function placeChair(input: PlacementInput): PlacedChair {
  const { hands, surface, placement } = input.support;
  const shoulderHeight = Math.max(...hands.flatMap((side) => input.shoulders[side].map(({ y }) => y)));
  const railHeight =
    surface === 'rail'
      ? MathUtils.clamp(shoulderHeight - RAIL_HEIGHT.belowShoulder, RAIL_HEIGHT.min, RAIL_HEIGHT.max)
      : RAIL_HEIGHT.min;
  const ideals = hands.map((side) => ({ side, ...computeIdealGrip(input, side, railHeight) }));
  const candidates = placement
    ? [{ chair: toChair(placement, railHeight), cost: 0 }]
    : listCandidates(input, computeCentroid(ideals.map(({ point }) => point)).setY(railHeight));

  const ranked = candidates
    .map(({ chair, cost }) => {
      const grips: ChairGrips = {};
      let gripShift = 0;
      for (const { side, point, heading } of ideals) {
        grips[side] = findNearestGrip(chair, surface, point, heading);
        gripShift += grips[side].point.distanceTo(point);
      }
      return { chair, grips, cost: cost + COST.gripShift * gripShift };
    })
    .sort((a, b) => a.cost - b.cost);

  // Branch and bound: the costlier terms are added only while a candidate can still win.
  let minCost = Infinity;
  for (const candidate of ranked) {
    for (const computeCost of [computeReachCost, computeCollisionCost, computeOcclusionCost]) {
      if (candidate.cost < minCost) candidate.cost += computeCost(candidate, input);
    }
    minCost = Math.min(minCost, candidate.cost);
  }
  return ranked.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}

function toChair({ right, forward, facing }: ChairPlacement, railHeight: number): Chair {
  return { position: new Vector3(right, railHeight, forward), rotation: createRotation(Y, radians(facing)) };
}

/** Returns the furthest grip along the hand's bearing that leaves the elbow soft throughout. */
function computeIdealGrip({ support, facing, shoulders }: PlacementInput, side: Side, railHeight: number): ChairGrip {
  const { hands, surface } = support;
  const heading = facing + SIGN[side] * (hands.length === 1 ? HAND_BEARING.oneHand : HAND_BEARING.bothHands);
  const origin = new Box3()
    .setFromPoints(shoulders[side])
    .getCenter(new Vector3())
    .setY(surface === 'rail' ? railHeight : CHAIR_DIMENSIONS.seatHeight);
  const grips = GRIP_DISTANCES.filter((distance) => surface === 'seat' || distance >= MIN_RAIL_DISTANCE).map(
    (distance) => ({
      surface,
      point: new Vector3(0, 0, distance).applyAxisAngle(Y, heading).add(origin),
      heading,
      raise: 0,
    }),
  );
  return grips.reduce((further, nearer) =>
    getMaxReach(further, shoulders[side]) <= PREFERRED_REACH ? further : nearer,
  );
}

function getMaxReach(grip: ChairGrip, shoulders: Vector3[]): number {
  const wrist = getGripHand(grip).position;
  return Math.max(0, ...shoulders.map((shoulder) => shoulder.distanceTo(wrist)));
}

/** Lists chairs round `gripCentre`. The ideal one turns its back to her for the rail, and its front for the seat. */
function listCandidates({ support: { hands, surface }, facing }: PlacementInput, gripCentre: Vector3) {
  const away = facing + hands.reduce((sum, side) => sum + SIGN[side] * radians(90), 0);
  return SEARCH.turns[surface].map(radians).flatMap((turn) => {
    const rotation = createRotation(Y, away + turn + (surface === 'seat' ? Math.PI : 0));
    const gripOffset = new Vector3(0, 0, surface === 'seat' ? CHAIR_DIMENSIONS.seatDepth / 2 : 0);
    const centre = gripCentre.clone().sub(gripOffset.applyQuaternion(rotation));
    return SEARCH.along.flatMap((along) =>
      SEARCH.across.map((across) => ({
        chair: { position: new Vector3(along, 0, across).applyAxisAngle(Y, away).add(centre), rotation },
        cost: COST.offCentre * Math.hypot(along, across) + COST.turn * Math.abs(turn),
      })),
    );
  });
}

function computeReachCost({ chair, grips }: PlacedChair, { support, shoulders }: PlacementInput): number {
  const costs = support.hands.flatMap((side) => {
    const grip = grips[side];
    if (!grip || getMaxReach(grip, shoulders[side]) <= MAX_REACH) return [];
    return shoulders[side].map(
      (shoulder) =>
        COST.adjustment * (getMaxReach(grip, [shoulder]) - MAX_REACH) +
        COST.overreach * Math.max(0, getMaxReach(adjustGrip(chair, grip, shoulder), [shoulder]) - MAX_REACH),
    );
  });
  return Math.max(0, ...costs);
}

function computeCollisionCost({ chair }: PlacedChair, { spheres }: PlacementInput): number {
  const getDepth = createPenetrationTest(chair, CLEARANCE);
  return COST.penetration * spheres.reduce((maxDepth, sphere) => Math.max(maxDepth, getDepth(sphere)), 0);
}

function computeOcclusionCost({ chair }: PlacedChair, { spheres, views }: PlacementInput): number {
  return views.reduce((sum, view, index) => {
    const overlapped = spheres.filter(createOcclusionTest(chair, view, OCCLUSION_MARGIN));
    const isHidden = overlapped.some(createOcclusionTest(chair, view));
    const cost = (COST.overlap * overlapped.length) / spheres.length + (isHidden ? COST.occlusion : 0);
    return sum + cost * (index === 0 ? 1 : COST.alternateView);
  }, 0);
}
