import { useTranslation } from 'react-i18next';
import type { DownloadState } from '../../hooks/downloads/useDownload';
import { useFormatEstimatedBytes } from '../../hooks/downloads/useFormatBytes';
import { usePremiumAccess } from '../../hooks/subscription/useEntitlement';
import { joinFacts } from '../../i18n/joinFacts';
import { requestDownload } from '../../state/actions/downloads';
import { useAppDispatch } from '../../state/hooks';
import { Notice } from '../common/Notice';

/** Explains why a download stopped or is out of date, with the action that resolves it. */
export function DownloadNotice({ download }: { download: DownloadState }) {
  const { target, status, percent, failure, estimatedBytes } = download;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const access = usePremiumAccess();
  const formatEstimate = useFormatEstimatedBytes();
  const createAction = (label: string) => ({
    label: estimatedBytes > 0 ? joinFacts([label, formatEstimate(estimatedBytes)]) : label,
    onPress: () => dispatch(requestDownload(target)),
  });

  if (failure) {
    return (
      <Notice
        tone="danger"
        message={t(`downloads.failures.${failure}`)}
        action={createAction(t('common.actions.retry'))}
      />
    );
  }
  if (percent !== null || status === null) return null;

  switch (status.kind) {
    case 'upToDate':
      return null;
    case 'withdrawn':
      return (
        <Notice
          tone="muted"
          message={t(target.kind === 'savedClass' ? 'downloads.notices.classDeleted' : 'downloads.notices.withdrawn')}
        />
      );
    case 'locked':
      return (
        <Notice
          tone="premium"
          message={t(access === 'unverified' ? 'classes.reconnect' : 'downloads.notices.locked')}
        />
      );
    case 'otherVoice':
      return <Notice message={t('downloads.notices.otherVoice')} action={createAction(t('downloads.update'))} />;
    case 'incomplete':
    case 'choicesChanged':
    case 'refilmed':
    case 'exercisesRemoved':
      return (
        <Notice
          message={t(`downloads.notices.${status.kind}`, { count: status.exerciseCount })}
          action={createAction(t(status.kind === 'incomplete' ? 'downloads.resume' : 'downloads.update'))}
        />
      );
  }
}
