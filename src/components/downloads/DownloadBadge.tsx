import { useTranslation } from 'react-i18next';
import type { DownloadTarget } from '../../domain/downloads/downloadIndex';
import { isPlayableOffline } from '../../domain/downloads/status';
import { useDownload } from '../../hooks/downloads/useDownload';
import { useAppSelector } from '../../state/hooks';
import { selectDownload, selectDownloadJob } from '../../state/selectors/downloads';
import { Badge } from '../common/Badge';

export function ReadyOfflineBadge({ iconOnly, firstDayOnly }: { iconOnly?: boolean; firstDayOnly?: boolean }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(firstDayOnly ? 'downloads.firstDayReady' : 'downloads.ready')}
      icon="arrow-down-circle"
      tone="success"
      iconOnly={iconOnly}
    />
  );
}

/** Marks the card of a target that is downloaded or downloading. Other cards skip the cost of planning a download. */
export function DownloadBadge({ target }: { target: DownloadTarget }) {
  const isRequested = useAppSelector((state) =>
    Boolean(selectDownload(state, target) ?? selectDownloadJob(state, target)),
  );
  return isRequested && <StatusBadge target={target} />;
}

function StatusBadge({ target }: { target: DownloadTarget }) {
  const { t } = useTranslation();
  const { plan, status, percent, isWaiting } = useDownload(target);
  if (plan.status !== 'available') return null;
  if (percent !== null)
    return <Badge label={t(isWaiting ? 'downloads.waiting' : 'downloads.running')} icon="arrow-down-circle-outline" />;
  if (status && isPlayableOffline(status)) return <ReadyOfflineBadge firstDayOnly={plan.hasLockedDays} />;
  return <Badge label={t('downloads.unfinished')} icon="alert-circle-outline" tone="muted" />;
}
