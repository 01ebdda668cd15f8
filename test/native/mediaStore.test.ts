import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { openDownloadStorage } from '../../dev/app/media/deviceStorage';
import { createMediaStore } from '../../dev/app/media/mediaStore';
import { NO_FAULTS } from '../../dev/sandbox';
import { MEDIA_STORE_CONTRACT } from '../contracts/mediaStore';

const FILES = [
  { mediaId: 'piano-waltz', bytes: 40 },
  { mediaId: 'video-plie', bytes: 100 },
];

const TOKEN = 'media-token';

const getStatus = (url) => (url.endsWith(`?token=${TOKEN}`) ? 200 : 401);
const filesIn = (folder) => folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const allFiles = () => [Paths.document, Paths.cache].flatMap(filesIn);

function launch({ switches = NO_FAULTS, call = async () => {} } = {}) {
  const server = { addressOf: async (path) => `http://127.0.0.1${path}`, switches: async () => switches, call };
  return createMediaStore(server, openDownloadStorage());
}

/** Expo's in-memory file system, with a download that writes as it goes and so can leave half a file, as on Android. */
function createRig() {
  jest.useFakeTimers();
  const halfway = new Map();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file, { signal, onProgress }) => {
    if (getStatus(url) !== 200) throw new Error(`Unable to download a file: response has status ${getStatus(url)}`);
    const { mediaId, bytes } = FILES.find(({ mediaId }) => url.includes(mediaId));
    file.write(new Uint8Array(bytes / 2));
    onProgress({ bytesWritten: bytes / 2, totalBytes: bytes });
    await halfway.get(mediaId)?.(signal);
    file.write(new Uint8Array(bytes));
    return file;
  });
  const failDuring = (mediaId, message) => halfway.set(mediaId, () => Promise.reject(new Error(message)));

  return {
    store: launch(),
    relaunch: async () => launch(),
    token: TOKEN,
    files: FILES,
    fetchStatus: async (url) => getStatus(url),
    bytesAt: async (localPath) => new File(localPath).size,
    filesOnDevice: async () => allFiles().length,
    cutDuring: (mediaId) => failDuring(mediaId, 'Connection reset'),
    stallDuring: (mediaId) =>
      new Promise((stalled) =>
        halfway.set(mediaId, (signal) => {
          stalled();
          return new Promise((_, reject) => signal.addEventListener('abort', reject));
        }),
      ),
    passTime: (ms) => jest.advanceTimersByTimeAsync(ms),
    async fillDisk() {
      jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
      failDuring(FILES[1].mediaId, 'No space left on device');
    },
  };
}

const downloadAll = (store) =>
  store.download('plie', {
    mediaIds: FILES.map(({ mediaId }) => mediaId),
    token: TOKEN,
    signal: new AbortController().signal,
    onProgress() {},
  });

afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockRestore();
  for (const file of allFiles()) file.delete();
});

for (const [name, check] of Object.entries(MEDIA_STORE_CONTRACT)) test(name, () => check(createRig(), expect));

test('files have the extensions by which iOS tells their format', async () => {
  const { files } = await downloadAll(createRig().store);
  expect(files.map(({ localPath }) => new File(localPath).extension)).toEqual(['.mp3', '.mp4']);
});

test('half a file left by a kill is never played, and is gone after the next launch', async () => {
  const rig = createRig();
  const stalled = rig.stallDuring(FILES[0].mediaId);
  void downloadAll(rig.store);
  await stalled;
  expect(allFiles()).toHaveLength(1);

  expect(await launch().localPath(FILES[0].mediaId)).toBeNull();
  expect(allFiles()).toEqual([]);
});

test('the control page’s switch makes the disk full', async () => {
  expect(await downloadAll(launch({ switches: { ...NO_FAULTS, diskFull: true } }))).toEqual({
    ok: false,
    failure: 'diskFull',
  });
});

describe('a clip that takes two minutes to render', () => {
  const RENDER_MS = 120_000;
  const call = () => new Promise((resolve) => setTimeout(resolve, RENDER_MS));

  test('gets its stream URL only then', async () => {
    jest.useFakeTimers();
    const onUrl = jest.fn();
    void launch({ call }).getStreamUrl('video-plie', { token: null }).then(onUrl);
    await jest.advanceTimersByTimeAsync(RENDER_MS - 1);
    expect(onUrl).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onUrl).toHaveBeenCalledWith('http://127.0.0.1/media/video-plie');
  });

  test('downloads without a stall timeout', async () => {
    createRig();
    const result = downloadAll(launch({ call }));
    await jest.advanceTimersByTimeAsync(FILES.length * RENDER_MS);
    await result;
    expect(File.downloadFileAsync.mock.lastCall[2].signal.aborted).toBe(false);
  });
});
