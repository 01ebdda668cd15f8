import { blankPixels, type Pixels, type Size } from './pixels';

/** A picture that remembers how near each pixel is, so that limbs may cross in any way and be drawn in any order. */
export interface DepthPicture {
  pixels: Pixels;
  /** Zero where only the backdrop shows. */
  nearness: Float32Array;
}

/** A point of a surface: its place in the picture and in a texture, both in pixels. */
export class Corner {
  x = NaN;
  y = NaN;
  /** Metres towards the camera, always above zero. */
  nearness = NaN;
  /** An index into the shades. */
  light = NaN;
  u = NaN;
  v = NaN;
}

export function blankDepthPicture(size: Size): DepthPicture {
  return { pixels: blankPixels(size), nearness: new Float32Array(size.width * size.height) };
}

export function resetTo(backdrop: Pixels, { pixels, nearness }: DepthPicture) {
  pixels.data.set(backdrop.data);
  nearness.fill(0);
}
