import { size, space } from '../../../theme/tokens';
import {
  fitRect,
  splitWithMirror,
  type Rect,
  type Size,
  type StageContent,
  type StageLayout,
} from '../stage/stageLayout';

/** The column at the right of the stage, with the countdown and the transport buttons. */
export const RAIL_WIDTH = 102;
export const MIN_PANEL_WIDTH = 216;
/** A picture shrinks by up to a tenth to leave the caption its panel. */
const MIN_PICTURE_SCALE = 0.9;
const STRIP_HEIGHT_FRACTION = 0.22;
/** Keeps the strip clear of the close button. */
const STRIP_MARGIN = size.touch + space.lg;
/** Keeps the panel's text clear of the toolbar. */
const TOOLBAR_CLEARANCE = 124;

export interface LandscapeLayout extends StageLayout {
  caption: Rect;
  /** The caption is a strip along the top, because there is no room beside the picture. */
  isCaptionStrip: boolean;
}

/** Upright and square clips share one slot, so that the caption panel beside them does not move between exercises. */
export function getLandscapeLayout({ width, height }: Size, { aspectRatio, hasMirror }: StageContent): LandscapeLayout {
  const bounds = { left: 0, top: 0, width, height };
  const slot = { ...bounds, width: Math.max(0, Math.min(height, width - MIN_PANEL_WIDTH)) };
  const stripHeight = height * STRIP_HEIGHT_FRACTION;
  const strip = { left: STRIP_MARGIN, top: 0, width: width - 2 * STRIP_MARGIN, height: stripHeight };
  const stripLayout = { message: slot, caption: strip, isCaptionStrip: true };

  if (hasMirror) {
    const belowStrip = { ...bounds, top: stripHeight, height: height - stripHeight };
    return { ...stripLayout, ...splitWithMirror(belowStrip, aspectRatio) };
  }
  const fullPicture = fitRect(bounds, aspectRatio);
  if (slot.width < fullPicture.width * MIN_PICTURE_SCALE) {
    return { ...stripLayout, picture: { ...fullPicture, top: height - fullPicture.height } };
  }
  const panel = { left: slot.width, top: 0, width: width - slot.width, height: height - TOOLBAR_CLEARANCE };
  return { picture: fitRect(slot, aspectRatio), message: slot, caption: panel, isCaptionStrip: false };
}
