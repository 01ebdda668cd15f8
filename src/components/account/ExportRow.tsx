import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { exportJsonFile } from '../../services/fileExport';
import { showToast } from '../../services/toast';
import { createDataExport, type DataExport } from '../../state/actions/dataExport';
import { useAppDispatch } from '../../state/hooks';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';

/** Exports at once after a successful sync, and asks first if the export would be partial. */
export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const sharing = useMutation({
    mutationFn: ({ fileName, json }: DataExport) => exportJsonFile(fileName, json),
    onError: () => showToast(t('account.export.failed')),
  });
  const creation = useMutation({
    mutationFn: () => dispatch(createDataExport()),
    onSuccess(dataExport) {
      if (!dataExport.isPartial) sharing.mutate(dataExport);
    },
  });

  // iOS presents the share sheet from the open Modal, and would dismiss it together with that Modal.
  function sharePartialExport() {
    if (creation.data) sharing.mutate(creation.data, { onSettled: () => creation.reset() });
  }

  return (
    <>
      <ListRow
        icon="share-outline"
        title={t('account.export.title')}
        subtitle={t('account.export.hint')}
        trailing={creation.isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
        disabled={creation.isPending || sharing.isPending}
        onPress={creation.mutate}
      />
      <ConfirmSheet
        visible={creation.data?.isPartial === true}
        onClose={creation.reset}
        title={t('account.export.partial.question')}
        message={t('account.export.partial.message')}
        confirmLabel={t('account.export.partial.confirm')}
        onConfirm={sharePartialExport}
        busy={sharing.isPending}
      />
    </>
  );
}
