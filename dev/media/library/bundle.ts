import { existsSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { writeAtomically } from './cache';
import type { MediaKind } from './recipes';

const MEDIA_DIRECTORY = path.resolve(import.meta.dirname, '..');
/** Inside the project, so that the bundle resolves its packages. */
const OUTPUT_DIRECTORY = path.resolve(MEDIA_DIRECTORY, '../.cache/renderer');

export interface RendererBundle {
  workerFile: string;
  /** Changes whenever any code that renders the media kind changes. */
  versions: Record<MediaKind, string>;
}

/** Bundles the worker, so that a process starts without a TypeScript loader and runs the code that `versions` names. */
export async function buildRendererBundle(): Promise<RendererBundle> {
  const { outputFiles, metafile } = await build({
    absWorkingDir: MEDIA_DIRECTORY,
    entryPoints: ['library/worker.ts'],
    outdir: OUTPUT_DIRECTORY,
    entryNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    metafile: true,
    write: false,
  });
  const newFiles = outputFiles.filter((file) => !existsSync(file.path));
  await Promise.all(newFiles.map((file) => writeAtomically(file.path, file.contents)));

  function findOutputFile(sourceFile: string): string {
    const output = Object.entries(metafile.outputs).find(([, { entryPoint }]) => entryPoint === sourceFile);
    if (!output) throw new Error(`The renderer bundle has no chunk for ${sourceFile}`);
    return path.resolve(MEDIA_DIRECTORY, output[0]);
  }

  // The hash in a chunk's name covers the chunk and all that it imports.
  const getVersion = (sourceFile: string) => path.basename(findOutputFile(sourceFile));
  return {
    workerFile: findOutputFile('library/worker.ts'),
    versions: {
      video: getVersion('film/video.ts'),
      picture: getVersion('film/pictures.ts'),
      voice: ['voice/track.ts', 'voice/flite.ts', 'voice/espeak.ts'].map(getVersion).join(),
      piano: getVersion('piano/track.ts'),
    },
  };
}
