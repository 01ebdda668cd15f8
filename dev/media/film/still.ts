import { createCanvas } from '@napi-rs/canvas';
import type { Performance } from '../dancer/performance';
import { type Composition, computeFraming } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import { toCanvas } from '../drawing/raster/pixels';
import type { Light } from '../drawing/scenery/light';

export type Format = Omit<Composition, 'scenery'>;

/** Tight, because it is shown as small as a thumbnail. */
export const POSTER: Format = {
  width: 480,
  height: 480,
  margins: { left: 0.05, right: 0.05, top: 0.05, bottom: 0.06 },
  metresHigh: 1,
};

/** The dancer stays whole when it is cropped to anything from 16:9 to 5:4. */
export const COVER: Format = {
  width: 1080,
  height: 720,
  margins: { left: 0.12, right: 0.12, top: 0.1, bottom: 0.11 },
  metresHigh: 1.25,
};

/** A still is looked at for longer than a frame, so it is drawn larger and reduced, for finer lines. */
const OVERSIZE = 2;
const WEBP_QUALITY = 88;

export function renderStill(
  { poster, scenery }: Pick<Performance, 'poster' | 'scenery'>,
  format: Format,
  light: Light,
): Promise<Uint8Array> {
  const { width, height } = format;
  const framing = computeFraming([poster], { ...format, scenery, width: width * OVERSIZE, height: height * OVERSIZE });
  const print = createCanvas(width, height);
  print.getContext('2d').drawImage(toCanvas(createPainter(framing, { light })(poster)), 0, 0, width, height);
  return print.encode('webp', WEBP_QUALITY);
}
