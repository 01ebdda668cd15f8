import { createCanvas } from '@napi-rs/canvas';
import { Box2, Vector2 } from 'three';
import type { Shot } from '../../dancer/performance';
import type { Camera } from '../camera';
import { markDirty, type Picture } from '../raster/picture';
import { mixColours, readPixels, type Size } from '../raster/pixels';
import { createBadgeShape } from './badge';
import { createLineShape } from './lines';
import { COLOURS, RESERVED_CORNER_RATIO, type Layer, type Shape } from './shape';

const OPAQUE = 0xff000000;

/** Draws the guides, tick or cross of `shot` that belong to `layer`. */
export function drawAnnotation(picture: Picture, { annotation }: Shot, camera: Camera, layer: Layer): void {
  if (!annotation) return;
  const { lines, verdict } = annotation;
  const verdictColour = verdict?.isCorrect ? COLOURS.correct : COLOURS.wrong;
  const colour = verdict ? verdictColour : COLOURS.neutral;
  const shapes = lines.map((line) => createLineShape(line, colour, camera, picture));
  if (verdict) shapes.push(createBadgeShape(verdict, colour, camera, picture));
  for (const shape of shapes) {
    if (shape.layer === layer) drawShape(picture, shape);
  }
}

/** Rasterizes `shape` on a canvas no larger than its bounds, and blends that into `picture`. */
function drawShape(picture: Picture, { bounds, draw }: Shape): void {
  const visible = new Box2(new Vector2(), new Vector2(picture.width, picture.height)).intersect(bounds);
  if (visible.isEmpty()) return;
  const { x: left, y: top } = visible.min.floor();
  const { x: right, y: bottom } = visible.max.ceil();
  const canvas = createCanvas(right - left, bottom - top);
  const context = canvas.getContext('2d');
  context.translate(-left, -top);
  context.save();
  draw(context);
  context.restore();
  for (const corner of getReservedCorners(picture)) context.clearRect(...corner);

  const { data, width } = readPixels(canvas);
  markDirty(picture, left, right, top, bottom);
  data.forEach((colour, index) => {
    const alpha = colour >>> 24;
    if (alpha === 0) return;
    const target = (top + Math.floor(index / width)) * picture.width + left + (index % width);
    picture.data[target] = mixColours(picture.data[target] ?? 0, colour | OPAQUE, alpha + 1);
  });
}

function getReservedCorners({ width, height }: Size) {
  const side = Math.min(width, height) * RESERVED_CORNER_RATIO;
  return [0, width - side].map((left) => [left, 0, side, side] as const);
}
