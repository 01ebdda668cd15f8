import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import PQueue from 'p-queue';
import type { MediaLibrary } from '.';
import { isPartial, writeAtomically } from './cache';

/** Enough files at once to keep every render queue busy. */
const CONCURRENCY = 12;

interface ExportOptions {
  ids: string[];
  outputDirectory: string;
  /** Called once for each id, whether it was written, skipped or failed. */
  onProgress: () => void;
}

/** Writes each id that `outputDirectory` lacks as ID.EXTENSION, and returns the failures. */
export async function exportMedia(library: Pick<MediaLibrary, 'ready'>, options: ExportOptions) {
  const { ids, outputDirectory, onProgress } = options;
  await mkdir(outputDirectory, { recursive: true });
  const fileNames = await readdir(outputDirectory);
  await Promise.all(fileNames.filter(isPartial).map((name) => rm(path.join(outputDirectory, name))));
  const exportedIds = new Set(fileNames.map((name) => path.parse(name).name));
  const failures: { id: string; error: unknown }[] = [];

  async function exportFile(id: string) {
    for (const file of await library.ready([id])) {
      await writeAtomically(path.join(outputDirectory, id + path.extname(file)), await readFile(file));
    }
  }

  await new PQueue({ concurrency: CONCURRENCY }).addAll(
    ids.map((id) => async () => {
      if (!exportedIds.has(id)) await exportFile(id).catch((error: unknown) => failures.push({ id, error }));
      onProgress();
    }),
  );
  return failures;
}
