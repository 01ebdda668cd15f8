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
import {
  adjustGrip,
  findNearestGrip,
  getForwardGrip,
  getGripHand,
  getReach,
  getReachDeficit,
  MAX_REACH,
  type ChairGrip,
  type ChairGrips,
} from './grips';
import { isBesideRail, type Support } from './support';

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
/** In metres. On a rail that `ArmLayout.railLift` took any higher, her hand would be above her shoulder in a deep plié. */
const MAX_LIFTED_RAIL_HEIGHT = 1.06;
/** From the rail to the hip joints of a dancer who sits on the front half of the seat. */
const SITTING_DEPTH = 0.27;
/** From shoulder to wrist, in metres. The elbow is then bent by about 40° on the rail, and nearly straight on the seat. */
const PREFERRED_REACH = { rail: 0.468, seat: MAX_REACH.seat };

/** How an arm meets the chair. */
interface ArmLayout {
  /** The direction of the hand from its shoulder, in radians from forward towards its own side. */
  bearing: number;
  /** In metres above the usual height of the rail. */
  railLift: number;
  cost: number;
}

const TWO_HAND_LAYOUT: ArmLayout = { bearing: 0, railLift: 0, cost: 0 };
const ONE_HAND_LAYOUT: ArmLayout = { bearing: radians(52), railLift: 0, cost: 0 };
/** A hand that is further to the side, or higher, lets the chair stand further from her. */
const BESIDE_RAIL_LAYOUTS: ArmLayout[] = [
  ONE_HAND_LAYOUT,
  { bearing: radians(70), railLift: 0, cost: 0.03 },
  { bearing: radians(70), railLift: 0.07, cost: 0.08 },
];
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
/** In metres. A rail beside her that is nearer to her trunk or legs than this crowds her. */
const PREFERRED_CLEARANCE = 0.16;
/** In metres above her lowest shoulder position. Only these positions are tested for a folded elbow, for speed. */
const LOW_SHOULDER_RANGE = 0.03;
const OCCLUSION_MARGIN = 0.06;
/** Costs per metre, radian or fraction of the spheres. */
const COST = {
  gripShift: 1,
  offCentre: 0.15,
  turn: 0.2,
  adjustment: 3,
  overreach: 60,
  reachDeficit: 2.5,
  penetration: 40,
  crowding: 2,
  overlap: 2,
  occlusion: 1,
  alternateView: 0.4,
};

/** Returns the chair under a posture whose hips are on its seat. */
export function placeChairUnder(posture: Posture): Chair {
  const position = new Vector3(0, 0, -SITTING_DEPTH).applyAxisAngle(Y, posture.facing).add(getRootPosition(posture));
  return { position: position.setY(RAIL_HEIGHT.min), rotation: createRotation(Y, posture.facing) };
}

/** Returns the placement nearest to the ideal one that she can reach, has room beside, and that hides her legs least. */
export function placeChair(input: PlacementInput): PlacedChair {
  const ranked = listArmLayouts(input.support)
    .flatMap((layout) => listPlacements(input, layout))
    .sort((a, b) => a.cost - b.cost);

  // Branch and bound: the costlier terms are added only while a candidate can still win.
  let minCost = Infinity;
  for (const candidate of ranked) {
    for (const computeCost of [computeReachCost, computeFoldCost, computeCollisionCost, computeOcclusionCost]) {
      if (candidate.cost < minCost) candidate.cost += computeCost(candidate, input);
    }
    minCost = Math.min(minCost, candidate.cost);
  }
  return ranked.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}

function listArmLayouts(support: Support): ArmLayout[] {
  if (isBesideRail(support)) return BESIDE_RAIL_LAYOUTS;
  return [support.hands.length === 1 ? ONE_HAND_LAYOUT : TWO_HAND_LAYOUT];
}

