import { isAirborne, roundCount } from '../../../../content/movement/movement';
import { computeShape, getShapeDistance, SAME_SHAPE_TOLERANCE } from '../checks/shapes';
import type { Dance } from '../dance';
import type { Instant } from '../motion/motion';

/** An instant that a sheet can show. */
export interface Moment {
  count: number;
  label: string;
  instant: Instant;
  /** A `stop` is a key that she stops in, or the top of a jump. A `midpoint` is halfway between two keys. */
  kind: 'stop' | 'passing' | 'midpoint';
}

/** In metres. Cells are cropped to the pose, so from this distance on their labels give the travel. */
const MIN_LABELLED_TRAVEL = 0.25;
/** In degrees. The keys at the ends of a longer turn do not show it, so its midpoint counts as a passing key. */
const MAX_UNSHOWN_TURN = 180;
const MAX_PASSING_KEYS_PER_RUN = 4;

/** The approach, the keys and the midpoints between keys, in order. */
export function listMoments({ entry: { movement }, timeline, sequence, phrase, approach }: Dance): Moment[] {
  function createMoment(sec: number, formatLabel: (count: number) => string, kind: Moment['kind']): Moment {
    const count = roundCount(sec / timeline.countSec);
    const instant = phrase(sec);
    return { count, label: formatLabel(count) + formatTravel(phrase(0), instant), instant, kind };
  }

  const keyframes = sequence.keyframes.filter(({ kind }) => kind !== 'spring');
  const phraseMoments = keyframes.flatMap(({ sec, kind, posture: { key } }, index) => {
    if (kind === 'held') return [];
    const previous = keyframes[index - 1];
    const midpointKind = Math.abs(key.turn ?? 0) > MAX_UNSHOWN_TURN ? 'passing' : 'midpoint';
    const midpoints = previous ? [createMoment((previous.sec + sec) / 2, (count) => `(${count})`, midpointKind)] : [];
    const isReturnToStart = !movement.keys.some(({ count }) => count === key.count);
    const formatLabel = (count: number) => (key.hold ? `${count}–${roundCount(count + key.hold)}` : `${count}`);
    return isReturnToStart
      ? midpoints
      : [...midpoints, createMoment(sec, formatLabel, key.passing && !isAirborne(key.pose) ? 'passing' : 'stop')];
  });
  if (!approach) return phraseMoments;
  return [
    { count: 0, label: 'start', instant: approach.entering(0), kind: 'stop' },
    { count: 0, label: '', instant: approach.entering(0.5), kind: 'midpoint' },
    ...phraseMoments,
  ];
}

/** Keeps every stop, and an even sample of each run of passing keys, so that a turn or a travelling step has pictures. */
export function thinPassingMoments(moments: Moment[]): Moment[] {
  const stopIndices = moments.flatMap(({ kind }, index) => (kind === 'stop' ? index : []));
  return moments.filter((_, index) => {
    const previousStop = stopIndices.findLast((stopIndex) => stopIndex <= index) ?? -1;
    const nextStop = stopIndices.find((stopIndex) => stopIndex > index) ?? moments.length;
    const runLength = nextStop - previousStop - 1;
    const stride = Math.max(1, Math.ceil(runLength / MAX_PASSING_KEYS_PER_RUN));
    return (index - previousStop) % stride === 0;
  });
}

/** Returns the first of `moments`, then repeatedly the one whose pose is furthest from those chosen. Omits duplicates. */
export function rankDistinctMoments(moments: Moment[]): Moment[] {
  let remaining = moments.map((moment) => ({ moment, shape: computeShape(moment.instant.body), distance: Infinity }));
  const ranked: Moment[] = [];
  while (remaining.length > 0) {
    const furthest = remaining.reduce((best, pose) => (pose.distance > best.distance ? pose : best));
    ranked.push(furthest.moment);
    remaining = remaining
      .map((pose) => ({ ...pose, distance: Math.min(pose.distance, getShapeDistance(pose.shape, furthest.shape)) }))
      .filter(({ distance }) => distance >= SAME_SHAPE_TOLERANCE);
  }
  return ranked;
}

function formatTravel(start: Instant, current: Instant): string {
  const { x, z } = current.body.pelvis.position.clone().sub(start.body.pelvis.position);
  const formatAxis = (metres: number, positive: string, negative: string) =>
    Math.abs(metres) < MIN_LABELLED_TRAVEL ? '' : ` ${metres > 0 ? positive : negative}${Math.abs(metres).toFixed(1)}`;
  return formatAxis(x, 'R', 'L') + formatAxis(z, 'F', 'B');
}
