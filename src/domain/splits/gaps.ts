import { SPLITS, type Split } from '../catalogue/vocabulary';
import { DAYS_PER_WEEK } from '../progress/weeks';
import type { Measurement } from '../records/personalRecords';
import type { SessionLog } from '../records/sessionLog';
import type { LocalDate } from '../values';

export const GAP_FIELDS = ['leftMm', 'rightMm', 'sideMm'] as const;
export type GapField = (typeof GAP_FIELDS)[number];
export type Gaps = Pick<Measurement, GapField>;

export const GAP_FIELDS_BY_SPLIT: Record<Split, readonly GapField[]> = {
  front: ['leftMm', 'rightMm'],
  side: ['sideMm'],
};

export interface GapPoint {
  date: LocalDate;
  gapMm: number;
}

export interface GapSeries {
  field: GapField;
  /** Oldest first, and never empty. */
  points: GapPoint[];
  first: GapPoint;
  last: GapPoint;
}

/** A splits goal offers a check after the log that completes its first day, every seventh day and its last day. */
export function isCheckDue({ advanced, finished, dayIndex }: SessionLog): boolean {
  if (!advanced || dayIndex === null) return false;
  return dayIndex === 1 || dayIndex % DAYS_PER_WEEK === 0 || finished;
}

export function getMeasuredSplit(gaps: Gaps | undefined): Split | undefined {
  return gaps && SPLITS.find((split) => GAP_FIELDS_BY_SPLIT[split].some((field) => gaps[field] !== null));
}

/** One series for each of `fields` that has a value. `measurements` must be sorted oldest first. */
export function getGapSeries(measurements: readonly Measurement[], fields: readonly GapField[]): GapSeries[] {
  return fields.flatMap((field) => {
    const points = measurements.flatMap((measurement) => {
      const gapMm = measurement[field];
      return gapMm === null ? [] : [{ date: measurement.id, gapMm }];
    });
    const first = points[0];
    const last = points.at(-1);
    return first && last ? [{ field, points, first, last }] : [];
  });
}