/** Lists the chairs for `layout` with their grips, each with the cost of its distance from the ideal. */
function listPlacements(input: PlacementInput, layout: ArmLayout) {
  const { hands, surface, placement } = input.support;
  const railHeight = placement?.railHeight ?? getRailHeight(input, layout);
  const ideals = hands.map((side) => ({ side, ...computeIdealGrip(input, side, layout.bearing, railHeight) }));
  const candidates = placement
    ? [{ chair: toChair(placement, railHeight), cost: 0 }]
    : listCandidates(input, computeCentroid(ideals.map(({ point }) => point)).setY(railHeight));

  return candidates.map(({ chair, cost }) => {
    const grips: ChairGrips = {};
    let gripShift = 0;
    for (const { side, point, heading } of ideals) {
      grips[side] = findNearestGrip(chair, surface, point, heading);
      gripShift += grips[side].point.distanceTo(point);
    }
    return { chair, grips, cost: layout.cost + cost + COST.gripShift * gripShift };
  });
}

function getRailHeight({ support: { hands, surface }, shoulders }: PlacementInput, { railLift }: ArmLayout): number {
  const { min, max, belowShoulder } = RAIL_HEIGHT;
  const shoulderHeight = Math.max(...hands.flatMap((side) => shoulders[side].map(({ y }) => y)));
  if (surface === 'seat') return min;
  const height = MathUtils.clamp(shoulderHeight - belowShoulder, min, max);
  return Math.max(height, Math.min(height + railLift, MAX_LIFTED_RAIL_HEIGHT));
}

function toChair({ right, forward, facing }: ChairPlacement, railHeight: number): Chair {
  return { position: new Vector3(right, railHeight, forward), rotation: createRotation(Y, radians(facing)) };
}

/** Returns the furthest grip along `bearing` that leaves the elbow soft throughout. */
function computeIdealGrip(
  { support, facing, shoulders }: PlacementInput,
  side: Side,
  bearing: number,
  railHeight: number,
): ChairGrip {
  const { surface } = support;
  const heading = facing + SIGN[side] * bearing;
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
    getMaxReach(further, shoulders[side]) <= PREFERRED_REACH[surface] ? further : nearer,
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
  const maxReach = MAX_REACH[support.surface];
  const costs = support.hands.flatMap((side) => {
    const grip = grips[side];
    if (!grip || getMaxReach(grip, shoulders[side]) <= maxReach) return [];
    return shoulders[side].map(
      (shoulder) =>
        COST.adjustment * (getReach(grip, shoulder) - maxReach) +
        COST.overreach * Math.max(0, getReach(adjustGrip(chair, grip, shoulder), shoulder) - maxReach),
    );
  });
  return Math.max(0, ...costs);
}

/** Penalizes a rail that is too near for her lowest shoulder positions, even when the hand slides to its forward end. */
function computeFoldCost({ chair, grips }: PlacedChair, { support, facing, shoulders }: PlacementInput): number {
  if (!isBesideRail(support)) return 0;
  const deficits = support.hands.flatMap((side) => {
    const grip = grips[side];
    if (!grip) return [];
    const limit = getForwardGrip(chair, grip, facing);
    const minHeight = Math.min(...shoulders[side].map(({ y }) => y));
    return shoulders[side]
      .filter(({ y }) => y < minHeight + LOW_SHOULDER_RANGE)
      .map((shoulder) => Math.min(getReachDeficit(grip, shoulder), getReachDeficit(limit, shoulder)));
  });
  return COST.reachDeficit * Math.max(0, ...deficits);
}

function computeCollisionCost({ chair }: PlacedChair, { support, spheres }: PlacementInput): number {
  const margin = isBesideRail(support) ? PREFERRED_CLEARANCE : CLEARANCE;
  const getDepth = createPenetrationTest(chair, margin);
  let [penetration, crowding] = [0, 0];
  for (const sphere of spheres) {
    const gap = margin - getDepth(sphere);
    penetration = Math.max(penetration, CLEARANCE - gap);
    if (sphere.region !== 'arm' && sphere.region !== 'hand') crowding = Math.max(crowding, margin - gap);
  }
  return COST.penetration * penetration + COST.crowding * crowding;
}

function computeOcclusionCost({ chair }: PlacedChair, { spheres, views }: PlacementInput): number {
  return views.reduce((sum, view, index) => {
    const overlapped = spheres.filter(createOcclusionTest(chair, view, OCCLUSION_MARGIN));
    const isHidden = overlapped.some(createOcclusionTest(chair, view));
    const cost = (COST.overlap * overlapped.length) / spheres.length + (isHidden ? COST.occlusion : 0);
    return sum + cost * (index === 0 ? 1 : COST.alternateView);
  }, 0);
}
