import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { ClassAttemptSchema, isDone, computeOutcome } from '../../src/domain/classes/attempt';
import { advance, beginRun, countdownOf, noProgressIn, statusOf } from '../../src/domain/player/classRun';
import { remainderOf } from '../../src/domain/player/resuming';

const READY = { type: 'media', media: 'ready', nextMedia: 'ready' };
const media = (status) => ({ ...READY, media: status });
const progressOf = (durations) => noProgressIn(durations.map((durationSec, n) => ({ id: `step-${n}`, durationSec })));
const aRun = (durations = [60, 60, 60], restSec = 0) => play(beginRun(progressOf(durations), restSec, 0), READY);

/** A number lets that many seconds pass, and anything else is an event. */
function play(run, ...moves) {
  return moves.reduce((current, move) => {
    if (typeof move === 'number') return advance(current, { type: 'tick' }, current.atMs + move * 1000);
    return advance(current, typeof move === 'string' ? { type: move } : move, current.atMs);
  }, run);
}

function playToTheEnd(run, tickSecs = [1]) {
  for (let tick = 0; !run.ended; tick++) run = play(run, READY, tickSecs[tick % tickSecs.length]);
  return run;
}

const spentSec = (run) => run.steps.reduce((sum, step) => sum + step.spentSec, 0);

describe('a class', () => {
  test('holds its countdown while paused and while the video buffers', () => {
    const run = play(aRun(), 10, 'pause', 120, 'resume', 5, media('loading'), 30, READY, 5);
    expect(countdownOf(run).seconds).toBe(40);
    expect(spentSec(run)).toBe(20);
  });

  test('carries a late tick over into the next exercise only if that is ready', () => {
    expect(play(aRun(), 62)).toMatchObject({ stepIndex: 1, positionSec: 2 });
    expect(play(aRun(), { ...READY, nextMedia: 'loading' }, 62)).toMatchObject({ stepIndex: 1, positionSec: 0 });
  });

  test('takes a third longer in slow motion, and counts down the real seconds', () => {
    const slow = play(aRun([60]), 'toggleSlow');
    expect(countdownOf(slow).seconds).toBe(80);
    expect(play(slow, 79).ended).toBe(false);
    expect(computeOutcome(play(slow, 80).steps)).toMatchObject({ durationSec: 80, completed: true });
  });

  test('rests between exercises, but not before the first, after the last or after a skip', () => {
    const run = aRun([60, 60], 10);
    expect(statusOf(run)).toBe('playing');
    expect(countdownOf(play(run, 64))).toEqual({ seconds: 6, share: 0.6 });
    expect(statusOf(play(run, 'skip'))).toBe('playing');
    expect(playToTheEnd(run).atMs).toBe(130_000);
    expect(spentSec(playToTheEnd(run))).toBe(120);
  });

  test('skips only the rest when skipped while resting', () => {
    expect(play(aRun([60, 60], 10), 62, 'skip')).toMatchObject({ stepIndex: 1, restLeftSec: 0, ended: false });
  });

  test('goes back to the start of the exercise, and from there to the one before', () => {
    const restarted = play(aRun(), 70, 'back');
    expect(restarted).toMatchObject({ stepIndex: 1, positionSec: 0 });
    expect(play(restarted, 1, 'back')).toMatchObject({ stepIndex: 0, positionSec: 0 });
  });

  test('does not take the first half of an exercise, danced twice, for the whole', () => {
    const run = play(aRun(), 30, 'back', 30);
    expect(computeOutcome(run.steps)).toMatchObject({ durationSec: 60, exercisesDone: 0 });
  });

  test('leaves out an exercise skipped for its failed stream, until it does play', () => {
    const skipped = play(aRun([60, 60]), media('failed'), 'skip');
    expect(computeOutcome(play(skipped, 60).steps).completed).toBe(true);
    expect(computeOutcome(play(skipped, 'back', READY, 1, 'skip', 60).steps).completed).toBe(false);
  });

  test('is not completed by skipping every failed stream', () => {
    const run = play(aRun([60, 60]), media('failed'), 'skip', media('failed'), 'skip');
    expect(run.ended).toBe(true);
    expect(computeOutcome(run.steps).completed).toBe(false);
  });
});

describe('whatever happens in a class', () => {
  const durations = fc.array(fc.integer({ min: 10, max: 90 }), { minLength: 1, maxLength: 8 });
  const rest = fc.constantFrom(0, 5, 10);
  const seconds = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((ms) => ms / 1000);
  const status = fc.constantFrom('ready', 'ready', 'loading', 'failed');
  const moves = fc.array(
    fc.oneof(
      seconds(0, 70),
      fc.constantFrom('pause', 'resume', 'resume', 'togglePause', 'skip', 'back', 'toggleSlow'),
      fc.record({ type: fc.constant('media'), media: status, nextMedia: status }),
      fc.record({ type: fc.constant('rest'), restSec: rest }),
    ),
    { maxLength: 60, size: 'max' },
  );
  const SavedSchema = v.pick(ClassAttemptSchema, ['steps', 'stepIndex', 'positionSec']);

  test('only time spent playing is credited, nothing done is undone, and the state can be saved', () => {
    fc.assert(
      fc.property(durations, rest, moves, (lengths, restSec, history) => {
        history.reduce(
          (before, move) => {
            const after = play(before, move);
            const moving = typeof move === 'number' && ['playing', 'resting'].includes(statusOf(before));
            const credited = spentSec(after) - spentSec(before);
            expect(credited).toBeGreaterThanOrEqual(0);
            expect(credited).toBeLessThanOrEqual(moving ? move + 1e-6 : 0);
            expect(before.steps.every((step, n) => !isDone(step) || isDone(after.steps[n]))).toBe(true);
            expect(after.stepIndex).toBeLessThan(lengths.length);
            expect(countdownOf(after).share).toSatisfy((share) => share >= 0 && share <= 1);
            expect(v.is(SavedSchema, after)).toBe(true);
            return after;
          },
          aRun(lengths, restSec),
        );
      }),
    );
  });

  test('it ends within one tick of its length, however the ticks fall', () => {
    fc.assert(
      fc.property(durations, rest, fc.array(seconds(0.2, 3), { minLength: 1 }), (lengths, restSec, ticks) => {
        const lengthSec = lengths.reduce((sum, each) => sum + each + restSec, -restSec);
        const lateSec = playToTheEnd(aRun(lengths, restSec), ticks).atMs / 1000 - lengthSec;
        expect(lateSec).toSatisfy((late) => late > -1e-6 && late <= Math.max(...ticks) + 1e-6);
      }),
    );
  });

  test('dancing the remainder completes it, and repeats nothing that was done', () => {
    fc.assert(
      fc.property(durations, moves, (lengths, history) => {
        const left = play(aRun(lengths), ...history, 'leave');
        fc.pre(!computeOutcome(left.steps).completed);
        const { steps } = playToTheEnd(beginRun(remainderOf(left), 0, 0));
        expect(computeOutcome(steps)).toMatchObject({ completed: true, exercisesDone: lengths.length });
        expect(steps.filter((_, n) => isDone(left.steps[n]))).toEqual(left.steps.filter(isDone));
      }),
    );
  });
});
