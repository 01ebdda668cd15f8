import { createSelector } from '@reduxjs/toolkit';
import {
  getOfflineMedia,
  getTargetKey,
  getTotalBytes,
  type DownloadTarget,
} from '../../domain/downloads/downloadIndex';
import type { RootState } from '../rootReducer';

export const selectDownloadIndex = (state: RootState) => state.downloads;
export const selectDownloads = (state: RootState) => state.downloads.items;
const selectDownloadJobs = (state: RootState) => state.downloadJobs;

export const selectDownload = (state: RootState, target: DownloadTarget) =>
  selectDownloads(state)[getTargetKey(target)];
export const selectDownloadJob = (state: RootState, target: DownloadTarget) =>
  selectDownloadJobs(state)[getTargetKey(target)];

/** The jobs that are queued or running. */
export const selectPendingJobs = createSelector([selectDownloadJobs], (jobs) =>
  Object.values(jobs).filter(({ failure }) => failure === null),
);

/** Every target that is stored or has a job, the latest request first. */
export const selectDownloadTargets = createSelector([selectDownloads, selectDownloadJobs], (downloads, jobs) =>
  Object.values({ ...downloads, ...jobs })
    .map(({ target }) => target)
    .reverse(),
);

export const selectDownloadedBytes = createSelector([selectDownloadIndex], (index) =>
  getTotalBytes(index, Object.values(index.items)),
);

export const selectDownloadBytes = createSelector([selectDownloadIndex, selectDownload], (index, download) =>
  download ? getTotalBytes(index, [download]) : 0,
);

export const selectOfflineMedia = createSelector([selectDownloadIndex], getOfflineMedia);

export const selectOfflineExerciseIds = createSelector(
  [selectOfflineMedia],
  (offlineMedia): ReadonlySet<string> => new Set(offlineMedia.keys()),
);
