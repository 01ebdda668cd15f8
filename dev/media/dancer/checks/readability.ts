import type { Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { radians, SIDES } from '../body/geometry';
import { JOINTS, read } from '../body/joints';
import type { Dance } from '../dance';
import type { View } from '../performance';
import { getLineOfSight } from '../views';
import { getStandingSides } from './measurements';
import { sampleKeyframes, type Sample } from './samples';

/** Something that a learner must see in a key. It vanishes when `offset` points along the line of sight. */
interface Feature {
  problem: string;
  offset: Vector3;
  /** In metres: how much of `offset` must show. */
  minVisible: number;
  /** For a bent knee, the line from hip to ankle. An offset along it, as the camera sees it, shows no bend. */
  axis?: Vector3;
}

/**
 * Calibrated on renders at increasing yaw. A knee reads as bent from an apparent 16°, a tendu from a third of its
 * length, and fourth position from about half of its gap. In metres.
 */
const MIN_VISIBLE = { knee: 0.06, limb: 0.13, stance: 0.16 };
/** However long an offset is, it must point at least 17° from the line of sight. */
const MIN_VISIBLE_RATIO = 0.3;
const MIN_KNEE_BEND = radians(25);
const MAX_STRAIGHT_ELBOW = radians(20);
/** In metres. */
const MIN_LIMB_REACH = 0.25;
const MIN_OPEN_STANCE = 0.24;
/** When no yaw shows every feature, the view may hide this fraction of them more than the best yaw does. */
const HIDDEN_RATIO_TOLERANCE = 0.1;
export const YAW_STEP = 5;
const MAX_YAW_CHANGE = 90;

/** Reports the bent knees, working limbs and open stances that the main camera hides, and the yaws that show them. */
export function findReadabilityProblems(dance: Dance): string[] {
  const { view } = dance;
  const arrivals = sampleKeyframes(dance, ['arrival']);
  const features = arrivals.flatMap((sample) =>
    listFeatures(sample, arrivals).map((feature) => ({ ...feature, location: sample.location })),
  );
  const findHidden = (yaw: number) => features.filter((feature) => isHidden(feature, { ...view, yaw }));
  const hidden = findHidden(view.yaw);
  if (hidden.length === 0) return [];

  const candidates = listCandidateYaws(dance).map((yaw) => ({ yaw, hiddenCount: findHidden(yaw).length }));
  const minHiddenCount = Math.min(...candidates.map(({ hiddenCount }) => hiddenCount));
  const allowedCount = minHiddenCount === 0 ? 0 : minHiddenCount + HIDDEN_RATIO_TOLERANCE * features.length;
  if (hidden.length <= allowedCount) return [];
  const passingYaws = candidates.filter(({ hiddenCount }) => hiddenCount <= allowedCount).map(({ yaw }) => yaw);
  const problems = hidden
    .filter(({ problem }, index) => hidden.findIndex((other) => other.problem === problem) === index)
    .map(({ location, problem }) => `${location}: ${problem}`);
  return [`from yaw ${view.yaw}, ${problems.join('; ')}. Set view to a yaw of ${formatYaws(passingYaws)}`];
}

function listFeatures(sample: Sample, arrivals: Sample[]): Feature[] {
  return [
    ...SIDES.flatMap((side) => [
      ...listKneeFeatures(sample, side),
      ...listLegFeatures(sample, side),
      ...listArmFeatures(sample, side, arrivals),
    ]),
    ...listStanceFeatures(sample),
  ];
}

function listKneeFeatures({ angles, body }: Sample, side: Side): Feature[] {
  if (read(angles, JOINTS.legs[side].knee) < MIN_KNEE_BEND) return [];
  const { thigh, shin, foot } = body.legs[side];
  const axis = foot.position.clone().sub(thigh.position).normalize();
  const offset = shin.position.clone().sub(thigh.position).projectOnPlane(axis);
  return [{ problem: `the bent ${side} knee looks straight`, offset, axis, minVisible: MIN_VISIBLE.knee }];
}

/** Beside a standing leg, a working leg reads by its horizontal reach. On the floor it reads by its length. */
function listLegFeatures(sample: Sample, side: Side): Feature[] {
  const standingSides = getStandingSides(sample);
  if (standingSides.includes(side) || read(sample.angles, JOINTS.legs[side].knee) >= MIN_KNEE_BEND) return [];
  const { thigh, foot } = sample.body.legs[side];
  const offset = foot.position.clone().sub(thigh.position);
  if (standingSides.length > 0) offset.setY(0);
  return offset.length() > MIN_LIMB_REACH
    ? [{ problem: `the ${side} leg points along the line of sight`, offset, minVisible: MIN_VISIBLE.limb }]
    : [];
}

function listArmFeatures(sample: Sample, side: Side, arrivals: Sample[]): Feature[] {
  const getReach = ({ body: { arms } }: Sample) => arms[side].hand.position.clone().sub(arms[side].upperArm.position);
  const offset = getReach(sample);
  const isWorking = arrivals.some((other) => getReach(other).distanceTo(offset) > MIN_LIMB_REACH);
  const isStraight = read(sample.angles, JOINTS.arms[side].elbow) < MAX_STRAIGHT_ELBOW;
  return isWorking && isStraight
    ? [{ problem: `the ${side} arm points along the line of sight`, offset, minVisible: MIN_VISIBLE.limb }]
    : [];
}

function listStanceFeatures(sample: Sample): Feature[] {
  const { right, left } = sample.body.legs;
  const offset = right.foot.position.clone().sub(left.foot.position).setY(0);
  const isOpen = getStandingSides(sample).length === 2 && offset.length() > MIN_OPEN_STANCE;
  return isOpen ? [{ problem: 'the open stance looks closed', offset, minVisible: MIN_VISIBLE.stance }] : [];
}

function isHidden({ offset, axis, minVisible }: Feature, view: View): boolean {
  const lineOfSight = getLineOfSight(view);
  const visible = offset.clone().projectOnPlane(lineOfSight);
  if (axis) visible.projectOnPlane(axis.clone().projectOnPlane(lineOfSight).normalize());
  return visible.length() < Math.max(minVisible, MIN_VISIBLE_RATIO * offset.length());
}

/** Standing work is filmed from her front half. Floor work may be filmed from anywhere, so it keeps near its yaw. */
function listCandidateYaws({ entry, view }: Dance): number[] {
  const centre = entry.position === 'standing' ? 0 : Math.round(view.yaw / YAW_STEP) * YAW_STEP;
  const count = (2 * MAX_YAW_CHANGE) / YAW_STEP + 1;
  return Array.from({ length: count }, (_, index) => centre - MAX_YAW_CHANGE + index * YAW_STEP);
}

export function formatYaws(yaws: number[]): string {
  const ends = yaws.filter((yaw) => !yaws.includes(yaw + YAW_STEP));
  return yaws
    .filter((yaw) => !yaws.includes(yaw - YAW_STEP))
    .map((start, index) => (start === ends[index] ? `${start}` : `${start} to ${ends[index]}`))
    .join(' or ');
}
