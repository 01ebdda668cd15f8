import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadTarget } from '../../domain/downloads/downloadIndex';
import { estimateTransferBytes } from '../../domain/downloads/estimateBytes';
import { planDownload, type DownloadPlan } from '../../domain/downloads/plan';
import { getDownloadStatus, type DownloadStatus } from '../../domain/downloads/status';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectSavedClass } from '../../state/selectors/classes';
import { selectOnline } from '../../state/selectors/deviceStatus';
import {
  selectDownload,
  selectDownloadBytes,
  selectDownloadIndex,
  selectDownloadJob,
  selectOfflineMedia,
} from '../../state/selectors/downloads';
import { selectSavedClasses } from '../../state/selectors/learner';
import type { JobFailure } from '../../state/slices/downloadJobs';
import { usePlanningContext } from '../classes/useClassPlan';

export interface DownloadState {
  target: DownloadTarget;
  name: string;
  plan: DownloadPlan;
  /** Null while nothing of the target is stored. */
  status: DownloadStatus | null;
  bytes: number;
  /** What starting, resuming or updating the download would transfer. */
  estimatedBytes: number;
  /** Null unless a job is queued, running or waiting. */
  percent: number | null;
  /** The job resumes by itself when the device is online again. */
  isWaiting: boolean;
  failure: JobFailure | null;
}

export function useDownload(target: DownloadTarget): DownloadState {
  const { t } = useTranslation();
  const language = useLanguage();
  const context = usePlanningContext();
  const { kind, id } = target;
  const savedClasses = useAppSelector(selectSavedClasses);
  const className = useAppSelector((state) => selectSavedClass(state, id)?.name);
  const download = useAppSelector((state) => selectDownload(state, target));
  const bytes = useAppSelector((state) => selectDownloadBytes(state, target));
  const job = useAppSelector((state) => selectDownloadJob(state, target));
  const offlineMedia = useAppSelector(selectOfflineMedia);
  const index = useAppSelector(selectDownloadIndex);
  const isOnline = useAppSelector(selectOnline);

  const plan = useMemo(() => planDownload({ kind, id }, context, savedClasses), [kind, id, context, savedClasses]);
  const title = plan.status === 'available' ? plan.title : download?.title;
  const status = useMemo(
    () => (download ? getDownloadStatus({ download, plan, offlineMedia, context, language }) : null),
    [download, plan, offlineMedia, context, language],
  );
  const isWaiting = job?.failure === 'connection' && !isOnline;
  const failure = isWaiting ? null : (job?.failure ?? null);
  return {
    target,
    name: title ? localize(title, language) : (className ?? t('downloads.unnamedClass')),
    plan,
    status,
    bytes,
    estimatedBytes: plan.status === 'available' ? estimateTransferBytes(plan, index, language) : 0,
    percent: job && !failure ? job.percent : null,
    isWaiting,
    failure,
  };
}
