import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function DownloadProgress({ percent, isWaiting }: { percent: number; isWaiting: boolean }) {
  const { t } = useTranslation();
  if (isWaiting) {
    return (
      <Text preset="caption" color="muted">
        {t('downloads.resumesOnline')}
      </Text>
    );
  }
  return (
    <Row gap="sm">
      <Column fill>
        <ProgressBar value={percent / 100} label={t('downloads.running')} />
      </Column>
      <Text preset="small" color="muted" aria-hidden>
        {t('downloads.percent', { percent })}
      </Text>
    </Row>
  );
}
