import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { ClassAttemptSchema, isDone, computeOutcome } from '../../src/domain/classes/attempt';
import { rewindAttempt } from '../../src/domain/classes/interruption';
import { reducePlayback } from '../../src/domain/player/playbackReducer';
import {
  createInitialProgress,
  createPlaybackState,
  getCountdown,
  getPlaybackStatus,
  isMediaUnavailable,
  isStalled,
} from '../../src/domain/player/playbackState';

const READY = { type: 'setMediaStatus', mediaStatus: 'ready', nextMediaStatus: 'ready' };
const SLOW = { type: 'setSpeed', speed: 0.75 };
const createMediaEvent = (mediaStatus) => ({ ...READY, mediaStatus });
const createProgress = (durations) =>
  createInitialProgress(durations.map((durationSec, n) => ({ id: `step-${n}`, durationSec })));
const createState = (durations = [60, 60, 60], restSec = 0) =>
  applyInputs(createPlaybackState(createProgress(durations), restSec, 0), READY);

/** An input is a number of seconds to elapse, an event type, or an event. */
function applyInputs(state, ...inputs) {
  return inputs.reduce((current, input) => {
    if (typeof input === 'number') return reducePlayback(current, { type: 'tick' }, current.updatedAtMs + input * 1000);
    return reducePlayback(current, typeof input === 'string' ? { type: input } : input, current.updatedAtMs);
  }, state);
}

function playToEnd(state, tickSecs = [1]) {
  for (let tick = 0; !state.hasEnded; tick++) state = applyInputs(state, READY, tickSecs[tick % tickSecs.length]);
  return state;
}

const sumSpentSec = (state) => state.steps.reduce((sum, step) => sum + step.spentSec, 0);

describe('a class', () => {
  test('holds its countdown while paused and while the video buffers', () => {
    const state = applyInputs(createState(), 10, 'pause', 120, 'resume', 5, createMediaEvent('loading'), 30, READY, 5);
    expect(getCountdown(state).seconds).toBe(40);
    expect(sumSpentSec(state)).toBe(20);
  });

  test('carries a late tick over into the next exercise only if that is ready', () => {
    expect(applyInputs(createState(), 62)).toMatchObject({ stepIndex: 1, positionSec: 2 });
    expect(applyInputs(createState(), { ...READY, nextMediaStatus: 'loading' }, 62)).toMatchObject({
      stepIndex: 1,
      positionSec: 0,
    });
  });

  test('takes a third longer in slow motion, and counts down the real seconds', () => {
    const slow = applyInputs(createState([60]), SLOW);
    expect(getCountdown(slow).seconds).toBe(80);
    expect(applyInputs(slow, 79).hasEnded).toBe(false);
    expect(computeOutcome(applyInputs(slow, 80).steps)).toMatchObject({ durationSec: 80, completed: true });
  });

  test('rests between exercises, but not before the first, after the last or after a skip', () => {
    const state = createState([60, 60], 10);
    expect(getPlaybackStatus(state)).toBe('playing');
    expect(getCountdown(applyInputs(state, 64))).toEqual({ seconds: 6, fraction: 0.6 });
    expect(getPlaybackStatus(applyInputs(state, 'skip'))).toBe('playing');
    expect(playToEnd(state).updatedAtMs).toBe(130_000);
    expect(sumSpentSec(playToEnd(state))).toBe(120);
  });

  test('skips only the rest when skipped while resting', () => {
    expect(applyInputs(createState([60, 60], 10), 62, 'skip')).toMatchObject({
      stepIndex: 1,
      remainingRestSec: 0,
      hasEnded: false,
    });
  });

  test('goes back to the start of the exercise, and from there to the one before', () => {
    const restarted = applyInputs(createState(), 70, 'back');
    expect(restarted).toMatchObject({ stepIndex: 1, positionSec: 0 });
    expect(applyInputs(restarted, 1, 'back')).toMatchObject({ stepIndex: 0, positionSec: 0 });
  });

  test('does not take the first half of an exercise, danced twice, for the whole', () => {
    const state = applyInputs(createState(), 30, 'back', 30);
    expect(computeOutcome(state.steps)).toMatchObject({ durationSec: 60, exercisesDone: 0 });
  });

  test('leaves out an exercise skipped for its failed stream', () => {
    const skipped = applyInputs(createState([60, 60]), createMediaEvent('failed'), 'skip');
    expect(computeOutcome(applyInputs(skipped, 60).steps).completed).toBe(true);
  });

  test.each([
    [1.9, false],
    [2, true],
  ])('marks an exercise skipped after loading for %d s as failed: %s', (loadingSec, expected) => {
    const state = applyInputs(createState(), createMediaEvent('loading'), loadingSec, 'skip');
    expect(state.steps[0].failed).toBe(expected);
  });

  test('marks a stalled exercise as failed when it is skipped during a pause', () => {
    const state = applyInputs(createState(), createMediaEvent('loading'), 3, 'pause', 'skip');
    expect(state.steps[0].failed).toBe(true);
  });

  test.each([
    ['the video is ready', READY],
    ['a skip', 'skip'],
  ])('is no longer stalled after %s', (_, input) => {
    const stalled = applyInputs(createState(), { ...READY, mediaStatus: 'loading', nextMediaStatus: 'loading' }, 5);
    expect([isStalled(stalled), isStalled(applyInputs(stalled, input))]).toEqual([true, false]);
  });

  test('treats media as unavailable after loading for 10 s', () => {
    const loading = applyInputs(createState(), createMediaEvent('loading'), 9.9);
    expect([isMediaUnavailable(loading), isMediaUnavailable(applyInputs(loading, 0.2))]).toEqual([false, true]);
  });

  test('is not completed by skipping every failed stream', () => {
    const state = applyInputs(
      createState([60, 60]),
      createMediaEvent('failed'),
      'skip',
      createMediaEvent('failed'),
      'skip',
    );
    expect(state.hasEnded).toBe(true);
    expect(computeOutcome(state.steps).completed).toBe(false);
  });
});

