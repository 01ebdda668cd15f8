import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { ExerciseEntry } from '../../../../content/entry';

export const EXERCISES_DIRECTORY = fileURLToPath(new URL('../../../../content/exercises', import.meta.url));

/** The exercises in a file or folder, or the one with an id. No other file is loaded, so a broken one does no harm. */
export async function loadEntries(name: string): Promise<ExerciseEntry[]> {
  const isPath = existsSync(name);
  const files = isPath
    ? filesIn(resolve(name))
    : filesIn(EXERCISES_DIRECTORY).filter((file) => readFileSync(file, 'utf8').includes(`'${name}'`));
  const loaded = await Promise.all(files.map(entriesIn));
  const entries = loaded.flat().filter(({ id }) => isPath || id === name);
  if (entries.length === 0) throw new Error(`"${name}" is neither an exercise's id nor a file or folder of exercises`);
  return entries;
}

function filesIn(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && basename(file) !== 'index.ts')
    .map((file) => join(path, file));
}

async function entriesIn(file: string): Promise<ExerciseEntry[]> {
  const exported: unknown = await import(pathToFileURL(file).href);
  return Object.values(exported ?? {})
    .flat()
    .filter(isEntry);
}

function isEntry(value: unknown): value is ExerciseEntry {
  return typeof value === 'object' && value !== null && 'movement' in value;
}
