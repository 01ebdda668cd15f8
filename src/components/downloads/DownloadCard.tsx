import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { DownloadTarget } from '../../domain/downloads/downloadIndex';
import type { AvailableDownload } from '../../domain/downloads/plan';
import { isPlayableOffline } from '../../domain/downloads/status';
import { useDownload, type DownloadState } from '../../hooks/downloads/useDownload';
import { useFormatBytes, useFormatEstimatedBytes } from '../../hooks/downloads/useFormatBytes';
import { joinFacts } from '../../i18n/joinFacts';
import { requestDownload } from '../../state/actions/downloads';
import { useAppDispatch } from '../../state/hooks';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { DownloadAccessory } from './DownloadAccessory';
import { DownloadNotice } from './DownloadNotice';
import { DownloadProgress } from './DownloadProgress';

/** Downloads `target` from its own page. Renders nothing if the target is locked or there is no MediaStore. */
export function DownloadCard({ target }: { target: DownloadTarget }) {
  const { media } = useServices();
  const download = useDownload(target);
  const { plan, status, percent } = download;
  if (!media || plan.status !== 'available') return null;

  const isStarted = status !== null || percent !== null;
  return (
    <>
      <Card padded={false}>
        {isStarted ? <StatusRow download={download} /> : <StartRow download={download} plan={plan} />}
      </Card>
      <DownloadNotice download={download} />
    </>
  );
}

function StartRow({
  download: { target, estimatedBytes },
  plan,
}: {
  download: DownloadState;
  plan: AvailableDownload;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatEstimate = useFormatEstimatedBytes();
  const isInOtherDownload = target.kind === 'exercise' && estimatedBytes === 0;
  if (isInOtherDownload) {
    return (
      <ListRow
        icon="arrow-down-circle"
        tone="success"
        title={t('downloads.ready')}
        subtitle={t('downloads.included')}
      />
    );
  }

  const exercises = t('common.exercises', { count: plan.variants.size });
  const contents = plan.hasLockedDays ? t('downloads.freeDayOnly') : t('downloads.forOffline', { exercises });
  return (
    <ListRow
      icon="arrow-down-circle-outline"
      title={t('downloads.start')}
      subtitle={estimatedBytes > 0 ? joinFacts([contents, formatEstimate(estimatedBytes)]) : contents}
      trailing={null}
      onPress={() => dispatch(requestDownload(target))}
    />
  );
}

function StatusRow({ download }: { download: DownloadState }) {
  const { t } = useTranslation();
  const formatBytes = useFormatBytes();
  const { plan, status, percent, isWaiting, bytes } = download;
  const accessory = <DownloadAccessory download={download} />;

  if (percent !== null) {
    return (
      <ListRow
        icon="arrow-down-circle-outline"
        title={t(isWaiting ? 'downloads.waiting' : 'downloads.running')}
        note={<DownloadProgress percent={percent} isWaiting={isWaiting} />}
        accessory={accessory}
      />
    );
  }
  const isReady = status !== null && isPlayableOffline(status);
  const size = formatBytes(bytes);
  const isFreeDayOnly = plan.status === 'available' && plan.hasLockedDays;
  return (
    <ListRow
      icon={isReady ? 'arrow-down-circle' : 'alert-circle-outline'}
      tone={isReady ? 'success' : 'muted'}
      title={t(isReady ? 'downloads.ready' : 'downloads.unfinished')}
      subtitle={isFreeDayOnly ? joinFacts([t('common.day', { day: 1 }), size]) : size}
      accessory={accessory}
    />
  );
}
