import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';
import type { GuideName } from '../../../../content/lesson';
import type { Side } from '../../../../content/movement/pose';
import type { Body } from '../body/body';
import { FULL_TURN, SIDES, toWorldPoint } from '../body/geometry';
import { HAND } from '../body/surface';
import { getFreeLegs } from '../motion/grounding';
import type { Instant, Motion } from '../motion/motion';
import type { GuideLine } from '../performance';
import { PROPORTIONS } from '../skeleton';

export interface GuideContext {
  /** The correct pose that the scene is about. It fixes the reference lines and selects the limbs. */
  target: Instant;
  /** The movement whose paths are drawn, from 0 to 1. */
  tracedMotion: Motion;
}

type Guide = (body: Body) => GuideLine[];

/** All in metres. */
const PLUMB_LINE_ABOVE_HEAD = 0.17;
const HIP_CREST = { out: 0.13, up: 0.08 };
const LEVEL_LINE_HALF_LENGTH = 0.32;
const TOE_TARGET_RADIUS = 0.065;
const PATH_POINT_SPACING = 0.12;
const FLOOR_PATH_HEIGHT = 0.04;

/** Slopes. Standing on one leg tilts the pelvis by up to `level`, which a teacher calls level and the guide draws so. */
const LEVEL_LINE_SLOPE = { level: 0.06, tilted: 0.12 };
const PATH_ARROWHEAD_POSITION = 0.4;
const CURVE_SEGMENT_COUNT = 48;

const GUIDE_FACTORIES: Record<GuideName, (context: GuideContext) => Guide> = {
  plumbLine: createPlumbLine,
  kneeOverToes: createKneeOverToes,
  legLine: createLegLine,
  hipLine: () => getHipLines,
  shoulderLine: () => getShoulderLines,
  footPath: (context) =>
    createPaths(
      'footPath',
      context,
      SIDES.map((side) => (body) => getToeTip(body, side)),
    ),
  handPath: (context) =>
    createPaths(
      'handPath',
      context,
      SIDES.map((side) => (body) => getFingertip(body, side)),
    ),
  travelPath: (context) => createPaths('footPath', context, [({ pelvis }) => pelvis.position.clone().setY(0)]),
};

export function createGuide(name: GuideName, context: GuideContext): Guide {
  return GUIDE_FACTORIES[name](context);
}

function getToeTip({ legs }: Body, side: Side): Vector3 {
  return toWorldPoint(legs[side].toes, 0, 0, PROPORTIONS.toes);
}

function getFingertip({ arms }: Body, side: Side): Vector3 {
  return toWorldPoint(arms[side].hand, 0, -HAND.length, 0);
}

function createPlumbLine({ target, tracedMotion }: GuideContext): Guide {
  const base = target.body.pelvis.position.clone().setY(0);
  const headHeight = Math.max(target.body.head.position.y, tracedMotion(0).body.head.position.y);
  const points = [base.clone().setY(headHeight + PLUMB_LINE_ABOVE_HEAD), base];
  return ({ head, blades, pelvis }) => [
    { style: 'reference', points, arrowheadIndex: 1 },
    ...[head, blades, pelvis].map(({ position }): GuideLine => ({ style: 'body', points: [position] })),
  ];
}

/** A line drops from each standing knee. It lands in a ring on the axis of the foot when the knee tracks the toes. */
function createKneeOverToes({ target }: GuideContext): Guide {
  const standingSides = SIDES.filter((side) => !getFreeLegs(target.contacts).includes(side));
  return ({ legs }) =>
    standingSides.flatMap((side): GuideLine[] => {
      const { shin, foot, toes } = legs[side];
      const [ankle, underKnee] = [foot.position.clone().setY(0), shin.position.clone().setY(0)];
      const distance = Math.max(PROPORTIONS.ball.forward, underKnee.distanceTo(ankle));
      const centre = toes.position.clone().setY(0).sub(ankle).setLength(distance).add(ankle);
      const ring = sampleCurve((progress) =>
        new Vector3().setFromCylindricalCoords(TOE_TARGET_RADIUS, progress * FULL_TURN, 0).add(centre),
      );
      return [
        { style: 'target', points: ring },
        { style: 'reference', points: [shin.position, underKnee], arrowheadIndex: 1 },
        { style: 'body', points: [shin.position] },
      ];
    });
}

/** Joins hip, knee, ankle and toes of the working leg, or of both legs when she stands on both. */
function createLegLine({ target }: GuideContext): Guide {
  const freeSides = getFreeLegs(target.contacts);
  return (body) =>
    (freeSides.length > 0 ? freeSides : SIDES).map((side) => {
      const { thigh, shin, foot } = body.legs[side];
      return { style: 'body', points: [thigh.position, shin.position, foot.position, getToeTip(body, side)] };
    });
}

function getHipLines({ pelvis }: Body): GuideLine[] {
  const { out, up } = HIP_CREST;
  return getLevelLines(toWorldPoint(pelvis, -out, up, 0), toWorldPoint(pelvis, out, up, 0));
}

function getShoulderLines({ arms }: Body): GuideLine[] {
  return getLevelLines(arms.left.upperArm.position, arms.right.upperArm.position);
}

/** The line through `left` and `right` is extended, which magnifies a tilt against the horizontal behind it. */
function getLevelLines(left: Vector3, right: Vector3): GuideLine[] {
  const centre = left.clone().lerp(right, 0.5);
  const extend = (direction: Vector3) =>
    [-1, 1].map((sign) =>
      direction
        .clone()
        .setLength(sign * LEVEL_LINE_HALF_LENGTH)
        .add(centre),
    );
  const across = right.clone().sub(left).normalize();
  across.y *= MathUtils.smoothstep(Math.abs(across.y), LEVEL_LINE_SLOPE.level, LEVEL_LINE_SLOPE.tilted);
  return [
    { style: 'reference', points: extend(across.clone().setY(0)) },
    { style: 'body', points: extend(across) },
  ];
}

/** The arrowhead is partway along, because the limb covers each end of its path in turn. */
function createPaths(
  style: GuideLine['style'],
  { tracedMotion }: GuideContext,
  tracers: ((body: Body) => Vector3)[],
): Guide {
  const lines = tracers.flatMap((getPoint): GuideLine[] => {
    const controlPoints = thinPoints(sampleCurve((progress) => getPoint(tracedMotion(progress).body)));
    if (controlPoints.length < 2) return [];
    const flattened = controlPoints.map((point) => (point.y < FLOOR_PATH_HEIGHT ? point.setY(0) : point));
    const points = new CatmullRomCurve3(flattened).getSpacedPoints(CURVE_SEGMENT_COUNT);
    return [{ style, points, arrowheadIndex: Math.round(CURVE_SEGMENT_COUNT * PATH_ARROWHEAD_POSITION) }];
  });
  return () => lines;
}

/** Keeps the ends of `points`, and points between them that are `PATH_POINT_SPACING` apart. This removes jitter. */
function thinPoints(points: Vector3[]): Vector3[] {
  const kept: Vector3[] = [];
  for (const point of points) {
    if ((kept.at(-1)?.distanceTo(point) ?? Infinity) > PATH_POINT_SPACING) kept.push(point);
  }
  return [...kept.slice(0, -1), ...points.slice(-1)];
}

function sampleCurve(getPoint: (progress: number) => Vector3): Vector3[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => getPoint(index / CURVE_SEGMENT_COUNT));
}
