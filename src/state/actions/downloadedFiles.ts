import { getUnreferencedMediaIds, hasFile } from '../../domain/downloads/downloadIndex';
import { getCatalogueMediaIds } from '../../domain/downloads/exerciseMedia';
import type { MediaStore } from '../../services/MediaStore';
import { selectDownloadIndex } from '../selectors/downloads';
import { filesDeleted, filesInvalidated } from '../slices/downloads';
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

/** Files can disappear outside the app, as when a browser evicts its cache or a backup restores only the index. */
export function invalidateMissingFiles(mediaStore: MediaStore): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const mediaIds = Object.keys(selectDownloadIndex(getState()).fileSizes);
    const localPaths = await Promise.all(mediaIds.map((mediaId) => mediaStore.localPath(mediaId).catch(() => null)));
    dispatch(filesInvalidated(mediaIds.filter((_, index) => localPaths[index] === null)));
  };
}

/** A damaged index loses its file list, and a MediaStore cannot enumerate files, so any id in the catalogue may be one. */
export function invalidateUnindexedFiles(): AppThunk {
  return (dispatch, getState, { serverData }) => {
    const index = selectDownloadIndex(getState());
    dispatch(
      filesInvalidated(getCatalogueMediaIds(serverData.getCatalogue()).filter((mediaId) => !hasFile(index, mediaId))),
    );
  };
}
