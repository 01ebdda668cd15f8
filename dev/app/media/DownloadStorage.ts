import type { DownloadedFile, DownloadOptions } from '../../../src/services/MediaStore';

export type Transfer = Pick<DownloadOptions, 'signal' | 'onProgress'>;

/** Where a platform keeps downloads. */
export interface DownloadStorage {
  find(mediaId: string): Promise<DownloadedFile | null>;
  /** Keeps the whole file, or rejects and keeps none of it. */
  fetch(mediaId: string, url: string, transfer: Transfer): Promise<DownloadedFile>;
  listMediaIds(): Promise<string[]>;
  remove(mediaId: string): Promise<void>;
  /** Whether a lack of space explains why `fetch` rejected. */
  isDiskFullError(error: unknown): boolean;
}
