import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import PQueue from 'p-queue';
import type { MediaLibrary } from '.';
import { isPartial, writeAtomically } from './cache';

/** Enough files at once to keep every lane of the renderer busy. */
const FILES_AT_ONCE = 12;

/** Writes each id that the folder lacks as ID.EXTENSION, and answers with those that failed. */
export async function exportMedia(
  { allIds, ready }: Pick<MediaLibrary, 'allIds' | 'ready'>,
  folder: string,
  onFile: () => void,
) {
  await mkdir(folder, { recursive: true });
  const names = await readdir(folder);
  await Promise.all(names.filter(isPartial).map((name) => rm(path.join(folder, name))));
  const present = new Set(names.map((name) => path.parse(name).name));
  const failures: { id: string; error: unknown }[] = [];

  async function copy(id: string) {
    for (const file of await ready([id])) {
      await writeAtomically(path.join(folder, id + path.extname(file)), await readFile(file));
    }
  }

  await new PQueue({ concurrency: FILES_AT_ONCE }).addAll(
    allIds.map((id) => async () => {
      if (!present.has(id)) await copy(id).catch((error: unknown) => failures.push({ id, error }));
      onFile();
    }),
  );
  return failures;
}
