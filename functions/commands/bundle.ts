import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

interface Bundle extends Pick<BuildOptions, 'define' | 'banner'> {
  entry: string;
  outdir: string;
}

/** Only the Firebase packages stay outside the bundle, so its folder deploys without the rest of the repository. */
export async function bundleFunctions({ entry, outdir, define, banner }: Bundle): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile: join(outdir, 'index.cjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    define,
    banner,
  });
}
