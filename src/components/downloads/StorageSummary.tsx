import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatBytes } from '../../hooks/downloads/useFormatBytes';
import { removeAllDownloads } from '../../state/actions/downloads';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectDownloadedBytes } from '../../state/selectors/downloads';
import { space } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Text } from '../common/Text';

export function StorageSummary() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatBytes = useFormatBytes();
  const size = formatBytes(useAppSelector(selectDownloadedBytes));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card header={{ icon: 'phone-portrait-outline', title: t('downloads.total', { size }) }} style={styles.card}>
      <Text preset="caption" color="muted">
        {t('downloads.sharedNote')}
      </Text>
      <Button
        label={t('downloads.removeAll.action')}
        icon="trash-outline"
        variant="secondary"
        compact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('downloads.removeAll.title')}
        message={t('downloads.removeAll.message', { size })}
        confirmLabel={t('downloads.remove.confirm')}
        destructive
        onConfirm={() => dispatch(removeAllDownloads())}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.sm } });
