export interface DownloadedFile {
  mediaId: string;
  localPath: string;
  bytes: number;
}

export interface DownloadOptions {
  mediaIds: string[];
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export type DownloadFailure = 'cancelled' | 'connection' | 'diskFull';
export type DownloadResult = { ok: true; files: DownloadedFile[] } | { ok: false; failure: DownloadFailure };

/** Video, voice, piano and pictures, each by its media id. */
export interface MediaStore {
  /**
   * Resolves to a URL that answers HTTP range requests, which iOS needs. A host may first have to prepare the file, so
   * the store applies its own timeout and callers apply none. `signal` aborts when the URL is no longer needed.
   */
  getStreamUrl(mediaId: string, signal?: AbortSignal): Promise<string>;
  /** A download that fails leaves no file of its own behind, whole or half. */
  download(exerciseId: string, options: DownloadOptions): Promise<DownloadResult>;
  /** An address that plays with no network, or null if the file is not on the device. */
  localPath(mediaId: string): Promise<string | null>;
  /** The media id of every file on the device. */
  listMediaIds(): Promise<string[]>;
  remove(mediaId: string): Promise<void>;
}

export async function playableUri(media: MediaStore, mediaId: string): Promise<string> {
  return (await media.localPath(mediaId)) ?? media.getStreamUrl(mediaId);
}
