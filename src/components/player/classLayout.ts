import type { ViewStyle } from 'react-native';
import { size, space } from '../../theme/tokens';
import { VIDEO_ASPECT, type Size } from './stageLayout';
import { teachingHeight } from './teachingType';

const SIDEWAYS_FROM_ASPECT = 1.15;
/** Sideways, the stage takes the picture's width and this much for its dials, up to a share of the screen. */
const DIALS_WIDTH = 112;
const MAX_STAGE_SHARE = 0.58;
const MIN_PANEL_WIDTH = 290;
/** Larger text scrolls rather than take more of the screen from the dancer. */
const MAX_TEACHING_SHARE = 0.32;
const COMPACT_BELOW = { width: 360, height: 700 };
/** On a shorter screen the music's slider is only in the sound sheet. */
const VOLUME_FROM_HEIGHT = { upright: 640, sideways: 350 };

interface ClassLayout {
  sideways: boolean;
  compact: boolean;
  fitsVolume: boolean;
  wordsWidth: number;
  page?: ViewStyle;
  stage: ViewStyle;
  teaching: ViewStyle;
}

export function classLayoutIn({ width, height }: Size, fontScale: number): ClassLayout {
  const sideways = width > height * SIDEWAYS_FROM_ASPECT;
  const stageWidth = Math.min(height * VIDEO_ASPECT + DIALS_WIDTH, width * MAX_STAGE_SHARE, width - MIN_PANEL_WIDTH);
  const panelWidth = Math.min(size.column, sideways ? width - stageWidth : width);
  const wordsWidth = panelWidth - 2 * space.lg;
  const shared = {
    sideways,
    wordsWidth,
    compact: panelWidth < COMPACT_BELOW.width || height < COMPACT_BELOW.height,
    fitsVolume: height >= VOLUME_FROM_HEIGHT[sideways ? 'sideways' : 'upright'],
  };

  if (sideways) {
    return {
      ...shared,
      page: { paddingLeft: stageWidth },
      stage: { position: 'absolute', top: space.sm, bottom: space.xs, left: 0, width: stageWidth },
      teaching: { flex: 1, width: panelWidth },
    };
  }
  const reserved = Math.min(teachingHeight(wordsWidth) * fontScale, height * MAX_TEACHING_SHARE);
  return { ...shared, stage: { flex: 1 }, teaching: { width: panelWidth, height: reserved } };
}
