import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import type { Term } from '../catalogue/term';
import { compareLevels, type Level } from '../catalogue/vocabulary';
import { getDoneExerciseIds, type SessionLog } from '../records/sessionLog';

/** A glossary term with a published lesson. */
export interface BalletStep {
  term: Term;
  lesson: Exercise;
}

export interface StepProgress extends BalletStep {
  /** `learned` means that only the lesson was done, and `practised` that another exercise with the step was. */
  status: 'notMet' | 'learned' | 'practised';
  practiceCount: number;
}

/** In glossary order. */
export function listSteps({ terms, getExercise }: Catalogue): BalletStep[] {
  return terms.flatMap((term) => {
    const lesson = term.lessonId === null ? undefined : getExercise(term.lessonId);
    return lesson ? [{ term, lesson }] : [];
  });
}

/** The steps whose lessons are among `exercises`, in the order of `exercises`. */
export function listTaughtSteps(exercises: readonly Exercise[], catalogue: Catalogue): BalletStep[] {
  const steps = listSteps(catalogue);
  return exercises.flatMap(({ id }) => steps.filter(({ lesson }) => lesson.id === id));
}

/** A lesson teaches its own step, and is no practice of the others that it mentions. */
function getPractisedTermIds({ kind, termIds }: Exercise): readonly string[] {
  return kind === 'lesson' ? [] : termIds;
}

export function listStepExercises(termId: string, { exercises }: Catalogue): Exercise[] {
  return exercises.filter((exercise) => getPractisedTermIds(exercise).includes(termId));
}

function addCount(counts: Map<string, number>, key: string, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

function createStepProgress({ term, lesson }: BalletStep, practiceCount: number, isLearned: boolean): StepProgress {
  if (practiceCount > 0) return { term, lesson, practiceCount, status: 'practised' };
  return { term, lesson, practiceCount, status: isLearned ? 'learned' : 'notMet' };
}

/** Every step of `catalogue`, with what `logs` show of it. */
export function getStepProgress(logs: readonly SessionLog[], catalogue: Catalogue): StepProgress[] {
  const doneCounts = new Map<string, number>();
  for (const log of logs) for (const exerciseId of getDoneExerciseIds(log)) addCount(doneCounts, exerciseId, 1);

  const practiceCounts = new Map<string, number>();
  for (const exercise of catalogue.exercises) {
    const doneCount = doneCounts.get(exercise.id) ?? 0;
    for (const termId of getPractisedTermIds(exercise)) addCount(practiceCounts, termId, doneCount);
  }

  return listSteps(catalogue).map((step) =>
    createStepProgress(step, practiceCounts.get(step.term.id) ?? 0, doneCounts.has(step.lesson.id)),
  );
}

/** Adds two results of `getStepProgress` for the same catalogue. */
export function addStepProgress(first: readonly StepProgress[], second: readonly StepProgress[]): StepProgress[] {
  return first.map((step, index) => {
    const other = second[index];
    return other && isStepMet(other) ? createStepProgress(step, step.practiceCount + other.practiceCount, true) : step;
  });
}

export const isStepMet = ({ status }: StepProgress) => status !== 'notMet';

/**
 * The steps that `exercises` teach or use and that the learner has not met, in order of appearance. A step whose lesson
 * is below `learnerLevel` is assumed to be known.
 */
export function findNewSteps(
  exercises: readonly Exercise[],
  progress: readonly StepProgress[],
  learnerLevel: Level,
): StepProgress[] {
  const unmetSteps = progress.filter((step) => !isStepMet(step) && compareLevels(step.lesson.level, learnerLevel) >= 0);
  const appearances = exercises.flatMap((exercise) =>
    unmetSteps.filter(
      ({ term, lesson }) => lesson.id === exercise.id || getPractisedTermIds(exercise).includes(term.id),
    ),
  );
  return [...new Set(appearances)];
}
