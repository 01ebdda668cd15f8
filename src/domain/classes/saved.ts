import type { SavedClass } from '../records/personalRecords';

export const MAX_SAVED_CLASSES = 50;

/** `classId` is null for a new class. An existing one can be saved even at the limit. */
export function canSaveClass(classId: string | null, savedClasses: readonly SavedClass[]): boolean {
  return savedClasses.length < MAX_SAVED_CLASSES || savedClasses.some(({ id }) => id === classId);
}
