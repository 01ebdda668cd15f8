import type { ViewStyle } from 'react-native';
import { size, space } from '../../theme/tokens';
import { VIDEO_ASPECT, type Size } from './stageLayout';
import { getTeachingHeight } from './teachingType';

const LANDSCAPE_ASPECT_RATIO = 1.15;
/** In landscape, the stage takes the picture's width and this much for its dials, up to a fraction of the window. */
const DIALS_WIDTH = 136;
const MAX_STAGE_WIDTH_RATIO = 0.58;
const MIN_PANEL_WIDTH = 300;
const COMPACT_BELOW = { width: 360, height: 700 };
/** In a shorter window the music's slider is only in the sound sheet. */
const VOLUME_MIN_HEIGHT = { portrait: 640, landscape: 350 };

/** The padding around the title and the caption, on both sides together. */
export const TEACHING_PADDING: Size = { width: 2 * space.lg, height: space.md };

interface ClassLayout {
  isLandscape: boolean;
  compact: boolean;
  fitsVolume: boolean;
  page?: ViewStyle;
  stage: ViewStyle;
  teaching: ViewStyle;
}

export function getClassLayout({ width, height }: Size, fontScale: number): ClassLayout {
  const isLandscape = width > height * LANDSCAPE_ASPECT_RATIO;
  const maxStageWidth = Math.min(width * MAX_STAGE_WIDTH_RATIO, width - MIN_PANEL_WIDTH);
  const stageWidth = Math.min(height * VIDEO_ASPECT + DIALS_WIDTH, maxStageWidth);
  const panelWidth = Math.min(size.column, isLandscape ? width - stageWidth : width);
  const compact = panelWidth < COMPACT_BELOW.width || height < COMPACT_BELOW.height;

  if (isLandscape) {
    return {
      isLandscape,
      compact,
      // The slider's height comes out of the caption's, which large text needs.
      fitsVolume: height >= VOLUME_MIN_HEIGHT.landscape * fontScale,
      page: { paddingLeft: stageWidth },
      stage: { position: 'absolute', top: space.sm, bottom: 0, left: 0, width: stageWidth },
      teaching: { flex: 1, width: panelWidth },
    };
  }
  const textHeight = getTeachingHeight(panelWidth - TEACHING_PADDING.width, fontScale);
  return {
    isLandscape,
    compact,
    fitsVolume: height >= VOLUME_MIN_HEIGHT.portrait,
    stage: { flex: 1 },
    teaching: { width: panelWidth, height: textHeight + TEACHING_PADDING.height },
  };
}
