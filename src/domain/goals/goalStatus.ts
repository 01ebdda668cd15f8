import { canPlayDay } from '../access';
import type { Catalogue } from '../catalogue/catalogue';
import type { Programme } from '../catalogue/programme';
import { addDays, countDaysBetween, isFutureDate } from '../days';
import type { ActiveGoal } from '../records/goalRecords';
import type { LocalDate } from '../values';
import { findEnrollment, findLatestEnrollment, isLive, wouldAdvance, type Enrollment } from './enrollment';
import { countWeeklyRestDays } from './weeklyPace';

const MISSED_DAYS_BEFORE_PROMPT = 3;

export interface GoalInProgress<Status extends 'active' | 'paused' = 'active' | 'paused'> {
  status: Status;
  programme: Programme;
  enrollment: Enrollment;
  /** Days until `enrollment.currentDay` can count: 0 today, 1 once today is done, and at most 2 after a flight west. */
  daysUntilDue: number;
  /** The current day needs a subscription. */
  isLocked: boolean;
  /** Enough days were missed, beyond a week's rest days, to ask whether to resume or restart. */
  isLapsed: boolean;
}

export type GoalStatus =
  | { status: 'notStarted'; programme: Programme; enrollment: undefined }
  | GoalInProgress<'active'>
  | GoalInProgress<'paused'>
  | { status: 'completed'; programme: Programme; enrollment: Enrollment };

/** `withdrawn` means that an editor has unpublished the active goal. */
export type CurrentGoal = GoalStatus | { status: 'none' } | { status: 'withdrawn' };

export interface GoalContext {
  activeGoal: ActiveGoal | undefined;
  enrollments: readonly Enrollment[];
  catalogue: Pick<Catalogue, 'getProgramme'>;
  premium: boolean;
  today: LocalDate;
}

/** The days before `today` since the goal last advanced or was resumed. Dates from a clock that was ahead are ignored. */
function countIdleDays({ since }: ActiveGoal, { completedOn }: Enrollment, today: LocalDate): number {
  const lastCompletedOn = completedOn.filter((date) => !isFutureDate(date, today)).at(-1);
  return Math.min(
    lastCompletedOn ? countDaysBetween(lastCompletedOn, today) - 1 : Infinity,
    isFutureDate(since, today) ? Infinity : countDaysBetween(since, today),
  );
}

/** What comes next in `programme`. Home, Goal detail, the class preview, the summary and the reminders all use this. */
export function getGoalStatus(
  programme: Programme,
  { activeGoal, enrollments, premium, today }: GoalContext,
): GoalStatus {
  const enrollment = findEnrollment(enrollments, programme.id);
  if (!enrollment) return { status: 'notStarted', programme, enrollment };
  if (!isLive(enrollment)) return { status: 'completed', programme, enrollment };

  let daysUntilDue = 0;
  while (!wouldAdvance(enrollment, enrollment.currentDay, addDays(today, daysUntilDue))) daysUntilDue++;

  const isLocked = !canPlayDay(programme, enrollment.currentDay, premium);
  const progress = { programme, enrollment, daysUntilDue, isLocked };
  if (!activeGoal || enrollment.state === 'paused') return { ...progress, status: 'paused', isLapsed: false };
  const missedDayCount = countIdleDays(activeGoal, enrollment, today) - countWeeklyRestDays(programme);
  return { ...progress, status: 'active', isLapsed: !isLocked && missedDayCount >= MISSED_DAYS_BEFORE_PROMPT };
}

/** The goal that Home shows: the one that was last activated or, once that is paused, the latest paused one. */
export function findCurrentGoal(context: GoalContext): CurrentGoal {
  const { activeGoal, enrollments, catalogue } = context;
  const isResumable = ({ state, programmeId }: Enrollment) => state === 'paused' && catalogue.getProgramme(programmeId);
  const enrollment = activeGoal?.programmeId
    ? findEnrollment(enrollments, activeGoal.programmeId)
    : findLatestEnrollment(enrollments.filter(isResumable));
  if (!enrollment) return { status: 'none' };

  const programme = catalogue.getProgramme(enrollment.programmeId);
  if (programme) return getGoalStatus(programme, context);
  return { status: isLive(enrollment) ? 'withdrawn' : 'none' };
}
