import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getUniqueClassName } from '../../domain/classes/editing';
import type { SavedClass } from '../../domain/records/personalRecords';
import { useNewClass } from '../../hooks/classes/useNewClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { showToast } from '../../services/toast';
import { removeRecord } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import { downloadRemoved } from '../../state/slices/downloads';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

export function SavedClassActions({ saved: { id, name, exerciseIds } }: { saved: SavedClass }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const openNewClass = useNewClass();
  const savedClasses = useAppSelector(selectSavedClasses);

  function duplicateClass() {
    openNewClass(exerciseIds, getUniqueClassName(t('saved.duplicate.name', { name }), savedClasses));
  }

  function deleteClass() {
    navigation.goBack();
    dispatch(removeRecord('savedClasses', id));
    dispatch(downloadRemoved({ target: { kind: 'savedClass', id } }));
    showToast(t('saved.remove.done'));
  }

  return (
    <>
      <Button
        label={t('common.actions.edit')}
        icon="create-outline"
        variant="text"
        compact
        onPress={() => navigation.navigate('ClassEditor', { classId: id })}
      />
      <IconButton icon="copy-outline" color="accent" label={t('saved.duplicate.action')} onPress={duplicateClass} />
      <IconButton
        icon="trash-outline"
        color="accent"
        label={t('saved.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('saved.remove.title', { name })}
        message={t('saved.remove.message')}
        confirmLabel={t('common.actions.delete')}
        destructive
        onConfirm={deleteClass}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
