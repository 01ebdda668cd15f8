import { MathUtils } from 'three';
import type { Frame, Passage } from '../dancer/performance';
import type { Bone, Skeleton } from '../dancer/skeleton';
import { isSameView } from '../drawing/camera';

/** In frames. Breathing moves no bone, and looks smooth at this interval. */
const MAX_DRAW_INTERVAL = 4;
/** Differences below these are about one pixel in a clip. */
const TOLERANCE = { metres: 0.002, radians: MathUtils.degToRad(0.8), fingerCurl: 0.02 };

/** Returns the indices of the frames of `passage` that need drawing. Each other frame repeats the previous one. */
export function selectFrames({ frames: frameCount, frameAt }: Passage): Set<number> {
  const indices = new Set([0]);
  let lastDrawn = { index: 0, frame: frameAt(0) };
  for (let index = 1; index < frameCount; index++) {
    const frame = frameAt(index);
    if (index - lastDrawn.index < MAX_DRAW_INTERVAL && isWithinTolerance(lastDrawn.frame, frame)) continue;
    indices.add(index);
    lastDrawn = { index, frame };
  }
  return indices;
}

function isWithinTolerance(first: Frame, second: Frame): boolean {
  if (first.dissolve || second.dissolve || !isSameView(first.view, second.view)) return false;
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
