import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { Box2, Vector2 } from 'three';
import { projectPoint } from '../../drawing/annotation/shape';
import { computeFraming, getStage, type Framing } from '../../drawing/framing';
import { drawShot } from '../../drawing/painter';
import { getSubject } from '../../drawing/subject';
import type { Scenery, Shot } from '../performance';

export interface LabelledShot {
  label: string;
  shot: Shot;
}

/** One picture of a sheet. It is drawn only if the layout uses it. */
export interface Cell {
  label: string;
  width: number;
  height: number;
  draw: () => Canvas;
}

const PIXELS_PER_METRE = 130;
const CLOSE_UP = { maxPixelsPerMetre: 400, maxWidth: 220, minHeight: 130, maxHeight: 210 };
const CLIP_FRAME_HEIGHT = 330;
/** In pixels. The label goes in the top padding. */
const PADDING = { side: 5, top: 14, bottom: 5 };
const MIN_CELL_WIDTH = 70;
/** Cells are drawn this many times larger and reduced, which keeps thin outlines legible. */
const SUPERSAMPLING = 2;

/** Draws `shots`, which share a view, at one scale and floor level. Each cell is cropped to the width of its pose. */
export function createCroppedCells(shots: LabelledShot[], scenery: Scenery, zoom: number): Cell[] {
  const framing = computeStripFraming(
    shots.map(({ shot }) => shot),
    scenery,
    zoom,
  );
  return shots.map((labelled, index) => {
    // Only the first cell is widened to show the whole chair.
    const { skeleton, view } = labelled.shot;
    const bounds = getSubjectBounds(
      [{ view, skeleton: index === 0 ? skeleton : { ...skeleton, chair: undefined } }],
      framing,
    );
    const paddedWidth = bounds.max.x - bounds.min.x + 2 * PADDING.side * SUPERSAMPLING;
    const width = Math.min(framing.width, Math.max(paddedWidth, MIN_CELL_WIDTH * SUPERSAMPLING));
    const left = Math.min(framing.width - width, Math.max(0, (bounds.min.x + bounds.max.x - width) / 2));
    return createCell(labelled, framing, { left, width }, 1 / SUPERSAMPLING);
  });
}

/** The whole frame of the clip that has `framing`, reduced. */
export function createClipCell(labelled: LabelledShot, framing: Framing, zoom: number): Cell {
  return createCell(labelled, framing, { left: 0, width: framing.width }, (CLIP_FRAME_HEIGHT * zoom) / framing.height);
}

function createCell(
  { label, shot }: LabelledShot,
  framing: Framing,
  crop: { left: number; width: number },
  scale: number,
) {
  const [width, height] = [Math.round(crop.width * scale), Math.round(framing.height * scale)];
  const draw = () => {
    const canvas = createCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(drawShot(shot, framing), crop.left, 0, crop.width, framing.height, 0, 0, width, height);
    return canvas;
  };
  return { label, width, height, draw };
}

function computeStripFraming(shots: Shot[], scenery: Scenery, zoom: number): Framing {
  const noMargins = { left: 0, right: 0, top: 0, bottom: 0 };
  const probe = computeFraming(shots, { width: 1, height: 1, scenery, margins: noMargins, metresHigh: 0 });
  const metres = getSubjectBounds(shots, probe)
    .getSize(new Vector2())
    .divideScalar(probe.stages[0]?.camera.pixelsPerMetre ?? 1);
  const isCloseUp = shots.some(({ view }) => view.closeUp);
  const pixelsPerMetre = isCloseUp
    ? Math.min(CLOSE_UP.maxPixelsPerMetre, CLOSE_UP.maxWidth / metres.x, CLOSE_UP.maxHeight / metres.y)
    : PIXELS_PER_METRE;
  const { side, top, bottom } = PADDING;
  const width = Math.ceil(metres.x * pixelsPerMetre * zoom) + 2 * side;
  const height =
    Math.ceil(Math.max(metres.y * pixelsPerMetre, isCloseUp ? CLOSE_UP.minHeight : 0) * zoom) + top + bottom;
  const margins = { left: side / width, right: side / width, top: top / height, bottom: bottom / height };
  const size = { width: width * SUPERSAMPLING, height: height * SUPERSAMPLING };
  return computeFraming(shots, { ...size, scenery, margins, metresHigh: 0 });
}

function getSubjectBounds(shots: Shot[], framing: Framing): Box2 {
  const bounds = new Box2();
  for (const { skeleton, view } of shots) {
    const { camera } = getStage(view, framing);
    for (const { center, radius } of getSubject(view).getSpheres(skeleton)) {
      const diameter = 2 * radius * camera.pixelsPerMetre;
      bounds.union(new Box2().setFromCenterAndSize(projectPoint(center, camera), new Vector2(diameter, diameter)));
    }
  }
  return bounds;
}
