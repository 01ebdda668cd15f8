import type { Step } from '../classes/attempt';
import {
  getCountdown,
  getNextStepIndex,
  getPlaybackStatus,
  isCountingDown,
  isResting,
  isStalled,
  STALL_THRESHOLD_SEC,
  type MediaStatus,
  type PlaybackState,
  type TimeRange,
} from './playbackState';

/** Past this position, "back" restarts the exercise instead of going to the previous one. */
const RESTART_THRESHOLD_SEC = 3;

export type PlaybackEvent =
  | { type: 'tick' | 'pause' | 'resume' | 'togglePause' | 'skip' | 'back' | 'retry' | 'leave' }
  | { type: 'seek'; positionSec: number }
  | { type: 'setSpeed'; speed: number }
  | { type: 'setLoop'; loopRange: TimeRange }
  | { type: 'setRest'; restSec: number }
  | { type: 'setMediaStatus'; mediaStatus: MediaStatus; nextMediaStatus: MediaStatus };

/** Advances `state` to `nowMs`, then applies `event`. Time is measured, not counted in ticks, so a late tick loses none. */
export function reducePlayback(state: PlaybackState, event: PlaybackEvent, nowMs: number): PlaybackState {
  if (state.hasEnded) return state;
  const currentState = advanceTime({ ...state, updatedAtMs: nowMs }, (nowMs - state.updatedAtMs) / 1000);
  return currentState.hasEnded ? currentState : applyEvent(currentState, event);
}

function advanceTime(state: PlaybackState, elapsedSec: number): PlaybackState {
  if (elapsedSec <= 0) return state;
  if (getPlaybackStatus(state) === 'loading') return { ...state, loadingSec: state.loadingSec + elapsedSec };
  if (!isCountingDown(state)) return state;
  if (state.loopRange) return advanceLoop(state, state.loopRange, elapsedSec);

  const remainingSec = getCountdown(state).seconds;
  const usedSec = Math.min(elapsedSec, remainingSec);
  const overflowSec = elapsedSec - usedSec;
  if (isResting(state)) return advanceTime({ ...state, remainingRestSec: remainingSec - usedSec }, overflowSec);

  const advancedState = advanceExercise(state, usedSec);
  return usedSec < remainingSec ? advancedState : advanceTime(goToNextStep(advancedState, state.restSec), overflowSec);
}

function advanceLoop(state: PlaybackState, { fromSec, toSec }: TimeRange, elapsedSec: number): PlaybackState {
  const positionSec = state.positionSec + elapsedSec * state.speed;
  return { ...state, positionSec: positionSec < toSec ? positionSec : fromSec };
}

function advanceExercise(state: PlaybackState, elapsedSec: number): PlaybackState {
  const positionSec = state.positionSec + elapsedSec * state.speed;
  return updateCurrentStep({ ...state, positionSec }, (step) => ({
    // The furthest position reached, so that repeating the opening does not add up to the whole.
    playedSec: Math.min(step.durationSec, Math.max(step.playedSec, positionSec)),
    spentSec: step.spentSec + elapsedSec,
  }));
}

function applyEvent(state: PlaybackState, event: PlaybackEvent): PlaybackState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'pause':
      return { ...state, isPaused: true };
    case 'resume':
      return { ...state, isPaused: false };
    case 'togglePause':
      return { ...state, isPaused: !state.isPaused };
    case 'skip':
      return skipForward(state);
    case 'back':
      return skipBack(state);
    case 'retry':
      // The exercise stays stalled until it plays, so that skipping it still counts as a failure.
      return { ...state, isPaused: false, loadingSec: STALL_THRESHOLD_SEC };
    case 'leave':
      return { ...state, hasEnded: true };
    case 'seek':
      return { ...state, positionSec: event.positionSec };
    case 'setSpeed':
      return { ...state, speed: event.speed };
    case 'setLoop':
      return { ...state, loopRange: event.loopRange, positionSec: event.loopRange.fromSec };
    case 'setRest':
      return { ...state, restSec: event.restSec, remainingRestSec: Math.min(state.remainingRestSec, event.restSec) };
    case 'setMediaStatus': {
      const { mediaStatus, nextMediaStatus } = event;
      return { ...state, mediaStatus, nextMediaStatus, loadingSec: mediaStatus === 'ready' ? 0 : state.loadingSec };
    }
  }
}

function skipForward(state: PlaybackState): PlaybackState {
  const hasFailed = state.mediaStatus === 'failed' || isStalled(state);
  if (hasFailed) return goToNextStep(updateCurrentStep(state, () => ({ failed: true })));
  return isResting(state) ? { ...state, remainingRestSec: 0 } : goToNextStep(state);
}

function skipBack(state: PlaybackState): PlaybackState {
  const shouldRestart = state.stepIndex === 0 || state.positionSec > RESTART_THRESHOLD_SEC;
  return shouldRestart ? { ...state, positionSec: 0 } : goToStep(state, state.stepIndex - 1);
}

function goToNextStep(state: PlaybackState, remainingRestSec = 0): PlaybackState {
  const stepIndex = getNextStepIndex(state);
  if (stepIndex === null) return { ...state, hasEnded: true };
  return { ...goToStep(state, stepIndex), remainingRestSec, mediaStatus: state.nextMediaStatus };
}

function goToStep(state: PlaybackState, stepIndex: number): PlaybackState {
  return {
    ...state,
    stepIndex,
    positionSec: 0,
    remainingRestSec: 0,
    mediaStatus: 'loading',
    nextMediaStatus: 'loading',
    loadingSec: 0,
  };
}

function updateCurrentStep(state: PlaybackState, getChanges: (step: Step) => Partial<Step>): PlaybackState {
  const steps = state.steps.map((step, index) => (index === state.stepIndex ? { ...step, ...getChanges(step) } : step));
  return { ...state, steps };
}
