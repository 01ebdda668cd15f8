import { Box2, Box3, Sphere, Vector2, Vector3 } from 'three';
import type { Performance, Scenery, Shot, View } from '../dancer/performance';
import type { Skeleton } from '../dancer/skeleton';
import { type Camera, createCamera, getViewRotation, isSameOrMirroredView, isSameView } from './camera';
import { getEnvelope } from './figure/envelope';
import type { Size } from './raster/pixels';
import { getSubject } from './subject';

/** The fixed camera of one view, and the measurements that position its scenery. */
export interface Stage {
  camera: Camera;
  /** The part of the floor that the dancer touches or passes close over. */
  footprint: Box3;
  /** The head and pelvis when the head is lowest, which position a pillow. */
  resting: Pick<Skeleton, 'head' | 'pelvis'>;
}

export interface Framing extends Size {
  scenery: Scenery;
  /** One for each view. */
  stages: Stage[];
  /**
   * The fraction of the width or height, whichever is larger, that the dancer's movement spans without her chair.
   * It is the minimum over the stages, and exceeds 1 in a close-up.
   */
  fillRatio: number;
}

export interface Composition extends Size {
  scenery: Scenery;
  /** Fractions of the width and height that stay clear of the subject. */
  margins: Record<'left' | 'right' | 'top' | 'bottom', number>;
  /** The minimum height of the frame in metres, which limits the zoom on a compact subject. */
  metresHigh: number;
}

/** The `fillRatio` at which a clip can be read from two metres. */
export const MIN_FILL_RATIO = 0.8;

/** Multiples of the 16-pixel H.264 macroblock, with about the same area. */
export const CLIP_SIZES = {
  portrait: { width: 704, height: 880 },
  square: { width: 784, height: 784 },
  wide: { width: 1024, height: 640 },
};

const CLIP_COMPOSITION = { margins: { left: 0.035, right: 0.035, top: 0.045, bottom: 0.06 }, metresHigh: 0.5 };
/** In frames. */
const SAMPLE_INTERVAL = 3;
const NEAR_FLOOR_METRES = 0.2;
/** The space round the head that shows the pillow and the headboard. */
const BEDHEAD_RADIUS_METRES = 0.27;

/** Bounds are in metres in the camera's plane, with y up. */
interface ViewMeasurement extends Omit<Stage, 'camera'> {
  view: View;
  shotCount: number;
  subjectBounds: Box2;
  dancerBounds: Box2;
}

/** Gives each view of `shots` the largest scale that keeps its subject within the margins. */
export function computeFraming(shots: Shot[], composition: Composition): Framing {
  return fitViews(measureViews(shots, composition.scenery), composition);
}

/** Frames `shots` at the clip size whose shape suits them best, preferring those that reach `MIN_FILL_RATIO`. */
export function computeClipFraming(shots: Shot[], scenery: Scenery): Framing {
  const measurements = measureViews(shots, scenery);
  const framings = Object.values(CLIP_SIZES).map((size) =>
    fitViews(measurements, { ...CLIP_COMPOSITION, ...size, scenery }),
  );
  const filledFramings = framings.filter(({ fillRatio }) => fillRatio >= MIN_FILL_RATIO);
  return (filledFramings.length > 0 ? filledFramings : framings).reduce((best, next) =>
    getAspectError(measurements, next) < getAspectError(measurements, best) ? next : best,
  );
}

export function getStage(view: View, { stages }: Framing): Stage {
  const stage = stages.find(({ camera }) => isSameView(camera.view, view));
  if (!stage) throw new Error(`The framing has no stage for the view ${JSON.stringify(view)}`);
  return stage;
}

/** Enough of a performance's shots to frame all of it. */
export function sampleShots({ passages, poster }: Performance): Shot[] {
  const frames = [...new Set(passages)].flatMap(({ frames: frameCount, frameAt }) =>
    Array.from({ length: Math.ceil(frameCount / SAMPLE_INTERVAL) }, (_, index) => frameAt(index * SAMPLE_INTERVAL)),
  );
  return [poster, ...frames.flatMap((frame) => (frame.dissolve ? [frame, frame.dissolve.into] : [frame]))];
}

