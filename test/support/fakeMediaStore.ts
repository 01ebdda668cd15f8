import { createPlayableStore } from './fakeMedia';

export const FILE_BYTES = 1_000_000;

/** A MediaStore in memory. `beforeFile` may return a failure, or a promise that delays that file. */
export function createFakeMediaStore() {
  const store = Object.assign(createPlayableStore(), {
    /** Every media id that has been transferred, in order. */
    transferredIds: [],
    beforeFile: (_mediaId) => undefined,

    async download(_exerciseId, { mediaIds, signal, onProgress }) {
      const cancellation = new Promise((resolve) => signal.addEventListener('abort', () => resolve('cancelled')));
      for (const [index, mediaId] of mediaIds.entries()) {
        const failure = signal.aborted ? 'cancelled' : await Promise.race([store.beforeFile(mediaId), cancellation]);
        if (failure) {
          for (const writtenId of mediaIds.slice(0, index)) store.downloaded.delete(writtenId);
          return { ok: false, failure };
        }
        store.downloaded.add(mediaId);
        store.transferredIds.push(mediaId);
        onProgress((index + 1) / mediaIds.length);
      }
      return {
        ok: true,
        files: mediaIds.map((mediaId) => ({ mediaId, localPath: `file://${mediaId}`, bytes: FILE_BYTES })),
      };
    },
    remove: async (mediaId) => void store.downloaded.delete(mediaId),

    failAt(failingId, failure) {
      store.beforeFile = (mediaId) => (mediaId === failingId ? failure : undefined);
    },
    stallAt: (mediaId) => store.failAt(mediaId, new Promise(() => {})),
    clearFaults: () => store.failAt(null, undefined),
  });
  return store;
}
