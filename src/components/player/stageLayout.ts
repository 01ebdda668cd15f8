import { space } from '../../theme/tokens';

export const VIDEO_ASPECT = 4 / 5;

const RING = { widthRatio: 0.29, min: 84, max: 168 };
const COUNT_TO_RING_RATIO = 0.62;
/** From this width, the picture's corners hold the dials without covering the dancer. */
const WIDE_PICTURE_WIDTH = 320;

export interface Size {
  width: number;
  height: number;
}

/**
 * Returns the largest whole picture that fits `box`. The countdown and the count sit in its top corners, which keeps it
 * centred, or else fill the spare width beside a picture that is narrow.
 */
export function getStageLayout(box: Size, aspectRatio: number) {
  const width = Math.floor(Math.min(box.width, box.height * aspectRatio));
  const height = Math.floor(width / aspectRatio);
  const spareWidth = box.width - width - space.sm;
  const dialsBeside = width < WIDE_PICTURE_WIDTH && spareWidth >= RING.min;
  const preferredRing = dialsBeside ? Math.min(spareWidth, height / 2) : width * RING.widthRatio;
  const ring = Math.floor(Math.min(RING.max, Math.max(RING.min, preferredRing)));
  return { picture: { width, height }, ring, count: Math.round(ring * COUNT_TO_RING_RATIO), dialsBeside };
}
