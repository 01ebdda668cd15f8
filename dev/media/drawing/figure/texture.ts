import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { EllipseCurve, SplineCurve, Vector2 } from 'three';
import { type Pixels, readPixels } from '../raster/pixels';

/** A point on a loft: degrees round it from its front, and metres along its y axis. */
export type SurfacePoint = readonly [degrees: number, y: number];
/** The control points of a spline. */
export type Curve = readonly SurfacePoint[];

/** The part of a loft's surface that a texture covers, unrolled, in metres. Beyond it the end rows repeat. */
export interface TextureLayout {
  minY: number;
  maxY: number;
  circumference: number;
  texelsPerMetre: number;
  /** Maps a height to the distance along the surface, where the surface is far from vertical. */
  toDistance?: (y: number) => number;
}

export interface Texture {
  layout: TextureLayout;
  pixels: Pixels;
}

interface PaintStyle {
  colour: string;
  opacity?: number;
  /** In metres. */
  blur?: number;
  /** By default a shape is also painted mirrored, on the other side of the body. */
  isOneSided?: boolean;
}

const SAMPLES_PER_CONTROL_POINT = 8;
const CIRCLE_SEGMENT_COUNT = 16;

export function toTexel(layout: TextureLayout, [degrees, y]: SurfacePoint): Vector2 {
  const { minY, circumference, texelsPerMetre, toDistance = (height) => height } = layout;
  return new Vector2((degrees / 360 + 0.5) * circumference, toDistance(y) - toDistance(minY)).multiplyScalar(
    texelsPerMetre,
  );
}

export function mirrorCurve(curve: Curve): Curve {
  return curve.map(([degrees, y]) => [-degrees, y]);
}

/** Paints on a texture in surface coordinates. */
export class Brush {
  constructor(
    private readonly context: SKRSContext2D,
    private readonly layout: TextureLayout,
  ) {}

  /** Joins `curves` end to end, with a corner where two meet, and fills the outline. */
  fill(curves: Curve[], style: PaintStyle): void {
    this.tracePath(curves, style);
    this.context.fill();
  }

  /** Fills the area between `curve` and the height `y`. */
  fillTo(curve: Curve, y: number, style: PaintStyle): void {
    this.fill([curve, curve.map(([degrees]): SurfacePoint => [degrees, y]).reverse()], style);
  }

  /** Fills all the way round, between two heights. */
  fillBand(fromY: number, toY: number, style: PaintStyle): void {
    const edge = [-200, 200].map((degrees): SurfacePoint => [degrees, fromY]);
    this.fillTo(edge, toY, { ...style, isOneSided: true });
  }

  /** `radius` is in metres. */
  fillCircle([degrees, y]: SurfacePoint, radius: number, style: PaintStyle): void {
    const radiusDegrees = (360 * radius) / this.layout.circumference;
    const points = new EllipseCurve(degrees, y, radiusDegrees, radius).getPoints(CIRCLE_SEGMENT_COUNT);
    this.fill([points.map((point) => [point.x, point.y])], style);
  }

  /** `lineWidth` is in metres. */
  stroke(curve: Curve, lineWidth: number, style: PaintStyle): void {
    this.context.lineWidth = lineWidth * this.layout.texelsPerMetre;
    this.tracePath([curve], style);
    this.context.stroke();
  }

  private tracePath(curves: Curve[], { colour, opacity = 1, blur, isOneSided }: PaintStyle) {
    const { context, layout } = this;
    const toCanvasPoint = (point: SurfacePoint) => toTexel(layout, point).addScalar(0.5);
    context.fillStyle = context.strokeStyle = colour;
    context.globalAlpha = opacity;
    context.filter = blur ? `blur(${blur * layout.texelsPerMetre}px)` : 'none';
    context.lineCap = context.lineJoin = 'round';
    context.beginPath();
    for (const outline of isOneSided ? [curves] : [curves, curves.map(mirrorCurve)]) {
      outline
        .flatMap((curve) =>
          new SplineCurve(curve.map(toCanvasPoint)).getPoints(curve.length * SAMPLES_PER_CONTROL_POINT),
        )
        .forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
    }
  }
}

export function createTexture(layout: TextureLayout, baseColour: string, paint?: (brush: Brush) => void): Texture {
  // Bilinear sampling reads one texel beyond the last coordinate.
  const size = toTexel(layout, [180, layout.maxY]).floor().addScalar(2);
  const canvas = createCanvas(size.x, size.y);
  const context = canvas.getContext('2d');
  context.fillStyle = baseColour;
  context.fillRect(0, 0, size.x, size.y);
  paint?.(new Brush(context, layout));
  return { layout, pixels: readPixels(canvas) };
}

export function createSolidTexture(colour: string): Texture {
  return createTexture({ minY: 0, maxY: 0, circumference: 0, texelsPerMetre: 0 }, colour);
}
