import { getTotalBytes, getUnreferencedMediaIds } from '../../domain/downloads/downloadIndex';
import type { MediaStore } from '../../services/MediaStore';
import { selectDownloadIndex } from '../selectors/downloads';
import { downloadRemoved, filesDeleted, filesInvalidated } from '../slices/downloads';
import type { AppThunk } from '../types';

/** Must not overlap a download job, whose files are unreferenced until their exercise is committed. */
export function deleteUnreferencedFiles(mediaStore: MediaStore): AppThunk<Promise<void>> {
  return async (dispatch, getState, { save }) => {
    const mediaIds = getUnreferencedMediaIds(selectDownloadIndex(getState()));
    if (mediaIds.length === 0) return;

    // The result is ignored: on a full disk, deleting the files is what lets the next save succeed.
    await save();
    const results = await Promise.allSettled(mediaIds.map((mediaId) => mediaStore.remove(mediaId)));
    // A file that could not be deleted stays in the index for the next run.
    dispatch(filesDeleted(mediaIds.filter((_, index) => results[index]?.status === 'fulfilled')));
  };
}

/**
 * Makes the index match the files on the device. They differ after a backup restores only one of the two, after the
 * index is damaged, and after a browser evicts its cache. `deleteUnreferencedFiles` then deletes the unindexed files.
 */
export function reconcileDownloads(mediaStore: MediaStore): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedIds = new Set(await mediaStore.listMediaIds());
    const { fileSizes } = selectDownloadIndex(getState());
    const missingIds = Object.keys(fileSizes).filter((mediaId) => !storedIds.has(mediaId));
    const unindexedIds = [...storedIds].filter((mediaId) => !(mediaId in fileSizes));
    dispatch(filesInvalidated([...missingIds, ...unindexedIds]));

    const index = selectDownloadIndex(getState());
    const emptyDownloads = Object.values(index.items).filter((download) => getTotalBytes(index, [download]) === 0);
    for (const { target } of emptyDownloads) dispatch(downloadRemoved({ target }));
  };
}
