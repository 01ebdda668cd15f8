import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedClass } from '../../domain/records/personalRecords';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { showToast } from '../../services/toast';
import { removeRecord } from '../../state/actions/records';
import { useAppDispatch } from '../../state/hooks';
import { downloadRemoved } from '../../state/slices/downloads';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

export function SavedClassActions({ saved: { id, name } }: { saved: SavedClass }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);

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
      <IconButton
        icon="trash-outline"
        color="accent"
        label={t('saved.remove.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('saved.remove.title', { name })}
        message={t('saved.remove.message')}
        confirmLabel={t('common.actions.delete')}
        destructive
        onConfirm={deleteClass}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
