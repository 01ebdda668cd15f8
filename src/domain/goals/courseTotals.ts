import type { Catalogue } from '../catalogue/catalogue';
import { totalSeconds } from '../catalogue/exercise';
import { getStepProgress, isStepMet } from '../progress/steps';
import type { SessionLog } from '../records/sessionLog';

export interface CourseTotals {
  /** Completed classes, including repeated days. */
  classCount: number;
  /** Includes classes that fell short. */
  durationSec: number;
  /** The steps that were taught or practised. */
  stepCount: number;
}

export function computeCourseTotals(
  logs: readonly SessionLog[],
  enrollmentId: string,
  catalogue: Catalogue,
): CourseTotals {
  const courseLogs = logs.filter((log) => log.enrollmentId === enrollmentId);
  return {
    classCount: courseLogs.filter((log) => log.completed).length,
    durationSec: totalSeconds(courseLogs),
    stepCount: getStepProgress(courseLogs, catalogue).filter(isStepMet).length,
  };
}
