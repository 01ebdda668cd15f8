import * as v from 'valibot';
import type { Catalogue } from '../catalogue/catalogue';
import { PHASES } from '../catalogue/vocabulary';
import { ClassNameSchema, type SavedClass } from '../records/personalRecords';
import { canSaveClass } from './saved';

export interface DraftEntry {
  /** Tells the occurrences of a repeated exercise apart. It is not saved. */
  key: string;
  exerciseId: string;
}

/** A saved class while it is being edited. */
export interface ClassDraft extends Pick<SavedClass, 'id' | 'name'> {
  entries: DraftEntry[];
}

export type DraftError = 'noName' | 'noExercises' | 'noRoom';

export function getEntryExerciseIds(entries: readonly DraftEntry[]): string[] {
  return entries.map(({ exerciseId }) => exerciseId);
}

export function validateDraft({ id, name, entries }: ClassDraft, savedClasses: readonly SavedClass[]): DraftError[] {
  const errors: DraftError[] = [];
  if (!v.is(ClassNameSchema, name)) errors.push('noName');
  if (entries.length === 0) errors.push('noExercises');
  if (!canSaveClass(id, savedClasses)) errors.push('noRoom');
  return errors;
}

/** The index after the last of `entries` whose phase is not later than that of `exerciseId`. */
export function findInsertionIndex(
  entries: readonly DraftEntry[],
  exerciseId: string,
  catalogue: Pick<Catalogue, 'getExercise'>,
): number {
  function getPhaseIndex(id: string): number {
    const exercise = catalogue.getExercise(id);
    return exercise ? PHASES.indexOf(exercise.phase) : Infinity;
  }
  return entries.map((entry) => getPhaseIndex(entry.exerciseId) <= getPhaseIndex(exerciseId)).lastIndexOf(true) + 1;
}
