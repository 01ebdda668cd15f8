/**
 * Nobody scrolls while dancing, so the title and the caption take the largest size at which both show whole. The sizes
 * include the system's `fontScale`, which raises their minimum and maximum.
 */

import { space } from '../../../theme/tokens';
import type { Size } from '../stage/stageLayout';

const LINE_HEIGHT_RATIO = 1.25;
/** A little above the average width of a Cyrillic character, which is wider than a Latin one. */
const CHARACTER_WIDTH_EM = 0.6;
const PHONE_WIDTH = 390;
const MAX_TABLET_SCALE = 1.4;
/** The limits of `fontScale` for each end of a range. The maximums start at over 1.5 times the size of body text. */
const FONT_SCALE_LIMITS = { min: 1.25, max: 1.5 };

const TITLE_RANGE = { min: 19, max: 26 };
const CAPTION_RANGE = { min: 15, max: 29 };
const TITLE_HEIGHT_RATIO = 0.28;
/** On a phone, at a `fontScale` of 1. */
const TEXT_HEIGHTS = { title: 48, caption: 64, titleAndCaption: 120 };
/** Both sides together. */
const PANEL_PADDING: Size = { width: 2 * space.lg, height: space.md };

interface FontSizeRange {
  min: number;
  max: number;
}

function getTabletScale(width: number): number {
  return Math.min(MAX_TABLET_SCALE, Math.max(1, width / PHONE_WIDTH));
}

function countLines(words: string[], lineLength: number): number {
  let lineCount = 0;
  let remainingLength = 0;
  for (const { length } of words) {
    if (length > remainingLength) {
      lineCount++;
      remainingLength = lineLength;
    }
    remainingLength -= length + 1;
  }
  return lineCount;
}

/** Returns the largest style in `range` at which `text` fits `box` with no word broken, and its estimated height. */
function fitText(text: string, box: Size, range: FontSizeRange, fontScale: number) {
  const minFontSize = Math.round(range.min * Math.min(fontScale, FONT_SCALE_LIMITS.min));
  const maxFontSize = Math.round(range.max * Math.min(fontScale, FONT_SCALE_LIMITS.max) * getTabletScale(box.width));
  const words = text.split(' ');
  for (let fontSize = maxFontSize; ; fontSize--) {
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
    const lineLength = box.width / (fontSize * CHARACTER_WIDTH_EM);
    const height = countLines(words, lineLength) * lineHeight;
    const fits = height <= box.height && words.every(({ length }) => length <= lineLength);
    if (fits || fontSize <= minFontSize) return { style: { fontSize, lineHeight }, height };
  }
}

/** `title` is empty when the panel shows none. */
export function getCaptionStyles(title: string, caption: string, panel: Size, fontScale: number) {
  const box = { width: panel.width - PANEL_PADDING.width, height: panel.height - PANEL_PADDING.height };
  const maxTitleHeight = caption ? box.height * TITLE_HEIGHT_RATIO : box.height;
  const fittedTitle = fitText(title, { ...box, height: maxTitleHeight }, TITLE_RANGE, fontScale);
  const fittedCaption = fitText(caption, { ...box, height: box.height - fittedTitle.height }, CAPTION_RANGE, fontScale);
  return { title: fittedTitle.style, caption: fittedCaption.style };
}

/** A panel of fixed height keeps the picture still when the text changes. */
export function getCaptionPanelHeight(
  content: keyof typeof TEXT_HEIGHTS,
  panelWidth: number,
  fontScale: number,
): number {
  const scale = getTabletScale(panelWidth - PANEL_PADDING.width) * Math.min(fontScale, FONT_SCALE_LIMITS.max);
  return TEXT_HEIGHTS[content] * scale + PANEL_PADDING.height;
}