describe('a loop', () => {
  const createLoop = (loopRange) => applyInputs(createState([60]), { type: 'setLoop', loopRange });

  test('returns to its start when it reaches its end', () => {
    const state = applyInputs(createLoop({ fromSec: 8, toSec: 16 }), 7.5);
    expect([state.positionSec, applyInputs(state, 0.6).positionSec]).toEqual([15.5, 8]);
  });

  test('does not end with the exercise', () => {
    expect(applyInputs(createLoop({ fromSec: 50, toSec: 60 }), 11, 11).hasEnded).toBe(false);
  });

  test('earns no progress', () => {
    const { steps } = applyInputs(createLoop({ fromSec: 50, toSec: 60 }), 9);
    expect(computeOutcome(steps)).toMatchObject({ durationSec: 0, exercisesDone: 0 });
  });
});

describe('whatever happens in a class', () => {
  const durations = fc.array(fc.integer({ min: 10, max: 90 }), { minLength: 1, maxLength: 8 });
  const rest = fc.constantFrom(0, 5, 10);
  const seconds = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((ms) => ms / 1000);
  const status = fc.constantFrom('ready', 'ready', 'loading', 'failed');
  const inputs = fc.array(
    fc.oneof(
      seconds(0, 70),
      fc.constantFrom('pause', 'resume', 'resume', 'togglePause', 'skip', 'back', SLOW),
      fc.record({ type: fc.constant('setMediaStatus'), mediaStatus: status, nextMediaStatus: status }),
      fc.record({ type: fc.constant('setRest'), restSec: rest }),
    ),
    { maxLength: 60, size: 'max' },
  );
  const SavedSchema = v.pick(ClassAttemptSchema, ['steps', 'stepIndex', 'positionSec']);

  test('only time spent playing is credited, nothing done is undone, and the state can be saved', () => {
    fc.assert(
      fc.property(durations, rest, inputs, (lengths, restSec, history) => {
        history.reduce(
          (before, input) => {
            const after = applyInputs(before, input);
            const moving = typeof input === 'number' && ['playing', 'resting'].includes(getPlaybackStatus(before));
            const credited = sumSpentSec(after) - sumSpentSec(before);
            expect(credited).toBeGreaterThanOrEqual(0);
            expect(credited).toBeLessThanOrEqual(moving ? input + 1e-6 : 0);
            expect(before.steps.every((step, n) => !isDone(step) || isDone(after.steps[n]))).toBe(true);
            expect(after.stepIndex).toBeLessThan(lengths.length);
            expect(getCountdown(after).fraction).toSatisfy((fraction) => fraction >= 0 && fraction <= 1);
            expect(v.is(SavedSchema, after)).toBe(true);
            return after;
          },
          createState(lengths, restSec),
        );
      }),
    );
  });

  test('it ends within one tick of its length, however the ticks fall', () => {
    fc.assert(
      fc.property(durations, rest, fc.array(seconds(0.2, 3), { minLength: 1 }), (lengths, restSec, ticks) => {
        const lengthSec = lengths.reduce((sum, each) => sum + each + restSec, -restSec);
        const lateSec = playToEnd(createState(lengths, restSec), ticks).updatedAtMs / 1000 - lengthSec;
        expect(lateSec).toSatisfy((late) => late > -1e-6 && late <= Math.max(...ticks) + 1e-6);
      }),
    );
  });

  test('dancing the remainder completes it, and repeats nothing that was done', () => {
    fc.assert(
      fc.property(durations, inputs, (lengths, history) => {
        const left = applyInputs(createState(lengths), ...history, 'leave');
        fc.pre(!computeOutcome(left.steps).completed);
        const { steps } = playToEnd(createPlaybackState(rewindAttempt(left), 0, 0));
        expect(computeOutcome(steps)).toMatchObject({ completed: true, exercisesDone: lengths.length });
        expect(steps.filter((_, n) => isDone(left.steps[n]))).toEqual(left.steps.filter(isDone));
      }),
    );
  });
});
