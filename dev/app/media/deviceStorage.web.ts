import axios from 'axios';
import type { DownloadedFile } from '../../../src/services/MediaStore';
import type { DownloadStorage } from './DownloadStorage';

const openCache = () => caches.open('aplomb-media');
const keyOf = (mediaId: string) => `/media/${mediaId}`;

export function openDownloadStorage(): DownloadStorage {
  // Each file gets one object URL, however often it is asked for.
  const opened = new Map<string, DownloadedFile>();

  function open(mediaId: string, blob: Blob): DownloadedFile {
    const file = opened.get(mediaId) ?? { mediaId, localPath: URL.createObjectURL(blob), bytes: blob.size };
    opened.set(mediaId, file);
    return file;
  }

  return {
    async find(mediaId) {
      // A page opened by its network address has no Cache Storage, but can still stream.
      const stored = isSecureContext && (await (await openCache()).match(keyOf(mediaId)));
      return stored ? open(mediaId, await stored.blob()) : null;
    },
    async fetch(mediaId, url, { signal, onProgress }) {
      const { data } = await axios.get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      await (await openCache()).put(keyOf(mediaId), new Response(data));
      return open(mediaId, data);
    },
    async remove(mediaId) {
      await (await openCache()).delete(keyOf(mediaId));
      const file = opened.get(mediaId);
      if (file) URL.revokeObjectURL(file.localPath);
      opened.delete(mediaId);
    },
    isDiskFullError: (error) => error instanceof DOMException && error.name === 'QuotaExceededError',
  };
}
