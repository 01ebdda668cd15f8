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

/** Returns `baseName` within the length limit, numbered from 2 if a saved class already has it. */
export function getUniqueClassName(baseName: string, savedClasses: readonly Pick<SavedClass, 'name'>[]): string {
  const usedNames = new Set(savedClasses.map(({ name }) => name));
  let name = baseName.slice(0, MAX_CLASS_NAME_LENGTH);
  for (let number = 2; usedNames.has(name); number++) {
    const suffix = ` ${number}`;
    name = baseName.slice(0, MAX_CLASS_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
