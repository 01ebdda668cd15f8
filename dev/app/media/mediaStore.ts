import * as v from 'valibot';
import type {
  DownloadedFile,
  DownloadFailure,
  MediaRequestOptions,
  MediaStore,
} from '../../../src/services/MediaStore';
import type { StandInClient } from '../standInClient';
import type { DownloadStorage, Transfer } from './DownloadStorage';

const STALL_TIMEOUT_MS = 30_000;
/** Many times the longest render, so that only a hung server reaches it. */
const RENDER_TIMEOUT_MS = 600_000;
/** The media that a player loads under a timeout. Pictures have none. */
const TRACK_ID = /^(video|voice|piano)-/;

class SimulatedDiskFullError extends Error {}

/** Runs `task` with a signal that also aborts after `STALL_TIMEOUT_MS` without progress. */
async function runWithStallTimeout<Value>(
  { signal, onProgress }: Transfer,
  task: (transfer: Transfer) => Promise<Value>,
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, STALL_TIMEOUT_MS);
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await task({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(abort, STALL_TIMEOUT_MS);
        onProgress(fraction);
      },
    });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

export function createMediaStore(server: StandInClient, storage: DownloadStorage): MediaStore {
  /** Waits until the server has rendered a track, so that the render counts towards no load or stall timeout. */
  async function getStreamUrl(mediaId: string, { token, signal }: MediaRequestOptions): Promise<string> {
    const url = `/media/${mediaId}${token ? `?token=${token}` : ''}`;
    if (TRACK_ID.test(mediaId)) {
      // As with a real host, a failure is reported by the player or download that requests the URL.
      await server.call({ method: 'HEAD', url, timeout: RENDER_TIMEOUT_MS, signal }, v.unknown()).catch(() => null);
    }
    return server.addressOf(url);
  }

  async function downloadFile(mediaId: string, transfer: Transfer & MediaRequestOptions): Promise<DownloadedFile> {
    if ((await server.switches(transfer.signal)).diskFull) throw new SimulatedDiskFullError();
    const url = await getStreamUrl(mediaId, transfer);
    return runWithStallTimeout(transfer, (timedTransfer) => storage.fetch(mediaId, url, timedTransfer));
  }

  function classifyFailure(error: unknown, signal: AbortSignal): DownloadFailure {
    if (signal.aborted) return 'cancelled';
    return error instanceof SimulatedDiskFullError || storage.isDiskFullError(error) ? 'diskFull' : 'connection';
  }

  return {
    getStreamUrl,
    localPath: async (mediaId) => (await storage.find(mediaId))?.localPath ?? null,
    listMediaIds: () => storage.listMediaIds(),
    remove: (mediaId) => storage.remove(mediaId),
    async download(_exerciseId, { mediaIds, token, signal, onProgress }) {
      const files: DownloadedFile[] = [];
      const addedIds: string[] = [];
      try {
        for (const [index, mediaId] of mediaIds.entries()) {
          const onFileProgress = (fraction: number) => onProgress((index + fraction) / mediaIds.length);
          const existingFile = await storage.find(mediaId);
          files.push(existingFile ?? (await downloadFile(mediaId, { token, signal, onProgress: onFileProgress })));
          if (!existingFile) addedIds.push(mediaId);
          onFileProgress(1);
        }
        return { ok: true, files };
      } catch (error) {
        const failure = classifyFailure(error, signal);
        await Promise.all(addedIds.map((mediaId) => storage.remove(mediaId)));
        return { ok: false, failure };
      }
    },
  };
}
