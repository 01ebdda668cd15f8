import type { SKRSContext2D } from '@napi-rs/canvas';

export interface Point {
  x: number;
  y: number;
}

export function gradient(context: SKRSContext2D, from: Point, to: Point, [start, end]: readonly [string, string]) {
  const blend = context.createLinearGradient(from.x, from.y, to.x, to.y);
  blend.addColorStop(0, start);
  blend.addColorStop(1, end);
  return blend;
}

/** An ellipse of a six-digit hex colour that fades to nothing at its edge. */
export function paintGlow(context: SKRSContext2D, centre: Point, radii: Point, colour: string, opacity: number) {
  context.save();
  context.transform(radii.x, 0, 0, radii.y, centre.x, centre.y);
  const glow = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  glow.addColorStop(0, colour);
  glow.addColorStop(0.5, `${colour}70`);
  glow.addColorStop(1, `${colour}00`);
  context.globalAlpha = opacity;
  context.fillStyle = glow;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

export function fillPolygon(context: SKRSContext2D, corners: Point[]) {
  context.beginPath();
  for (const { x, y } of corners) context.lineTo(x, y);
  context.fill();
}
