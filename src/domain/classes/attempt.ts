import * as v from 'valibot';
import { wouldAdvance, type Enrollment } from '../goals/enrollment';
import { SessionLogSchema, type SessionLog } from '../records/sessionLog';
import { IdSchema } from '../values';

/** The share of an exercise's time, and of a class's exercises, that counts as doing it. */
const DONE_PERCENT = 80;
/** The share of a class's exercises that must be danced, however many of them failed to play. */
const MIN_DANCED_PERCENT = 50;
/** An incomplete class that is shorter than this is not logged. */
const MIN_LOGGED_SEC = 5;

const AmountSchema = v.pipe(v.number(), v.minValue(0));

const StepSchema = v.object({
  exerciseId: IdSchema,
  durationSec: AmountSchema,
  /** How much of the exercise has played, in its own seconds. Skipping past it adds nothing. */
  playedSec: AmountSchema,
  /** The time that this took, which is longer in slow motion. */
  spentSec: AmountSchema,
  /** It was skipped while its stream had failed or stalled. Stays true if it is danced later. */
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
  /** When it was last played, in milliseconds since 1970. */
  savedAt: AmountSchema,
  /** Set once the class counts. It is treated as a log until the final one replaces it, but is not synced. */
  provisionalLog: v.optional(SessionLogSchema),
});
export type ClassAttempt = v.InferOutput<typeof ClassAttemptSchema>;

/** The part of an attempt that the player changes. */
export type AttemptProgress = Pick<ClassAttempt, 'id' | 'steps' | 'stepIndex' | 'positionSec' | 'speed'>;

export function isDone({ playedSec, durationSec }: Step): boolean {
  return playedSec * 100 >= durationSec * DONE_PERCENT;
}

export interface Outcome extends Pick<SessionLog, 'durationSec' | 'exercisesDone' | 'completed'> {
  /** How many more done exercises complete the class. It never rises as the class plays. */
  remainingCount: number;
}

export function computeOutcome(steps: readonly Step[]): Outcome {
  const exercisesDone = steps.filter(isDone).length;
  const failedCount = steps.filter(({ failed }) => failed).length;
  const getStepCount = (percent: number) => Math.ceil((steps.length * percent) / 100);
  const requiredCount = Math.max(1, getStepCount(MIN_DANCED_PERCENT), getStepCount(DONE_PERCENT) - failedCount);
  return {
    durationSec: Math.round(steps.reduce((sum, step) => sum + step.spentSec, 0)),
    exercisesDone,
    remainingCount: Math.max(0, requiredCount - exercisesDone),
    completed: exercisesDone >= requiredCount,
  };
}

export function shouldLogAttempt({ steps }: ClassAttempt): boolean {
  const { completed, durationSec } = computeOutcome(steps);
  return completed || durationSec >= MIN_LOGGED_SEC;
}

/** The current enrollment in the attempt's programme. `days` is undefined if that is no longer published. */
interface AttemptGoal {
  enrollment: Enrollment;
  days: number | undefined;
}

type GoalEffect = Pick<SessionLog, 'enrollmentId' | 'advanced' | 'finished'>;

function getGoalEffect(attempt: ClassAttempt, completed: boolean, goal: AttemptGoal | undefined): GoalEffect {
  // `goal` already includes the effect of the provisional log.
  if (completed && attempt.provisionalLog) return attempt.provisionalLog;
  if (completed && goal && wouldAdvance(goal.enrollment, attempt.dayIndex, attempt.localDate))
    return { enrollmentId: goal.enrollment.id, advanced: true, finished: attempt.dayIndex === goal.days };
  return { enrollmentId: attempt.enrollmentId, advanced: false, finished: false };
}

export function createLogFromAttempt(attempt: ClassAttempt, goal?: AttemptGoal): SessionLog {
  const { id, source, programmeId, dayIndex, name, startedAt, localDate, utcOffsetMinutes, steps } = attempt;
  const { durationSec, exercisesDone, completed } = computeOutcome(steps);
  const { enrollmentId, advanced, finished } = getGoalEffect(attempt, completed, goal);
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
    finished,
  };
}
