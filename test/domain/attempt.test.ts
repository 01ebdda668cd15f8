import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeOutcome, isDone } from '../../src/domain/classes/attempt';

const createStep = (playedSec, failed = false) => ({
  exerciseId: 'a',
  durationSec: 60,
  playedSec,
  spentSec: playedSec,
  failed,
});
const DONE = createStep(60);
const SKIPPED = createStep(0);
const FAILED = createStep(0, true);

describe('computeOutcome', () => {
  test.each([
    ['four of five exercises at 80% of their time', true, [48, 48, 48, 48, 0].map((sec) => createStep(sec))],
    ['five exercises each just short of 80%', false, [47, 47, 47, 47, 47].map((sec) => createStep(sec))],
    ['two skips', false, [DONE, DONE, DONE, SKIPPED, SKIPPED]],
    ['one skip and one failed stream', true, [DONE, DONE, DONE, SKIPPED, FAILED]],
    ['two failed streams', true, [DONE, DONE, DONE, FAILED, FAILED]],
    ['one exercise and four failed streams', false, [DONE, FAILED, FAILED, FAILED, FAILED]],
    ['a single failed stream', false, [FAILED]],
  ])('for %s, completed is %s', (_, expected, steps) => {
    expect(computeOutcome(steps).completed).toBe(expected);
  });

  test('needs exactly the stated number of further exercises, whichever of them are danced', () => {
    const stepArbitrary = fc.record({ step: fc.constantFrom(DONE, SKIPPED, FAILED), isDancedLater: fc.boolean() });
    fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 1, maxLength: 30 }), (entries) => {
        const { remainingCount } = computeOutcome(entries.map(({ step }) => step));
        const addedCount = entries.filter(({ step, isDancedLater }) => isDancedLater && !isDone(step)).length;
        const laterSteps = entries.map(({ step, isDancedLater }) =>
          isDancedLater ? { ...step, playedSec: 60 } : step,
        );
        expect(computeOutcome(laterSteps).completed).toBe(addedCount >= remainingCount);
      }),
    );
  });
});
