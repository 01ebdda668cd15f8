import type { Frame, Shot } from '../dancer/performance';
import { envelopeOf, envelopeOfFeet } from './figure/envelope';
import { drawFigure, drawLegs } from './figure/figure';
import { type Framing, type Stage, stageFor } from './framing';
import { createPorthole } from './inset';
import { blankDepthPicture, resetTo } from './raster/depthPicture';
import { blankPixels, canvasOf, mixed, type Pixels, WHOLE } from './raster/pixels';
import { backdropOf } from './scenery/backdrop';
import { type Light, LIGHTS } from './scenery/light';
import { castShadows } from './shadows';

/** The pixels that it returns are overwritten by its next call. */
type Painter = (frame: Frame) => Pixels;

const WHOLE_DANCER = { draw: drawFigure, shadowed: envelopeOf };
const FEET = { draw: drawLegs, shadowed: envelopeOfFeet };

function scenePainter(framing: Framing, light: Light, subject: typeof WHOLE_DANCER) {
  const picture = blankDepthPicture(framing);
  const backdrops = new Map<Stage, Pixels>();
  return ({ skeleton, view }: Shot) => {
    const stage = stageFor(view, framing);
    const backdrop = backdrops.get(stage) ?? backdropOf(stage, framing, light);
    backdrops.set(stage, backdrop);
    resetTo(backdrop, picture);
    castShadows(picture.pixels, subject.shadowed(skeleton), stage.camera);
    subject.draw(picture, skeleton, stage.camera);
    return picture.pixels;
  };
}

function shotPainter(framing: Framing, light: Light) {
  const paintScene = scenePainter(framing, light, WHOLE_DANCER);
  if (!framing.inset) return paintScene;
  const paintFeet = scenePainter(framing.inset.framing, light, FEET);
  const setPorthole = createPorthole(framing.inset.framing.width, framing.inset.corner);
  return (shot: Shot) => {
    const picture = paintScene(shot);
    setPorthole(picture, paintFeet(shot));
    return picture;
  };
}

function fadeFrom(leaving: Pixels, { data }: Pixels, share: number) {
  for (let pixel = 0; pixel < data.length; pixel++) {
    const [from, to] = [leaving.data[pixel] ?? 0, data[pixel] ?? 0];
    if (from !== to) data[pixel] = mixed(from, to, share);
  }
}

export function createPainter(framing: Framing, light: Light = LIGHTS.day): Painter {
  const paintShot = shotPainter(framing, light);
  const leaving = blankPixels(framing);
  return (frame) => {
    if (!frame.dissolve) return paintShot(frame);
    leaving.data.set(paintShot(frame).data);
    const picture = paintShot(frame.dissolve.into);
    fadeFrom(leaving, picture, Math.round(frame.dissolve.amount * WHOLE));
    return picture;
  };
}

const painters = new WeakMap<Framing, Painter>();

/** One frame as the clip shows it, on a canvas of its own. */
export function drawShot(frame: Frame, framing: Framing) {
  const paint = painters.get(framing) ?? createPainter(framing);
  painters.set(framing, paint);
  return canvasOf(paint(frame));
}
