import type { SKRSContext2D } from '@napi-rs/canvas';

export interface Point {
  x: number;
  y: number;
}

/** The centre of the lower edge, and the size. y is up. */
export type Box = readonly [centreX: number, bottom: number, width: number, height: number];

export function createGradient(
  context: SKRSContext2D,
  from: Point,
  to: Point,
  [start, end]: readonly [string, string],
) {
  const gradient = context.createLinearGradient(from.x, from.y, to.x, to.y);
  gradient.addColorStop(0, start);
  gradient.addColorStop(1, end);
  return gradient;
}

/** Paints an ellipse that fades to transparent at its edge. `colour` is a six-digit hex colour. */
export function paintGlow(context: SKRSContext2D, centre: Point, radii: Point, colour: string, opacity: number) {
  context.save();
  context.transform(radii.x, 0, 0, radii.y, centre.x, centre.y);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, colour);
  gradient.addColorStop(0.5, `${colour}70`);
  gradient.addColorStop(1, `${colour}00`);
  context.globalAlpha = opacity;
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

export function fillPolygon(context: SKRSContext2D, vertices: Point[]) {
  context.beginPath();
  for (const { x, y } of vertices) context.lineTo(x, y);
  context.fill();
}

export function fillBox(context: SKRSContext2D, style: SKRSContext2D['fillStyle'], box: Box, cornerRadius = 0) {
  const [centreX, bottom, width, height] = box;
  context.fillStyle = style;
  context.beginPath();
  context.roundRect(centreX - width / 2, bottom, width, height, cornerRadius);
  context.fill();
}

/** Fills `box` with its upper edge changed to `topWidth`. */
export function fillTrapezium(context: SKRSContext2D, colour: string, box: Box, topWidth: number) {
  const [centreX, bottom, width, height] = box;
  context.fillStyle = colour;
  fillPolygon(context, [
    { x: centreX - width / 2, y: bottom },
    { x: centreX + width / 2, y: bottom },
    { x: centreX + topWidth / 2, y: bottom + height },
    { x: centreX - topWidth / 2, y: bottom + height },
  ]);
}

export function fillCircle(context: SKRSContext2D, colour: string, { x, y }: Point, radius: number) {
  fillBox(context, colour, [x, y - radius, 2 * radius, 2 * radius], radius);
}
