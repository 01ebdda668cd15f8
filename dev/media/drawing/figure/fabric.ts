import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils, SplineCurve, Vector2 } from 'three';
import { type Pixels, readPixels } from '../raster/pixels';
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

/** The colours that cover a body part. */
export interface Fabric {
  pattern: Pattern;
  colours: Pixels;
}

interface Paint {
  colour: string;
  opacity?: number;
  /** Metres. */
  blur?: number;
}

const INK_TINT = [0.82, 0.73, 0.74];
const SHEER_INK_TINT = [0.98, 0.98, 0.98];
/** About a third of a pixel in a clip. A pixel takes one texel, so a hard edge would shimmer as she moves. */
const LEAST_BLUR_METRES = 0.001;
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

  private trace(curves: Spot[][], { colour, opacity = 1, blur = LEAST_BLUR_METRES }: Paint) {
    const { context, pattern } = this;
    context.fillStyle = context.strokeStyle = colour;
    context.globalAlpha = opacity;
    context.filter = `blur(${blur * pattern.texelsPerMetre}px)`;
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

function recoloured(colour: number, change: (value: number, channel: number) => number) {
  return change(colour & 255, 0) | (change((colour >> 8) & 255, 1) << 8) | (change((colour >> 16) & 255, 2) << 16);
}

/** Multiplied by its alpha, and light enough for shade to be subtracted from it. */
function readyToFill(colour: number) {
  const alpha = colour >>> 24;
  return (
    (alpha << 24) | recoloured(colour, (value, channel) => (Math.max(value, DEEPEST_SHADE[channel] ?? 0) * alpha) / 255)
  );
}

/** An outline is a deeper tone of the colour that it borders. */
export function inkAt({ colours }: Fabric, texel: Vector2) {
  const colour = colours.data[Math.floor(texel.y) * colours.width + Math.floor(texel.x)] ?? 0;
  const alpha = colour >>> 24;
  const tint = alpha === 255 ? INK_TINT : SHEER_INK_TINT;
  return (255 << 24) | recoloured(colour, (value, channel) => ((value * 255) / alpha) * (tint[channel] ?? 1));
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
  const colours = readPixels(canvas);
  colours.data.set(colours.data.map(readyToFill));
  return { pattern, colours };
}

export function plainFabric(colour: string) {
  return fabricOf({ from: 0, to: 0, girth: 0, texelsPerMetre: 0 }, colour);
}
