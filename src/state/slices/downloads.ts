import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  addExercise,
  completeDownload,
  createDownloadIndex,
  removeDownload,
  type CompletedDownload,
  type DownloadTarget,
  type StoredExercise,
} from '../../domain/downloads/downloadIndex';
import { deviceReset } from './session';

/** The index of downloaded media. It is saved on the device and never synced. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: createDownloadIndex(),
  reducers: {
    /** The files with these media ids may be absent or incomplete. */
    filesInvalidated(index, { payload: mediaIds }: PayloadAction<string[]>) {
      for (const mediaId of mediaIds) index.fileSizes[mediaId] = null;
    },
    filesDeleted(index, { payload: mediaIds }: PayloadAction<string[]>) {
      for (const mediaId of mediaIds) delete index.fileSizes[mediaId];
    },
    exerciseStored: (index, { payload }: PayloadAction<StoredExercise>) => addExercise(index, payload),
    downloadCompleted: (index, { payload }: PayloadAction<CompletedDownload>) => completeDownload(index, payload),
    downloadRemoved: (index, { payload }: PayloadAction<{ target: DownloadTarget }>) =>
      removeDownload(index, payload.target),
  },
  // `fileSizes` outlives the reset until each file has been deleted.
  extraReducers: (builder) =>
    builder.addCase(deviceReset, ({ fileSizes }) => ({ ...createDownloadIndex(), fileSizes })),
});

export const { filesInvalidated, filesDeleted, exerciseStored, downloadCompleted, downloadRemoved } =
  downloadsSlice.actions;
