import { parseGap, type GapError } from './gapInput';
import { GAP_FIELDS, getMeasuredSplit, type GapField, type Gaps } from './gaps';
import type { LengthUnit } from './lengths';

/** The text of each field that the learner has edited. */
export type GapEdits = Partial<Record<GapField, string>>;
export type GapErrors = Partial<Record<GapField, GapError | 'empty'>>;

type FormResult = { ok: true; gaps: Gaps } | { ok: false; errors: GapErrors };

/** A form without any value has its error on the first field of each split. */
const EMPTY_FORM_ERRORS: GapErrors = { leftMm: 'empty', sideMm: 'empty' };

/** Applies `edits` to `saved`. An unedited field keeps its exact value, so display rounding never alters it. */
export function applyGapEdits(saved: Gaps | undefined, edits: GapEdits, unit: LengthUnit): FormResult {
  const gaps = { leftMm: saved?.leftMm ?? null, rightMm: saved?.rightMm ?? null, sideMm: saved?.sideMm ?? null };
  const errors: GapErrors = {};
  for (const field of GAP_FIELDS) {
    const text = edits[field];
    if (text === undefined) continue;
    const result = parseGap(text, unit);
    if (result.ok) gaps[field] = result.gapMm;
    else errors[field] = result.error;
  }
  if (Object.keys(errors).length > 0) return { ok: false, errors };
  return getMeasuredSplit(gaps) ? { ok: true, gaps } : { ok: false, errors: EMPTY_FORM_ERRORS };
}
