import * as v from 'valibot';
import { ClassNameSchema, type SavedClass } from '../records/personalRecords';

export const MAX_SAVED_CLASSES = 50;

export type ClassDraft = Pick<SavedClass, 'id' | 'name' | 'exerciseIds'>;
export type DraftProblem = 'noName' | 'noExercises' | 'noRoom';

export function hasRoomFor(classId: string | null, saved: readonly SavedClass[]): boolean {
  return saved.length < MAX_SAVED_CLASSES || saved.some(({ id }) => id === classId);
}

export function problemsOf({ id, name, exerciseIds }: ClassDraft, saved: readonly SavedClass[]): DraftProblem[] {
  const problems: DraftProblem[] = [];
  if (!v.is(ClassNameSchema, name)) problems.push('noName');
  if (exerciseIds.length === 0) problems.push('noExercises');
  if (!hasRoomFor(id, saved)) problems.push('noRoom');
  return problems;
}

export function moveTo(exerciseIds: readonly string[], exerciseId: string, index: number): string[] {
  const others = exerciseIds.filter((id) => id !== exerciseId);
  return [...others.slice(0, index), exerciseId, ...others.slice(index)];
}
