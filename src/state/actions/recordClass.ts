import { outcomeOf, type ClassAttempt } from '../../domain/classes/attempt';
import type { ClassRun } from '../../domain/player/classRun';
import type { Playback } from '../../services/playback/Playback';
import type { AppThunk } from '../types';
import { endAttempt, saveAttempt } from './attempts';

/** The most of an exercise that a crash can lose. */
const SAVE_EVERY_SEC = 3;

function isWorthSaving(run: ClassRun, saved: ClassRun): boolean {
  const moved = run.stepIndex !== saved.stepIndex || Math.abs(run.positionSec - saved.positionSec) >= SAVE_EVERY_SEC;
  return moved || run.paused !== saved.paused || run.ended !== saved.ended;
}

/**
 * Saves a class as it plays, and logs it if it ends completed. One that falls short stays an open attempt, since a
 * log never changes and the learner may yet finish it. Returns a function that stops recording.
 */
export function recordClass(
  playback: Playback,
  begun: ClassAttempt,
  onEnded: (attempt: ClassAttempt) => void,
): AppThunk<() => void> {
  return (dispatch, _, { clock }) => {
    let saved = playback.getSnapshot().run;
    return playback.subscribe(() => {
      const { run } = playback.getSnapshot();
      if (!isWorthSaving(run, saved)) return;
      saved = run;

      const { steps, stepIndex, positionSec, ended } = run;
      const attempt = { ...begun, steps, stepIndex, positionSec, savedAt: clock.now() };
      if (ended && outcomeOf(steps).completed) dispatch(endAttempt(attempt));
      else dispatch(saveAttempt(attempt));
      if (ended) onEnded(attempt);
    });
  };
}