function measureViews(shots: Shot[], scenery: Scenery): ViewMeasurement[] {
  const groups: { view: View; skeletons: Skeleton[] }[] = [];
  for (const { view, skeleton } of shots) {
    const group = groups.find((other) => isSameView(other.view, view));
    if (group) group.skeletons.push(skeleton);
    else groups.push({ view, skeletons: [skeleton] });
  }
  return groups.map(({ view, skeletons }) => measureView(view, skeletons, scenery));
}

function measureView(view: View, skeletons: Skeleton[], scenery: Scenery): ViewMeasurement {
  const dancer = skeletons.flatMap(getEnvelope);
  const nearFloor = dancer.filter(({ center, radius }) => center.y - radius < NEAR_FLOOR_METRES);
  const { head, pelvis } = skeletons.reduce((lowest, next) =>
    next.head.position.y < lowest.head.position.y ? next : lowest,
  );
  const bedhead = scenery === 'bed' && !view.closeUp ? [new Sphere(head.position, BEDHEAD_RADIUS_METRES)] : [];
  return {
    view,
    shotCount: skeletons.length,
    subjectBounds: projectBounds([...skeletons.flatMap(getSubject(view).getSpheres), ...bedhead], view),
    dancerBounds: projectBounds(dancer, view),
    footprint: new Box3().setFromPoints(nearFloor.map(({ center }) => center)).expandByPoint(pelvis.position),
    resting: { head, pelvis },
  };
}

function projectBounds(spheres: Sphere[], view: View): Box2 {
  const rotation = getViewRotation(view);
  const bounds = new Box2();
  const projected = new Vector3();
  const corner = new Vector2();
  for (const { center, radius } of spheres) {
    projected.copy(center).applyMatrix4(rotation);
    bounds.expandByPoint(corner.set(projected.x - radius, projected.y - radius));
    bounds.expandByPoint(corner.set(projected.x + radius, projected.y + radius));
  }
  return bounds;
}

function fitViews(measurements: ViewMeasurement[], composition: Composition): Framing {
  const { width, height, scenery } = composition;
  const stages: Stage[] = [];
  let fillRatio = Infinity;
  for (const measurement of measurements) {
    const { view, dancerBounds, footprint, resting } = measurement;
    const camera = fitCamera(measurement, getSubjectSize(view, measurements), composition);
    const dancerSize = dancerBounds.getSize(new Vector2()).multiplyScalar(camera.pixelsPerMetre);
    fillRatio = Math.min(fillRatio, Math.max(dancerSize.x / width, dancerSize.y / height));
    stages.push({ camera, footprint, resting });
  }
  return { width, height, scenery, stages, fillRatio };
}

/** Covers `view` and its mirror image, so that both sides of an exercise have one scale. */
function getSubjectSize(view: View, measurements: ViewMeasurement[]): Vector2 {
  return measurements
    .filter((other) => isSameOrMirroredView(other.view, view))
    .reduce((size, { subjectBounds }) => size.max(subjectBounds.getSize(new Vector2())), new Vector2());
}

function fitCamera({ view, subjectBounds }: ViewMeasurement, subjectSize: Vector2, composition: Composition): Camera {
  const { width, height, margins, metresHigh } = composition;
  const innerWidth = width * (1 - margins.left - margins.right);
  const innerHeight = height * (1 - margins.top - margins.bottom);
  const scale = Math.min(innerWidth / subjectSize.x, innerHeight / subjectSize.y, height / metresHigh);
  const spaceBelow = (innerHeight - subjectSize.y * scale) * (1 - getSubject(view).headroomRatio);
  const origin = new Vector2(
    width * margins.left + innerWidth / 2 - subjectBounds.getCenter(new Vector2()).x * scale,
    height * (1 - margins.bottom) - spaceBelow + subjectBounds.min.y * scale,
  );
  return createCamera(view, origin, scale);
}

/** How far the aspect ratio of `size` is from those of the subjects, weighted by their time on screen. */
function getAspectError(measurements: ViewMeasurement[], size: Size): number {
  return measurements.reduce((sum, { subjectBounds, shotCount }) => {
    const { x, y } = subjectBounds.getSize(new Vector2());
    return sum + shotCount * Math.abs(Math.log(x / y) - Math.log(size.width / size.height));
  }, 0);
}
