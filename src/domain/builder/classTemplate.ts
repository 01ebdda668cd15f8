import type { Exercise } from '../catalogue/exercise';

export type ExercisePredicate = (exercise: Exercise) => boolean;

/** One exercise that a class must have. */
export interface Requirement {
  accepts: ExercisePredicate;
  /** Whether an exercise selected for an earlier requirement meets this one too. Defaults to `accepts`. */
  isMetBy?: ExercisePredicate;
}

/** Describes what one type of class is made of. */
export interface ClassTemplate {
  /** Whether an exercise is the kind of work that was asked for. Any class may also open with a general warm-up. */
  matches: ExercisePredicate;
  getGroup: (exercise: Exercise) => string;
  /** Each group's percentage of the class's time. A group that is not listed is left out. */
  shares: Readonly<Record<string, number>>;
  /** The groups that may not grow far beyond their share when the others run out. */
  cappedGroups: readonly string[];
  /** Lowers an exercise's rank within its group. Randomness adds up to 1. */
  getPenalty: (exercise: Exercise) => number;
  /** In order of priority. */
  requirements: readonly Requirement[];
}
