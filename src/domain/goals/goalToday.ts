import { canPlayDay } from '../access';
import type { Catalogue } from '../catalogue/catalogue';
import type { Programme } from '../catalogue/programme';
import { daysBetween, isFutureDate } from '../days';
import type { ActiveGoal } from '../records/goalRecords';
import type { LocalDate } from '../values';
import { enrollmentIn, type Enrollment } from './enrollment';

const MISSED_DAYS_BEFORE_PROMPT = 3;

interface Run {
  programme: Programme;
  enrollment: Enrollment;
}

export interface GoalUnderWay extends Run {
  status: 'underWay';
  /** Today's day is done, so the current day waits for tomorrow. */
  doneToday: boolean;
  /** The current day needs a subscription. */
  locked: boolean;
  /** Enough days were missed to ask whether to resume or restart. Nothing is ever reset unasked. */
  lapsed: boolean;
}

export type GoalToday =
  | { status: 'none' }
  /** An editor has unpublished the goal. Its history stays. */
  | { status: 'withdrawn'; enrollment: Enrollment }
  | (Run & { status: 'completed' })
  | GoalUnderWay;

interface GoalInputs {
  activeGoal: ActiveGoal | undefined;
  enrollments: readonly Enrollment[];
  catalogue: Pick<Catalogue, 'getProgramme'>;
  premium: boolean;
  today: LocalDate;
}

/** The days before `today` since the goal last advanced or was resumed. Dates from a clock that was ahead are ignored. */
function countMissedDays({ since }: ActiveGoal, { completedOn }: Enrollment, today: LocalDate): number {
  const lastCompletedOn = completedOn.filter((date) => !isFutureDate(date, today)).at(-1);
  return Math.min(
    lastCompletedOn ? daysBetween(lastCompletedOn, today) - 1 : Infinity,
    isFutureDate(since, today) ? Infinity : daysBetween(since, today),
  );
}

/** The status of the active goal, which Home and the reminders share. */
export function getGoalToday({ activeGoal, enrollments, catalogue, premium, today }: GoalInputs): GoalToday {
  const enrollment = activeGoal?.programmeId ? enrollmentIn(enrollments, activeGoal.programmeId) : undefined;
  if (!activeGoal || !enrollment) return { status: 'none' };

  const programme = catalogue.getProgramme(enrollment.programmeId);
  if (enrollment.state === 'completed')
    return programme ? { status: 'completed', programme, enrollment } : { status: 'none' };
  if (!programme) return { status: 'withdrawn', enrollment };

  const locked = !canPlayDay(programme, enrollment.currentDay, premium);
  return {
    status: 'underWay',
    programme,
    enrollment,
    doneToday: enrollment.completedOn.includes(today),
    locked,
    lapsed: !locked && countMissedDays(activeGoal, enrollment, today) >= MISSED_DAYS_BEFORE_PROMPT,
  };
}
