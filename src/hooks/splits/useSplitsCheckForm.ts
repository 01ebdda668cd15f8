import { useState } from 'react';
import { SPLITS, type Split } from '../../domain/catalogue/vocabulary';
import { applyGapEdits, type GapEdits, type GapErrors } from '../../domain/splits/checkForm';
import { GAP_FIELDS, GAP_FIELDS_BY_SPLIT, getMeasuredSplit, type GapField } from '../../domain/splits/gaps';
import { convertLength, type LengthUnit } from '../../domain/splits/lengths';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { saveRecords, setPreferences } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLengthUnit, selectSortedMeasurements } from '../../state/selectors/progress';
import { selectToday } from '../../state/selectors/deviceStatus';
import { useGoalToday } from '../goals/useGoals';

export type SplitsCheckForm = ReturnType<typeof useSplitsCheckForm>;

/** The form state of the measurement of `editedDate`, or of today's measurement if `editedDate` is undefined. */
export function useSplitsCheckForm(editedDate: LocalDate | undefined) {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const goal = useGoalToday();
  const today = useAppSelector(selectToday);
  const unit = useAppSelector(selectLengthUnit);
  const measurements = useAppSelector(selectSortedMeasurements);

  // Held in state so that the form keeps its date when midnight passes.
  const [date] = useState(editedDate ?? today);
  const saved = measurements.find(({ id }) => id === date);
  const goalSplit = !editedDate && 'programme' in goal ? goal.programme.split : null;
  const [split, setSplit] = useState<Split>(goalSplit ?? getMeasuredSplit(saved ?? measurements.at(-1)) ?? 'front');
  const [edits, setEdits] = useState<GapEdits>({});
  const [errors, setErrors] = useState<GapErrors>({});

  function getSavedText(field: GapField): string {
    const gapMm = saved?.[field] ?? null;
    return gapMm === null ? '' : formats.number(convertLength(gapMm, unit));
  }

  function getText(field: GapField): string {
    return edits[field] ?? getSavedText(field);
  }

  function setText(field: GapField, text: string) {
    setEdits({ ...edits, [field]: text });
    // Text in any field resolves `empty`. Other errors stay until their own field changes.
    setErrors(Object.values(errors).includes('empty') ? {} : { ...errors, [field]: undefined });
  }

  function setUnit(lengthUnit: LengthUnit) {
    dispatch(setPreferences({ lengthUnit }));
    setErrors({});
  }

  /** Returns whether the measurement was saved. If not, the form shows a split that has an error. */
  function saveMeasurement(): boolean {
    const result = applyGapEdits(saved, edits, unit);
    if (result.ok) {
      dispatch(saveRecords('measurements', { id: date, ...result.gaps }));
      return true;
    }
    const hasError = (candidate: Split) => GAP_FIELDS_BY_SPLIT[candidate].some((field) => result.errors[field]);
    setSplit([split, ...SPLITS].find(hasError) ?? split);
    setErrors(result.errors);
    return false;
  }

  const isDirty = GAP_FIELDS.some((field) => getText(field) !== getSavedText(field));
  return { date, isNew: !saved, isDirty, errors, split, setSplit, unit, setUnit, getText, setText, saveMeasurement };
}
