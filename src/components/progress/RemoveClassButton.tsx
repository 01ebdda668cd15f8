import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionLog } from '../../domain/records/sessionLog';
import { showToast } from '../../services/toast';
import { removeLog } from '../../state/actions/progress';
import { useAppDispatch } from '../../state/hooks';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';

export function RemoveClassButton({ log, title }: { log: SessionLog; title: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeClass() {
    dispatch(removeLog(log.id));
    showToast(t('progress.remove.done'));
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('progress.remove.action', { title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('progress.remove.title')}
        message={t('progress.remove.message', { title })}
        confirmLabel={t('progress.remove.confirm')}
        destructive
        onConfirm={removeClass}
        onClose={() => setIsConfirming(false)}
      >
        {log.advanced && log.dayIndex !== null && (
          <Notice tone="muted" message={t('progress.remove.goalDayStays', { day: log.dayIndex })} />
        )}
      </ConfirmSheet>
    </>
  );
}
