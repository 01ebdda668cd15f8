import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { buildThemeCss } from './tokenStyles';

const FAVICON = new URL('../../assets/icons/favicon.png', import.meta.url);

const createCspHash = (text: string) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** Bundles `entry` into one self-contained HTML document, so it works under any base path. */
export async function buildPage(entry: string, settings: Record<string, string> = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    jsx: 'automatic',
    // The root tsconfig.json is the phone app's.
    tsconfigRaw: {},
    loader: { '.ttf': 'dataurl', '.webp': 'dataurl' },
    define: Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [`process.env.${name}`, JSON.stringify(value)]),
    ),
  });
  const getOutputText = (extension: string) => outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  const [script, style] = [getOutputText('.js'), buildThemeCss() + getOutputText('.css')];
  const policy = [
    "default-src 'none'",
    `script-src ${createCspHash(script)}`,
    `style-src ${createCspHash(style)}`,
    // The .xlsx reader inflates a large file in a worker.
    'worker-src blob:',
    'font-src data:',
    'img-src * data:',
    'media-src *',
    'connect-src *',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<title>Aplomb</title>
<link rel="icon" href="data:image/png;base64,${await readFile(FAVICON, 'base64')}">
<style>${style}</style>
</head>
<body><script>${script}</script></body>
</html>`;
}
