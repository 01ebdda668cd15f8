import { Directory, File, Paths } from 'expo-file-system';
import type { DownloadedFile } from '../../../src/services/MediaStore';
import type { DownloadStorage } from './DownloadStorage';

/** By the first word of a media id. iOS tells a local file's format from its extension. */
const EXTENSIONS: Record<string, string> = { video: 'mp4', voice: 'mp3', piano: 'mp3', poster: 'webp', cover: 'webp' };

/** More than any sample clip needs. The systems report a full disk in their own words, and iOS translates them. */
const LOW_SPACE_BYTES = 20_000_000;

function fileOf(mediaId: string): File {
  const [kind = ''] = mediaId.split('-');
  return new File(Paths.document, 'media', `${mediaId}.${EXTENSIONS[kind] ?? 'bin'}`);
}

function describe(mediaId: string): DownloadedFile {
  const { uri, size } = fileOf(mediaId);
  return { mediaId, localPath: uri, bytes: size };
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openDownloadStorage(): DownloadStorage {
  const unfinished = new Directory(Paths.cache, 'unfinished-media');
  // Whatever is there was cut short by a kill.
  discard(unfinished);
  let transfers = 0;

  return {
    find: (mediaId) => Promise.resolve(fileOf(mediaId).exists ? describe(mediaId) : null),
    async fetch(mediaId, url, { signal, onProgress }) {
      const destination = fileOf(mediaId);
      const partName = `${++transfers}.part`;
      for (const folder of [unfinished, destination.parentDirectory]) folder.create({ idempotent: true });
      try {
        const part = await File.downloadFileAsync(url, new File(unfinished, partName), {
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
        });
        await part.move(destination, { overwrite: true });
        return describe(mediaId);
      } finally {
        discard(new File(unfinished, partName));
      }
    },
    remove: (mediaId) => Promise.resolve(fileOf(mediaId)).then(discard),
    isDiskFullError: () => Paths.availableDiskSpace < LOW_SPACE_BYTES,
  };
}
