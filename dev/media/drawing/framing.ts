import { Box2, Box3, Sphere, Vector2, Vector3 } from 'three';
import type { Performance, Scenery, Shot, View } from '../dancer/performance';
import type { Skeleton } from '../dancer/skeleton';
import { type Camera, createCamera, getViewRotation } from './camera';
import { getEnvelope } from './figure/envelope';
import { type Disc, placeInset } from './inset';
import type { Size } from './raster/pixels';

/** What one view of an exercise sees. */
export interface Stage {
  camera: Camera;
  /** The part of the floor that she touches or passes close over. */
  footprint: Box3;
  /** Her head and pelvis at the moment when her head is lowest, which place a pillow. */
  resting: Pick<Skeleton, 'head' | 'pelvis'>;
}

export interface Framing extends Size {
  scenery: Scenery;
  /** One for each view, all at one scale. */
  stages: Stage[];
  /** Where the close-up of the feet goes. */
  inset?: Disc;
}

/** Shares of the picture's width and height that the dancer keeps out of. */
interface Margins {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Composition extends Size {
  scenery: Scenery;
  margins: Margins;
  /** The least height of the room that shows, which limits the zoom on a compact pose. */
  metresHigh: number;
}

const CLIP_MARGINS: Margins = { left: 0.035, right: 0.035, top: 0.06, bottom: 0.075 };
const CLIP_METRES_HIGH = 1.45;
/** The share of the spare height that goes above her: a low pose sits a little under the middle. */
const HEADROOM_SHARE = 0.66;
const SAMPLE_EVERY_FRAMES = 3;
const NEAR_FLOOR_METRES = 0.2;
const INSET_CLEARANCE_METRES = 0.045;
const INSET_ROOM_STEP = 0.04;
/** In bed the picture leaves this much round her head, for the pillow and the headboard. */
const BEDHEAD_METRES = 0.27;

function shotsOf({ passages, poster }: Performance) {
  const frames = [...new Set(passages)].flatMap(({ frames: count, frameAt }) =>
    Array.from({ length: Math.ceil(count / SAMPLE_EVERY_FRAMES) }, (_, sample) =>
      frameAt(sample * SAMPLE_EVERY_FRAMES),
    ),
  );
  return [poster, ...frames.flatMap((frame) => (frame.dissolve ? [frame, frame.dissolve.into] : [frame]))];
}

function isSameView(a: View, b: View) {
  return a.yaw === b.yaw && a.pitch === b.pitch;
}

/** In metres as the camera sees them, with y up. */
function boundsOf(spheres: Sphere[], view: View) {
  const rotation = getViewRotation(view);
  const bounds = new Box2();
  const seen = new Vector3();
  const corner = new Vector2();
  for (const { center, radius } of spheres) {
    seen.copy(center).applyMatrix4(rotation);
    bounds.expandByPoint(corner.set(seen.x - radius, seen.y - radius));
    bounds.expandByPoint(corner.set(seen.x + radius, seen.y + radius));
  }
  return bounds;
}

function survey(view: View, shots: Shot[], scenery: Scenery) {
  const spheres = shots.flatMap(({ skeleton }) => getEnvelope(skeleton));
  const low = spheres.filter(({ center, radius }) => center.y - radius < NEAR_FLOOR_METRES);
  const { head, pelvis } = shots
    .map(({ skeleton }) => skeleton)
    .reduce((lowest, next) => (next.head.position.y < lowest.head.position.y ? next : lowest));
  return {
    view,
    bounds: boundsOf(scenery === 'bed' ? [...spheres, new Sphere(head.position, BEDHEAD_METRES)] : spheres, view),
    footprint: new Box3().setFromPoints(low.map(({ center }) => center)).expandByPoint(pelvis.position),
    resting: { head, pelvis },
  };
}

/** The largest framing that keeps all the shots within the margins. */
export function computeFraming(shots: Shot[], composition: Composition): Framing {
  const { width, height, scenery, margins, metresHigh } = composition;
  const room = new Vector2(width * (1 - margins.left - margins.right), height * (1 - margins.top - margins.bottom));
  const views = shots
    .map(({ view }) => view)
    .filter((view, index, all) => all.findIndex((other) => isSameView(view, other)) === index);
  const surveys = views.map((view) =>
    survey(
      view,
      shots.filter((shot) => isSameView(shot.view, view)),
      scenery,
    ),
  );
  const largest = surveys.reduce((size, { bounds }) => size.max(bounds.getSize(new Vector2())), new Vector2());
  const scale = Math.min(room.x / largest.x, room.y / largest.y, height / metresHigh);
  const baseline = height * (1 - margins.bottom) - (room.y - largest.y * scale) * (1 - HEADROOM_SHARE);
  const stages = surveys.map(({ view, bounds, footprint, resting }) => {
    const origin = new Vector2(
      width * margins.left + room.x / 2 - bounds.getCenter(new Vector2()).x * scale,
      baseline + bounds.min.y * scale,
    );
    return { camera: createCamera(view, origin, scale), footprint, resting };
  });
  return { width, height, scenery, stages };
}

function discsOf({ skeleton, view }: Shot, framing: Framing, clearance = 0): Disc[] {
  const { projection, pixelsPerMetre } = getStage(view, framing).camera;
  return getEnvelope(skeleton).map(({ center, radius }) => ({
    centre: new Vector2().copy(center.applyMatrix4(projection)),
    radius: (radius + clearance) * pixelsPerMetre,
  }));
}

/** Where the dancer leaves no room for the inset beside her, she is set further back until it fits below. */
function framingWithInset(shots: Shot[], composition: Composition): Framing {
  const framing = computeFraming(shots, composition);
  const inset = placeInset(
    shots.flatMap((shot) => discsOf(shot, framing, INSET_CLEARANCE_METRES)),
    framing,
  );
  const margins = { ...composition.margins, bottom: composition.margins.bottom + INSET_ROOM_STEP };
  return inset ? { ...framing, inset } : framingWithInset(shots, { ...composition, margins });
}

/** One framing for a whole clip, so that the camera never moves. */
export function computeClipFraming(performance: Performance, { width, height }: Size): Framing {
  const composition = {
    width,
    height,
    scenery: performance.scenery,
    margins: CLIP_MARGINS,
    metresHigh: CLIP_METRES_HIGH,
  };
  return (performance.feetInset ? framingWithInset : computeFraming)(shotsOf(performance), composition);
}

export function getStage(view: View, { stages }: Framing) {
  const stage = stages.find(({ camera }) => isSameView(camera.view, view));
  if (!stage) throw new Error(`The framing has no view at yaw ${view.yaw} and pitch ${view.pitch}.`);
  return stage;
}

export function isInFrame(shot: Shot, framing: Framing) {
  const { width, height } = framing;
  return discsOf(shot, framing).every(
    ({ centre: { x, y }, radius }) => Math.min(x, y, width - x, height - y) >= radius,
  );
}
