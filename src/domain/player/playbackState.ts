import type { Exercise } from '../catalogue/exercise';
import { isDone, type ClassAttempt } from '../classes/attempt';

export const SPEEDS = { half: 0.5, slow: 0.75, full: 1 };
/** A video that has kept the class waiting this long is stalled. */
export const STALL_THRESHOLD_SEC = 2;
/** A media store may take any time to prepare a stream, so after this long the learner is offered a way on. */
const UNAVAILABLE_THRESHOLD_SEC = 10;

export type MediaStatus = 'loading' | 'ready' | 'failed';
export type PlaybackStatus = 'ended' | 'failed' | 'paused' | 'resting' | 'loading' | 'playing';
export type TimeRange = Exercise['sides'][number];
export type ClassProgress = Pick<ClassAttempt, 'steps' | 'stepIndex' | 'positionSec' | 'speed'>;
export type PlaybackStart = ClassProgress & { loopRange?: TimeRange };

export interface PlaybackState extends ClassProgress {
  /** On the monotonic clock. */
  updatedAtMs: number;
  isPaused: boolean;
  hasEnded: boolean;
  restSec: number;
  /** The remainder of the rest before the current exercise. */
  remainingRestSec: number;
  mediaStatus: MediaStatus;
  nextMediaStatus: MediaStatus;
  /** How long the class has been waiting for the current exercise's media. */
  loadingSec: number;
  /** The part of the current exercise that repeats. Repeats earn no progress. */
  loopRange: TimeRange | null;
  /** Later steps that were already done when the class resumed. They do not play again. */
  previouslyDoneIndexes: readonly number[];
}

export function createInitialProgress(exercises: readonly Pick<Exercise, 'id' | 'durationSec'>[]): ClassProgress {
  const unplayed = { playedSec: 0, spentSec: 0, failed: false };
  const steps = exercises.map(({ id, durationSec }) => ({ exerciseId: id, durationSec, ...unplayed }));
  return { steps, stepIndex: 0, positionSec: 0, speed: SPEEDS.full };
}

export function createPlaybackState(start: PlaybackStart, restSec: number, nowMs: number): PlaybackState {
  const { steps, stepIndex, positionSec, speed, loopRange = null } = start;
  return {
    steps,
    stepIndex,
    positionSec,
    speed,
    updatedAtMs: nowMs,
    isPaused: false,
    hasEnded: stepIndex >= steps.length,
    restSec,
    remainingRestSec: 0,
    mediaStatus: 'loading',
    nextMediaStatus: 'loading',
    loadingSec: 0,
    loopRange,
    previouslyDoneIndexes: steps.flatMap((step, index) => (index > stepIndex && isDone(step) ? index : [])),
  };
}

export function getPlaybackStatus(state: PlaybackState): PlaybackStatus {
  if (state.hasEnded) return 'ended';
  if (state.mediaStatus === 'failed') return 'failed';
  if (state.isPaused) return 'paused';
  if (isResting(state)) return 'resting';
  return state.mediaStatus === 'ready' ? 'playing' : 'loading';
}

export function isResting({ remainingRestSec }: PlaybackState): boolean {
  return remainingRestSec > 0;
}

export function isCountingDown(state: PlaybackState): boolean {
  const status = getPlaybackStatus(state);
  return status === 'playing' || status === 'resting';
}

export function isStalled({ loadingSec }: PlaybackState): boolean {
  return loadingSec >= STALL_THRESHOLD_SEC;
}

export function isMediaUnavailable({ mediaStatus, loadingSec }: PlaybackState): boolean {
  return mediaStatus === 'failed' || loadingSec >= UNAVAILABLE_THRESHOLD_SEC;
}

export function getNextStepIndex({ steps, stepIndex, previouslyDoneIndexes }: PlaybackState): number | null {
  let index = stepIndex + 1;
  while (previouslyDoneIndexes.includes(index)) index++;
  return index < steps.length ? index : null;
}

/** The remainder of the rest, or else of the exercise: in real seconds, and as a fraction from 1 down to 0. */
export function getCountdown(state: PlaybackState): { seconds: number; fraction: number } {
  if (isResting(state)) return { seconds: state.remainingRestSec, fraction: state.remainingRestSec / state.restSec };
  const durationSec = state.steps[state.stepIndex]?.durationSec ?? 0;
  const remainingSec = Math.max(0, durationSec - state.positionSec);
  return { seconds: remainingSec / state.speed, fraction: remainingSec && remainingSec / durationSec };
}
