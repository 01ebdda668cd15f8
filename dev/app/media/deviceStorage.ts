import { Directory, File, Paths } from 'expo-file-system';
import type { DownloadedFile } from '../../../src/services/MediaStore';
import type { DownloadStorage } from './DownloadStorage';

/** By the first word of a media id. iOS tells a local file's format from its extension. */
const EXTENSIONS: Record<string, string> = { video: 'mp4', voice: 'mp3', piano: 'mp3', poster: 'webp', cover: 'webp' };

/** More than any sample clip needs. Error messages cannot identify a full disk, because iOS localizes them. */
const LOW_SPACE_BYTES = 20_000_000;

const getMediaDirectory = () => new Directory(Paths.document, 'media');

function getFile(mediaId: string): File {
  const [kind = ''] = mediaId.split('-');
  return new File(getMediaDirectory(), `${mediaId}.${EXTENSIONS[kind] ?? 'bin'}`);
}

function describeFile(mediaId: string): DownloadedFile {
  const { uri, size } = getFile(mediaId);
  return { mediaId, localPath: uri, bytes: size };
}

function readMediaIds(): string[] {
  const directory = getMediaDirectory();
  return directory.exists ? directory.list().map(({ name }) => name.replace(/\.\w+$/, '')) : [];
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openDownloadStorage(): DownloadStorage {
  const unfinished = new Directory(Paths.cache, 'unfinished-media');
  // Any file there is left from a transfer that a kill interrupted.
  deleteIfExists(unfinished);
  let transferCount = 0;

  return {
    find: (mediaId) => Promise.resolve(getFile(mediaId).exists ? describeFile(mediaId) : null),
    async fetch(mediaId, url, { signal, onProgress }) {
      const destination = getFile(mediaId);
      const partName = `${++transferCount}.part`;
      for (const directory of [unfinished, destination.parentDirectory]) directory.create({ idempotent: true });
      try {
        const part = await File.downloadFileAsync(url, new File(unfinished, partName), {
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
        });
        await part.move(destination, { overwrite: true });
        return describeFile(mediaId);
      } finally {
        deleteIfExists(new File(unfinished, partName));
      }
    },
    listMediaIds: () => Promise.resolve().then(readMediaIds),
    remove: (mediaId) => Promise.resolve(getFile(mediaId)).then(deleteIfExists),
    isDiskFullError: () => Paths.availableDiskSpace < LOW_SPACE_BYTES,
  };
}
