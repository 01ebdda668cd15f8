import { Box2, Box3, type Sphere, Vector2, Vector3 } from 'three';
import type { Performance, Scenery, Shot, View } from '../dancer/performance';
import { type Camera, cameraAt, rotationOf } from './camera';
import { envelopeOf, envelopeOfFeet } from './figure/envelope';
import type { Size } from './raster/pixels';

/** What one view of an exercise sees. */
export interface Stage {
  camera: Camera;
  /** The part of the floor that she touches or passes close over. */
  footprint: Box3;
  /** Her head and pelvis at the moment when her head is lowest, which place a pillow. */
  resting: { head: Vector3; pelvis: Vector3 };
}

export interface Framing extends Size {
  scenery: Scenery;
  /** One for each view, all at one scale. */
  stages: Stage[];
  /** A square close-up of the feet, and the pixel of its top left corner. */
  inset?: { framing: Framing; corner: Vector2 };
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
  subject?: (shot: Shot) => Sphere[];
}

const CLIP_MARGINS: Margins = { left: 0.035, right: 0.035, top: 0.06, bottom: 0.075 };
const CLIP_METRES_HIGH = 1.45;
/** The share of the spare height that goes above her: a low pose sits a little under the middle. */
const HEADROOM_SHARE = 0.6;
const SAMPLE_EVERY_FRAMES = 4;
const NEAR_FLOOR_METRES = 0.06;

const INSET = { widthShare: 0.36, gapShare: 0.025, metresHigh: 0.34, feetBelowMetres: 0.22 };
const INSET_MARGINS: Margins = { left: 0.1, right: 0.1, top: 0.3, bottom: 0.22 };

function shotsOf({ passages, poster }: Performance) {
  const frames = passages.flatMap(({ frames: count, frameAt }) =>
    Array.from({ length: Math.ceil(count / SAMPLE_EVERY_FRAMES) }, (_, sample) =>
      frameAt(sample * SAMPLE_EVERY_FRAMES),
    ),
  );
  return [poster, ...frames.flatMap((frame) => (frame.dissolve ? [frame, frame.dissolve.into] : [frame]))];
}

function isSameView(a: View, b: View) {
  return a.yaw === b.yaw && a.pitch === b.pitch;
}

function wholeBody({ skeleton }: Shot) {
  return envelopeOf(skeleton);
}

/** In metres as the camera sees them, with y up. */
function boundsOf(spheres: Sphere[], view: View) {
  const rotation = rotationOf(view);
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

function survey(view: View, shots: Shot[], subject: (shot: Shot) => Sphere[]) {
  const spheres = shots.flatMap(subject);
  const low = spheres.filter(({ center, radius }) => center.y - radius < NEAR_FLOOR_METRES);
  const { head, pelvis } = shots
    .map(({ skeleton }) => skeleton)
    .reduce((lowest, next) => (next.head.position.y < lowest.head.position.y ? next : lowest));
  return {
    view,
    bounds: boundsOf(spheres, view),
    footprint: new Box3().setFromPoints(low.map(({ center }) => center)).expandByPoint(pelvis.position),
    resting: { head: head.position, pelvis: pelvis.position },
  };
}

/** The largest framing that keeps all the shots within the margins. */
export function framingOfShots(shots: Shot[], composition: Composition): Framing {
  const { width, height, scenery, margins, metresHigh, subject = wholeBody } = composition;
  const room = new Vector2(width * (1 - margins.left - margins.right), height * (1 - margins.top - margins.bottom));
  const views = shots
    .map(({ view }) => view)
    .filter((view, index, all) => all.findIndex((other) => isSameView(view, other)) === index);
  const surveys = views.map((view) =>
    survey(
      view,
      shots.filter((shot) => isSameView(shot.view, view)),
      subject,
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
    return { camera: cameraAt(view, origin, scale), footprint, resting };
  });
  return { width, height, scenery, stages };
}

/** The close-up stays with the floor, and lets a foot that is lifted high leave it. */
function lowestFeet({ skeleton }: Shot) {
  const feet = envelopeOfFeet(skeleton);
  const lowest = Math.min(...feet.map(({ center }) => center.y));
  return feet.filter(({ center }) => center.y < lowest + INSET.feetBelowMetres);
}

/** One framing for a whole clip, so that the camera never moves. */
export function framingOf(performance: Performance, { width, height }: Size): Framing {
  const shots = shotsOf(performance);
  const { scenery, feetInset } = performance;
  const composition = { width, height, scenery, margins: CLIP_MARGINS, metresHigh: CLIP_METRES_HIGH };
  if (!feetInset) return framingOfShots(shots, composition);

  const side = Math.round(width * INSET.widthShare);
  const gap = Math.round(width * INSET.gapShare);
  const closeUp = {
    width: side,
    height: side,
    scenery,
    margins: INSET_MARGINS,
    metresHigh: INSET.metresHigh,
    subject: lowestFeet,
  };
  return {
    ...framingOfShots(shots, composition),
    inset: {
      framing: framingOfShots(shots, closeUp),
      corner: new Vector2(width - side - gap, Math.round(height * 0.5)),
    },
  };
}

export function stageFor(view: View, { stages }: Framing) {
  const stage = stages.find(({ camera }) => isSameView(camera.view, view));
  if (!stage) throw new Error(`The framing has no view at yaw ${view.yaw} and pitch ${view.pitch}.`);
  return stage;
}

export function isInFrame({ skeleton, view }: Shot, framing: Framing) {
  const { projection, pixelsPerMetre } = stageFor(view, framing).camera;
  return envelopeOf(skeleton).every(({ center, radius }) => {
    const { x, y } = center.applyMatrix4(projection);
    return Math.min(x, y, framing.width - x, framing.height - y) >= radius * pixelsPerMetre;
  });
}
