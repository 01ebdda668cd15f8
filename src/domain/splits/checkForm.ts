import { addDays } from '../days';
import type { Measurement } from '../records/personalRecords';
import type { LocalDate } from '../values';
import { parseGap, type GapError } from './gapInput';
import { GAP_FIELDS, getMeasuredSplit, type GapField, type Gaps } from './gaps';
import type { LengthUnit } from './lengths';

export const MIN_CHECK_DATE = '2000-01-01';

/** The text of each field that the learner has edited. */
export type GapEdits = Partial<Record<GapField, string>>;
export type GapErrors = Partial<Record<GapField, GapError | 'empty'>>;

export interface CheckDraft {
  /** The exact values of the fields without an edit, so that display rounding never alters them. */
  gaps: Gaps;
  edits: GapEdits;
  unit: LengthUnit;
}

type FormResult = { ok: true; gaps: Gaps } | { ok: false; errors: GapErrors };

/** A form without any value has its error on the first field of each split. */
const EMPTY_FORM_ERRORS: GapErrors = { leftMm: 'empty', sideMm: 'empty' };

export function createCheckDraft(saved: Gaps | undefined, unit: LengthUnit): CheckDraft {
  const gaps = { leftMm: saved?.leftMm ?? null, rightMm: saved?.rightMm ?? null, sideMm: saved?.sideMm ?? null };
  return { gaps, edits: {}, unit };
}

function parseEdits({ gaps: initialGaps, edits, unit }: CheckDraft) {
  const gaps = { ...initialGaps };
  const invalidEdits: GapEdits = {};
  const errors: GapErrors = {};
  for (const field of GAP_FIELDS) {
    const text = edits[field];
    if (text === undefined) continue;
    const result = parseGap(text, unit);
    if (result.ok) {
      gaps[field] = result.gapMm;
    } else {
      invalidEdits[field] = text;
      errors[field] = result.error;
    }
  }
  return { gaps, invalidEdits, errors };
}

/** Every valid value keeps its length, whether it was typed or saved. Invalid text stays as it is. */
export function changeDraftUnit(draft: CheckDraft, unit: LengthUnit): CheckDraft {
  const { gaps, invalidEdits } = parseEdits(draft);
  return { gaps, edits: invalidEdits, unit };
}

export function validateDraft(draft: CheckDraft): FormResult {
  const { gaps, errors } = parseEdits(draft);
  if (Object.keys(errors).length > 0) return { ok: false, errors };
  return getMeasuredSplit(gaps) ? { ok: true, gaps } : { ok: false, errors: EMPTY_FORM_ERRORS };
}

/** A date has one check, so saving on the date of one of `otherMeasurements` would overwrite it. */
export function validateCheckDate(
  date: string,
  today: LocalDate,
  otherMeasurements: readonly Measurement[],
): 'dateOutOfRange' | 'dateTaken' | undefined {
  if (date < MIN_CHECK_DATE || date > today) return 'dateOutOfRange';
  return otherMeasurements.some(({ id }) => id === date) ? 'dateTaken' : undefined;
}

/** The latest date, up to `today`, that has no check. */
export function findLatestFreeDate(measurements: readonly Measurement[], today: LocalDate): LocalDate {
  const takenDates = new Set(measurements.map(({ id }) => id));
  let date = today;
  while (takenDates.has(date)) date = addDays(date, -1);
  return date;
}
