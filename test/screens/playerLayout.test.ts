import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { getCaptionStyles } from '../../src/components/player/caption/captionTypography';
import { getLandscapeLayout, RAIL_WIDTH } from '../../src/components/player/classView/landscapeLayout';
import { getCentredLayout } from '../../src/components/player/stage/stageLayout';
import { space } from '../../src/theme/tokens';

const CLIP_ASPECT_RATIOS = [4 / 5, 1, 8 / 5];
/** An 844 × 390 phone with side insets of 59. */
const PHONE_STAGE = { width: 726 - RAIL_WIDTH, height: 390 };

function getOverlapArea(a, b) {
  const width = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const height = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

describe.each([
  ['portrait', getCentredLayout],
  ['landscape', getLandscapeLayout],
])('the %s layout', (_, getLayout) => {
  const sizes = fc.record({ width: fc.integer({ min: 300, max: 1400 }), height: fc.integer({ min: 200, max: 1100 }) });
  const contents = fc.record({
    aspectRatio: fc.constantFrom(9 / 16, ...CLIP_ASPECT_RATIOS, 16 / 9),
    hasMirror: fc.boolean(),
  });
  const checkLayouts = (assert) =>
    fc.assert(
      fc.property(sizes, contents, (size, content) => assert(getLayout(size, content), size, content)),
      { seed: 1 },
    );

  test('gives the picture the shape of the clip', () => {
    checkLayouts(({ picture }, _size, { aspectRatio }) =>
      expect(picture.width / picture.height).toBeCloseTo(aspectRatio),
    );
  });

  test('keeps the picture and the mirror inside the stage', () => {
    checkLayouts(({ picture, mirror = picture }, size) => {
      for (const pane of [picture, mirror]) {
        expect(getOverlapArea(pane, { left: 0, top: 0, ...size })).toBeCloseTo(pane.width * pane.height);
      }
    });
  });

  test('never puts the mirror over the picture', () => {
    checkLayouts(({ picture, mirror }) => expect(mirror ? getOverlapArea(picture, mirror) : 0).toBeCloseTo(0));
  });
});

describe('on a phone in landscape', () => {
  const getLayout = (aspectRatio) => getLandscapeLayout(PHONE_STAGE, { aspectRatio, hasMirror: false });

  test.each(CLIP_ASPECT_RATIOS)('a clip of aspect ratio %d takes the full height', (aspectRatio) => {
    expect(getLayout(aspectRatio).picture.height).toBe(PHONE_STAGE.height);
  });

  test('the caption does not move between an upright and a square clip', () => {
    expect(getLayout(1).caption).toEqual(getLayout(4 / 5).caption);
  });

  test('a title and a long caption fit the strip over a wide clip', () => {
    const strip = getLandscapeLayout(PHONE_STAGE, { aspectRatio: 8 / 5, hasMirror: false }).caption;
    const text = 'На выдохе округлите спину и опустите голову. На вдохе мягко прогнитесь и посмотрите вперёд.';
    const { title, caption } = getCaptionStyles('Кошка и корова', text, strip, 1);
    expect(title.lineHeight + 2 * caption.lineHeight).toBeLessThanOrEqual(strip.height - space.md);
  });

  test('the caption is clear of a square clip', () => {
    const { caption, picture } = getLayout(1);
    expect(getOverlapArea(caption, picture)).toBe(0);
  });
});
