/** Words are set as large as lets them fit their lines, so a short cue can be read from across the room. */

const LINE_HEIGHT = 1.3;
/** The average width of a character in ems, allowing for Cyrillic and for ragged lines. */
const CHARACTER_EMS = 0.62;
const PHONE_WIDTH = 390;
const MAX_ENLARGEMENT = 1.4;

const TITLE = { min: 19, max: 26 };
const CAPTION = { min: 15, max: 23, height: 90 };
const SPACING = 12;

function enlargementAt(width: number): number {
  return Math.min(MAX_ENLARGEMENT, Math.max(1, width / PHONE_WIDTH));
}

function typeOf(fontSize: number) {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
}

function largestThatFits(text: string, width: number, range: { min: number; max: number; height: number }) {
  const enlargement = enlargementAt(width);
  const heightAt = (size: number) => Math.ceil((text.length * size * CHARACTER_EMS) / width) * size * LINE_HEIGHT;
  let size = Math.floor(range.max * enlargement);
  while (size > range.min * enlargement && heightAt(size) > range.height * enlargement) size--;
  return typeOf(size);
}

export function titleType(title: string, width: number) {
  return largestThatFits(title, width, { ...TITLE, height: TITLE.max * LINE_HEIGHT });
}

export function captionType(caption: string, width: number) {
  return largestThatFits(caption, width, CAPTION);
}

/** The room kept for a title and a caption, so that the dancer does not move when they change. */
export function teachingHeight(width: number): number {
  return (TITLE.max * LINE_HEIGHT + CAPTION.height) * enlargementAt(width) + SPACING;
}
