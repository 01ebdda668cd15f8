import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { ExerciseEntry } from '../../../../content/entry';

export const EXERCISES_DIRECTORY = fileURLToPath(new URL('../../../../content/exercises', import.meta.url));

/** Loads the entries of a file or directory, or the one with an id. It imports no other file, so others may be broken. */
export async function loadEntries(pathOrId: string): Promise<ExerciseEntry[]> {
  const isPath = existsSync(pathOrId);
  const files = isPath
    ? listSourceFiles(resolve(pathOrId))
    : listSourceFiles(EXERCISES_DIRECTORY).filter((file) => readFileSync(file, 'utf8').includes(`id: '${pathOrId}'`));
  const entriesByFile = await Promise.all(files.map(importEntries));
  const entries = entriesByFile.flat().filter(({ id }) => isPath || id === pathOrId);
  if (entries.length === 0) throw new Error(`"${pathOrId}" is not an exercise id, or a file or directory of exercises`);
  return entries;
}

/** A random sample that depends only on `seed` and the ids, so another reader can draw the same one. */
export function sampleEntries(entries: ExerciseEntry[], size: number, seed: string): ExerciseEntry[] {
  const getRank = ({ id }: ExerciseEntry) => createHash('sha256').update(`${seed}:${id}`).digest().readUInt32BE();
  return entries.toSorted((first, second) => getRank(first) - getRank(second)).slice(0, size);
}

function listSourceFiles(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && basename(file) !== 'index.ts')
    .map((file) => join(path, file));
}

async function importEntries(file: string): Promise<ExerciseEntry[]> {
  const exported: unknown = await import(pathToFileURL(file).href);
  return Object.values(exported ?? {})
    .flat()
    .filter(isEntry);
}

function isEntry(value: unknown): value is ExerciseEntry {
  return typeof value === 'object' && value !== null && 'movement' in value && 'id' in value;
}
