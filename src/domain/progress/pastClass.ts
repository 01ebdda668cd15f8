import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import { createRepeatRequest, type ClassRequest } from '../classes/request';
import type { SessionLog } from '../records/sessionLog';

export interface PastClass {
  /** The log's exercises that are still published. */
  exercises: Exercise[];
  removedExerciseCount: number;
  /** The log's programme, or that day of it, is no longer published. */
  isProgrammeRemoved: boolean;
  /** Null when nothing is left to play. */
  repeatRequest: ClassRequest | null;
}

/** Compares `log` with the current `catalogue`. */
export function resolvePastClass(log: SessionLog, catalogue: Catalogue): PastClass {
  const exercises = catalogue.getExercises(log.exerciseIds);
  const request = createRepeatRequest(log, catalogue);
  const isProgrammePublished = 'programmeId' in request;
  return {
    exercises,
    removedExerciseCount: log.exerciseIds.length - exercises.length,
    isProgrammeRemoved: log.programmeId !== null && !isProgrammePublished,
    repeatRequest: isProgrammePublished || exercises.length > 0 ? request : null,
  };
}
