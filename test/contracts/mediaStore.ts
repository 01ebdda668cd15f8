import type { DownloadOptions, MediaStore } from '../../src/services/MediaStore';
import type { Contract } from './contract';

interface MediaRig {
  /** With nothing downloaded. */
  store: MediaStore;
  relaunch(): Promise<MediaStore>;
  /** A media token that the store's host accepts. */
  token: string;
  /** Two files that the host serves only with `token`. */
  files: [{ mediaId: string; bytes: number }, { mediaId: string; bytes: number }];
  /** The size of what can be read at a local path. */
  bytesAt(localPath: string): Promise<number>;
  /** The HTTP status of a GET request for `url` with no headers. */
  fetchStatus(url: string): Promise<number>;
  /** Counts whole and half files alike. */
  filesOnDevice(): Promise<number>;
  /** The connection breaks halfway through this file. */
  cutDuring(mediaId: string): void;
  /** The host goes silent halfway through this file. Resolves when that has happened. */
  stallDuring(mediaId: string): Promise<void>;
  passTime(ms: number): Promise<void>;
  /** Leaves room for the first file only. */
  fillDisk(): Promise<unknown>;
}

const LONGEST_WAIT_MS = 60_000;

function download({ store, files, token }: MediaRig, options: Partial<DownloadOptions> = {}) {
  const mediaIds = files.map(({ mediaId }) => mediaId);
  return store.download('plie', { mediaIds, token, signal: new AbortController().signal, onProgress() {}, ...options });
}

async function fetchStreamStatus({ store, files: [{ mediaId }], fetchStatus }: MediaRig, token: string | null) {
  return fetchStatus(await store.getStreamUrl(mediaId, { token, signal: new AbortController().signal }));
}

export const MEDIA_STORE_CONTRACT: Contract<MediaRig> = {
  async 'streams a file that it does not hold'(rig, expect) {
    expect(await rig.store.localPath(rig.files[0].mediaId)).toBeNull();
    expect(await fetchStreamStatus(rig, rig.token)).toBe(200);
  },

  async 'a premium file does not stream without a token, even after a request with one'(rig, expect) {
    await fetchStreamStatus(rig, rig.token);
    expect(await fetchStreamStatus(rig, null)).toBe(401);
  },

  async 'a download that the host refuses stores no file'(rig, expect) {
    expect(await download(rig, { token: null })).toEqual({ ok: false, failure: 'connection' });
    expect(await rig.filesOnDevice()).toBe(0);
  },

  async 'downloads every file whole, with progress that rises to 1'(rig, expect) {
    const progress = [];
    const result = await download(rig, { onProgress: (fraction) => progress.push(fraction) });
    expect(result).toMatchObject({ ok: true, files: rig.files });
    for (const { localPath, bytes } of result.files) expect(await rig.bytesAt(localPath)).toBe(bytes);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
    expect(await rig.filesOnDevice()).toBe(2);
  },

  async 'still holds its files after a relaunch'(rig, expect) {
    await download(rig);
    const store = await rig.relaunch();
    for (const { mediaId, bytes } of rig.files) expect(await rig.bytesAt(await store.localPath(mediaId))).toBe(bytes);
  },

  async 'lists the media id of every file that it holds'(rig, expect) {
    expect(await rig.store.listMediaIds()).toEqual([]);
    await download(rig);
    const store = await rig.relaunch();
    expect((await store.listMediaIds()).toSorted()).toEqual(rig.files.map(({ mediaId }) => mediaId).toSorted());
  },

  async 'removes one file, also when asked twice, and keeps the other'(rig, expect) {
    const [removed, kept] = rig.files;
    await download(rig);
    await rig.store.remove(removed.mediaId);
    await rig.store.remove(removed.mediaId);
    expect(await rig.store.localPath(removed.mediaId)).toBeNull();
    expect(await rig.store.localPath(kept.mediaId)).not.toBeNull();
    expect(await rig.filesOnDevice()).toBe(1);
  },

  async 'a cut connection leaves nothing behind'(rig, expect) {
    rig.cutDuring(rig.files[1].mediaId);
    expect(await download(rig)).toEqual({ ok: false, failure: 'connection' });
    expect(await rig.filesOnDevice()).toBe(0);
  },

  async 'a failed download spares a file that was there before'(rig, expect) {
    const [shared, other] = rig.files;
    await download(rig, { mediaIds: [shared.mediaId] });
    rig.cutDuring(other.mediaId);
    expect(await download(rig)).toMatchObject({ ok: false });
    expect(await rig.bytesAt(await rig.store.localPath(shared.mediaId))).toBe(shared.bytes);
  },

  async 'cancelling halfway leaves nothing behind'(rig, expect) {
    const controller = new AbortController();
    const stalled = rig.stallDuring(rig.files[1].mediaId);
    const result = download(rig, { signal: controller.signal });
    await stalled;
    controller.abort();
    expect(await result).toEqual({ ok: false, failure: 'cancelled' });
    expect(await rig.filesOnDevice()).toBe(0);
  },

  async 'gives up on a connection that has gone silent'(rig, expect) {
    const stalled = rig.stallDuring(rig.files[1].mediaId);
    const result = download(rig);
    await stalled;
    await rig.passTime(LONGEST_WAIT_MS);
    expect(await result).toEqual({ ok: false, failure: 'connection' });
    expect(await rig.filesOnDevice()).toBe(0);
  },

  async 'tells a full disk from a bad connection, and leaves nothing behind'(rig, expect) {
    await rig.fillDisk();
    expect(await download(rig)).toEqual({ ok: false, failure: 'diskFull' });
    expect(await rig.filesOnDevice()).toBe(0);
  },
};
