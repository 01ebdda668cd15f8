import { describe, expect, it } from 'vitest';
import { createPerformance } from '../../dev/media/dancer/perform';
import { computeFraming } from '../../dev/media/drawing/framing';
import { createPainter } from '../../dev/media/drawing/painter';
import { updatePlanes } from '../../dev/media/film/yuv';
import { tenduEntry } from '../support/dancing';

const SIZE = { width: 176, height: 224 };
const MARGINS = { left: 0.05, right: 0.05, top: 0.05, bottom: 0.05 };

const countDifferences = (first, second) => first.filter((value, index) => value !== second[index]).length;

describe('the painter', () => {
  const { passages } = createPerformance(tenduEntry({ twoSided: true, view: 'diagonal' }));
  const frames = passages.flatMap(({ frames: count, frameAt }) => [0, count >> 1, count - 1].map(frameAt));
  const framing = computeFraming(frames, { ...SIZE, scenery: 'studio', margins: MARGINS, metresHigh: 0 });

  it('leaves no trace of one frame in the next', () => {
    const createPlanes = () => new Uint8Array(SIZE.width * SIZE.height * 1.5);
    const paint = createPainter(framing);
    const reusedPlanes = createPlanes();
    for (const frame of frames) {
      const expectedPlanes = createPlanes();
      updatePlanes(expectedPlanes, createPainter(framing)(frame));
      updatePlanes(reusedPlanes, paint(frame));
      expect(countDifferences(reusedPlanes, expectedPlanes)).toBe(0);
    }
  });

  it('dissolves from exactly one side to exactly the other', () => {
    const paint = createPainter(framing);
    const { dissolve, ...from } = frames.find((frame) => frame.dissolve);
    const paintDissolve = (amount) => paint({ ...from, dissolve: { into: dissolve.into, amount } }).data.slice();
    expect(countDifferences(paintDissolve(0), paint(from).data)).toBe(0);
    expect(countDifferences(paintDissolve(1), paint(dissolve.into).data)).toBe(0);
    expect(countDifferences(paintDissolve(0.5), paintDissolve(1))).toBeGreaterThan(1000);
  });
});
