import type { DownloadedFile, DownloadFailure, MediaStore } from '../../../src/services/MediaStore';
import type { StandInClient } from '../standInClient';
import type { Shelf, Transfer } from './Shelf';

/** How long a transfer may stay silent. It leaves time for a clip that is rendered on request. */
const STALL_MS = 30_000;

class DiskSwitchedToFull extends Error {}

/** Runs `work` with a signal that also aborts when its progress stops. */
async function unlessStalled<Value>({ signal, onProgress }: Transfer, work: (transfer: Transfer) => Promise<Value>) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let watchdog = setTimeout(abort, STALL_MS);
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await work({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, STALL_MS);
        onProgress(fraction);
      },
    });
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', abort);
  }
}

export function createMediaStore(server: Pick<StandInClient, 'addressOf' | 'switches'>, shelf: Shelf): MediaStore {
  const getStreamUrl = (mediaId: string) => server.addressOf(`/media/${mediaId}`);

  async function fetchFile(mediaId: string, transfer: Transfer): Promise<DownloadedFile> {
    if ((await server.switches(transfer.signal)).diskFull) throw new DiskSwitchedToFull();
    const url = await getStreamUrl(mediaId);
    return unlessStalled(transfer, (watched) => shelf.fetch(mediaId, url, watched));
  }

  function failureOf(error: unknown, signal: AbortSignal): DownloadFailure {
    if (signal.aborted) return 'cancelled';
    return error instanceof DiskSwitchedToFull || shelf.ranOutOfSpace(error) ? 'diskFull' : 'connection';
  }

  return {
    getStreamUrl,
    localPath: async (mediaId) => (await shelf.find(mediaId))?.localPath ?? null,
    remove: (mediaId) => shelf.remove(mediaId),
    async download(_exerciseId, { mediaIds, signal, onProgress }) {
      const files: DownloadedFile[] = [];
      const added: string[] = [];
      try {
        for (const [index, mediaId] of mediaIds.entries()) {
          const advance = (fraction: number) => onProgress((index + fraction) / mediaIds.length);
          const held = await shelf.find(mediaId);
          files.push(held ?? (await fetchFile(mediaId, { signal, onProgress: advance })));
          if (!held) added.push(mediaId);
          advance(1);
        }
        return { ok: true, files };
      } catch (error) {
        const failure = failureOf(error, signal);
        await Promise.all(added.map((mediaId) => shelf.remove(mediaId)));
        return { ok: false, failure };
      }
    },
  };
}
