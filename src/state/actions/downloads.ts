import { hasFile, type DownloadTarget } from '../../domain/downloads/downloadIndex';
import { getExerciseMedia } from '../../domain/downloads/exerciseMedia';
import { planDownload } from '../../domain/downloads/plan';
import { getPublishedKeys } from '../../domain/downloads/status';
import type { DownloadOptions, DownloadResult, MediaStore } from '../../services/MediaStore';
import { selectDownload, selectDownloadIndex, selectDownloadJob, selectDownloadTargets } from '../selectors/downloads';
import { selectLanguage, selectSavedClasses } from '../selectors/learner';
import { jobCancelled, jobFailed, jobProgressed, jobQueued } from '../slices/downloadJobs';
import { downloadCompleted, downloadRemoved, exerciseStored, filesInvalidated } from '../slices/downloads';
import type { AppThunk } from '../types';
import { getMediaToken } from './mediaToken';
import { getPlanningContext } from './planningContext';

/** Starts, resumes or updates the download of `target`. Only the files that are missing are transferred. */
export function requestDownload(target: DownloadTarget): AppThunk {
  return (dispatch, getState) => {
    if (selectDownloadJob(getState(), target)?.failure === null) return;
    dispatch(jobQueued({ target, isUpdate: selectDownload(getState(), target) !== undefined }));
  };
}

/** Cancelling a first download removes what it has stored so far. Cancelling an update keeps the download. */
export function cancelDownload(target: DownloadTarget): AppThunk {
  return (dispatch, getState) => {
    const job = selectDownloadJob(getState(), target);
    if (job) dispatch(job.isUpdate ? jobCancelled({ target }) : downloadRemoved({ target }));
  };
}

export function removeAllDownloads(): AppThunk {
  return (dispatch, getState) => {
    for (const target of selectDownloadTargets(getState())) dispatch(downloadRemoved({ target }));
  };
}

/** Commits one exercise at a time, so a failure or a kill loses at most one exercise. */
export function runDownloadJob(
  mediaStore: MediaStore,
  target: DownloadTarget,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const context = dispatch(getPlanningContext());
    const plan = planDownload(target, context, selectSavedClasses(getState()));
    if (plan.status !== 'available') {
      dispatch(jobCancelled({ target }));
      return;
    }

    const { title, coverId, variants, substituteIds } = plan;
    const stored = selectDownload(getState(), target);
    // Days that were downloaded with a subscription stay on the device after it ends.
    const retainedKeys = stored && plan.hasLockedDays ? getPublishedKeys(stored, context.catalogue) : [];
    const download = { target, title, coverId, savedAt: new Date(clock.now()).toISOString() };
    const language = selectLanguage(getState());

    for (const [index, [variantKey, exercise]] of [...variants].entries()) {
      const media = getExerciseMedia(exercise, language);
      const mediaIds = [coverId, ...Object.values(media)].filter((mediaId) => mediaId !== null);
      const onProgress = (fraction: number) =>
        dispatch(jobProgressed({ target, percent: Math.floor((100 * (index + fraction)) / variants.size) }));

      const result = await dispatch(downloadMissingFiles(mediaStore, exercise.id, { mediaIds, signal, onProgress }));
      // The action that aborted `signal` has already removed or failed the job.
      if (signal.aborted) return;
      if (!result.ok) {
        dispatch(jobFailed({ target, failure: result.failure === 'diskFull' ? 'diskFull' : 'connection' }));
        return;
      }
      dispatch(exerciseStored({ download, variantKey, media, files: result.files }));
    }
    const variantKeys = [...new Set([...variants.keys(), ...retainedKeys])];
    dispatch(downloadCompleted({ target, variantKeys, substituteIds }));
  };
}

function downloadMissingFiles(
  mediaStore: MediaStore,
  exerciseId: string,
  options: Omit<DownloadOptions, 'token'>,
): AppThunk<Promise<DownloadResult>> {
  return async (dispatch, getState, { save }) => {
    const index = selectDownloadIndex(getState());
    const mediaIds = [...new Set(options.mediaIds)].filter((mediaId) => !hasFile(index, mediaId));
    if (mediaIds.length === 0) return { ok: true, files: [] };

    // The ids are saved before the files are written, so the launch after a kill knows which files to delete.
    dispatch(filesInvalidated(mediaIds));
    if (!(await save())) return { ok: false, failure: 'diskFull' };
    const token = await dispatch(getMediaToken(mediaIds));
    return mediaStore
      .download(exerciseId, { ...options, mediaIds, token })
      .catch(() => ({ ok: false, failure: 'connection' }));
  };
}
