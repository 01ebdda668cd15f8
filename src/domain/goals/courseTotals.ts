import type { Catalogue } from '../catalogue/catalogue';
import { sumDurationSec } from '../catalogue/exercise';
import { listTaughtSteps } from '../progress/steps';
import { getDoneExerciseIds, type SessionLog } from '../records/sessionLog';

export interface CourseTotals {
  /** Completed classes, including repeated days. */
  classCount: number;
  /** Includes classes that fell short. */
  durationSec: number;
  /** The steps whose lesson was done. */
  stepCount: number;
}

export function computeCourseTotals(
  logs: readonly SessionLog[],
  enrollmentId: string,
  catalogue: Catalogue,
): CourseTotals {
  const courseLogs = logs.filter((log) => log.enrollmentId === enrollmentId);
  const doneExercises = catalogue.getExercises([...new Set(courseLogs.flatMap(getDoneExerciseIds))]);
  return {
    classCount: courseLogs.filter((log) => log.completed).length,
    durationSec: sumDurationSec(courseLogs),
    stepCount: listTaughtSteps(doneExercises, catalogue).length,
  };
}
