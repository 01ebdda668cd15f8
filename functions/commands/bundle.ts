import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import type { PageName } from '../src/pages';

interface BundleOptions extends Pick<BuildOptions, 'banner' | 'define'> {
  entry: string;
  pages: Record<PageName, string>;
  outdir: string;
}

/** Only the Firebase packages are external, so `outdir` deploys without the rest of the repository. */
export async function bundleFunctions({ entry, pages, outdir, banner, define }: BundleOptions): Promise<void> {
  await mkdir(outdir, { recursive: true });
  for (const [name, html] of Object.entries(pages)) await writeFile(join(outdir, `${name}.html`), html);
  await build({
    entryPoints: [entry],
    outfile: join(outdir, 'index.cjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    banner,
    define,
  });
}
