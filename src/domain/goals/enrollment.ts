import type { ActiveGoal, EnrollmentRecord } from '../records/goalRecords';
import type { SessionLog } from '../records/sessionLog';
import type { LocalDate } from '../values';

export interface Enrollment extends Pick<EnrollmentRecord, 'id' | 'programmeId' | 'startedAt'> {
  state: 'active' | 'paused' | 'completed' | 'abandoned';
  /** From 1. One past the last day once the goal is completed. */
  currentDay: number;
  lastCompletedOn: LocalDate | null;
  /** The dates on which it advanced, in order. */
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
 * so day 1 done as a guest never hides the account's day 9. `getDayCount` returns undefined for a withdrawn programme.
 */
export function deriveEnrollments(
  { enrollments, logs, activeGoal }: GoalHistory,
  getDayCount: (programmeId: string) => number | undefined,
): Enrollment[] {
  const advances = new Map<string | null, GoalAdvance[]>(enrollments.map(({ id }) => [id, []]));
  for (const log of logs) if (log.advanced) advances.get(log.enrollmentId)?.push(log);

  const liveProgrammeIds = new Set<string>();
  return enrollments
    .map((record) => ({ record, ...computeProgress(advances.get(record.id) ?? []) }))
    .sort((a, b) => b.currentDay - a.currentDay || (a.record.id < b.record.id ? -1 : 1))
    .map(({ record: { id, programmeId, startedAt, closed }, finished, ...progress }): Enrollment => {
      const enrollment = { id, programmeId, startedAt, ...progress };
      if (finished || progress.currentDay > (getDayCount(programmeId) ?? Infinity))
        return { ...enrollment, state: 'completed' };
      if (closed || liveProgrammeIds.has(programmeId)) return { ...enrollment, state: 'abandoned' };
      liveProgrammeIds.add(programmeId);
      return { ...enrollment, state: activeGoal?.programmeId === programmeId ? 'active' : 'paused' };
    });
}

function computeProgress(advances: readonly GoalAdvance[]) {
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

/** The one of `enrollments` that was last advanced or started. */
export function findLatestEnrollment(enrollments: readonly Enrollment[]): Enrollment | undefined {
  const getSortKey = ({ lastCompletedOn, startedAt }: Enrollment) => `${lastCompletedOn ?? startedAt} ${startedAt}`;
  return [...enrollments].sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1))[0];
}

/** The live enrollment in `programmeId`, or else the last one that was completed. */
export function findEnrollment(enrollments: readonly Enrollment[], programmeId: string): Enrollment | undefined {
  const candidates = enrollments.filter((enrollment) => enrollment.programmeId === programmeId);
  return candidates.find(isLive) ?? findLatestEnrollment(candidates.filter(({ state }) => state === 'completed'));
}

/** Only the current day advances a goal, and only once on any date. */
export function wouldAdvance(enrollment: Enrollment, dayIndex: number | null, date: LocalDate): boolean {
  return isLive(enrollment) && enrollment.currentDay === dayIndex && !enrollment.completedOn.includes(date);
}
