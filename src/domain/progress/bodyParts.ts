import type { Catalogue } from '../catalogue/catalogue';
import { sumDurationSec, type Exercise } from '../catalogue/exercise';
import { BODY_PARTS, type BodyPart } from '../catalogue/vocabulary';
import { getDoneExerciseIds, type SessionLog } from '../records/sessionLog';

/** The number of days, ending today, over which time per body part is added up. */
export const BODY_PART_PERIOD_DAYS = 30;

export type SecondsByBodyPart = Record<BodyPart, number>;

/** Divides each exercise's duration evenly among its body parts. */
function sumExercisesByBodyPart(exercises: readonly Exercise[]): SecondsByBodyPart {
  const seconds = { legs: 0, hips: 0, back: 0, arms: 0, core: 0, feet: 0 };
  for (const { bodyParts, durationSec } of exercises) {
    for (const bodyPart of bodyParts) seconds[bodyPart] += durationSec / bodyParts.length;
  }
  return seconds;
}

/** An incomplete class without `skippedIndexes` is assumed to have been played from its start. */
function getPlayedExerciseIds(log: SessionLog): readonly string[] {
  return log.completed || log.skippedIndexes
    ? getDoneExerciseIds(log)
    : log.exerciseIds.slice(0, log.exercisesDone + 1);
}

/** An estimate, since a log has no time per exercise. An unpublished exercise counts for no body part. */
export function sumLogsByBodyPart(logs: readonly SessionLog[], catalogue: Catalogue): SecondsByBodyPart {
  const seconds = sumExercisesByBodyPart([]);
  for (const log of logs) {
    const exercises = catalogue.getExercises(getPlayedExerciseIds(log));
    if (exercises.length === 0) continue;
    const playedRatio = Math.min(1, log.durationSec / sumDurationSec(exercises));
    const plannedSeconds = sumExercisesByBodyPart(exercises);
    for (const bodyPart of BODY_PARTS) seconds[bodyPart] += plannedSeconds[bodyPart] * playedRatio;
  }
  return seconds;
}
