import { Path2D } from '@napi-rs/canvas';
import { Box2, Vector2 } from 'three';
import type { GuideLine } from '../../dancer/performance';
import type { Camera } from '../camera';
import type { Size } from '../raster/pixels';
import { COLOURS, getUnitPixels, projectPoint, type Layer, type Shape } from './shape';

/** Lengths in this file are in the units of `getUnitPixels`. */
const LINE_STYLES: Record<GuideLine['style'], { layer: Layer; width: number; dash: number[]; dotRadius?: number }> = {
  reference: { layer: 'foreground', width: 0.7, dash: [1.5, 1.9] },
  body: { layer: 'foreground', width: 0.8, dash: [], dotRadius: 1.25 },
  footPath: { layer: 'background', width: 1.2, dash: [] },
  handPath: { layer: 'foreground', width: 0.8, dash: [] },
  target: { layer: 'background', width: 0.8, dash: [] },
};
const HALO_WIDTH = 0.3;
/** In line widths. The tip overshoots its point, to cover the line's round cap. */
const ARROWHEAD = { length: 4.2, halfWidth: 2.2, overshoot: 1.2 };

/** Every line has a white halo, so that it reads on the leotard, the legs and the room alike. */
export function createLineShape(line: GuideLine, colour: string, camera: Camera, size: Size): Shape {
  const { layer, width, dash, dotRadius } = LINE_STYLES[line.style];
  const unit = getUnitPixels(size);
  const points = line.points.map((point) => projectPoint(point, camera));
  const stroke = createPolyline(points);
  const markers = createPolyline(createArrowhead(points.slice(0, (line.arrowheadIndex ?? -1) + 1), width * unit));
  markers.closePath();
  for (const { x, y } of dotRadius ? points : []) {
    markers.moveTo(x, y);
    markers.arc(x, y, (dotRadius ?? 0) * unit, 0, 2 * Math.PI);
  }

  return {
    layer,
    bounds: new Box2().setFromPoints(points).expandByScalar(ARROWHEAD.length * width * unit),
    draw(context) {
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.strokeStyle = COLOURS.halo;
      context.lineWidth = 2 * HALO_WIDTH * unit;
      context.stroke(markers);
      context.setLineDash(dash.map((length) => length * unit));
      context.lineWidth = (width + 2 * HALO_WIDTH) * unit;
      context.stroke(stroke);
      context.strokeStyle = colour;
      context.lineWidth = width * unit;
      context.stroke(stroke);
      context.fillStyle = colour;
      context.fill(markers);
    },
  };
}

function createPolyline(points: Vector2[]): Path2D {
  const path = new Path2D();
  points.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  return path;
}

/** The corners of a triangle at the end of `shaft`, or none if `shaft` is empty. */
function createArrowhead(shaft: Vector2[], lineWidth: number): Vector2[] {
  const end = shaft.at(-1);
  const [start] = shaft;
  if (!start || !end) return [];
  const behind = shaft.findLast((point) => point.distanceTo(end) > ARROWHEAD.length * lineWidth) ?? start;
  const forward = end.clone().sub(behind).setLength(lineWidth);
  const tip = end.clone().addScaledVector(forward, ARROWHEAD.overshoot);
  const base = tip.clone().addScaledVector(forward, -ARROWHEAD.length);
  const sideways = new Vector2(forward.y, -forward.x).multiplyScalar(ARROWHEAD.halfWidth);
  return [tip, base.clone().add(sideways), base.clone().sub(sideways)];
}
