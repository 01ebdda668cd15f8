import { type Canvas, createCanvas, ImageData } from '@napi-rs/canvas';

export interface Size {
  width: number;
  height: number;
}

/** One integer a pixel: red in the lowest byte, then green, blue and alpha. */
export interface Pixels extends Size {
  data: Int32Array;
}

/** Masks every other byte, so that two channels are summed or scaled in one operation. */
export const CHANNEL_PAIR = 0x00ff00ff;

/** Weights are fixed-point fractions, in which this is 1. */
export const FULL_WEIGHT = 256;

// The next two functions run for each pixel. They use literals, because a bundle reads a module's constants from memory.

export function mixColours(from: number, to: number, weight: number): number {
  const redBlue = Math.imul(from & 0xff00ff, 256 - weight) + Math.imul(to & 0xff00ff, weight);
  const greenAlpha = Math.imul((from >>> 8) & 0xff00ff, 256 - weight) + Math.imul((to >>> 8) & 0xff00ff, weight);
  return ((redBlue >>> 8) & 0xff00ff) | (greenAlpha & 0xff00ff00);
}

/** Samples between four pixels. `x` and `y` must be less than the last column and the last row. */
export function sampleBilinear({ data, width }: Pixels, x: number, y: number): number {
  const index = (Math.imul(y, width) + (x | 0)) | 0;
  const upperLeft = data[index] ?? 0;
  const upperRight = data[index + 1] ?? 0;
  const lowerLeft = data[index + width] ?? 0;
  const lowerRight = data[index + width + 1] ?? 0;
  if (upperLeft === lowerRight && upperRight === lowerLeft) return upperLeft;
  const weightX = (x * 256) & 255;
  const weightY = (y * 256) & 255;
  return mixColours(mixColours(upperLeft, upperRight, weightX), mixColours(lowerLeft, lowerRight, weightX), weightY);
}

export function readPixels(canvas: Canvas): Pixels {
  const { width, height, data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return { width, height, data: new Int32Array(data.slice().buffer) };
}

export function toCanvas({ width, height, data }: Pixels): Canvas {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data.slice().buffer), width, height), 0, 0);
  return canvas;
}
