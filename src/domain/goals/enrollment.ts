import type { ActiveGoal, EnrollmentRecord } from '../records/goalRecords';
import type { SessionLog } from '../records/sessionLog';
import type { LocalDate } from '../values';

export interface Enrollment extends Pick<EnrollmentRecord, 'id' | 'programmeId' | 'startedAt'> {
  state: 'active' | 'paused' | 'completed' | 'abandoned';
  /** From 1. One past the last day once the goal is completed. */
  currentDay: number;
  lastCompletedOn: LocalDate | null;
  /** The dates on which it moved on a day, in order. */
  completedOn: LocalDate[];
}

/** The fields of a log from which a goal's progress is derived. */
export type GoalAdvance = Pick<SessionLog, 'enrollmentId' | 'dayIndex' | 'localDate' | 'advanced' | 'finished'>;

export interface GoalHistory {
  enrollments: readonly EnrollmentRecord[];
  logs: readonly GoalAdvance[];
  activeGoal: ActiveGoal | undefined;
}

/**
 * Every enrollment with its state, furthest first. Of a programme's open enrollments the furthest is the live one,
 * so day 1 done as a guest never hides the account's day 9. `daysOf` finds nothing for a withdrawn programme.
 */
export function deriveEnrollments(
  { enrollments, logs, activeGoal }: GoalHistory,
  daysOf: (programmeId: string) => number | undefined,
): Enrollment[] {
  const advances = new Map<string | null, GoalAdvance[]>(enrollments.map(({ id }) => [id, []]));
  for (const log of logs) if (log.advanced) advances.get(log.enrollmentId)?.push(log);

  const programmesWithLiveRun = new Set<string>();
  return enrollments
    .map((record) => ({ record, ...progressOf(advances.get(record.id) ?? []) }))
    .sort((a, b) => b.currentDay - a.currentDay || (a.record.id < b.record.id ? -1 : 1))
    .map(({ record: { id, programmeId, startedAt, closed }, finished, ...progress }): Enrollment => {
      const run = { id, programmeId, startedAt, ...progress };
      if (finished || progress.currentDay > (daysOf(programmeId) ?? Infinity)) return { ...run, state: 'completed' };
      if (closed || programmesWithLiveRun.has(programmeId)) return { ...run, state: 'abandoned' };
      programmesWithLiveRun.add(programmeId);
      return { ...run, state: activeGoal?.programmeId === programmeId ? 'active' : 'paused' };
    });
}

function progressOf(advances: readonly GoalAdvance[]) {
  const completedOn = [...new Set(advances.map((log) => log.localDate))].sort();
  return {
    currentDay: Math.max(0, ...advances.map((log) => log.dayIndex ?? 0)) + 1,
    completedOn,
    lastCompletedOn: completedOn.at(-1) ?? null,
    finished: advances.some((log) => log.finished),
  };
}

export function isLive({ state }: Enrollment): boolean {
  return state === 'active' || state === 'paused';
}

/** The run that a goal's page shows: the live one, or else the last that was completed. */
export function enrollmentIn(enrollments: readonly Enrollment[], programmeId: string): Enrollment | undefined {
  const runs = enrollments.filter((run) => run.programmeId === programmeId);
  const completed = runs.filter(({ state }) => state === 'completed');
  const latestFirst = (a: Enrollment, b: Enrollment) =>
    (a.lastCompletedOn ?? '') < (b.lastCompletedOn ?? '') ? 1 : -1;
  return runs.find(isLive) ?? completed.sort(latestFirst)[0];
}

/** Only the current day moves a goal on, and only once on any date. */
export function wouldAdvance(enrollment: Enrollment, dayIndex: number | null, date: LocalDate): boolean {
  return isLive(enrollment) && enrollment.currentDay === dayIndex && !enrollment.completedOn.includes(date);
}
