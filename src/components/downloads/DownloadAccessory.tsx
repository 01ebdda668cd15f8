import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadState } from '../../hooks/downloads/useDownload';
import { cancelDownload } from '../../state/actions/downloads';
import { useAppDispatch } from '../../state/hooks';
import { downloadRemoved } from '../../state/slices/downloads';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

/** Cancels a job, or removes a stored download after a confirmation. */
export function DownloadAccessory({ download: { target, name, status, percent } }: { download: DownloadState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  if (percent !== null || status === null) {
    return (
      <IconButton
        icon="close"
        color="accent"
        label={t('downloads.cancel', { name })}
        onPress={() => dispatch(cancelDownload(target))}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="accent"
        label={t('downloads.remove.action', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('downloads.remove.title')}
        message={t('downloads.remove.message', { name })}
        confirmLabel={t('downloads.remove.confirm')}
        destructive
        onConfirm={() => dispatch(downloadRemoved({ target }))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
