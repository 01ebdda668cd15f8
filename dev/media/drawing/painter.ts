import { Vector3 } from 'three';
import type { Frame, Shot } from '../dancer/performance';
import type { Camera } from './camera';
import { envelopeOf } from './figure/envelope';
import { poseFigure } from './figure/figure';
import { type Framing, type Stage, getStage } from './framing';
import { closeUpCamera, createPorthole, type Disc } from './inset';
import { blankPicture, type Picture, resetTo, touch } from './raster/picture';
import { canvasOf, mixed, type Pixels, WHOLE } from './raster/pixels';
import { backdropOf } from './scenery/backdrop';
import { type Light, LIGHTS } from './scenery/light';
import { castShadows } from './shadows';

type Draw = (picture: Picture, camera: Camera) => void;

function dancerWithShadow(shot: Shot): Draw {
  const body = envelopeOf(shot.skeleton);
  const drawFigure = poseFigure(shot);
  return (picture, camera) => {
    castShadows(picture, body, camera);
    drawFigure(picture, camera);
  };
}

function colourUnderDancer({ footprint, camera }: Stage, { data, width }: Pixels) {
  const { x, y } = footprint.getCenter(new Vector3()).setY(0).applyMatrix4(camera.projection).round();
  return data[y * width + x] ?? 0;
}

function insetPainter(inset: Disc) {
  const closeUp = blankPicture({ width: 2 * inset.radius, height: 2 * inset.radius });
  let ground = new Int32Array();
  const setPorthole = createPorthole(inset);
  return (picture: Picture, shot: Shot, draw: Draw, groundColour: number) => {
    if (ground[0] !== groundColour) ground = new Int32Array(closeUp.data.length).fill(groundColour);
    resetTo(ground, closeUp);
    draw(closeUp, closeUpCamera(shot, inset.radius));
    setPorthole(picture, closeUp.data);
  };
}

function fadeFrom(leaving: Int32Array, picture: Picture, share: number) {
  const { data, width, height } = picture;
  touch(picture, 0, width, 0, height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const from = leaving[pixel] ?? 0;
    const to = data[pixel] ?? 0;
    if (from !== to) data[pixel] = mixed(from, to, share);
  }
}

/** Returns a function that paints a frame. Each call overwrites the picture that the last one gave. */
export function createPainter(framing: Framing, light: Light = LIGHTS.day) {
  const picture = blankPicture(framing);
  const leaving = new Int32Array(picture.data.length);
  const backdrops = new Map<Stage, Pixels>();
  const paintInset = framing.inset && insetPainter(framing.inset);

  function paintShot(shot: Shot) {
    const stage = getStage(shot.view, framing);
    const backdrop = backdrops.get(stage) ?? backdropOf(stage, framing, light);
    backdrops.set(stage, backdrop);
    resetTo(backdrop.data, picture);
    const draw = dancerWithShadow(shot);
    draw(picture, stage.camera);
    paintInset?.(picture, shot, draw, colourUnderDancer(stage, backdrop));
  }

  return (frame: Frame) => {
    paintShot(frame);
    if (frame.dissolve) {
      leaving.set(picture.data);
      paintShot(frame.dissolve.into);
      fadeFrom(leaving, picture, Math.round(frame.dissolve.amount * WHOLE));
    }
    return picture;
  };
}

const painters = new WeakMap<Framing, ReturnType<typeof createPainter>>();

/** One frame as the clip shows it, on a canvas of its own. */
export function drawShot(frame: Frame, framing: Framing) {
  const paint = painters.get(framing) ?? createPainter(framing);
  painters.set(framing, paint);
  return canvasOf(paint(frame));
}
