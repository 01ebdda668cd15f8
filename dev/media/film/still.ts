import { createCanvas } from '@napi-rs/canvas';
import type { CoverStyle } from '../../../content/programmes/entry';
import type { Performance } from '../dancer/performance';
import { type Composition, computeFraming } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import { toCanvas } from '../drawing/raster/pixels';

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

const SUPERSAMPLING = 2;
const WEBP_QUALITY = 88;

/** Returns a WebP image. Without `style`, the dancer and the room are those of the clip. */
export function renderStill(
  { poster, scenery }: Pick<Performance, 'poster' | 'scenery'>,
  format: Format,
  style?: CoverStyle,
): Promise<Uint8Array> {
  const { width, height } = format;
  const framing = computeFraming([poster], {
    ...format,
    scenery,
    width: width * SUPERSAMPLING,
    height: height * SUPERSAMPLING,
  });
  const picture = createPainter(framing, style)({ ...poster, dancerId: style?.dancerId ?? poster.dancerId });
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').drawImage(toCanvas(picture), 0, 0, width, height);
  return canvas.encode('webp', WEBP_QUALITY);
}
