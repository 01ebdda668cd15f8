import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { problemsOf, type ClassDraft } from '../../domain/classes/saved';
import { showToast } from '../../services/toast';
import { saveRecords } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import type { Routes } from '../../types/routes';

/** A class being edited. It is a copy, so nothing that syncs in meanwhile can take away what the learner has typed. */
export function useClassDraft(origin: Routes['ClassEditor']) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const savedClasses = useAppSelector(selectSavedClasses);

  const [initial] = useState((): ClassDraft => {
    if ('exerciseIds' in origin)
      return { id: device.newId(), name: origin.name, exerciseIds: [...new Set(origin.exerciseIds)] };
    const { name = '', exerciseIds = [] } = savedClasses.find(({ id }) => id === origin.classId) ?? {};
    return { id: origin.classId, name, exerciseIds };
  });
  const [draft, setDraft] = useState(initial);
  const [refusals, setRefusals] = useState(0);
  const [saved, setSaved] = useState(false);
  const problems = problemsOf(draft, savedClasses);

  function save() {
    if (problems.length > 0) return setRefusals(refusals + 1);
    dispatch(saveRecords('savedClasses', draft));
    setSaved(true);
    showToast(t('saved.editor.done'));
  }

  return {
    draft,
    change: (change: Partial<ClassDraft>) => setDraft((current) => ({ ...current, ...change })),
    unsaved: !saved && (draft.name !== initial.name || !shallowEqual(draft.exerciseIds, initial.exerciseIds)),
    /** Empty until the learner has tried to save. */
    problems: refusals > 0 ? problems : [],
    refusals,
    save,
    saved,
  };
}
