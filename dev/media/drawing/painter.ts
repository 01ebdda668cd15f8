import type { Frame, Shot } from '../dancer/performance';
import { drawAnnotation } from './annotation/annotation';
import { drawFigure } from './figure/figure';
import { type Framing, getStage, type Stage } from './framing';
import { createPicture, markDirty, type Picture, restoreBackdrop } from './raster/picture';
import { FULL_WEIGHT, mixColours, type Pixels, toCanvas } from './raster/pixels';
import { type Decor, renderBackdrop } from './scenery/backdrop';
import { drawShadows } from './shadows';

/** Each call overwrites the picture that the previous call returned. */
export type Painter = (frame: Frame) => Picture;

export function createPainter(framing: Framing, decor?: Decor): Painter {
  const picture = createPicture(framing);
  const backdrops = new Map<Stage, Pixels>();

  function paintShot(shot: Shot) {
    const stage = getStage(shot.view, framing);
    const backdrop = backdrops.get(stage) ?? renderBackdrop(stage, framing, decor);
    backdrops.set(stage, backdrop);
    restoreBackdrop(backdrop.data, picture);
    drawShadows(picture, shot.skeleton, stage.camera);
    drawAnnotation(picture, shot, stage.camera, 'background');
    drawFigure(picture, shot, stage.camera);
    drawAnnotation(picture, shot, stage.camera, 'foreground');
  }

  return (frame) => {
    paintShot(frame);
    if (frame.dissolve) {
      const outgoingPixels = picture.data.slice();
      paintShot(frame.dissolve.into);
      crossFade(outgoingPixels, picture, Math.round(frame.dissolve.amount * FULL_WEIGHT));
    }
    return picture;
  };
}

/** Blends `outgoingPixels` into `picture`, whose own pixels have `weight`. */
function crossFade(outgoingPixels: Int32Array, picture: Picture, weight: number) {
  const { data, width, height } = picture;
  markDirty(picture, 0, width, 0, height);
  for (let index = 0; index < data.length; index++) {
    const from = outgoingPixels[index] ?? 0;
    const to = data[index] ?? 0;
    if (from !== to) data[index] = mixColours(from, to, weight);
  }
}

const painters = new WeakMap<Framing, Painter>();

/** Paints one frame on a new canvas. */
export function drawShot(frame: Frame, framing: Framing) {
  const paint = painters.get(framing) ?? createPainter(framing);
  painters.set(framing, paint);
  return toCanvas(paint(frame));
}
