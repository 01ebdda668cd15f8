import { computeOutcome, type ClassAttempt } from '../../domain/classes/attempt';
import type { ClassRun } from '../../domain/player/classRun';
import type { Playback } from '../../services/playback/Playback';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';
import { endAttempt, saveAttempt } from './attempts';

/** The most of an exercise that a crash can lose. */
const SAVE_INTERVAL_SEC = 3;

function shouldSave(run: ClassRun, saved: ClassRun): boolean {
  const moved = run.stepIndex !== saved.stepIndex || Math.abs(run.positionSec - saved.positionSec) >= SAVE_INTERVAL_SEC;
  return moved || run.paused !== saved.paused || run.ended !== saved.ended;
}

/**
 * Saves a class as it plays, and logs it if it ends completed. One that falls short stays an open attempt, since a
 * log never changes and the learner may yet finish it. Returns a function that stops recording.
 */
export function recordClass(
  playback: Playback,
  initialAttempt: ClassAttempt,
  onEnded: (attempt: ClassAttempt) => void,
): AppThunk<() => void> {
  return (dispatch, _, { clock }) => {
    let saved = playback.getSnapshot().run;
    dispatch(deviceStatusChanged({ isClassPlaying: true }));
    const unsubscribe = playback.subscribe(() => {
      const { run } = playback.getSnapshot();
      if (!shouldSave(run, saved)) return;
      saved = run;

      const { steps, stepIndex, positionSec, ended } = run;
      const attempt = { ...initialAttempt, steps, stepIndex, positionSec, savedAt: clock.now() };
      if (ended && computeOutcome(steps).completed) dispatch(endAttempt(attempt));
      else dispatch(saveAttempt(attempt));
      if (ended) onEnded(attempt);
    });
    return () => {
      unsubscribe();
      dispatch(deviceStatusChanged({ isClassPlaying: false }));
    };
  };
}
