import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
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
  /** Left out, the picture is transparent round the disc. */
  ground?: readonly [string, string];
}

const RETIRE: Pose = {
  ...stand.fifth,
  ...releve,
  ...arms({ ...arm.overhead, reach: [0.12, 1, 0.05], bend: 44, wrist: 30 }),
  rightLeg: leg.retire('side'),
  head: { turn: 68, forward: -10 },
};

const STENCIL = { pixels: 2048, metres: 2.36 };
// In diameters of the disc, down from its centre.
const FINGERTIPS = -0.4;
const FLOOR = 0.405;
const BOB = { top: 0.42, widest: 0.442, tip: 0.492, halfWidth: 0.02 };
const LINE_WIDTH = 0.007;

function silhouetteIn(colour: string) {
  const { skeleton, view } = createStillShot(RETIRE, { yaw: 0, pitch: 0 });
  const { pixels, metres } = STENCIL;
  const support = skeleton.legs.right.toes.position;
  const lean = skeleton.head.position.clone().sub(support);
  const camera = createCamera(
    view,
    new Vector2(0.5 - support.x / metres, 0.5 + FLOOR).multiplyScalar(pixels),
    pixels / metres,
  );
  // A real dancer leans a little away from the lifted leg. This one has to be plumb.
  camera.projection.multiply(new Matrix4().makeRotationZ(Math.atan2(lean.x, lean.y)));
  const picture = createPicture({ width: pixels, height: pixels });
  drawFigure(picture, { skeleton, view }, camera);

  const stencil = toCanvas({ ...picture, data: picture.data.map((pixel) => (pixel === 0 ? 0 : -1)) });
  const context = stencil.getContext('2d');
  context.globalCompositeOperation = 'source-in';
  context.fillStyle = colour;
  context.fillRect(0, 0, pixels, pixels);
  return stencil;
}

/** The dancer herself is the middle of the line. */
function paintPlumbLine(context: SKRSContext2D) {
  context.fillRect(-LINE_WIDTH / 2, -0.5, LINE_WIDTH, 0.5 + FINGERTIPS);
  context.fillRect(-LINE_WIDTH / 2, FLOOR, LINE_WIDTH, BOB.widest - FLOOR);
  fillPolygon(context, [
    { x: 0, y: BOB.top },
    { x: BOB.halfWidth, y: BOB.widest },
    { x: 0, y: BOB.tip },
    { x: -BOB.halfWidth, y: BOB.widest },
  ]);
}

/** Aplomb's mark, a dancer in retiré on a plumb line, as a PNG. */
export function drawMark({ pixels, size, disc, dancer, line, ground }: MarkStyle) {
  const canvas = createCanvas(pixels, pixels);
  const context = canvas.getContext('2d');
  if (ground) {
    context.fillStyle = createGradient(context, { x: 0, y: 0 }, { x: 0, y: pixels }, ground);
    context.fillRect(0, 0, pixels, pixels);
  }
  context.transform(pixels * size, 0, 0, pixels * size, pixels / 2, pixels / 2);
  context.fillStyle = createGradient(context, { x: 0, y: -0.5 }, { x: 0, y: 0.5 }, disc);
  context.arc(0, 0, 0.5, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = line;
  paintPlumbLine(context);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(silhouetteIn(dancer), -0.5, -0.5, 1, 1);
  return canvas.encode('png');
}
