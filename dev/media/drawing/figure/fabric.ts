import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils, SplineCurve, Vector2 } from 'three';
import { type Pixels, pixelsOf } from '../raster/pixels';
import { DEEPEST_SHADE } from '../raster/shading';

/** A place on a body part: degrees round it from its front, and metres along it. */
export type Spot = readonly [degrees: number, along: number];

/** A body part's surface, unrolled. */
export interface Pattern {
  from: number;
  to: number;
  girth: number;
  texelsPerMetre: number;
}

/** The colours that cover a body part, and the darker ones of its outline. */
export interface Fabric {
  pattern: Pattern;
  colours: Pixels;
  ink: Pixels;
}

interface Paint {
  colour: string;
  opacity?: number;
  /** Metres. */
  blur?: number;
}

const INK_TINT = [0.8, 0.7, 0.7];
const NO_TINT = [1, 1, 1];
const CURVE_STEPS = 8;

export function texelAt({ from, to, girth, texelsPerMetre }: Pattern, [degrees, along]: Spot) {
  const metres = new Vector2((degrees / 360 + 0.5) * girth, MathUtils.clamp(along, from, to) - from);
  return metres.multiplyScalar(texelsPerMetre).addScalar(0.5);
}

export function mirrored(spots: Spot[]) {
  return spots.map(([degrees, along]): Spot => [-degrees, along]);
}

/** Paints smooth curves through spots. */
export class Brush {
  constructor(
    private readonly context: SKRSContext2D,
    private readonly pattern: Pattern,
    private readonly isSymmetric: boolean,
  ) {}

  /** The curves are joined end to end, with a corner where two meet. */
  fill(curves: Spot[][], paint: Paint) {
    this.trace(curves, paint);
    this.context.fill();
  }

  line(curve: Spot[], metresWide: number, paint: Paint) {
    this.trace([curve], paint);
    this.context.lineWidth = metresWide * this.pattern.texelsPerMetre;
    this.context.stroke();
  }

  private trace(curves: Spot[][], { colour, opacity = 1, blur }: Paint) {
    const { context, pattern } = this;
    context.fillStyle = context.strokeStyle = colour;
    context.globalAlpha = opacity;
    context.filter = blur ? `blur(${blur * pattern.texelsPerMetre}px)` : 'none';
    context.lineCap = context.lineJoin = 'round';
    context.beginPath();
    for (const side of this.isSymmetric ? [curves, curves.map(mirrored)] : [curves]) {
      side
        .flatMap((curve) =>
          new SplineCurve(curve.map((spot) => texelAt(pattern, spot))).getPoints(curve.length * CURVE_STEPS),
        )
        .forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
    }
  }
}

/** Multiplies by alpha and the tint, and keeps opaque colours light enough for shade to be subtracted from them. */
function dyed(pixels: Pixels, tint: number[]): Pixels {
  const data = pixels.data.map((colour) => {
    const alpha = colour >>> 24;
    let result = alpha << 24;
    for (let channel = 0; channel < 3; channel++) {
      const value = Math.max(((colour >> (8 * channel)) & 255) * (tint[channel] ?? 1), DEEPEST_SHADE[channel] ?? 0);
      result |= ((value * alpha) / 255) << (8 * channel);
    }
    return result;
  });
  return { width: pixels.width, height: pixels.height, data };
}

/** Whatever `decorate` paints on one side of the body appears on the other too, unless it is `lopsided`. */
export function fabricOf(
  pattern: Pattern,
  ground: string,
  decorate?: (brush: Brush) => void,
  { lopsided = false } = {},
): Fabric {
  const size = texelAt(pattern, [180, pattern.to]).floor().addScalar(1);
  const canvas = createCanvas(size.x, size.y);
  const context = canvas.getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, size.x, size.y);
  decorate?.(new Brush(context, pattern, !lopsided));
  const painted = pixelsOf(canvas);
  return { pattern, colours: dyed(painted, NO_TINT), ink: dyed(painted, INK_TINT) };
}

export function plainFabric(colour: string) {
  return fabricOf({ from: 0, to: 0, girth: 0, texelsPerMetre: 0 }, colour);
}
