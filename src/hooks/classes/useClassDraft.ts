import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { adaptClass, type Slot } from '../../domain/adaptation/adaptClass';
import { MAX_CLASS_EXERCISES } from '../../domain/catalogue/programme';
import {
  getEntryExerciseIds,
  validateDraft,
  type ClassDraft,
  type DraftEntry,
  type DraftError,
} from '../../domain/classes/draft';
import { showToast } from '../../services/toast';
import { saveRecords } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import type { Routes } from '../../types/routes';
import { usePlanningContext } from './useClassPlan';

export interface DraftEditor {
  draft: ClassDraft;
  /** The draft as it would play for this learner. */
  slots: Slot[];
  updateDraft: (changes: Partial<ClassDraft>) => void;
  /** Shows a toast instead if the class is full. */
  insertExercise: (exerciseId: string, index: number) => void;
  hasUnsavedChanges: boolean;
  /** Empty until the learner has tried to save. */
  errors: DraftError[];
  failedSaveCount: number;
  saveDraft: () => void;
  isSaved: boolean;
}

const createEntry = (exerciseId: string): DraftEntry => ({ key: nanoid(), exerciseId });

/** Edits a copy of the class, so that a sync cannot overwrite the learner's changes. */
export function useClassDraft(origin: Routes['ClassEditor']): DraftEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const savedClasses = useAppSelector(selectSavedClasses);

  const [initial] = useState((): ClassDraft => {
    if ('exerciseIds' in origin)
      return { id: device.createId(), name: origin.name, entries: origin.exerciseIds.map(createEntry) };
    const { name = '', exerciseIds = [] } = savedClasses.find(({ id }) => id === origin.classId) ?? {};
    return { id: origin.classId, name, entries: exerciseIds.map(createEntry) };
  });
  const [draft, setDraft] = useState(initial);
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const { id, name, entries } = draft;
  const exerciseIds = getEntryExerciseIds(entries);
  const context = usePlanningContext();
  const slots = useMemo(
    () => adaptClass(context.catalogue.getExercises(getEntryExerciseIds(entries)), context),
    [entries, context],
  );
  const errors = validateDraft(draft, savedClasses);
  const updateDraft = (changes: Partial<ClassDraft>) => setDraft((current) => ({ ...current, ...changes }));

  function insertExercise(exerciseId: string, index: number) {
    if (entries.length >= MAX_CLASS_EXERCISES) showToast(t('saved.editor.tooMany', { limit: MAX_CLASS_EXERCISES }));
    else updateDraft({ entries: [...entries.slice(0, index), createEntry(exerciseId), ...entries.slice(index)] });
  }

  function saveDraft() {
    if (errors.length > 0) return setFailedSaveCount(failedSaveCount + 1);
    dispatch(saveRecords('savedClasses', { id, name, exerciseIds }));
    setIsSaved(true);
    showToast(t('saved.editor.done'));
  }

  return {
    draft,
    slots,
    updateDraft,
    insertExercise,
    hasUnsavedChanges:
      !isSaved && (name !== initial.name || !shallowEqual(exerciseIds, getEntryExerciseIds(initial.entries))),
    errors: failedSaveCount > 0 ? errors : [],
    failedSaveCount,
    saveDraft,
    isSaved,
  };
}
