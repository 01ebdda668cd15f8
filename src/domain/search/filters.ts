import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import type { Term, TermSection } from '../catalogue/term';
import type { BodyPart, ExerciseKind, Level } from '../catalogue/vocabulary';

/** An empty list or a null `stepId` matches every exercise. */
export interface Filters {
  kinds: readonly ExerciseKind[];
  /** A term id. */
  stepId: string | null;
  bodyParts: readonly BodyPart[];
  levels: readonly Level[];
  freeOnly: boolean;
}

export const NO_FILTERS: Filters = { kinds: [], stepId: null, bodyParts: [], levels: [], freeOnly: false };

/** The other sections hold positions and general words. */
const STEP_SECTIONS: TermSection[] = ['barre', 'poses', 'steps', 'turns', 'jumps'];

export function hasActiveFilters({ kinds, stepId, bodyParts, levels, freeOnly }: Filters): boolean {
  return kinds.length > 0 || stepId !== null || bodyParts.length > 0 || levels.length > 0 || freeOnly;
}

export function matchesFilters(exercise: Exercise, { kinds, stepId, bodyParts, levels, freeOnly }: Filters): boolean {
  return (
    (kinds.length === 0 || kinds.includes(exercise.kind)) &&
    (stepId === null || exercise.termIds.includes(stepId)) &&
    (bodyParts.length === 0 || exercise.bodyParts.some((bodyPart) => bodyParts.includes(bodyPart))) &&
    (levels.length === 0 || levels.includes(exercise.level)) &&
    (!freeOnly || exercise.isFree)
  );
}

/** Returns the terms that the step filter offers: the movements that at least one exercise uses, in glossary order. */
export function listFilterSteps({ exercises, terms }: Pick<Catalogue, 'exercises' | 'terms'>): Term[] {
  const usedTermIds = new Set(exercises.flatMap(({ termIds }) => termIds));
  return terms.filter(
    ({ id, section, lessonId }) => usedTermIds.has(id) && (lessonId !== null || STEP_SECTIONS.includes(section)),
  );
}
