import { getDoneExerciseIds, type SessionLog } from '../records/sessionLog';
import type { TrainingDay } from './trainingDays';

const SECONDS_PER_HOUR = 3600;

export const MILESTONE_METRICS = ['classes', 'hours', 'dayStreak', 'weekStreak', 'goals', 'exercises'] as const;
export type MilestoneMetric = (typeof MILESTONE_METRICS)[number];

/** Ascending by `threshold` within each metric. */
const DEFINITIONS = [
  { id: 'classes1', metric: 'classes', threshold: 1 },
  { id: 'classes10', metric: 'classes', threshold: 10 },
  { id: 'classes50', metric: 'classes', threshold: 50 },
  { id: 'classes100', metric: 'classes', threshold: 100 },
  { id: 'classes250', metric: 'classes', threshold: 250 },
  { id: 'hours1', metric: 'hours', threshold: 1 },
  { id: 'hours5', metric: 'hours', threshold: 5 },
  { id: 'hours24', metric: 'hours', threshold: 24 },
  { id: 'hours100', metric: 'hours', threshold: 100 },
  { id: 'days3', metric: 'dayStreak', threshold: 3 },
  { id: 'days7', metric: 'dayStreak', threshold: 7 },
  { id: 'days14', metric: 'dayStreak', threshold: 14 },
  { id: 'days30', metric: 'dayStreak', threshold: 30 },
  { id: 'weeks4', metric: 'weekStreak', threshold: 4 },
  { id: 'weeks13', metric: 'weekStreak', threshold: 13 },
  { id: 'weeks52', metric: 'weekStreak', threshold: 52 },
  { id: 'goals1', metric: 'goals', threshold: 1 },
  { id: 'goals3', metric: 'goals', threshold: 3 },
  { id: 'exercises25', metric: 'exercises', threshold: 25 },
  { id: 'exercises100', metric: 'exercises', threshold: 100 },
] as const satisfies { id: string; metric: MilestoneMetric; threshold: number }[];

export interface Milestone {
  id: (typeof DEFINITIONS)[number]['id'];
  metric: MilestoneMetric;
  threshold: number;
  /** The highest value that the metric has had, capped at `threshold`. */
  value: number;
  /** The log with which `value` reached `threshold`. */
  earnedBy: SessionLog | undefined;
}

/** Is called with every log in chronological order, and returns the metric's value after that log. */
type Counter = (log: SessionLog, day: TrainingDay) => number;

function createSumCounter(getAmount: (log: SessionLog) => number, amountPerUnit = 1): Counter {
  let sum = 0;
  return (log) => {
    sum += getAmount(log);
    return Math.floor(sum / amountPerUnit);
  };
}

function createStreakCounter(period: 'epochDay' | 'weekNumber'): Counter {
  let first = 0;
  let last = -Infinity;
  return (log, day) => {
    if (!log.completed) return 0;
    if (day[period] > last + 1) first = day[period];
    last = day[period];
    return last - first + 1;
  };
}

function createDistinctCounter(getIds: (log: SessionLog) => readonly string[]): Counter {
  const ids = new Set<string>();
  return (log) => {
    for (const id of getIds(log)) ids.add(id);
    return ids.size;
  };
}

const COUNTER_FACTORIES: Record<MilestoneMetric, () => Counter> = {
  classes: () => createSumCounter((log) => (log.completed ? 1 : 0)),
  hours: () => createSumCounter((log) => log.durationSec, SECONDS_PER_HOUR),
  dayStreak: () => createStreakCounter('epochDay'),
  weekStreak: () => createStreakCounter('weekNumber'),
  // Two offline devices can each log the last day of the same enrollment.
  goals: () => createDistinctCounter((log) => (log.finished && log.enrollmentId ? [log.enrollmentId] : [])),
  exercises: () => createDistinctCounter(getDoneExerciseIds),
};

function evaluateMetric(metric: MilestoneMetric, days: readonly TrainingDay[]): Milestone[] {
  const definitions = DEFINITIONS.filter((definition) => definition.metric === metric);
  const countLog = COUNTER_FACTORIES[metric]();
  const earningLogs: SessionLog[] = [];
  let bestValue = 0;
  for (const day of days) {
    if (earningLogs.length === definitions.length) break;
    for (const log of day.logs) {
      bestValue = Math.max(bestValue, countLog(log, day));
      while (bestValue >= (definitions[earningLogs.length]?.threshold ?? Infinity)) earningLogs.push(log);
    }
  }
  return definitions.map((definition, index) => ({
    ...definition,
    value: Math.min(bestValue, definition.threshold),
    earnedBy: earningLogs[index],
  }));
}

/** Milestones depend on the logs alone, so no change of a preference or of the catalogue can revoke one. */
export function getMilestones(days: readonly TrainingDay[]): Milestone[] {
  return MILESTONE_METRICS.flatMap((metric) => evaluateMetric(metric, days));
}

/** In the order in which they were earned. */
export function getEarnedMilestones(milestones: readonly Milestone[]): Milestone[] {
  const getEarnedAt = ({ earnedBy }: Milestone) => (earnedBy ? Date.parse(earnedBy.startedAt) : 0);
  return milestones.filter(({ earnedBy }) => earnedBy).sort((a, b) => getEarnedAt(a) - getEarnedAt(b));
}

/** The unearned milestone whose `value` is proportionally closest to its `threshold`. */
export function getNextMilestone(milestones: readonly Milestone[]): Milestone | undefined {
  return milestones
    .filter(({ earnedBy }) => !earnedBy)
    .sort((a, b) => b.value / b.threshold - a.value / a.threshold || a.threshold - b.threshold)[0];
}
