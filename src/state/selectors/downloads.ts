import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isVariantAvailable } from '../../domain/adaptation/resolveVariant';
import type { Exercise } from '../../domain/catalogue/exercise';
import {
  applyVariant,
  getVariantFields,
  getVariantKey,
  type CameraAngle,
  type Variant,
} from '../../domain/catalogue/variant';
import {
  getOfflineMedia,
  getTargetKey,
  getTotalBytes,
  type DownloadTarget,
} from '../../domain/downloads/downloadIndex';
import { applyDownloadedMedia } from '../../domain/downloads/exerciseMedia';
import type { RootState } from '../rootReducer';
import { selectOnline } from './deviceStatus';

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

/** The `getVariantKey` of each variant whose files are all on the device. */
export const selectDownloadedKeys = createSelector(
  [selectOfflineMedia],
  (offlineMedia): ReadonlySet<string> => new Set(offlineMedia.keys()),
);

export const selectOfflineKeys = (state: RootState) => (selectOnline(state) ? null : selectDownloadedKeys(state));

/** Keeps its reference while a job stores files, so that no class is planned again for each of them. */
export const selectDownloadedSubstituteIds = createSelector(
  [selectDownloads],
  (downloads) =>
    Object.fromEntries(Object.values(downloads).flatMap(({ substituteIds }) => Object.entries(substituteIds))),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Whether `exercise` has `variant` from `angle`, and it can play now. A second angle is never downloaded. */
export function selectCanPlayVariant(
  state: RootState,
  exercise: Exercise,
  variant: Variant,
  angle: CameraAngle = 'main',
): boolean {
  if (!isVariantAvailable(exercise, variant, { offlineKeys: selectOfflineKeys(state) })) return false;
  return angle === 'main' || (selectOnline(state) && getVariantFields(exercise, variant).alternateVideoId !== null);
}

/**
 * `variant` of `exercise` with the media ids to play now. Offline they are the downloaded ones, even if an editor has
 * since replaced them. Not memoized.
 */
export function selectPlayableExercise(state: RootState, exercise: Exercise, variant: Variant): Exercise {
  const playable = applyVariant(exercise, variant);
  if (selectOnline(state)) return playable;
  return applyDownloadedMedia(playable, selectOfflineMedia(state).get(getVariantKey(exercise.id, variant)));
}
