import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { execa } from 'execa';
import express from 'express';
import { LOCAL, LOOPBACK, PORTS } from '../../dev/addresses';
import { CommandError, type Run } from '../../dev/run/command';
import { EXPO, OFFLINE_EXPO_ENV } from '../../dev/run/expo';
import { inRoot } from '../../dev/run/paths';
import { HEAP_ENV } from '../support/heapEnv';

export const ENTRIES = {
  dev: { project: 'dev', port: PORTS.app, env: {} },
  release: { project: '.', port: PORTS.releaseApp, env: { EXPO_PUBLIC_API_URL: LOCAL.api } },
};
export const RELEASE_URL = `http://${LOOPBACK}:${ENTRIES.release.port}`;

const OUTPUT_DIRECTORY = 'dist/test-web';
/** Metro's cache holds the values of EXPO_PUBLIC_ variables, so these builds must not share one with a real release. */
const METRO_TMPDIR = inRoot('node_modules/.cache/test-web');

export async function serveWebExport(run: Run, { project, port, env }: (typeof ENTRIES)['dev']) {
  await mkdir(METRO_TMPDIR, { recursive: true });
  const { failed, all } = await execa(EXPO, ['export', '--platform=web', `--output-dir=${OUTPUT_DIRECTORY}`], {
    cwd: inRoot(project),
    env: { ...OFFLINE_EXPO_ENV, ...HEAP_ENV, EXPO_NO_DOTENV: '1', TMPDIR: METRO_TMPDIR, ...env },
    cancelSignal: run.signal,
    all: true,
    reject: false,
  });
  if (failed) throw new CommandError(`The web export failed:\n\n${all}`);

  const root = inRoot(project, OUTPUT_DIRECTORY);
  const server = express()
    .use(express.static(root), (_, response) => response.sendFile('index.html', { root }))
    .listen(port, LOOPBACK);
  run.addCleanup(() => server.close());
  await once(server, 'listening');
}
