import { MathUtils } from 'three';
import type { Frame, Passage } from '../dancer/performance';
import type { Bone, Skeleton } from '../dancer/skeleton';
import { isSameView } from '../drawing/camera';
import { type Framing, getStage } from '../drawing/framing';

/** In frames. Breathing moves no bone, and looks smooth at this interval. */
const MAX_DRAW_INTERVAL = 4;
/** Smaller differences between two frames are invisible. */
const TOLERANCE = { pixels: 0.8, radians: MathUtils.degToRad(0.8), fingerCurl: 0.02 };

/** Yields each frame of `passage`, or `undefined` where the previous picture can be repeated. */
export function* selectFrames({ frames: frameCount, frameAt }: Passage, framing: Framing) {
  let lastDrawn = { index: 0, frame: frameAt(0) };
  yield lastDrawn.frame;
  for (let index = 1; index < frameCount; index++) {
    const frame = frameAt(index);
    if (index - lastDrawn.index < MAX_DRAW_INTERVAL && isWithinTolerance(lastDrawn.frame, frame, framing)) {
      yield undefined;
    } else {
      lastDrawn = { index, frame };
      yield frame;
    }
  }
}

function isWithinTolerance(first: Frame, second: Frame, framing: Framing): boolean {
  if (first.dissolve || second.dissolve || !isSameView(first.view, second.view)) return false;
  const toleranceMetres = TOLERANCE.pixels / getStage(first.view, framing).camera.pixelsPerMetre;
  const secondBones = listBones(second.skeleton);
  const hasSameBones = listBones(first.skeleton).every(({ position, rotation }, index) => {
    const other = secondBones[index];
    return (
      other !== undefined &&
      position.distanceTo(other.position) < toleranceMetres &&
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
