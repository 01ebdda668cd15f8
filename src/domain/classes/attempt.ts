import * as v from 'valibot';
import { wouldAdvance, type Enrollment } from '../goals/enrollment';
import { SessionLogSchema, type SessionLog } from '../records/sessionLog';
import { IdSchema } from '../values';

/** The share of an exercise's time, and of a class's exercises, that counts as doing it. */
const DONE_PERCENT = 80;

const AmountSchema = v.pipe(v.number(), v.minValue(0));

const StepSchema = v.object({
  exerciseId: IdSchema,
  durationSec: AmountSchema,
  /** How much of the exercise has played, in its own seconds. Skipping past it adds nothing. */
  playedSec: AmountSchema,
  /** The time that this took, which is longer in slow motion. */
  spentSec: AmountSchema,
  /** It was skipped while its stream had failed or stalled. */
  failed: v.boolean(),
});
export type Step = v.InferOutput<typeof StepSchema>;

/** A class in progress, saved as it goes. Its id becomes its log's, so however it ends it is logged once. */
export const ClassAttemptSchema = v.object({
  ...v.pick(SessionLogSchema, [
    'id',
    'source',
    'programmeId',
    'dayIndex',
    'enrollmentId',
    'startedAt',
    'localDate',
    'utcOffsetMinutes',
  ]).entries,
  name: v.nullable(v.string()),
  steps: v.array(StepSchema),
  stepIndex: v.pipe(AmountSchema, v.integer()),
  positionSec: AmountSchema,
  /** The playback rate, which is below 1 while Slow is on. */
  speed: v.optional(v.pipe(v.number(), v.gtValue(0)), 1),
  /** Milliseconds since 1970. */
  savedAt: AmountSchema,
});
export type ClassAttempt = v.InferOutput<typeof ClassAttemptSchema>;

export function isDone({ playedSec, durationSec }: Step): boolean {
  return playedSec * 100 >= durationSec * DONE_PERCENT;
}

export interface Outcome extends Pick<SessionLog, 'durationSec' | 'exercisesDone' | 'completed'> {
  /** How many exercises complete the class. */
  exercisesNeeded: number;
}

export function computeOutcome(steps: readonly Step[]): Outcome {
  const exercisesDone = steps.filter(isDone).length;
  const playable = steps.filter((step) => isDone(step) || !step.failed).length;
  const exercisesNeeded = Math.max(1, Math.ceil((playable * DONE_PERCENT) / 100));
  return {
    durationSec: Math.round(steps.reduce((sum, step) => sum + step.spentSec, 0)),
    exercisesDone,
    exercisesNeeded,
    completed: exercisesDone >= exercisesNeeded,
  };
}

/** `goal` is the attempt's enrollment as it stands now, with its programme's length if that is still published. */
export function createLogFromAttempt(
  attempt: ClassAttempt,
  goal?: { enrollment: Enrollment; days: number | undefined },
): SessionLog {
  const { id, source, programmeId, dayIndex, enrollmentId, name, startedAt, localDate, utcOffsetMinutes, steps } =
    attempt;
  const { durationSec, exercisesDone, completed } = computeOutcome(steps);
  const advanced = completed && goal !== undefined && wouldAdvance(goal.enrollment, dayIndex, localDate);
  return {
    id,
    source,
    programmeId,
    dayIndex,
    enrollmentId,
    ...(name !== null && { name }),
    startedAt,
    localDate,
    ...(utcOffsetMinutes !== undefined && { utcOffsetMinutes }),
    durationSec,
    exerciseIds: steps.map((step) => step.exerciseId),
    skippedIndexes: steps.flatMap((step, index) => (isDone(step) ? [] : [index])),
    exercisesDone,
    completed,
    advanced,
    finished: advanced && dayIndex === goal.days,
  };
}
