import { MathUtils } from 'three';
import type { Frame, Passage } from '../dancer/performance';
import type { Bone, Skeleton } from '../dancer/skeleton';

/** A frame is displayed for at most this many frame intervals, which keeps breathing smooth. */
const MAX_INTERVAL_COUNT = 4;
/** Differences below these are about one pixel in a clip. */
const TOLERANCE = { metres: 0.003, radians: MathUtils.degToRad(1.2), fingerCurl: 0.02 };

export interface SelectedFrame {
  /** The index in the passage. */
  index: number;
  /** The number of frame intervals for which the frame is displayed. */
  intervalCount: number;
}

/** Selects the frames of `passage` that need drawing. A frame that looks like the previous one is dropped. */
export function selectFrames({ frames: frameCount, frameAt }: Passage): SelectedFrame[] {
  const selected: SelectedFrame[] = [];
  for (let index = 0; index < frameCount;) {
    const frame = frameAt(index);
    const canReach = (nextIndex: number) => isWithinTolerance(frame, frameAt(Math.min(nextIndex, frameCount - 1)));
    const maxIntervalCount = Math.min(MAX_INTERVAL_COUNT, frameCount - index);
    let intervalCount = 1;
    while (intervalCount < maxIntervalCount && canReach(index + intervalCount + 1)) intervalCount++;
    selected.push({ index, intervalCount });
    index += intervalCount;
  }
  return selected;
}

function isWithinTolerance(first: Frame, second: Frame): boolean {
  if (first.dissolve ?? second.dissolve) return false;
  const secondBones = listBones(second.skeleton);
  const hasSameBones = listBones(first.skeleton).every(({ position, rotation }, index) => {
    const other = secondBones[index];
    return (
      other !== undefined &&
      position.distanceTo(other.position) < TOLERANCE.metres &&
      rotation.angleTo(other.rotation) < TOLERANCE.radians
    );
  });
  const hasSameFingers = (side: 'left' | 'right') =>
    Math.abs(first.skeleton.arms[side].fingerCurl - second.skeleton.arms[side].fingerCurl) < TOLERANCE.fingerCurl;
  return hasSameBones && hasSameFingers('left') && hasSameFingers('right');
}

function listBones({ pelvis, chest, head, legs, arms }: Skeleton): Bone[] {
  return [
    pelvis,
    chest,
    head,
    ...[legs.left, legs.right].flatMap(({ shin, foot, toes }) => [shin, foot, toes]),
    ...[arms.left, arms.right].flatMap(({ upperArm, forearm, hand }) => [upperArm, forearm, hand]),
  ];
}
