import { Vector3 } from 'three';
import type { Frame, Shot } from '../dancer/performance';
import type { Camera } from './camera';
import { drawFigure } from './figure/figure';
import { type Framing, type Stage, getStage } from './framing';
import { closeUpCamera, createPorthole, type Disc } from './inset';
import { createPicture, type Picture, restoreBackdrop, markDirty } from './raster/picture';
import { toCanvas, mixColours, type Pixels, FULL_WEIGHT } from './raster/pixels';
import { type Decor, renderBackdrop } from './scenery/backdrop';
import { drawShadows } from './shadows';

type Draw = (picture: Picture, camera: Camera) => void;

function dancerWithShadow(shot: Shot): Draw {
  return (picture, camera) => {
    drawShadows(picture, shot.skeleton, camera);
    drawFigure(picture, shot, camera);
  };
}

function colourUnderDancer({ footprint, camera }: Stage, { data, width }: Pixels) {
  const { x, y } = footprint.getCenter(new Vector3()).setY(0).applyMatrix4(camera.projection).round();
  return data[y * width + x] ?? 0;
}

function insetPainter(inset: Disc) {
  const closeUp = createPicture({ width: 2 * inset.radius, height: 2 * inset.radius });
  let ground = new Int32Array();
  const setPorthole = createPorthole(inset);
  return (picture: Picture, shot: Shot, draw: Draw, groundColour: number) => {
    if (ground[0] !== groundColour) ground = new Int32Array(closeUp.data.length).fill(groundColour);
    restoreBackdrop(ground, closeUp);
    draw(closeUp, closeUpCamera(shot, inset.radius));
    setPorthole(picture, closeUp.data);
  };
}

function fadeFrom(leaving: Int32Array, picture: Picture, share: number) {
  const { data, width, height } = picture;
  markDirty(picture, 0, width, 0, height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const from = leaving[pixel] ?? 0;
    const to = data[pixel] ?? 0;
    if (from !== to) data[pixel] = mixColours(from, to, share);
  }
}

/** Returns a function that paints a frame. Each call overwrites the picture that the last one gave. */
export function createPainter(framing: Framing, decor?: Decor) {
  const picture = createPicture(framing);
  const leaving = new Int32Array(picture.data.length);
  const backdrops = new Map<Stage, Pixels>();
  const paintInset = framing.inset && insetPainter(framing.inset);

  function paintShot(shot: Shot) {
    const stage = getStage(shot.view, framing);
    const backdrop = backdrops.get(stage) ?? renderBackdrop(stage, framing, decor);
    backdrops.set(stage, backdrop);
    restoreBackdrop(backdrop.data, picture);
    const draw = dancerWithShadow(shot);
    draw(picture, stage.camera);
    paintInset?.(picture, shot, draw, colourUnderDancer(stage, backdrop));
  }

  return (frame: Frame) => {
    paintShot(frame);
    if (frame.dissolve) {
      leaving.set(picture.data);
      paintShot(frame.dissolve.into);
      fadeFrom(leaving, picture, Math.round(frame.dissolve.amount * FULL_WEIGHT));
    }
    return picture;
  };
}

const painters = new WeakMap<Framing, ReturnType<typeof createPainter>>();

/** One frame as the clip shows it, on a canvas of its own. */
export function drawShot(frame: Frame, framing: Framing) {
  const paint = painters.get(framing) ?? createPainter(framing);
  painters.set(framing, paint);
  return toCanvas(paint(frame));
}
