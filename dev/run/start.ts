import { once } from 'node:events';
import { parseArgs } from 'node:util';
import type { Router } from 'express';
import moment from 'moment';
import { starterCatalogue } from '../../content/catalogue';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { editionOf } from '../../src/domain/catalogue/edition';
import { LOCAL, LOOPBACK, PORTS } from '../addresses';
import { TEST_ACCOUNTS } from '../server/accounts';
import { openMediaLibrary, startBackend } from './backend';
import { runCommand, type Run } from './command';
import { buildWebBundle, startExpo } from './expo';
import { lanAddress, openPort } from './lan';
import { inRoot } from './paths';
import { BACKEND_CHECKS, freePort, requireAll } from './prerequisites';
import { publishAsEditor } from './seed/editor';
import { openLearner } from './seed/learner';

const DATA_DIR = inRoot('dev/.data');

const FLAGS = {
  lan: { type: 'boolean' },
  host: { type: 'string' },
  'render-on-demand': { type: 'boolean' },
} as const;

const tick = (what: string) => console.log(`  ✓ ${what} (${Math.round(process.uptime())} s)`);

async function startServers(run: Run, media: Router) {
  const catalogue = starterCatalogue();
  await startBackend(run, DATA_DIR, media);
  await publishAsEditor(catalogue);
  const subscriber = await openLearner(TEST_ACCOUNTS.subscriber.email);
  await subscriber.subscribe('subscriber');
  await subscriber.addHistory(indexEdition(editionOf(catalogue, 'en')), moment().format(moment.HTML5_FMT.DATE));
  tick('Emulators, catalogue and test accounts');
}

async function startApp(run: Run, host: string) {
  await startExpo(run, DATA_DIR, host);
  if (await buildWebBundle()) tick('The app');
  else console.log('  ✗ The app does not build. See dev/.data/expo.log, mend it and reload.');
}

function printAddresses(host: string) {
  const rows = {
    App: LOCAL.app,
    ...(host !== LOOPBACK && { 'On a phone': `exp://${host}:${PORTS.app}` }),
    'Editors’ console': LOCAL.console,
    'Control page': LOCAL.standIns,
  };
  const lines = Object.entries(rows).map(([label, address]) => `  ${label.padEnd(18)}${address}`);
  console.log(`\n${lines.join('\n')}\n\nData and logs are in dev/.data. Ctrl-C stops everything.`);
}

await runCommand(
  async (run) => {
    const { values: flags } = parseArgs({ options: FLAGS });
    const host = flags.lan ? (flags.host ?? lanAddress()) : LOOPBACK;
    await requireAll([...BACKEND_CHECKS, freePort(PORTS.app, 'the app')]);

    console.log('Starting Aplomb. The first time takes about a minute.');
    const library = openMediaLibrary(run);
    await Promise.all([
      startServers(run, library.router),
      startApp(run, host),
      library.ready(library.firstClassIds).then(() => tick('Video and sound for the first class')),
    ]);
    if (host !== LOOPBACK) {
      await Promise.all([PORTS.auth, PORTS.functions, PORTS.standIns].map((port) => openPort(run, host, port)));
    }

    printAddresses(host);
    if (!flags['render-on-demand']) void library.warm();
    run.atEnd(() => console.log('\nSaving the data and stopping…'));
    await once(run.ending, 'abort');
  },
  { codeWhenStopped: 0 },
);
