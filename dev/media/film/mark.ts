import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { Matrix4, Vector2 } from 'three';
import { arm, arms, leg, type Pose, releve, stand } from '../../../content/poses';
import { createStillShot } from '../dancer/perform';
import { createCamera } from '../drawing/camera';
import { drawFigure } from '../drawing/figure/figure';
import { createPicture } from '../drawing/raster/picture';
import { toCanvas } from '../drawing/raster/pixels';
import { createGradient, fillPolygon } from '../drawing/scenery/shapes';

/** Pairs of colours run from top to bottom. */
export interface MarkStyle {
  pixels: number;
  /** The disc's diameter as a share of the picture. */
  size: number;
  disc: readonly [string, string];
  dancer: string;
  line: string;
  /** If omitted, the picture is transparent round the disc. */
  background?: readonly [string, string];
}

const RETIRE: Pose = {
  ...stand.fifth,
  ...releve,
  ...arms({ ...arm.overhead, reach: [0.12, 1, 0.05], bend: 44, wrist: 30 }),
  rightLeg: leg.retire('side'),
  head: { turn: 68, forward: -10 },
};

const STENCIL = { sizePx: 2048, sizeMetres: 2.4 };
// In diameters of the disc, down from its centre.
const FINGERTIPS_Y = -0.41;
const FLOOR_Y = 0.405;
const BOB = { top: 0.42, widest: 0.442, tip: 0.492, halfWidth: 0.02 };
const LINE_WIDTH = 0.007;
/** A silhouette shows no leggings, so the mark adds a tutu. An SVG path in metres from the pelvis, with y up. */
const TUTU_PATH = 'M -0.1 0.17 Q -0.2 0.1 -0.41 0.03 Q -0.33 -0.1 0 -0.11 Q 0.3 -0.06 0.4 0.13 Q 0.2 0.13 0.09 0.17 Z';

function drawSilhouette(colour: string) {
  const { skeleton, view } = createStillShot(RETIRE, { yaw: 0, pitch: 0 });
  const { sizePx, sizeMetres } = STENCIL;
  const support = skeleton.legs.right.toes.position;
  const lean = skeleton.head.position.clone().sub(support);
  const origin = new Vector2(0.5 - support.x / sizeMetres, 0.5 + FLOOR_Y).multiplyScalar(sizePx);
  const camera = createCamera(view, origin, sizePx / sizeMetres);
  // Rolls the camera until the head is exactly above the supporting foot.
  camera.projection.multiply(new Matrix4().makeRotationZ(Math.atan2(lean.x, lean.y)));
  const picture = createPicture({ width: sizePx, height: sizePx });
  drawFigure(picture, { skeleton, view }, camera);

  const stencil = toCanvas({ ...picture, data: picture.data.map((pixel) => (pixel === 0 ? 0 : -1)) });
  const context = stencil.getContext('2d');
  const pelvis = skeleton.pelvis.position.clone().applyMatrix4(camera.projection);
  context.setTransform(camera.pixelsPerMetre, 0, 0, -camera.pixelsPerMetre, pelvis.x, pelvis.y);
  context.fill(new Path2D(TUTU_PATH));
  context.resetTransform();
  context.globalCompositeOperation = 'source-in';
  context.fillStyle = colour;
  context.fillRect(0, 0, sizePx, sizePx);
  return stencil;
}

/** Paints the line above and below the dancer. */
function paintPlumbLine(context: SKRSContext2D) {
  context.fillRect(-LINE_WIDTH / 2, -0.5, LINE_WIDTH, 0.5 + FINGERTIPS_Y);
  context.fillRect(-LINE_WIDTH / 2, FLOOR_Y, LINE_WIDTH, BOB.widest - FLOOR_Y);
  fillPolygon(context, [
    { x: 0, y: BOB.top },
    { x: BOB.halfWidth, y: BOB.widest },
    { x: 0, y: BOB.tip },
    { x: -BOB.halfWidth, y: BOB.widest },
  ]);
}

/** Draws Aplomb's mark, a dancer in retiré on a plumb line. Returns a PNG image. */
export function drawMark({ pixels, size, disc, dancer, line, background }: MarkStyle) {
  const canvas = createCanvas(pixels, pixels);
  const context = canvas.getContext('2d');
  if (background) {
    context.fillStyle = createGradient(context, { x: 0, y: 0 }, { x: 0, y: pixels }, background);
    context.fillRect(0, 0, pixels, pixels);
  }
  context.transform(pixels * size, 0, 0, pixels * size, pixels / 2, pixels / 2);
  context.fillStyle = createGradient(context, { x: 0, y: -0.5 }, { x: 0, y: 0.5 }, disc);
  context.arc(0, 0, 0.5, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = line;
  paintPlumbLine(context);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(drawSilhouette(dancer), -0.5, -0.5, 1, 1);
  return canvas.encode('png');
}
