import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { exportMedia } from '../../dev/media/library/export';

let directory, outputDirectory, library;

const exportIds = (ids, onProgress = vi.fn()) => exportMedia(library, { ids, outputDirectory, onProgress });
const listOutput = async () => (await readdir(outputDirectory)).sort();

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'aplomb-export-'));
  outputDirectory = path.join(directory, 'output');
  const cachedFile = path.join(directory, 'cached.mp4');
  await writeFile(cachedFile, 'clip');
  library = { ready: vi.fn(async () => [cachedFile]) };
});

afterEach(() => rm(directory, { recursive: true }));

test('names each file after its media id', async () => {
  await exportIds(['video-a', 'video-b']);
  expect(await listOutput()).toEqual(['video-a.mp4', 'video-b.mp4']);
});

test('a resumed export renders only the missing ids', async () => {
  await exportIds(['video-a']);
  await exportIds(['video-a', 'video-b']);
  expect(library.ready.mock.calls.flat(2)).toEqual(['video-a', 'video-b']);
});

test('a resumed export counts the existing files as progress', async () => {
  const onProgress = vi.fn();
  await exportIds(['video-a']);
  await exportIds(['video-a', 'video-b'], onProgress);
  expect(onProgress).toHaveBeenCalledTimes(2);
});

test('a resumed export replaces a partially written file', async () => {
  await mkdir(outputDirectory);
  await writeFile(path.join(outputDirectory, `video-a.mp4.${randomUUID()}.partial`), 'cl');
  await exportIds(['video-a']);
  expect(await listOutput()).toEqual(['video-a.mp4']);
});

test('a failed id is returned and does not stop the others', async () => {
  const error = new Error('The encoder failed');
  library.ready.mockRejectedValueOnce(error);
  expect(await exportIds(['video-a', 'video-b'])).toEqual([{ id: 'video-a', error }]);
  expect(await listOutput()).toEqual(['video-b.mp4']);
});
