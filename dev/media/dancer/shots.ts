import type { ExerciseEntry } from '../../../content/entry';
import { isSameView } from '../drawing/camera';
import { createSkeleton } from './body/body';
import { mirrorSkeleton } from './mirror';
import type { Instant } from './motion/motion';
import type { Shot, View } from './performance';
import type { Skeleton } from './skeleton';
import { isFromBehind } from './views';

/** In metres. A cut between two skeletons whose joints are all this close is invisible. */
const CUT_TOLERANCE = 0.012;

export type ShotFactory = (instant: Instant) => Shot;

/** The solved dancer mirrors the learner. From behind she is mirrored back, and so uses the learner's own right. */
export function createShotFactory(entry: ExerciseEntry, view: View): ShotFactory {
  const dancerId = entry.standard ? 'mature' : 'young';
  return (instant) => {
    const skeleton = createSkeleton(instant);
    return { dancerId, view, skeleton: isFromBehind(view) ? mirrorSkeleton(skeleton) : skeleton };
  };
}

/** Whether `next` can follow `previous` without a dissolve. */
export function isSeamlessCut(previous: Shot, next: Shot): boolean {
  const nextJoints = listJoints(next.skeleton);
  return (
    isSameView(previous.view, next.view) &&
    listJoints(previous.skeleton).every(
      ({ position }, index) => (nextJoints[index]?.position.distanceTo(position) ?? Infinity) < CUT_TOLERANCE,
    )
  );
}

function listJoints({ head, legs, arms }: Skeleton) {
  return [
    head,
    ...[legs.left, legs.right].flatMap(({ shin, foot, toes }) => [shin, foot, toes]),
    ...[arms.left, arms.right].flatMap(({ forearm, hand }) => [forearm, hand]),
  ];
}
