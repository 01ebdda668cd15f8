import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaKind, Recipe } from './recipes';

const ROOT = path.resolve(import.meta.dirname, '../../..');
export const DEFAULT_CACHE_DIR = path.join(ROOT, 'dev/.cache/media');

/** Another server may still be running an older renderer, so its files are given this long. */
const OUTDATED_AFTER_MS = 24 * 60 * 60 * 1000;

const FILM_SOURCE = /^(dev\/media\/(dancer|drawing|film)|content\/(movement|poses|timeline|music))\b/;
const KINDS: Record<MediaKind, { extension: string; source: RegExp }> = {
  video: { extension: 'mp4', source: FILM_SOURCE },
  picture: { extension: 'jpg', source: FILM_SOURCE },
  voice: { extension: 'mp3', source: /^dev\/media\/(voice|sound)\// },
  piano: { extension: 'mp3', source: /^dev\/media\/(piano|sound)\// },
};

/** Names each file after its recipe and its renderer's source, so that a change to either makes it anew. */
export function createCache(folder: string) {
  const sourceFiles = ['dev/media', 'content'].flatMap(sourceFilesUnder).sort();
  const versions = new Map(
    Object.entries(KINDS).map(([kind, { source }]) => [
      kind,
      hash(sourceFiles.filter((file) => source.test(file)).map((file) => readFileSync(path.join(ROOT, file), 'utf8'))),
    ]),
  );

  return {
    pathOf(recipe: Recipe): string {
      const { kind } = recipe;
      return path.resolve(folder, kind, `${hash([versions.get(kind), recipe])}.${KINDS[kind].extension}`);
    },

    async removeOutdated(current: Set<string>) {
      for (const kind of versions.keys()) {
        const shelf = path.resolve(folder, kind);
        await mkdir(shelf, { recursive: true });
        const files = (await readdir(shelf)).map((name) => path.join(shelf, name));
        for (const file of files.filter((file) => !current.has(file))) {
          if (Date.now() - (await stat(file)).mtimeMs > OUTDATED_AFTER_MS) await rm(file, { force: true });
        }
      }
    },
  };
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

function sourceFilesUnder(folder: string): string[] {
  return readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => [folder, ...name.split(path.sep)].join('/'));
}

function hash(value: unknown): string {
  return createHash('sha1').update(JSON.stringify(value)).digest('hex');
}
