import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { CONSOLE_FILE } from '../src/console';

interface Bundle extends Pick<BuildOptions, 'banner'> {
  entry: string;
  consolePage: string;
  outdir: string;
}

/** Only the Firebase packages are external, so `outdir` deploys without the rest of the repository. */
export async function bundleFunctions({ entry, consolePage, outdir, banner }: Bundle): Promise<void> {
  await mkdir(outdir, { recursive: true });
  await writeFile(join(outdir, CONSOLE_FILE), consolePage);
  await build({
    entryPoints: [entry],
    outfile: join(outdir, 'index.cjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    banner,
  });
}
