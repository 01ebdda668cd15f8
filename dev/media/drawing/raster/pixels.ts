import { type Canvas, createCanvas, ImageData } from '@napi-rs/canvas';

export interface Size {
  width: number;
  height: number;
}

/** One integer a pixel: red in the lowest byte, then green, blue and alpha. */
export interface Pixels extends Size {
  data: Int32Array;
}

/** Every other byte, so that two channels are summed or scaled in one operation. */
export const CHANNEL_PAIR = 0x00ff00ff;

/** The share that leaves a colour as it is. */
export const FULL_WEIGHT = 256;

function scaled(colour: number, share: number) {
  const redBlue = (Math.imul(colour & CHANNEL_PAIR, share) >>> 8) & CHANNEL_PAIR;
  const greenAlpha = Math.imul((colour >>> 8) & CHANNEL_PAIR, share) & ~CHANNEL_PAIR;
  return redBlue | greenAlpha;
}

/** Lays a colour, already multiplied by its alpha, over another. */
export function over(top: number, bottom: number) {
  return (top + scaled(bottom, FULL_WEIGHT - (top >>> 24))) | 0;
}

export function mixColours(from: number, to: number, share: number) {
  return (from - scaled(from, share) + scaled(to, share)) | 0;
}

export function readPixels(canvas: Canvas): Pixels {
  const { width, height, data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return { width, height, data: new Int32Array(data.slice().buffer) };
}

export function toCanvas({ width, height, data }: Pixels) {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data.slice().buffer), width, height), 0, 0);
  return canvas;
}
