import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { buildStarterCatalogue } from '../../content/catalogue';
import { LOCAL, LOOPBACK, PORTS } from '../addresses';
import { runCommand } from './command';
import { getLanAddress, forwardPort } from './lan';
import { inRoot } from './paths';
import { BACKEND_CHECKS, createPortCheck, assertPrerequisites } from './prerequisites';
import { startDevStack } from './stack';

const FLAGS = {
  lan: { type: 'boolean' },
  host: { type: 'string' },
  'render-on-demand': { type: 'boolean' },
} as const;

function printAddresses(host: string) {
  const rows = {
    App: LOCAL.app,
    ...(host !== LOOPBACK && { 'On a phone': `exp://${host}:${PORTS.app}` }),
    'Editors’ console': LOCAL.console,
    'Account deletion': LOCAL.accountPage,
    'Control page': LOCAL.standIns,
  };
  const lines = Object.entries(rows).map(([label, address]) => `  ${label.padEnd(18)}${address}`);
  console.log(`\n${lines.join('\n')}\n\nData and logs are in dev/.data. Ctrl-C stops everything.`);
}

await runCommand(
  async (run) => {
    const { values: flags } = parseArgs({ options: FLAGS });
    const host = flags.lan ? (flags.host ?? getLanAddress()) : LOOPBACK;
    await assertPrerequisites([...BACKEND_CHECKS, createPortCheck(PORTS.app, 'the app')]);

    console.log('Starting Aplomb. The first time takes a minute or two.');
    const library = await startDevStack(run, {
      catalogue: buildStarterCatalogue(),
      dataDirectory: inRoot('dev/.data'),
      host,
      onStepDone: (stepName) => console.log(`  ✓ ${stepName} (${Math.round(process.uptime())} s)`),
    });
    if (host !== LOOPBACK) {
      await Promise.all([PORTS.auth, PORTS.functions, PORTS.standIns].map((port) => forwardPort(run, host, port)));
    }

    printAddresses(host);
    if (!flags['render-on-demand']) void library.warm(run.signal);
    run.addCleanup(() => console.log('\nSaving the data and stopping…'));
    await once(run.signal, 'abort');
  },
  { interruptExitCode: 0 },
);
