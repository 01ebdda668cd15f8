import { saveAttempt } from '../../src/state/actions/attempts';
import { startClass } from '../../src/state/actions/startClass';
import { selectAttempt } from '../../src/state/selectors/learner';
import { deviceStatusChanged } from '../../src/state/slices/deviceStatus';

/** Starts `request` as a screen does, including the opening of the player. Returns the `StartResult`. */
export function openClass(app, request, options = {}) {
  const result = app.dispatch(startClass(request, options));
  if (result.type === 'play') app.dispatch(deviceStatusChanged({ isClassPlaying: true }));
  return result;
}

/** Plays the next `exerciseCount` exercises of the open attempt, and returns the attempt. The clock does not move. */
export function playExercises(app, exerciseCount) {
  const attempt = selectAttempt(app.getState());
  const endIndex = attempt.stepIndex + exerciseCount;
  const steps = attempt.steps.map((step, index) =>
    index >= attempt.stepIndex && index < endIndex
      ? { ...step, playedSec: step.durationSec, spentSec: step.spentSec + step.durationSec }
      : step,
  );
  app.dispatch(saveAttempt({ ...attempt, steps, stepIndex: Math.min(endIndex, steps.length - 1), positionSec: 0 }));
  return selectAttempt(app.getState());
}
