// A launcher like `npm run dev`, whose only program is fakeEmulator.js. Its argument is the program's directory.
import { once } from 'node:events';
import path from 'node:path';
import { runCommand } from '../../../dev/run/command';
import { startProgram } from '../../../dev/run/program';

const [directory] = process.argv.slice(2);

await runCommand(async (run) => {
  await startProgram(run, {
    name: 'The fake emulator',
    command: process.execPath,
    args: [path.join(import.meta.dirname, 'fakeEmulator.js')],
    cwd: directory,
    env: {},
    logFile: path.join(directory, 'output.log'),
    readyText: 'ready',
  });
  await once(run.signal, 'abort');
});
