import { createHash, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaKind, Recipe } from './recipes';

export const DEFAULT_CACHE_DIR = path.resolve(import.meta.dirname, '../../.cache/media');

/** Another server may still run an older renderer, so its files are kept this long. */
const STALE_AFTER_MS = 24 * 60 * 60 * 1000;
const EXTENSIONS: Record<MediaKind, string> = { video: 'mp4', picture: 'webp', voice: 'mp3', piano: 'mp3' };

/** The file name is a hash of `recipe` and `rendererVersion`, so a change to either invalidates the file. */
export function getCachePath(cacheDir: string, recipe: Recipe, rendererVersion: string): string {
  const hash = createHash('sha1').update(JSON.stringify([rendererVersion, recipe]));
  return path.resolve(cacheDir, recipe.kind, `${hash.digest('hex')}.${EXTENSIONS[recipe.kind]}`);
}

export async function removeStaleFiles(cacheDir: string, currentFiles: Set<string>): Promise<void> {
  for (const kind of Object.keys(EXTENSIONS)) {
    const directory = path.resolve(cacheDir, kind);
    await mkdir(directory, { recursive: true });
    const files = (await readdir(directory)).map((name) => path.join(directory, name));
    for (const file of files.filter((file) => !currentFiles.has(file))) {
      const stats = statSync(file, { throwIfNoEntry: false });
      if (stats && Date.now() - stats.mtimeMs > STALE_AFTER_MS) await rm(file, { force: true });
    }
  }
}

/** A reader finds the whole file or none of it, even when two processes write it at once. */
export async function writeAtomically(file: string, bytes: Uint8Array) {
  const partial = `${file}.${randomUUID()}.partial`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(partial, bytes);
  await rename(partial, file);
}

/** Whether this is what an interrupted `writeAtomically` left behind. */
export function isPartial(name: string): boolean {
  return /\.[\da-f-]{36}\.partial$/.test(name);
}
