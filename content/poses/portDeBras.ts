import { addScaled, unit } from '../movement/directions';
import type { Arm, Direction } from '../movement/pose';
import type { Step } from '../movement/steps';

/** The shapes that an arm passes through, in order. */
export type ArmPath = [Arm, ...Arm[]];

/** Returns the shape at `progress`, from 0 to 1, along `path`. Before the end, the arm does not stop in it. */
export function getArmAlong(path: ArmPath, progress: number): Arm {
  const position = progress * (path.length - 1);
  const [from = path[0], to] = path.slice(Math.floor(position));
  if (!to || from === to || progress === 0) return from;

  const fraction = position % 1;
  const interpolate = (start = 0, end = 0) => start + (end - start) * fraction;
  const interpolateDirection = (start: Direction, end = start) =>
    addScaled(unit(start), addScaled(unit(end), unit(start), -1), fraction);
  return {
    reach: interpolateDirection(from.reach, to.reach),
    elbow: from.elbow && interpolateDirection(from.elbow, to.elbow),
    palm: from.palm && interpolateDirection(from.palm, to.palm),
    bend: interpolate(from.bend, to.bend),
    wrist: interpolate(from.wrist, to.wrist),
    fingers: interpolate(from.fingers ?? 1, to.fingers ?? 1),
    isClassical: to.isClassical,
    isPassing: true,
  };
}

/** The same step with each arm carried evenly along its path, from the start of the step to its last key. */
export function withPortDeBras(original: Step, rightPath: ArmPath, leftPath = rightPath): Step {
  const lastCount = original.keys.at(-1)?.count ?? original.counts;
  const keys = original.keys.map((key) => {
    const progress = key.count / lastCount;
    const pose = { ...key.pose, rightArm: getArmAlong(rightPath, progress), leftArm: getArmAlong(leftPath, progress) };
    return { ...key, pose };
  });
  return { ...original, keys };
}
