import axios from 'axios';
import type { DownloadedFile } from '../../../src/services/MediaStore';
import type { DownloadStorage } from './DownloadStorage';

const openCache = () => caches.open('aplomb-media');
const getCacheKey = (mediaId: string) => `/media/${mediaId}`;

export function openDownloadStorage(): DownloadStorage {
  // Each file gets one object URL, however often it is requested.
  const filesById = new Map<string, DownloadedFile>();

  function getOrCreateFile(mediaId: string, blob: Blob): DownloadedFile {
    const file = filesById.get(mediaId) ?? { mediaId, localPath: URL.createObjectURL(blob), bytes: blob.size };
    filesById.set(mediaId, file);
    return file;
  }

  return {
    async find(mediaId) {
      // A page opened by its network address has no Cache Storage, but can still stream.
      const stored = isSecureContext && (await (await openCache()).match(getCacheKey(mediaId)));
      return stored ? getOrCreateFile(mediaId, await stored.blob()) : null;
    },
    async fetch(mediaId, url, { signal, onProgress }) {
      const { data } = await axios.get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      await (await openCache()).put(getCacheKey(mediaId), new Response(data));
      return getOrCreateFile(mediaId, data);
    },
    async listMediaIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    },
    async remove(mediaId) {
      await (await openCache()).delete(getCacheKey(mediaId));
      const file = filesById.get(mediaId);
      if (file) URL.revokeObjectURL(file.localPath);
      filesById.delete(mediaId);
    },
    isDiskFullError: (error) => error instanceof DOMException && error.name === 'QuotaExceededError',
  };
}
