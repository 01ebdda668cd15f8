export interface DownloadedFile {
  mediaId: string;
  localPath: string;
  bytes: number;
}

export interface MediaRequestOptions {
  /** The proof of a subscription, to be sent to the host. Without one, the host serves only free files. */
  token: string | null;
  /** Aborts when the result is no longer needed. */
  signal: AbortSignal;
}

export interface DownloadOptions extends MediaRequestOptions {
  mediaIds: string[];
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export type DownloadFailure = 'cancelled' | 'connection' | 'diskFull';
export type DownloadResult = { ok: true; files: DownloadedFile[] } | { ok: false; failure: DownloadFailure };

/** Video, voice, piano and pictures, each by its media id. */
export interface MediaStore {
  /**
   * Resolves to a URL that needs no headers and answers HTTP range requests, which iOS requires. A host may first have
   * to prepare the file, so the store applies its own timeout and callers apply none.
   */
  getStreamUrl(mediaId: string, options: MediaRequestOptions): Promise<string>;
  /** A download that fails removes every file that it wrote, complete or partial. */
  download(exerciseId: string, options: DownloadOptions): Promise<DownloadResult>;
  /** A URI that plays with no network, or null if the file is not on the device. */
  localPath(mediaId: string): Promise<string | null>;
  /** The media id of every file on the device. */
  listMediaIds(): Promise<string[]>;
  remove(mediaId: string): Promise<void>;
}
