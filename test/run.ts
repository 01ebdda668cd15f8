import { execa } from 'execa';
import { openMediaLibrary } from '../dev/run/backend';
import { CommandError, runCommand } from '../dev/run/command';
import { EMULATOR_ENV } from '../dev/run/emulators';
import { ROOT } from '../dev/run/paths';
import { BACKEND_CHECKS, assertPrerequisites } from '../dev/run/prerequisites';
import { publishAsEditor } from '../dev/run/seed/editor';
import { FIXTURE } from './browser/support/catalogue';
import { replaceFixtureVoiceId, replaceMediaId, SHARED_VISUAL_IDS } from './browser/support/media';
import { clearFirestore } from './stack/firestore';
import { BROWSER_STACK_CHECKS, startEmptyBackend } from './stack/stack';
import { ENTRIES, serveWebExport } from './stack/webExport';
import { HEAP_ENV } from './support/heapEnv';

const USAGE = 'Usage: npm test [-- unit|screens|server|browser [arguments for that test runner]]';
const [selectedSuite, ...runnerArgs] = process.argv.slice(2);

/** Resolves to true if `runner` exits with code 0. */
async function runTests(run, runner, args) {
  const { failed } = await execa(runner, [...args, ...runnerArgs], {
    cwd: ROOT,
    env: { ...EMULATOR_ENV, ...HEAP_ENV },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    cancelSignal: run.signal,
  });
  return !failed;
}

let mediaLibrary;

/** The server and browser suites share one backend, because the emulators are slow to start. */
async function ensureBackend(run) {
  if (mediaLibrary) return;
  mediaLibrary = openMediaLibrary(run);
  await startEmptyBackend(run, (request, response, next) => {
    request.url = replaceFixtureVoiceId(replaceMediaId(request.url, SHARED_VISUAL_IDS));
    mediaLibrary.router(request, response, next);
  });
}

async function renderFixtureMedia(run) {
  await ensureBackend(run);
  const musicTrackIds = new Set(FIXTURE.exercises.map((exercise) => exercise.musicTrackId));
  await mediaLibrary.ready([...Object.values(SHARED_VISUAL_IDS), ...musicTrackIds]);
}

let webExports;

/** Exports and serves the entries in the background, one after the other. Returns a promise for each. */
function ensureWebExports(run) {
  if (webExports) return webExports;
  const dev = serveWebExport(run, ENTRIES.dev);
  const release = dev.then(() => serveWebExport(run, ENTRIES.release));
  release.catch(run.fail);
  webExports = { dev, release };
  return webExports;
}

async function runServerSuite(run) {
  // This suite is serial, so the browser suite's exports can use the other core.
  if (!selectedSuite) ensureWebExports(run);
  await ensureBackend(run);
  return runTests(run, 'vitest', ['run', '--project=server']);
}

function runPlaywrightProject(run, name) {
  return runTests(run, 'playwright', [
    'test',
    `--project=${name}`,
    `--output=test-results/${name}`,
    '--pass-with-no-tests',
  ]);
}

async function runBrowserSuite(run) {
  // `--pass-with-no-tests` would hide a filter that matches no test in any project.
  const listing = await execa('playwright', ['test', '--list', ...runnerArgs], {
    preferLocal: true,
    all: true,
    reject: false,
  });
  if (listing.failed) throw new CommandError(listing.all);

  const { dev, release } = ensureWebExports(run);
  // Each console test replaces the catalogue, so they are serial. They run first, during the release entry's export.
  await Promise.all([renderFixtureMedia(run), dev]);
  const consolePassed = await runPlaywrightProject(run, 'console');

  await clearFirestore();
  await Promise.all([publishAsEditor(FIXTURE), release]);
  const appPassed = await runPlaywrightProject(run, 'app');
  return appPassed && consolePassed;
}

const SUITES = [
  { name: 'unit', checks: [], runSuite: (run) => runTests(run, 'vitest', ['run', '--project=unit']) },
  { name: 'screens', checks: [], runSuite: (run) => runTests(run, 'jest', []) },
  { name: 'server', checks: BACKEND_CHECKS, runSuite: runServerSuite },
  { name: 'browser', checks: BROWSER_STACK_CHECKS, runSuite: runBrowserSuite },
];

await runCommand(async (run) => {
  const suites = SUITES.filter(({ name }) => !selectedSuite || name === selectedSuite);
  if (suites.length === 0) throw new CommandError(USAGE);
  await assertPrerequisites([...new Set(suites.flatMap(({ checks }) => checks))]);

  const failedSuites = [];
  for (const { name, runSuite } of suites) {
    console.log(`\n── ${name} (started at ${Math.round(process.uptime())} s)`);
    if (!(await runSuite(run))) failedSuites.push(name);
  }
  if (failedSuites.length > 0) throw new CommandError(`Failed suites: ${failedSuites.join(', ')}`);
  console.log(`\nAll suites passed in ${Math.round(process.uptime())} s.`);
});
