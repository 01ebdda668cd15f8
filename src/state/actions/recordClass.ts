import type { ClassAttempt } from '../../domain/classes/attempt';
import type { PlaybackState } from '../../domain/player/playbackState';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';
import { saveAttempt, stopAttempt } from './attempts';

/** The maximum playback time that a crash can lose. */
const SAVE_INTERVAL_SEC = 3;

function shouldSave(state: PlaybackState, savedState: PlaybackState): boolean {
  const hasMoved =
    state.stepIndex !== savedState.stepIndex ||
    Math.abs(state.positionSec - savedState.positionSec) >= SAVE_INTERVAL_SEC;
  return (
    hasMoved ||
    state.isPaused !== savedState.isPaused ||
    state.hasEnded !== savedState.hasEnded ||
    state.speed !== savedState.speed
  );
}

/** Saves a class as it plays. Returns a function that stops recording. */
export function recordClass(
  controller: PlaybackController,
  initialAttempt: ClassAttempt,
  onEnded: (attempt: ClassAttempt) => void,
): AppThunk<() => void> {
  return (dispatch) => {
    let savedState = controller.getSnapshot().state;
    dispatch(deviceStatusChanged({ isClassPlaying: true }));
    const unsubscribe = controller.subscribe(() => {
      const { state } = controller.getSnapshot();
      if (!shouldSave(state, savedState)) return;
      savedState = state;

      const { steps, stepIndex, positionSec, speed, hasEnded } = state;
      const attempt = { ...initialAttempt, steps, stepIndex, positionSec, speed };
      dispatch(hasEnded ? stopAttempt(attempt) : saveAttempt(attempt));
      if (hasEnded) onEnded(attempt);
    });
    return () => {
      unsubscribe();
      // After the end, the flag may already belong to the next class.
      if (!savedState.hasEnded) dispatch(deviceStatusChanged({ isClassPlaying: false }));
    };
  };
}
