import { formatProblem, validateExercise } from '../../dev/media/dancer/checks/validateExercise';

/** Half a second. `npm run content:sheets` checks every frame. */
export const MAX_FRAME_GAP = 12;

export function listProblems(entry, maxFrameGap = MAX_FRAME_GAP) {
  return validateExercise(entry, maxFrameGap).map(formatProblem);
}
