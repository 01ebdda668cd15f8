import type { ExerciseEntry } from '../../../../content/entry';
import { getBarreGrip } from '../../../../content/movement/barre';
import { reportIf } from './samples';

/** Reports the parts that `entry` needs and lacks. */
export function findMissingParts(entry: ExerciseEntry): string[] {
  const { cautions, level, setup, movement, lesson, easierVariant, standard } = entry;
  const grip = movement.barre && getBarreGrip(movement.barre);
  const setupProblems = [
    ...reportIf(grip && !/chair/i.test(setup.en), 'she holds a chair, so setup must mention it'),
    ...reportIf(grip && !grip.endsWith('OnSeat') && !/wall/i.test(setup.en), 'setup must say that a wall will do'),
  ];
  if (standard) return setupProblems;
  return [
    ...setupProblems,
    ...reportIf(
      !easierVariant && (cautions.length > 0 || (!lesson && level !== 'beginner')),
      'it has a caution or is above beginner level, so add easierVariant',
    ),
    ...reportIf(!lesson && !movement.alternateView, 'add movement.alternateView'),
  ];
}
