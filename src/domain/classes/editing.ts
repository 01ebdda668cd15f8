import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import { PHASES } from '../catalogue/vocabulary';
import { MAX_CLASS_NAME_LENGTH, type SavedClass } from '../records/personalRecords';

/** Finds the saved class that has exactly `exerciseIds`, in that order. */
export function findSavedClass(
  savedClasses: readonly SavedClass[],
  exerciseIds: readonly string[],
): SavedClass | undefined {
  return savedClasses.find(
    (saved) =>
      saved.exerciseIds.length === exerciseIds.length &&
      saved.exerciseIds.every((id, index) => id === exerciseIds[index]),
  );
}

/** Returns `baseName`, numbered from 2 if a saved class already has it. */
export function getUniqueClassName(baseName: string, savedClasses: readonly Pick<SavedClass, 'name'>[]): string {
  const usedNames = new Set(savedClasses.map(({ name }) => name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number++) {
    const suffix = ` ${number}`;
    name = baseName.slice(0, MAX_CLASS_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}

/** Inserts `exercise` after the last one of the same or an earlier phase. The others keep their order. */
export function insertByPhase(exerciseIds: readonly string[], exercise: Exercise, catalogue: Catalogue): string[] {
  const phaseIndex = PHASES.indexOf(exercise.phase);
  const previous = catalogue
    .getExercises(exerciseIds)
    .filter(({ phase }) => PHASES.indexOf(phase) <= phaseIndex)
    .at(-1);
  const index = previous ? exerciseIds.indexOf(previous.id) + 1 : 0;
  return [...exerciseIds.slice(0, index), exercise.id, ...exerciseIds.slice(index)];
}
