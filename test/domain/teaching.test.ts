import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { noProgressIn } from '../../src/domain/player/classRun';
import { countAt, momentAt } from '../../src/domain/player/moments';
import { nextGoals } from '../../src/domain/player/nextGoals';
import { mayResume } from '../../src/domain/player/resuming';
import { captionAt, pianoLevelAt, scriptOf } from '../../src/domain/player/script';
import { createExercise } from '../support/builders';

const tendu = createExercise({
  setup: 'Stand tall.',
  cues: [
    { atSec: 8, text: 'Slide the foot.' },
    { atSec: 28, text: 'Now the left.' },
  ],
  sides: [
    { fromSec: 8, toSec: 24 },
    { fromSec: 28, toSec: 44 },
  ],
});
const script = scriptOf(tendu, { title: 'Tendu', otherSide: 'Other side.' });

describe('during an exercise', () => {
  test.each([
    [0, 'getReady', null, 'Stand tall.'],
    [4, 'getReady', 5, 'Stand tall.'],
    [7.9, 'getReady', 8, 'Stand tall.'],
    [8, 'moving', 1, 'Slide the foot.'],
    [17, 'moving', 2, 'Slide the foot.'],
    [24, 'changeSide', 5, 'Other side.'],
    [28, 'moving', 1, 'Now the left.'],
    [44, 'closing', null, 'Now the left.'],
  ])('second %d is %s, on count %s, with the caption "%s"', (second, ...expected) => {
    expect([momentAt(tendu, second), countAt(tendu, second), captionAt(script, second)]).toEqual(expected);
  });

  test('a waltz is counted by the bar', () => {
    const waltz = { ...tendu, metre: '3/4', tempoBpm: 90 };
    expect([8, 9.9, 10, 23.9].map((second) => countAt(waltz, second))).toEqual([1, 1, 2, 8]);
  });

  test('a clip that has not been timed has no get-ready moment and no count', () => {
    const untimed = { ...tendu, sides: [] };
    expect([momentAt(untimed, 0), countAt(untimed, 10)]).toEqual(['moving', null]);
  });

  test('the piano is low under the set-up, each cue and the change of side, and full between them', () => {
    for (const second of [0, 1.5, 8, 9, 24.5, 28.5]) expect(pianoLevelAt(script, second)).toBeLessThan(0.5);
    for (const second of [5, 15, 40]) expect(pianoLevelAt(script, second)).toBe(1);
  });

  test('the piano never jumps in volume from one tick to the next', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 32_000 }), (ms) => {
        const change = pianoLevelAt(script, ms / 1000 + 0.05) - pianoLevelAt(script, ms / 1000);
        expect(Math.abs(change)).toBeLessThan(0.1);
      }),
    );
  });
});

describe('a class that was cut off', () => {
  const savedAt = Date.parse('2027-03-01T23:30:00Z');
  const attempt = { localDate: '2027-03-01', savedAt, ...noProgressIn([{ id: 'step-1' }, { id: 'withdrawn' }]) };
  const minutesLater = (minutes) => savedAt + minutes * 60_000;

  test('may go on all that day, and past midnight only within the hour', () => {
    expect(mayResume({ ...attempt, savedAt: minutesLater(-900) }, '2027-03-01', savedAt)).toBe(true);
    expect(mayResume(attempt, '2027-03-02', minutesLater(60))).toBe(true);
    expect(mayResume(attempt, '2027-03-02', minutesLater(61))).toBe(false);
  });
});

test('after a goal, a paused goal is offered first, then a new one within the learner’s level', () => {
  const levels = { done: 'beginner', hard: 'advanced', easy: 'beginner', half: 'advanced' };
  const goals = Object.entries(levels).map(([id, level]) => ({ id, level }));
  const enrollments = [
    { programmeId: 'done', state: 'completed' },
    { programmeId: 'half', state: 'paused' },
  ];
  expect(nextGoals(goals, enrollments, 'beginner').map(({ id }) => id)).toEqual(['half', 'easy']);
});
