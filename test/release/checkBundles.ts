import { readdirSync, readFileSync } from 'node:fs';
import { execa } from 'execa';
import { buildDevFunctions } from '../../dev/functions/build';
import { CommandError, runCommand } from '../../dev/run/command';
import { EXPO, OFFLINE_EXPO_ENV } from '../../dev/run/expo';
import { inRoot, ROOT } from '../../dev/run/paths';

const DEV_ONLY_PATH = /^(\.*\/)*(dev|test|node_modules\/@notifee)\//;
const OUTPUT_DIRECTORY = 'dist/native';
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function readMatchingFiles(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(`${directory}/${name}`, 'utf8'));
}

async function listNativeSources(run, project) {
  const args = ['--platform=ios', '--platform=android', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`];
  await execa(EXPO, ['export', ...args, ...BYTECODE_ARGS], {
    cwd: inRoot(project),
    env: OFFLINE_EXPO_ENV,
    cancelSignal: run.signal,
  });
  return readMatchingFiles(inRoot(project, OUTPUT_DIRECTORY), /\.map$/).flatMap((map) => JSON.parse(map).sources);
}

/** esbuild precedes each bundled module with a comment that holds its path. */
function listFunctionSources(project) {
  const bundles = readMatchingFiles(inRoot(project, 'lib'), /\.c?js$/);
  return bundles.flatMap((bundle) => bundle.match(/(?<=^\s*\/\/ )\S+$/gm) ?? []);
}

const findDevOnlySources = (sources) => [...new Set(sources)].filter((source) => DEV_ONLY_PATH.test(source));

function checkBundle(bundleName, { releaseSources, devSources }) {
  // Positive control: if nothing matches in the dev build, the release check proves nothing.
  if (findDevOnlySources(devSources).length === 0) {
    throw new CommandError(`${bundleName}: DEV_ONLY_PATH matched no source of the dev build.`);
  }
  const leakedSources = findDevOnlySources(releaseSources);
  if (leakedSources.length > 0) {
    throw new CommandError(
      [`${bundleName}: the release build contains dev-only sources:`, ...leakedSources].join('\n  '),
    );
  }
  console.log(`${bundleName}: the release build contains no dev-only source.`);
}

await runCommand(async (run) => {
  await execa('npm', ['run', 'build', '--workspace=functions'], { cwd: ROOT });
  await buildDevFunctions();
  checkBundle('Functions', {
    releaseSources: listFunctionSources('functions'),
    devSources: listFunctionSources('dev/functions'),
  });
  checkBundle('iOS and Android', {
    releaseSources: await listNativeSources(run, '.'),
    devSources: await listNativeSources(run, 'dev'),
  });
});
