import { sampleDance } from '../../dev/media/dancer/checks/frameSampling';
import { findLayoutProblems } from '../../dev/media/dancer/checks/keys';
import { checkMovement } from '../../dev/media/dancer/checks/validateExercise';
import { solveDance } from '../../dev/media/dancer/dance';

/** Checks every frame of the movement of `entry`, and not its text, tags or length. */
export function findMotionProblems(entry) {
  const messagesByCheck = checkMovement(sampleDance(solveDance(entry), 1));
  return [...findLayoutProblems(entry.movement), ...Object.values(messagesByCheck).flat()];
}
