import type { Exercise } from '../catalogue/exercise';
import type { BodyPart, Level } from '../catalogue/vocabulary';

/** An empty list lets everything through. */
export interface Filters {
  bodyParts: readonly BodyPart[];
  levels: readonly Level[];
  freeOnly: boolean;
}

export const NO_FILTERS: Filters = { bodyParts: [], levels: [], freeOnly: false };

export function isFiltering({ bodyParts, levels, freeOnly }: Filters): boolean {
  return bodyParts.length > 0 || levels.length > 0 || freeOnly;
}

export function passes(exercise: Exercise, { bodyParts, levels, freeOnly }: Filters): boolean {
  return (
    (!freeOnly || exercise.isFree) &&
    (levels.length === 0 || levels.includes(exercise.level)) &&
    (bodyParts.length === 0 || exercise.bodyParts.some((part) => bodyParts.includes(part)))
  );
}
