import { useState } from 'react';
import { SPLITS, type Split } from '../../domain/catalogue/vocabulary';
import {
  changeDraftUnit,
  createCheckDraft,
  validateCheckDate,
  validateDraft,
  type GapErrors,
} from '../../domain/splits/checkForm';
import { GAP_FIELDS, GAP_FIELDS_BY_SPLIT, getMeasuredSplit, type GapField } from '../../domain/splits/gaps';
import { convertLength, type LengthUnit } from '../../domain/splits/lengths';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { removeRecord, saveRecords, setPreferences } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLengthUnit, selectSortedMeasurements } from '../../state/selectors/progress';
import { selectToday } from '../../state/selectors/deviceStatus';
import type { Routes } from '../../types/routes';
import { useCurrentGoal } from '../goals/useGoals';

export type SplitsCheckForm = ReturnType<typeof useSplitsCheckForm>;

/** The form state of the measurement of `initial.date`, which is new if that date has none. */
export function useSplitsCheckForm(initial: Routes['SplitsCheck']) {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const goal = useCurrentGoal();
  const today = useAppSelector(selectToday);
  const savedUnit = useAppSelector(selectLengthUnit);
  const measurements = useAppSelector(selectSortedMeasurements);

  const saved = measurements.find(({ id }) => id === initial.date);
  const goalSplit = 'programme' in goal ? goal.programme.split : null;
  const [split, setSplit] = useState<Split>(
    initial.split ?? getMeasuredSplit(saved) ?? goalSplit ?? getMeasuredSplit(measurements.at(-1)) ?? 'front',
  );
  const [date, setDate] = useState(initial.date);
  const [dateError, setDateError] = useState<ReturnType<typeof validateCheckDate>>();
  const [draft, setDraft] = useState(createCheckDraft(saved, savedUnit));
  const [errors, setErrors] = useState<GapErrors>({});
  const { unit } = draft;
  // After a flight west, a saved check can be dated tomorrow.
  const maxDate = initial.date > today ? initial.date : today;

  function formatGap(gapMm: number | null = null): string {
    return gapMm === null ? '' : formats.number(convertLength(gapMm, unit));
  }

  function getText(field: GapField): string {
    return draft.edits[field] ?? formatGap(draft.gaps[field]);
  }

  function setText(field: GapField, text: string) {
    setDraft({ ...draft, edits: { ...draft.edits, [field]: text } });
    // Text in any field resolves `empty`. Other errors stay until their own field changes.
    setErrors(Object.values(errors).includes('empty') ? {} : { ...errors, [field]: undefined });
  }

  function setUnit(newUnit: LengthUnit) {
    setDraft(changeDraftUnit(draft, newUnit));
    setErrors({});
  }

  function changeDate(newDate: LocalDate) {
    const otherMeasurements = measurements.filter((measurement) => measurement !== saved);
    setDate(newDate);
    setDateError(validateCheckDate(newDate, maxDate, otherMeasurements));
  }

  /** Returns whether the measurement was saved. If not, the form shows a split that has an error. */
  function saveMeasurement(): boolean {
    const result = validateDraft(draft);
    if (result.ok) {
      dispatch(saveRecords('measurements', { id: date, ...result.gaps }));
      if (saved && saved.id !== date) dispatch(removeRecord('measurements', saved.id));
      if (unit !== savedUnit) dispatch(setPreferences({ lengthUnit: unit }));
      return true;
    }
    const hasError = (candidate: Split) => GAP_FIELDS_BY_SPLIT[candidate].some((field) => result.errors[field]);
    setSplit([split, ...SPLITS].find(hasError) ?? split);
    setErrors(result.errors);
    return false;
  }

  return {
    isNew: !saved,
    isDirty: date !== initial.date || GAP_FIELDS.some((field) => getText(field) !== formatGap(saved?.[field])),
    date,
    maxDate,
    dateError,
    changeDate,
    errors,
    split,
    setSplit,
    unit,
    setUnit,
    getText,
    setText,
    saveMeasurement,
  };
}
