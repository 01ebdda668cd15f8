import { space } from '../../../theme/tokens';

/** Assumed until a clip reports its own. */
export const DEFAULT_ASPECT_RATIO = 4 / 5;
/** The most of the stage's width or height that the picture takes when it shares the stage with the mirror. */
const MAX_PICTURE_FRACTION = 0.6;
const PANE_GAP = space.sm;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

export interface StageLayout {
  picture: Rect;
  mirror?: Rect;
  /** The area of the loading and failure messages. */
  message: Rect;
}

export interface StageContent {
  aspectRatio: number;
  hasMirror: boolean;
}

/** The largest rectangle of `aspectRatio` in `bounds`, centred. */
export function fitRect(bounds: Rect, aspectRatio: number): Rect {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    left: bounds.left + (bounds.width - width) / 2,
    top: bounds.top + (bounds.height - height) / 2,
    width,
    height,
  };
}

/** Puts the mirror beside or below the picture, whichever leaves the picture larger. */
export function splitWithMirror(bounds: Rect, aspectRatio: number): Pick<StageLayout, 'picture' | 'mirror'> {
  const beside = fitRect({ ...bounds, width: bounds.width * MAX_PICTURE_FRACTION }, aspectRatio);
  const above = fitRect({ ...bounds, height: bounds.height * MAX_PICTURE_FRACTION }, aspectRatio);
  if (beside.width >= above.width) {
    const offset = beside.width + PANE_GAP;
    return {
      picture: { ...beside, left: bounds.left },
      mirror: { ...beside, left: bounds.left + offset, width: bounds.width - offset },
    };
  }
  const offset = above.height + PANE_GAP;
  return {
    picture: { ...above, top: bounds.top },
    mirror: { ...above, top: bounds.top + offset, height: bounds.height - offset },
  };
}

export function getCentredLayout({ width, height }: Size, { aspectRatio, hasMirror }: StageContent): StageLayout {
  const bounds = { left: 0, top: 0, width, height };
  const panes = hasMirror ? splitWithMirror(bounds, aspectRatio) : { picture: fitRect(bounds, aspectRatio) };
  return { ...panes, message: bounds };
}
